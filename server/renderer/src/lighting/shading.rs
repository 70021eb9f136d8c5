//! Separates the light and shadow on the old floor from its pattern.
//!
//! Indoor shadows are soft and colourless, whereas tiles, planks and rugs have sharp or coloured
//! edges. As in Retinex, the gradients of log luminance at such edges are discarded and the rest
//! are integrated. Beside and under furniture, darkness is taken as shadow even if it is sharp.

use glam::Vec3A;

use super::occlusion::estimate_occlusion;
use crate::camera::Projection;
use crate::color::{compute_luminance, find_quantile, smoothstep};
use crate::grid::Grid;

/// The largest shading value; 1 is the well-lit floor.
pub const SHADING_RANGE: f32 = 1.5;
/// Added before taking logarithms, so that noise in dark pixels is not amplified.
const BLACK_LEVEL: f32 = 0.004;
const CHROMA_BLACK_LEVEL: f32 = 0.02;
/// The excess log luminance over the local mean, and the change of log chromaticity per cell,
/// at which a gradient is as likely to be pattern as light.
const SHARPNESS_THRESHOLD: f32 = 0.07;
const COLOR_CHANGE_THRESHOLD: f32 = 0.04;
/// The log darkening at full occlusion, where the photo itself shows no shadow.
const OCCLUSION_DEPTH: f32 = 1.0;
/// The exponent with which the floor follows the brightness of its surroundings.
const SURROUNDINGS_EXPONENT: f32 = 0.2;

/// The relative irradiance of each cell. `radiance` is the linear room.
pub fn estimate_shading(
    radiance: &Grid<Vec3A>,
    floor: &Grid<f32>,
    projection: &Projection,
) -> Grid<f32> {
    // Cells on the boundary mix the floor with its neighbours.
    let interior = floor.blur(1).map(|coverage| smoothstep(0.7, 0.9, coverage));
    let features = filter_median(&radiance.map(compute_features), &interior);
    let (coarse_features, coarse_interior) = (features.halve_size(), interior.halve_size());
    let plainness = measure_plainness(&coarse_features, &coarse_interior);
    let log_luminance = coarse_features.map(|value| value.x);
    let soft_shading = integrate_gradients(&log_luminance, &plainness, &coarse_interior)
        .blur_weighted(&coarse_interior, 1)
        .resample(floor.width, floor.height);

    let occlusion = estimate_occlusion(floor, projection);
    let log_albedo = features.map_cells(|x, y, value| value.x - soft_shading.get(x, y));
    let contact_shadows = find_contact_shadows(&log_albedo, &interior, &occlusion);
    let surroundings = measure_surroundings(radiance, floor);
    let log_shading = soft_shading.map_cells(|x, y, value| {
        let synthetic_shadow = OCCLUSION_DEPTH * occlusion.get(x, y).powf(1.5);
        let shadow = contact_shadows.get(x, y).hypot(synthetic_shadow);
        value - shadow + SURROUNDINGS_EXPONENT * surroundings.sample(floor.normalize_position(x, y))
    });

    let cells = log_shading.values.iter().zip(&floor.values);
    let mut floor_values: Vec<f32> = cells
        .filter(|cell| *cell.1 > 0.0)
        .map(|cell| *cell.0)
        .collect();
    let lit_level = find_quantile(&mut floor_values, 0.7).unwrap_or_default();
    log_shading.map(|value| compress_shading(value - lit_level))
}

/// Log luminance and two log chromaticities.
fn compute_features(color: Vec3A) -> Vec3A {
    let log_luminance = (compute_luminance(color) + BLACK_LEVEL).ln();
    let color = color + CHROMA_BLACK_LEVEL;
    Vec3A::new(
        log_luminance,
        (color.x / color.y).ln(),
        (color.z / color.y).ln(),
    )
}

/// Replaces the log luminance by its median over nearby floor, which erases joints and grain,
/// and extends the floor's features a few cells past its boundary.
fn filter_median(features: &Grid<Vec3A>, interior: &Grid<f32>) -> Grid<Vec3A> {
    const RADIUS: isize = 3;
    const WINDOW_SIZE: usize = (2 * RADIUS as usize + 1).pow(2);
    let smoothed = features.blur_weighted(interior, 2);
    smoothed.map_cells(|x, y, value| {
        if interior.get(x, y) == 0.0 {
            return value;
        }
        let (mut window, mut count) = ([0.0; WINDOW_SIZE], 0);
        for offset_y in -RADIUS..=RADIUS {
            for offset_x in -RADIUS..=RADIUS {
                window[count] = features.get_offset(x, y, offset_x, offset_y).x;
                count += usize::from(interior.get_offset(x, y, offset_x, offset_y) > 0.5);
            }
        }
        value.with_x(find_quantile(&mut window[..count], 0.5).unwrap_or(value.x))
    })
}

