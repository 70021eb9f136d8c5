//! What saving a firm means for its verification.

use chrono::Utc;
use graphile_worker::JobSpec;
use sqlx::PgConnection;

use super::model::{FirmRecord, ReviewStatus};
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorCode};
use crate::mail::SendModeratorMail;
use crate::quota::DailyQuota;
use crate::state::AppState;

/// Each submission mails the moderators.
const SUBMISSION_QUOTA: DailyQuota = DailyQuota {
    name: "firm_submissions",
    limit: 20,
};

/// Sets the review status that the owner's edit leads to. Returns true if the firm joins the queue.
pub fn update_review_status(firm: &mut FirmRecord) -> bool {
    let has_approved_identity = firm.approved_name.as_ref() == Some(&firm.name)
        && firm.approved_gstin.as_ref() == Some(&firm.gstin);
    if has_approved_identity {
        firm.review_status = ReviewStatus::Verified;
        firm.reject_reason = None;
        return false;
    }
    if firm.review_status == ReviewStatus::PendingVerification {
        return false;
    }
    firm.review_status = ReviewStatus::PendingVerification;
    firm.reject_reason = None;
    firm.submitted_at = Utc::now();
    true
}

/// Counts a submission against the owner's quota and tells the moderators about it.
pub async fn announce_submission(
    state: &AppState,
    connection: &mut PgConnection,
    owner: &CurrentUser,
    firm: &FirmRecord,
) -> ApiResult<()> {
    SUBMISSION_QUOTA
        .consume(
            &mut *connection,
            &owner.quota_subject,
            ErrorCode::SubmissionLimit,
        )
        .await?;
    let mail = SendModeratorMail {
        subject: format!("Verification requested: {}", firm.name),
        body: format!(
            "{} (GSTIN {}) is waiting for verification.\n\n\
             To review it, open Account, then Verifications, in the Shila app.",
            firm.name, firm.gstin
        ),
    };
    state
        .jobs
        .enqueue(connection, mail, JobSpec::default())
        .await
}
