//! Checks a new preview, charges it and queues its first render.

use sqlx::PgConnection;
use sqlx::types::Json;

use super::jobs::{Render, enqueue_render};
use super::model::{PreviewFinish, TextureCrop};
use super::quotas::{ATTEMPT_QUOTA, GENERATION_QUOTA};
use super::requests::NewPreview;
use super::rooms;
use crate::accounts::queries::lock_user;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ids::{ListingId, PreviewId, RoomId, UserId};
use crate::listings::attributes::Finish;
use crate::media::attachment::attach_images;
use crate::media::model::MediaPurpose;
use crate::state::AppState;

const DEFAULT_SLAB_LENGTH_MM: i32 = 1200;
const DEFAULT_SLAB_WIDTH_MM: i32 = 600;

struct Texture {
    image_key: String,
    is_listing_image: bool,
    finish: PreviewFinish,
}

#[derive(Default)]
struct SourceListing {
    image_keys: Vec<String>,
    finish: Option<Finish>,
}

/// Does nothing if `preview_id` exists, so a repeated request is charged once.
pub async fn create_preview(
    state: &AppState,
    user: &CurrentUser,
    preview_id: PreviewId,
    request: &NewPreview,
) -> ApiResult<()> {
    if request.room_image_key.is_some() && request.sample_room.is_some() {
        return Err(ApiError::invalid_field("sampleRoom", "invalid"));
    }
    let room_id = rooms::resolve_room(state, user.id, request).await?;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let texture = resolve_texture(&mut transaction, user.id, request).await?;
    let inserted_render = insert_preview(
        &mut transaction,
        user,
        preview_id,
        room_id,
        &texture,
        request,
    );
    let Some(render) = inserted_render.await? else {
        return Ok(());
    };
    for quota in [GENERATION_QUOTA, ATTEMPT_QUOTA] {
        quota
            .consume(
                &mut *transaction,
                &user.quota_subject,
                ErrorCode::PreviewLimit,
            )
            .await?;
    }
    enqueue_render(state, &mut transaction, render).await?;
    Ok(transaction.commit().await?)
}

async fn resolve_texture(
    connection: &mut PgConnection,
    user_id: UserId,
    request: &NewPreview,
) -> ApiResult<Texture> {
    let listing = match request.source_listing_id {
        Some(listing_id) => get_source_listing(connection, listing_id).await?,
        None => SourceListing::default(),
    };
    let image_key = (request.texture_image_key.as_ref())
        .or(listing.image_keys.first())
        .ok_or_else(|| ApiError::invalid_field("textureImageKey", "required"))?;
    let is_listing_image = listing.image_keys.contains(image_key);
    if !is_listing_image {
        attach_images(
            connection,
            user_id,
            MediaPurpose::Texture,
            "textureImageKey",
            &[image_key],
        )
        .await?;
    }
    let default_finish = match listing.finish {
        None | Some(Finish::Polished | Finish::Lapato) => PreviewFinish::Polished,
        Some(_) => PreviewFinish::Matte,
    };
    Ok(Texture {
        image_key: image_key.clone(),
        is_listing_image,
        finish: request.finish.unwrap_or(default_finish),
    })
}

async fn get_source_listing(
    connection: &mut PgConnection,
    listing_id: ListingId,
) -> ApiResult<SourceListing> {
    sqlx::query_as!(
        SourceListing,
        r#"SELECT image_keys AS "image_keys!", finish FROM visible_listings
           WHERE id = $1 AND kind = 'product'"#,
        listing_id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ErrorCode::NotFound.into())
}

async fn insert_preview(
    connection: &mut PgConnection,
    user: &CurrentUser,
    preview_id: PreviewId,
    room_id: RoomId,
    texture: &Texture,
    request: &NewPreview,
) -> sqlx::Result<Option<Render>> {
    sqlx::query_as!(
        Render,
        "INSERT INTO previews (id, user_id, quota_subject, room_id, source_listing_id,
                               texture_image_key, is_listing_texture, texture_crop,
                               slab_length_mm, slab_width_mm, rotation_degrees, finish)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
         ON CONFLICT (id) DO NOTHING
         RETURNING id AS preview_id, revision",
        preview_id.0,
        user.id.0,
        user.quota_subject,
        room_id.0,
        request.source_listing_id as Option<ListingId>,
        texture.image_key,
        texture.is_listing_image,
        Json(request.texture_crop.unwrap_or(TextureCrop::FULL)) as _,
        request.slab_length_mm.unwrap_or(DEFAULT_SLAB_LENGTH_MM),
        request.slab_width_mm.unwrap_or(DEFAULT_SLAB_WIDTH_MM),
        request.rotation_degrees.unwrap_or(0),
        texture.finish as PreviewFinish,
    )
    .fetch_optional(connection)
    .await
}
