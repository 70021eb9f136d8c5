//! Authorizes, checks and stores an upload.

use std::fs::File;
use std::io::Read;

use tokio::sync::Semaphore;

use super::format::UploadKind;
use super::model::MediaPurpose;
use super::multipart::IncomingFile;
use super::{files, images, mp4};
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorCode};
use crate::firms::access;
use crate::quota::DailyQuota;
use crate::state::AppState;

const MIN_ROOM_SHORT_SIDE: u32 = 512;
const LISTING_IMAGE_QUOTA: DailyQuota = DailyQuota {
    name: "listing_image_uploads",
    limit: 2000,
};
const OTHER_IMAGE_QUOTA: DailyQuota = DailyQuota {
    name: "other_image_uploads",
    limit: 200,
};
const VIDEO_QUOTA: DailyQuota = DailyQuota {
    name: "video_uploads",
    limit: 300,
};

/// Bounds the memory and the cores that decoding takes from the process.
static IMAGE_PERMITS: Semaphore = Semaphore::const_new(2);
/// Bounds the memory of the parts on their way to the store.
static VIDEO_PERMITS: Semaphore = Semaphore::const_new(4);

pub async fn authorize_purpose(
    state: &AppState,
    user: &CurrentUser,
    purpose: MediaPurpose,
) -> ApiResult<()> {
    let needs_firm_check = match purpose {
        MediaPurpose::Listing => true,
        // Onboarding uploads these before the firm exists.
        MediaPurpose::Logo | MediaPurpose::Certificate => user.firm_id.is_some(),
        MediaPurpose::Room | MediaPurpose::Texture | MediaPurpose::Preview => false,
    };
    if !needs_firm_check {
        return Ok(());
    }
    let firm = access::lock_own_firm(&mut *state.pool.acquire().await?, user).await?;
    if purpose == MediaPurpose::Listing {
        firm.require_approved()?;
    }
    Ok(())
}

/// Returns the key of the stored file.
pub async fn store_upload(
    state: &AppState,
    user: &CurrentUser,
    purpose: MediaPurpose,
    incoming_file: IncomingFile,
) -> ApiResult<String> {
    let kind = incoming_file.kind;
    let quota = match (kind, purpose) {
        (UploadKind::Image, MediaPurpose::Listing) => LISTING_IMAGE_QUOTA,
        (UploadKind::Image, _) => OTHER_IMAGE_QUOTA,
        (UploadKind::Video, MediaPurpose::Listing) => VIDEO_QUOTA,
        (UploadKind::Video, _) => return Err(ErrorCode::VideoNotAllowed.into()),
    };
    quota
        .consume(&state.pool, &user.quota_subject, ErrorCode::UploadLimit)
        .await?;

    let mut file = incoming_file.write_temporary_file().await?;
    match kind {
        UploadKind::Image => {
            let image = process_image(file, purpose).await?;
            files::store_image(state, user.id, purpose, image).await
        }
        UploadKind::Video => {
            let _permit = VIDEO_PERMITS.acquire().await.map_err(anyhow::Error::from)?;
            let sanitize_file = move || mp4::sanitize_video(&mut file).map(|()| file);
            let file = tokio::task::spawn_blocking(sanitize_file).await??;
            files::store_video(state, user.id, file).await
        }
    }
}

async fn process_image(mut file: File, purpose: MediaPurpose) -> ApiResult<images::EncodedImage> {
    let permit = IMAGE_PERMITS.acquire().await.map_err(anyhow::Error::from)?;
    tokio::task::spawn_blocking(move || {
        // The thread holds the permit, because it keeps running if the client disconnects.
        let _permit = permit;
        let mut bytes = Vec::new();
        file.read_to_end(&mut bytes)?;
        let image = images::decode_image(&bytes)?;
        if purpose == MediaPurpose::Room && image.width().min(image.height()) < MIN_ROOM_SHORT_SIDE
        {
            return Err(ErrorCode::RoomPhotoTooSmall.into());
        }
        images::encode_image(&image)
    })
    .await?
}
