use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use crate::accounts::model::User;
use crate::phone::MobileNumber;

#[derive(Deserialize, Validate, ToSchema)]
pub struct SendCodeRequest {
    /// An Indian mobile number, as typed.
    #[schema(examples("98765 43210"))]
    pub phone: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SentCode {
    pub phone: MobileNumber,
    /// How long the app keeps its resend button locked.
    pub resend_after_seconds: u64,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct VerifyCodeRequest {
    pub phone: String,
    #[validate(length(min = 1, max = 20))]
    pub code: String,
}

#[derive(Serialize, ToSchema)]
pub struct Session {
    /// The bearer token.
    pub token: String,
    pub user: User,
}
