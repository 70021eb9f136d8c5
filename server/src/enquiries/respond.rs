//! The rules and the write of a seller's change to an enquiry.

use sqlx::PgConnection;

use super::model::{Enquiry, EnquiryChanges, EnquiryStatus};
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::listings::attributes::PriceUnit;

/// Applies `changes` to `enquiry`, which the caller read under its firm's lock.
pub async fn apply_changes(
    connection: &mut PgConnection,
    enquiry: Enquiry,
    changes: EnquiryChanges,
) -> ApiResult<()> {
    let is_response =
        matches!(changes.reply, Some(Some(_))) || matches!(changes.quoted_price, Some(Some(_)));
    if is_response
        && queries::is_blocked(&mut *connection, enquiry.buyer_id, enquiry.firm_id).await?
    {
        return Err(ErrorCode::ReplyBlocked.into());
    }

    let status = if is_response {
        EnquiryStatus::Responded
    } else {
        changes.status.unwrap_or(enquiry.status)
    };
    if status < enquiry.status {
        return Err(ErrorCode::EnquiryStatusConflict.into());
    }

    let quoted_price = changes.quoted_price.unwrap_or(enquiry.quoted_price);
    let quoted_unit = match (quoted_price, changes.quoted_unit.or(enquiry.quoted_unit)) {
        (Some(_), None) => return Err(ApiError::invalid_field("quotedUnit", "required")),
        (Some(_), unit) => unit,
        (None, _) => None,
    };
    let is_newly_responded =
        is_response || (status == EnquiryStatus::Responded && status != enquiry.status);

    sqlx::query!(
        "UPDATE enquiries
         SET status = $2, reply = $3, quoted_price = $4, quoted_unit = $5,
             responded_at = CASE WHEN $6 THEN now() ELSE responded_at END
         WHERE id = $1",
        enquiry.id.0,
        status as EnquiryStatus,
        changes.reply.unwrap_or(enquiry.reply),
        quoted_price,
        quoted_unit as Option<PriceUnit>,
        is_newly_responded,
    )
    .execute(connection)
    .await?;
    Ok(())
}
