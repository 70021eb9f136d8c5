use image::ImageFormat;
use reqwest::Method;
use serde_json::{Value, json};

use crate::support::listings::get_listing_path;
use crate::support::media::build_image;
use crate::support::{ApiClient, ApiResponse, TestApp};

async fn upload_as(client: &ApiClient, purpose: &str) -> ApiResponse {
    client
        .upload_file(purpose, build_image(8, 8, ImageFormat::Png))
        .await
}

/// Returns the statuses of the unsigned URLs of an image and its thumbnail.
async fn get_public_statuses(app: &TestApp, key: &Value) -> [u16; 2] {
    let path = format!("/media/{}", key.as_str().unwrap());
    [
        app.visitor.get(&path).await.status,
        app.visitor.get(&format!("{path}/thumbnail")).await.status,
    ]
}

#[actix_web::test]
async fn only_a_verified_firm_uploads_listing_media() {
    let app = TestApp::start().await;

    upload_as(&app.visitor, "listing")
        .await
        .assert_error(401, "not_signed_in");
    upload_as(&app.create_buyer().await, "listing")
        .await
        .assert_error(403, "firm_required");
    upload_as(&app.create_pending_seller().await.client, "listing")
        .await
        .assert_error(403, "firm_not_verified");
}

#[actix_web::test]
async fn a_suspended_owner_uploads_no_firm_media() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.suspend_firm(&seller).await;

    for purpose in ["listing", "logo", "certificate"] {
        upload_as(&seller.client, purpose)
            .await
            .assert_error(403, "firm_suspended");
    }
}

#[actix_web::test]
async fn an_unknown_or_server_only_purpose_is_refused() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;

    for purpose in ["avatar", "preview"] {
        upload_as(&buyer, purpose)
            .await
            .assert_field_error("purpose", "invalid");
    }
}

#[actix_web::test]
async fn a_body_that_is_not_multipart_is_refused() {
    let app = TestApp::start().await;

    let response = app.create_buyer().await.post("/media", json!({})).await;

    response.assert_error(400, "malformed_request");
}

#[actix_web::test]
async fn uploads_stop_at_the_daily_limit() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    buyer.upload_image("texture").await;
    app.execute_sql("UPDATE daily_quotas SET used_count = 200 WHERE quota = 'other_image_uploads'")
        .await;

    upload_as(&buyer, "texture")
        .await
        .assert_error(409, "upload_limit");
}

#[actix_web::test]
async fn an_image_becomes_public_when_its_listing_is_published() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let draft = app
        .publish_listing(&seller, json!({ "status": "draft" }))
        .await;
    assert_eq!(
        get_public_statuses(&app, &draft["imageKeys"][0]).await,
        [404, 404]
    );

    seller
        .client
        .patch(&get_listing_path(&draft), json!({ "status": "published" }))
        .await;

    assert_eq!(
        get_public_statuses(&app, &draft["imageKeys"][0]).await,
        [200, 200]
    );
}

#[actix_web::test]
async fn hiding_a_listing_leaves_its_image_to_signed_urls() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, json!({})).await;

    app.hide_listing(&listing).await;

    assert_eq!(
        get_public_statuses(&app, &listing["imageKeys"][0]).await,
        [404, 404]
    );
    let detail = seller.client.get(&get_listing_path(&listing)).await.body;
    assert_eq!(
        app.visitor
            .get(detail["images"][0]["url"].as_str().unwrap())
            .await
            .status,
        200
    );
}

#[actix_web::test]
async fn suspending_a_firm_withdraws_its_logo() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let key = json!(seller.client.upload_image("logo").await);
    seller
        .update_firm(json!({ "logoKey": key }))
        .await
        .expect_status(200);
    assert_eq!(get_public_statuses(&app, &key).await, [200, 200]);

    app.suspend_firm(&seller).await;

    assert_eq!(get_public_statuses(&app, &key).await, [404, 404]);
}

#[actix_web::test]
async fn a_visible_firms_certificate_stays_private() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let key = json!(seller.client.upload_image("certificate").await);

    seller
        .update_firm(json!({ "certificateKey": key }))
        .await
        .expect_status(200);

    assert_eq!(get_public_statuses(&app, &key).await, [404, 404]);
}

#[actix_web::test]
async fn revalidation_answers_304_only_while_the_file_is_public() {
    let app = TestApp::start().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;
    let url = listing["thumbnailUrl"].as_str().unwrap();
    let entity_tag = app.visitor.get(url).await.headers["etag"].clone();
    let revalidate = || {
        ApiResponse::receive(
            app.visitor
                .build_request(Method::GET, url)
                .header("if-none-match", &entity_tag),
        )
    };
    assert_eq!(revalidate().await.status, 304);

    app.hide_listing(&listing).await;

    assert_eq!(revalidate().await.status, 404);
}
