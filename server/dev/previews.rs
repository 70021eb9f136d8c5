//! The flags that choose the dev server's preview generator.

use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use clap::{Args, ValueEnum};
use shila_server::previews::{FloorRenderer, GENERATION_TIMEOUT, PreviewGenerator};

use crate::stand_ins::{FixedImageGenerator, TimeoutGenerator};

#[derive(Args)]
pub struct PreviewArguments {
    /// What draws a preview.
    #[arg(long, env, value_enum, default_value_t = GeneratorKind::Real)]
    preview_generator: GeneratorKind,
    /// How long a preview may stay pending.
    #[arg(long, env, default_value_t = GENERATION_TIMEOUT.as_secs())]
    preview_timeout_seconds: u64,
    /// The segmentation model of the real generator.
    #[arg(long, env, default_value = "")]
    floor_model_path: String,
}

#[derive(Clone, Copy, ValueEnum)]
enum GeneratorKind {
    /// The production renderer.
    Real,
    /// Returns the same image for every input.
    Fixed,
    /// Never returns.
    Timeout,
}

impl PreviewArguments {
    pub fn create_generator(&self) -> anyhow::Result<Arc<dyn PreviewGenerator>> {
        Ok(match self.preview_generator {
            GeneratorKind::Real => Arc::new(self.create_renderer()?),
            GeneratorKind::Fixed => Arc::new(FixedImageGenerator),
            GeneratorKind::Timeout => Arc::new(TimeoutGenerator),
        })
    }

    pub fn get_timeout(&self) -> Duration {
        Duration::from_secs(self.preview_timeout_seconds)
    }

    fn create_renderer(&self) -> anyhow::Result<FloorRenderer> {
        if self.floor_model_path.is_empty() {
            tracing::warn!(
                "FLOOR_MODEL_PATH is not set: users must mark the floor of their own rooms"
            );
            return Ok(FloorRenderer::without_model());
        }
        FloorRenderer::with_model(Path::new(&self.floor_model_path))
    }
}
