//! The mirror image of the room in the floor.
//!
//! Everything that is not floor is taken to be a vertical surface standing on the floor's edge.

use glam::{Vec2, Vec3A};

use crate::camera::Projection;
use crate::color::smoothstep;
use crate::grid::Grid;

/// The radiance assumed for clipped windows and lamps, and so the largest reflected value.
pub const REFLECTION_RANGE: f32 = 3.0;
/// Elevations of the reflected surface over which its image goes from sharp to blurred.
const SHARP_ELEVATION_METERS: f32 = 0.0;
const BLURRED_ELEVATION_METERS: f32 = 0.7;

/// The linear radiance that a perfect mirror would show at each floor cell.
pub fn trace_reflection(
    radiance: &Grid<Vec3A>,
    floor: &Grid<f32>,
    projection: &Projection,
) -> Grid<Vec3A> {
    let surroundings = floor.map(|coverage| 1.0 - coverage);
    let sources = radiance.map(|color| {
        color * (1.0 + (REFLECTION_RANGE - 1.0) * smoothstep(0.7, 1.0, color.element_sum() / 3.0))
    });
    let ambient = sources.blur_weighted(&surroundings, 40);
    let hits = floor.map_cells(|x, y, coverage| {
        (coverage > 0.0)
            .then(|| trace_ray(floor, projection, floor.normalize_position(x, y)))
            .flatten()
    });
    let mirrored = hits.map_cells(|x, y, hit| match hit {
        // The image fades into the ambient light as its source leaves the top of the photo.
        Some(Hit { position, .. }) => ambient
            .sample(position)
            .lerp(sources.sample(position), smoothstep(0.0, 0.08, position.y)),
        None => ambient.get(x, y),
    });
    let (sharp, blurred) = (
        mirrored.blur_weighted(floor, 1),
        mirrored.blur_weighted(floor, 5),
    );
    let elevations = hits.map(|hit| {
        hit.map_or(BLURRED_ELEVATION_METERS, |hit| {
            hit.elevation.min(BLURRED_ELEVATION_METERS)
        })
    });
    elevations
        .blur_weighted(floor, 2)
        .map_cells(|x, y, elevation| {
            let blurriness =
                smoothstep(SHARP_ELEVATION_METERS, BLURRED_ELEVATION_METERS, elevation);
            sharp.get(x, y).lerp(blurred.get(x, y), blurriness)
        })
}

#[derive(Clone, Copy)]
struct Hit {
    position: Vec2,
    elevation: f32,
}

/// Follows the ray reflected at `start` away from the camera until it meets a surface.
fn trace_ray(floor: &Grid<f32>, projection: &Projection, start: Vec2) -> Option<Hit> {
    let start_point = projection.intersect_floor(start);
    let heading = (projection.project_point(start_point * 1.05, 0.0) - start) * floor.size();
    let step = heading.try_normalize()? / floor.size();
    let mut position = start;
    while position.cmpge(Vec2::ZERO).all() && position.cmple(Vec2::ONE).all() {
        position += step;
        if floor.get_nearest(position) > 0.5 {
            continue;
        }
        let base_point = projection.intersect_floor(position);
        let elevation =
            projection.height_meters * (base_point.length() / start_point.length() - 1.0);
        let source = projection.project_point(base_point, elevation);
        if floor.get_nearest(source) <= 0.5 {
            return Some(Hit {
                position: source,
                elevation,
            });
        }
        // The ray passes over this object, so the search continues behind it.
        while floor.get_nearest(position) <= 0.5
            && position.distance(start) < source.distance(start).min(2.0)
        {
            position += step;
        }
    }
    None
}
