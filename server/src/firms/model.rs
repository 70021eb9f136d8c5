use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::ids::{FirmId, UserId};
use crate::keys::Keys;
use crate::media::urls::build_signed_url;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "firm_type", rename_all = "snake_case")]
pub enum FirmType {
    Manufacturer,
    Supplier,
    Trader,
    ServiceProvider,
}

/// The state of the name and GSTIN last submitted. Suspension is stored separately.
#[derive(Debug, Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "review_status", rename_all = "snake_case")]
pub enum ReviewStatus {
    PendingVerification,
    Verified,
    Rejected,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FirmStatus {
    PendingVerification,
    Verified,
    Rejected,
    Suspended,
}

/// A row of `firms`.
#[derive(Debug, Clone)]
pub struct FirmRecord {
    pub id: FirmId,
    pub owner_id: UserId,
    pub name: String,
    pub gstin: String,
    pub approved_name: Option<String>,
    pub approved_gstin: Option<String>,
    pub r#type: FirmType,
    pub city: String,
    pub state: String,
    pub address_line: String,
    pub phone: String,
    pub whatsapp: Option<String>,
    pub about: Option<String>,
    pub logo_key: Option<String>,
    pub certificate_key: Option<String>,
    pub delivery_states: Vec<String>,
    pub sms_alerts_enabled: bool,
    pub review_status: ReviewStatus,
    pub reject_reason: Option<String>,
    pub submitted_at: DateTime<Utc>,
    pub verified_at: Option<DateTime<Utc>>,
    pub suspended_at: Option<DateTime<Utc>>,
    pub suspension_reason: Option<String>,
    pub created_at: DateTime<Utc>,
    pub deleted_at: Option<DateTime<Utc>>,
}

impl FirmRecord {
    pub fn get_status(&self) -> FirmStatus {
        match self.review_status {
            _ if self.suspended_at.is_some() => FirmStatus::Suspended,
            ReviewStatus::PendingVerification => FirmStatus::PendingVerification,
            ReviewStatus::Verified => FirmStatus::Verified,
            ReviewStatus::Rejected => FirmStatus::Rejected,
        }
    }

    /// Returns true if buyers can see the firm, which stays so while an edit is under review.
    pub fn is_approved(&self) -> bool {
        self.verified_at.is_some() && self.suspended_at.is_none()
    }
}

/// A firm as its owner and the moderators see it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Firm {
    pub id: FirmId,
    pub owner_id: UserId,
    /// The name last submitted.
    pub name: String,
    /// The GSTIN last submitted.
    pub gstin: String,
    /// The name that buyers see.
    pub approved_name: Option<String>,
    /// The GSTIN that buyers see.
    pub approved_gstin: Option<String>,
    pub r#type: FirmType,
    pub city: String,
    pub state: String,
    pub address_line: String,
    pub phone: String,
    pub whatsapp: Option<String>,
    pub about: Option<String>,
    pub logo_key: Option<String>,
    pub logo_url: Option<String>,
    pub certificate_key: Option<String>,
    pub certificate_url: Option<String>,
    pub delivery_states: Vec<String>,
    pub sms_alerts_enabled: bool,
    pub status: FirmStatus,
    /// True if the firm is visible and may publish. Stays true while an edit is under review.
    pub is_approved: bool,
    /// Also set on a verified firm whose last change of name or GSTIN was rejected.
    pub reject_reason: Option<String>,
    pub suspension_reason: Option<String>,
    pub submitted_at: DateTime<Utc>,
    pub verified_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl Firm {
    pub fn new(record: FirmRecord, keys: &Keys) -> Self {
        // The logo is public only while the firm is visible, so its URL is signed too.
        let sign_url = |key: &String| build_signed_url(keys, key);
        Self {
            status: record.get_status(),
            is_approved: record.is_approved(),
            logo_url: record.logo_key.as_ref().map(sign_url),
            certificate_url: record.certificate_key.as_ref().map(sign_url),
            id: record.id,
            owner_id: record.owner_id,
            name: record.name,
            gstin: record.gstin,
            approved_name: record.approved_name,
            approved_gstin: record.approved_gstin,
            r#type: record.r#type,
            city: record.city,
            state: record.state,
            address_line: record.address_line,
            phone: record.phone,
            whatsapp: record.whatsapp,
            about: record.about,
            logo_key: record.logo_key,
            certificate_key: record.certificate_key,
            delivery_states: record.delivery_states,
            sms_alerts_enabled: record.sms_alerts_enabled,
            reject_reason: record.reject_reason,
            suspension_reason: record.suspension_reason,
            submitted_at: record.submitted_at,
            verified_at: record.verified_at,
            created_at: record.created_at,
        }
    }
}
