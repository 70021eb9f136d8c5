use chrono::{TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{ContactChannel, ContactEvent, NewContactEvent};
use super::target::ContactTarget;
use crate::ids::{FirmId, ListingId, UserId};

const MAX_EVENT_AGE: TimeDelta = TimeDelta::days(30);

/// Returns false if an event with `id` exists already.
pub async fn try_insert_event(
    connection: &mut PgConnection,
    id: Uuid,
    user_id: Option<UserId>,
    target: &ContactTarget,
    event: &NewContactEvent,
) -> sqlx::Result<bool> {
    let now = Utc::now();
    let result = sqlx::query!(
        "INSERT INTO contact_events (id, firm_id, listing_id, user_id, channel, at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING",
        id,
        target.firm_id.0,
        target.listing_id.map(|id| id.0),
        user_id.map(|id| id.0),
        event.channel as ContactChannel,
        event.at.unwrap_or(now).clamp(now - MAX_EVENT_AGE, now),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn find_event(
    connection: &mut PgConnection,
    id: Uuid,
    firm_id: FirmId,
) -> sqlx::Result<Option<ContactEvent>> {
    sqlx::query_as!(
        ContactEvent,
        r#"SELECT id, firm_id AS "firm_id: FirmId", listing_id AS "listing_id: ListingId", channel, at
           FROM contact_events WHERE id = $1 AND firm_id = $2"#,
        id,
        firm_id.0,
    )
    .fetch_optional(connection)
    .await
}
