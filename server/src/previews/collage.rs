//! One picture of several previews, for sharing a comparison.

use futures_util::future::try_join_all;
use tokio::sync::Semaphore;

use super::queries::get_preview;
use super::quotas::ADJUSTMENT_QUOTA;
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorCode};
use crate::ids::PreviewId;
use crate::media::files::{read_file, store_image};
use crate::media::images::{decode_image, encode_image};
use crate::media::model::MediaPurpose;
use crate::state::AppState;

/// Bounds the memory of the decoded results.
static COLLAGE_PERMITS: Semaphore = Semaphore::const_new(2);

/// Returns the key of the stored picture. Nothing refers to it, so the media cleanup deletes it.
pub async fn store_collage(
    state: &AppState,
    user: &CurrentUser,
    preview_ids: &[PreviewId],
) -> ApiResult<String> {
    let mut result_keys = Vec::new();
    for &preview_id in preview_ids {
        let preview = get_preview(state, user.id, preview_id).await?;
        result_keys.push(preview.result_image_key.ok_or(ErrorCode::PreviewNotReady)?);
    }
    ADJUSTMENT_QUOTA
        .consume(
            &state.pool,
            &user.quota_subject,
            ErrorCode::PreviewAdjustmentLimit,
        )
        .await?;

    let permit = COLLAGE_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    let jpegs = try_join_all(result_keys.iter().map(|key| read_file(state, key))).await?;
    let collage = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        let results: Vec<_> = jpegs
            .iter()
            .map(|jpeg| decode_image(jpeg))
            .collect::<Result<_, _>>()?;
        encode_image(&shila_imaging::compose_collage(&results)?)
    })
    .await??;
    store_image(state, user.id, MediaPurpose::Preview, collage).await
}
