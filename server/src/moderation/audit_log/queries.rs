use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{AuditEntry, NewAuditEntry};
use crate::auth::Moderator;
use crate::ids::{AuditEntryId, FirmId, ListingId};
use crate::listings::attributes::ListingStatus;
use crate::moderation::reports::model::ReportStatus;
use crate::pagination::TimeCursor;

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

/// Returns sort keys, newest first. `report_status` keeps the entries that gave reports that status.
pub async fn list_entry_keys(
    executor: impl PgExecutor<'_>,
    report_status: Option<ReportStatus>,
    cursor: Option<TimeCursor>,
    row_limit: i64,
) -> sqlx::Result<Vec<TimeCursor>> {
    // OFFSET 0 keeps the planner from hashing every resolved report for one page.
    sqlx::query_as!(
        TimeCursor,
        "SELECT created_at AS time, id FROM audit_entries
         WHERE ($1::report_status IS NULL OR EXISTS (
                   SELECT FROM reports WHERE audit_entry_id = audit_entries.id AND status = $1
                   OFFSET 0))
           AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
         ORDER BY created_at DESC, id DESC
         LIMIT $4",
        report_status as _,
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        row_limit,
    )
    .fetch_all(executor)
    .await
}

/// Returns the entries among `entry_ids`, newest first.
pub async fn list_entries(
    executor: impl PgExecutor<'_>,
    entry_ids: &[Uuid],
) -> sqlx::Result<Vec<AuditEntry>> {
    sqlx::query_as!(
        AuditEntry,
        r#"SELECT entries.id, action, coalesce(users.display_name, users.phone) AS moderator_name,
                  firm_id AS "firm_id: FirmId", firm_name,
                  listing_id AS "listing_id: ListingId", listing_title,
                  reason, undone_at, entries.created_at,
                  (undone_at IS NULL AND firms.id IS NOT NULL AND (
                      action = 'suspend_firm' OR (action = 'hide_listing' AND listing_id IS NOT NULL)
                  )) AS "is_undoable!"
           FROM audit_entries AS entries
           LEFT JOIN users ON users.id = moderator_id
           LEFT JOIN firms ON firms.id = firm_id AND firms.deleted_at IS NULL
           WHERE entries.id = ANY($1)
           ORDER BY entries.created_at DESC, entries.id DESC"#,
        entry_ids,
    )
    .fetch_all(executor)
    .await
}

pub async fn find_entry(
    executor: impl PgExecutor<'_>,
    entry_id: AuditEntryId,
) -> sqlx::Result<Option<AuditEntry>> {
    Ok(list_entries(executor, &[entry_id.0]).await?.pop())
}

/// Returns the status that the listing had before it was hidden.
pub async fn mark_hiding_undone(
    connection: &mut PgConnection,
    entry_id: AuditEntryId,
) -> sqlx::Result<ListingStatus> {
    sqlx::query_scalar!(
        r#"UPDATE audit_entries SET undone_at = now() WHERE id = $1
           RETURNING previous_listing_status AS "status!""#,
        entry_id.0,
    )
    .fetch_one(connection)
    .await
}

/// Reports on several targets can each suspend a firm, and one reinstatement ends them all.
pub async fn mark_suspensions_undone(
    connection: &mut PgConnection,
    firm_id: FirmId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE audit_entries SET undone_at = now()
         WHERE firm_id = $1 AND action = 'suspend_firm' AND undone_at IS NULL",
        firm_id.0,
    )
    .execute(connection)
    .await?;
    Ok(())
}
