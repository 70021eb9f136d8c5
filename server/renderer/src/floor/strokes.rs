//! The user's brush strokes: hard constraints that also spread along similar colour.

use std::cmp::Reverse;
use std::collections::BinaryHeap;

use glam::{Vec2, Vec3A};
use serde::{Deserialize, Serialize};

use crate::RenderError;
use crate::color::smoothstep;
use crate::error::check_range;
use crate::grid::Grid;

/// How far a stroke spreads over a uniform colour, as a fraction of the image's long side.
const CORRECTION_REACH: f32 = 0.12;
/// The same when the strokes are the only evidence of the floor.
const MARKING_REACH: f32 = 1.5;
/// Colour distances from the stroke's colours at which spreading slows and stops.
const SIMILAR_DISTANCE: f32 = 0.05;
const DISSIMILAR_DISTANCE: f32 = 0.2;
/// The number of cells of a dissimilar colour that stop the spreading.
const BARRIER_WIDTH: f32 = 2.0;
const PALETTE_SIZE: usize = 24;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum StrokeMode {
    Add,
    Remove,
}

/// One drag of the brush. A later stroke overrides an earlier one.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Stroke {
    pub mode: StrokeMode,
    /// The brush radius as a fraction of the image width, at most 0.5.
    pub radius: f32,
    /// `[x, y]` pairs, 0 to 1 from the top left corner. A single point is a tap.
    pub points: Vec<[f32; 2]>,
}

impl Stroke {
    pub(crate) fn validate(&self) -> Result<(), RenderError> {
        check_range("stroke radius", self.radius, 0.0..=0.5)?;
        let mut coordinates = self.points.iter().flatten();
        coordinates.try_for_each(|&value| check_range("stroke coordinate", value, 0.0..=1.0))
    }

    fn get_target_value(&self) -> f32 {
        f32::from(self.mode == StrokeMode::Add)
    }

    /// Calls `visit` with the index of each cell near the path and the cell's distance from it.
    /// A cell is visited once for each segment within `radius` cells.
    fn trace_path(&self, size: Vec2, radius: f32, mut visit: impl FnMut(usize, f32)) {
        let points = self.points.iter().map(|&point| Vec2::from(point) * size);
        for (start, end) in points.clone().take(1).chain(points.clone()).zip(points) {
            let minimum = start.min(end) - radius;
            let maximum = (start.max(end) + radius + 1.0).min(size);
            let direction = end - start;
            for y in minimum.y as usize..maximum.y as usize {
                for x in minimum.x as usize..maximum.x as usize {
                    let offset = Vec2::new(x as f32, y as f32) + 0.5 - start;
                    let fraction = offset.dot(direction) / direction.length_squared().max(1e-6);
                    let distance = offset.distance(direction * fraction.clamp(0.0, 1.0));
                    if distance <= radius {
                        visit(y * size.x as usize + x, distance);
                    }
                }
            }
        }
    }
}

/// Sets every cell under each stroke to floor or not floor, with an antialiased rim.
pub fn paint_strokes(coverage: &mut Grid<f32>, strokes: &[Stroke]) {
    let size = coverage.size();
    for stroke in strokes {
        let outer_radius = stroke.radius * size.x + 1.0;
        let target = stroke.get_target_value();
        stroke.trace_path(size, outer_radius, |index, distance| {
            let value = &mut coverage.values[index];
            *value += (target - *value) * (outer_radius - distance).min(1.0);
        });
    }
}

/// Applies each stroke to the surrounding cells that have the colours under its centre line.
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
        let core_radius = (stroke.radius * size.x / 4.0).max(1.0);
        stroke.trace_path(size, core_radius, |index, _| seeds.push(index));
        // Cells that already have the target label are not what the user is correcting.
        let target = stroke.get_target_value();
        seeds.retain(|&index| (probability.values[index] - target).abs() >= 0.5);
        for index in grow_region(&colors, &seeds, reach * size.max_element()) {
            probability.values[index] = target;
        }
        paint_strokes(probability, std::slice::from_ref(stroke));
    }
}

/// Dijkstra's algorithm: the cells whose geodesic cost from `seeds` is below 1. A step costs
/// `1 / reach`, and more where the colour is unlike the seeds' or crosses an edge.
fn grow_region(colors: &Grid<Vec3A>, seeds: &[usize], reach: f32) -> Vec<usize> {
    const EDGE_CONTRAST: std::ops::Range<f32> = 0.012..0.06;
    let palette_seeds = seeds.iter().step_by(seeds.len() / PALETTE_SIZE + 1);
    let palette: Vec<Vec3A> = palette_seeds.map(|&index| colors.values[index]).collect();
    let compute_step_cost = |from: usize, to: usize| {
        let color = colors.values[to];
        let distances = palette.iter().map(|entry| entry.distance_squared(color));
        let distance = distances.fold(f32::MAX, f32::min).sqrt();
        let contrast = color.distance(colors.values[from]);
        let dissimilarity = smoothstep(SIMILAR_DISTANCE, DISSIMILAR_DISTANCE, distance);
        let edge_strength = smoothstep(EDGE_CONTRAST.start, EDGE_CONTRAST.end, contrast);
        reach.recip() + dissimilarity * (dissimilarity + edge_strength) / BARRIER_WIDTH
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
