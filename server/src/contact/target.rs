use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ids::{FirmId, ListingId, UserId};

/// A visible firm, with one of its visible listings if the contact is about one.
pub struct ContactTarget {
    pub firm_id: FirmId,
    pub owner_id: UserId,
    pub listing_id: Option<ListingId>,
    pub listing_title: Option<String>,
}

impl ContactTarget {
    /// Resolves a request's ids, and keeps both rows from deletion until the transaction ends.
    pub async fn resolve(
        connection: &mut PgConnection,
        firm_id: Option<FirmId>,
        listing_id: Option<ListingId>,
    ) -> ApiResult<Self> {
        if firm_id.is_none() && listing_id.is_none() {
            return Err(ApiError::invalid_field("firmId", "required"));
        }
        // The firm is locked before the listing, in the order of the seller's own writes.
        let firm = sqlx::query!(
            r#"SELECT id AS "id!: FirmId", owner_id AS "owner_id!: UserId" FROM visible_firms
               WHERE id = coalesce($1, (SELECT firm_id FROM listings WHERE id = $2))
               FOR KEY SHARE"#,
            firm_id.map(|id| id.0),
            listing_id.map(|id| id.0),
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or(ErrorCode::NotFound)?;

        let listing_title = match listing_id {
            Some(listing_id) => Some(lock_listing_title(connection, firm.id, listing_id).await?),
            None => None,
        };
        Ok(Self {
            firm_id: firm.id,
            owner_id: firm.owner_id,
            listing_id,
            listing_title,
        })
    }
}

async fn lock_listing_title(
    connection: &mut PgConnection,
    firm_id: FirmId,
    listing_id: ListingId,
) -> ApiResult<String> {
    let title = sqlx::query_scalar!(
        r#"SELECT title AS "title!" FROM visible_listings
           WHERE id = $1 AND firm_id = $2 FOR KEY SHARE"#,
        listing_id.0,
        firm_id.0,
    )
    .fetch_optional(connection)
    .await?;
    Ok(title.ok_or(ErrorCode::NotFound)?)
}
