//! The pinhole camera that relates image positions to the floor plane.

mod fitting;

use glam::{Mat3, Vec2, Vec3};
use serde::{Deserialize, Serialize};

use crate::RenderError;
use crate::error::check_range;

pub(crate) use fitting::fit_camera;

/// Rays that descend less steeply than this are treated as if they did, 50 heights away.
const MIN_RAY_SLOPE: f32 = 0.02;

/// The pose and lens of the camera that took a room photo.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
pub struct Camera {
    /// The focal length as a fraction of the image's long side.
    pub focal_length: f32,
    /// Radians turned to the right of the room's depth axis.
    pub yaw: f32,
    /// Radians tilted downwards.
    pub pitch: f32,
    /// Radians turned about the optical axis.
    pub roll: f32,
    /// How far the principal point is below the image centre, as a fraction of the long side.
    /// It is non-zero in cropped and perspective-corrected photos.
    pub vertical_shift: f32,
    pub height_meters: f32,
}

impl Camera {
    pub(crate) fn validate(&self) -> Result<(), RenderError> {
        check_range("camera focal_length", self.focal_length, 0.05..=20.0)?;
        check_range("camera height_meters", self.height_meters, 0.1..=20.0)?;
        let offsets = [self.yaw, self.pitch, self.roll, self.vertical_shift];
        offsets
            .into_iter()
            .try_for_each(|value| check_range("camera angle or shift", value, -7.0..=7.0))
    }

    /// The projection onto an image with the aspect ratio of `image_size`.
    pub(crate) fn create_projection(&self, image_size: Vec2) -> Projection {
        let scale = image_size.max_element() / image_size;
        let focal_lengths = scale * self.focal_length;
        let intrinsics = Mat3::from_cols(
            Vec3::X * focal_lengths.x,
            Vec3::Y * focal_lengths.y,
            Vec3::new(0.5, 0.5 + self.vertical_shift * scale.y, 1.0),
        );
        let world_to_image = intrinsics
            * Mat3::from_rotation_z(self.roll)
            * Mat3::from_rotation_x(self.pitch)
            * Mat3::from_rotation_y(-self.yaw);
        Projection {
            world_to_image,
            image_to_world: world_to_image.inverse(),
            height_meters: self.height_meters,
        }
    }
}

/// Maps between normalised image positions and the world, whose origin is the camera and whose
/// axes are right, down and forward in metres. A floor point is its world x and z.
pub(crate) struct Projection {
    /// Its columns are the homogeneous vanishing points of the three axes.
    pub world_to_image: Mat3,
    image_to_world: Mat3,
    pub height_meters: f32,
}

impl Projection {
    /// The unit direction of the ray through `position`. Its y is positive below the horizon.
    pub fn cast_ray(&self, position: Vec2) -> Vec3 {
        (self.image_to_world * position.extend(1.0)).normalize()
    }

    pub fn intersect_floor(&self, position: Vec2) -> Vec2 {
        let ray = self.image_to_world * position.extend(1.0);
        Vec2::new(ray.x, ray.z) * (self.height_meters / ray.y.max(MIN_RAY_SLOPE))
    }

    /// The image position of the point `elevation` metres above `floor_point`.
    pub fn project_point(&self, floor_point: Vec2, elevation: f32) -> Vec2 {
        let point = Vec3::new(floor_point.x, self.height_meters - elevation, floor_point.y);
        let projected = self.world_to_image * point;
        projected.truncate() / projected.z.max(1e-3)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn project_point_inverts_intersect_floor() {
        let camera = Camera {
            focal_length: 0.8,
            yaw: 0.4,
            pitch: 0.2,
            roll: 0.05,
            vertical_shift: -0.1,
            height_meters: 1.4,
        };
        let projection = camera.create_projection(Vec2::new(400.0, 300.0));
        let position = Vec2::new(0.2, 0.8);
        let projected = projection.project_point(projection.intersect_floor(position), 0.0);
        assert!(projected.distance(position) < 1e-4);
    }
}
