//! The room visualizer: a stone rendered on the floor of the user's room photo.

pub mod cleanup;
mod collage;
mod creation;
pub mod generator;
pub mod jobs;
pub mod model;
mod outcome;
mod queries;
mod quotas;
mod renderer;
mod requests;
mod rooms;
pub mod routes;
pub mod sample_rooms;
mod update;

use std::time::Duration;

pub use generator::PreviewGenerator;
pub use renderer::FloorRenderer;

/// A render that has not finished this long after its request is failed.
pub const GENERATION_TIMEOUT: Duration = Duration::from_secs(90);
