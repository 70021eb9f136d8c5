use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post};
use chrono::Utc;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{SendCodeRequest, SentCode, Session, VerifyCodeRequest};
use super::token::TOKEN_LIFETIME;
use super::{CurrentUser, codes, queries};
use crate::error::ApiResult;
use crate::http::{ClientIp, ValidJson};
use crate::phone::MobileNumber;
use crate::state::AppState;
use crate::{accounts, realtime};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(send_code)
        .service(verify_code)
        .service(sign_out);
}

/// Sends a six-digit code by SMS. It voids the previous code of that number.
#[utoipa::path(tag = "auth", request_body = SendCodeRequest, responses((status = OK, body = SentCode)))]
#[post("/auth/send-code")]
async fn send_code(
    state: Data<AppState>,
    client_ip: ClientIp,
    ValidJson(body): ValidJson<SendCodeRequest>,
) -> ApiResult<Json<SentCode>> {
    let phone = MobileNumber::try_from(body.phone)?;
    let resend_after_seconds = codes::issue_code(&state, &phone, client_ip).await?;
    Ok(Json(SentCode {
        phone,
        resend_after_seconds,
    }))
}

/// Exchanges a code for a token, and creates the user on their first sign-in.
#[utoipa::path(tag = "auth", request_body = VerifyCodeRequest, responses((status = OK, body = Session)))]
#[post("/auth/verify")]
async fn verify_code(
    state: Data<AppState>,
    ValidJson(body): ValidJson<VerifyCodeRequest>,
) -> ApiResult<Json<Session>> {
    let phone = MobileNumber::try_from(body.phone)?;

    let mut transaction = codes::redeem_code(&state, &phone, &body.code).await?;
    let user_id = accounts::queries::find_or_create_user(&mut *transaction, &phone).await?;
    let expires_at = Utc::now() + TOKEN_LIFETIME;
    let session_id = queries::insert_session(&mut transaction, user_id, expires_at).await?;
    let user = accounts::queries::get_user(&mut *transaction, user_id).await?;
    transaction.commit().await?;

    Ok(Json(Session {
        token: state.token_codec.encode_token(session_id, expires_at)?,
        user,
    }))
}

/// Revokes the token and closes its sockets.
#[utoipa::path(tag = "auth", security(("bearer" = [])), responses((status = NO_CONTENT)))]
#[post("/auth/sign-out")]
async fn sign_out(state: Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    queries::delete_session(&mut transaction, user.session_id).await?;
    realtime::disconnect_session(&mut *transaction, user.session_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
