//! The rules and the write of a new enquiry.

use sqlx::PgConnection;

use super::model::{ContactPreference, NewEnquiry};
use super::queries;
use crate::auth::CurrentUser;
use crate::contact::target::ContactTarget;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ids::{EnquiryId, UserId};
use crate::listings::attributes::PriceUnit;
use crate::quota::DailyQuota;

const ENQUIRY_QUOTA: DailyQuota = DailyQuota {
    name: "enquiry",
    limit: 10,
};

/// Checks that `buyer` may enquire with `target`, and consumes one unit of their daily quota.
///
/// The caller holds the buyer's lock, so each concurrent enquiry sees the ones before it.
pub async fn authorize_enquiry(
    connection: &mut PgConnection,
    buyer: &CurrentUser,
    target: &ContactTarget,
) -> ApiResult<()> {
    if target.owner_id == buyer.id {
        return Err(ErrorCode::EnquiryOwnFirm.into());
    }
    if queries::is_blocked(&mut *connection, buyer.id, target.firm_id).await? {
        return Err(ErrorCode::EnquiryBlocked.into());
    }
    if has_recent_enquiry(connection, buyer.id, target).await? {
        return Err(ErrorCode::EnquiryDuplicate.into());
    }
    ENQUIRY_QUOTA
        .consume(
            connection,
            &buyer.quota_subject,
            ErrorCode::EnquiryDailyLimit,
        )
        .await?;
    Ok(())
}

pub async fn insert_enquiry(
    connection: &mut PgConnection,
    buyer_id: UserId,
    target: &ContactTarget,
    enquiry: &NewEnquiry,
) -> ApiResult<EnquiryId> {
    let quantity_unit = match (enquiry.quantity, enquiry.quantity_unit) {
        (Some(_), None) => return Err(ApiError::invalid_field("quantityUnit", "required")),
        (Some(_), unit) => unit,
        (None, _) => None,
    };
    let id = sqlx::query_scalar!(
        "INSERT INTO enquiries (buyer_id, firm_id, listing_id, listing_title, message,
                                quantity, quantity_unit, delivery_city, contact_pref)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id",
        buyer_id.0,
        target.firm_id.0,
        target.listing_id.map(|id| id.0),
        target.listing_title,
        enquiry.message,
        enquiry.quantity,
        quantity_unit as Option<PriceUnit>,
        enquiry.delivery_city.as_deref(),
        enquiry.contact_pref as ContactPreference,
    )
    .fetch_one(connection)
    .await?;
    Ok(id.into())
}

async fn has_recent_enquiry(
    connection: &mut PgConnection,
    buyer_id: UserId,
    target: &ContactTarget,
) -> sqlx::Result<bool> {
    // listing_title, not listing_id, identifies an enquiry to a firm: deleting a listing clears its id.
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM enquiries
               WHERE buyer_id = $1 AND firm_id = $2 AND created_at > now() - interval '24 hours'
                 AND (listing_id = $3 OR ($3 IS NULL AND listing_title IS NULL))
           ) AS "exists!""#,
        buyer_id.0,
        target.firm_id.0,
        target.listing_id.map(|id| id.0),
    )
    .fetch_one(connection)
    .await
}
