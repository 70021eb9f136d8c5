use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::filters::ListingFilters;
use super::model::{Category, ListingCard};
use crate::error::ApiResult;
use crate::ids::ListingId;
use crate::pagination::{Page, PageParams};

const SIMILAR_LISTING_COUNT: i64 = 10;

pub async fn list_categories(pool: &PgPool) -> sqlx::Result<Vec<Category>> {
    sqlx::query_as!(
        Category,
        "SELECT id, name, kind, stone_type, sort_order FROM categories ORDER BY sort_order"
    )
    .fetch_all(pool)
    .await
}

pub async fn category_exists(pool: &PgPool, category_id: &str) -> sqlx::Result<bool> {
    let row = sqlx::query!("SELECT id FROM categories WHERE id = $1", category_id)
        .fetch_optional(pool)
        .await?;
    Ok(row.is_some())
}

pub async fn list_listings(
    pool: &PgPool,
    filters: &ListingFilters,
    page: &PageParams,
) -> ApiResult<Page<ListingCard>> {
    let area = filters.get_area();
    let (cursor_key, cursor_id) = filters.decode_cursor(page)?;
    let (min_thickness, max_thickness) = filters.get_thickness_bounds();
    let (min_paise, max_paise) = filters.get_paise_bounds();
    let cards = sqlx::query_file_as!(
        ListingCard,
        "src/browse/list_listings.sql",
        filters.sort.as_ref(),
        cursor_key,
        cursor_id,
        page.get_row_limit(),
        area.city_id,
        area.nearby_city_ids.as_deref(),
        area.delivery_state,
        area.delivery_city_id,
        filters.kind as _,
        filters.category,
        filters.stone_type as _,
        filters.finish as _,
        filters.color as _,
        min_thickness,
        max_thickness,
        min_paise,
        max_paise,
        filters.firm_id.map(|firm_id| firm_id.0),
    )
    .fetch_all(pool)
    .await?;
    Ok(filters.build_page(page, cards))
}

/// Returns the cards of the visible listings among `listing_ids`, in that order.
pub async fn get_listing_cards(
    executor: impl PgExecutor<'_>,
    listing_ids: &[Uuid],
) -> sqlx::Result<Vec<ListingCard>> {
    sqlx::query_as!(
        ListingCard,
        r#"SELECT id AS "id!", kind AS "kind!", category_id AS "category_id!", stone_type,
                  title AS "title!", finish, color, thickness_mm, price_min, price_max, price_unit,
                  city AS "city!", image_keys[1] AS "thumbnail_url!", firm_id AS "firm_id!",
                  firm_name AS "firm_name!", position AS "sort_key!"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, position)
           JOIN visible_listings USING (id)
           ORDER BY position"#,
        listing_ids
    )
    .fetch_all(executor)
    .await
}

/// Returns `None` when the listing is not visible. Candidates share its category; those of its
/// color come first, then those of its city, then the newest.
pub async fn find_similar_listing_ids(
    pool: &PgPool,
    listing_id: ListingId,
) -> sqlx::Result<Option<Vec<Uuid>>> {
    sqlx::query_scalar!(
        r#"SELECT ARRAY(
               SELECT id FROM (
                   (SELECT id, color, city, newest_key FROM visible_listings
                    WHERE category_id = source.category_id AND color = source.color
                    ORDER BY newest_key LIMIT $2::bigint + 1)
                   UNION
                   (SELECT id, color, city, newest_key FROM visible_listings
                    WHERE category_id = source.category_id AND city = source.city
                    ORDER BY newest_key LIMIT 5 * $2)
                   UNION
                   (SELECT id, color, city, newest_key FROM visible_listings
                    WHERE category_id = source.category_id
                    ORDER BY newest_key LIMIT $2 + 1)
               ) AS candidates
               WHERE id <> source.id
               ORDER BY (color = source.color) IS NOT TRUE, city <> source.city, newest_key
               LIMIT $2
           ) AS "listing_ids!"
           FROM visible_listings AS source
           WHERE id = $1"#,
        listing_id.0,
        SIMILAR_LISTING_COUNT
    )
    .fetch_optional(pool)
    .await
}
