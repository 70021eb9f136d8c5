//! The enumerated attributes of a listing.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "listing_kind", rename_all = "snake_case")]
pub enum ListingKind {
    Product,
    Service,
}

#[derive(
    Debug, Default, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "listing_status", rename_all = "snake_case")]
pub enum ListingStatus {
    #[default]
    Draft,
    Published,
    Hidden,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "stone_type", rename_all = "snake_case")]
pub enum StoneType {
    Marble,
    Granite,
    Sandstone,
    Limestone,
    Slate,
    Quartzite,
    Other,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "finish", rename_all = "snake_case")]
pub enum Finish {
    Polished,
    Honed,
    Leather,
    Lapato,
    Flamed,
    Brushed,
    Sandblasted,
    Natural,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "color", rename_all = "snake_case")]
pub enum Color {
    White,
    Black,
    Grey,
    Beige,
    Brown,
    Red,
    Pink,
    Yellow,
    Green,
    Blue,
    Multicolor,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "price_unit", rename_all = "snake_case")]
pub enum PriceUnit {
    Sqft,
    Ton,
    Piece,
    Hour,
    Job,
    RunningFt,
    Trip,
    Day,
}
