use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::firms::model::FirmRecord;
use crate::ids::{AuditEntryId, FirmId, ListingId};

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

/// A name is null once the account that it belonged to has been deleted.
#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    pub id: AuditEntryId,
    pub action: ModerationAction,
    /// The moderator's display name, or else their phone number.
    pub moderator_name: Option<String>,
    pub firm_id: Option<FirmId>,
    pub firm_name: Option<String>,
    pub listing_id: Option<ListingId>,
    pub listing_title: Option<String>,
    pub reason: Option<String>,
    /// True while the listing is still hidden, or the firm still suspended, by this action.
    pub is_undoable: bool,
    pub undone_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}
