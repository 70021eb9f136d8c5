use image::{Rgb, RgbImage, imageops};

use crate::ImagingError;
use crate::resize::scale_down;

const COLUMN_COUNT: u32 = 2;
const TILE_LONG_SIDE: u32 = 1000;
const GAP: u32 = 12;

/// Lays out `images` on white, left to right in two columns of equal cells.
pub fn compose_collage(images: &[RgbImage]) -> Result<RgbImage, ImagingError> {
    let tiles: Vec<RgbImage> = images
        .iter()
        .map(|image| scale_down(image, TILE_LONG_SIDE))
        .collect::<Result<_, _>>()?;
    let cell_width = tiles.iter().map(RgbImage::width).max().unwrap_or(0) + GAP;
    let cell_height = tiles.iter().map(RgbImage::height).max().unwrap_or(0) + GAP;
    let row_count = (tiles.len() as u32).div_ceil(COLUMN_COUNT);
    let mut collage = RgbImage::from_pixel(
        GAP + COLUMN_COUNT * cell_width,
        GAP + row_count * cell_height,
        Rgb([255; 3]),
    );
    for (index, tile) in (0..).zip(&tiles) {
        let x = GAP + index % COLUMN_COUNT * cell_width;
        let y = GAP + index / COLUMN_COUNT * cell_height;
        imageops::replace(&mut collage, tile, x.into(), y.into());
    }
    Ok(collage)
}
