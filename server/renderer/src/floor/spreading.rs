//! Spreads each stroke along similar colour, so that a tap corrects a whole rug or cabinet.

use std::cmp::Reverse;
use std::collections::BinaryHeap;

use glam::Vec3A;

use super::{Stroke, StrokeMode, paint_strokes};
use crate::color::{find_quantile, smoothstep};
use crate::grid::Grid;

/// How far a stroke spreads over a uniform colour, as fractions of the image's long side.
#[derive(Clone, Copy)]
struct Reach {
    upward: f32,
    elsewhere: f32,
}

const CORRECTION_REACH: Reach = Reach {
    upward: 0.12,
    elsewhere: 0.18,
};
/// For strokes that are the only evidence of the floor. Upwards is where the walls are.
const MARKING_REACH: Reach = Reach {
    upward: 0.4,
    elsewhere: 2.0,
};
/// Distances from the stroke's colours at which spreading begins to slow, and stops.
const SIMILAR_DISTANCE: f32 = 0.04;
const DISSIMILAR_DISTANCE: f32 = 0.25;
/// The total contrast of crossed edges that stops the spreading.
const BARRIER_CONTRAST: f32 = 0.04;
/// Contrast between neighbouring cells below this is shading or noise.
const MIN_EDGE_CONTRAST: f32 = 0.005;
const PALETTE_SIZE: usize = 24;

/// Applies each stroke to the surrounding cells that resemble those under its centre line.
pub fn spread_strokes(probability: &mut Grid<f32>, colors: &Grid<Vec3A>, strokes: &[Stroke]) {
    if strokes.is_empty() {
        return;
    }
    let colors = colors.blur(1);
    let size = probability.size();
    let has_floor = probability.values.iter().any(|&value| value > 0.5);
    for stroke in strokes {
        let reach = match stroke.mode {
            StrokeMode::Add if !has_floor => MARKING_REACH,
            _ => CORRECTION_REACH,
        };
        let mut seeds = Vec::new();
        let core_radius = (stroke.radius * size.x / 3.0).max(1.0);
        let target = stroke.get_target_value();
        let mut is_seed = vec![false; probability.values.len()];
        stroke.trace_path(size, core_radius, |index, _| {
            // Cells that already have the target label are not what the user is correcting.
            if !is_seed[index] && (probability.values[index] - target).abs() >= 0.5 {
                is_seed[index] = true;
                seeds.push(index);
            }
        });
        for index in grow_region(&colors, &seeds, reach) {
            probability.values[index] = target;
        }
        paint_strokes(probability, std::slice::from_ref(stroke));
    }
}

/// Dijkstra's algorithm: the cells whose geodesic cost from `seeds` is below 1. A step costs its
/// share of `reach`, and more where the colour is unlike the seeds' or crosses an edge.
fn grow_region(colors: &Grid<Vec3A>, seeds: &[usize], reach: Reach) -> Vec<usize> {
    let palette_seeds = seeds.iter().step_by(seeds.len() / PALETTE_SIZE + 1);
    let palette: Vec<Vec3A> = palette_seeds.map(|&index| colors.values[index]).collect();
    let edge_threshold = measure_texture_contrast(colors, seeds).max(MIN_EDGE_CONTRAST);
    let long_side = colors.size().max_element();
    let compute_step_cost = |from: usize, to: usize| {
        let color = colors.values[to];
        let distances = palette.iter().map(|entry| entry.distance_squared(color));
        let distance = distances.fold(f32::MAX, f32::min).sqrt();
        let dissimilarity = smoothstep(SIMILAR_DISTANCE, DISSIMILAR_DISTANCE, distance);
        let edge_contrast = (color.distance(colors.values[from]) - edge_threshold).max(0.0);
        let reach = if to + colors.width == from {
            reach.upward
        } else {
            reach.elsewhere
        };
        (reach * long_side).recip() + dissimilarity.powi(3) + edge_contrast / BARRIER_CONTRAST
    };

    // The bit patterns of non-negative floats sort in numeric order.
    let mut queue: BinaryHeap<_> = seeds.iter().map(|&index| Reverse((0u32, index))).collect();
    let mut is_reached = vec![false; colors.values.len()];
    let mut region = Vec::new();
    while let Some(Reverse((cost_bits, index))) = queue.pop() {
        if std::mem::replace(&mut is_reached[index], true) {
            continue;
        }
        region.push(index);
        for neighbor in colors
            .list_neighbors(index)
            .filter(|&neighbor| !is_reached[neighbor])
        {
            let cost = f32::from_bits(cost_bits) + compute_step_cost(index, neighbor);
            if cost < 1.0 {
                queue.push(Reverse((cost.to_bits(), neighbor)));
            }
        }
    }
    region
}

/// The contrast that the material under the stroke has by itself, which is therefore no edge.
fn measure_texture_contrast(colors: &Grid<Vec3A>, seeds: &[usize]) -> f32 {
    let list_contrasts = |&index: &usize| {
        let neighbors = colors.list_neighbors(index);
        neighbors.map(move |neighbor| colors.values[neighbor].distance(colors.values[index]))
    };
    let mut contrasts: Vec<f32> = seeds.iter().flat_map(list_contrasts).collect();
    find_quantile(&mut contrasts, 0.9).unwrap_or_default()
}
