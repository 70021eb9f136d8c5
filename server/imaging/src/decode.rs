use std::io::Cursor;

use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Rgb, RgbImage};

use crate::ImagingError;
use crate::resize::scale_down;

const MAX_INPUT_PIXELS: u64 = 52_000_000;
const MAX_DECODED_BYTES: u64 = 4 * MAX_INPUT_PIXELS;
const MAX_LONG_SIDE: u32 = 2048;

/// Decodes a JPEG or PNG into upright, opaque pixels, at most 2048 on the long side.
pub fn decode_image(bytes: &[u8]) -> Result<RgbImage, ImagingError> {
    let reader = ImageReader::new(Cursor::new(bytes))
        .with_guessed_format()
        .map_err(|error| convert_decode_error(error.into()))?;
    let format = reader.format();
    let mut decoder = reader.into_decoder().map_err(convert_decode_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_INPUT_PIXELS
        || decoder.total_bytes() > MAX_DECODED_BYTES
    {
        return Err(ImagingError::DimensionsTooLarge);
    }
    if format == Some(ImageFormat::Jpeg) && !has_jpeg_end_marker(bytes) {
        return Err(ImagingError::Truncated);
    }
    let orientation = decoder.orientation().unwrap_or(Orientation::NoTransforms);
    let decoded_image = DynamicImage::from_decoder(decoder).map_err(convert_decode_error)?;

    let mut image =
        DynamicImage::from(scale_down(&flatten_on_white(decoded_image), MAX_LONG_SIDE)?);
    image.apply_orientation(orientation);
    Ok(image.into_rgb8())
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

fn convert_decode_error(error: ImageError) -> ImagingError {
    match error {
        ImageError::Limits(_) => ImagingError::DimensionsTooLarge,
        _ => ImagingError::Decoding(error),
    }
}
