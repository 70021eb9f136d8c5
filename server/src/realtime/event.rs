use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::ids::{EnquiryId, FirmId, PreviewId, SessionId, UserId};

pub const CHANNEL: &str = "realtime";

/// An event carries only the id of what changed; the client refetches it.
#[derive(Debug, Clone, Copy)]
pub enum Event {
    EnquiryNew(EnquiryId),
    EnquiryStatus(EnquiryId),
    FirmStatus(FirmId),
    PreviewUpdate(PreviewId),
}

/// The payload of `pg_notify`. A room is named by a user id or a session id.
#[derive(Serialize, Deserialize)]
pub enum Notification {
    Emit {
        room: Uuid,
        event_name: String,
        id: Uuid,
    },
    Disconnect {
        room: Uuid,
    },
}

/// Sends `event` to the user's sockets on every instance, when the transaction commits.
pub async fn publish_event(
    executor: impl PgExecutor<'_>,
    user_id: UserId,
    event: Event,
) -> sqlx::Result<()> {
    let (event_name, id) = match event {
        Event::EnquiryNew(id) => ("enquiry:new", id.0),
        Event::EnquiryStatus(id) => ("enquiry:status", id.0),
        Event::FirmStatus(id) => ("firm:status", id.0),
        Event::PreviewUpdate(id) => ("preview:update", id.0),
    };
    let notification = Notification::Emit {
        room: user_id.0,
        event_name: event_name.into(),
        id,
    };
    send_notification(executor, notification).await
}

pub async fn disconnect_session(
    executor: impl PgExecutor<'_>,
    session_id: SessionId,
) -> sqlx::Result<()> {
    send_notification(executor, Notification::Disconnect { room: session_id.0 }).await
}

pub async fn disconnect_user(executor: impl PgExecutor<'_>, user_id: UserId) -> sqlx::Result<()> {
    send_notification(executor, Notification::Disconnect { room: user_id.0 }).await
}

async fn send_notification(
    executor: impl PgExecutor<'_>,
    notification: Notification,
) -> sqlx::Result<()> {
    let payload = serde_json::json!(notification).to_string();
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload)
        .execute(executor)
        .await?;
    Ok(())
}
