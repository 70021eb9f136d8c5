//! Finds the floor in a room photo and renders stone slabs on it, on the CPU.
//!
//! [`analyze_room`] does the work that depends only on the room. Its result can be stored with
//! [`RoomAnalysis::to_bytes`], so that another stone costs only [`render_preview`].
//! Every function blocks and uses Rayon's thread pool: call it off the async threads.

mod analysis;
mod camera;
mod color;
mod error;
mod floor;
mod grid;
mod lighting;
mod render;
mod resize;
mod segmenter;
mod segments;
mod stone;
mod watermark;

pub use analysis::{FloorSource, RoomAnalysis, analyze_room};
pub use camera::Camera;
pub use error::RenderError;
pub use floor::{Stroke, StrokeMode};
pub use image::{GrayImage, RgbImage};
pub use render::{Finish, RenderOptions, render_preview};
pub use segmenter::Segmenter;
pub use stone::CropRectangle;
