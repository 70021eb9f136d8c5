//! Everything that depends on the room but not on the stone.

use glam::Vec3A;
use image::codecs::png::PngEncoder;
use image::{DynamicImage, GrayImage, ImageFormat, RgbImage};
use serde::{Deserialize, Serialize};

use crate::camera::fit_camera;
use crate::color::{convert_to_luma_chroma, decode_srgb, encode_srgb};
use crate::error::check_not_empty;
use crate::floor::{
    paint_strokes, refine_prediction, remove_small_regions, spread_strokes, straighten_boundary,
    upsample_mask,
};
use crate::grid::Grid;
use crate::lighting::{
    REFLECTION_RANGE, SHADING_RANGE, estimate_illuminant, estimate_shading, trace_reflection,
};
use crate::resize::resize_to_area;
use crate::segments::{Segment, detect_segments};
use crate::{Camera, RenderError, Segmenter, Stroke};

/// Increment it whenever the layout or the meaning of `StoredAnalysis` changes.
const FORMAT_VERSION: u8 = 2;
/// Fixed working sizes make filter radii independent of the photo's resolution.
const MASK_PIXEL_COUNT: f32 = 720.0 * 540.0;
const LIGHTING_PIXEL_COUNT: f32 = 512.0 * 384.0;
/// The least share of the photo that counts as a floor.
const MIN_FLOOR_FRACTION: f32 = 0.005;

/// Where the floor comes from, before the user's strokes are applied.
#[derive(Clone, Copy)]
pub enum FloorSource<'a> {
    Model(&'a Segmenter),
    /// An exact mask of any size, white on the floor. Without a `camera`, one is fitted.
    Known {
        mask: &'a GrayImage,
        camera: Option<Camera>,
    },
    /// No model is available: the add strokes mark the floor.
    StrokesOnly,
}

/// The floor mask, camera and lighting of one room photo.
#[derive(Clone, Debug, PartialEq)]
pub struct RoomAnalysis {
    pub(crate) mask: GrayImage,
    pub(crate) camera: Camera,
    pub(crate) illuminant: Vec3A,
    /// Irradiance divided by `SHADING_RANGE`, in sRGB.
    pub(crate) shading: RgbImage,
    /// Reflected radiance divided by `REFLECTION_RANGE`, in sRGB.
    pub(crate) reflection: RgbImage,
}

/// Finds the floor of `room`, applies `strokes` in order, and estimates camera and lighting.
///
/// # Errors
/// [`RenderError::FloorNotFound`] if less than 0.5% of the photo is floor after the strokes.
pub fn analyze_room(
    room: &RgbImage,
    source: FloorSource,
    strokes: &[Stroke],
) -> Result<RoomAnalysis, RenderError> {
    check_not_empty("room", room.dimensions())?;
    strokes.iter().try_for_each(Stroke::validate)?;
    let colors = Grid::from_image(
        &resize_to_area(room, MASK_PIXEL_COUNT)?,
        convert_to_luma_chroma,
    );
    let segments = detect_segments(&colors);
    let coverage = compute_coverage(room, &colors, &segments, source, strokes)?;
    let floor = coverage.resample(colors.width, colors.height);
    if floor.values.iter().sum::<f32>() < MIN_FLOOR_FRACTION * floor.values.len() as f32 {
        return Err(RenderError::FloorNotFound);
    }
    let camera = match source {
        FloorSource::Known {
            camera: Some(camera),
            ..
        } => camera.validate().map(|()| camera)?,
        _ => fit_camera(segments, &floor),
    };

    let radiance = Grid::from_image(&resize_to_area(room, LIGHTING_PIXEL_COUNT)?, decode_srgb);
    let floor = floor.resample(radiance.width, radiance.height);
    let projection = camera.create_projection(coverage.size());
    let (shading, reflection) = rayon::join(
        || estimate_shading(&radiance, &floor, &projection),
        || trace_reflection(&radiance, &floor, &projection),
    );
    // Cells far from the floor are never sampled, and black compresses to almost nothing.
    let is_sampled = floor.blur(2).map(|coverage| f32::from(coverage > 1e-4));
    let encode_light = |light: Grid<Vec3A>, range: f32| {
        light
            .map_cells(|x, y, color| color * is_sampled.get(x, y) / range)
            .to_image(encode_srgb)
    };
    Ok(RoomAnalysis {
        mask: coverage.to_gray_image(),
        camera,
        illuminant: estimate_illuminant(&radiance, &floor),
        shading: encode_light(shading, SHADING_RANGE),
        reflection: encode_light(reflection, REFLECTION_RANGE),
    })
}

