use graphile_worker::JobSpec;
use sqlx::PgConnection;
use sqlx::types::Json;

use super::PRIORITY_REPORT_COUNT;
use super::model::{NewReport, Report};
use super::snapshot::find_target;
use crate::error::{ApiResult, ErrorCode};
use crate::firms::queries::lock_firm;
use crate::ids::UserId;
use crate::mail::SendModeratorMail;
use crate::state::AppState;

/// Stores a report with a snapshot of its target.
///
/// It locks the target's firm, which orders it with other reports, edits and decisions.
pub async fn insert_report(
    connection: &mut PgConnection,
    reporter_id: UserId,
    report: &NewReport,
) -> ApiResult<Report> {
    let unlocked_target = find_target(connection, report.target_type, report.target_id).await?;
    let firm_id = unlocked_target.ok_or(ErrorCode::NotFound)?.firm_id;
    let firm = lock_firm(connection, firm_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    if firm.owner_id == reporter_id {
        return Err(ErrorCode::OwnFirm.into());
    }
    let target = find_target(connection, report.target_type, report.target_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;

    let inserted_report = sqlx::query_as!(
        Report,
        r#"INSERT INTO reports (reporter_id, target_type, target_id, firm_id, reason, note,
                              snapshot, image_keys)
         VALUES ($1, $2, $3, $4, $5, nullif($6, ''), $7, $8)
         ON CONFLICT (target_id, reporter_id) WHERE status = 'open' DO NOTHING
         RETURNING id, reporter_id AS "reporter_id: UserId", target_type, target_id, reason, note,
                   status, created_at"#,
        reporter_id.0,
        report.target_type as _,
        report.target_id,
        firm_id.0,
        report.reason as _,
        report.note,
        Json(&target.snapshot) as _,
        &target.image_keys,
    )
    .fetch_optional(connection)
    .await?;
    Ok(inserted_report.ok_or(ErrorCode::AlreadyReported)?)
}

/// Mails the moderators if `report` is the one that moves its target to the top of the queue.
pub async fn announce_priority(
    state: &AppState,
    connection: &mut PgConnection,
    report: &Report,
) -> ApiResult<()> {
    let row = sqlx::query!(
        r#"SELECT snapshot ->> 'title' AS "title!",
                  (SELECT count(*) FROM reports WHERE target_id = $2 AND status = 'open') AS "open_count!"
           FROM reports WHERE id = $1"#,
        report.id.0,
        report.target_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    if row.open_count != PRIORITY_REPORT_COUNT {
        return Ok(());
    }
    let mail = SendModeratorMail {
        subject: format!("{PRIORITY_REPORT_COUNT} open reports on one target"),
        body: format!(
            "\"{}\" has {PRIORITY_REPORT_COUNT} open reports and is now at the top of the queue.\n\n\
             To review it, open Account, then Reports, in the Shila app.",
            row.title
        ),
    };
    state
        .jobs
        .enqueue(connection, mail, JobSpec::default())
        .await
}
