use actix_web::get;
use actix_web::web::{Data, Json};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::Dashboard;
use super::queries;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::firms::access;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_dashboard);
}

/// Returns the firm's listing and enquiry counts, and its last 14 days of contact.
#[utoipa::path(
    tag = "dashboard",
    security(("bearer" = [])),
    responses((status = OK, body = Dashboard))
)]
#[get("/me/firm/dashboard")]
async fn get_dashboard(state: Data<AppState>, seller: CurrentUser) -> ApiResult<Json<Dashboard>> {
    let firm_id = access::require_own_firm_id(&seller)?;
    let (listings, enquiries, contact_days, top_listings) = tokio::try_join!(
        queries::count_listings(&state.pool, firm_id),
        queries::count_enquiries(&state.pool, firm_id),
        queries::list_contact_days(&state.pool, firm_id),
        queries::list_top_listings(&state.pool, firm_id),
    )?;
    Ok(Json(Dashboard {
        listings,
        enquiries,
        contact_days,
        top_listings,
    }))
}
