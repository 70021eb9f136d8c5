//! The light on the new floor: the old floor's soft light and contact shadows, with ambient
//! occlusion where a pattern or a dark floor hides the real shadows.

use glam::Vec3A;

use super::occlusion::estimate_occlusion;
use super::retinex::decompose_floor;
use crate::camera::Projection;
use crate::color::{compute_luminance, find_quantile, smoothstep};
use crate::grid::Grid;

/// The largest shading value; 1 is the well-lit floor.
pub const SHADING_RANGE: f32 = 1.5;
/// The radius, in cells, of the open floor that a shadow is compared with.
const REFERENCE_RADIUS: usize = 28;
/// The log darkening at full occlusion, among dark and among bright surroundings.
const DARK_OCCLUSION_DEPTH: f32 = 1.9;
const BRIGHT_OCCLUSION_DEPTH: f32 = 0.6;
/// The exponent with which the floor follows the brightness of its surroundings.
const SURROUNDINGS_EXPONENT: f32 = 0.3;
/// The exponent with which a full shadow takes the colour of its surroundings.
const BOUNCE_EXPONENT: f32 = 0.35;

/// The relative irradiance of each cell. `radiance` is the linear room.
pub fn estimate_shading(
    radiance: &Grid<Vec3A>,
    floor: &Grid<f32>,
    projection: &Projection,
) -> Grid<Vec3A> {
    // Cells on the boundary mix the floor with its neighbours.
    let interior = floor.blur(1).map(|coverage| smoothstep(0.7, 0.9, coverage));
    let (decomposition, (occlusion, surroundings)) = rayon::join(
        || decompose_floor(radiance, &interior),
        || {
            (
                estimate_occlusion(floor, projection),
                measure_surroundings(radiance, floor),
            )
        },
    );
    let open_floor =
        interior.map_cells(|x, y, weight| weight * (1.0 - occlusion.get(x, y)).powi(8));
    let open_shading = decomposition
        .log_shading
        .blur_weighted(&open_floor, REFERENCE_RADIUS);
    let contact_shadows = find_contact_shadows(&decomposition.log_albedo, &open_floor, &occlusion)
        .blur_weighted(&interior, 1);

    let log_shading = decomposition.log_shading.map_cells(|x, y, soft_shading| {
        let measured = soft_shading - contact_shadows.get(x, y);
        let measured_depth = (open_shading.get(x, y) - measured).max(0.0);
        let log_brightness = compute_luminance(surroundings.get(x, y));
        let synthetic_depth = compute_occlusion_depth(occlusion.get(x, y), log_brightness);
        // The deeper of the two shadows dominates, so that a real shadow is not counted twice.
        let added_depth = measured_depth.hypot(synthetic_depth) - measured_depth;
        measured - added_depth + SURROUNDINGS_EXPONENT * log_brightness
    });

    let cells = log_shading.values.iter().zip(&floor.values);
    let mut floor_values: Vec<f32> = cells
        .filter(|cell| *cell.1 > 0.0)
        .map(|cell| *cell.0)
        .collect();
    let lit_level = find_quantile(&mut floor_values, 0.65).unwrap_or_default();
    log_shading.map_cells(|x, y, value| {
        let shading = compress_shading(value - lit_level);
        // Bounced light is a larger share of the light in a shadow.
        let bounce_exponent = (1.0 - shading).max(0.0) * BOUNCE_EXPONENT;
        let log_color = surroundings.get(x, y);
        let log_tint = (log_color - log_color.max_element()).max(Vec3A::NEG_ONE);
        (log_tint * bounce_exponent).exp() * shading
    })
}

fn compute_occlusion_depth(occlusion: f32, log_brightness: f32) -> f32 {
    let brightness = smoothstep(-2.5, -0.5, log_brightness);
    let full_depth =
        DARK_OCCLUSION_DEPTH + (BRIGHT_OCCLUSION_DEPTH - DARK_OCCLUSION_DEPTH) * brightness;
    full_depth * occlusion * occlusion.sqrt()
}

/// The log depth of the sharp shadows that remain in `log_albedo`: occluded cells that are
/// darker than the open floor around them, by more than that floor's own pattern varies.
fn find_contact_shadows(
    log_albedo: &Grid<f32>,
    open_floor: &Grid<f32>,
    occlusion: &Grid<f32>,
) -> Grid<f32> {
    const MAX_DEPTH: f32 = 1.5;
    let mean = log_albedo.blur_weighted(open_floor, REFERENCE_RADIUS);
    let darkening = mean.map_cells(|x, y, mean| mean - log_albedo.get(x, y));
    let variation = darkening
        .map(f32::abs)
        .blur_weighted(open_floor, REFERENCE_RADIUS);
    darkening.map_cells(|x, y, darkening| {
        let variation = variation.get(x, y);
        let confidence =
            smoothstep(0.0, 0.25, occlusion.get(x, y)) / (1.0 + (2.0 * variation).powi(2));
        confidence * (darkening - variation).clamp(0.0, MAX_DEPTH)
    })
}

/// The log colour of the nearby walls and furniture, whose bounced light reaches the floor.
fn measure_surroundings(radiance: &Grid<Vec3A>, floor: &Grid<f32>) -> Grid<Vec3A> {
    /// The weight of the distant mean, which takes over where nothing is near.
    const DISTANT_WEIGHT: f32 = 0.2;
    const BLACK_LEVEL: f32 = 0.02;
    let weights = floor.halve_size().map(|coverage| 1.0 - coverage);
    let log_color = radiance
        .halve_size()
        .map(|color| (color + BLACK_LEVEL).map(f32::ln));
    let distant = log_color.blur_weighted(&weights, 64);
    distant
        .map_cells(|x, y, distant| distant.lerp(log_color.get(x, y), weights.get(x, y)))
        .blur_weighted(&weights.map(|weight| weight + DISTANT_WEIGHT), 16)
        .resample(floor.width, floor.height)
}

/// Converts log shading to a factor, limiting highlights more than shadows.
fn compress_shading(log_shading: f32) -> f32 {
    let limit = if log_shading > 0.0 {
        SHADING_RANGE.ln()
    } else {
        2.4
    };
    (limit * (log_shading / limit).tanh()).exp()
}
