use serde_json::json;

use crate::support::TestApp;
use crate::support::listings::get_listing_path;

#[actix_web::test]
async fn a_visitor_sees_a_published_listing_with_the_firms_numbers() {
    let app = TestApp::start().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;

    let detail = app
        .visitor
        .get(&get_listing_path(&listing))
        .await
        .expect_status(200);

    assert_eq!(detail["firm"]["phone"], "+919812345678");
}

#[actix_web::test]
async fn only_the_owner_sees_a_draft() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let path = get_listing_path(&seller.post_listing(json!({})).await.expect_status(201));

    seller.client.get(&path).await.expect_status(200);
    for client in [
        app.visitor.clone(),
        app.create_seller().await.client,
        app.create_moderator().await,
    ] {
        client.get(&path).await.assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn the_owner_sees_why_a_listing_is_hidden() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    app.hide_listing(&listing).await;
    let path = get_listing_path(&listing);

    assert_eq!(
        seller.client.get(&path).await.body["hiddenReason"],
        "Copied photos"
    );
    app.visitor.get(&path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_seller_cannot_set_or_clear_hidden() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    let path = get_listing_path(&listing);

    let response = seller
        .client
        .patch(&path, json!({ "status": "hidden" }))
        .await;
    response.assert_error(403, "listing_hidden");
    app.hide_listing(&listing).await;
    for status in [json!("published"), json!("draft"), json!(null)] {
        let response = seller
            .client
            .patch(&path, json!({ "status": status }))
            .await;
        response.assert_error(403, "listing_hidden");
    }
}

#[actix_web::test]
async fn a_corrected_hidden_listing_stays_hidden() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    app.hide_listing(&listing).await;

    let response = seller
        .client
        .patch(&get_listing_path(&listing), json!({ "title": "Corrected" }))
        .await;

    assert_eq!(response.expect_status(200)["status"], "hidden");
}

#[actix_web::test]
async fn a_hidden_listings_images_cannot_be_reused() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    app.hide_listing(&listing).await;

    let response = seller
        .post_listing(json!({ "imageKeys": listing["imageKeys"] }))
        .await;

    response.assert_field_error("imageKeys", "media_hidden");
}

#[actix_web::test]
async fn another_seller_cannot_change_or_delete_a_listing() {
    let app = TestApp::start().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;
    let path = get_listing_path(&listing);
    let other_client = app.create_seller().await.client;

    other_client
        .patch(&path, json!({ "title": "Mine" }))
        .await
        .assert_error(404, "not_found");
    other_client
        .delete(&path)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn another_seller_cannot_take_a_listing_by_its_id() {
    let app = TestApp::start().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;

    let response = app
        .create_seller()
        .await
        .post_listing(json!({ "id": listing["id"] }))
        .await;

    response.assert_error(409, "listing_id_taken");
}

#[actix_web::test]
async fn a_pending_firm_saves_drafts_but_cannot_publish() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    let draft = seller.post_listing(json!({})).await.expect_status(201);

    let response = seller
        .client
        .patch(&get_listing_path(&draft), json!({ "status": "published" }))
        .await;

    response.assert_error(403, "firm_not_verified");
}

#[actix_web::test]
async fn a_firm_under_re_review_publishes_under_its_approved_name() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    seller
        .update_firm(json!({ "name": "New Name" }))
        .await
        .expect_status(200);

    let listing = app.publish_listing(&seller, json!({})).await;

    let detail = app
        .visitor
        .get(&get_listing_path(&listing))
        .await
        .expect_status(200);
    assert_eq!(detail["firm"]["name"], "Aravali Stones");
}

#[actix_web::test]
async fn a_suspended_owner_can_only_view() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let path = get_listing_path(&app.publish_listing(&seller, json!({})).await);
    app.suspend_firm(&seller).await;

    seller.client.get(&path).await.expect_status(200);
    seller
        .client
        .patch(&path, json!({ "title": "New" }))
        .await
        .assert_error(403, "firm_suspended");
    seller
        .client
        .delete(&path)
        .await
        .assert_error(403, "firm_suspended");
    seller
        .post_listing(json!({}))
        .await
        .assert_error(403, "firm_suspended");
}
