//! The reads. A list selects a page of ids from an index, then loads only those rows.

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::model::{Enquiry, EnquiryStatus};
use crate::error::{ApiResult, ErrorCode};
use crate::ids::{EnquiryId, FirmId, ListingId, UserId};
use crate::media::urls::build_thumbnail_url;
use crate::pagination::{Page, PageParams, TimeCursor};

pub async fn get_enquiry(executor: impl PgExecutor<'_>, id: EnquiryId) -> ApiResult<Enquiry> {
    let enquiry = load_enquiries(executor, &[id.0]).await?.pop();
    Ok(enquiry.ok_or(ErrorCode::NotFound)?)
}

pub async fn list_sent_enquiries(
    pool: &PgPool,
    buyer_id: UserId,
    page: &PageParams,
) -> ApiResult<Page<Enquiry>> {
    let cursor: Option<TimeCursor> = page.decode_cursor()?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM enquiries
         WHERE buyer_id = $1
           AND firm_id NOT IN (SELECT firm_id FROM blocks WHERE user_id = $1 AND initiator = 'buyer')
           AND (created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3::uuid)
         ORDER BY created_at DESC, id DESC LIMIT $4",
        buyer_id.0,
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        page.get_row_limit(),
    )
    .fetch_all(pool)
    .await?;
    load_page(pool, &ids, page).await
}

pub async fn list_received_enquiries(
    pool: &PgPool,
    firm_id: FirmId,
    status: Option<EnquiryStatus>,
    page: &PageParams,
) -> ApiResult<Page<Enquiry>> {
    let cursor: Option<TimeCursor> = page.decode_cursor()?;
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM received_enquiries($1)
         WHERE ($2::enquiry_status IS NULL OR status = $2)
           AND (created_at, id) < (coalesce($3::timestamptz, 'infinity'), $4::uuid)
         ORDER BY created_at DESC, id DESC LIMIT $5"#,
        firm_id.0,
        status as Option<EnquiryStatus>,
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        page.get_row_limit(),
    )
    .fetch_all(pool)
    .await?;
    load_page(pool, &ids, page).await
}

pub async fn count_unread_enquiries(
    executor: impl PgExecutor<'_>,
    firm_id: FirmId,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM received_enquiries($1) WHERE status = 'new'"#,
        firm_id.0,
    )
    .fetch_one(executor)
    .await
}

/// Returns whether either side has blocked the other.
pub async fn is_blocked(
    executor: impl PgExecutor<'_>,
    buyer_id: UserId,
    firm_id: FirmId,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM blocks WHERE user_id = $1 AND firm_id = $2) AS "exists!""#,
        buyer_id.0,
        firm_id.0,
    )
    .fetch_one(executor)
    .await
}

async fn load_page(pool: &PgPool, ids: &[Uuid], page: &PageParams) -> ApiResult<Page<Enquiry>> {
    let enquiries = load_enquiries(pool, ids).await?;
    Ok(page.build_page(enquiries, |enquiry| TimeCursor {
        time: enquiry.created_at,
        id: enquiry.id.0,
    }))
}

/// Returns the enquiries with `ids`, newest first.
async fn load_enquiries(executor: impl PgExecutor<'_>, ids: &[Uuid]) -> sqlx::Result<Vec<Enquiry>> {
    let rows = sqlx::query!(
        r#"SELECT enquiries.*,
                  coalesce(firms.approved_name, firms.name) AS "firm_name!",
                  EXISTS (SELECT FROM visible_firms WHERE id = firms.id) AS "is_firm_visible!",
                  users.display_name AS buyer_name, users.phone AS "buyer_phone!",
                  listing.price_unit AS "listing_price_unit?", listing.cover_key AS "cover_key?"
           FROM enquiries
           JOIN firms ON firms.id = enquiries.firm_id
           JOIN users ON users.id = enquiries.buyer_id AND users.deleted_at IS NULL
           LEFT JOIN LATERAL (
               SELECT price_unit, image_keys[1] AS cover_key
               FROM visible_listings WHERE id = enquiries.listing_id LIMIT 1
           ) AS listing ON true
           WHERE enquiries.id = ANY($1)
           ORDER BY enquiries.created_at DESC, enquiries.id DESC"#,
        ids,
    )
    .fetch_all(executor)
    .await?;

    let enquiries = rows.into_iter().map(|row| Enquiry {
        id: row.id.into(),
        firm_id: row.firm_id.into(),
        firm_name: row.firm_name,
        is_firm_visible: row.is_firm_visible,
        listing_id: row.listing_id.map(ListingId),
        listing_title: row.listing_title,
        // A published listing always has a cover.
        is_listing_visible: row.cover_key.is_some(),
        listing_price_unit: row.listing_price_unit,
        thumbnail_url: row.cover_key.as_deref().map(build_thumbnail_url),
        buyer_id: row.buyer_id.into(),
        buyer_name: row.buyer_name,
        buyer_phone: row.buyer_phone,
        message: row.message,
        quantity: row.quantity,
        quantity_unit: row.quantity_unit,
        delivery_city: row.delivery_city,
        contact_pref: row.contact_pref,
        status: row.status,
        reply: row.reply,
        quoted_price: row.quoted_price,
        quoted_unit: row.quoted_unit,
        created_at: row.created_at,
        responded_at: row.responded_at,
    });
    Ok(enquiries.collect())
}
