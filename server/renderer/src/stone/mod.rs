//! The stone: its texture, and the slabs that are cut from it.

mod slabs;
mod texture;

pub use slabs::SlabLayout;
pub use texture::{CropRectangle, StoneTexture};
