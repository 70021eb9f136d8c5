//! The queue of firms waiting for their name and GSTIN to be verified.

use actix_web::web::{Data, Json, Path};
use actix_web::{get, post};
use chrono::Utc;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use validator::Validate;

use super::access::lock_reviewed_firm;
use super::audit_log::model::{ModerationAction, NewAuditEntry};
use super::audit_log::queries::record_action;
use crate::auth::Moderator;
use crate::error::{ApiResult, ErrorCode};
use crate::firms::gstin::Gstin;
use crate::firms::model::{Firm, FirmRecord, FirmStatus, ReviewStatus};
use crate::firms::queries::update_firm;
use crate::firms::reservations::sync_reservations;
use crate::http::{ValidJson, ValidQuery};
use crate::ids::FirmId;
use crate::pagination::{Page, PageParams, TimeCursor};
use crate::realtime::{Event, publish_event};
use crate::state::AppState;

/// The values that the moderator checked.
#[derive(Deserialize, Validate, ToSchema)]
struct Approval {
    name: String,
    gstin: Gstin,
}

#[derive(Deserialize, Validate, ToSchema)]
struct Rejection {
    /// Shown to the seller.
    #[validate(length(min = 1, max = 500))]
    #[schema(min_length = 1, max_length = 500)]
    reason: String,
}

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_verifications)
        .service(approve_firm)
        .service(reject_firm);
}

/// Lists the firms waiting for verification, oldest first.
#[utoipa::path(
    tag = "verifications",
    security(("bearer" = [])),
    params(PageParams),
    responses((status = OK, body = Page<Firm>))
)]
#[get("/admin/verifications")]
async fn list_verifications(
    state: Data<AppState>,
    _: Moderator,
    ValidQuery(page_params): ValidQuery<PageParams>,
) -> ApiResult<Json<Page<Firm>>> {
    let cursor = page_params.decode_cursor::<TimeCursor>()?;
    let firms = sqlx::query_as!(
        FirmRecord,
        "SELECT * FROM firms
         WHERE review_status = 'pending_verification' AND suspended_at IS NULL AND deleted_at IS NULL
           AND ($1::timestamptz IS NULL OR (submitted_at, id) > ($1, $2))
         ORDER BY submitted_at, id
         LIMIT $3",
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        page_params.get_row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let page = page_params.build_page(firms, |firm| TimeCursor {
        time: firm.submitted_at,
        id: firm.id.0,
    });
    Ok(Json(page.map(|firm| Firm::new(firm, &state.keys))))
}

/// Approves the submitted name and GSTIN, unless they have changed since the moderator saw them.
#[utoipa::path(
    tag = "verifications",
    security(("bearer" = [])),
    params(("firmId" = FirmId, Path)),
    request_body = Approval,
    responses((status = OK, body = Firm))
)]
#[post("/admin/verifications/{firmId}/approve")]
async fn approve_firm(
    state: Data<AppState>,
    moderator: Moderator,
    firm_id: Path<FirmId>,
    ValidJson(approval): ValidJson<Approval>,
) -> ApiResult<Json<Firm>> {
    let mut transaction = state.pool.begin().await?;
    let mut firm = lock_pending_firm(&mut transaction, &moderator, *firm_id).await?;
    if approval.name != firm.name || *approval.gstin != firm.gstin {
        return Err(ErrorCode::SubmissionChanged.into());
    }

    firm.review_status = ReviewStatus::Verified;
    firm.approved_name = Some(firm.name.clone());
    firm.approved_gstin = Some(firm.gstin.clone());
    firm.verified_at.get_or_insert_with(Utc::now);

    let firm = save_decision(
        &mut transaction,
        &moderator,
        ModerationAction::ApproveFirm,
        &firm,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(Firm::new(firm, &state.keys)))
}

/// Rejects a new firm, or restores the approved name and GSTIN of a verified one.
#[utoipa::path(
    tag = "verifications",
    security(("bearer" = [])),
    params(("firmId" = FirmId, Path)),
    request_body = Rejection,
    responses((status = OK, body = Firm))
)]
#[post("/admin/verifications/{firmId}/reject")]
async fn reject_firm(
    state: Data<AppState>,
    moderator: Moderator,
    firm_id: Path<FirmId>,
    ValidJson(rejection): ValidJson<Rejection>,
) -> ApiResult<Json<Firm>> {
    let mut transaction = state.pool.begin().await?;
    let mut firm = lock_pending_firm(&mut transaction, &moderator, *firm_id).await?;

    firm.reject_reason = Some(rejection.reason);
    if let (Some(name), Some(gstin)) = (&firm.approved_name, &firm.approved_gstin) {
        firm.name = name.clone();
        firm.gstin = gstin.clone();
        firm.review_status = ReviewStatus::Verified;
    } else {
        firm.review_status = ReviewStatus::Rejected;
    }

    let firm = save_decision(
        &mut transaction,
        &moderator,
        ModerationAction::RejectFirm,
        &firm,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(Firm::new(firm, &state.keys)))
}

async fn lock_pending_firm(
    connection: &mut PgConnection,
    moderator: &Moderator,
    firm_id: FirmId,
) -> ApiResult<FirmRecord> {
    let firm = lock_reviewed_firm(connection, moderator, firm_id).await?;
    if firm.get_status() != FirmStatus::PendingVerification {
        return Err(ErrorCode::AlreadyReviewed.into());
    }
    Ok(firm)
}

async fn save_decision(
    connection: &mut PgConnection,
    moderator: &Moderator,
    action: ModerationAction,
    firm: &FirmRecord,
) -> ApiResult<FirmRecord> {
    let firm = update_firm(connection, firm).await?;
    sync_reservations(connection, &firm).await?;
    let entry = NewAuditEntry {
        action,
        firm: &firm,
        listing_id: None,
        reason: firm.reject_reason.as_deref(),
    };
    record_action(connection, moderator, entry).await?;
    publish_event(connection, firm.owner_id, Event::FirmStatus(firm.id)).await?;
    Ok(firm)
}
