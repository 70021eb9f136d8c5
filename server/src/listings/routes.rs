use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::content::{ListingContent, ListingPatch};
use super::detail::load_listing;
use super::model::Listing;
use super::{queries, rules};
use crate::auth::{CurrentUser, Viewer};
use crate::error::{ApiResult, ErrorCode};
use crate::firms::access::{FirmAccess, lock_own_firm};
use crate::http::ValidJson;
use crate::ids::ListingId;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_listing)
        .service(get_listing)
        .service(update_listing)
        .service(delete_listing);
}

/// Creates a listing. A firm that is not yet verified can create drafts without media.
#[utoipa::path(
    tag = "listings",
    security(("bearer" = [])),
    request_body = ListingContent,
    responses((status = CREATED, body = Listing))
)]
#[post("/listings")]
async fn create_listing(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(patch): ValidJson<ListingPatch>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let firm = lock_own_firm(&mut transaction, &user).await?;
    let content = patch.apply(None)?;
    let listing_id = content.id.unwrap_or_else(|| Uuid::new_v4().into());

    let is_retry = queries::lock_own_listing(&mut *transaction, firm.id, listing_id).await?;
    if !is_retry {
        insert_listing(&mut transaction, &user, &firm, listing_id, content).await?;
    }
    let listing = load_listing(&mut transaction, &state.keys, listing_id, Some(&user)).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(listing))
}

async fn insert_listing(
    connection: &mut PgConnection,
    user: &CurrentUser,
    firm: &FirmAccess,
    listing_id: ListingId,
    mut content: ListingContent,
) -> ApiResult<()> {
    let kind = rules::check_content(connection, user, firm, &mut content, None).await?;
    if queries::count_listings(&mut *connection, firm.id).await? >= rules::MAX_LISTINGS_PER_FIRM {
        return Err(ErrorCode::ListingLimit.into());
    }
    if !queries::upsert_listing(connection, listing_id, firm, kind, &content).await? {
        return Err(ErrorCode::ListingIdTaken.into());
    }
    Ok(())
}

/// Returns a listing with its firm's contact numbers. Its owner sees it in any status.
#[utoipa::path(
    tag = "listings",
    params(("id" = ListingId, Path)),
    security((), ("bearer" = [])),
    responses((status = OK, body = Listing))
)]
#[get("/listings/{id}")]
async fn get_listing(
    state: Data<AppState>,
    Viewer(viewer): Viewer,
    id: Path<ListingId>,
) -> ApiResult<Json<Listing>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_listing(&mut connection, &state.keys, *id, viewer.as_ref()).await?,
    ))
}

/// Changes the given fields. A hidden listing can be corrected, but stays hidden.
#[utoipa::path(
    tag = "listings",
    params(("id" = ListingId, Path)),
    security(("bearer" = [])),
    request_body = ListingContent,
    responses((status = OK, body = Listing))
)]
#[patch("/listings/{id}")]
async fn update_listing(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<ListingId>,
    ValidJson(patch): ValidJson<ListingPatch>,
) -> ApiResult<Json<Listing>> {
    let mut transaction = state.pool.begin().await?;
    let firm = lock_own_firm(&mut transaction, &user).await?;
    if !queries::lock_own_listing(&mut *transaction, firm.id, *id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    let stored_listing = queries::find_listing(&mut *transaction, *id).await?;
    let mut content = patch.apply(stored_listing.as_ref())?;
    let kind = rules::check_content(
        &mut transaction,
        &user,
        &firm,
        &mut content,
        stored_listing.as_ref(),
    )
    .await?;

    queries::upsert_listing(&mut *transaction, *id, &firm, kind, &content).await?;
    let listing = load_listing(&mut transaction, &state.keys, *id, Some(&user)).await?;
    transaction.commit().await?;
    Ok(Json(listing))
}

/// Deletes a listing. Its enquiries and reports stay readable.
#[utoipa::path(
    tag = "listings",
    params(("id" = ListingId, Path)),
    security(("bearer" = [])),
    responses((status = NO_CONTENT))
)]
#[delete("/listings/{id}")]
async fn delete_listing(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<ListingId>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let firm = lock_own_firm(&mut transaction, &user).await?;
    if queries::delete_listings(&mut *transaction, firm.id, &[*id]).await? == 0 {
        return Err(ErrorCode::NotFound.into());
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
