//! The check that precedes storing a media key in another table.

use sqlx::PgExecutor;

use super::model::{MediaPurpose, StoredFormat};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::ids::UserId;

/// Refuses, as a 422 on `field_name`, a key that is not an image `owner_id` uploaded for `purpose`.
///
/// Call it in the transaction that stores the keys: it also protects them from the cleanup job.
pub async fn attach_images(
    executor: impl PgExecutor<'_>,
    owner_id: UserId,
    purpose: MediaPurpose,
    field_name: &str,
    keys: &[impl AsRef<str>],
) -> ApiResult<()> {
    check_format(field_name, keys, StoredFormat::Jpeg)?;
    attach_files(executor, owner_id, purpose, field_name, keys).await
}

/// Does for listing videos what [`attach_images`] does for images.
pub async fn attach_videos(
    executor: impl PgExecutor<'_>,
    owner_id: UserId,
    field_name: &str,
    keys: &[impl AsRef<str>],
) -> ApiResult<()> {
    check_format(field_name, keys, StoredFormat::Mp4)?;
    attach_files(executor, owner_id, MediaPurpose::Listing, field_name, keys).await
}

fn check_format(
    field_name: &str,
    keys: &[impl AsRef<str>],
    expected_format: StoredFormat,
) -> ApiResult<()> {
    let mut formats = keys
        .iter()
        .filter_map(|key| StoredFormat::from_key(key.as_ref()));
    if formats.any(|format| format != expected_format) {
        return Err(ApiError::invalid_field(field_name, "media_type_mismatch"));
    }
    Ok(())
}

async fn attach_files(
    executor: impl PgExecutor<'_>,
    owner_id: UserId,
    purpose: MediaPurpose,
    field_name: &str,
    keys: &[impl AsRef<str>],
) -> ApiResult<()> {
    if keys.is_empty() {
        return Ok(());
    }
    let keys: Vec<&str> = keys.iter().map(AsRef::as_ref).collect();
    let owned_keys = queries::touch_owned_files(executor, owner_id, purpose, &keys).await?;
    if keys
        .iter()
        .any(|key| !owned_keys.iter().any(|owned_key| owned_key == key))
    {
        return Err(
            ApiError::invalid_field(field_name, "media_not_owned").with_message(
                "A photo or video is not one of your uploads. Remove it and add it again.".into(),
            ),
        );
    }
    Ok(())
}
