//! Uploaded images and videos.

pub mod attachment;
pub mod cleanup;
mod download;
pub mod files;
mod format;
pub mod images;
pub mod model;
pub mod mp4;
mod multipart;
mod queries;
pub mod routes;
mod upload;
pub mod urls;
