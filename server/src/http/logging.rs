//! Request spans. They carry the route pattern and never the URL, which can hold a signature.

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::HeaderName;
use actix_web::middleware::Next;
use actix_web::{Error, HttpMessage};
use tracing::Span;
use tracing_actix_web::{RequestId, RootSpanBuilder, TracingLogger};

pub struct RequestSpanBuilder;

pub fn create_middleware() -> TracingLogger<RequestSpanBuilder> {
    TracingLogger::new()
}

/// Returns the id under which the request is logged, for support.
pub async fn add_request_id_header(
    request_id: RequestId,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let mut response = next.call(request).await?;
    let header_name = HeaderName::from_static("x-request-id");
    response
        .headers_mut()
        .insert(header_name, request_id.to_string().try_into()?);
    Ok(response)
}

impl RootSpanBuilder for RequestSpanBuilder {
    fn on_request_start(request: &ServiceRequest) -> Span {
        let request_id = request.extensions().get::<RequestId>().copied();
        tracing::info_span!(
            "request",
            request_id = request_id.map(tracing::field::display),
            method = %request.method(),
            route = request.match_pattern(),
        )
    }

    fn on_request_end<B: MessageBody>(span: Span, outcome: &Result<ServiceResponse<B>, Error>) {
        let (status, error) = match outcome {
            Ok(response) => (response.status(), response.response().error()),
            Err(error) => (error.as_response_error().status_code(), Some(error)),
        };
        let error = error.map(tracing::field::display);
        if status.is_server_error() {
            tracing::error!(parent: &span, status = status.as_u16(), error, "request failed");
        } else {
            tracing::info!(parent: &span, status = status.as_u16(), error, "request finished");
        }
    }
}
