//! Gives the failures that Actix Web answers itself the API's JSON error form.

use actix_web::HttpResponse;
use actix_web::web::{self, PathConfig, QueryConfig, ServiceConfig};

use crate::error::{ApiError, ApiResult, ErrorCode};

pub fn configure(config: &mut ServiceConfig) {
    config
        .app_data(QueryConfig::default().error_handler(|error, _| {
            ApiError::from(ErrorCode::MalformedRequest)
                .with_detail(error)
                .into()
        }))
        .app_data(
            PathConfig::default().error_handler(|_, _| ApiError::from(ErrorCode::NotFound).into()),
        )
        .default_service(web::to(reject_unknown_route));
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::from(ErrorCode::NotFound).with_detail("no route matches this method and path"))
}
