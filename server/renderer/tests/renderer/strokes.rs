use glam::Vec3;
use shila_renderer::StrokeMode::{Add, Remove};
use shila_renderer::{FloorSource, GrayImage, RenderError, Stroke, analyze_room};

use crate::fixtures::{Room, create_stroke};

const ACROSS_THE_FLOOR: [[f32; 2]; 2] = [[0.2, 0.95], [0.8, 0.95]];

fn mark_floor(room: &Room, strokes: &[Stroke]) -> Result<GrayImage, RenderError> {
    analyze_room(&room.photo, FloorSource::StrokesOnly, strokes)
        .map(|analysis| analysis.mask().clone())
}

#[test]
fn no_model_and_no_stroke_is_floor_not_found() {
    assert!(matches!(
        mark_floor(&Room::with_carpet(), &[]),
        Err(RenderError::FloorNotFound)
    ));
}

#[test]
fn one_stroke_marks_a_plain_floor_up_to_the_walls() {
    let room = Room::with_carpet();
    let mask = mark_floor(&room, &[create_stroke(Add, &ACROSS_THE_FLOOR)]).unwrap();
    let pairs = mask.iter().zip(room.mask.iter());
    let wrong_count = pairs
        .filter(|(actual, expected)| actual.abs_diff(**expected) > 127)
        .count();
    assert!(
        wrong_count < mask.len() / 100,
        "{wrong_count} pixels differ"
    );
}

#[test]
fn later_stroke_overrides_an_earlier_one() {
    let strokes = [
        create_stroke(Add, &ACROSS_THE_FLOOR),
        create_stroke(Remove, &[[0.5, 0.95]]),
    ];
    let mask = mark_floor(&Room::with_carpet(), &strokes).unwrap();
    assert_eq!(mask.get_pixel(320, 456).0, [0]);
}

#[test]
fn remove_tap_does_not_spread_over_the_whole_floor() {
    let strokes = [
        create_stroke(Add, &ACROSS_THE_FLOOR),
        create_stroke(Remove, &[[0.5, 0.95]]),
    ];
    let mask = mark_floor(&Room::with_carpet(), &strokes).unwrap();
    assert_eq!(mask.get_pixel(480, 456).0, [255]);
}

#[test]
fn add_tap_fills_a_rug_of_another_color() {
    let room = Room::with_floor(|point| match point.distance(glam::Vec2::new(0.9, 2.9)) {
        ..0.3 => Vec3::new(40.0, 60.0, 170.0),
        _ => Vec3::new(150.0, 110.0, 80.0),
    });
    let mut strokes = vec![create_stroke(Add, &ACROSS_THE_FLOOR)];
    assert_eq!(
        mark_floor(&room, &strokes).unwrap().get_pixel(350, 352).0,
        [0]
    );
    strokes.push(create_stroke(Add, &[[0.5, 0.73]]));
    assert_eq!(
        mark_floor(&room, &strokes).unwrap().get_pixel(350, 352).0,
        [255]
    );
}

#[test]
fn stroke_overrides_a_known_mask() {
    let room = Room::with_carpet();
    let source = FloorSource::Known {
        mask: &room.mask,
        camera: None,
    };
    let analysis = analyze_room(&room.photo, source, &[create_stroke(Add, &[[0.5, 0.1]])]).unwrap();
    assert_eq!(analysis.mask().get_pixel(320, 48).0, [255]);
}

#[test]
fn stroke_covers_exactly_the_pixels_within_its_radius() {
    let room = Room::with_carpet();
    let source = FloorSource::Known {
        mask: &GrayImage::new(1, 1),
        camera: None,
    };
    let stroke = create_stroke(Add, &[[0.9, 0.1], [0.1, 0.5], [0.5, 0.5], [0.5, 0.9]]);
    let analysis = analyze_room(&room.photo, source, &[stroke]).unwrap();
    // The radius is 12.8 pixels. The pairs lie across the diagonal, horizontal and vertical parts.
    for (inside, outside) in [
        ((320, 155), (320, 160)),
        ((200, 251), (200, 255)),
        ((331, 350), (335, 350)),
    ] {
        assert_eq!(analysis.mask().get_pixel(inside.0, inside.1).0, [255]);
        assert_eq!(analysis.mask().get_pixel(outside.0, outside.1).0, [0]);
    }
}

#[test]
fn coordinate_outside_the_image_is_invalid_parameter() {
    let room = Room::with_carpet();
    for coordinate in [-0.1, 1.1, f32::NAN] {
        let result = mark_floor(&room, &[create_stroke(Add, &[[0.5, coordinate]])]);
        assert!(
            matches!(result, Err(RenderError::InvalidParameter(_))),
            "{coordinate}"
        );
    }
}
