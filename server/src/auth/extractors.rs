use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;

use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ids::{FirmId, SessionId, UserId};
use crate::state::AppState;

/// The signed-in user. Refuses a request without a live token with 401.
#[derive(Debug, Clone)]
pub struct CurrentUser {
    pub id: UserId,
    pub session_id: SessionId,
    /// The firm that the user owns, in any status.
    pub firm_id: Option<FirmId>,
    pub is_moderator: bool,
    /// The subject of the user's daily quotas; the same for a later account on this number.
    pub quota_subject: String,
}

/// A signed-in moderator. Refuses any other user with 403.
pub struct Moderator(pub CurrentUser);

/// The user of a public route: `None` without a token, and 401 with a dead one.
pub struct Viewer(pub Option<CurrentUser>);

impl CurrentUser {
    pub async fn from_token(state: &AppState, token: &str) -> ApiResult<Self> {
        let session_id = state
            .token_codec
            .decode_token(token)
            .ok_or(ErrorCode::NotSignedIn)?;
        let row = queries::find_session_user(&state.pool, session_id)
            .await?
            .ok_or(ErrorCode::NotSignedIn)?;
        Ok(Self {
            id: row.id,
            session_id,
            firm_id: row.firm_id,
            is_moderator: row.is_moderator,
            quota_subject: state.keys.compute_phone_digest(&row.phone),
        })
    }
}

impl Viewer {
    pub fn get_user_id(&self) -> Option<UserId> {
        self.0.as_ref().map(|user| user.id)
    }
}

async fn authenticate_request(request: HttpRequest) -> ApiResult<Option<CurrentUser>> {
    let Some(authorization) = request.headers().get(header::AUTHORIZATION) else {
        return Ok(None);
    };
    let token = match authorization.to_str().unwrap_or_default().split_once(' ') {
        Some((scheme, token)) if scheme.eq_ignore_ascii_case("bearer") => token,
        _ => return Err(ErrorCode::NotSignedIn.into()),
    };
    Ok(Some(
        CurrentUser::from_token(crate::http::get_state(&request), token).await?,
    ))
}

impl FromRequest for Viewer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authenticate_request(request.clone());
        Box::pin(async move { Ok(Self(user.await?)) })
    }
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authenticate_request(request.clone());
        Box::pin(async move { Ok(user.await?.ok_or(ErrorCode::NotSignedIn)?) })
    }
}

impl FromRequest for Moderator {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let user = CurrentUser::from_request(request, payload);
        Box::pin(async move {
            let user = user.await?;
            if !user.is_moderator {
                return Err(ErrorCode::Forbidden.into());
            }
            Ok(Self(user))
        })
    }
}
