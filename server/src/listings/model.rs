use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::types::Json;
use utoipa::ToSchema;

use super::attributes::{Color, Finish, ListingKind, ListingStatus, PriceUnit, StoneType};
use super::content::Spec;
use crate::firms::model::FirmType;
use crate::ids::{FirmId, ListingId};
use crate::media::model::MediaFile;

/// The stored fields of a listing.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingRecord {
    pub id: ListingId,
    pub firm_id: FirmId,
    pub kind: ListingKind,
    pub category_id: String,
    pub stone_type: Option<StoneType>,
    pub title: String,
    pub description: String,
    #[schema(value_type = Vec<Spec>)]
    pub specs: Json<Vec<Spec>>,
    pub finish: Option<Finish>,
    pub color: Option<Color>,
    pub thickness_mm: Option<i32>,
    pub stock_sqft: Option<i32>,
    pub gst_percent: Option<Decimal>,
    pub price_min: Option<Decimal>,
    pub price_max: Option<Decimal>,
    pub price_unit: Option<PriceUnit>,
    pub min_order: Option<String>,
    pub city: String,
    pub image_keys: Vec<String>,
    pub video_keys: Vec<String>,
    pub status: ListingStatus,
    /// The moderator's reason, while the status is `hidden`.
    pub hidden_reason: Option<String>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

/// A listing with its media and firm. The media URLs are signed unless buyers can see it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Listing {
    #[serde(flatten)]
    pub record: ListingRecord,
    pub thumbnail_url: Option<String>,
    pub images: Vec<MediaFile>,
    pub videos: Vec<MediaFile>,
    pub firm: ListingFirm,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingFirm {
    pub id: FirmId,
    pub name: String,
    #[serde(rename = "type")]
    pub firm_type: FirmType,
    pub city: String,
    pub state: String,
    pub logo_url: Option<String>,
    pub phone: String,
    pub whatsapp: Option<String>,
    pub delivery_states: Vec<String>,
}

pub struct Category {
    pub kind: ListingKind,
    /// Set when the category fixes the stone type of its listings.
    pub stone_type: Option<StoneType>,
}
