//! What the owner of a firm may do in its current status.

use sqlx::PgConnection;

use super::model::{FirmRecord, FirmStatus};
use super::queries;
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorCode};
use crate::ids::FirmId;

/// The user's own firm, locked and not suspended.
#[derive(Debug, derive_more::Deref)]
pub struct FirmAccess(pub FirmRecord);

impl FirmAccess {
    /// Refuses a firm that may not publish listings or upload listing media.
    pub fn require_approved(&self) -> ApiResult<()> {
        if !self.is_approved() {
            return Err(ErrorCode::FirmNotVerified.into());
        }
        Ok(())
    }
}

/// Authorizes a read, which an owner may make in any status.
pub fn require_own_firm_id(user: &CurrentUser) -> ApiResult<FirmId> {
    Ok(user.firm_id.ok_or(ErrorCode::FirmRequired)?)
}

/// Authorizes a write. The lock keeps a moderator from changing the status before the commit.
pub async fn lock_own_firm(
    connection: &mut PgConnection,
    user: &CurrentUser,
) -> ApiResult<FirmAccess> {
    let firm = queries::lock_firm(connection, require_own_firm_id(user)?)
        .await?
        .ok_or(ErrorCode::FirmRequired)?;
    if firm.get_status() == FirmStatus::Suspended {
        return Err(ErrorCode::FirmSuspended.into());
    }
    Ok(FirmAccess(firm))
}
