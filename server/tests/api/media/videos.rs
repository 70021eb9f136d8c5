use std::io::Cursor;

use proptest::prelude::*;
use proptest::sample::Index;
use proptest::test_runner::RngSeed;
use reqwest::Method;
use serde_json::json;
use shila_server::error::ErrorCode;
use shila_server::media::mp4::sanitize_video;

use super::mp4_builder::{LOCATION, MEDIA_DATA, Mp4Builder};
use crate::support::{ApiResponse, TestApp};

async fn upload_video(app: &TestApp, bytes: Vec<u8>) -> ApiResponse {
    app.create_seller()
        .await
        .client
        .upload_file("listing", bytes)
        .await
}

/// Publishes a listing with the default video, and returns the video's public URL.
async fn publish_video(app: &TestApp) -> String {
    let seller = app.create_seller().await;
    let response = seller
        .client
        .upload_file("listing", Mp4Builder::default().build())
        .await;
    let overrides = json!({ "videoKeys": [response.expect_status(201)["key"]] });
    app.publish_listing(&seller, overrides).await["videos"][0]["url"]
        .as_str()
        .unwrap()
        .into()
}

async fn get_range(app: &TestApp, url: &str, range: &str) -> ApiResponse {
    ApiResponse::receive(
        app.visitor
            .build_request(Method::GET, url)
            .header("range", range),
    )
    .await
}

#[actix_web::test]
async fn a_video_loses_its_location_and_keeps_its_layout() {
    let app = TestApp::start().await;

    let bytes = app.visitor.get(&publish_video(&app).await).await.bytes;

    assert!(
        !bytes
            .windows(LOCATION.len())
            .any(|window| window == LOCATION)
    );
    assert_eq!(bytes.len(), Mp4Builder::default().build().len());
    assert!(bytes.ends_with(MEDIA_DATA));
}

#[actix_web::test]
async fn a_range_request_returns_those_bytes() {
    let app = TestApp::start().await;
    let size = Mp4Builder::default().build().len();

    let response = get_range(&app, &publish_video(&app).await, "bytes=4-7").await;

    assert_eq!((response.status, &response.bytes[..]), (206, &b"ftyp"[..]));
    assert_eq!(
        response.headers["content-range"],
        format!("bytes 4-7/{size}")
    );
}

#[actix_web::test]
async fn a_range_past_the_end_is_not_satisfiable() {
    let app = TestApp::start().await;

    let response = get_range(&app, &publish_video(&app).await, "bytes=999999-").await;

    assert_eq!(response.status, 416);
}

#[actix_web::test]
async fn an_unacceptable_video_names_its_cause() {
    let app = TestApp::start().await;
    let cases = [
        (
            Mp4Builder {
                movie_duration: 61_000,
                ..Default::default()
            },
            "video_too_long",
        ),
        (
            Mp4Builder {
                track_duration: 61_000,
                ..Default::default()
            },
            "video_too_long",
        ),
        (
            Mp4Builder {
                timescale: 0,
                ..Default::default()
            },
            "video_corrupt",
        ),
        (
            Mp4Builder {
                handler_type: b"soun",
                ..Default::default()
            },
            "video_track_missing",
        ),
    ];

    for (builder, expected_code) in cases {
        upload_video(&app, builder.build())
            .await
            .assert_error(422, expected_code);
    }
}

#[actix_web::test]
async fn a_video_over_100_mb_is_refused() {
    let app = TestApp::start().await;
    let mut bytes = vec![0; 100 * 1024 * 1024 + 1];
    let video = Mp4Builder::default().build();
    bytes[..video.len()].copy_from_slice(&video);

    upload_video(&app, bytes)
        .await
        .assert_error(413, "video_too_large");
}

#[actix_web::test]
async fn a_video_is_refused_where_a_photo_is_expected() {
    let app = TestApp::start().await;

    let response = app
        .create_buyer()
        .await
        .upload_file("room", Mp4Builder::default().build())
        .await;

    response.assert_error(422, "video_not_allowed");
}

#[test]
fn a_video_truncated_at_any_length_is_corrupt() {
    let bytes = Mp4Builder::default().build();

    for length in 0..bytes.len() {
        let error = sanitize_video(&mut Cursor::new(bytes[..length].to_vec())).unwrap_err();
        assert_eq!(error.code, ErrorCode::VideoCorrupt, "length {length}");
    }
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

    #[test]
    fn damaged_headers_never_cause_a_server_error(edits in prop::collection::vec(any::<(Index, u8)>(), 1..8)) {
        let mut bytes = Mp4Builder::default().build();
        let header_length = bytes.len() - MEDIA_DATA.len();
        for (index, value) in edits {
            bytes[index.index(header_length)] = value;
        }

        let error_code = sanitize_video(&mut Cursor::new(bytes)).err().map(|error| error.code);

        prop_assert_ne!(error_code, Some(ErrorCode::InternalError));
    }
}
