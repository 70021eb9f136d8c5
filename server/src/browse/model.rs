use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use crate::ids::{FirmId, ListingId};
use crate::listings::attributes::{Color, Finish, ListingKind, PriceUnit, StoneType};
use crate::media::urls::build_thumbnail_url;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Category {
    pub id: String,
    pub name: String,
    pub kind: ListingKind,
    /// Set when the category fixes the stone type of its listings.
    pub stone_type: Option<StoneType>,
    pub sort_order: i32,
}

/// A listing as a list shows it to buyers. It has no phone numbers.
#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingCard {
    pub id: ListingId,
    pub kind: ListingKind,
    pub category_id: String,
    pub stone_type: Option<StoneType>,
    pub title: String,
    pub finish: Option<Finish>,
    pub color: Option<Color>,
    pub thickness_mm: Option<i32>,
    pub price_min: Option<Decimal>,
    pub price_max: Option<Decimal>,
    pub price_unit: Option<PriceUnit>,
    pub city: String,
    #[schema(value_type = String)]
    pub thumbnail_url: ThumbnailUrl,
    pub firm_id: FirmId,
    pub firm_name: String,
    /// The position in the list's sort order, from which the cursor is built.
    #[serde(skip)]
    pub sort_key: i64,
}

/// Converts from the media key that a query selects.
#[derive(Debug, Clone, Serialize)]
pub struct ThumbnailUrl(String);

impl From<String> for ThumbnailUrl {
    fn from(media_key: String) -> Self {
        Self(build_thumbnail_url(&media_key))
    }
}
