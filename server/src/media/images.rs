//! The stored forms of an image. These functions block.

use image::RgbImage;
use shila_imaging::ImagingError;
pub use shila_imaging::decode_image;

use crate::error::{ApiError, ApiResult, ErrorCode};

const JPEG_QUALITY: u8 = 85;

/// Neither form has any metadata.
#[derive(Debug, Clone)]
pub struct EncodedImage {
    pub jpeg: Vec<u8>,
    /// WebP.
    pub thumbnail: Vec<u8>,
}

pub fn encode_image(image: &RgbImage) -> ApiResult<EncodedImage> {
    Ok(EncodedImage {
        jpeg: shila_imaging::encode_jpeg(image, JPEG_QUALITY)?,
        thumbnail: shila_imaging::encode_thumbnail(image)?,
    })
}

impl From<ImagingError> for ApiError {
    fn from(error: ImagingError) -> Self {
        let code = match error {
            ImagingError::DimensionsTooLarge => ErrorCode::ImageDimensionsTooLarge,
            ImagingError::Truncated | ImagingError::Decoding(_) => ErrorCode::ImageCorrupt,
            _ => ErrorCode::InternalError,
        };
        Self::from(code).with_source(error)
    }
}
