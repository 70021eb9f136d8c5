//! Decoding, encoding and resizing, behind non-generic functions so that they are compiled once.

use std::io::Cursor;

use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x3;
use fast_image_resize::{FilterType, ResizeAlg, ResizeOptions, Resizer};
use image::codecs::{jpeg::JpegEncoder, png::PngEncoder};
use image::{
    DynamicImage, GrayImage, ImageDecoder, ImageError, ImageReader, Limits, Rgb, RgbImage,
};

use crate::{CropRectangle, RenderError};

const MAX_IMAGE_SIDE: u32 = 8192;
const JPEG_QUALITY: u8 = 90;

/// Decodes a JPEG or PNG of at most 8192 pixels a side, applies its EXIF orientation and
/// composites any transparency over white.
pub fn decode_image(bytes: &[u8]) -> Result<RgbImage, RenderError> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_IMAGE_SIDE);
    limits.max_image_height = Some(MAX_IMAGE_SIDE);
    let mut reader = ImageReader::new(Cursor::new(bytes))
        .with_guessed_format()
        .map_err(ImageError::IoError)?;
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok(composite_over_white(image))
}

pub fn encode_jpeg(image: &RgbImage) -> Result<Vec<u8>, RenderError> {
    let mut bytes = Vec::new();
    image.write_with_encoder(JpegEncoder::new_with_quality(&mut bytes, JPEG_QUALITY))?;
    Ok(bytes)
}

pub fn encode_png(mask: &GrayImage) -> Result<Vec<u8>, RenderError> {
    let mut bytes = Vec::new();
    mask.write_with_encoder(PngEncoder::new(&mut bytes))?;
    Ok(bytes)
}

pub(crate) fn encode_color_png(image: &RgbImage) -> Result<Vec<u8>, RenderError> {
    let mut bytes = Vec::new();
    image.write_with_encoder(PngEncoder::new(&mut bytes))?;
    Ok(bytes)
}

fn composite_over_white(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let image = image.into_rgba8();
    RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u32::from);
        Rgb([red, green, blue].map(|channel| (255 - (255 - channel) * alpha / 255) as u8))
    })
}

/// Stretches the `crop` of `image` to `width` by `height` pixels, with antialiasing.
pub(crate) fn resize_crop(
    image: &RgbImage,
    crop: CropRectangle,
    (width, height): (u32, u32),
) -> Result<RgbImage, RenderError> {
    let describe_error = |error| RenderError::InvalidParameter(format!("image buffer: {error}"));
    let (source_width, source_height) = (f64::from(image.width()), f64::from(image.height()));
    let left = f64::from(crop.x) * source_width;
    let top = f64::from(crop.y) * source_height;
    let options = ResizeOptions::new()
        .resize_alg(ResizeAlg::Convolution(FilterType::CatmullRom))
        .crop(
            left,
            top,
            (f64::from(crop.width) * source_width).min(source_width - left),
            (f64::from(crop.height) * source_height).min(source_height - top),
        );
    let source = TypedImageRef::<U8x3>::from_buffer(image.width(), image.height(), image)
        .map_err(describe_error)?;
    let mut resized = RgbImage::new(width, height);
    let mut target =
        TypedImage::<U8x3>::from_buffer(width, height, &mut resized).map_err(describe_error)?;
    Resizer::new().resize_typed(&source, &mut target, &options)?;
    Ok(resized)
}

/// Resizes `image` to about `pixel_count` pixels, keeping its aspect ratio.
pub(crate) fn resize_to_area(image: &RgbImage, pixel_count: f32) -> Result<RgbImage, RenderError> {
    let (width, height) = (image.width() as f32, image.height() as f32);
    let scale = (pixel_count / (width * height)).sqrt();
    let [width, height] = [width, height].map(|side| (side * scale).round().max(1.0) as u32);
    resize_crop(image, CropRectangle::FULL, (width, height))
}

pub(crate) fn check_not_empty(name: &str, size: (u32, u32)) -> Result<(), RenderError> {
    if size.0 == 0 || size.1 == 0 {
        return Err(RenderError::InvalidParameter(format!(
            "{name} size is {size:?}, expected at least one pixel"
        )));
    }
    Ok(())
}
