//! The rendered rooms that ship with the server, whose floor and camera are known exactly.

use std::collections::HashMap;
use std::sync::LazyLock;

use serde::{Deserialize, Serialize};
use shila_renderer::{Camera, GrayImage};
use utoipa::ToSchema;

macro_rules! include_room_files {
    ($name:literal) => {
        RoomFiles {
            jpeg: include_bytes!(concat!("../../data/sample_rooms/", $name, ".jpg")),
            mask_png: include_bytes!(concat!("../../data/sample_rooms/", $name, "_mask.png")),
        }
    };
}

static CAMERAS: LazyLock<HashMap<SampleRoom, SceneCamera>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../data/sample_rooms/cameras.json"))
        .expect("cameras.json maps each sample room to its camera")
});

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "sample_room", rename_all = "kebab-case")]
pub enum SampleRoom {
    LivingRoom,
    Bedroom,
    Kitchen,
    Lobby,
}

pub struct RoomFiles {
    pub jpeg: &'static [u8],
    pub mask_png: &'static [u8],
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SceneCamera {
    focal_length_pixels: f32,
    /// Positive to the left, the opposite of [`Camera::yaw`].
    yaw_degrees: f32,
    pitch_degrees: f32,
    roll_degrees: f32,
    height_meters: f32,
}

impl SampleRoom {
    pub fn get_files(self) -> RoomFiles {
        match self {
            Self::LivingRoom => include_room_files!("living-room"),
            Self::Bedroom => include_room_files!("bedroom"),
            Self::Kitchen => include_room_files!("kitchen"),
            Self::Lobby => include_room_files!("lobby"),
        }
    }

    pub fn decode_mask(self) -> anyhow::Result<GrayImage> {
        Ok(image::load_from_memory(self.get_files().mask_png)?.into_luma8())
    }

    pub fn get_camera(self, long_side_pixels: u32) -> Camera {
        let camera = &CAMERAS[&self];
        Camera {
            focal_length: camera.focal_length_pixels / long_side_pixels as f32,
            yaw: -camera.yaw_degrees.to_radians(),
            pitch: camera.pitch_degrees.to_radians(),
            roll: camera.roll_degrees.to_radians(),
            vertical_shift: 0.0,
            height_meters: camera.height_meters,
        }
    }
}
