use sqlx::PgConnection;

use super::model::{
    Report, ReportAction, ReportStatus, ReportTargetType, Resolution, ResolvedReport,
};
use crate::auth::Moderator;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::firms::model::FirmRecord;
use crate::ids::{ListingId, ReportId, UserId};
use crate::moderation::access::lock_reviewed_firm;
use crate::moderation::audit_log::model::{ModerationAction, NewAuditEntry};
use crate::moderation::audit_log::queries::record_action;
use crate::moderation::sanctions;

/// Returns an open report and its firm, whose lock lets only one moderator resolve the report.
pub async fn lock_open_report(
    connection: &mut PgConnection,
    moderator: &Moderator,
    report_id: ReportId,
) -> ApiResult<(Report, FirmRecord)> {
    let firm_id = sqlx::query_scalar!("SELECT firm_id FROM reports WHERE id = $1", report_id.0)
        .fetch_optional(&mut *connection)
        .await?
        .flatten()
        .ok_or(ErrorCode::NotFound)?;
    let firm = lock_reviewed_firm(connection, moderator, firm_id.into()).await?;
    let report = sqlx::query_as!(
        Report,
        r#"SELECT id, reporter_id AS "reporter_id: UserId", target_type, target_id, reason, note,
                  status, created_at
           FROM reports WHERE id = $1 AND status = 'open'"#,
        report_id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::AlreadyReviewed)?;
    Ok((report, firm))
}

/// Applies and logs the action, and closes every open report on the report's target.
pub async fn apply_resolution(
    connection: &mut PgConnection,
    moderator: &Moderator,
    report: Report,
    firm: &FirmRecord,
    resolution: &Resolution,
) -> ApiResult<ResolvedReport> {
    let (action, status) = match resolution.action {
        ReportAction::Dismiss => (ModerationAction::Dismiss, ReportStatus::Dismissed),
        ReportAction::HideListing => (ModerationAction::HideListing, ReportStatus::Actioned),
        ReportAction::SuspendFirm => (ModerationAction::SuspendFirm, ReportStatus::Actioned),
    };
    let listing_id =
        (report.target_type == ReportTargetType::Listing).then_some(ListingId(report.target_id));
    let reason = resolution
        .reason
        .as_deref()
        .filter(|reason| !reason.is_empty());
    let require_reason = || reason.ok_or_else(|| ApiError::invalid_field("reason", "required"));

    let entry = NewAuditEntry {
        action,
        firm,
        listing_id,
        reason,
    };
    let audit_entry_id = record_action(connection, moderator, entry).await?;
    match resolution.action {
        ReportAction::Dismiss => {}
        ReportAction::HideListing => {
            let listing_id =
                listing_id.ok_or_else(|| ApiError::invalid_field("action", "invalid"))?;
            sanctions::hide_listing(connection, listing_id, require_reason()?).await?;
        }
        ReportAction::SuspendFirm => {
            sanctions::suspend_firm(connection, firm.id, require_reason()?).await?;
        }
    }
    sqlx::query!(
        "UPDATE reports SET status = $2, audit_entry_id = $3 WHERE target_id = $1 AND status = 'open'",
        report.target_id,
        status as _,
        audit_entry_id.0,
    )
    .execute(connection)
    .await?;

    Ok(ResolvedReport {
        report: Report { status, ..report },
        action_taken: action,
        reviewed_by: moderator.0.id,
        audit_entry_id,
    })
}