/// The share of each pixel of `room` that is floor.
fn compute_coverage(
    room: &RgbImage,
    colors: &Grid<Vec3A>,
    segments: &[Segment],
    source: FloorSource,
    strokes: &[Stroke],
) -> Result<Grid<f32>, RenderError> {
    let mut probability = match source {
        FloorSource::Model(segmenter) => {
            let log_odds = segmenter.predict_floor(room, colors.width, colors.height)?;
            refine_prediction(&log_odds, colors)
        }
        FloorSource::Known { mask, .. } => {
            check_not_empty("mask", mask.dimensions())?;
            // An exact mask needs no refinement, and only the brush itself changes it.
            let mut coverage = Grid::from_gray_image(mask);
            if mask.dimensions() != room.dimensions() {
                coverage = coverage.resample(room.width() as usize, room.height() as usize);
            }
            paint_strokes(&mut coverage, strokes);
            return Ok(coverage);
        }
        FloorSource::StrokesOnly => colors.map(|_| 0.0),
    };
    spread_strokes(&mut probability, colors, strokes);
    straighten_boundary(&mut probability, segments);
    remove_small_regions(&mut probability);
    let mut coverage = upsample_mask(&probability, colors, room);
    paint_strokes(&mut coverage, strokes);
    Ok(coverage)
}

#[derive(Serialize, Deserialize)]
struct StoredAnalysis<'a> {
    camera: Camera,
    illuminant: [f32; 3],
    mask_png: &'a [u8],
    shading_png: &'a [u8],
    reflection_png: &'a [u8],
}

impl RoomAnalysis {
    /// The floor at the room's size: 255 is floor, 0 is not, and edges lie between.
    pub fn mask(&self) -> &GrayImage {
        &self.mask
    }

    pub fn camera(&self) -> Camera {
        self.camera
    }

    /// Serialises losslessly, to a version byte and the compressed parts.
    pub fn to_bytes(&self) -> Result<Vec<u8>, RenderError> {
        let stored = StoredAnalysis {
            camera: self.camera,
            illuminant: self.illuminant.into(),
            mask_png: &encode_png(self.mask.clone().into())?,
            shading_png: &encode_png(self.shading.clone().into())?,
            reflection_png: &encode_png(self.reflection.clone().into())?,
        };
        postcard::to_extend(&stored, vec![FORMAT_VERSION]).map_err(describe_invalid_analysis)
    }

    /// # Errors
    /// [`RenderError::InvalidAnalysis`] if `bytes` are corrupt or of another format version.
    pub fn from_bytes(bytes: &[u8]) -> Result<Self, RenderError> {
        let Some((&FORMAT_VERSION, payload)) = bytes.split_first() else {
            return Err(RenderError::InvalidAnalysis(format!(
                "format version is {:?}, expected {FORMAT_VERSION}",
                bytes.first()
            )));
        };
        let stored: StoredAnalysis =
            postcard::from_bytes(payload).map_err(describe_invalid_analysis)?;
        stored
            .camera
            .validate()
            .map_err(describe_invalid_analysis)?;
        let decode_png = |png| {
            image::load_from_memory_with_format(png, ImageFormat::Png)
                .map_err(describe_invalid_analysis)
        };
        Ok(Self {
            mask: decode_png(stored.mask_png)?.into_luma8(),
            camera: stored.camera,
            illuminant: stored.illuminant.into(),
            shading: decode_png(stored.shading_png)?.into_rgb8(),
            reflection: decode_png(stored.reflection_png)?.into_rgb8(),
        })
    }
}

fn encode_png(image: DynamicImage) -> Result<Vec<u8>, RenderError> {
    let mut bytes = Vec::new();
    image.write_with_encoder(PngEncoder::new(&mut bytes))?;
    Ok(bytes)
}

fn describe_invalid_analysis(cause: impl ToString) -> RenderError {
    RenderError::InvalidAnalysis(cause.to_string())
}
