//! The floor mask: refinement of the model's prediction, and the user's corrections.

mod refinement;
mod regions;
mod spreading;
mod straightening;
mod strokes;

pub use refinement::{refine_prediction, upsample_mask};
pub use regions::remove_small_regions;
pub use spreading::spread_strokes;
pub use straightening::straighten_boundary;
pub use strokes::{Stroke, StrokeMode, paint_strokes};
