//! Runs a query for each tab.

use sqlx::PgPool;

use super::interpretation::{Criteria, list_interpretations};
use super::lexicon::look_up_words;
use super::model::{QueryNotes, SearchTab};
use super::queries;
use super::spelling::choose_spelling;
use crate::browse::filters::ListingFilters;
use crate::browse::model::Category;
use crate::browse::{self, ListingCard};
use crate::cities::CityId;
use crate::error::ApiResult;
use crate::firms::directory::FirmCard;
use crate::pagination::{Page, PageParams};

pub async fn search_listings(
    pool: &PgPool,
    query_text: &str,
    filters: &ListingFilters,
    page: &PageParams,
) -> ApiResult<(Page<ListingCard>, QueryNotes)> {
    let find_page = async |criteria: &Criteria, query_city: Option<&CityId>| {
        let filters = ListingFilters {
            city: query_city.or(filters.city.as_ref()).cloned(),
            ..filters.clone()
        };
        match criteria {
            Criteria::Everything => browse::queries::list_listings(pool, &filters, page).await,
            Criteria::TermSets(sets) => queries::find_listings(pool, sets, &filters, page).await,
        }
    };
    try_interpretations(pool, query_text, SearchTab::Products, find_page).await
}

pub async fn search_firms(
    pool: &PgPool,
    query_text: &str,
    city: Option<&CityId>,
    page: &PageParams,
) -> ApiResult<(Page<FirmCard>, QueryNotes)> {
    let find_page = async |criteria: &Criteria, query_city: Option<&CityId>| {
        let term_sets = match criteria {
            Criteria::Everything => None,
            Criteria::TermSets(sets) => Some(sets.as_slice()),
        };
        let city_id = query_city.or(city).map(|city_id| &**city_id);
        queries::find_firms(pool, term_sets, city_id, page).await
    };
    try_interpretations(pool, query_text, SearchTab::Firms, find_page).await
}

/// Categories belong to no city, and one word of the query is enough to match.
pub async fn search_categories(
    pool: &PgPool,
    query_text: &str,
) -> ApiResult<(Page<Category>, QueryNotes)> {
    let words = look_up_words(pool, query_text, SearchTab::Categories).await?;
    let terms: Vec<String> = words
        .iter()
        .flat_map(|word| choose_spelling(word, true).terms)
        .collect();
    let categories = queries::find_categories(pool, &terms).await?;
    let likeliest = list_interpretations(&words, SearchTab::Categories).remove(0);
    let notes = QueryNotes {
        query_city: None,
        ..likeliest.notes
    };
    Ok((Page::from_all_items(categories), notes))
}

/// Returns the page of the first interpretation with a match, or else that of the likeliest.
async fn try_interpretations<T>(
    pool: &PgPool,
    query_text: &str,
    tab: SearchTab,
    find_page: impl AsyncFn(&Criteria, Option<&CityId>) -> ApiResult<Page<T>>,
) -> ApiResult<(Page<T>, QueryNotes)> {
    let words = look_up_words(pool, query_text, tab).await?;
    let mut likeliest_notes = None;
    for interpretation in list_interpretations(&words, tab) {
        let notes = interpretation.notes;
        let page = find_page(&interpretation.criteria, notes.query_city.as_ref()).await?;
        if !page.items.is_empty() {
            return Ok((page, notes));
        }
        likeliest_notes.get_or_insert(notes);
    }
    Ok((
        Page::from_all_items(Vec::new()),
        likeliest_notes.unwrap_or_default(),
    ))
}
