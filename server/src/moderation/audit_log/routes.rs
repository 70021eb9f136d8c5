use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{AuditEntry, ModerationAction, NewAuditEntry};
use super::queries;
use crate::auth::Moderator;
use crate::error::{ApiResult, ErrorCode};
use crate::http::ValidQuery;
use crate::ids::AuditEntryId;
use crate::moderation::access::lock_reviewed_firm;
use crate::moderation::sanctions;
use crate::pagination::{Page, PageParams};
use crate::realtime::{Event, publish_event};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_audit_entries).service(undo_action);
}

/// Lists every moderator action, newest first.
#[utoipa::path(
    tag = "auditLog",
    security(("bearer" = [])),
    params(PageParams),
    responses((status = OK, body = Page<AuditEntry>))
)]
#[get("/admin/audit-log")]
async fn list_audit_entries(
    state: Data<AppState>,
    _: Moderator,
    ValidQuery(page_params): ValidQuery<PageParams>,
) -> ApiResult<Json<Page<AuditEntry>>> {
    let cursor = page_params.decode_cursor()?;
    let keys =
        queries::list_entry_keys(&state.pool, None, cursor, page_params.get_row_limit()).await?;
    let page = page_params.build_page(keys, |key| *key).map(|key| key.id);
    Ok(Json(Page {
        items: queries::list_entries(&state.pool, &page.items).await?,
        next_cursor: page.next_cursor,
    }))
}

/// Restores the listing that this entry hid, or reinstates the firm that it suspended.
#[utoipa::path(
    tag = "auditLog",
    security(("bearer" = [])),
    params(("id" = AuditEntryId, Path)),
    responses((status = NO_CONTENT))
)]
#[post("/admin/audit-log/{id}/undo")]
async fn undo_action(
    state: Data<AppState>,
    moderator: Moderator,
    id: Path<AuditEntryId>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let entry = queries::find_entry(&mut *transaction, *id).await?;
    let firm_id = entry
        .and_then(|entry| entry.firm_id)
        .ok_or(ErrorCode::NotFound)?;
    let firm = lock_reviewed_firm(&mut transaction, &moderator, firm_id).await?;
    // Read again under the lock: another moderator may have undone it meanwhile.
    let entry = queries::find_entry(&mut *transaction, *id)
        .await?
        .filter(|entry| entry.is_undoable)
        .ok_or(ErrorCode::AlreadyReviewed)?;

    let hidden_listing_id = entry
        .listing_id
        .filter(|_| entry.action == ModerationAction::HideListing);
    let action = if let Some(listing_id) = hidden_listing_id {
        let previous_status = queries::mark_hiding_undone(&mut transaction, entry.id).await?;
        sanctions::unhide_listing(&mut transaction, listing_id, previous_status).await?;
        ModerationAction::UnhideListing
    } else {
        queries::mark_suspensions_undone(&mut transaction, firm.id).await?;
        sanctions::reinstate_firm(&mut transaction, firm.id).await?;
        ModerationAction::ReinstateFirm
    };
    let new_entry = NewAuditEntry {
        action,
        firm: &firm,
        listing_id: hidden_listing_id,
        reason: None,
    };
    queries::record_action(&mut transaction, &moderator, new_entry).await?;

    publish_event(&mut *transaction, firm.owner_id, Event::FirmStatus(firm.id)).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
