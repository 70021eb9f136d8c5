use actix_web::web::{Data, Json};
use actix_web::{get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{BulkRequest, BulkResult, CatalogueFilter, CatalogueItem, ListingIds};
use super::{bulk, queries};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::firms::access::{lock_own_firm, require_own_firm_id};
use crate::http::{ValidJson, ValidQuery};
use crate::listings::rules::MAX_LISTINGS_PER_FIRM;
use crate::pagination::{Page, PageParams, TimeCursor};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_own_listings)
        .service(list_own_listing_ids)
        .service(apply_bulk_action);
}

/// Lists the seller's own listings in every status, newest first.
#[utoipa::path(
    tag = "listings",
    security(("bearer" = [])),
    params(CatalogueFilter, PageParams),
    responses((status = OK, body = Page<CatalogueItem>))
)]
#[get("/me/firm/listings")]
async fn list_own_listings(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(filter): ValidQuery<CatalogueFilter>,
    ValidQuery(page): ValidQuery<PageParams>,
) -> ApiResult<Json<Page<CatalogueItem>>> {
    let firm_id = require_own_firm_id(&user)?;
    let (cursor, row_limit) = (page.decode_cursor()?, page.get_row_limit());
    let items = queries::list_items(
        &state.pool,
        &state.keys,
        firm_id,
        &filter,
        cursor,
        row_limit,
    )
    .await?;
    Ok(Json(page.build_page(items, |item| TimeCursor {
        time: item.created_at,
        id: item.id.0,
    })))
}

/// Returns the ids on every page of `GET /me/firm/listings`, for a bulk action.
#[utoipa::path(
    tag = "listings",
    security(("bearer" = [])),
    params(CatalogueFilter),
    responses((status = OK, body = ListingIds))
)]
#[get("/me/firm/listings/ids")]
async fn list_own_listing_ids(
    state: Data<AppState>,
    user: CurrentUser,
    ValidQuery(filter): ValidQuery<CatalogueFilter>,
) -> ApiResult<Json<ListingIds>> {
    let firm_id = require_own_firm_id(&user)?;
    let items = queries::list_items(
        &state.pool,
        &state.keys,
        firm_id,
        &filter,
        None,
        MAX_LISTINGS_PER_FIRM,
    )
    .await?;
    Ok(Json(ListingIds {
        ids: items.iter().map(|item| item.id).collect(),
    }))
}

/// Publishes, unpublishes, deletes or reprices all of the given listings, or none of them.
///
/// In a `bulk_action_refused` error, `fields` maps each refused listing's id to the cause.
#[utoipa::path(
    tag = "listings",
    security(("bearer" = [])),
    request_body = BulkRequest,
    responses((status = OK, body = BulkResult))
)]
#[post("/me/firm/listings/bulk")]
async fn apply_bulk_action(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(request): ValidJson<BulkRequest>,
) -> ApiResult<Json<BulkResult>> {
    let mut transaction = state.pool.begin().await?;
    let firm = lock_own_firm(&mut transaction, &user).await?;
    let changed_count = bulk::apply_bulk_action(&mut transaction, &firm, request).await?;
    transaction.commit().await?;
    Ok(Json(BulkResult { changed_count }))
}
