//! The bodies with which an owner registers and edits a firm.

use chrono::Utc;
use serde::Deserialize;
use serde_with::rust::double_option;
use serde_with::{As, DefaultOnNull};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::gstin::Gstin;
use super::model::{FirmRecord, FirmType, ReviewStatus};
use super::state_code::StateCode;
use crate::cities::CityId;
use crate::ids::{FirmId, UserId};
use crate::phone::{MobileNumber, PhoneNumber};
use crate::text::collapse_whitespace;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewFirm {
    #[validate(length(min = 2, max = 100))]
    #[schema(min_length = 2, max_length = 100)]
    name: String,
    r#type: FirmType,
    gstin: Gstin,
    city: CityId,
    /// Derived from `city` when omitted.
    state: Option<StateCode>,
    #[validate(length(min = 1, max = 200))]
    #[schema(min_length = 1, max_length = 200)]
    address_line: String,
    phone: PhoneNumber,
    whatsapp: Option<MobileNumber>,
    #[validate(length(max = 1000))]
    #[schema(max_length = 1000)]
    about: Option<String>,
    logo_key: Option<String>,
    certificate_key: Option<String>,
    #[serde(default, deserialize_with = "As::<DefaultOnNull>::deserialize")]
    delivery_states: Vec<StateCode>,
}

/// An absent field keeps its value; null clears an optional one.
#[derive(Default, PartialEq, Deserialize, Validate, ToSchema)]
#[serde(default, rename_all = "camelCase")]
pub struct FirmChanges {
    #[validate(length(min = 2, max = 100))]
    #[schema(min_length = 2, max_length = 100)]
    name: Option<String>,
    r#type: Option<FirmType>,
    gstin: Option<Gstin>,
    city: Option<CityId>,
    /// Derived from `city` when only that changes.
    state: Option<StateCode>,
    #[validate(length(min = 1, max = 200))]
    #[schema(min_length = 1, max_length = 200)]
    address_line: Option<String>,
    phone: Option<PhoneNumber>,
    #[serde(with = "double_option")]
    whatsapp: Option<Option<MobileNumber>>,
    #[serde(with = "double_option")]
    #[validate(length(max = 1000))]
    #[schema(max_length = 1000)]
    about: Option<Option<String>>,
    #[serde(with = "double_option")]
    logo_key: Option<Option<String>>,
    #[serde(with = "double_option")]
    certificate_key: Option<Option<String>>,
    delivery_states: Option<Vec<StateCode>>,
    sms_alerts_enabled: Option<bool>,
}

impl NewFirm {
    pub fn into_record(self, owner_id: UserId) -> FirmRecord {
        let now = Utc::now();
        FirmRecord {
            id: FirmId(Uuid::new_v4()),
            owner_id,
            name: collapse_whitespace(&self.name),
            gstin: self.gstin.to_string(),
            approved_name: None,
            approved_gstin: None,
            r#type: self.r#type,
            city: self.city.to_string(),
            state: match self.state {
                Some(state) => state.to_string(),
                None => self.city.get_city().state_code.clone(),
            },
            address_line: self.address_line,
            phone: self.phone.to_string(),
            whatsapp: self.whatsapp.map(|number| number.to_string()),
            about: self.about.filter(|about| !about.is_empty()),
            logo_key: self.logo_key,
            certificate_key: self.certificate_key,
            delivery_states: sort_state_codes(&self.delivery_states),
            sms_alerts_enabled: true,
            review_status: ReviewStatus::PendingVerification,
            reject_reason: None,
            submitted_at: now,
            verified_at: None,
            suspended_at: None,
            suspension_reason: None,
            created_at: now,
            deleted_at: None,
        }
    }
}

impl FirmChanges {
    /// Returns true if only the SMS switch is set, which neither resubmits nor clears a rejection.
    pub fn is_settings_only(&self) -> bool {
        let settings = Self {
            sms_alerts_enabled: self.sms_alerts_enabled,
            ..Self::default()
        };
        self.sms_alerts_enabled.is_some() && *self == settings
    }

    pub fn apply_to(self, firm: &mut FirmRecord) {
        if let Some(name) = self.name {
            firm.name = collapse_whitespace(&name);
        }
        if let Some(firm_type) = self.r#type {
            firm.r#type = firm_type;
        }
        if let Some(gstin) = self.gstin {
            firm.gstin = gstin.to_string();
        }
        if let Some(city) = self.city.filter(|city| **city != firm.city) {
            firm.city = city.to_string();
            firm.state = city.get_city().state_code.clone();
        }
        if let Some(state) = self.state {
            firm.state = state.to_string();
        }
        if let Some(address_line) = self.address_line {
            firm.address_line = address_line;
        }
        if let Some(phone) = self.phone {
            firm.phone = phone.to_string();
        }
        if let Some(whatsapp) = self.whatsapp {
            firm.whatsapp = whatsapp.map(|number| number.to_string());
        }
        if let Some(about) = self.about {
            firm.about = about.filter(|about| !about.is_empty());
        }
        if let Some(logo_key) = self.logo_key {
            firm.logo_key = logo_key;
        }
        if let Some(certificate_key) = self.certificate_key {
            firm.certificate_key = certificate_key;
        }
        if let Some(delivery_states) = self.delivery_states {
            firm.delivery_states = sort_state_codes(&delivery_states);
        }
        if let Some(is_enabled) = self.sms_alerts_enabled {
            firm.sms_alerts_enabled = is_enabled;
        }
    }
}

fn sort_state_codes(state_codes: &[StateCode]) -> Vec<String> {
    let mut codes: Vec<String> = state_codes.iter().map(|code| code.to_string()).collect();
    codes.sort();
    codes.dedup();
    codes
}
