//! Fits the camera whose three vanishing points best explain the room's straight edges.

use glam::{Vec2, Vec3A};
use rayon::prelude::*;

use super::{Camera, Projection};
use crate::grid::Grid;
use crate::segments::Segment;

/// A single photo has no scale, so the height of a hand-held phone is assumed.
const CAMERA_HEIGHT_METERS: f32 = 1.4;
/// A phone's main camera: 26 mm in 35 mm terms.
const TYPICAL_FOCAL_LENGTH: f32 = 0.74;
const TYPICAL_PITCH: f32 = 0.15;
/// The sine of the angle below the horizon of the farthest floor: typical at 5 m, least at 16 m.
const TYPICAL_FAR_SLOPE: f32 = 0.27;
const MIN_FAR_SLOPE: f32 = 0.085;
/// The score of explaining every segment, in the priors' unit of log-likelihood.
const SEGMENT_SCORE_SCALE: f32 = 60.0;
/// Angular tolerances, in radians, of the grid search and of the refinement.
const COARSE_TOLERANCE: f32 = 0.06;
const FINE_TOLERANCE: f32 = 0.03;
const REFINED_CANDIDATE_COUNT: usize = 24;

struct Evidence {
    image_size: Vec2,
    /// Each segment with its share of the total weight.
    segments: Vec<(Segment, f32)>,
    /// The normalised top of the floor, below its highest outliers.
    far_floor_position: Vec2,
}

/// Maximises the posterior over yaw, pitch, roll, focal length and shift. Without straight
/// edges the priors alone give a typical camera whose horizon is above the floor.
/// `segments` are in cells of `floor`.
pub fn fit_camera(segments: Vec<Segment>, floor: &Grid<f32>) -> Camera {
    let evidence = Evidence {
        image_size: floor.size(),
        segments: weight_segments(segments, floor),
        far_floor_position: find_far_floor(floor),
    };
    let mut candidates: Vec<(f32, Camera)> = list_grid_cameras()
        .into_par_iter()
        .map(|camera| (evidence.score_camera(&camera, COARSE_TOLERANCE), camera))
        .collect();
    candidates.sort_by(|first, second| second.0.total_cmp(&first.0));
    candidates[..REFINED_CANDIDATE_COUNT]
        .par_iter()
        .map(|&(_, camera)| evidence.refine_camera(camera))
        .max_by(|first, second| first.0.total_cmp(&second.0))
        .map_or(candidates[0].1, |(_, camera)| camera)
}

/// Long segments count more, and so do those on or near the floor, which the slabs must follow.
fn weight_segments(segments: Vec<Segment>, floor: &Grid<f32>) -> Vec<(Segment, f32)> {
    /// Added to the total, so that a handful of short segments cannot outvote the priors.
    const PRIOR_WEIGHT: f32 = 600.0;
    let nearby_floor = floor.blur(8);
    let compute_weight = |segment: &Segment| {
        let proximity = (4.0 * nearby_floor.sample(segment.center / floor.size())).min(1.0);
        segment.length * (1.0 + proximity)
    };
    let total_weight = PRIOR_WEIGHT + segments.iter().map(compute_weight).sum::<f32>();
    let attach_share = |segment| {
        let share = compute_weight(&segment) / total_weight;
        (segment, share)
    };
    segments.into_iter().map(attach_share).collect()
}

fn find_far_floor(floor: &Grid<f32>) -> Vec2 {
    let mut indices = (0..floor.values.len()).filter(|&index| floor.values[index] > 0.5);
    let outlier_count = indices.clone().count() / 100;
    let index = indices.nth(outlier_count).unwrap_or(floor.values.len() - 1);
    floor.normalize_position(index % floor.width, index / floor.width)
}

fn list_grid_cameras() -> Vec<Camera> {
    let mut cameras = Vec::new();
    for focal_length in [0.48, 0.62, 0.8, 1.05] {
        for vertical_shift in [-0.12, -0.06, 0.0, 0.05] {
            for pitch_degrees in (-6..=60).step_by(3) {
                cameras.extend((-45..45).step_by(4).map(|yaw_degrees| Camera {
                    focal_length,
                    yaw: (yaw_degrees as f32).to_radians(),
                    pitch: (pitch_degrees as f32).to_radians(),
                    roll: 0.0,
                    vertical_shift,
                    height_meters: CAMERA_HEIGHT_METERS,
                }));
            }
        }
    }
    cameras
}

impl Evidence {
    /// Coordinate search with a shrinking step. Returns the best score and its camera.
    fn refine_camera(&self, mut camera: Camera) -> (f32, Camera) {
        const ADJUSTMENTS: [fn(&mut Camera, f32); 6] = [
            |camera, step| camera.yaw += step,
            |camera, step| camera.pitch += step,
            |camera, step| camera.roll += step,
            |camera, step| camera.focal_length *= (2.0 * step).exp(),
            |camera, step| camera.vertical_shift += step,
            // Trades pitch for shift while the horizon stays where it is.
            |camera, step| {
                camera.pitch += step;
                camera.vertical_shift += step * camera.focal_length;
            },
        ];
        let mut best_score = self.score_camera(&camera, FINE_TOLERANCE);
        let mut step = 0.04;
        while step > 0.001 {
            for adjust_camera in ADJUSTMENTS {
                for signed_step in [step, -step] {
                    let mut candidate = camera;
                    adjust_camera(&mut candidate, signed_step);
                    let score = self.score_camera(&candidate, FINE_TOLERANCE);
                    if score > best_score {
                        (best_score, camera) = (score, candidate);
                    }
                }
            }
            step *= 0.88;
        }
        (best_score, camera)
    }

    fn score_camera(&self, camera: &Camera, tolerance: f32) -> f32 {
        let projection = camera.create_projection(self.image_size);
        let far_slope = projection.cast_ray(self.far_floor_position).y;
        let deviations = [
            (camera.focal_length / TYPICAL_FOCAL_LENGTH).ln() / 0.2,
            (camera.pitch - TYPICAL_PITCH) / 0.3,
            camera.roll / 0.04,
            camera.vertical_shift / 0.06,
            (far_slope - TYPICAL_FAR_SLOPE) / 0.1,
            (MIN_FAR_SLOPE - far_slope).max(0.0) / 0.01,
        ];
        let penalty: f32 = deviations
            .iter()
            .map(|deviation| deviation * deviation / 2.0)
            .sum();
        SEGMENT_SCORE_SCALE * self.measure_agreement(&projection, tolerance) - penalty
    }

    /// The weighted share of the segments that point at a vanishing point, 0 to 1.
    fn measure_agreement(&self, projection: &Projection, tolerance: f32) -> f32 {
        // Each lane holds one vanishing point.
        let rows = projection.world_to_image.transpose();
        let points_x = Vec3A::from(rows.x_axis) * self.image_size.x;
        let points_y = Vec3A::from(rows.y_axis) * self.image_size.y;
        let points_w = Vec3A::from(rows.z_axis);
        let measure_segment = |(segment, share): &(Segment, f32)| {
            let toward_x = points_x - points_w * segment.center.x;
            let toward_y = points_y - points_w * segment.center.y;
            let cross = toward_x * segment.direction.y - toward_y * segment.direction.x;
            let squared_sines = cross * cross / (toward_x * toward_x + toward_y * toward_y + 1e-6);
            share / (1.0 + squared_sines.min_element() / (tolerance * tolerance))
        };
        self.segments.iter().map(measure_segment).sum()
    }
}
