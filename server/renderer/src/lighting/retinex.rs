//! Separates soft light on the old floor from its pattern.
//!
//! Indoor shadows are soft and colourless, whereas tiles, planks and rugs have sharp or coloured
//! edges. The gradients of log luminance at such edges are discarded and the rest are integrated.

use glam::Vec3A;

use crate::color::{compute_luminance, find_quantile, smoothstep};
use crate::grid::Grid;

/// Added before taking logarithms, so that noise in dark pixels is not amplified.
const BLACK_LEVEL: f32 = 0.004;
const CHROMA_BLACK_LEVEL: f32 = 0.02;
/// The excess log luminance over the local mean, and the change of log chromaticity per cell,
/// at which a gradient is as likely to be pattern as light.
const SHARPNESS_THRESHOLD: f32 = 0.07;
const COLOR_CHANGE_THRESHOLD: f32 = 0.04;

/// The floor's log luminance is the sum of these two.
pub struct Decomposition {
    pub log_shading: Grid<f32>,
    pub log_albedo: Grid<f32>,
}

/// `radiance` is the linear room, and `interior` is 1 on cells that hold nothing but floor.
pub fn decompose_floor(radiance: &Grid<Vec3A>, interior: &Grid<f32>) -> Decomposition {
    let features = filter_median(&radiance.map(compute_features), interior);
    let (coarse_features, coarse_interior) = (features.halve_size(), interior.halve_size());
    let plainness = measure_plainness(&coarse_features, &coarse_interior);
    let log_luminance = coarse_features.map(|value| value.x);
    let log_shading = integrate_gradients(&log_luminance, &plainness, &coarse_interior)
        .blur_weighted(&coarse_interior, 1)
        .resample(interior.width, interior.height);
    let log_albedo = features.map_cells(|x, y, value| value.x - log_shading.get(x, y));
    Decomposition {
        log_shading,
        log_albedo,
    }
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
