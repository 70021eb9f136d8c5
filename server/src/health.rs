use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_health).service(get_readiness);
}

/// Succeeds while the process serves requests.
#[utoipa::path(tag = "health", responses((status = OK, body = Health)))]
#[get("/health")]
async fn get_health() -> Json<Health> {
    Json(Health { status: "ok" })
}

/// Succeeds while the database answers.
#[utoipa::path(tag = "health", responses((status = OK, body = Health)))]
#[get("/ready")]
async fn get_readiness(state: Data<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query!("SELECT id FROM categories LIMIT 1")
        .fetch_one(&state.pool)
        .await?;
    Ok(Json(Health { status: "ok" }))
}
