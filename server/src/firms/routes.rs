use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, patch, post};
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;

use super::access::{FirmAccess, lock_own_firm};
use super::directory::{self, DirectoryFilter, FirmCard, FirmProfile};
use super::model::{Firm, FirmRecord};
use super::queries;
use super::requests::{FirmChanges, NewFirm};
use super::reservations::sync_reservations;
use super::submission::{announce_submission, update_review_status};
use crate::accounts::queries::lock_user;
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorCode};
use crate::http::{ValidJson, ValidQuery};
use crate::ids::FirmId;
use crate::media::attachment::attach_images;
use crate::media::model::MediaPurpose;
use crate::pagination::{Page, PageParams};
use crate::realtime::{Event, publish_event};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_firms)
        .service(get_firm)
        .service(get_my_firm)
        .service(create_firm)
        .service(update_firm);
}

/// Lists verified firms, most recently verified first.
#[utoipa::path(
    tag = "firms",
    params(DirectoryFilter, PageParams),
    responses((status = OK, body = Page<FirmCard>))
)]
#[get("/firms")]
async fn list_firms(
    state: Data<AppState>,
    ValidQuery(filter): ValidQuery<DirectoryFilter>,
    ValidQuery(page_params): ValidQuery<PageParams>,
) -> ApiResult<Json<Page<FirmCard>>> {
    Ok(Json(
        directory::list_directory(&state.pool, &filter, &page_params).await?,
    ))
}

/// Returns a verified firm's public profile, with its contact numbers.
#[utoipa::path(
    tag = "firms",
    params(("id" = FirmId, Path)),
    responses((status = OK, body = FirmProfile))
)]
#[get("/firms/{id}")]
async fn get_firm(state: Data<AppState>, id: Path<FirmId>) -> ApiResult<Json<FirmProfile>> {
    let profile = directory::find_profile(&state.pool, *id).await?;
    Ok(Json(profile.ok_or(ErrorCode::NotFound)?))
}

/// Returns the user's own firm, in any status.
#[utoipa::path(tag = "myFirm", security(("bearer" = [])), responses((status = OK, body = Firm)))]
#[get("/me/firm")]
async fn get_my_firm(state: Data<AppState>, user: CurrentUser) -> ApiResult<Json<Firm>> {
    let firm_id = user.firm_id.ok_or(ErrorCode::NotFound)?;
    let firm = queries::find_firm(&state.pool, firm_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    Ok(Json(Firm::new(firm, &state.keys)))
}

/// Registers the user's firm and submits it for verification.
#[utoipa::path(
    tag = "myFirm",
    security(("bearer" = [])),
    request_body = NewFirm,
    responses((status = CREATED, body = Firm))
)]
#[post("/firms")]
async fn create_firm(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(new_firm): ValidJson<NewFirm>,
) -> ApiResult<HttpResponse> {
    let firm = new_firm.into_record(user.id);
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    attach_firm_images(&mut transaction, &firm).await?;

    let firm = queries::insert_firm(&mut transaction, &firm)
        .await?
        .ok_or(ErrorCode::FirmExists)?;
    sync_reservations(&mut transaction, &firm).await?;

    announce_submission(&state, &mut transaction, &user, &firm).await?;
    publish_event(&mut *transaction, user.id, Event::FirmStatus(firm.id)).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(Firm::new(firm, &state.keys)))
}

/// Edits the user's own firm. A new name or GSTIN, or any edit of a rejected firm, is reviewed.
#[utoipa::path(
    tag = "myFirm",
    security(("bearer" = [])),
    params(("id" = FirmId, Path)),
    request_body = FirmChanges,
    responses((status = OK, body = Firm))
)]
#[patch("/firms/{id}")]
async fn update_firm(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<FirmId>,
    ValidJson(changes): ValidJson<FirmChanges>,
) -> ApiResult<Json<Firm>> {
    if user.firm_id != Some(*id) {
        return Err(ErrorCode::NotFound.into());
    }
    let mut transaction = state.pool.begin().await?;
    let FirmAccess(mut firm) = lock_own_firm(&mut transaction, &user).await?;
    let previous_status = firm.get_status();
    let is_profile_edit = !changes.is_settings_only();
    changes.apply_to(&mut firm);
    attach_firm_images(&mut transaction, &firm).await?;

    let is_submitted = is_profile_edit && update_review_status(&mut firm);
    let firm = queries::update_firm(&mut transaction, &firm).await?;
    sync_reservations(&mut transaction, &firm).await?;

    if is_submitted {
        announce_submission(&state, &mut transaction, &user, &firm).await?;
    }
    if firm.get_status() != previous_status {
        publish_event(&mut *transaction, user.id, Event::FirmStatus(firm.id)).await?;
    }
    transaction.commit().await?;
    Ok(Json(Firm::new(firm, &state.keys)))
}

async fn attach_firm_images(connection: &mut PgConnection, firm: &FirmRecord) -> ApiResult<()> {
    let images = [
        (MediaPurpose::Logo, "logoKey", &firm.logo_key),
        (
            MediaPurpose::Certificate,
            "certificateKey",
            &firm.certificate_key,
        ),
    ];
    for (purpose, field_name, key) in images {
        attach_images(
            &mut *connection,
            firm.owner_id,
            purpose,
            field_name,
            key.as_slice(),
        )
        .await?;
    }
    Ok(())
}
