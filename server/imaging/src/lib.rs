//! Decodes untrusted images within limits and encodes their stored forms. Every function blocks.
//!
//! The image libraries are generic, so their code is compiled in the calling crate. This crate is
//! optimized in the dev profile too, which the server crate is not.

mod collage;
mod decode;
mod encode;
mod resize;

pub use collage::compose_collage;
pub use decode::decode_image;
pub use encode::{encode_jpeg, encode_png, encode_thumbnail};

#[derive(Debug, thiserror::Error)]
pub enum ImagingError {
    #[error("the image dimensions exceed the decoding limit")]
    DimensionsTooLarge,
    #[error("the image is truncated")]
    Truncated,
    #[error("decoding failed: {0}")]
    Decoding(image::ImageError),
    #[error("resizing failed: {0}")]
    Resizing(#[from] fast_image_resize::ResizeError),
    #[error("invalid pixel buffer: {0}")]
    PixelBuffer(#[from] fast_image_resize::ImageBufferError),
    #[error("encoding failed: {0}")]
    Encoding(String),
}
