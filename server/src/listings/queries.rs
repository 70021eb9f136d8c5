use sqlx::PgExecutor;
use sqlx::types::Json;

use super::attributes::ListingKind;
use super::content::{ListingContent, Spec};
use super::model::{Category, ListingRecord};
use crate::firms::access::FirmAccess;
use crate::firms::model::FirmType;
use crate::ids::{FirmId, ListingId};

pub struct ListingFirmRow {
    pub is_listing_visible: bool,
    pub name: String,
    pub firm_type: FirmType,
    pub city: String,
    pub state: String,
    pub logo_key: Option<String>,
    pub phone: String,
    pub whatsapp: Option<String>,
    pub delivery_states: Vec<String>,
}

/// Returns the listing in any status. The caller checks access.
pub async fn find_listing(
    executor: impl PgExecutor<'_>,
    listing_id: ListingId,
) -> sqlx::Result<Option<ListingRecord>> {
    sqlx::query_as!(
        ListingRecord,
        r#"SELECT id, firm_id, kind, category_id, stone_type, title, description,
                  specs AS "specs: Json<Vec<Spec>>", finish, color, thickness_mm, stock_sqft,
                  gst_percent, price_min, price_max, price_unit, min_order, city, image_keys,
                  video_keys, status, hidden_reason, created_at, updated_at
           FROM listings WHERE id = $1"#,
        listing_id.0,
    )
    .fetch_optional(executor)
    .await
}

/// Returns `None` once the firm's owner has deleted their account.
pub async fn find_listing_firm(
    executor: impl PgExecutor<'_>,
    listing_id: ListingId,
) -> sqlx::Result<Option<ListingFirmRow>> {
    sqlx::query_as!(
        ListingFirmRow,
        r#"SELECT EXISTS (SELECT FROM visible_listings WHERE id = $1) AS "is_listing_visible!",
                  coalesce(approved_name, name) AS "name!", type AS firm_type, city, state,
                  logo_key, phone, whatsapp, delivery_states
           FROM firms
           WHERE id = (SELECT firm_id FROM listings WHERE id = $1) AND deleted_at IS NULL"#,
        listing_id.0,
    )
    .fetch_optional(executor)
    .await
}

pub async fn find_category(
    executor: impl PgExecutor<'_>,
    category_id: &str,
) -> sqlx::Result<Option<Category>> {
    sqlx::query_as!(
        Category,
        "SELECT kind, stone_type FROM categories WHERE id = $1",
        category_id
    )
    .fetch_optional(executor)
    .await
}

pub async fn count_listings(executor: impl PgExecutor<'_>, firm_id: FirmId) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM listings WHERE firm_id = $1"#,
        firm_id.0
    )
    .fetch_one(executor)
    .await
}

pub async fn is_any_file_hidden(
    executor: impl PgExecutor<'_>,
    keys: &[String],
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM listings WHERE (image_keys || video_keys) && $1 AND status = 'hidden'
           ) AS "is_hidden!""#,
        keys,
    )
    .fetch_one(executor)
    .await
}

/// Inserts or replaces the listing. Returns false when `listing_id` belongs to another firm.
pub async fn upsert_listing(
    executor: impl PgExecutor<'_>,
    listing_id: ListingId,
    firm: &FirmAccess,
    kind: ListingKind,
    content: &ListingContent,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO listings (
             id, firm_id, kind, category_id, stone_type, title, description, specs, finish, color,
             thickness_mm, stock_sqft, gst_percent, price_min, price_max, price_unit, min_order,
             city, image_keys, video_keys, status
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16,
                 nullif($17, ''), $18, $19, $20, $21)
         ON CONFLICT (id) DO UPDATE SET
             kind = $3, category_id = $4, stone_type = $5, title = $6, description = $7,
             specs = $8, finish = $9, color = $10, thickness_mm = $11, stock_sqft = $12,
             gst_percent = $13, price_min = $14, price_max = $15, price_unit = $16,
             min_order = excluded.min_order, city = $18, image_keys = $19, video_keys = $20,
             status = $21, updated_at = now()
         WHERE listings.firm_id = $2",
        listing_id.0,
        firm.id.0,
        kind as _,
        content.category_id,
        content.stone_type as _,
        content.title,
        content.description,
        Json(&content.specs) as _,
        content.finish as _,
        content.color as _,
        content.thickness_mm,
        content.stock_sqft,
        content.gst_percent,
        content.price_min,
        content.price_max,
        content.price_unit as _,
        content.min_order,
        content.city.as_deref().unwrap_or(&firm.city),
        &content.image_keys,
        &content.video_keys,
        content.status as _,
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Locks the listing against a moderator's concurrent change. Returns false if it is not the firm's.
pub async fn lock_own_listing(
    executor: impl PgExecutor<'_>,
    firm_id: FirmId,
    listing_id: ListingId,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM listings WHERE id = $1 AND firm_id = $2 FOR NO KEY UPDATE",
        listing_id.0,
        firm_id.0,
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.is_some())
}

/// Returns the number of listings deleted.
pub async fn delete_listings(
    executor: impl PgExecutor<'_>,
    firm_id: FirmId,
    listing_ids: &[ListingId],
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM listings WHERE firm_id = $1 AND id = ANY($2)",
        firm_id.0,
        listing_ids as &[ListingId],
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected())
}
