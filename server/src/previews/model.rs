use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use shila_renderer::{CropRectangle, Finish, Stroke, StrokeMode};
use utoipa::ToSchema;

use super::sample_rooms::SampleRoom;
use crate::browse::ListingCard;
use crate::ids::{ListingId, PreviewId, RoomId, UserId};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "preview_status", rename_all = "snake_case")]
pub enum PreviewStatus {
    Pending,
    Done,
    Failed,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "preview_error", rename_all = "snake_case")]
pub enum PreviewError {
    FloorNotFound,
    GenerationFailed,
    GenerationTimeout,
    TextureUnavailable,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "preview_finish", rename_all = "snake_case")]
pub enum PreviewFinish {
    Polished,
    Matte,
}

/// The part of the texture image that shows the stone, in fractions of its width and height.
#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
pub struct TextureCrop {
    pub x: f32,
    pub y: f32,
    pub width: f32,
    pub height: f32,
}

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BrushMode {
    Add,
    Remove,
}

/// One drag of the brush that corrects the floor. A later stroke overrides an earlier one.
#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
pub struct BrushStroke {
    pub mode: BrushMode,
    /// A fraction of the room image's width.
    #[schema(minimum = 0.002, maximum = 0.1)]
    pub radius: f32,
    /// `[x, y]` pairs, 0 to 1 from the top left corner.
    #[schema(min_items = 1, max_items = 100)]
    pub points: Vec<[f32; 2]>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Preview {
    pub id: PreviewId,
    pub user_id: UserId,
    pub status: PreviewStatus,
    pub error: Option<PreviewError>,
    pub room_group_id: RoomId,
    pub room_image_key: String,
    pub room_image_url: String,
    pub room_width: i32,
    pub room_height: i32,
    pub sample_room: Option<SampleRoom>,
    pub texture_image_key: String,
    /// A listing's image is served only while buyers can see the listing.
    pub texture_image_url: String,
    pub texture_thumbnail_url: Option<String>,
    pub source_listing_id: Option<ListingId>,
    /// Null once buyers can no longer see the listing.
    pub source_listing: Option<ListingCard>,
    pub texture_crop: TextureCrop,
    pub slab_length_mm: i32,
    pub slab_width_mm: i32,
    pub rotation_degrees: i32,
    pub finish: PreviewFinish,
    /// The corrections that the next render of this preview uses.
    pub strokes: Vec<BrushStroke>,
    /// The last successful render. A pending or failed adjustment keeps it.
    pub result_image_key: Option<String>,
    pub result_image_url: Option<String>,
    pub result_thumbnail_url: Option<String>,
    /// A greyscale PNG of the result's floor; white is floor.
    pub floor_mask_url: Option<String>,
    /// True when the room's floor was corrected after the result was rendered.
    pub is_floor_outdated: bool,
    pub saved_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

/// A room photo that the user uploaded for an earlier preview.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewRoom {
    pub id: RoomId,
    pub image_key: String,
    pub image_url: String,
    pub thumbnail_url: String,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PreviewQuota {
    /// Generations per day, counted from midnight in India.
    pub limit: i32,
    pub remaining: i32,
}

impl TextureCrop {
    pub const FULL: Self = Self {
        x: 0.0,
        y: 0.0,
        width: 1.0,
        height: 1.0,
    };
}

impl From<TextureCrop> for CropRectangle {
    fn from(crop: TextureCrop) -> Self {
        Self {
            x: crop.x,
            y: crop.y,
            width: crop.width,
            height: crop.height,
        }
    }
}

impl From<PreviewFinish> for Finish {
    fn from(finish: PreviewFinish) -> Self {
        match finish {
            PreviewFinish::Polished => Self::Polished,
            PreviewFinish::Matte => Self::Matte,
        }
    }
}

impl From<&BrushStroke> for Stroke {
    fn from(stroke: &BrushStroke) -> Self {
        Self {
            mode: match stroke.mode {
                BrushMode::Add => StrokeMode::Add,
                BrushMode::Remove => StrokeMode::Remove,
            },
            radius: stroke.radius,
            points: stroke.points.clone(),
        }
    }
}
