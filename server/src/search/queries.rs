use sqlx::PgPool;

use crate::browse::ListingCard;
use crate::browse::filters::ListingFilters;
use crate::browse::model::Category;
use crate::error::ApiResult;
use crate::firms::directory::{FirmCard, list_firm_cards};
use crate::pagination::{Page, PageParams, TimeCursor};

pub async fn find_listings(
    pool: &PgPool,
    term_sets: &[Vec<String>],
    filters: &ListingFilters,
    page: &PageParams,
) -> ApiResult<Page<ListingCard>> {
    let term_sets: Vec<String> = term_sets.iter().map(|terms| terms.join(" ")).collect();
    let area = filters.get_area();
    let (cursor_key, cursor_id) = filters.decode_cursor(page)?;
    let (min_thickness, max_thickness) = filters.get_thickness_bounds();
    let (min_paise, max_paise) = filters.get_paise_bounds();
    let cards = sqlx::query_as!(
        ListingCard,
        r#"SELECT id AS "id!", kind AS "kind!", category_id AS "category_id!", stone_type,
                  title AS "title!", finish, color, thickness_mm, price_min, price_max, price_unit,
                  city AS "city!", image_keys[1] AS "thumbnail_url!", firm_id AS "firm_id!",
                  firm_name AS "firm_name!", match_key AS "sort_key!"
           FROM (
               SELECT DISTINCT match_key, match_id
               FROM search_listings($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14,
                                    $15, $16, $17, $18, $19)
               ORDER BY match_key, match_id
               LIMIT $5
           ) AS matches
           JOIN visible_listings ON id = match_id
           ORDER BY match_key, match_id"#,
        &term_sets,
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

/// Returns firms in the order of the directory. Without `term_sets`, every firm matches.
pub async fn find_firms(
    pool: &PgPool,
    term_sets: Option<&[Vec<String>]>,
    city_id: Option<&str>,
    page: &PageParams,
) -> ApiResult<Page<FirmCard>> {
    let cursor = page.decode_cursor::<TimeCursor>()?;
    let sort_keys = sqlx::query_as!(
        TimeCursor,
        r#"SELECT verified_at AS "time!", id AS "id!"
           FROM visible_firms JOIN firm_search_vectors ON firm_id = id
           WHERE ($1::text IS NULL OR vector @@ $1::tsquery)
             AND ($2::text IS NULL OR city = $2)
             AND ($3::timestamptz IS NULL OR (verified_at, id) < ($3, $4))
           ORDER BY verified_at DESC, id DESC
           LIMIT $5"#,
        term_sets.map(build_tsquery),
        city_id,
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        page.get_row_limit(),
    )
    .fetch_all(pool)
    .await?;
    let firm_ids = page.build_page(sort_keys, |key| *key).map(|key| key.id);
    Ok(Page {
        items: list_firm_cards(pool, &firm_ids.items).await?,
        next_cursor: firm_ids.next_cursor,
    })
}

/// Returns the categories that have any of `terms`: "white marble" finds Marble.
pub async fn find_categories(pool: &PgPool, terms: &[String]) -> sqlx::Result<Vec<Category>> {
    sqlx::query_as!(
        Category,
        "SELECT id, name, kind, stone_type, sort_order FROM categories
         WHERE search_terms && $1 ORDER BY sort_order",
        terms
    )
    .fetch_all(pool)
    .await
}

/// Terms come from the lexicon, which holds only letters and digits, so quoting them is enough.
fn build_tsquery(term_sets: &[Vec<String>]) -> String {
    let conjunctions: Vec<String> = term_sets
        .iter()
        .map(|terms| format!("'{}'", terms.join("' & '")))
        .collect();
    conjunctions.join(" | ")
}
