use async_trait::async_trait;
use shila_server::media::images::{decode_image, encode_image};
use shila_server::previews::PreviewGenerator;
use shila_server::previews::generator::{
    FloorAnalysis, GeneratedPreview, GenerationError, GenerationInput,
};
use shila_server::previews::sample_rooms::SampleRoom;

/// Returns the sample living room for every input.
pub struct FixedImageGenerator;

/// Never returns, so every render reaches the timeout.
pub struct TimeoutGenerator;

#[async_trait]
impl PreviewGenerator for FixedImageGenerator {
    async fn generate_preview(
        &self,
        input: GenerationInput,
    ) -> Result<GeneratedPreview, GenerationError> {
        let files = SampleRoom::LivingRoom.get_files();
        Ok(GeneratedPreview {
            image: encode_image(&decode_image(files.jpeg)?)?,
            new_analysis: input.stored_analysis.is_none().then(|| FloorAnalysis {
                bytes: Vec::new(),
                mask_png: files.mask_png.to_vec(),
            }),
        })
    }
}

#[async_trait]
impl PreviewGenerator for TimeoutGenerator {
    async fn generate_preview(
        &self,
        _: GenerationInput,
    ) -> Result<GeneratedPreview, GenerationError> {
        std::future::pending().await
    }
}
