use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::ids::ListingId;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dashboard {
    pub listings: ListingCounts,
    pub enquiries: EnquiryCounts,
    /// The last 14 calendar days in India, oldest first and ending today.
    pub contact_days: Vec<ContactDay>,
    /// The five listings with most taps and enquiries in those days.
    pub top_listings: Vec<TopListing>,
}

#[derive(Serialize, ToSchema)]
pub struct ListingCounts {
    pub total: i64,
    pub published: i64,
    pub draft: i64,
    pub hidden: i64,
}

#[derive(Serialize, ToSchema)]
pub struct EnquiryCounts {
    pub total: i64,
    pub unread: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContactDay {
    pub date: NaiveDate,
    pub call_count: i64,
    pub whatsapp_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TopListing {
    pub id: ListingId,
    pub title: String,
    /// Null unless buyers can see the listing.
    pub thumbnail_url: Option<String>,
    pub call_count: i64,
    pub whatsapp_count: i64,
    pub enquiry_count: i64,
}
