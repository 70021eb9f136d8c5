//! Reports grouped by target: the open ones, or those that one action resolved.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::PRIORITY_REPORT_COUNT;
use super::model::{ReportReason, ReportStatus, ReportTargetType};
use super::snapshot::Snapshot;
use crate::auth::Moderator;
use crate::error::ApiResult;
use crate::ids::{FirmId, ReportId};
use crate::keys::Keys;
use crate::media::urls::{build_signed_thumbnail_url, build_signed_url};
use crate::moderation::audit_log::model::{AuditEntry, ModerationAction};
use crate::moderation::audit_log::queries::{list_entries, list_entry_keys};
use crate::pagination::{Page, PageParams};
use crate::state::AppState;

const MAX_REPORTS_PER_GROUP: i64 = 20;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportGroup {
    /// The id of the oldest report. Resolving it resolves the group.
    id: ReportId,
    target_type: ReportTargetType,
    target_id: Uuid,
    firm_id: Option<FirmId>,
    /// False once the target has been deleted.
    target_exists: bool,
    status: ReportStatus,
    report_count: i64,
    is_priority: bool,
    /// The oldest 20, oldest first.
    reports: Vec<GroupedReport>,
    action_taken: Option<ModerationAction>,
    audit_entry: Option<AuditEntry>,
    created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GroupedReport {
    id: ReportId,
    reason: ReportReason,
    note: Option<String>,
    /// Null if it equals the previous report's, or the seller has deleted their account.
    snapshot: Option<SnapshotWithImages>,
    created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SnapshotWithImages {
    #[serde(flatten)]
    content: Snapshot,
    image_urls: Vec<String>,
    thumbnail_urls: Vec<String>,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
struct QueueCursor {
    is_routine: bool,
    first_reported_at: DateTime<Utc>,
    target_id: Uuid,
}

struct ReportRow {
    group_id: Uuid,
    report_count: i64,
    id: ReportId,
    target_type: ReportTargetType,
    target_id: Uuid,
    firm_id: Option<FirmId>,
    target_exists: bool,
    reason: ReportReason,
    note: Option<String>,
    changed_snapshot: Option<Json<Snapshot>>,
    image_keys: Vec<String>,
    status: ReportStatus,
    created_at: DateTime<Utc>,
}

/// Returns priority targets first, then the oldest. The moderator's own firm is left out.
pub async fn list_open_groups(
    state: &AppState,
    moderator: &Moderator,
    page_params: &PageParams,
) -> ApiResult<Page<ReportGroup>> {
    let cursor = page_params.decode_cursor::<QueueCursor>()?;
    let sort_keys = sqlx::query_as!(
        QueueCursor,
        r#"SELECT count(*) < $1 AS "is_routine!", min(created_at) AS "first_reported_at!", target_id
           FROM reports WHERE status = 'open' AND firm_id IS DISTINCT FROM $2
           GROUP BY target_id
           HAVING $3::boolean IS NULL OR (count(*) < $1, min(created_at), target_id) > ($3, $4, $5)
           ORDER BY 1, 2, 3
           LIMIT $6"#,
        PRIORITY_REPORT_COUNT,
        moderator.0.firm_id.map(|id| id.0),
        cursor.map(|cursor| cursor.is_routine),
        cursor.map(|cursor| cursor.first_reported_at),
        cursor.map(|cursor| cursor.target_id),
        page_params.get_row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let page = page_params
        .build_page(sort_keys, |key| *key)
        .map(|key| key.target_id);
    load_groups(state, moderator, page).await
}

/// Returns the most recently resolved first.
pub async fn list_resolved_groups(
    state: &AppState,
    moderator: &Moderator,
    status: ReportStatus,
    page_params: &PageParams,
) -> ApiResult<Page<ReportGroup>> {
    let cursor = page_params.decode_cursor()?;
    let sort_keys = list_entry_keys(
        &state.pool,
        Some(status),
        cursor,
        page_params.get_row_limit(),
    )
    .await?;
    let page = page_params
        .build_page(sort_keys, |key| *key)
        .map(|key| key.id);
    load_groups(state, moderator, page).await
}

/// A group's id is its target's while it is open, and its audit entry's afterwards.
async fn load_groups(
    state: &AppState,
    Moderator(moderator): &Moderator,
    group_ids: Page<Uuid>,
) -> ApiResult<Page<ReportGroup>> {
    let rows = list_report_rows(&state.pool, &group_ids.items, moderator.firm_id).await?;
    let audit_entries = list_entries(&state.pool, &group_ids.items).await?;
    let groups = rows
        .chunk_by(|first, second| first.group_id == second.group_id)
        .map(|rows| {
            let oldest = &rows[0];
            let audit_entry = audit_entries
                .iter()
                .find(|entry| entry.id.0 == oldest.group_id);
            ReportGroup {
                id: oldest.id,
                target_type: oldest.target_type,
                target_id: oldest.target_id,
                firm_id: oldest.firm_id,
                target_exists: oldest.target_exists,
                status: oldest.status,
                report_count: oldest.report_count,
                is_priority: oldest.report_count >= PRIORITY_REPORT_COUNT,
                reports: rows
                    .iter()
                    .map(|row| convert_row(row, &state.keys))
                    .collect(),
                action_taken: audit_entry.map(|entry| entry.action),
                audit_entry: audit_entry.cloned(),
                created_at: oldest.created_at,
            }
        });
    Ok(Page {
        items: groups.collect(),
        next_cursor: group_ids.next_cursor,
    })
}

async fn list_report_rows(
    pool: &PgPool,
    group_ids: &[Uuid],
    excluded_firm_id: Option<FirmId>,
) -> sqlx::Result<Vec<ReportRow>> {
    sqlx::query_as!(
        ReportRow,
        r#"SELECT group_id AS "group_id!", report_count AS "report_count!", id, target_type, target_id,
                  firm_id AS "firm_id: FirmId", reason, note, image_keys, status, created_at,
                  CASE WHEN is_changed THEN snapshot END AS "changed_snapshot: Json<Snapshot>",
                  snapshot IS NOT NULL AND (
                      target_type = 'firm' OR EXISTS (SELECT FROM listings WHERE id = target_id)
                  ) AS "target_exists!"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (group_id, position),
           LATERAL (
               SELECT *, count(*) OVER () AS report_count,
                      (snapshot, image_keys) IS DISTINCT FROM
                          (lag(snapshot) OVER oldest_first, lag(image_keys) OVER oldest_first) AS is_changed
               FROM reports
               WHERE (audit_entry_id = group_id OR (target_id = group_id AND status = 'open'))
                 AND ($2::uuid IS NULL OR firm_id IS DISTINCT FROM $2)
               WINDOW oldest_first AS (ORDER BY created_at, id)
               ORDER BY created_at, id
               LIMIT $3
           ) AS reports
           ORDER BY position, created_at, id"#,
        group_ids,
        excluded_firm_id.map(|id| id.0),
        MAX_REPORTS_PER_GROUP,
    )
    .fetch_all(pool)
    .await
}

fn convert_row(row: &ReportRow, keys: &Keys) -> GroupedReport {
    let snapshot = row
        .changed_snapshot
        .as_ref()
        .map(|Json(content)| SnapshotWithImages {
            content: content.clone(),
            image_urls: row
                .image_keys
                .iter()
                .map(|key| build_signed_url(keys, key))
                .collect(),
            thumbnail_urls: row
                .image_keys
                .iter()
                .map(|key| build_signed_thumbnail_url(keys, key))
                .collect(),
        });
    GroupedReport {
        id: row.id,
        reason: row.reason,
        note: row.note.clone(),
        snapshot,
        created_at: row.created_at,
    }
}
