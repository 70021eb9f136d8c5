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

/// The formats in which files are stored. A key ends in the extension of its format.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum StoredFormat {
    Jpeg,
    Png,
    Mp4,
}

impl StoredFormat {
    pub fn from_key(key: &str) -> Option<Self> {
        let (id, extension) = key.split_once('.')?;
        uuid::Uuid::try_parse(id).ok()?;
        [Self::Jpeg, Self::Png, Self::Mp4]
            .into_iter()
            .find(|format| format.get_extension() == extension)
    }

    pub fn generate_key(self) -> String {
        format!("{}.{}", uuid::Uuid::new_v4(), self.get_extension())
    }

    pub fn get_content_type(self) -> &'static str {
        match self {
            Self::Jpeg => "image/jpeg",
            Self::Png => "image/png",
            Self::Mp4 => "video/mp4",
        }
    }

    fn get_extension(self) -> &'static str {
        match self {
            Self::Jpeg => "jpg",
            Self::Png => "png",
            Self::Mp4 => "mp4",
        }
    }
}

/// A stored file and its root-relative URLs.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MediaFile {
    pub key: String,
    pub url: String,
    /// Null for a video.
    pub thumbnail_url: Option<String>,
}
