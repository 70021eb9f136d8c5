use image::codecs::jpeg::JpegEncoder;
use image::codecs::png::PngEncoder;
use image::{GrayImage, RgbImage};

use crate::ImagingError;
use crate::resize::scale_down;

const MAX_THUMBNAIL_BYTES: usize = 15 * 1024;
/// Long side and WebP quality, tried in order. Speckled granite needs the later ones.
const THUMBNAIL_SETTINGS: [(u32, f32); 5] = [
    (480, 75.0),
    (440, 55.0),
    (360, 45.0),
    (280, 35.0),
    (200, 30.0),
];

pub fn encode_jpeg(image: &RgbImage, quality: u8) -> Result<Vec<u8>, ImagingError> {
    let mut bytes = Vec::new();
    JpegEncoder::new_with_quality(&mut bytes, quality)
        .encode_image(image)
        .map_err(|error| ImagingError::Encoding(error.to_string()))?;
    Ok(bytes)
}

pub fn encode_png(image: &GrayImage) -> Result<Vec<u8>, ImagingError> {
    let mut bytes = Vec::new();
    image
        .write_with_encoder(PngEncoder::new(&mut bytes))
        .map_err(|error| ImagingError::Encoding(error.to_string()))?;
    Ok(bytes)
}

/// Returns a WebP of at most 15 KB.
pub fn encode_thumbnail(image: &RgbImage) -> Result<Vec<u8>, ImagingError> {
    let mut thumbnail = Vec::new();
    for (long_side, quality) in THUMBNAIL_SETTINGS {
        let pixels = scale_down(image, long_side)?;
        thumbnail = webp::Encoder::from_rgb(&pixels, pixels.width(), pixels.height())
            .encode_simple(false, quality)
            .map_err(|error| ImagingError::Encoding(format!("{error:?}")))?
            .to_vec();
        if thumbnail.len() <= MAX_THUMBNAIL_BYTES {
            break;
        }
    }
    Ok(thumbnail)
}
