use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{Preview, PreviewQuota, PreviewRoom};
use super::quotas::GENERATION_QUOTA;
use super::requests::{NewCollage, NewPreview, PreviewChanges, PreviewFilter};
use super::{cleanup, collage, creation, queries, rooms, update};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::{ValidJson, ValidQuery};
use crate::ids::PreviewId;
use crate::media::model::MediaFile;
use crate::pagination::{Page, PageParams};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_preview)
        .service(create_preview_collage)
        .service(get_preview)
        .service(update_preview)
        .service(delete_preview)
        .service(list_my_previews)
        .service(list_my_preview_rooms)
        .service(get_my_preview_quota);
}

/// Starts a preview. It is pending until `preview:update` reports that it is done or failed.
#[utoipa::path(
    tag = "previews",
    security(("bearer" = [])),
    request_body = NewPreview,
    responses((status = CREATED, body = Preview))
)]
#[post("/previews")]
async fn create_preview(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<NewPreview>,
) -> ApiResult<HttpResponse> {
    let preview_id = request.id.unwrap_or_else(|| Uuid::new_v4().into());
    if !queries::has_preview(&state, preview_id).await? {
        creation::create_preview(&state, &user, preview_id, &request).await?;
    }
    Ok(HttpResponse::Created().json(queries::get_preview(&state, user.id, preview_id).await?))
}

/// Combines the results of several previews into one picture, for sharing.
#[utoipa::path(
    tag = "previewCollages",
    security(("bearer" = [])),
    request_body = NewCollage,
    responses((status = CREATED, body = MediaFile))
)]
#[post("/previews/collages")]
async fn create_preview_collage(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<NewCollage>,
) -> ApiResult<HttpResponse> {
    let key = collage::store_collage(&state, &user, &request.preview_ids).await?;
    Ok(HttpResponse::Created().json(MediaFile::with_signed_urls(&state.keys, &key)))
}

/// Returns one of the user's previews.
#[utoipa::path(
    tag = "previews",
    security(("bearer" = [])),
    params(("id" = PreviewId, Path)),
    responses((status = OK, body = Preview))
)]
#[get("/previews/{id}")]
async fn get_preview(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<PreviewId>,
) -> ApiResult<Json<Preview>> {
    Ok(Json(queries::get_preview(&state, user.id, *id).await?))
}

/// Saves, adjusts or retries a preview.
#[utoipa::path(
    tag = "previews",
    security(("bearer" = [])),
    params(("id" = PreviewId, Path)),
    request_body = PreviewChanges,
    responses((status = OK, body = Preview))
)]
#[patch("/previews/{id}")]
async fn update_preview(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<PreviewId>,
    ValidJson(changes): ValidJson<PreviewChanges>,
) -> ApiResult<Json<Preview>> {
    update::apply_changes(&state, &user, *id, &changes).await?;
    Ok(Json(queries::get_preview(&state, user.id, *id).await?))
}

/// Deletes a preview. Its generation is not refunded.
#[utoipa::path(
    tag = "previews",
    security(("bearer" = [])),
    params(("id" = PreviewId, Path)),
    responses((status = NO_CONTENT))
)]
#[delete("/previews/{id}")]
async fn delete_preview(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<PreviewId>,
) -> ApiResult<HttpResponse> {
    cleanup::delete_preview(&state, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Lists the user's saved previews, newest first.
#[utoipa::path(
    tag = "previews",
    security(("bearer" = [])),
    params(PreviewFilter, PageParams),
    responses((status = OK, body = Page<Preview>))
)]
#[get("/me/previews")]
async fn list_my_previews(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(filter): ValidQuery<PreviewFilter>,
    ValidQuery(page_params): ValidQuery<PageParams>,
) -> ApiResult<Json<Page<Preview>>> {
    Ok(Json(
        queries::list_previews(&state, user.id, &filter, &page_params).await?,
    ))
}

/// Lists the 20 room photos that the user's previews used most recently.
#[utoipa::path(
    tag = "previews",
    security(("bearer" = [])),
    responses((status = OK, body = Page<PreviewRoom>))
)]
#[get("/me/preview-rooms")]
async fn list_my_preview_rooms(
    state: Data<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Page<PreviewRoom>>> {
    Ok(Json(Page::from_all_items(
        rooms::list_rooms(&state, user.id).await?,
    )))
}

/// Returns how many generations the user has left today.
#[utoipa::path(
    tag = "previews",
    security(("bearer" = [])),
    responses((status = OK, body = PreviewQuota))
)]
#[get("/me/preview-quota")]
async fn get_my_preview_quota(
    state: Data<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<PreviewQuota>> {
    Ok(Json(PreviewQuota {
        limit: GENERATION_QUOTA.limit,
        remaining: GENERATION_QUOTA
            .count_remaining(&state.pool, &user.quota_subject)
            .await?,
    }))
}
