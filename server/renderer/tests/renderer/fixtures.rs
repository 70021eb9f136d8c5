//! A ray-traced empty room whose floor and camera are known.

use glam::{Mat3, Vec2, Vec3};
use image::{Luma, Rgb};
use shila_renderer::{
    FloorSource, GrayImage, RenderOptions, RgbImage, RoomAnalysis, Stroke, StrokeMode,
    analyze_room, render_preview,
};

pub const FOCAL_LENGTH: f32 = 0.7;
pub const YAW: f32 = 0.3;
pub const PITCH: f32 = 0.2;
pub const WHITE_STONE: [u8; 3] = [235, 235, 235];
pub const BLACK_STONE: [u8; 3] = [20, 20, 20];
const CARPET: Vec3 = Vec3::new(150.0, 110.0, 80.0);
/// The room's corners relative to the camera: right, down and forward in metres.
const NEAR_CORNER: Vec3 = Vec3::new(-1.5, -1.3, -1.0);
const FAR_CORNER: Vec3 = Vec3::new(3.0, 1.4, 5.0);

pub struct Room {
    pub photo: RgbImage,
    pub mask: GrayImage,
}

impl Room {
    pub fn with_carpet() -> Self {
        Self::with_floor(|_| CARPET)
    }

    /// A 640 by 480 room; `floor_color` maps a floor point in metres to sRGB levels.
    pub fn with_floor(floor_color: impl Fn(Vec2) -> Vec3) -> Self {
        const SUBPIXELS: [(f32, f32); 4] = [
            (0.375, 0.125),
            (0.875, 0.375),
            (0.125, 0.625),
            (0.625, 0.875),
        ];
        let photo = RgbImage::from_fn(640, 480, |x, y| {
            let colors = SUBPIXELS.map(|(offset_x, offset_y)| {
                let point = trace_pixel(x as f32 + offset_x, y as f32 + offset_y);
                if is_floor(point) {
                    floor_color(Vec2::new(point.x, point.z))
                } else {
                    compute_wall_color(point)
                }
            });
            Rgb((colors.iter().sum::<Vec3>() / 4.0).as_u8vec3().into())
        });
        let mask = GrayImage::from_fn(640, 480, |x, y| {
            Luma([255 * u8::from(is_floor(trace_pixel(x as f32 + 0.5, y as f32 + 0.5)))])
        });
        Self { photo, mask }
    }

    pub fn analyze(&self) -> RoomAnalysis {
        let source = FloorSource::Known {
            mask: &self.mask,
            camera: None,
        };
        analyze_room(&self.photo, source, &[]).unwrap()
    }

    pub fn render(&self, texture: &RgbImage, options: RenderOptions) -> RgbImage {
        render_preview(&self.analyze(), &self.photo, texture, &options).unwrap()
    }
}

fn trace_pixel(x: f32, y: f32) -> Vec3 {
    let ray = Mat3::from_rotation_y(YAW)
        * Mat3::from_rotation_x(-PITCH)
        * Vec3::new(x - 320.0, y - 240.0, FOCAL_LENGTH * 640.0);
    ray * (NEAR_CORNER / ray).max(FAR_CORNER / ray).min_element()
}

fn is_floor(point: Vec3) -> bool {
    point.y > FAR_CORNER.y - 1e-4
}

/// Pale walls with dark panel lines, and a bright window low in the far wall.
fn compute_wall_color(point: Vec3) -> Vec3 {
    let is_far_wall = point.z > FAR_CORNER.z - 1e-4;
    let along_wall = if is_far_wall { point.x } else { point.z };
    if is_far_wall && (1.0..2.0).contains(&point.x) && point.y > -0.5 {
        Vec3::splat(255.0)
    } else if along_wall.rem_euclid(1.0) < 0.04 || point.y.rem_euclid(0.9) < 0.04 {
        Vec3::splat(90.0)
    } else {
        Vec3::splat(190.0)
    }
}

pub fn create_stone(color: [u8; 3]) -> RgbImage {
    RgbImage::from_pixel(64, 64, Rgb(color))
}

pub fn create_stroke(mode: StrokeMode, points: &[[f32; 2]]) -> Stroke {
    Stroke {
        mode,
        radius: 0.02,
        points: points.to_vec(),
    }
}

/// The mean level of the 16 by 16 pixels whose top left corner is (`left`, `top`).
pub fn measure_level(image: &RgbImage, left: u32, top: u32) -> f32 {
    let patch = image::imageops::crop_imm(image, left, top, 16, 16).to_image();
    patch.iter().map(|&level| f32::from(level)).sum::<f32>() / patch.len() as f32
}

/// The difference between the brightest and darkest patch along a row of open floor.
pub fn measure_floor_contrast(image: &RgbImage) -> f32 {
    let levels: Vec<f32> = (160..480)
        .step_by(16)
        .map(|left| measure_level(image, left, 400))
        .collect();
    levels.iter().copied().fold(f32::MIN, f32::max)
        - levels.iter().copied().fold(f32::MAX, f32::min)
}
