//! Reads and writes stored files. The row is written first, so no object escapes the cleanup job.

use bytes::Bytes;
use object_store::ObjectStoreExt;
use object_store::buffered::BufWriter;
use object_store::path::Path;
use tokio::io::AsyncWriteExt;

use super::images::EncodedImage;
use super::model::{MediaPurpose, StoredFormat};
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ids::UserId;
use crate::state::AppState;

/// The smallest part that S3 accepts.
const PART_BYTES: usize = 5 * 1024 * 1024;

pub fn get_file_path(key: &str) -> Path {
    Path::from_iter(["files", key])
}

pub fn get_thumbnail_path(key: &str) -> Path {
    Path::from_iter(["thumbnails", &format!("{key}.webp")])
}

/// Stores an image and its thumbnail, and returns their key.
pub async fn store_image(
    state: &AppState,
    owner_id: UserId,
    purpose: MediaPurpose,
    image: EncodedImage,
) -> ApiResult<String> {
    let key = register_file(state, owner_id, purpose, StoredFormat::Jpeg).await?;
    let (file_path, thumbnail_path) = (get_file_path(&key), get_thumbnail_path(&key));
    tokio::try_join!(
        state.store.put(&file_path, image.jpeg.into()),
        state.store.put(&thumbnail_path, image.thumbnail.into()),
    )?;
    Ok(key)
}

/// Stores a PNG that the server generated, unchanged and without a thumbnail.
pub async fn store_png(
    state: &AppState,
    owner_id: UserId,
    purpose: MediaPurpose,
    png: Vec<u8>,
) -> ApiResult<String> {
    let key = register_file(state, owner_id, purpose, StoredFormat::Png).await?;
    state.store.put(&get_file_path(&key), png.into()).await?;
    Ok(key)
}

/// Copies `file` to the store one part at a time.
pub(super) async fn store_video(
    state: &AppState,
    owner_id: UserId,
    file: std::fs::File,
) -> ApiResult<String> {
    let key = register_file(state, owner_id, MediaPurpose::Listing, StoredFormat::Mp4).await?;
    let mut reader =
        tokio::io::BufReader::with_capacity(256 * 1024, tokio::fs::File::from_std(file));
    let mut writer = BufWriter::with_capacity(state.store.clone(), get_file_path(&key), PART_BYTES)
        .with_max_concurrency(1);
    let convert_error = |error| ApiError::from(ErrorCode::ServiceUnavailable).with_source(error);
    if let Err(error) = tokio::io::copy_buf(&mut reader, &mut writer).await {
        writer.abort().await?;
        return Err(convert_error(error));
    }
    writer.shutdown().await.map_err(convert_error)?;
    Ok(key)
}

/// Reads a whole file into memory. The caller checks access.
pub async fn read_file(state: &AppState, key: &str) -> ApiResult<Bytes> {
    Ok(state.store.get(&get_file_path(key)).await?.bytes().await?)
}

async fn register_file(
    state: &AppState,
    owner_id: UserId,
    purpose: MediaPurpose,
    format: StoredFormat,
) -> ApiResult<String> {
    let key = format.generate_key();
    queries::insert_file(&state.pool, &key, owner_id, purpose).await?;
    Ok(key)
}
