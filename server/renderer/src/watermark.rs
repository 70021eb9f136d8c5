//! The "Preview · Shila" mark.

use image::imageops::{self, FilterType};
use image::{GrayImage, ImageFormat, Pixel, RgbImage};

use crate::RenderError;

const WATERMARK_PNG: &[u8] = include_bytes!("../assets/watermark.png");
/// The mark's width as a fraction of the geometric mean of the image's sides.
const WIDTH_FRACTION: f32 = 0.135;

/// Draws the mark on the floor, near the bottom right, so that the rest of the photo is
/// untouched. Where no part of the floor can hold it, it goes in the bottom right corner.
pub fn draw_watermark(preview: &mut RgbImage, mask: &GrayImage) -> Result<(), RenderError> {
    let artwork =
        image::load_from_memory_with_format(WATERMARK_PNG, ImageFormat::Png)?.into_rgba8();
    let width = ((preview.width() as f32 * preview.height() as f32).sqrt() * WIDTH_FRACTION) as u32;
    let height = width * artwork.height() / artwork.width();
    let margin = height / 2;
    if margin == 0 || width + margin > preview.width() || height + margin > preview.height() {
        return Ok(());
    }
    let corner = (
        preview.width() - width - margin,
        preview.height() - height - margin,
    );
    let is_on_floor = |&(left, top): &(u32, u32)| {
        (top..top + height).all(|y| (left..left + width).all(|x| mask.get_pixel(x, y).0[0] > 0))
    };
    let list_offsets = |last: u32| (margin..=last).rev().step_by(margin as usize);
    let (left, top) = list_offsets(corner.1)
        .flat_map(|top| list_offsets(corner.0).map(move |left| (left, top)))
        .find(is_on_floor)
        .unwrap_or(corner);

    let mark = imageops::resize(&artwork, width, height, FilterType::Triangle);
    for (x, y, mark_pixel) in mark.enumerate_pixels() {
        let pixel = preview.get_pixel_mut(left + x, top + y);
        let mut blended = pixel.to_rgba();
        blended.blend(mark_pixel);
        *pixel = blended.to_rgb();
    }
    Ok(())
}
