//! Ambient occlusion from the shape of the floor mask.

use glam::Vec2;

use crate::camera::Projection;
use crate::grid::Grid;

const DISTANCES_METERS: [f32; 7] = [0.03, 0.07, 0.12, 0.2, 0.32, 0.5, 0.8];
/// Radians from the direction away from the camera. An object on the near side of a cell only
/// hides it, whereas one on the far side stands on the floor there or hangs over it.
const ANGLES: [f32; 5] = [-0.9, -0.4, 0.0, 0.4, 0.9];

/// The share, 0 to 1, of the floor just beyond each cell that is covered by an object.
pub fn estimate_occlusion(floor: &Grid<f32>, projection: &Projection) -> Grid<f32> {
    let rotations = ANGLES.map(Vec2::from_angle);
    let occlusion = floor.map_cells(|x, y, coverage| {
        if coverage == 0.0 {
            return 0.0;
        }
        let point = projection.intersect_floor(floor.normalize_position(x, y));
        let mut covered_sum = 0.0;
        for rotation in rotations {
            let direction = rotation.rotate(point.normalize_or_zero());
            for distance in DISTANCES_METERS {
                let position = projection.project_point(point + direction * distance, 0.0);
                covered_sum += 1.0 - floor.get_nearest(position);
            }
        }
        covered_sum / (ANGLES.len() * DISTANCES_METERS.len()) as f32
    });
    occlusion
        .blur_weighted(floor, 1)
        .map(|value| value.clamp(0.0, 1.0))
}
