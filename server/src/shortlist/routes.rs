use actix_web::web::{Data, Json};
use actix_web::{get, patch};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{CardParams, MAX_SHORTLIST_LENGTH, ShortlistChanges};
use super::queries;
use crate::accounts::queries::lock_user;
use crate::auth::CurrentUser;
use crate::browse::{ListingCard, get_listing_cards};
use crate::error::{ApiResult, ErrorCode};
use crate::http::{ValidJson, ValidQuery};
use crate::pagination::Page;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_shortlist)
        .service(update_shortlist)
        .service(list_listing_cards);
}

/// Returns the user's whole shortlist, last added first.
#[utoipa::path(
    tag = "shortlist",
    security(("bearer" = [])),
    responses((status = OK, body = Page<ListingCard>))
)]
#[get("/me/shortlist")]
async fn get_shortlist(
    state: Data<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Page<ListingCard>>> {
    let mut connection = state.pool.acquire().await?;
    let cards = queries::list_cards(&mut connection, user.id).await?;
    Ok(Json(Page::from_all_items(cards)))
}

/// Adds and removes listings, up to 100 in all, and returns the result. Safe to repeat.
#[utoipa::path(
    tag = "shortlist",
    security(("bearer" = [])),
    request_body = ShortlistChanges,
    responses((status = OK, body = Page<ListingCard>))
)]
#[patch("/me/shortlist")]
async fn update_shortlist(
    state: Data<AppState>,
    user: CurrentUser,
    ValidJson(changes): ValidJson<ShortlistChanges>,
) -> ApiResult<Json<Page<ListingCard>>> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let added_count = queries::apply_changes(&mut transaction, user.id, &changes).await?;
    let cards = queries::list_cards(&mut transaction, user.id).await?;
    if added_count > 0 && cards.len() as u64 > MAX_SHORTLIST_LENGTH {
        return Err(ErrorCode::ShortlistFull.into());
    }
    transaction.commit().await?;
    Ok(Json(Page::from_all_items(cards)))
}

/// Returns the visible listings among `ids`, in that order, for a signed-out buyer's shortlist.
#[utoipa::path(
    tag = "listings",
    params(CardParams),
    responses((status = OK, body = Page<ListingCard>))
)]
#[get("/listing-cards")]
async fn list_listing_cards(
    state: Data<AppState>,
    ValidQuery(params): ValidQuery<CardParams>,
) -> ApiResult<Json<Page<ListingCard>>> {
    let cards = get_listing_cards(&state.pool, &params.parse_ids()?).await?;
    Ok(Json(Page::from_all_items(cards)))
}
