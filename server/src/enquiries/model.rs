use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use serde_with::{As, DefaultOnNull};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::cities::CityId;
use crate::ids::{EnquiryId, FirmId, ListingId, UserId};
use crate::listings::attributes::PriceUnit;
use crate::listings::validate_price;

#[derive(Debug, Default, Clone, Copy, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "contact_preference", rename_all = "snake_case")]
pub enum ContactPreference {
    Call,
    Whatsapp,
    #[default]
    Any,
}

/// Declared in lifecycle order: a status changes only to a greater one.
#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "enquiry_status", rename_all = "snake_case")]
pub enum EnquiryStatus {
    New,
    Read,
    Responded,
}

/// An enquiry as its buyer and its seller see it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Enquiry {
    pub id: EnquiryId,
    pub firm_id: FirmId,
    pub firm_name: String,
    /// False while buyers cannot open the firm's profile.
    pub is_firm_visible: bool,
    /// Null in an enquiry to a firm, and after the listing is deleted.
    pub listing_id: Option<ListingId>,
    /// The title at the time of sending. Null in an enquiry to a firm.
    pub listing_title: Option<String>,
    /// False while buyers cannot open the listing.
    pub is_listing_visible: bool,
    pub listing_price_unit: Option<PriceUnit>,
    /// The cover of a visible listing.
    pub thumbnail_url: Option<String>,
    pub buyer_id: UserId,
    pub buyer_name: Option<String>,
    /// E.164.
    pub buyer_phone: String,
    pub message: String,
    pub quantity: Option<Decimal>,
    pub quantity_unit: Option<PriceUnit>,
    pub delivery_city: Option<String>,
    pub contact_pref: ContactPreference,
    pub status: EnquiryStatus,
    pub reply: Option<String>,
    pub quoted_price: Option<Decimal>,
    pub quoted_unit: Option<PriceUnit>,
    pub created_at: DateTime<Utc>,
    pub responded_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewEnquiry {
    pub listing_id: Option<ListingId>,
    /// Required without `listingId`.
    pub firm_id: Option<FirmId>,
    #[validate(length(min = 20, max = 1000))]
    #[schema(min_length = 20, max_length = 1000)]
    pub message: String,
    // A quantity has the range and precision of a price.
    #[validate(custom(function = validate_price))]
    #[schema(minimum = 0.01, maximum = 100_000_000)]
    pub quantity: Option<Decimal>,
    /// Required with `quantity`.
    pub quantity_unit: Option<PriceUnit>,
    pub delivery_city: Option<CityId>,
    #[serde(default, deserialize_with = "As::<DefaultOnNull>::deserialize")]
    pub contact_pref: ContactPreference,
    /// Saved as the buyer's display name.
    #[validate(length(min = 1, max = 60))]
    #[schema(min_length = 1, max_length = 60)]
    pub buyer_name: Option<String>,
}

/// An absent field keeps its value, and null clears it.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EnquiryChanges {
    pub status: Option<EnquiryStatus>,
    /// Also marks the enquiry responded.
    #[serde(default, with = "double_option")]
    #[validate(length(min = 1, max = 1000))]
    #[schema(min_length = 1, max_length = 1000)]
    pub reply: Option<Option<String>>,
    /// Rupees per `quotedUnit`. Also marks the enquiry responded.
    #[serde(default, with = "double_option")]
    #[validate(custom(function = validate_price))]
    #[schema(minimum = 0.01, maximum = 100_000_000)]
    pub quoted_price: Option<Option<Decimal>>,
    /// Required with the first `quotedPrice`.
    pub quoted_unit: Option<PriceUnit>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct InboxFilter {
    #[param(inline)]
    pub status: Option<EnquiryStatus>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnreadEnquiries {
    pub unread_count: i64,
}
