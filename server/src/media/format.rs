//! Identifies an upload by its first bytes. Its name and declared content type are ignored.

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Enough for every signature that `infer` matches in an image or video.
pub const HEADER_BYTES: usize = 512;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum UploadKind {
    Image,
    Video,
}

impl UploadKind {
    pub fn from_header(header: &[u8]) -> ApiResult<Self> {
        match infer::get(header).map(|file_type| file_type.extension()) {
            Some("jpg" | "png") => Ok(Self::Image),
            Some("mp4" | "m4v") => Ok(Self::Video),
            Some("heif") => Err(create_format_error("heic")),
            Some(extension) => Err(create_format_error(extension)),
            None => Err(ErrorCode::FormatUnsupported.into()),
        }
    }

    pub fn check_size(self, byte_count: usize) -> ApiResult<()> {
        let (max_mebibytes, error_code) = match self {
            Self::Image => (10, ErrorCode::ImageTooLarge),
            Self::Video => (100, ErrorCode::VideoTooLarge),
        };
        if byte_count > max_mebibytes * 1024 * 1024 {
            return Err(error_code.into());
        }
        Ok(())
    }
}

fn create_format_error(extension: &str) -> ApiError {
    ApiError::from(ErrorCode::FormatUnsupported)
        .with_field("file", &format!("format_{extension}"))
        .with_message(format!(
            "This file is in {} format. Use a JPEG or PNG photo, or an MP4 video.",
            extension.to_uppercase()
        ))
}
