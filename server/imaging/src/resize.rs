use fast_image_resize::Resizer;
use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x3;
use image::RgbImage;

use crate::ImagingError;

/// Fits `image` within `max_long_side`, keeping its aspect ratio. Never enlarges.
pub fn scale_down(image: &RgbImage, max_long_side: u32) -> Result<RgbImage, ImagingError> {
    let scale = f64::from(max_long_side) / f64::from(image.width().max(image.height()));
    if scale >= 1.0 {
        return Ok(image.clone());
    }
    let scale_side = |side: u32| (f64::from(side) * scale).round().max(1.0) as u32;
    let (width, height) = (scale_side(image.width()), scale_side(image.height()));
    let mut scaled_image = RgbImage::new(width, height);
    // The typed views compile the resizer for one pixel type instead of all thirteen.
    let source = TypedImageRef::<U8x3>::from_buffer(image.width(), image.height(), image)?;
    let mut target = TypedImage::<U8x3>::from_buffer(width, height, &mut scaled_image)?;
    Resizer::new().resize_typed(&source, &mut target, None)?;
    Ok(scaled_image)
}
