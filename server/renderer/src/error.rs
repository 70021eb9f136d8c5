/// Why a room could not be analysed or a preview could not be rendered.
#[derive(Debug, thiserror::Error)]
pub enum RenderError {
    /// The user has to mark the floor with an add stroke.
    #[error("no floor was found in the room image")]
    FloorNotFound,
    #[error("invalid parameter: {0}")]
    InvalidParameter(String),
    /// The bytes are corrupt or of another format version: analyse the room again.
    #[error("invalid room analysis: {0}")]
    InvalidAnalysis(String),
    #[error("segmentation model failed: {0}")]
    Model(String),
    #[error("image codec failed: {0}")]
    Codec(#[from] image::ImageError),
    #[error("image resize failed: {0}")]
    Resize(#[from] fast_image_resize::ResizeError),
}

/// Returns `InvalidParameter` unless `value` is within `range`. NaN is never within it.
pub(crate) fn check_range(
    name: &str,
    value: f32,
    range: std::ops::RangeInclusive<f32>,
) -> Result<(), RenderError> {
    if range.contains(&value) {
        return Ok(());
    }
    Err(RenderError::InvalidParameter(format!(
        "{name} is {value}, expected {range:?}"
    )))
}

pub(crate) fn check_not_empty(name: &str, size: (u32, u32)) -> Result<(), RenderError> {
    if size.0 == 0 || size.1 == 0 {
        return Err(RenderError::InvalidParameter(format!(
            "{name} size is {size:?}, expected at least one pixel"
        )));
    }
    Ok(())
}