/// How much of each cell's gradient is light: 1 on a plain floor, 0 at a pattern's edge.
fn measure_plainness(features: &Grid<Vec3A>, interior: &Grid<f32>) -> Grid<f32> {
    /// A shadow is slightly coloured too, in proportion to its depth.
    const SHADOW_COLOR_RATIO: f32 = 0.12;
    let smoothed = features.blur_weighted(interior, 1);
    let edge_energy = features.map_cells(|x, y, value| {
        let get_value = |offset_x, offset_y| features.get_offset(x, y, offset_x, offset_y);
        let gradient =
            (get_value(1, 0) - get_value(-1, 0)).abs() + (get_value(0, 1) - get_value(0, -1)).abs();
        let sharpness = (value.x - smoothed.get(x, y).x) / SHARPNESS_THRESHOLD;
        let color_change = (gradient.y + gradient.z) / 2.0 - SHADOW_COLOR_RATIO * gradient.x;
        (sharpness.powi(2) + (color_change.max(0.0) / COLOR_CHANGE_THRESHOLD).powi(2)).min(16.0)
    });
    // Every contact shadow is sharp, so only the open floor tells whether a region is patterned.
    let open_floor = interior
        .blur(2)
        .map(|coverage| smoothstep(0.8, 1.0, coverage));
    let regional_energy = edge_energy
        .map(|energy| energy.min(2.0))
        .blur_weighted(&open_floor, 8);
    edge_energy
        .blur_weighted(interior, 1)
        .map_cells(|x, y, energy| 1.0 / (1.0 + (energy + 2.0 * regional_energy.get(x, y)).powi(2)))
}

/// Solves the screened Poisson equation by successive over-relaxation. The solution has the
/// plain share of each gradient, and tends to a damped blur of the luminance at large scales.
fn integrate_gradients(
    log_luminance: &Grid<f32>,
    plainness: &Grid<f32>,
    interior: &Grid<f32>,
) -> Grid<f32> {
    const ITERATION_COUNT: usize = 100;
    const OVER_RELAXATION: f32 = 1.85;
    const SCREENING: f32 = 0.002;
    const BASE_DAMPING: f32 = 0.4;
    let base = log_luminance
        .blur_weighted(interior, 24)
        .map(|value| value * BASE_DAMPING);
    let mut equations = Vec::new();
    for index in (0..base.values.len()).filter(|&index| interior.values[index] > 0.0) {
        let (mut constant, mut neighbors) = (SCREENING * base.values[index], Vec::new());
        for neighbor in base
            .list_neighbors(index)
            .filter(|&other| interior.values[other] > 0.0)
        {
            let gradient = log_luminance.values[index] - log_luminance.values[neighbor];
            constant += gradient * plainness.values[index].min(plainness.values[neighbor]);
            neighbors.push(neighbor);
        }
        let step_size = OVER_RELAXATION / (SCREENING + neighbors.len() as f32);
        equations.push((index, constant, neighbors, step_size));
    }
    let mut solution = base;
    for _ in 0..ITERATION_COUNT {
        for (index, constant, neighbors, step_size) in &equations {
            let sum: f32 = neighbors
                .iter()
                .map(|&neighbor| solution.values[neighbor])
                .sum();
            let value = &mut solution.values[*index];
            *value += step_size * (constant + sum) - OVER_RELAXATION * *value;
        }
    }
    solution
}

/// The log depth of the shadows that the integration left in `log_albedo`: occluded cells that
/// are darker than the open floor around them, by more than that floor's own pattern varies.
fn find_contact_shadows(
    log_albedo: &Grid<f32>,
    interior: &Grid<f32>,
    occlusion: &Grid<f32>,
) -> Grid<f32> {
    const RADIUS: usize = 28;
    let open_floor =
        interior.map_cells(|x, y, weight| weight * (1.0 - occlusion.get(x, y)).powi(4));
    let mean = log_albedo.blur_weighted(&open_floor, RADIUS);
    let darkening = mean.map_cells(|x, y, mean| mean - log_albedo.get(x, y));
    let variation = darkening.map(f32::abs).blur_weighted(&open_floor, RADIUS);
    let shadows = darkening.map_cells(|x, y, darkening| {
        let variation = variation.get(x, y);
        let confidence =
            smoothstep(0.0, 0.4, occlusion.get(x, y)) / (1.0 + (2.0 * variation).powi(2));
        confidence * (darkening - variation).clamp(0.0, 1.5)
    });
    shadows.blur_weighted(interior, 2)
}

/// The log luminance of the nearby walls and furniture: a floor is dim in a dim corner.
fn measure_surroundings(radiance: &Grid<Vec3A>, floor: &Grid<f32>) -> Grid<f32> {
    let weights = floor.halve_size().map(|coverage| 1.0 - coverage);
    let log_luminance = radiance
        .halve_size()
        .map(|color| (compute_luminance(color) + 0.02).ln());
    let distant = log_luminance.blur_weighted(&weights, 64);
    // Where nothing is near, the distant mean takes over.
    let filled = log_luminance.map_cells(|x, y, value| {
        distant.get(x, y) + weights.get(x, y) * (value - distant.get(x, y))
    });
    filled.blur_weighted(&weights.map(|weight| weight + 0.2), 16)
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
