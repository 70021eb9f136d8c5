//! Runs the segmentation model named by `FLOOR_MODEL_PATH`. The renderer is given no mask.

use image::Rgb;
use shila_imaging::decode_image;
use shila_renderer::{FloorSource, RenderError, RgbImage, Segmenter, analyze_room};

fn read_sample_image(file_name: &str) -> RgbImage {
    let path = format!(
        "{}/../data/sample_rooms/{file_name}",
        env!("CARGO_MANIFEST_DIR")
    );
    decode_image(&std::fs::read(&path).expect(&path)).expect(&path)
}

fn load_segmenter() -> Segmenter {
    let model_path = std::env::var_os("FLOOR_MODEL_PATH").expect("FLOOR_MODEL_PATH is not set");
    Segmenter::load(model_path.as_ref()).expect("FLOOR_MODEL_PATH is not the model")
}

#[test]
fn model_finds_the_floor_of_a_furnished_room() {
    let room = read_sample_image("living-room.jpg");
    let expected = read_sample_image("living-room_mask.png");

    let analysis = analyze_room(&room, FloorSource::Model(&load_segmenter()), &[]).unwrap();

    let pairs = analysis.mask().iter().zip(expected.pixels());
    let labels = pairs.map(|(&actual, expected)| (actual > 127, expected.0[0] > 127));
    let intersection = labels
        .clone()
        .filter(|&(actual, expected)| actual && expected)
        .count();
    let union = labels
        .filter(|&(actual, expected)| actual || expected)
        .count();
    let iou = intersection as f32 / union as f32;
    assert!(iou > 0.85, "IoU is {iou}");
}

#[test]
fn blank_wall_is_floor_not_found() {
    let wall = RgbImage::from_pixel(640, 512, Rgb([210, 205, 195]));
    let result = analyze_room(&wall, FloorSource::Model(&load_segmenter()), &[]);
    assert!(matches!(result, Err(RenderError::FloorNotFound)));
}
