use shila_renderer::{Camera, FloorSource, GrayImage, RenderError, RoomAnalysis, analyze_room};

use crate::fixtures::{FOCAL_LENGTH, PITCH, Room, YAW};

#[test]
fn fitted_camera_matches_the_true_camera() {
    let camera = Room::with_carpet().analyze().camera();
    assert!((camera.yaw - YAW).abs() < 0.03, "{camera:?}");
    assert!((camera.pitch - PITCH).abs() < 0.03, "{camera:?}");
    assert!(
        (camera.focal_length - FOCAL_LENGTH).abs() < 0.07,
        "{camera:?}"
    );
}

#[test]
fn known_camera_is_used_unchanged() {
    let room = Room::with_carpet();
    let camera = Camera {
        focal_length: 1.0,
        yaw: 0.0,
        pitch: 0.3,
        roll: 0.0,
        vertical_shift: 0.0,
        height_meters: 1.2,
    };
    let source = FloorSource::Known {
        mask: &room.mask,
        camera: Some(camera),
    };
    assert_eq!(
        analyze_room(&room.photo, source, &[]).unwrap().camera(),
        camera
    );
}

#[test]
fn known_mask_is_used_unchanged() {
    let room = Room::with_carpet();
    assert!(room.analyze().mask() == &room.mask);
}

#[test]
fn empty_mask_is_floor_not_found() {
    let source = FloorSource::Known {
        mask: &GrayImage::new(8, 8),
        camera: None,
    };
    let result = analyze_room(&Room::with_carpet().photo, source, &[]);
    assert!(matches!(result, Err(RenderError::FloorNotFound)));
}

#[test]
fn serialization_round_trip_is_lossless() {
    let analysis = Room::with_carpet().analyze();
    assert!(RoomAnalysis::from_bytes(&analysis.to_bytes().unwrap()).unwrap() == analysis);
}

#[test]
fn other_format_version_is_invalid_analysis() {
    let mut bytes = Room::with_carpet().analyze().to_bytes().unwrap();
    bytes[0] += 1;
    assert!(matches!(
        RoomAnalysis::from_bytes(&bytes),
        Err(RenderError::InvalidAnalysis(_))
    ));
}

#[test]
fn truncated_bytes_are_invalid_analysis() {
    let bytes = Room::with_carpet().analyze().to_bytes().unwrap();
    for length in [0, 1, 20, bytes.len() - 1] {
        let result = RoomAnalysis::from_bytes(&bytes[..length]);
        assert!(
            matches!(result, Err(RenderError::InvalidAnalysis(_))),
            "length {length}"
        );
    }
}
