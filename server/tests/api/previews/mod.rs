mod adjustments;
mod collages;
mod creation;
mod jobs;
mod library;
mod quotas;

use std::io::Cursor;
use std::sync::Arc;
use std::time::Duration;

use image::{ImageFormat, Rgb, RgbImage};
use serde_json::{Value, json};

use crate::stand_ins::{FixedImageGenerator, TimeoutGenerator};
use crate::support::{ApiClient, TestApp};

const RED: [u8; 3] = [200, 20, 20];
const BLUE: [u8; 3] = [20, 20, 200];
/// Positions in the room of `upload_room`.
const FLOOR_POSITION: [f32; 2] = [0.4, 0.8];
const WALL_POSITION: [f32; 2] = [0.4, 0.2];

async fn start_with_fixed_image() -> TestApp {
    TestApp::start_with(|_, dependencies| {
        dependencies.preview_generator = Arc::new(FixedImageGenerator);
    })
    .await
}

async fn start_with_timeout() -> TestApp {
    TestApp::start_with(|config, dependencies| {
        config.preview_timeout = Duration::from_millis(200);
        dependencies.preview_generator = Arc::new(TimeoutGenerator);
    })
    .await
}

async fn upload_pixels(client: &ApiClient, purpose: &str, image: RgbImage) -> Value {
    let mut png = Cursor::new(Vec::new());
    image.write_to(&mut png, ImageFormat::Png).unwrap();
    client
        .upload_file(purpose, png.into_inner())
        .await
        .expect_status(201)["key"]
        .take()
}

async fn upload_texture(client: &ApiClient, color: [u8; 3]) -> Value {
    upload_pixels(client, "texture", RgbImage::from_pixel(64, 64, Rgb(color))).await
}

/// Uploads a portrait room: a pale wall above a grey floor.
async fn upload_room(client: &ApiClient) -> Value {
    let room = RgbImage::from_fn(512, 640, |_, y| Rgb([if y < 360 { 230 } else { 110 }; 3]));
    upload_pixels(client, "room", room).await
}

fn build_stroke(mode: &str, position: [f32; 2]) -> Value {
    json!({ "mode": mode, "radius": 0.08, "points": [position] })
}

/// Generates a red floor in the room of `upload_room`, marking the floor as a user would.
async fn generate_marked_preview(client: &ApiClient) -> Value {
    let body = json!({
        "roomImageKey": upload_room(client).await,
        "textureImageKey": upload_texture(client, RED).await,
    });
    let failed_preview = client.generate_preview(body).await;
    let changes = json!({ "strokes": [build_stroke("add", FLOOR_POSITION)] });
    client.update_preview(&failed_preview, changes).await
}

async fn generate_blue_floor(client: &ApiClient, earlier_preview: &Value) -> Value {
    let body = json!({
        "roomImageKey": earlier_preview["roomImageKey"],
        "textureImageKey": upload_texture(client, BLUE).await,
    });
    client.generate_preview(body).await
}

async fn classify_result_color(
    client: &ApiClient,
    preview: &Value,
    position: [f32; 2],
) -> &'static str {
    let image = client.download_image(&preview["resultImageUrl"]).await;
    classify_color(&image, position)
}

/// Returns "red", "blue" or "neutral".
fn classify_color(image: &RgbImage, [x, y]: [f32; 2]) -> &'static str {
    let pixel = image.get_pixel(
        (x * image.width() as f32) as u32,
        (y * image.height() as f32) as u32,
    );
    match i32::from(pixel[0]) - i32::from(pixel[2]) {
        70.. => "red",
        ..=-70 => "blue",
        _ => "neutral",
    }
}
