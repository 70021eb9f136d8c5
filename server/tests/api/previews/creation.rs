use futures_util::future::join_all;
use uuid::Uuid;

use super::*;
use crate::support::{TestSocket, get_preview_path};

const SAMPLE_FLOOR_POSITION: [f32; 2] = [0.3, 0.95];

#[actix_web::test]
async fn each_sample_room_gets_the_stone_on_its_floor() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let texture_key = upload_texture(&buyer, BLUE).await;
    for sample_room in ["living-room", "bedroom", "kitchen", "lobby"] {
        let body = json!({ "sampleRoom": sample_room, "textureImageKey": texture_key });
        let preview = buyer.generate_preview(body).await;
        let color = classify_result_color(&buyer, &preview, SAMPLE_FLOOR_POSITION).await;
        assert_eq!(color, "blue", "sample_room = {sample_room}");
    }
}

#[actix_web::test]
async fn only_the_cropped_part_of_the_texture_is_laid() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let texture = RgbImage::from_fn(256, 64, |x, _| Rgb(if x < 192 { RED } else { BLUE }));
    let body = json!({
        "textureImageKey": upload_pixels(&buyer, "texture", texture).await,
        "textureCrop": { "x": 0.8, "y": 0, "width": 0.2, "height": 1 },
    });
    let preview = buyer.generate_preview(body).await;
    assert_eq!(
        classify_result_color(&buyer, &preview, SAMPLE_FLOOR_POSITION).await,
        "blue"
    );
}

#[actix_web::test]
async fn a_room_without_a_floor_fails_with_floor_not_found() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let preview = buyer
        .generate_preview(json!({ "roomImageKey": upload_room(&buyer).await }))
        .await;
    assert_eq!(
        (&preview["status"], &preview["error"]),
        (&json!("failed"), &json!("floor_not_found"))
    );
}

#[actix_web::test]
async fn the_owner_is_told_when_a_preview_is_done() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let mut socket = TestSocket::connect(&buyer).await.unwrap();
    let preview = buyer.post_preview(json!({})).await.expect_status(201);
    let expected_event = ("preview:update".to_owned(), json!({ "id": preview["id"] }));
    assert_eq!(socket.receive_event().await, expected_event);
}

#[actix_web::test]
async fn a_listing_supplies_its_cover_and_finish() {
    let app = start_with_fixed_image().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({ "finish": "flamed" }))
        .await;
    let buyer = app.create_buyer().await;
    let preview = buyer
        .generate_preview(json!({ "sourceListingId": listing["id"] }))
        .await;
    assert_eq!(preview["textureImageKey"], listing["imageKeys"][0]);
    assert_eq!(preview["finish"], "matte");
    assert_eq!(preview["sourceListing"]["title"], listing["title"]);
}

#[actix_web::test]
async fn any_image_of_the_listing_can_be_the_texture() {
    let app = start_with_fixed_image().await;
    let seller = app.create_seller().await;
    let image_keys = [
        seller.client.upload_image("listing").await,
        seller.client.upload_image("listing").await,
    ];
    let listing = app
        .publish_listing(&seller, json!({ "imageKeys": image_keys }))
        .await;
    let body = json!({ "sourceListingId": listing["id"], "textureImageKey": image_keys[1] });
    let preview = app.create_buyer().await.generate_preview(body).await;
    assert_eq!(preview["textureImageKey"], image_keys[1]);
}

#[actix_web::test]
async fn a_hidden_listing_is_not_a_source() {
    let app = start_with_fixed_image().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;
    app.hide_listing(&listing).await;
    let buyer = app.create_buyer().await;
    let response = buyer
        .post_preview(json!({ "sourceListingId": listing["id"] }))
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn another_users_uploads_are_refused() {
    let app = start_with_fixed_image().await;
    let (owner, other_user) = (app.create_buyer().await, app.create_buyer().await);
    let preview = owner
        .generate_preview(json!({ "roomImageKey": upload_room(&owner).await }))
        .await;
    for field_name in ["roomImageKey", "textureImageKey"] {
        let response = other_user
            .post_preview(json!({ field_name: preview[field_name] }))
            .await;
        response.assert_field_error(field_name, "media_not_owned");
    }
}

#[actix_web::test]
async fn a_room_and_a_texture_are_required() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    buyer
        .post("/previews", json!({}))
        .await
        .assert_field_error("roomImageKey", "required");
    let response = buyer
        .post("/previews", json!({ "sampleRoom": "kitchen" }))
        .await;
    response.assert_field_error("textureImageKey", "required");
}

#[actix_web::test]
async fn options_out_of_range_are_refused() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    for (field_name, value) in [
        ("slabLengthMm", json!(99)),
        ("slabWidthMm", json!(4001)),
        ("rotationDegrees", json!(360)),
        (
            "textureCrop",
            json!({ "x": 0.5, "y": 0, "width": 0.6, "height": 1 }),
        ),
        (
            "textureCrop",
            json!({ "x": 0, "y": 0, "width": 1, "height": 0 }),
        ),
    ] {
        let response = buyer.post_preview(json!({ field_name: value })).await;
        response.assert_field_error(field_name, "out_of_range");
    }
}

#[actix_web::test]
async fn concurrent_requests_with_one_id_create_one_preview() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let body =
        json!({ "id": Uuid::new_v4(), "textureImageKey": upload_texture(&buyer, RED).await });
    for response in join_all((0..4).map(|_| buyer.post_preview(body.clone()))).await {
        assert_eq!(response.expect_status(201)["id"], body["id"]);
    }
    assert_eq!(buyer.count_remaining_generations().await, 9);
}

#[actix_web::test]
async fn another_user_cannot_reach_a_preview() {
    let app = start_with_fixed_image().await;
    let preview = app.create_buyer().await.generate_preview(json!({})).await;
    let (other_user, path) = (app.create_buyer().await, get_preview_path(&preview));
    for response in [
        other_user.get(&path).await,
        other_user.patch(&path, json!({ "saved": true })).await,
        other_user.delete(&path).await,
        other_user
            .post_preview(json!({ "id": preview["id"] }))
            .await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn the_images_of_a_preview_need_their_signature() {
    let app = start_with_fixed_image().await;
    let preview = app.create_buyer().await.generate_preview(json!({})).await;
    for field_name in [
        "roomImageUrl",
        "resultImageUrl",
        "floorMaskUrl",
        "textureThumbnailUrl",
    ] {
        let signed_url = preview[field_name].as_str().unwrap();
        let (unsigned_url, _) = signed_url.split_once('?').unwrap();
        let statuses = (
            app.visitor.get(signed_url).await.status,
            app.visitor.get(unsigned_url).await.status,
        );
        assert_eq!(statuses, (200, 404), "field_name = {field_name}");
    }
}
