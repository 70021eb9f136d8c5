//! Hiding a listing and suspending a firm, and undoing either. The caller holds the firm's lock.

use sqlx::PgConnection;

use crate::error::{ApiResult, ErrorCode};
use crate::ids::{FirmId, ListingId};
use crate::listings::attributes::ListingStatus;

pub async fn hide_listing(
    connection: &mut PgConnection,
    listing_id: ListingId,
    reason: &str,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE listings SET status = 'hidden', hidden_reason = $2 WHERE id = $1",
        listing_id.0,
        reason,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(())
}

/// Restores `previous_status`, or makes a draft of a listing that has since lost its images.
pub async fn unhide_listing(
    connection: &mut PgConnection,
    listing_id: ListingId,
    previous_status: ListingStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE listings
         SET status = CASE WHEN cardinality(image_keys) > 0 THEN $2::listing_status ELSE 'draft' END,
             hidden_reason = NULL
         WHERE id = $1",
        listing_id.0,
        previous_status as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn suspend_firm(
    connection: &mut PgConnection,
    firm_id: FirmId,
    reason: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE firms SET suspended_at = coalesce(suspended_at, now()), suspension_reason = $2
         WHERE id = $1",
        firm_id.0,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn reinstate_firm(connection: &mut PgConnection, firm_id: FirmId) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE firms SET suspended_at = NULL, suspension_reason = NULL WHERE id = $1",
        firm_id.0,
    )
    .execute(connection)
    .await?;
    Ok(())
}
