//! Line segment detection by growing regions of equal gradient direction, after LSD.

use glam::{Vec2, Vec3A};

use crate::grid::Grid;

const MIN_GRADIENT: f32 = 0.012;
/// The cosine of 20 degrees, the largest deviation of a gradient from its region's.
const MIN_ALIGNMENT: f32 = 0.94;
const MIN_LENGTH: f32 = 16.0;
const MIN_ELONGATION: f32 = 7.0;
const MAX_SEGMENT_COUNT: usize = 400;

/// A straight edge, in grid cells.
pub struct Segment {
    pub center: Vec2,
    pub direction: Vec2,
    pub length: f32,
}

/// The longest straight luma edges of `colors`.
pub fn detect_segments(colors: &Grid<Vec3A>) -> Vec<Segment> {
    let gradients = colors.map_cells(|x, y, _| {
        let get_luma = |offset_x, offset_y| colors.get_offset(x, y, offset_x, offset_y).x;
        let mut gradient = Vec2::ZERO;
        for (offset, weight) in [(-1, 3.0), (0, 10.0), (1, 3.0)] {
            gradient.x += weight * (get_luma(1, offset) - get_luma(-1, offset));
            gradient.y += weight * (get_luma(offset, 1) - get_luma(offset, -1));
        }
        gradient / 32.0
    });
    let magnitudes = gradients.map(Vec2::length).values;
    let mut is_available: Vec<bool> = magnitudes
        .iter()
        .map(|&value| value > MIN_GRADIENT)
        .collect();
    let mut seeds: Vec<usize> = (0..magnitudes.len())
        .filter(|&index| is_available[index])
        .collect();
    seeds.sort_unstable_by(|&first, &second| magnitudes[second].total_cmp(&magnitudes[first]));

    let mut segments = Vec::new();
    for seed in seeds {
        if is_available[seed] {
            let region = grow_region(&gradients, seed, &mut is_available);
            segments.extend(fit_segment(&region, &magnitudes, gradients.width));
        }
    }
    segments.sort_unstable_by(|first, second| second.length.total_cmp(&first.length));
    segments.truncate(MAX_SEGMENT_COUNT);
    segments
}

fn grow_region(gradients: &Grid<Vec2>, seed: usize, is_available: &mut [bool]) -> Vec<usize> {
    let mut region = vec![seed];
    is_available[seed] = false;
    let mut gradient_sum = gradients.values[seed];
    let mut cursor = 0;
    while let Some(&index) = region.get(cursor) {
        cursor += 1;
        let normal = gradient_sum.normalize_or_zero();
        for neighbor in gradients.list_neighbors(index) {
            let gradient = gradients.values[neighbor];
            if is_available[neighbor] && gradient.dot(normal) > MIN_ALIGNMENT * gradient.length() {
                is_available[neighbor] = false;
                gradient_sum += gradient;
                region.push(neighbor);
            }
        }
    }
    region
}

/// The principal axis of `region`, if the region is long and thin.
fn fit_segment(region: &[usize], weights: &[f32], grid_width: usize) -> Option<Segment> {
    let points = region.iter().map(|&index| {
        let cell = Vec2::new((index % grid_width) as f32, (index / grid_width) as f32);
        (cell + 0.5, weights[index])
    });
    let total_weight: f32 = points.clone().map(|(_, weight)| weight).sum();
    let center = points
        .clone()
        .map(|(point, weight)| point * weight)
        .sum::<Vec2>()
        / total_weight;
    // Squaring an offset as a complex number doubles its angle, so opposite offsets add up.
    let (mut doubled_axis, mut total_variance) = (Vec2::ZERO, 0.0);
    for (point, weight) in points {
        let offset = point - center;
        doubled_axis += offset.rotate(offset) * (weight / total_weight);
        total_variance += offset.length_squared() * (weight / total_weight);
    }
    // A uniform bar of length L has variance L² / 12.
    let length = (6.0 * (total_variance + doubled_axis.length())).sqrt();
    let width = (6.0 * (total_variance - doubled_axis.length()).max(0.0)).sqrt();
    (length >= MIN_LENGTH && length >= MIN_ELONGATION * width).then(|| Segment {
        center,
        direction: Vec2::from_angle(doubled_axis.to_angle() / 2.0),
        length,
    })
}
