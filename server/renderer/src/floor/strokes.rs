//! The user's brush strokes, which are hard constraints on the mask.

use glam::Vec2;
use serde::{Deserialize, Serialize};

use crate::RenderError;
use crate::error::check_range;
use crate::grid::Grid;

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

    pub(super) fn get_target_value(&self) -> f32 {
        f32::from(self.mode == StrokeMode::Add)
    }

    /// Calls `visit` with the index of each cell near the path and the cell's distance from it.
    /// A cell is visited once for each segment within `radius` cells.
    pub(super) fn trace_path(&self, size: Vec2, radius: f32, mut visit: impl FnMut(usize, f32)) {
        let points = self.points.iter().map(|&point| Vec2::from(point) * size);
        for (start, end) in points.clone().take(1).chain(points.clone()).zip(points) {
            let direction = end - start;
            let (top, bottom) = (
                start.y.min(end.y) - radius,
                start.y.max(end.y) + radius + 1.0,
            );
            for y in top as usize..bottom.min(size.y) as usize {
                // Only the part of the segment within `radius` of this row can reach it.
                let [first_x, second_x] = [-radius, radius].map(|margin| {
                    let rise = direction.y.abs().max(1e-6).copysign(direction.y);
                    let fraction = (y as f32 + 0.5 + margin - start.y) / rise;
                    start.x + direction.x * fraction.clamp(0.0, 1.0)
                });
                let (left, right) = (
                    first_x.min(second_x) - radius,
                    first_x.max(second_x) + radius + 1.0,
                );
                for x in left as usize..right.min(size.x) as usize {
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
