use actix_web::get;
use actix_web::web::{Data, Json, Path};
use utoipa_actix_web::service_config::ServiceConfig;

use super::filters::ListingFilters;
use super::model::{Category, ListingCard};
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::ValidQuery;
use crate::ids::ListingId;
use crate::pagination::{Page, PageParams};
use crate::search::model::TextFilter;
use crate::search::search_listings;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_categories)
        .service(list_listings)
        .service(list_similar_listings);
}

/// Returns every product and service category, in display order.
#[utoipa::path(tag = "categories", responses((status = OK, body = Page<Category>)))]
#[get("/categories")]
async fn list_categories(state: Data<AppState>) -> ApiResult<Json<Page<Category>>> {
    let categories = queries::list_categories(&state.pool).await?;
    Ok(Json(Page::from_all_items(categories)))
}

/// Returns the visible listings that match every filter.
#[utoipa::path(
    tag = "listings",
    params(ListingFilters, TextFilter, PageParams),
    responses((status = OK, body = Page<ListingCard>))
)]
#[get("/listings")]
async fn list_listings(
    state: Data<AppState>,
    ValidQuery(filters): ValidQuery<ListingFilters>,
    ValidQuery(text_filter): ValidQuery<TextFilter>,
    ValidQuery(page): ValidQuery<PageParams>,
) -> ApiResult<Json<Page<ListingCard>>> {
    let listings = match text_filter.q.filter(|text| !text.is_empty()) {
        Some(text) => {
            search_listings(&state.pool, &text, &filters, &page)
                .await?
                .0
        }
        None => queries::list_listings(&state.pool, &filters, &page).await?,
    };
    // Only an empty list can have an unknown category, so a full one skips this round trip.
    if listings.items.is_empty()
        && let Some(category_id) = &filters.category
        && !queries::category_exists(&state.pool, category_id).await?
    {
        return Err(ApiError::from(ErrorCode::MalformedRequest).with_field("category", "invalid"));
    }
    Ok(Json(listings))
}

/// Returns up to ten listings of the same category, the closest first.
#[utoipa::path(
    tag = "listings",
    params(("id" = ListingId, Path)),
    responses((status = OK, body = Page<ListingCard>))
)]
#[get("/listings/{id}/similar")]
async fn list_similar_listings(
    state: Data<AppState>,
    id: Path<ListingId>,
) -> ApiResult<Json<Page<ListingCard>>> {
    let listing_ids = queries::find_similar_listing_ids(&state.pool, *id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    let cards = queries::get_listing_cards(&state.pool, &listing_ids).await?;
    Ok(Json(Page::from_all_items(cards)))
}
