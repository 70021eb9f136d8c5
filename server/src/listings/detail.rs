//! Builds a listing's detail for those who may see it.

use sqlx::PgConnection;

use super::attributes::ListingStatus;
use super::model::{Listing, ListingFirm, ListingRecord};
use super::queries;
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorCode};
use crate::ids::ListingId;
use crate::keys::Keys;
use crate::media::model::MediaFile;

/// Answers 404 for a listing that `viewer` may not see.
pub async fn load_listing(
    connection: &mut PgConnection,
    keys: &Keys,
    listing_id: ListingId,
    viewer: Option<&CurrentUser>,
) -> ApiResult<Listing> {
    let record = queries::find_listing(&mut *connection, listing_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let firm = queries::find_listing_firm(&mut *connection, listing_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    if !firm.is_listing_visible && !viewer.is_some_and(|user| has_private_access(user, &record)) {
        return Err(ErrorCode::NotFound.into());
    }

    let describe_file = |key: &String| MediaFile::new(keys, key, firm.is_listing_visible);
    let images: Vec<MediaFile> = record.image_keys.iter().map(describe_file).collect();
    Ok(Listing {
        thumbnail_url: images.first().and_then(|cover| cover.thumbnail_url.clone()),
        images,
        videos: record.video_keys.iter().map(describe_file).collect(),
        firm: ListingFirm {
            id: record.firm_id,
            name: firm.name,
            firm_type: firm.firm_type,
            city: firm.city,
            state: firm.state,
            logo_url: firm
                .logo_key
                .and_then(|key| describe_file(&key).thumbnail_url),
            phone: firm.phone,
            whatsapp: firm.whatsapp,
            delivery_states: firm.delivery_states,
        },
        record,
    })
}

/// A moderator sees what was hidden or suspended, but only the owner sees a draft.
fn has_private_access(user: &CurrentUser, listing: &ListingRecord) -> bool {
    user.firm_id == Some(listing.firm_id)
        || (user.is_moderator && listing.status != ListingStatus::Draft)
}
