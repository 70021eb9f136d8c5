//! One GSTIN belongs to at most one firm that is not rejected.

use sqlx::PgConnection;

use super::model::{FirmRecord, ReviewStatus};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Reserves the firm's submitted and approved GSTINs and releases any other that it held.
pub async fn sync_reservations(connection: &mut PgConnection, firm: &FirmRecord) -> ApiResult<()> {
    let submitted_gstin = (firm.review_status != ReviewStatus::Rejected).then_some(&firm.gstin);
    if let Some(gstin) = submitted_gstin {
        // The no-op update makes the firm's own reservation count as an affected row.
        let result = sqlx::query!(
            "INSERT INTO gstin_reservations (gstin, firm_id) VALUES ($1, $2)
             ON CONFLICT (gstin) DO UPDATE SET firm_id = $2 WHERE gstin_reservations.firm_id = $2",
            gstin,
            firm.id.0,
        )
        .execute(&mut *connection)
        .await?;
        if result.rows_affected() == 0 {
            return Err(ApiError::from(ErrorCode::GstinTaken).with_field("gstin", "gstin_taken"));
        }
    }
    sqlx::query!(
        "DELETE FROM gstin_reservations
         WHERE firm_id = $1 AND gstin IS DISTINCT FROM $2 AND gstin IS DISTINCT FROM $3",
        firm.id.0,
        submitted_gstin,
        firm.approved_gstin,
    )
    .execute(connection)
    .await?;
    Ok(())
}
