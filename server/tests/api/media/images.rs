use image::codecs::jpeg::JpegEncoder;
use image::{
    DynamicImage, GrayAlphaImage, GrayImage, ImageBuffer, ImageEncoder, ImageFormat, Luma, LumaA,
    Rgb, RgbImage, RgbaImage,
};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use crate::support::media::build_image;
use crate::support::{ApiResponse, TestApp};

/// Big-endian EXIF with orientation 6 (rotate 90 degrees clockwise), then a location.
const EXIF: &[u8] = b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0GPS 26.9N";

async fn upload_texture(app: &TestApp, bytes: Vec<u8>) -> ApiResponse {
    app.create_buyer().await.upload_file("texture", bytes).await
}

/// Uploads `bytes` and downloads the URL in the response's `url_field`.
async fn upload_and_download(bytes: Vec<u8>, url_field: &str) -> bytes::Bytes {
    let app = TestApp::start().await;
    let file = upload_texture(&app, bytes).await.expect_status(201);
    let response = app.visitor.get(file[url_field].as_str().unwrap()).await;
    assert_eq!(response.status, 200);
    response.bytes
}

fn decode_image(bytes: &[u8]) -> RgbImage {
    image::load_from_memory(bytes).unwrap().into_rgb8()
}

fn encode_jpeg_with_exif(image: &RgbImage) -> Vec<u8> {
    let mut bytes = Vec::new();
    let mut encoder = JpegEncoder::new(&mut bytes);
    encoder.set_exif_metadata(EXIF.to_vec()).unwrap();
    encoder.encode_image(image).unwrap();
    bytes
}

fn build_jpeg_with_exif() -> Vec<u8> {
    encode_jpeg_with_exif(&decode_image(&build_image(64, 32, ImageFormat::Png)))
}

#[actix_web::test]
async fn an_image_is_stored_upright() {
    let image = decode_image(&upload_and_download(build_jpeg_with_exif(), "url").await);

    assert_eq!(image.dimensions(), (32, 64));
    assert!(image[(16, 8)][0] < 32, "the black half must be on top");
}

#[actix_web::test]
async fn an_image_loses_its_metadata() {
    let bytes = upload_and_download(build_jpeg_with_exif(), "url").await;

    assert!(
        !bytes
            .windows(4)
            .any(|window| window == b"Exif" || window == b"GPS ")
    );
}

#[actix_web::test]
async fn a_large_image_is_scaled_to_2048_pixels() {
    let bytes = upload_and_download(build_image(4096, 64, ImageFormat::Png), "url").await;

    assert_eq!(decode_image(&bytes).dimensions(), (2048, 32));
}

/// Uploads a single-color `image` of 8 by 8 pixels, and returns the color that is stored.
async fn get_stored_color(image: impl Into<DynamicImage>, format: ImageFormat) -> Rgb<u8> {
    let mut bytes = std::io::Cursor::new(Vec::new());
    image.into().write_to(&mut bytes, format).unwrap();
    decode_image(&upload_and_download(bytes.into_inner(), "url").await)[(4, 4)]
}

#[actix_web::test]
async fn transparency_becomes_white() {
    let color = get_stored_color(RgbaImage::new(8, 8), ImageFormat::Png).await;

    assert_eq!(color, Rgb([255; 3]));
}

#[actix_web::test]
async fn partial_transparency_is_blended_with_white() {
    let image = GrayAlphaImage::from_pixel(8, 8, LumaA([0, 127]));

    assert_eq!(
        get_stored_color(image, ImageFormat::Png).await,
        Rgb([128; 3])
    );
}

#[actix_web::test]
async fn a_greyscale_jpeg_keeps_its_brightness() {
    let image = GrayImage::from_pixel(8, 8, Luma([128]));

    assert_eq!(
        get_stored_color(image, ImageFormat::Jpeg).await,
        Rgb([128; 3])
    );
}

#[actix_web::test]
async fn a_16_bit_greyscale_png_keeps_its_brightness() {
    let image: ImageBuffer<_, Vec<u16>> = ImageBuffer::from_pixel(8, 8, Luma([0x8080_u16]));

    assert_eq!(
        get_stored_color(image, ImageFormat::Png).await,
        Rgb([128; 3])
    );
}

#[actix_web::test]
async fn the_thumbnail_of_noise_is_at_most_15_kb() {
    let mut generator = StdRng::seed_from_u64(1);
    let noise = RgbImage::from_fn(512, 512, |_, _| Rgb([generator.random(); 3]));

    let thumbnail = upload_and_download(encode_jpeg_with_exif(&noise), "thumbnailUrl").await;

    assert!(thumbnail.len() <= 15 * 1024, "{} bytes", thumbnail.len());
}

#[actix_web::test]
async fn a_refused_format_is_named() {
    let app = TestApp::start().await;
    let cases: [(&[u8], &str); 3] = [
        (b"\0\0\0\x18ftypheic\0\0\0\0mif1heic", "HEIC"),
        (b"RIFF\0\0\0\0WEBPVP8 ", "WEBP"),
        (b"%PDF-1.7", "PDF"),
    ];

    for (bytes, expected_name) in cases {
        let body = upload_texture(&app, bytes.to_vec())
            .await
            .expect_status(422);
        assert!(
            body["message"].as_str().unwrap().contains(expected_name),
            "{body}"
        );
    }
}

#[actix_web::test]
async fn an_empty_file_is_refused() {
    let app = TestApp::start().await;

    upload_texture(&app, Vec::new())
        .await
        .assert_error(422, "format_unsupported");
}

#[actix_web::test]
async fn an_11_mb_image_is_refused() {
    let app = TestApp::start().await;
    let mut bytes = build_image(8, 8, ImageFormat::Jpeg);
    bytes.resize(11_000_000, 0);

    upload_texture(&app, bytes)
        .await
        .assert_error(413, "image_too_large");
}

#[actix_web::test]
async fn a_tiny_file_that_declares_huge_dimensions_is_refused() {
    let app = TestApp::start().await;
    let mut bytes = build_image(8, 8, ImageFormat::Jpeg);
    let frame_offset = bytes
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    bytes[frame_offset + 5..frame_offset + 9].fill(0xF0);

    upload_texture(&app, bytes)
        .await
        .assert_error(422, "image_dimensions_too_large");
}

#[actix_web::test]
async fn a_truncated_image_is_refused() {
    let app = TestApp::start().await;

    for format in [ImageFormat::Jpeg, ImageFormat::Png] {
        let mut bytes = build_image(256, 256, format);
        bytes.truncate(bytes.len() * 3 / 4);
        upload_texture(&app, bytes)
            .await
            .assert_error(422, "image_corrupt");
    }
}

#[actix_web::test]
async fn a_room_photo_under_512_pixels_is_refused() {
    let app = TestApp::start().await;

    let response = app
        .create_buyer()
        .await
        .upload_file("room", build_image(800, 511, ImageFormat::Png))
        .await;

    response.assert_error(422, "room_photo_too_small");
}
