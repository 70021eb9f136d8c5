use image::{Luma, Rgb};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use shila_renderer::{
    CropRectangle, FloorSource, GrayImage, RenderError, RenderOptions, RgbImage, Segmenter, Stroke,
    StrokeMode, analyze_room, render_preview,
};

use crate::fixtures::{WHITE_STONE, create_stone};

fn create_noise(width: u32, height: u32) -> RgbImage {
    RgbImage::from_fn(width, height, |x, y| {
        Rgb([x * 37 + y * 11, x * y, y * 53].map(|level| level as u8))
    })
}

#[test]
fn file_that_is_no_model_is_a_model_error() {
    assert!(matches!(
        Segmenter::load("Cargo.toml".as_ref()),
        Err(RenderError::Model(_))
    ));
}

#[test]
fn room_without_pixels_is_invalid_parameter() {
    let result = analyze_room(&RgbImage::new(0, 5), FloorSource::StrokesOnly, &[]);
    assert!(matches!(result, Err(RenderError::InvalidParameter(_))));
}

#[test]
fn portrait_panoramic_and_tiny_rooms_render() {
    let mask = GrayImage::from_fn(1, 2, |_, y| Luma([255 * y as u8]));
    for (width, height) in [(300, 640), (2048, 256), (1, 1), (3, 2), (1, 900), (900, 1)] {
        let room = create_noise(width, height);
        let analysis = analyze_room(
            &room,
            FloorSource::Known {
                mask: &mask,
                camera: None,
            },
            &[],
        )
        .unwrap();
        let preview = render_preview(
            &analysis,
            &room,
            &create_stone(WHITE_STONE),
            &RenderOptions::default(),
        )
        .unwrap();
        assert!(preview != room, "{width} by {height} is unchanged");
    }
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 12, rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn any_valid_input_renders_at_the_room_size(
        room_size in (1u32..200, 1u32..200),
        texture_size in (1u32..40, 1u32..40),
        points in prop::collection::vec([0f32..=1.0, 0f32..=1.0], 1..5),
        radius in 0.2f32..=0.5,
        [x, y] in [0f32..0.9, 0f32..0.9],
        [slab_length_mm, slab_width_mm] in [50f32..=5000.0, 50f32..=5000.0],
        rotation_degrees in -360f32..=360.0,
    ) {
        let room = create_noise(room_size.0, room_size.1);
        let stroke = Stroke { mode: StrokeMode::Add, radius, points };
        let analysis = analyze_room(&room, FloorSource::StrokesOnly, &[stroke])?;
        let texture_crop = CropRectangle { x, y, width: 1.0 - x, height: 0.01 };
        let options = RenderOptions { texture_crop, slab_length_mm, slab_width_mm, rotation_degrees, ..RenderOptions::default() };
        let preview = render_preview(&analysis, &room, &create_noise(texture_size.0, texture_size.1), &options)?;
        prop_assert_eq!(preview.dimensions(), room_size);
    }
}
