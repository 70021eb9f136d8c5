//! What a seller writes in a listing, and the rules that need no database.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_json::{Map, Value};
use utoipa::ToSchema;
use validator::{Validate, ValidationError, ValidationErrors};

use super::attributes::{Color, Finish, ListingStatus, PriceUnit, StoneType};
use super::model::ListingRecord;
use crate::cities::CityId;
use crate::error::{ApiError, ApiResult};
use crate::http::ValidJson;
use crate::ids::ListingId;
use crate::text::collapse_whitespace;

const MAX_PRICE_RUPEES: i64 = 100_000_000;
const MAX_GST_PERCENT: i64 = 40;
const MAX_IMAGE_COUNT: usize = 10;
const MAX_VIDEO_COUNT: usize = 2;

#[derive(Debug, Clone, Serialize, Deserialize, Validate, ToSchema)]
pub struct Spec {
    #[validate(length(min = 1, max = 40))]
    #[schema(min_length = 1, max_length = 40)]
    pub key: String,
    #[validate(length(min = 1, max = 120))]
    #[schema(min_length = 1, max_length = 120)]
    pub value: String,
}

/// A new listing needs `title` and `categoryId`. In a PATCH, an absent field keeps its value and
/// null clears it.
#[derive(Debug, Default, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase", default)]
pub struct ListingContent {
    /// A client-generated UUID, so that a retried POST returns the first result. PATCH ignores it.
    pub id: Option<ListingId>,
    /// Decides the listing's `kind`.
    #[validate(length(min = 1))]
    pub category_id: String,
    /// Set by a stone's own category; required to publish in any other product category.
    pub stone_type: Option<StoneType>,
    #[validate(length(min = 1, max = 120))]
    #[schema(min_length = 1, max_length = 120)]
    pub title: String,
    #[validate(length(max = 3000))]
    #[schema(max_length = 3000)]
    pub description: String,
    #[validate(length(max = 20), nested)]
    #[schema(max_items = 20)]
    pub specs: Vec<Spec>,
    pub finish: Option<Finish>,
    pub color: Option<Color>,
    #[validate(range(min = 1, max = 3000))]
    #[schema(minimum = 1, maximum = 3000)]
    pub thickness_mm: Option<i32>,
    #[validate(range(min = 0, max = 10_000_000))]
    #[schema(minimum = 0, maximum = 10_000_000)]
    pub stock_sqft: Option<i32>,
    #[validate(custom(function = validate_gst_percent))]
    #[schema(minimum = 0, maximum = 40)]
    pub gst_percent: Option<Decimal>,
    /// The price, or the lower end of a range. Absent means "price on request".
    #[validate(custom(function = validate_price))]
    #[schema(exclusive_minimum = 0, maximum = 100_000_000)]
    pub price_min: Option<Decimal>,
    #[validate(custom(function = validate_price))]
    #[schema(exclusive_minimum = 0, maximum = 100_000_000)]
    pub price_max: Option<Decimal>,
    pub price_unit: Option<PriceUnit>,
    #[validate(length(max = 60))]
    #[schema(max_length = 60)]
    pub min_order: Option<String>,
    /// The firm's city by default.
    pub city: Option<CityId>,
    /// The first image is the cover.
    #[validate(custom(function = validate_image_keys))]
    #[schema(max_items = 10)]
    pub image_keys: Vec<String>,
    #[validate(custom(function = validate_video_keys))]
    #[schema(max_items = 2)]
    pub video_keys: Vec<String>,
    pub status: ListingStatus,
}

/// A JSON merge patch of [`ListingContent`], which is validated once it is applied.
#[derive(Deserialize)]
pub struct ListingPatch(Map<String, Value>);

impl Validate for ListingPatch {
    fn validate(&self) -> Result<(), ValidationErrors> {
        Ok(())
    }
}

impl ListingPatch {
    /// Applies the patch to `stored_listing`, or to an empty listing.
    pub fn apply(self, stored_listing: Option<&ListingRecord>) -> ApiResult<ListingContent> {
        // The default status would unpublish the listing.
        let is_published =
            stored_listing.is_some_and(|listing| listing.status == ListingStatus::Published);
        if is_published && self.0.get("status") == Some(&Value::Null) {
            return Err(ApiError::invalid_field("status", "required"));
        }
        let mut fields = match serde_json::json!(stored_listing) {
            Value::Object(stored_fields) => stored_fields,
            _ => Map::new(),
        };
        fields.extend(self.0);
        fields.retain(|_, value| !value.is_null());
        let ValidJson(mut content) = ValidJson::<ListingContent>::from_value(fields.into())?;
        content.check_price_range()?;
        content.title = collapse_whitespace(&content.title);
        Ok(content)
    }
}

impl ListingContent {
    fn check_price_range(&self) -> ApiResult<()> {
        match (self.price_min, self.price_max, self.price_unit) {
            (None, Some(_), _) => Err(ApiError::invalid_field("priceMin", "required")),
            (Some(_), _, None) => Err(ApiError::invalid_field("priceUnit", "required")),
            (Some(price_min), Some(price_max), _) if price_max < price_min => {
                Err(ApiError::invalid_field("priceMax", "price_range_reversed"))
            }
            _ => Ok(()),
        }
    }
}

pub fn validate_price(price: &Decimal) -> Result<(), ValidationError> {
    if *price <= Decimal::ZERO || *price > MAX_PRICE_RUPEES.into() {
        return Err(ValidationError::new("out_of_range"));
    }
    validate_decimal_places(price)
}

fn validate_gst_percent(percent: &Decimal) -> Result<(), ValidationError> {
    if *percent < Decimal::ZERO || *percent > MAX_GST_PERCENT.into() {
        return Err(ValidationError::new("out_of_range"));
    }
    validate_decimal_places(percent)
}

pub fn validate_decimal_places(value: &Decimal) -> Result<(), ValidationError> {
    if value.normalize().scale() > 2 {
        return Err(ValidationError::new("too_many_decimals"));
    }
    Ok(())
}

fn validate_image_keys(keys: &[String]) -> Result<(), ValidationError> {
    validate_keys(keys, MAX_IMAGE_COUNT, "too_many_images")
}

fn validate_video_keys(keys: &[String]) -> Result<(), ValidationError> {
    validate_keys(keys, MAX_VIDEO_COUNT, "too_many_videos")
}

fn validate_keys(
    keys: &[String],
    max_count: usize,
    count_code: &'static str,
) -> Result<(), ValidationError> {
    if keys.len() > max_count {
        return Err(ValidationError::new(count_code));
    }
    if keys
        .iter()
        .enumerate()
        .any(|(index, key)| keys[..index].contains(key))
    {
        return Err(ValidationError::new("media_repeated"));
    }
    Ok(())
}
