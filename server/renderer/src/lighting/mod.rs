//! The light that falls on the floor and the light that the floor reflects.

mod illuminant;
mod occlusion;
mod reflection;
mod retinex;
mod shading;

pub use illuminant::estimate_illuminant;
pub use reflection::{REFLECTION_RANGE, trace_reflection};
pub use shading::{SHADING_RANGE, estimate_shading};
