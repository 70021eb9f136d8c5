//! The colour and level of the room's light.

use glam::Vec3A;

use crate::color::{compute_luminance, find_quantile};
use crate::grid::Grid;

/// The luminance of a white floor, from the dimmest room to the brightest. The eye adapts to a
/// dim room, so white stone rendered at the measured level would look grey.
const MIN_LEVEL: f32 = 0.58;
const MAX_LEVEL: f32 = 1.0;
/// The share of the measured colour cast that is applied; some of it is paint, not light.
const CAST_STRENGTH: f32 = 0.5;

/// The linear colour of a white surface on the well-lit floor. `radiance` is the linear room.
pub fn estimate_illuminant(radiance: &Grid<Vec3A>, floor: &Grid<f32>) -> Vec3A {
    // Clipped pixels are windows and lamps, not lit surfaces.
    let surfaces: Vec<Vec3A> = radiance
        .values
        .iter()
        .zip(&floor.values)
        .filter(|&(color, &coverage)| coverage < 0.5 && color.min_element() < 0.9)
        .map(|(&color, _)| color)
        .collect();
    let mut luminances: Vec<f32> = surfaces
        .iter()
        .map(|&color| compute_luminance(color))
        .collect();
    let bright_luminance = find_quantile(&mut luminances, 0.85).unwrap_or(MAX_LEVEL);

    // Bright surfaces of low saturation are the most likely to be white.
    let weighted_sum: Vec3A = surfaces
        .iter()
        .map(|&color| color * color.min_element().powi(2) / (color.max_element() + 1e-3))
        .sum();
    let white = weighted_sum + 1e-3;
    let cast = (white / white.max_element())
        .max(Vec3A::splat(0.4))
        .powf(CAST_STRENGTH);
    cast * (0.45 + bright_luminance).clamp(MIN_LEVEL, MAX_LEVEL)
}
