//! The record of every moderator action.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use crate::auth::Moderator;
use crate::firms::model::FirmRecord;
use crate::ids::{AuditEntryId, ListingId};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moderation_action", rename_all = "snake_case")]
pub enum ModerationAction {
    ApproveFirm,
    RejectFirm,
    Dismiss,
    HideListing,
    UnhideListing,
    SuspendFirm,
    ReinstateFirm,
}

pub struct NewAuditEntry<'a> {
    pub action: ModerationAction,
    pub firm: &'a FirmRecord,
    pub listing_id: Option<ListingId>,
    pub reason: Option<&'a str>,
}

/// Call this before changing the listing: the entry stores the status that an undo restores.
pub async fn record_action(
    connection: &mut PgConnection,
    Moderator(moderator): &Moderator,
    entry: NewAuditEntry<'_>,
) -> sqlx::Result<AuditEntryId> {
    sqlx::query_scalar!(
        r#"INSERT INTO audit_entries (moderator_id, action, firm_id, firm_name, reason,
                                      listing_id, listing_title, previous_listing_status)
           SELECT $1, $2, $3, $4, $5, listings.id, listings.title, listings.status
           FROM (VALUES ($6::uuid)) AS target (id) LEFT JOIN listings USING (id)
           RETURNING id AS "id: AuditEntryId""#,
        moderator.id.0,
        entry.action as _,
        entry.firm.id.0,
        entry
            .firm
            .approved_name
            .as_ref()
            .unwrap_or(&entry.firm.name),
        entry.reason,
        entry.listing_id.map(|id| id.0),
    )
    .fetch_one(connection)
    .await
}
