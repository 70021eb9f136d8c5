use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, patch};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{User, UserChanges};
use super::{deletion, deletion_page, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::ValidJson;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_me)
        .service(update_me)
        .service(delete_me)
        .map(|config| config.configure(deletion_page::configure));
}

/// Returns the signed-in user.
#[utoipa::path(tag = "account", security(("bearer" = [])), responses((status = OK, body = User)))]
#[get("/me")]
async fn get_me(state: Data<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(queries::get_user(&state.pool, user.id).await?))
}

/// Changes the name that sellers see on the user's enquiries.
#[utoipa::path(
    tag = "account",
    security(("bearer" = [])),
    request_body = UserChanges,
    responses((status = OK, body = User))
)]
#[patch("/me")]
async fn update_me(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(changes): ValidJson<UserChanges>,
) -> ApiResult<Json<User>> {
    if let Some(display_name) = &changes.display_name {
        queries::set_display_name(&state.pool, user.id, display_name).await?;
    }
    Ok(Json(queries::get_user(&state.pool, user.id).await?))
}

/// Deletes the account with its enquiries, previews, files, firm and listings.
#[utoipa::path(tag = "account", security(("bearer" = [])), responses((status = NO_CONTENT)))]
#[delete("/me")]
async fn delete_me(state: Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    deletion::delete_account(&state, &mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
