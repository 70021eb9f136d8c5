use actix_web::get;
use actix_web::web::{Data, Json};
use utoipa_actix_web::service_config::ServiceConfig;

use super::model::{SearchItem, SearchParams, SearchResults, SearchTab};
use super::results::{search_categories, search_firms, search_listings};
use crate::browse::filters::ListingFilters;
use crate::error::ApiResult;
use crate::http::ValidQuery;
use crate::pagination::PageParams;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(search_marketplace);
}

/// Searches one tab. Listings are newest first, and firms most recently verified first.
#[utoipa::path(
    tag = "search",
    params(SearchParams, PageParams),
    responses((status = OK, body = SearchResults))
)]
#[get("/search")]
async fn search_marketplace(
    state: Data<AppState>,
    ValidQuery(params): ValidQuery<SearchParams>,
    ValidQuery(page): ValidQuery<PageParams>,
) -> ApiResult<Json<SearchResults>> {
    let SearchParams { q: text, tab, city } = params;
    let results = match tab {
        SearchTab::Products => {
            let filters = ListingFilters {
                city,
                ..Default::default()
            };
            let found = search_listings(&state.pool, &text, &filters, &page).await?;
            SearchResults::new(found, SearchItem::Listing)
        }
        SearchTab::Firms => {
            let found = search_firms(&state.pool, &text, city.as_ref(), &page).await?;
            SearchResults::new(found, SearchItem::Firm)
        }
        SearchTab::Categories => {
            let found = search_categories(&state.pool, &text).await?;
            SearchResults::new(found, SearchItem::Category)
        }
    };
    Ok(Json(results))
}
