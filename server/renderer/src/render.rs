//! Lays and lights the stone, and composites it over the room.

use glam::{Vec2, Vec3A};
use image::{Rgb, RgbImage};
use rayon::prelude::*;
use serde::{Deserialize, Serialize};

use crate::camera::Projection;
use crate::color::{decode_srgb, encode_srgb};
use crate::error::check_range;
use crate::grid::Grid;
use crate::lighting::{REFLECTION_RANGE, SHADING_RANGE};
use crate::stone::{SlabLayout, StoneTexture};
use crate::watermark::draw_watermark;
use crate::{CropRectangle, RenderError, RoomAnalysis};

/// The share of light that polished stone reflects when seen from straight above.
const NORMAL_REFLECTANCE: f32 = 0.045;
const MAX_REFLECTANCE: f32 = 0.25;
/// Linear values above this roll off smoothly, so that sunlit white stone keeps its veins.
const HIGHLIGHT_KNEE: f32 = 0.8;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Finish {
    Polished,
    Matte,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct RenderOptions {
    /// The part of the texture photo that shows the stone.
    pub texture_crop: CropRectangle,
    /// 50 to 5000. At a rotation of 0 the length runs across the room.
    pub slab_length_mm: f32,
    /// 50 to 5000.
    pub slab_width_mm: f32,
    /// -360 to 360, relative to the walls.
    pub rotation_degrees: f32,
    pub finish: Finish,
}

impl Default for RenderOptions {
    /// Polished slabs of 4 by 2 feet, parallel to the walls.
    fn default() -> Self {
        Self {
            texture_crop: CropRectangle::FULL,
            slab_length_mm: 1200.0,
            slab_width_mm: 600.0,
            rotation_degrees: 0.0,
            finish: Finish::Polished,
        }
    }
}

/// Returns `room` with its floor in the stone of `texture`, and a small watermark.
/// `analysis` must come from the same `room`. Pixels outside its mask are copied unchanged.
pub fn render_preview(
    analysis: &RoomAnalysis,
    room: &RgbImage,
    texture: &RgbImage,
    options: &RenderOptions,
) -> Result<RgbImage, RenderError> {
    if room.dimensions() != analysis.mask.dimensions() {
        return Err(RenderError::InvalidParameter(format!(
            "room size is {:?}, expected the analysed size {:?}",
            room.dimensions(),
            analysis.mask.dimensions()
        )));
    }
    let shader = FloorShader::new(analysis, texture, options)?;
    let mut preview = room.clone();
    let width = room.width() as usize;
    let rows = preview
        .par_chunks_mut(3 * width)
        .zip(analysis.mask.par_chunks(width));
    rows.enumerate().for_each(|(y, (row, mask_row))| {
        for (x, (pixel, &level)) in row.as_chunks_mut().0.iter_mut().zip(mask_row).enumerate() {
            *pixel = match level {
                0 => continue,
                255 => encode_srgb(shader.shade_pixel(x, y)).0,
                _ => {
                    let coverage = f32::from(level) / 255.0;
                    encode_srgb(decode_srgb(Rgb(*pixel)).lerp(shader.shade_pixel(x, y), coverage)).0
                }
            };
        }
    });
    draw_watermark(&mut preview, &analysis.mask)?;
    Ok(preview)
}

struct FloorShader {
    /// The size of one pixel in normalised coordinates.
    pixel_size: Vec2,
    projection: Projection,
    slabs: SlabLayout,
    illuminant: Vec3A,
    shading: Grid<Vec3A>,
    /// Absent for a matte finish.
    reflection: Option<Grid<Vec3A>>,
}

impl FloorShader {
    fn new(
        analysis: &RoomAnalysis,
        texture: &RgbImage,
        options: &RenderOptions,
    ) -> Result<Self, RenderError> {
        check_range("slab_length_mm", options.slab_length_mm, 50.0..=5000.0)?;
        check_range("slab_width_mm", options.slab_width_mm, 50.0..=5000.0)?;
        check_range("rotation_degrees", options.rotation_degrees, -360.0..=360.0)?;
        let image_size = glam::UVec2::from(analysis.mask.dimensions()).as_vec2();
        Ok(Self {
            pixel_size: image_size.recip(),
            projection: analysis.camera.create_projection(image_size),
            slabs: SlabLayout::new(
                StoneTexture::new(texture, options.texture_crop)?,
                Vec2::new(options.slab_length_mm, options.slab_width_mm) / 1000.0,
                options.rotation_degrees.to_radians(),
            ),
            illuminant: analysis.illuminant,
            shading: Grid::from_image(&analysis.shading, |pixel| {
                decode_srgb(pixel) * SHADING_RANGE
            }),
            reflection: (options.finish == Finish::Polished).then(|| {
                Grid::from_image(&analysis.reflection, |pixel| {
                    decode_srgb(pixel) * REFLECTION_RANGE
                })
            }),
        })
    }

    /// The linear colour of the new floor at a pixel.
    fn shade_pixel(&self, x: usize, y: usize) -> Vec3A {
        let position = (Vec2::new(x as f32, y as f32) + 0.5) * self.pixel_size;
        let floor_point = self.projection.intersect_floor(position);
        let footprint = Vec2::AXES.map(|axis| {
            self.projection
                .intersect_floor(position + axis * self.pixel_size)
                - floor_point
        });
        let albedo = self.slabs.sample_albedo(floor_point, footprint);
        let shading = self.shading.sample(position);
        let mut color = albedo * self.illuminant * shading;
        if let Some(reflection) = &self.reflection {
            let reflectance = compute_reflectance(self.projection.cast_ray(position).y);
            // What shades the floor, such as a table above it, also blocks its view of the room.
            let visibility = shading.max_element().min(1.0).powi(2);
            color = color.lerp(reflection.sample(position) * visibility, reflectance);
        }
        compress_highlights(color)
    }
}

/// Schlick's approximation of Fresnel reflectance, limited at grazing angles.
fn compute_reflectance(view_cosine: f32) -> f32 {
    let grazing_share = (1.0 - view_cosine).powi(5);
    (NORMAL_REFLECTANCE + (1.0 - NORMAL_REFLECTANCE) * grazing_share).min(MAX_REFLECTANCE)
}

fn compress_highlights(color: Vec3A) -> Vec3A {
    let excess = (color - HIGHLIGHT_KNEE).max(Vec3A::ZERO);
    color - excess + excess / (1.0 + excess / (1.0 - HIGHLIGHT_KNEE))
}
