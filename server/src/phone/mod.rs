//! Indian phone numbers, parsed from the way people type them and stored as E.164.
//!
//! The rule is structural (ten digits; a mobile number starts with 6 to 9), because a table of
//! allocated ranges would lock out the subscribers of every range opened after a release.

use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use crate::error::{ApiError, ErrorCode};

const NATIONAL_NUMBER_LENGTH: usize = 10;
const INDIAN_PREFIXES: [&str; 8] = ["", "0", "91", "091", "+91", "+910", "0091", "00910"];

/// Displays as its field error code.
#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum PhoneError {
    #[error("phone_invalid")]
    Invalid,
    #[error("phone_not_indian")]
    NotIndian,
    #[error("phone_not_mobile")]
    NotMobile,
}

/// An Indian mobile or landline number.
#[derive(Debug, Clone, PartialEq, Eq, derive_more::Deref, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[deref(forward)]
pub struct PhoneNumber(String);

/// An Indian number that can receive SMS and WhatsApp.
#[derive(Debug, Clone, PartialEq, Eq, derive_more::Deref, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[deref(forward)]
pub struct MobileNumber(String);

impl TryFrom<String> for PhoneNumber {
    type Error = PhoneError;

    fn try_from(input: String) -> Result<Self, PhoneError> {
        Ok(Self(format!("+91{}", parse_national_number(&input)?)))
    }
}

impl TryFrom<String> for MobileNumber {
    type Error = PhoneError;

    fn try_from(input: String) -> Result<Self, PhoneError> {
        let national_number = parse_national_number(&input)?;
        if !national_number.starts_with(['6', '7', '8', '9']) {
            return Err(PhoneError::NotMobile);
        }
        Ok(Self(format!("+91{national_number}")))
    }
}

impl From<PhoneError> for ApiError {
    fn from(error: PhoneError) -> Self {
        let code = match error {
            PhoneError::Invalid => ErrorCode::PhoneInvalid,
            PhoneError::NotIndian => ErrorCode::PhoneNotIndian,
            PhoneError::NotMobile => ErrorCode::PhoneNotMobile,
        };
        ApiError::from(code).with_field("phone", &error.to_string())
    }
}

/// Maps a Devanagari digit to its ASCII digit, and returns any other character unchanged.
pub fn to_ascii_digit(character: char) -> char {
    match character {
        '०'..='९' => char::from(b'0' + (character as u32 - '०' as u32) as u8),
        _ => character,
    }
}

fn parse_national_number(input: &str) -> Result<String, PhoneError> {
    let dial_string: String = input
        .nfkc()
        .map(to_ascii_digit)
        .filter(|character| character.is_alphanumeric() || *character == '+')
        .collect();
    let is_international = dial_string.starts_with('+') || dial_string.starts_with("00");
    if is_international && !dial_string.starts_with("+91") && !dial_string.starts_with("0091") {
        return Err(PhoneError::NotIndian);
    }
    INDIAN_PREFIXES
        .iter()
        .filter_map(|prefix| dial_string.strip_prefix(prefix))
        .find(|candidate| is_national_number(candidate))
        .map(str::to_owned)
        .ok_or(PhoneError::Invalid)
}

fn is_national_number(candidate: &str) -> bool {
    candidate.len() == NATIONAL_NUMBER_LENGTH
        && !candidate.starts_with('0')
        && candidate.bytes().all(|byte| byte.is_ascii_digit())
}

#[cfg(test)]
mod tests;
