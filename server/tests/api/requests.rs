//! The conventions that every route shares.

use reqwest::Method;
use serde_json::json;

use crate::support::{ApiResponse, TestApp};

#[actix_web::test]
async fn an_unknown_route_returns_a_json_error() {
    let app = TestApp::start().await;
    app.visitor
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn malformed_json_returns_a_json_error() {
    let app = TestApp::start().await;
    let request = app.visitor.build_request(Method::POST, "/auth/send-code");
    let request = request
        .header("content-type", "application/json")
        .body("{\"phone\":");
    ApiResponse::receive(request)
        .await
        .assert_error(400, "malformed_request");
}

#[actix_web::test]
async fn an_oversized_body_is_refused() {
    let app = TestApp::start().await;
    let body = json!({ "phone": "9".repeat(140_000) });
    app.visitor
        .post("/auth/send-code", body)
        .await
        .assert_error(413, "payload_too_large");
}

#[actix_web::test]
async fn a_missing_field_is_named() {
    let app = TestApp::start().await;
    app.visitor
        .post("/auth/send-code", json!({}))
        .await
        .assert_field_error("phone", "required");
}

#[actix_web::test]
async fn a_field_of_the_wrong_type_is_named() {
    let app = TestApp::start().await;
    let response = app
        .visitor
        .post("/auth/send-code", json!({ "phone": [] }))
        .await;
    response.assert_field_error("phone", "invalid");
}

#[actix_web::test]
async fn text_is_trimmed_and_loses_control_characters() {
    let app = TestApp::start().await;
    let response = app
        .create_buyer()
        .await
        .patch("/me", json!({ "displayName": " As\0ha\r\n" }))
        .await;
    assert_eq!(response.expect_status(200)["displayName"], "Asha");
}

#[actix_web::test]
async fn lengths_count_characters_not_bytes() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    buyer
        .patch("/me", json!({ "displayName": "क".repeat(60) }))
        .await
        .expect_status(200);
    let response = buyer
        .patch("/me", json!({ "displayName": "क".repeat(61) }))
        .await;
    response.assert_field_error("displayName", "too_long");
}

#[actix_web::test]
async fn invisible_text_counts_as_empty() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;

    let response = buyer
        .patch("/me", json!({ "displayName": "\u{200B}" }))
        .await;

    response.assert_field_error("displayName", "required");
}

#[actix_web::test]
async fn empty_page_parameters_count_as_absent() {
    let app = TestApp::start().await;

    for path in ["/firms?", "/listings?", "/search?q=marble&"] {
        let response = app.visitor.get(&format!("{path}cursor=&limit=")).await;
        assert_eq!(response.status, 200, "{path}: {}", response.body);
    }
}
