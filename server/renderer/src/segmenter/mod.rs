//! Floor probability from the MOSAIC R4 segmentation model.

mod graph;
mod model_file;

use std::path::Path;
use std::sync::Arc;

use glam::Vec2;
use image::{RgbImage, imageops};
use rayon::prelude::*;
use tract_tflite::internal::{IntoRunnable, Tensor, TractResult, TypedRunnableModel, ensure, tvec};

use crate::color::smoothstep;
use crate::grid::Grid;
use crate::resize::resize_crop;
use crate::{CropRectangle, RenderError};

const INPUT_SIZE: usize = 512;
const LOGIT_SIZE: usize = 128;
const CLASS_COUNT: usize = 32;
/// ADE20K's floor and rug classes.
const FLOOR_CLASSES: [usize; 2] = [4, 29];
/// Logit `i` is centred on input pixel `4i`, 1.5 pixels before the centre of its cell.
const LOGIT_OFFSET: f32 = 1.5 / INPUT_SIZE as f32;

/// One pass of the model over a part of the room.
struct View {
    crop: CropRectangle,
    is_mirrored: bool,
}

impl View {
    const fn new([x, y, width, height]: [f32; 4], is_mirrored: bool) -> Self {
        Self {
            crop: CropRectangle {
                x,
                y,
                width,
                height,
            },
            is_mirrored,
        }
    }
}

/// The whole room for context, then three magnified parts of its lower side for detail.
const VIEWS: [View; 4] = [
    View::new([0.0, 0.0, 1.0, 1.0], false),
    View::new([0.0, 0.4, 0.45, 0.6], false),
    View::new([0.275, 0.4, 0.45, 0.6], true),
    View::new([0.55, 0.4, 0.45, 0.6], false),
];

/// The loaded model. Cloning is cheap, and one instance serves any number of threads.
#[derive(Clone)]
pub struct Segmenter {
    plan: Arc<TypedRunnableModel>,
}

impl Segmenter {
    /// Loads `mobile_segmenter_r4_quant_argmax_uint8.tflite`.
    pub fn load(model_path: &Path) -> Result<Self, RenderError> {
        let load_plan = || graph::build_graph(&std::fs::read(model_path)?)?.into_runnable();
        let plan = load_plan().map_err(|error| {
            RenderError::Model(format!("cannot load {}: {error:#}", model_path.display()))
        })?;
        Ok(Self { plan })
    }

    /// The log-odds that each cell of a `width` by `height` grid over `room` is floor.
    pub(crate) fn predict_floor(
        &self,
        room: &RgbImage,
        width: usize,
        height: usize,
    ) -> Result<Grid<f32>, RenderError> {
        // Two passes at a time bound the memory, whatever the number of cores.
        let mut predictions = Vec::new();
        for pair in VIEWS.chunks(2) {
            let results = pair.par_iter().map(|view| self.predict_view(room, view));
            predictions.extend(results.collect::<Result<Vec<_>, _>>()?);
        }
        let weights = VIEWS
            .each_ref()
            .map(|view| compute_view_weight(view, &predictions[0]));
        let size = Vec2::new(width as f32, height as f32);
        Ok(Grid::from_fn(width, height, |x, y| {
            merge_views(
                &predictions,
                weights,
                (Vec2::new(x as f32, y as f32) + 0.5) / size,
            )
        }))
    }

    fn predict_view(&self, room: &RgbImage, view: &View) -> Result<Grid<f32>, RenderError> {
        let mut input = resize_crop(room, view.crop, (INPUT_SIZE as u32, INPUT_SIZE as u32))?;
        if view.is_mirrored {
            imageops::flip_horizontal_in_place(&mut input);
        }
        self.run_model(&input)
            .map_err(|error| RenderError::Model(format!("{error:#}")))
    }

    fn run_model(&self, input: &RgbImage) -> TractResult<Grid<f32>> {
        let values: Vec<f32> = input
            .iter()
            .map(|&level| (f32::from(level) - 128.0) / 127.5)
            .collect();
        let tensor = Tensor::from_shape(&[1, INPUT_SIZE, INPUT_SIZE, 3], &values)?;
        let outputs = self.plan.run(tvec![tensor.into()])?;
        let expected_shape = [1, LOGIT_SIZE, LOGIT_SIZE, CLASS_COUNT];
        let shape = outputs[0].shape();
        ensure!(
            shape == expected_shape,
            "logit shape is {shape:?}, expected {expected_shape:?}"
        );
        let logits = outputs[0].try_as_plain_ram()?.as_slice::<f32>()?;
        Ok(Grid {
            width: LOGIT_SIZE,
            height: LOGIT_SIZE,
            values: logits
                .chunks(CLASS_COUNT)
                .map(compute_floor_log_odds)
                .collect(),
        })
    }
}

fn compute_floor_log_odds(logits: &[f32]) -> f32 {
    let maximum = logits.iter().copied().fold(f32::MIN, f32::max);
    let (mut floor_sum, mut other_sum) = (1e-6, 1e-6);
    for (class, logit) in logits.iter().enumerate() {
        if FLOOR_CLASSES.contains(&class) {
            floor_sum += (logit - maximum).exp();
        } else {
            other_sum += (logit - maximum).exp();
        }
    }
    f32::ln(floor_sum / other_sum)
}

/// A magnified view counts double, unless `whole_room` shows little but floor in it: without walls
/// or furniture around it, the model cannot tell a floor from any other surface.
fn compute_view_weight(view: &View, whole_room: &Grid<f32>) -> f32 {
    const MAGNIFIED_WEIGHT: f32 = 2.0;
    const FLOOR_SHARE_FADE: std::ops::Range<f32> = 0.5..0.9;
    if view.crop == CropRectangle::FULL {
        return 1.0;
    }
    let CropRectangle {
        x,
        y,
        width,
        height,
    } = view.crop;
    let is_floor = whole_room.map_cells(|column, row, _| {
        let offset = whole_room.normalize_position(column, row) * Vec2::new(width, height);
        f32::from(whole_room.get_nearest(Vec2::new(x, y) + offset) > 0.0)
    });
    let floor_share = is_floor.values.iter().sum::<f32>() / is_floor.values.len() as f32;
    MAGNIFIED_WEIGHT * (1.0 - smoothstep(FLOOR_SHARE_FADE.start, FLOOR_SHARE_FADE.end, floor_share))
}

/// Averages the views that cover `position`, fading each out towards its cropped edges.
fn merge_views(predictions: &[Grid<f32>], weights: [f32; VIEWS.len()], position: Vec2) -> f32 {
    const FADE_WIDTH: f32 = 0.1;
    let (mut sum, mut total_weight) = (0.0, 0.0);
    for ((view, prediction), view_weight) in VIEWS.iter().zip(predictions).zip(weights) {
        let start = Vec2::new(view.crop.x, view.crop.y);
        let end = start + Vec2::new(view.crop.width, view.crop.height);
        let start_margin = Vec2::select(start.cmpgt(Vec2::ZERO), position - start, Vec2::ONE);
        let end_margin = Vec2::select(end.cmplt(Vec2::splat(0.999)), end - position, Vec2::ONE);
        let margin = start_margin.min(end_margin).min_element();
        let weight = view_weight * (margin / FADE_WIDTH).clamp(0.0, 1.0);
        let mut view_position = (position - start) / (end - start);
        if view.is_mirrored {
            view_position.x = 1.0 - view_position.x;
        }
        sum += weight * prediction.sample(view_position + LOGIT_OFFSET);
        total_weight += weight;
    }
    sum / total_weight
}
