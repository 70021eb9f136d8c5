//! Saves, adjusts or retries a preview.

use sqlx::PgConnection;
use sqlx::types::Json;

use super::jobs::{Render, enqueue_render};
use super::model::PreviewFinish;
use super::quotas::{ADJUSTMENT_QUOTA, GENERATION_QUOTA};
use super::requests::PreviewChanges;
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorCode};
use crate::ids::{PreviewId, UserId};
use crate::state::AppState;

struct LockedPreview {
    has_result: bool,
    is_charged: bool,
    is_retryable: bool,
}

pub async fn apply_changes(
    state: &AppState,
    user: &CurrentUser,
    preview_id: PreviewId,
    changes: &PreviewChanges,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let preview = lock_preview(&mut transaction, user.id, preview_id).await?;
    if let Some(is_saved) = changes.get_saved_state() {
        if is_saved && !preview.has_result {
            return Err(ErrorCode::PreviewNotReady.into());
        }
        set_saved(&mut transaction, preview_id, is_saved).await?;
    }
    if changes.has_adjustment() || (changes.retry && preview.is_retryable) {
        let subject = &user.quota_subject;
        if !preview.is_charged {
            GENERATION_QUOTA
                .consume(&mut *transaction, subject, ErrorCode::PreviewLimit)
                .await?;
        }
        ADJUSTMENT_QUOTA
            .consume(
                &mut *transaction,
                subject,
                ErrorCode::PreviewAdjustmentLimit,
            )
            .await?;
        let render = start_revision(&mut transaction, preview_id, changes).await?;
        enqueue_render(state, &mut transaction, render).await?;
    }
    Ok(transaction.commit().await?)
}

async fn lock_preview(
    connection: &mut PgConnection,
    user_id: UserId,
    preview_id: PreviewId,
) -> ApiResult<LockedPreview> {
    sqlx::query_as!(
        LockedPreview,
        r#"SELECT result_image_key IS NOT NULL AS "has_result!",
                  charged_at IS NOT NULL AS "is_charged!",
                  status = 'failed'
                      OR (status = 'done' AND previews.floor_mask_key IS DISTINCT FROM room.floor_mask_key)
                      AS "is_retryable!"
           FROM previews JOIN preview_rooms AS room ON room.id = room_id
           WHERE previews.id = $1 AND previews.user_id = $2
           FOR UPDATE OF previews"#,
        preview_id.0,
        user_id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ErrorCode::NotFound.into())
}

async fn set_saved(
    connection: &mut PgConnection,
    preview_id: PreviewId,
    is_saved: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE previews SET saved_at = CASE WHEN $2 THEN coalesce(saved_at, now()) END WHERE id = $1",
        preview_id.0,
        is_saved,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn start_revision(
    connection: &mut PgConnection,
    preview_id: PreviewId,
    changes: &PreviewChanges,
) -> sqlx::Result<Render> {
    sqlx::query_as!(
        Render,
        "UPDATE previews
         SET status = 'pending', error = NULL, revision = revision + 1,
             charged_at = coalesce(charged_at, now()),
             requested_strokes = coalesce($2, requested_strokes),
             texture_crop = coalesce($3, texture_crop),
             slab_length_mm = coalesce($4, slab_length_mm),
             slab_width_mm = coalesce($5, slab_width_mm),
             rotation_degrees = coalesce($6, rotation_degrees),
             finish = coalesce($7, finish)
         WHERE id = $1
         RETURNING id AS preview_id, revision",
        preview_id.0,
        changes.strokes.as_ref().map(Json) as _,
        changes.texture_crop.map(Json) as _,
        changes.slab_length_mm,
        changes.slab_width_mm,
        changes.rotation_degrees,
        changes.finish as Option<PreviewFinish>,
    )
    .fetch_one(connection)
    .await
}
