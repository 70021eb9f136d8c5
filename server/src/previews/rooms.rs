//! The room that the previews of one photo share.

use std::io::Cursor;

use image::{ImageFormat, ImageReader};

use super::model::PreviewRoom;
use super::requests::NewPreview;
use super::sample_rooms::SampleRoom;
use crate::error::{ApiError, ApiResult};
use crate::ids::{RoomId, UserId};
use crate::media::attachment::attach_images;
use crate::media::model::MediaPurpose;
use crate::media::urls::{build_signed_thumbnail_url, build_signed_url};
use crate::media::{files, images};
use crate::state::AppState;

const MAX_LISTED_ROOM_COUNT: i64 = 20;

/// Returns the user's room for the photo of `request`, and creates it on first use.
pub async fn resolve_room(
    state: &AppState,
    user_id: UserId,
    request: &NewPreview,
) -> ApiResult<RoomId> {
    if let Some(room_id) = touch_room(state, user_id, request).await? {
        return Ok(room_id);
    }
    let (image_key, (width, height)) = match (&request.room_image_key, request.sample_room) {
        (Some(key), _) => {
            attach_images(
                &state.pool,
                user_id,
                MediaPurpose::Room,
                "roomImageKey",
                &[key],
            )
            .await?;
            (
                key.clone(),
                read_dimensions(&files::read_file(state, key).await?)?,
            )
        }
        (None, Some(sample_room)) => (
            copy_sample_room(state, user_id, sample_room).await?,
            read_dimensions(sample_room.get_files().jpeg)?,
        ),
        (None, None) => return Err(ApiError::invalid_field("roomImageKey", "required")),
    };
    sqlx::query!(
        "INSERT INTO preview_rooms (user_id, image_key, sample_room, width, height)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING",
        user_id.0,
        image_key,
        request.sample_room as Option<SampleRoom>,
        width as i32,
        height as i32,
    )
    .execute(&state.pool)
    .await?;
    // A concurrent request may have inserted the row instead.
    let room_id = touch_room(state, user_id, request).await?;
    room_id.ok_or_else(|| ApiError::invalid_field("roomImageKey", "media_not_owned"))
}

/// Lists the uploaded rooms that still have a preview, most recently used first.
pub async fn list_rooms(state: &AppState, user_id: UserId) -> sqlx::Result<Vec<PreviewRoom>> {
    sqlx::query!(
        "SELECT id, image_key FROM preview_rooms
         WHERE user_id = $1 AND sample_room IS NULL
           AND EXISTS (SELECT FROM previews WHERE room_id = preview_rooms.id)
         ORDER BY last_used_at DESC LIMIT $2",
        user_id.0,
        MAX_LISTED_ROOM_COUNT,
    )
    .map(|row| PreviewRoom {
        id: row.id.into(),
        image_url: build_signed_url(&state.keys, &row.image_key),
        thumbnail_url: build_signed_thumbnail_url(&state.keys, &row.image_key),
        image_key: row.image_key,
    })
    .fetch_all(&state.pool)
    .await
}

/// Marks the room as used, which protects it from the cleanup job.
async fn touch_room(
    state: &AppState,
    user_id: UserId,
    request: &NewPreview,
) -> sqlx::Result<Option<RoomId>> {
    sqlx::query_scalar!(
        r#"UPDATE preview_rooms SET last_used_at = now()
           WHERE user_id = $1 AND (image_key = $2 OR sample_room = $3)
           RETURNING id AS "id: RoomId""#,
        user_id.0,
        request.room_image_key,
        request.sample_room as Option<SampleRoom>,
    )
    .fetch_optional(&state.pool)
    .await
}

/// Stores the sample room as the user's own photo, so that every room is served the same way.
async fn copy_sample_room(
    state: &AppState,
    user_id: UserId,
    sample_room: SampleRoom,
) -> ApiResult<String> {
    let encode_room =
        move || images::encode_image(&images::decode_image(sample_room.get_files().jpeg)?);
    let image = tokio::task::spawn_blocking(encode_room).await??;
    files::store_image(state, user_id, MediaPurpose::Room, image).await
}

fn read_dimensions(jpeg: &[u8]) -> anyhow::Result<(u32, u32)> {
    Ok(ImageReader::with_format(Cursor::new(jpeg), ImageFormat::Jpeg).into_dimensions()?)
}
