//! Image resizing.

use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x3;
use fast_image_resize::{FilterType, ResizeAlg, ResizeOptions, Resizer};
use image::RgbImage;

use crate::{CropRectangle, RenderError};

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
