use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage};
use reqwest::Method;
use reqwest::multipart::{Form, Part};

use super::{ApiClient, ApiResponse};

/// Returns an image whose left half is black and whose right half is white.
pub fn build_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, _| {
        Rgb([if x < width / 2 { 0 } else { 255 }; 3])
    });
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

impl ApiClient {
    /// Uploads `bytes` under a JPEG's name and content type, whatever they hold.
    pub async fn upload_file(&self, purpose: &str, bytes: Vec<u8>) -> ApiResponse {
        let file = Part::bytes(bytes)
            .file_name("photo.jpg")
            .mime_str("image/jpeg")
            .unwrap();
        let form = Form::new()
            .text("purpose", purpose.to_owned())
            .part("file", file);
        ApiResponse::receive(self.build_request(Method::POST, "/media").multipart(form)).await
    }

    /// Uploads a small image that is valid for `purpose`, and returns its key.
    pub async fn upload_image(&self, purpose: &str) -> String {
        let side = if purpose == "room" { 512 } else { 32 };
        let response = self
            .upload_file(purpose, build_image(side, side, ImageFormat::Png))
            .await;
        response.expect_status(201)["key"].as_str().unwrap().into()
    }
}
