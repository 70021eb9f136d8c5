//! Decodes untrusted images within limits and encodes the stored forms. These functions block.

use std::io::Cursor;

use anyhow::anyhow;
use fast_image_resize::Resizer;
use image::codecs::jpeg::JpegEncoder;
use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Rgb, RgbImage};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_INPUT_PIXELS: u64 = 52_000_000;
const MAX_DECODED_BYTES: u64 = 4 * MAX_INPUT_PIXELS;
const MAX_LONG_SIDE: u32 = 2048;
const JPEG_QUALITY: u8 = 85;
const MAX_THUMBNAIL_BYTES: usize = 15 * 1024;
/// Long side and WebP quality, tried in order. Speckled granite needs the later ones.
const THUMBNAIL_SETTINGS: [(u32, f32); 5] = [
    (480, 75.0),
    (440, 55.0),
    (360, 45.0),
    (280, 35.0),
    (200, 30.0),
];

/// The stored forms of an image. Neither has any metadata.
#[derive(Debug, Clone)]
pub struct EncodedImage {
    pub jpeg: Vec<u8>,
    /// WebP.
    pub thumbnail: Vec<u8>,
}

/// Decodes a JPEG or PNG into upright, opaque pixels, at most 2048 on the long side.
pub fn decode_image(bytes: &[u8]) -> ApiResult<RgbImage> {
    let reader = ImageReader::new(Cursor::new(bytes)).with_guessed_format()?;
    let format = reader.format();
    let mut decoder = reader.into_decoder().map_err(convert_decode_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_INPUT_PIXELS
        || decoder.total_bytes() > MAX_DECODED_BYTES
    {
        return Err(ErrorCode::ImageDimensionsTooLarge.into());
    }
    if format == Some(ImageFormat::Jpeg) && !has_jpeg_end_marker(bytes) {
        return Err(ErrorCode::ImageCorrupt.into());
    }
    let orientation = decoder.orientation().unwrap_or(Orientation::NoTransforms);
    let decoded_image = DynamicImage::from_decoder(decoder).map_err(convert_decode_error)?;

    let mut image =
        DynamicImage::from(scale_down(&flatten_on_white(decoded_image), MAX_LONG_SIDE)?);
    image.apply_orientation(orientation);
    Ok(image.into_rgb8())
}

pub fn encode_image(image: &RgbImage) -> ApiResult<EncodedImage> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY)
        .encode_image(image)
        .map_err(anyhow::Error::from)?;
    Ok(EncodedImage {
        jpeg,
        thumbnail: encode_thumbnail(image)?,
    })
}

fn encode_thumbnail(image: &RgbImage) -> anyhow::Result<Vec<u8>> {
    let mut thumbnail = Vec::new();
    for (long_side, quality) in THUMBNAIL_SETTINGS {
        let pixels = scale_down(image, long_side)?;
        thumbnail = webp::Encoder::from_rgb(&pixels, pixels.width(), pixels.height())
            .encode_simple(false, quality)
            .map_err(|error| anyhow!("WebP encoding failed: {error:?}"))?
            .to_vec();
        if thumbnail.len() <= MAX_THUMBNAIL_BYTES {
            break;
        }
    }
    Ok(thumbnail)
}

fn scale_down(image: &RgbImage, max_long_side: u32) -> anyhow::Result<RgbImage> {
    let scale = f64::from(max_long_side) / f64::from(image.width().max(image.height()));
    if scale >= 1.0 {
        return Ok(image.clone());
    }
    let scale_side = |side: u32| (f64::from(side) * scale).round().max(1.0) as u32;
    let mut scaled_image = RgbImage::new(scale_side(image.width()), scale_side(image.height()));
    Resizer::new().resize(image, &mut scaled_image, None)?;
    Ok(scaled_image)
}

fn flatten_on_white(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let image = image.into_rgba8();
    RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u16::from);
        Rgb([red, green, blue].map(|value| (255 - (255 - value) * alpha / 255) as u8))
    })
}

/// Detects truncation, which the JPEG decoder accepts by filling the missing rows with grey.
fn has_jpeg_end_marker(bytes: &[u8]) -> bool {
    const START_OF_SCAN: u8 = 0xDA;
    const END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];
    // The segments before the scan are skipped: an EXIF thumbnail has its own end marker.
    let mut offset = 2;
    while let Some(&[0xFF, marker, high_byte, low_byte]) = bytes.get(offset..offset + 4) {
        offset += match marker {
            START_OF_SCAN => break,
            0xFF => 1,
            _ => 2 + usize::from(u16::from_be_bytes([high_byte, low_byte])),
        };
    }
    let scan_bytes = bytes.get(offset..).unwrap_or_default();
    scan_bytes.windows(2).rev().any(|pair| pair == END_OF_IMAGE)
}

fn convert_decode_error(error: ImageError) -> ApiError {
    let code = match error {
        ImageError::Limits(_) => ErrorCode::ImageDimensionsTooLarge,
        _ => ErrorCode::ImageCorrupt,
    };
    ApiError::from(code).with_source(error)
}
