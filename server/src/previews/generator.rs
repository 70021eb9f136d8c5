//! The interface between the preview job and whatever draws the floor.

use async_trait::async_trait;
use bytes::Bytes;
use shila_imaging::ImagingError;
use shila_renderer::{RenderOptions, Stroke};

use super::sample_rooms::SampleRoom;
use crate::error::ApiError;
use crate::media::images::EncodedImage;

#[async_trait]
pub trait PreviewGenerator: Send + Sync {
    /// The caller applies the timeout, and drops the future when it elapses.
    async fn generate_preview(
        &self,
        input: GenerationInput,
    ) -> Result<GeneratedPreview, GenerationError>;
}

pub struct GenerationInput {
    pub room_jpeg: Bytes,
    pub texture_jpeg: Bytes,
    pub sample_room: Option<SampleRoom>,
    pub strokes: Vec<Stroke>,
    /// The [`FloorAnalysis::bytes`] of an earlier call with the same room and strokes.
    pub stored_analysis: Option<Vec<u8>>,
    pub options: RenderOptions,
}

pub struct GeneratedPreview {
    pub image: EncodedImage,
    /// `None` when `stored_analysis` was reused.
    pub new_analysis: Option<FloorAnalysis>,
}

pub struct FloorAnalysis {
    /// Opaque to the caller.
    pub bytes: Vec<u8>,
    /// Greyscale; white is floor.
    pub mask_png: Vec<u8>,
}

#[derive(Debug, thiserror::Error)]
pub enum GenerationError {
    #[error("no floor was found in the room image")]
    FloorNotFound,
    #[error("the texture image no longer exists")]
    TextureUnavailable,
    #[error("{0:#}")]
    Other(#[from] anyhow::Error),
}

impl From<ImagingError> for GenerationError {
    fn from(error: ImagingError) -> Self {
        Self::Other(error.into())
    }
}

impl From<ApiError> for GenerationError {
    fn from(error: ApiError) -> Self {
        Self::Other(error.into())
    }
}
