use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::ids::ListingId;
use crate::listings::attributes::{Finish, ListingKind, ListingStatus, PriceUnit};
use crate::listings::content::validate_decimal_places;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CatalogueFilter {
    #[param(inline)]
    pub status: Option<ListingStatus>,
    /// Words that must all occur in the title, category, finish, colour or specifications.
    #[param(max_length = 120)]
    pub q: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogueItem {
    pub id: ListingId,
    pub kind: ListingKind,
    pub category_id: String,
    pub title: String,
    pub finish: Option<Finish>,
    pub thickness_mm: Option<i32>,
    pub stock_sqft: Option<i32>,
    pub price_min: Option<Decimal>,
    pub price_max: Option<Decimal>,
    pub price_unit: Option<PriceUnit>,
    pub city: String,
    pub thumbnail_url: Option<String>,
    pub status: ListingStatus,
    pub hidden_reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct ListingIds {
    pub ids: Vec<ListingId>,
}

#[derive(Debug, Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BulkAction {
    Publish,
    Unpublish,
    Delete,
    ChangePrice,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkRequest {
    #[validate(length(min = 1, max = 2000))]
    #[schema(min_items = 1, max_items = 2000)]
    pub ids: Vec<ListingId>,
    pub action: BulkAction,
    /// For `change_price`: rupees to add, or to subtract if negative. Excludes `percent`.
    #[validate(custom(function = validate_decimal_places))]
    pub amount: Option<Decimal>,
    /// For `change_price`: the percentage to add, or to subtract if negative.
    #[validate(custom(function = validate_decimal_places))]
    pub percent: Option<Decimal>,
    /// For `change_price`: a client-generated UUID, so that a retry changes no price twice.
    pub request_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkResult {
    /// A price change skips, and does not count, the listings that have no price.
    pub changed_count: usize,
}
