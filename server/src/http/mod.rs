//! Extractors and middleware that belong to no domain.

pub mod client_ip;
pub mod fallback;
pub mod logging;
mod page;
pub mod rate_limit;
mod valid_json;
mod valid_query;

use actix_web::HttpRequest;
use actix_web::web::Data;

pub use client_ip::ClientIp;
pub use page::render_page;
pub use valid_json::ValidJson;
pub use valid_query::ValidQuery;

use crate::state::AppState;

pub fn get_state(request: &HttpRequest) -> &Data<AppState> {
    request.app_data().expect("create_app registers AppState")
}
