//! Reads previews as their owner sees them.

use sqlx::types::Json;
use uuid::Uuid;

use super::model::{BrushStroke, Preview, TextureCrop};
use super::requests::PreviewFilter;
use crate::browse::get_listing_cards;
use crate::error::{ApiResult, ErrorCode};
use crate::ids::{ListingId, PreviewId, RoomId, UserId};
use crate::media::model::MediaFile;
use crate::media::urls::{build_signed_thumbnail_url, build_signed_url};
use crate::pagination::{Page, PageParams, TimeCursor};
use crate::state::AppState;

/// Returns 404 for another user's preview.
pub async fn get_preview(
    state: &AppState,
    user_id: UserId,
    preview_id: PreviewId,
) -> ApiResult<Preview> {
    let mut previews = load_previews(state, user_id, &[preview_id.0]).await?;
    previews.pop().ok_or_else(|| ErrorCode::NotFound.into())
}

pub async fn has_preview(state: &AppState, preview_id: PreviewId) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM previews WHERE id = $1) AS "exists!""#,
        preview_id.0,
    )
    .fetch_one(&state.pool)
    .await
}

pub async fn list_previews(
    state: &AppState,
    user_id: UserId,
    filter: &PreviewFilter,
    page_params: &PageParams,
) -> ApiResult<Page<Preview>> {
    let cursor: Option<TimeCursor> = page_params.decode_cursor()?;
    let preview_ids = sqlx::query_scalar!(
        "SELECT id FROM previews
         WHERE user_id = $1 AND ($2 OR saved_at IS NOT NULL) AND ($3::uuid IS NULL OR room_id = $3)
           AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5))
         ORDER BY created_at DESC, id DESC LIMIT $6",
        user_id.0,
        filter.include_unsaved,
        filter.room_group_id as Option<RoomId>,
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        page_params.get_row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let previews = load_previews(state, user_id, &preview_ids).await?;
    Ok(page_params.build_page(previews, |preview| TimeCursor {
        time: preview.created_at,
        id: preview.id.0,
    }))
}

/// Returns those of `preview_ids` that belong to `user_id`, newest first.
async fn load_previews(
    state: &AppState,
    user_id: UserId,
    preview_ids: &[Uuid],
) -> sqlx::Result<Vec<Preview>> {
    let rows = sqlx::query!(
        r#"SELECT previews.id, status, error, room_id, room.image_key AS room_image_key,
                  room.width, room.height, room.sample_room, texture_image_key, is_listing_texture,
                  source_listing_id, texture_crop AS "texture_crop: Json<TextureCrop>",
                  slab_length_mm, slab_width_mm, rotation_degrees, finish,
                  coalesce(requested_strokes, room.strokes) AS "strokes!: Json<Vec<BrushStroke>>",
                  result_image_key, previews.floor_mask_key,
                  previews.floor_mask_key <> room.floor_mask_key AS is_floor_outdated,
                  saved_at, created_at
           FROM previews JOIN preview_rooms AS room ON room.id = room_id
           WHERE previews.id = ANY($1) AND previews.user_id = $2
           ORDER BY created_at DESC, previews.id DESC"#,
        preview_ids,
        user_id.0,
    )
    .fetch_all(&state.pool)
    .await?;
    let listing_ids: Vec<Uuid> = rows
        .iter()
        .filter_map(|row| row.source_listing_id)
        .collect();
    let listings = get_listing_cards(&state.pool, &listing_ids).await?;

    let find_listing = |id| listings.iter().find(|listing| listing.id.0 == id).cloned();
    let sign_url = |key: &String| build_signed_url(&state.keys, key);
    let sign_thumbnail_url = |key: &String| build_signed_thumbnail_url(&state.keys, key);
    let previews = rows.into_iter().map(|row| {
        let texture = MediaFile::new(&state.keys, &row.texture_image_key, row.is_listing_texture);
        Preview {
            id: row.id.into(),
            user_id,
            status: row.status,
            error: row.error,
            room_group_id: row.room_id.into(),
            room_image_url: sign_url(&row.room_image_key),
            room_image_key: row.room_image_key,
            room_width: row.width,
            room_height: row.height,
            sample_room: row.sample_room,
            texture_image_key: texture.key,
            texture_image_url: texture.url,
            texture_thumbnail_url: texture.thumbnail_url,
            source_listing_id: row.source_listing_id.map(ListingId),
            source_listing: row.source_listing_id.and_then(find_listing),
            texture_crop: row.texture_crop.0,
            slab_length_mm: row.slab_length_mm,
            slab_width_mm: row.slab_width_mm,
            rotation_degrees: row.rotation_degrees,
            finish: row.finish,
            strokes: row.strokes.0,
            result_image_url: row.result_image_key.as_ref().map(sign_url),
            result_thumbnail_url: row.result_image_key.as_ref().map(sign_thumbnail_url),
            result_image_key: row.result_image_key,
            floor_mask_url: row.floor_mask_key.as_ref().map(sign_url),
            is_floor_outdated: row.is_floor_outdated.unwrap_or(false),
            saved_at: row.saved_at,
            created_at: row.created_at,
        }
    });
    Ok(previews.collect())
}
