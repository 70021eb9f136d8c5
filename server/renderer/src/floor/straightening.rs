//! Snaps the floor's boundary to the straight edges that it wavers around.

use glam::Vec2;

use crate::grid::Grid;
use crate::segments::Segment;

const MIN_SEGMENT_LENGTH: f32 = 24.0;
/// How far, in cells, the boundary may be moved.
const BAND_RADIUS: f32 = 5.0;
/// A segment is part of the boundary if this share of it has floor on exactly one side, both at
/// the rim of the band and at `CLOSE_DISTANCE`.
const MIN_RIM_AGREEMENT: f32 = 0.7;
const MIN_CLOSE_AGREEMENT: f32 = 0.45;
const CLOSE_DISTANCE: f32 = 1.5;

pub fn straighten_boundary(probability: &mut Grid<f32>, segments: &[Segment]) {
    let original = probability.clone();
    let mut edges = Vec::new();
    for segment in segments
        .iter()
        .filter(|segment| segment.length >= MIN_SEGMENT_LENGTH)
    {
        for normal in [segment.direction.perp(), -segment.direction.perp()] {
            let close_agreement = measure_agreement(&original, segment, normal * CLOSE_DISTANCE);
            if close_agreement >= MIN_CLOSE_AGREEMENT
                && measure_agreement(&original, segment, normal * BAND_RADIUS) >= MIN_RIM_AGREEMENT
            {
                edges.push((close_agreement, segment, normal));
            }
        }
    }
    // Of two parallel edges, such as a skirting's, the one that fits better is applied last.
    edges.sort_by(|first, second| first.0.total_cmp(&second.0));
    for (_, segment, normal) in edges {
        snap_band(probability, &original, segment, normal);
    }
}

/// Whether `point + offset` is floor and `point - offset` is not.
fn is_boundary(probability: &Grid<f32>, point: Vec2, offset: Vec2) -> bool {
    let is_floor = |cell: Vec2| probability.get_nearest(cell / probability.size()) > 0.5;
    is_floor(point + offset) && !is_floor(point - offset)
}

fn measure_agreement(probability: &Grid<f32>, segment: &Segment, offset: Vec2) -> f32 {
    let points = (0..segment.length as usize)
        .map(|step| segment.center + segment.direction * (step as f32 - segment.length / 2.0));
    points
        .filter(|&point| is_boundary(probability, point, offset))
        .count() as f32
        / segment.length
}

/// Labels the band around `segment` by side; `normal` points to the floor. The band narrows
/// towards the segment's ends, so that the boundary stays continuous there.
fn snap_band(probability: &mut Grid<f32>, original: &Grid<f32>, segment: &Segment, normal: Vec2) {
    const TAPER_SLOPE: f32 = 0.5;
    let extent = segment.direction.abs() * segment.length / 2.0 + BAND_RADIUS;
    let (minimum, maximum) = (
        segment.center - extent,
        (segment.center + extent).min(original.size()),
    );
    for y in minimum.y as usize..maximum.y as usize {
        for x in minimum.x as usize..maximum.x as usize {
            let offset = Vec2::new(x as f32, y as f32) + 0.5 - segment.center;
            let (along, across) = (offset.dot(segment.direction), offset.dot(normal));
            let radius = BAND_RADIUS.min(TAPER_SLOPE * (segment.length / 2.0 - along.abs()));
            let foot = segment.center + segment.direction * along;
            if across.abs() < radius && is_boundary(original, foot, normal * BAND_RADIUS) {
                probability.values[y * original.width + x] = (across + 0.5).clamp(0.0, 1.0);
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn wavy_boundary_snaps_to_the_segment() {
        let mut probability = Grid::from_fn(100, 40, |x, y| {
            f32::from(y >= 20 + 3 * usize::from(x % 10 < 3))
        });
        let segment = Segment {
            center: Vec2::new(50.0, 20.0),
            direction: Vec2::X,
            length: 100.0,
        };

        straighten_boundary(&mut probability, &[segment]);

        assert!((20..80).all(|x| probability.get(x, 19) < 0.5 && probability.get(x, 20) > 0.5));
    }
}
