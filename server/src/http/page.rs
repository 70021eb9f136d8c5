use actix_web::HttpResponse;
use actix_web::http::StatusCode;
use actix_web::http::header::{CONTENT_SECURITY_POLICY, ContentType};
use anyhow::Context;
use askama::Template;

use crate::error::ApiResult;

/// The pages run no script and cannot be framed.
const POLICY: &str = "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; \
                      form-action 'self'; frame-ancestors 'none'";

pub fn render_page(status: StatusCode, page: &impl Template) -> ApiResult<HttpResponse> {
    Ok(HttpResponse::build(status)
        .content_type(ContentType::html())
        .insert_header((CONTENT_SECURITY_POLICY, POLICY))
        .body(
            page.render()
                .context("failed to render the page template")?,
        ))
}
