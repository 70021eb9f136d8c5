use glam::{Vec2, Vec3};
use image::Rgb;
use shila_renderer::{CropRectangle, Finish, RenderError, RenderOptions, RgbImage, render_preview};

use crate::fixtures::{
    BLACK_STONE, Room, WHITE_STONE, create_stone, measure_floor_contrast, measure_level,
};

fn create_matte_options() -> RenderOptions {
    RenderOptions {
        finish: Finish::Matte,
        ..RenderOptions::default()
    }
}

#[test]
fn pixels_outside_the_floor_are_unchanged() {
    let room = Room::with_carpet();
    let preview = room.render(&create_stone(BLACK_STONE), RenderOptions::default());
    for (x, y, _) in room
        .mask
        .enumerate_pixels()
        .filter(|(_, _, level)| level.0 == [0])
    {
        assert_eq!(
            preview.get_pixel(x, y),
            room.photo.get_pixel(x, y),
            "at {x}, {y}"
        );
    }
}

#[test]
fn white_stone_stays_white_in_a_dim_room() {
    let mut room = Room::with_carpet();
    room.photo.iter_mut().for_each(|level| *level /= 2);
    let level = measure_level(
        &room.render(&create_stone(WHITE_STONE), create_matte_options()),
        300,
        400,
    );
    assert!(level > 170.0, "level is {level}");
}

#[test]
fn chequered_floor_does_not_show_through() {
    let room = Room::with_floor(|point| {
        let is_dark = (point / 0.4).floor().element_sum().rem_euclid(2.0) == 0.0;
        Vec3::splat(if is_dark { 30.0 } else { 220.0 })
    });
    let contrast =
        measure_floor_contrast(&room.render(&create_stone(WHITE_STONE), create_matte_options()));
    assert!(contrast < 20.0, "contrast is {contrast}");
}

#[test]
fn soft_shadow_is_kept() {
    let room = Room::with_floor(|point| {
        let distance = point.distance(Vec2::new(0.7, 2.3));
        Vec3::new(150.0, 110.0, 80.0) * (0.5 + distance).min(1.0)
    });
    let contrast =
        measure_floor_contrast(&room.render(&create_stone(WHITE_STONE), create_matte_options()));
    assert!(contrast > 40.0, "contrast is {contrast}");
}

#[test]
fn only_polished_stone_reflects_the_window() {
    let room = Room::with_carpet();
    let measure_reflection = |options| {
        let preview = room.render(&create_stone(BLACK_STONE), options);
        measure_level(&preview, 310, 305) - measure_level(&preview, 170, 330)
    };
    assert!(measure_reflection(RenderOptions::default()) > 30.0);
    assert!(measure_reflection(create_matte_options()) < 5.0);
}

#[test]
fn uneven_lighting_of_the_texture_is_removed() {
    let texture = RgbImage::from_fn(128, 128, |x, _| Rgb([120 + (x * 3 / 4) as u8; 3]));
    let contrast =
        measure_floor_contrast(&Room::with_carpet().render(&texture, create_matte_options()));
    assert!(contrast < 15.0, "contrast is {contrast}");
}

#[test]
fn only_the_cropped_part_of_the_texture_is_laid() {
    let texture = RgbImage::from_fn(128, 128, |x, _| {
        Rgb(if x < 64 { [0, 255, 0] } else { BLACK_STONE })
    });
    let texture_crop = CropRectangle {
        x: 0.6,
        y: 0.0,
        width: 0.4,
        height: 1.0,
    };
    let preview = Room::with_carpet().render(
        &texture,
        RenderOptions {
            texture_crop,
            ..create_matte_options()
        },
    );
    assert!(
        preview
            .pixels()
            .all(|Rgb([red, green, _])| green.saturating_sub(*red) < 10)
    );
}

#[test]
fn fine_stripes_do_not_alias_on_the_far_floor() {
    let texture = RgbImage::from_fn(1024, 1024, |_, y| Rgb([if y % 4 < 2 { 0 } else { 255 }; 3]));
    let options = RenderOptions {
        slab_length_mm: 1200.0,
        slab_width_mm: 1200.0,
        ..create_matte_options()
    };
    let preview = Room::with_carpet().render(&texture, options);
    let get_level = |y| preview.get_pixel(320, y).0[1];
    let large_step_count = (300..340)
        .filter(|&y| get_level(y).abs_diff(get_level(y + 1)) > 20)
        .count();
    assert_eq!(large_step_count, 0);
}

#[test]
fn halving_the_slab_length_doubles_the_joints() {
    let room = Room::with_carpet();
    let count_joints = |slab_length_mm| {
        let options = RenderOptions {
            slab_length_mm,
            slab_width_mm: 5000.0,
            ..create_matte_options()
        };
        let preview = room.render(&create_stone(WHITE_STONE), options);
        let get_level = |x| preview.get_pixel(x, 440).0[1];
        let is_joint = |x| get_level(x) + 8 < get_level(x - 3).min(get_level(x + 3));
        (20..620)
            .filter(|&x| is_joint(x) && !is_joint(x - 1))
            .count()
    };
    // The row spans about 2.7 m of floor.
    assert!(
        (4..=5).contains(&count_joints(600.0)),
        "{}",
        count_joints(600.0)
    );
    assert!(
        (8..=10).contains(&count_joints(300.0)),
        "{}",
        count_joints(300.0)
    );
}

#[test]
fn rotation_changes_the_layout() {
    let (room, stone) = (Room::with_carpet(), create_stone(WHITE_STONE));
    let rotated = RenderOptions {
        rotation_degrees: 45.0,
        ..RenderOptions::default()
    };
    assert!(room.render(&stone, rotated) != room.render(&stone, RenderOptions::default()));
}

#[test]
fn watermark_is_drawn_near_the_bottom_right() {
    let preview = Room::with_carpet().render(&create_stone(BLACK_STONE), create_matte_options());
    let corner = image::imageops::crop_imm(&preview, 520, 440, 120, 40).to_image();
    assert!(corner.iter().any(|&level| level > 200));
}

#[test]
fn options_out_of_range_are_invalid_parameter() {
    let room = Room::with_carpet();
    let analysis = room.analyze();
    let default = RenderOptions::default();
    for options in [
        RenderOptions {
            slab_length_mm: 0.0,
            ..default
        },
        RenderOptions {
            rotation_degrees: f32::NAN,
            ..default
        },
        RenderOptions {
            texture_crop: CropRectangle {
                x: 0.5,
                ..CropRectangle::FULL
            },
            ..default
        },
    ] {
        let result = render_preview(&analysis, &room.photo, &create_stone(WHITE_STONE), &options);
        assert!(
            matches!(result, Err(RenderError::InvalidParameter(_))),
            "{options:?}"
        );
    }
}

#[test]
fn room_of_another_size_is_invalid_parameter() {
    let stone = create_stone(WHITE_STONE);
    let result = render_preview(
        &Room::with_carpet().analyze(),
        &stone,
        &stone,
        &RenderOptions::default(),
    );
    assert!(matches!(result, Err(RenderError::InvalidParameter(_))));
}
