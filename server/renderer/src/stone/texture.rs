//! Prepares a photo of stone for sampling: cropped, evenly lit and mipmapped.

use glam::{Vec2, Vec3A};
use image::RgbImage;
use serde::{Deserialize, Serialize};

use crate::RenderError;
use crate::color::{compute_luminance, decode_srgb, smoothstep};
use crate::error::{check_not_empty, check_range};
use crate::grid::Grid;
use crate::resize::resize_crop;

const MAX_TEXTURE_SIDE: f32 = 1024.0;
const MAX_ANISOTROPY: f32 = 6.0;
/// The long side of the grid on which the photo's lighting is estimated.
const LIGHTING_GRID_SIDE: usize = 32;

/// A part of an image, in fractions of its width and height from the top left corner.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct CropRectangle {
    pub x: f32,
    pub y: f32,
    pub width: f32,
    pub height: f32,
}

impl CropRectangle {
    pub const FULL: Self = Self {
        x: 0.0,
        y: 0.0,
        width: 1.0,
        height: 1.0,
    };

    fn validate(&self) -> Result<(), RenderError> {
        const MIN_SIDE: f32 = 0.001;
        /// Allows for rounding by the client.
        const MAX_END: f32 = 1.001;
        check_range("crop x", self.x, 0.0..=1.0 - MIN_SIDE)?;
        check_range("crop y", self.y, 0.0..=1.0 - MIN_SIDE)?;
        check_range("crop width", self.width, MIN_SIDE..=MAX_END - self.x)?;
        check_range("crop height", self.height, MIN_SIDE..=MAX_END - self.y)
    }
}

/// Linear albedo, with each mipmap level half the size of the one before.
pub struct StoneTexture {
    levels: Vec<Grid<Vec3A>>,
}

impl StoneTexture {
    pub fn new(photo: &RgbImage, crop: CropRectangle) -> Result<Self, RenderError> {
        check_not_empty("texture", photo.dimensions())?;
        crop.validate()?;
        let size = Vec2::new(
            photo.width() as f32 * crop.width,
            photo.height() as f32 * crop.height,
        );
        let size = (size * (MAX_TEXTURE_SIDE / size.max_element()).min(1.0))
            .round()
            .max(Vec2::ONE);
        let cropped = resize_crop(photo, crop, size.as_uvec2().into())?;
        let base_level = equalize_lighting(&Grid::from_image(&cropped, decode_srgb));
        let levels = std::iter::successors(Some(base_level), |level| {
            (level.values.len() > 1).then(|| level.halve_size())
        });
        Ok(Self {
            levels: levels.collect(),
        })
    }

    /// The size in texels.
    pub fn size(&self) -> Vec2 {
        self.levels[0].size()
    }

    pub fn get_mean_color(&self) -> Vec3A {
        self.levels[self.levels.len() - 1].values[0]
    }

    /// The anisotropically filtered mean over the parallelogram at `center` that is spanned by
    /// `footprint`. Both are in texels.
    pub fn sample_footprint(&self, center: Vec2, footprint: [Vec2; 2]) -> Vec3A {
        let lengths = footprint.map(Vec2::length);
        let major_index = usize::from(lengths[1] > lengths[0]);
        let (major_axis, major_length) = (footprint[major_index], lengths[major_index].max(1e-6));
        let minor_length = footprint[0].perp_dot(footprint[1]).abs() / major_length;
        let filter_width = minor_length.max(major_length / MAX_ANISOTROPY).max(1.0);
        let tap_count = (major_length / filter_width + 0.5).max(1.0) as u32;

        let last_index = self.levels.len() - 1;
        let level = filter_width.log2().min(last_index as f32);
        let fine_index = level as usize;
        // Blending only midway between two levels lets most pixels read a single one.
        let coarse_weight = smoothstep(0.3, 0.7, level - fine_index as f32);
        let mut sum = Vec3A::ZERO;
        for tap_index in 0..tap_count {
            let offset = (tap_index as f32 + 0.5) / tap_count as f32 - 0.5;
            let position = (center + major_axis * offset) / self.size();
            if coarse_weight < 1.0 {
                sum += self.levels[fine_index].sample(position) * (1.0 - coarse_weight);
            }
            if coarse_weight > 0.0 {
                sum += self.levels[fine_index + 1].sample(position) * coarse_weight;
            }
        }
        sum / tap_count as f32
    }
}

/// Divides out the slow change of brightness across the photo, which would repeat on each slab.
fn equalize_lighting(texture: &Grid<Vec3A>) -> Grid<Vec3A> {
    /// A blur underestimates a gradient at the borders, so the residual is estimated again.
    const ITERATION_COUNT: usize = 4;
    let mut luminance = texture.map(compute_luminance);
    while luminance.width.max(luminance.height) > LIGHTING_GRID_SIDE {
        luminance = luminance.halve_size();
    }
    let log_luminance = luminance.map(|value| (value + 0.005).ln());
    let radius = luminance.width.max(luminance.height) / 4;
    let mut lighting = luminance.map(|_| 0.0);
    for _ in 0..ITERATION_COUNT {
        let residual = log_luminance.map_cells(|x, y, value| value - lighting.get(x, y));
        lighting = residual
            .blur(radius)
            .map_cells(|x, y, value| value + lighting.get(x, y));
    }
    let mean = lighting.values.iter().sum::<f32>() / lighting.values.len() as f32;
    let gains = lighting.map(|value| (mean - value).exp().clamp(0.4, 2.5));
    texture.map_cells(|x, y, color| color * gains.sample(texture.normalize_position(x, y)))
}
