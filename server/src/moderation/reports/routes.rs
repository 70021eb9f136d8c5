use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{NewReport, Report, ReportStatus, Resolution, ResolvedReport};
use super::queue::{self, ReportGroup};
use super::resolution::{apply_resolution, lock_open_report};
use super::submission::{announce_priority, insert_report};
use crate::accounts::queries::lock_user;
use crate::auth::{CurrentUser, Moderator};
use crate::error::{ApiResult, ErrorCode};
use crate::http::{ValidJson, ValidQuery};
use crate::ids::ReportId;
use crate::pagination::{Page, PageParams};
use crate::quota::DailyQuota;
use crate::realtime::{Event, publish_event};
use crate::state::AppState;

const REPORT_QUOTA: DailyQuota = DailyQuota {
    name: "reports",
    limit: 30,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ReportFilter {
    /// `open` by default.
    #[param(inline)]
    status: Option<ReportStatus>,
}

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_report)
        .service(list_reports)
        .service(resolve_report);
}

/// Reports a listing or a firm to the moderators.
#[utoipa::path(
    tag = "reports",
    security(("bearer" = [])),
    request_body = NewReport,
    responses((status = CREATED, body = Report))
)]
#[post("/reports")]
async fn create_report(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(new_report): ValidJson<NewReport>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    REPORT_QUOTA
        .consume(
            &mut *transaction,
            &user.quota_subject,
            ErrorCode::ReportLimit,
        )
        .await?;
    let report = insert_report(&mut transaction, user.id, &new_report).await?;
    announce_priority(&state, &mut transaction, &report).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(report))
}

/// Lists reports grouped by target. Open: more than three first, then oldest. Others: newest first.
#[utoipa::path(
    tag = "reports",
    security(("bearer" = [])),
    params(ReportFilter, PageParams),
    responses((status = OK, body = Page<ReportGroup>))
)]
#[get("/admin/reports")]
async fn list_reports(
    state: Data<AppState>,
    moderator: Moderator,
    ValidQuery(filter): ValidQuery<ReportFilter>,
    ValidQuery(page_params): ValidQuery<PageParams>,
) -> ApiResult<Json<Page<ReportGroup>>> {
    let page = match filter.status.unwrap_or_default() {
        ReportStatus::Open => queue::list_open_groups(&state, &moderator, &page_params).await?,
        status => queue::list_resolved_groups(&state, &moderator, status, &page_params).await?,
    };
    Ok(Json(page))
}

/// Resolves every open report on this report's target with one action.
#[utoipa::path(
    tag = "reports",
    security(("bearer" = [])),
    params(("id" = ReportId, Path)),
    request_body = Resolution,
    responses((status = OK, body = ResolvedReport))
)]
#[post("/admin/reports/{id}/resolve")]
async fn resolve_report(
    state: Data<AppState>,
    moderator: Moderator,
    id: Path<ReportId>,
    ValidJson(resolution): ValidJson<Resolution>,
) -> ApiResult<Json<ResolvedReport>> {
    let mut transaction = state.pool.begin().await?;
    let (report, firm) = lock_open_report(&mut transaction, &moderator, *id).await?;

    let resolved =
        apply_resolution(&mut transaction, &moderator, report, &firm, &resolution).await?;

    if resolved.report.status == ReportStatus::Actioned {
        publish_event(&mut *transaction, firm.owner_id, Event::FirmStatus(firm.id)).await?;
    }
    transaction.commit().await?;
    Ok(Json(resolved))
}
