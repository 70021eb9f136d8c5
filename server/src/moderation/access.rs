use sqlx::PgConnection;

use crate::auth::Moderator;
use crate::error::{ApiResult, ErrorCode};
use crate::firms::model::FirmRecord;
use crate::firms::queries::lock_firm;
use crate::ids::FirmId;

/// Locks a firm that is not the moderator's own. The lock serializes simultaneous decisions.
pub async fn lock_reviewed_firm(
    connection: &mut PgConnection,
    Moderator(moderator): &Moderator,
    firm_id: FirmId,
) -> ApiResult<FirmRecord> {
    if moderator.firm_id == Some(firm_id) {
        return Err(ErrorCode::OwnFirmReview.into());
    }
    Ok(lock_firm(connection, firm_id)
        .await?
        .ok_or(ErrorCode::NotFound)?)
}
