//! The OpenAPI document, collected from the handlers' annotations.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::ErrorBody;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Shila API",
        description = "India's marketplace for stone and stone services."
    ),
    components(schemas(ErrorBody))
)]
struct BaseDocument;

pub fn build_document() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(crate::routes::configure)
        .split_for_parts();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut utoipa::openapi::OpenApi) {
    let error_response = ResponseBuilder::new()
        .description("The request failed; `code` names the cause.")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    let operations = document.paths.paths.values_mut().flat_map(|path| {
        [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ]
    });
    for operation in operations.flatten() {
        operation
            .responses
            .responses
            .insert("default".into(), error_response.clone().into());
    }
}
