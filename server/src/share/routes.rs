use actix_web::http::StatusCode;
use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get};
use askama::Template;
use serde_json::Value;
use utoipa_actix_web::service_config::ServiceConfig;

use super::pages::{FirmPage, ListingPage, NotFoundPage};
use super::queries;
use crate::error::{ApiResult, ErrorCode};
use crate::http::render_page;
use crate::state::AppState;

/// These routes serve browsers and operating systems, so the OpenAPI document omits them.
pub fn configure(config: &mut ServiceConfig) {
    config.map(|config| {
        config
            .service(get_listing_page)
            .service(get_firm_page)
            .service(get_android_statements)
            .service(get_apple_association)
    });
}

#[get("/l/{id}")]
async fn get_listing_page(state: Data<AppState>, id: Path<String>) -> ApiResult<HttpResponse> {
    let listing = match id.parse() {
        Ok(id) => queries::find_listing(&state.pool, id).await?,
        Err(_) => None,
    };
    render_optional_page(listing.map(|listing| ListingPage::new(&state.config, listing)))
}

#[get("/f/{id}")]
async fn get_firm_page(state: Data<AppState>, id: Path<String>) -> ApiResult<HttpResponse> {
    let firm = match id.parse() {
        Ok(id) => queries::find_firm(&state.pool, id).await?,
        Err(_) => None,
    };
    render_optional_page(firm.map(|firm| FirmPage::new(&state.config, firm)))
}

#[get("/.well-known/assetlinks.json")]
async fn get_android_statements(state: Data<AppState>) -> ApiResult<Json<Value>> {
    let statements = state.config.app_links.build_android_statements();
    Ok(Json(statements.ok_or(ErrorCode::NotFound)?))
}

#[get("/.well-known/apple-app-site-association")]
async fn get_apple_association(state: Data<AppState>) -> ApiResult<Json<Value>> {
    let association = state.config.app_links.build_apple_association();
    Ok(Json(association.ok_or(ErrorCode::NotFound)?))
}

fn render_optional_page(page: Option<impl Template>) -> ApiResult<HttpResponse> {
    match page {
        Some(page) => render_page(StatusCode::OK, &page),
        None => render_page(StatusCode::NOT_FOUND, &NotFoundPage),
    }
}
