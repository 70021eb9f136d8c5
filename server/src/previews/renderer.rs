//! The production generator, which runs `shila_renderer` on a blocking thread.

use std::path::Path;

use anyhow::Context;
use async_trait::async_trait;
use shila_imaging::{decode_image, encode_png};
use shila_renderer::{
    FloorSource, RenderError, RgbImage, RoomAnalysis, Segmenter, analyze_room, render_preview,
};

use super::generator::{
    FloorAnalysis, GeneratedPreview, GenerationError, GenerationInput, PreviewGenerator,
};
use crate::media::images::encode_image;

#[derive(Clone)]
pub struct FloorRenderer {
    segmenter: Option<Segmenter>,
}

impl FloorRenderer {
    pub fn with_model(model_path: &Path) -> anyhow::Result<Self> {
        let segmenter = Segmenter::load(model_path).context("FLOOR_MODEL_PATH is not usable")?;
        Ok(Self {
            segmenter: Some(segmenter),
        })
    }

    /// Finds a floor only in the sample rooms and where the user marks it.
    pub fn without_model() -> Self {
        Self { segmenter: None }
    }

    fn render_floor(&self, input: GenerationInput) -> Result<GeneratedPreview, GenerationError> {
        let room = decode_image(&input.room_jpeg)?;
        let texture = decode_image(&input.texture_jpeg)?;
        // An analysis in an older format fails to decode, and is computed again.
        let stored_analysis = input
            .stored_analysis
            .as_deref()
            .and_then(|bytes| RoomAnalysis::from_bytes(bytes).ok());
        let (analysis, new_analysis) = match stored_analysis {
            Some(analysis) => (analysis, None),
            None => {
                let analysis = self.analyze_floor(&room, &input)?;
                let new_analysis = FloorAnalysis {
                    bytes: analysis.to_bytes()?,
                    mask_png: encode_png(analysis.mask())?,
                };
                (analysis, Some(new_analysis))
            }
        };
        let preview = render_preview(&analysis, &room, &texture, &input.options)?;
        Ok(GeneratedPreview {
            image: encode_image(&preview)?,
            new_analysis,
        })
    }

    fn analyze_floor(
        &self,
        room: &RgbImage,
        input: &GenerationInput,
    ) -> Result<RoomAnalysis, GenerationError> {
        let source = match (input.sample_room, &self.segmenter) {
            (Some(sample_room), _) => FloorSource::Known {
                mask: &sample_room.decode_mask()?,
                camera: Some(sample_room.get_camera(room.width().max(room.height()))),
            },
            (None, Some(segmenter)) => FloorSource::Model(segmenter),
            (None, None) => FloorSource::StrokesOnly,
        };
        Ok(analyze_room(room, source, &input.strokes)?)
    }
}

#[async_trait]
impl PreviewGenerator for FloorRenderer {
    async fn generate_preview(
        &self,
        input: GenerationInput,
    ) -> Result<GeneratedPreview, GenerationError> {
        let renderer = self.clone();
        tokio::task::spawn_blocking(move || renderer.render_floor(input))
            .await
            .context("the render thread panicked")?
    }
}

impl From<RenderError> for GenerationError {
    fn from(error: RenderError) -> Self {
        match error {
            RenderError::FloorNotFound => Self::FloorNotFound,
            _ => Self::Other(error.into()),
        }
    }
}
