use actix_web::http::StatusCode;
use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, get};
use askama::Template;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{Language, LegalDocument, LegalDocumentId};
use crate::error::ApiResult;
use crate::http::render_page;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
struct LanguageParams {
    #[serde(default)]
    #[param(inline, required = false)]
    language: Language,
}

#[derive(Template)]
#[template(path = "legal.html")]
struct LegalPage {
    document: LegalDocument,
    is_hindi: bool,
}

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_legal_document)
        .map(|config| config.service(get_legal_page));
}

/// Returns a legal document as structured text.
#[utoipa::path(
    tag = "legal",
    params(("document" = inline(LegalDocumentId), Path), LanguageParams),
    responses((status = OK, body = LegalDocument))
)]
#[get("/legal/{document}")]
async fn get_legal_document(
    state: Data<AppState>,
    document_id: Path<LegalDocumentId>,
    params: Query<LanguageParams>,
) -> ApiResult<Json<LegalDocument>> {
    Ok(Json(LegalDocument::load(
        *document_id,
        params.language,
        &state.config,
    )?))
}

#[get("/{document:terms|privacy|grievance}")]
async fn get_legal_page(
    state: Data<AppState>,
    document_id: Path<LegalDocumentId>,
    params: Query<LanguageParams>,
) -> ApiResult<HttpResponse> {
    let document = LegalDocument::load(*document_id, params.language, &state.config)?;
    let page = LegalPage {
        document,
        is_hindi: params.language == Language::Hi,
    };
    render_page(StatusCode::OK, &page)
}
