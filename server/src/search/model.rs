use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::browse::ListingCard;
use crate::browse::model::Category;
use crate::cities::CityId;
use crate::firms::directory::FirmCard;
use crate::pagination::Page;

/// The length of the longest title.
const MAX_QUERY_LENGTH: usize = 120;

/// What the buyer typed, without control characters.
#[derive(Debug, Clone, derive_more::Deref, Deserialize)]
#[serde(try_from = "String")]
#[deref(forward)]
pub struct QueryText(String);

impl TryFrom<String> for QueryText {
    type Error = String;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let text = text.replace(char::is_control, " ").trim().to_owned();
        if text.chars().count() > MAX_QUERY_LENGTH {
            return Err(format!("longer than {MAX_QUERY_LENGTH} characters"));
        }
        Ok(Self(text))
    }
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize, strum::AsRefStr, ToSchema)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum SearchTab {
    /// Listings of both kinds.
    #[default]
    Products,
    Firms,
    Categories,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SearchParams {
    #[param(value_type = String, max_length = 120, example = "safed marbal")]
    pub q: QueryText,
    #[serde(default)]
    #[param(inline)]
    pub tab: SearchTab,
    /// All India when omitted. A city named in `q` overrides it.
    #[param(inline)]
    pub city: Option<CityId>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct TextFilter {
    /// Search text, as in `GET /search`.
    #[param(value_type = Option<String>, max_length = 120)]
    pub q: Option<QueryText>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(untagged)]
pub enum SearchItem {
    Listing(ListingCard),
    Firm(FirmCard),
    Category(Category),
}

/// How a query was understood.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueryNotes {
    /// The query as it was searched, when a spelling was corrected.
    #[schema(required)]
    pub corrected_query: Option<String>,
    /// The id of the city that the query named, and that was searched in place of `city`.
    #[schema(required, value_type = Option<String>)]
    pub query_city: Option<CityId>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SearchResults {
    /// All of the tab's type.
    items: Vec<SearchItem>,
    #[schema(required)]
    next_cursor: Option<String>,
    #[serde(flatten)]
    notes: QueryNotes,
}

impl SearchResults {
    pub fn new<T>((page, notes): (Page<T>, QueryNotes), wrap_item: fn(T) -> SearchItem) -> Self {
        Self {
            items: page.items.into_iter().map(wrap_item).collect(),
            next_cursor: page.next_cursor,
            notes,
        }
    }
}
