use sqlx::PgPool;

use super::model::{ContactDay, EnquiryCounts, ListingCounts, TopListing};
use crate::ids::{FirmId, ListingId};
use crate::media::urls::build_thumbnail_url;

const PERIOD_DAY_COUNT: i32 = 14;
const TOP_LISTING_COUNT: i64 = 5;

pub async fn count_listings(pool: &PgPool, firm_id: FirmId) -> sqlx::Result<ListingCounts> {
    sqlx::query_as!(
        ListingCounts,
        r#"SELECT count(*) AS "total!",
                  count(*) FILTER (WHERE status = 'published') AS "published!",
                  count(*) FILTER (WHERE status = 'draft') AS "draft!",
                  count(*) FILTER (WHERE status = 'hidden') AS "hidden!"
           FROM listings WHERE firm_id = $1"#,
        firm_id.0,
    )
    .fetch_one(pool)
    .await
}

pub async fn count_enquiries(pool: &PgPool, firm_id: FirmId) -> sqlx::Result<EnquiryCounts> {
    sqlx::query_as!(
        EnquiryCounts,
        r#"SELECT count(*) AS "total!", count(*) FILTER (WHERE status = 'new') AS "unread!"
           FROM received_enquiries($1)"#,
        firm_id.0,
    )
    .fetch_one(pool)
    .await
}

pub async fn list_contact_days(pool: &PgPool, firm_id: FirmId) -> sqlx::Result<Vec<ContactDay>> {
    // One index range per day avoids a time zone conversion per event.
    sqlx::query_as!(
        ContactDay,
        r#"SELECT india_date(now()) - days_ago AS "date!",
                  call_count AS "call_count!", whatsapp_count AS "whatsapp_count!"
           FROM generate_series(0, $2::integer - 1) AS days_ago, LATERAL (
               SELECT count(*) FILTER (WHERE channel = 'call') AS call_count,
                      count(*) FILTER (WHERE channel = 'whatsapp') AS whatsapp_count
               FROM contact_events
               WHERE firm_id = $1
                 AND at >= india_day_start(days_ago) AND at < india_day_start(days_ago - 1)
           ) AS counts
           ORDER BY days_ago DESC"#,
        firm_id.0,
        PERIOD_DAY_COUNT,
    )
    .fetch_all(pool)
    .await
}

pub async fn list_top_listings(pool: &PgPool, firm_id: FirmId) -> sqlx::Result<Vec<TopListing>> {
    let rows = sqlx::query!(
        r#"WITH contacts AS (
               SELECT listing_id, channel FROM contact_events
               WHERE firm_id = $1 AND at >= india_day_start($2::integer - 1)
               UNION ALL
               SELECT listing_id, NULL FROM received_enquiries($1)
               WHERE created_at >= india_day_start($2::integer - 1)
           ), totals AS (
               SELECT listing_id, count(*) AS contact_count,
                      count(*) FILTER (WHERE channel = 'call') AS call_count,
                      count(*) FILTER (WHERE channel = 'whatsapp') AS whatsapp_count
               FROM contacts WHERE listing_id IS NOT NULL
               GROUP BY listing_id ORDER BY contact_count DESC, listing_id LIMIT $3
           )
           SELECT listings.id AS "id: ListingId", title,
                  (SELECT image_keys[1] FROM visible_listings WHERE id = listing_id) AS cover_key,
                  call_count AS "call_count!", whatsapp_count AS "whatsapp_count!",
                  contact_count - call_count - whatsapp_count AS "enquiry_count!"
           FROM totals JOIN listings ON listings.id = listing_id
           ORDER BY contact_count DESC, listing_id"#,
        firm_id.0,
        PERIOD_DAY_COUNT,
        TOP_LISTING_COUNT,
    )
    .fetch_all(pool)
    .await?;

    let listings = rows.into_iter().map(|row| TopListing {
        id: row.id,
        title: row.title,
        thumbnail_url: row.cover_key.as_deref().map(build_thumbnail_url),
        call_count: row.call_count,
        whatsapp_count: row.whatsapp_count,
        enquiry_count: row.enquiry_count,
    });
    Ok(listings.collect())
}
