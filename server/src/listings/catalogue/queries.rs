use rust_decimal::Decimal;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::model::{CatalogueFilter, CatalogueItem};
use crate::ids::{FirmId, ListingId};
use crate::keys::Keys;
use crate::listings::attributes::{ListingKind, ListingStatus, StoneType};
use crate::media::model::MediaFile;
use crate::pagination::TimeCursor;

const MAX_QUERY_LENGTH: usize = 120;

pub struct SelectedListing {
    pub id: ListingId,
    pub kind: ListingKind,
    pub stone_type: Option<StoneType>,
    pub status: ListingStatus,
    pub has_image: bool,
    pub price_min: Option<Decimal>,
    pub price_max: Option<Decimal>,
    pub price_change_id: Option<Uuid>,
}

pub struct NewPrice {
    pub listing_id: ListingId,
    pub price_min: Option<Decimal>,
    pub price_max: Option<Decimal>,
}

/// Lists the firm's listings that match `filter`, newest first.
pub async fn list_items(
    executor: impl PgExecutor<'_>,
    keys: &Keys,
    firm_id: FirmId,
    filter: &CatalogueFilter,
    cursor: Option<TimeCursor>,
    row_limit: i64,
) -> sqlx::Result<Vec<CatalogueItem>> {
    let query_text: String = filter
        .q
        .iter()
        .flat_map(|text| text.chars())
        .take(MAX_QUERY_LENGTH)
        .collect();
    let words: Vec<&str> = query_text.split_whitespace().collect();
    sqlx::query!(
        r#"SELECT id, kind, category_id, title, finish, thickness_mm, stock_sqft, price_min,
                  price_max, price_unit, city, status, hidden_reason, created_at,
                  image_keys[1] AS cover_key,
                  EXISTS (SELECT FROM visible_listings WHERE id = listings.id) AS "is_visible!"
           FROM listings
           WHERE firm_id = $1
             AND ($2::listing_status IS NULL OR status = $2)
             AND NOT EXISTS (
                 SELECT FROM unnest($3::text[]) AS word
                 WHERE strpos(
                     lower(concat_ws(' ', title, category_id, finish, color, thickness_mm || 'mm',
                                     jsonb_path_query_array(specs, '$[*].value'))),
                     lower(normalize(word))
                 ) = 0
             )
             AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5))
           ORDER BY created_at DESC, id DESC
           LIMIT $6"#,
        firm_id.0,
        filter.status as _,
        &words as &[&str],
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        row_limit,
    )
    .map(|row| CatalogueItem {
        id: row.id.into(),
        kind: row.kind,
        category_id: row.category_id,
        title: row.title,
        finish: row.finish,
        thickness_mm: row.thickness_mm,
        stock_sqft: row.stock_sqft,
        price_min: row.price_min,
        price_max: row.price_max,
        price_unit: row.price_unit,
        city: row.city,
        thumbnail_url: row
            .cover_key
            .and_then(|key| MediaFile::new(keys, &key, row.is_visible).thumbnail_url),
        status: row.status,
        hidden_reason: row.hidden_reason,
        created_at: row.created_at,
    })
    .fetch_all(executor)
    .await
}

pub async fn lock_listings(
    executor: impl PgExecutor<'_>,
    firm_id: FirmId,
    listing_ids: &[ListingId],
) -> sqlx::Result<Vec<SelectedListing>> {
    sqlx::query_as!(
        SelectedListing,
        r#"SELECT id, kind, stone_type, status, cardinality(image_keys) > 0 AS "has_image!",
                  price_min, price_max, price_change_id
           FROM listings WHERE firm_id = $1 AND id = ANY($2)
           FOR NO KEY UPDATE"#,
        firm_id.0,
        listing_ids as &[ListingId],
    )
    .fetch_all(executor)
    .await
}

pub async fn set_status(
    executor: impl PgExecutor<'_>,
    listing_ids: &[ListingId],
    status: ListingStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE listings SET status = $2, updated_at = now() WHERE id = ANY($1) AND status <> $2",
        listing_ids as &[ListingId],
        status as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn set_prices(
    executor: impl PgExecutor<'_>,
    prices: &[NewPrice],
    change_id: Uuid,
) -> sqlx::Result<()> {
    let listing_ids: Vec<Uuid> = prices.iter().map(|price| price.listing_id.0).collect();
    let min_prices: Vec<_> = prices.iter().map(|price| price.price_min).collect();
    let max_prices: Vec<_> = prices.iter().map(|price| price.price_max).collect();
    sqlx::query!(
        "UPDATE listings
         SET price_min = prices.price_min, price_max = prices.price_max,
             price_change_id = $4, updated_at = now()
         FROM unnest($1::uuid[], $2::numeric[], $3::numeric[]) AS prices (id, price_min, price_max)
         WHERE listings.id = prices.id",
        &listing_ids,
        &min_prices as &[Option<Decimal>],
        &max_prices as &[Option<Decimal>],
        change_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}
