use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{ContactEvent, NewContactEvent};
use super::queries;
use super::target::ContactTarget;
use crate::auth::Viewer;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{ClientIp, ValidJson};
use crate::quota::DailyQuota;
use crate::state::AppState;

const EVENTS_PER_USER_PER_DAY: i32 = 200;

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_contact_event);
}

/// Records a tap on Call or WhatsApp: 200 a day per user, and a configured number per visitor IP.
#[utoipa::path(
    tag = "contact",
    security((), ("bearer" = [])),
    request_body = NewContactEvent,
    responses((status = CREATED, body = ContactEvent))
)]
#[post("/contact-events")]
async fn create_contact_event(
    state: Data<AppState>,
    viewer: Viewer,
    client_ip: ClientIp,
    ValidJson(body): ValidJson<NewContactEvent>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let target = ContactTarget::resolve(&mut transaction, body.firm_id, body.listing_id).await?;

    let id = body.id.unwrap_or_else(Uuid::now_v7);
    if queries::try_insert_event(&mut transaction, id, viewer.get_user_id(), &target, &body).await?
    {
        let (quota, subject) = select_quota(&state, viewer, client_ip);
        quota
            .consume(&mut *transaction, &subject, ErrorCode::ContactDailyLimit)
            .await?;
    }
    let event = queries::find_event(&mut transaction, id, target.firm_id)
        .await?
        .ok_or_else(|| ApiError::invalid_field("id", "invalid"))?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(event))
}

/// Returns the quota that an event counts against, and its subject.
fn select_quota(state: &AppState, viewer: Viewer, client_ip: ClientIp) -> (DailyQuota, String) {
    let (limit, subject) = match viewer.0 {
        Some(user) => (EVENTS_PER_USER_PER_DAY, user.quota_subject),
        None => (
            state.config.limits.contact_events_per_ip_per_day,
            state.keys.compute_ip_digest(client_ip),
        ),
    };
    let name = "contact_event";
    (DailyQuota { name, limit }, subject)
}
