use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The two-digit GST code of a state or union territory, such as `08` for Rajasthan.
#[derive(Debug, Clone, PartialEq, Eq, derive_more::Deref, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[deref(forward)]
#[schema(examples("08"))]
pub struct StateCode(String);

impl TryFrom<String> for StateCode {
    type Error = &'static str;

    fn try_from(code: String) -> Result<Self, Self::Error> {
        if !is_state_code(&code) {
            return Err("state_unknown");
        }
        Ok(Self(code))
    }
}

/// Codes 25 and 28 are retired; 97 is "Other Territory".
pub fn is_state_code(code: &str) -> bool {
    let is_two_digits = code.len() == 2 && code.bytes().all(|byte| byte.is_ascii_digit());
    is_two_digits && matches!(code.parse(), Ok(1..=24 | 26 | 27 | 29..=38 | 97))
}
