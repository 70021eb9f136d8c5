use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_purpose", rename_all = "snake_case")]
pub enum MediaPurpose {
    Listing,
    Logo,
    Certificate,
    Room,
    Texture,
    Preview,
}
