//! The rules of a write that depend on the firm, the category or the stored listing.

use sqlx::PgConnection;

use super::attributes::{ListingKind, ListingStatus, StoneType};
use super::content::ListingContent;
use super::model::{Category, ListingRecord};
use super::queries;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::firms::access::FirmAccess;
use crate::media::attachment;
use crate::media::model::MediaPurpose;

pub const MAX_LISTINGS_PER_FIRM: i64 = 2000;

/// Checks `content`, sets the fields that its category fixes, and returns its kind.
pub async fn check_content(
    connection: &mut PgConnection,
    user: &CurrentUser,
    firm: &FirmAccess,
    content: &mut ListingContent,
    stored_listing: Option<&ListingRecord>,
) -> ApiResult<ListingKind> {
    let was_hidden = stored_listing.is_some_and(|listing| listing.status == ListingStatus::Hidden);
    if was_hidden != (content.status == ListingStatus::Hidden) {
        return Err(ErrorCode::ListingHidden.into());
    }
    let category = queries::find_category(&mut *connection, &content.category_id)
        .await?
        .ok_or_else(|| ApiError::invalid_field("categoryId", "category_unknown"))?;
    apply_category(content, &category);

    if content.status == ListingStatus::Published {
        firm.require_approved()?;
        check_publishable(
            category.kind,
            content.stone_type,
            !content.image_keys.is_empty(),
        )
        .map_err(|missing| ApiError::invalid_field(missing.field_name, missing.code))?;
    }
    attach_media(connection, user, content, stored_listing).await?;
    Ok(category.kind)
}

/// A field without which a listing cannot be published.
pub struct MissingField {
    pub field_name: &'static str,
    pub code: &'static str,
}

pub fn check_publishable(
    kind: ListingKind,
    stone_type: Option<StoneType>,
    has_image: bool,
) -> Result<(), MissingField> {
    if !has_image {
        return Err(MissingField {
            field_name: "imageKeys",
            code: "image_required",
        });
    }
    if kind == ListingKind::Product && stone_type.is_none() {
        return Err(MissingField {
            field_name: "stoneType",
            code: "stone_type_required",
        });
    }
    Ok(())
}

fn apply_category(content: &mut ListingContent, category: &Category) {
    match category.kind {
        ListingKind::Product => content.stone_type = category.stone_type.or(content.stone_type),
        ListingKind::Service => {
            content.stone_type = None;
            content.finish = None;
            content.color = None;
            content.thickness_mm = None;
            content.stock_sqft = None;
        }
    }
}

async fn attach_media(
    connection: &mut PgConnection,
    user: &CurrentUser,
    content: &ListingContent,
    stored_listing: Option<&ListingRecord>,
) -> ApiResult<()> {
    let (image_keys, video_keys) = (&content.image_keys, &content.video_keys);
    attachment::attach_images(
        &mut *connection,
        user.id,
        MediaPurpose::Listing,
        "imageKeys",
        image_keys,
    )
    .await?;
    attachment::attach_videos(&mut *connection, user.id, "videoKeys", video_keys).await?;

    // A copy of a hidden listing would make its files public again.
    let stored_keys = stored_listing
        .map(|listing| [listing.image_keys.as_slice(), &listing.video_keys].concat())
        .unwrap_or_default();
    for (field_name, keys) in [("imageKeys", image_keys), ("videoKeys", video_keys)] {
        let added_keys: Vec<String> = keys
            .iter()
            .filter(|key| !stored_keys.contains(key))
            .cloned()
            .collect();
        if !added_keys.is_empty()
            && queries::is_any_file_hidden(&mut *connection, &added_keys).await?
        {
            return Err(ApiError::invalid_field(field_name, "media_hidden"));
        }
    }
    Ok(())
}
