//! Uploaded images and videos.

pub mod model;
pub mod urls;
