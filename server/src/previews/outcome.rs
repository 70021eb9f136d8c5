//! Records how a render ended and tells its user. A stale render records nothing.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;

use super::jobs::Render;
use super::model::{BrushStroke, PreviewError};
use super::quotas::GENERATION_QUOTA;
use crate::error::ApiResult;
use crate::ids::{RoomId, UserId};
use crate::realtime::{Event, publish_event};
use crate::state::AppState;

pub struct StoredResult {
    pub image_key: String,
    pub floor_mask_key: Option<String>,
    pub new_analysis: Option<StoredAnalysis>,
}

pub struct StoredAnalysis {
    pub bytes: Vec<u8>,
    /// The corrections with which `bytes` were computed.
    pub strokes: Json<Vec<BrushStroke>>,
}

pub async fn complete_render(
    state: &AppState,
    render: Render,
    result: StoredResult,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let Some(preview) = lock_pending_preview(&mut transaction, render).await? else {
        return Ok(());
    };
    if let Some(analysis) = result.new_analysis {
        // Unless it brings corrections itself, a render must not replace those made while it ran.
        sqlx::query!(
            "UPDATE preview_rooms SET strokes = $2, analysis = $3, floor_mask_key = $4
             WHERE id = $1 AND ($5 OR strokes = $2)",
            preview.room_id.0,
            analysis.strokes as _,
            analysis.bytes,
            result.floor_mask_key,
            preview.has_requested_strokes,
        )
        .execute(&mut *transaction)
        .await?;
    }
    sqlx::query!(
        "UPDATE previews
         SET status = 'done', result_image_key = $2, floor_mask_key = $3, requested_strokes = NULL
         WHERE id = $1",
        render.preview_id.0,
        result.image_key,
        result.floor_mask_key,
    )
    .execute(&mut *transaction)
    .await?;
    let event = Event::PreviewUpdate(render.preview_id);
    publish_event(&mut *transaction, preview.user_id, event).await?;
    Ok(transaction.commit().await?)
}

/// Refunds the generation of a preview that has no result yet.
pub async fn fail_render(state: &AppState, render: Render, error: PreviewError) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let Some(preview) = lock_pending_preview(&mut transaction, render).await? else {
        return Ok(());
    };
    if let Some(charged_at) = preview.refundable_charged_at {
        GENERATION_QUOTA
            .refund(&mut *transaction, &preview.quota_subject, charged_at)
            .await?;
    }
    sqlx::query!(
        "UPDATE previews
         SET status = 'failed', error = $2,
             charged_at = CASE WHEN result_image_key IS NOT NULL THEN charged_at END
         WHERE id = $1",
        render.preview_id.0,
        error as PreviewError,
    )
    .execute(&mut *transaction)
    .await?;
    let event = Event::PreviewUpdate(render.preview_id);
    publish_event(&mut *transaction, preview.user_id, event).await?;
    Ok(transaction.commit().await?)
}

struct PendingPreview {
    user_id: UserId,
    room_id: RoomId,
    has_requested_strokes: bool,
    quota_subject: String,
    refundable_charged_at: Option<DateTime<Utc>>,
}

async fn lock_pending_preview(
    connection: &mut PgConnection,
    render: Render,
) -> sqlx::Result<Option<PendingPreview>> {
    sqlx::query_as!(
        PendingPreview,
        r#"SELECT user_id, room_id, requested_strokes IS NOT NULL AS "has_requested_strokes!",
                  quota_subject,
                  CASE WHEN result_image_key IS NULL THEN charged_at END AS refundable_charged_at
           FROM previews WHERE id = $1 AND revision = $2 AND status = 'pending'
           FOR UPDATE"#,
        render.preview_id.0,
        render.revision,
    )
    .fetch_optional(connection)
    .await
}
