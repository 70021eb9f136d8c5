use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::TestApp;
use crate::support::listings::get_listing_path;

#[actix_web::test]
async fn concurrent_retries_create_one_listing() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let id = Uuid::new_v4();

    let responses = join_all((0..8).map(|_| seller.post_listing(json!({ "id": id })))).await;

    assert!(responses.iter().all(|response| response.status == 201));
    let catalogue = seller.client.get("/me/firm/listings").await.body;
    assert_eq!(catalogue["items"].as_array().unwrap().len(), 1);
}

#[actix_web::test]
async fn a_stone_category_fixes_the_stone_type() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;

    let listing = seller
        .post_listing(json!({ "stoneType": "marble" }))
        .await
        .expect_status(201);

    assert_eq!(listing["stoneType"], "granite");
}

#[actix_web::test]
async fn a_service_has_no_stone_attributes() {
    let app = TestApp::start().await;
    let overrides = json!({ "categoryId": "transport", "finish": "honed" });

    let listing = app
        .publish_listing(&app.create_seller().await, overrides)
        .await;

    assert_eq!(
        (&listing["kind"], &listing["finish"]),
        (&json!("service"), &json!(null))
    );
}

#[actix_web::test]
async fn a_patch_keeps_absent_fields_and_clears_null_ones() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listing = app
        .publish_listing(&seller, json!({ "finish": "honed", "priceMin": 85.55 }))
        .await;

    let response = seller
        .client
        .patch(&get_listing_path(&listing), json!({ "finish": null }))
        .await;

    let listing = response.expect_status(200);
    assert_eq!(
        (&listing["priceMin"], &listing["finish"]),
        (&json!(85.55), &json!(null))
    );
}

#[actix_web::test]
async fn a_title_is_measured_in_characters() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;

    seller
        .post_listing(json!({ "title": "श".repeat(120) }))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn invalid_content_names_its_field() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let key = seller.client.upload_image("listing").await;
    let spec = json!({ "key": "Origin", "value": "Ongole" });
    let cases = [
        (json!({ "title": "  " }), "title", "required"),
        (json!({ "title": "a".repeat(121) }), "title", "too_long"),
        (
            json!({ "categoryId": "timber" }),
            "categoryId",
            "category_unknown",
        ),
        (json!({ "city": "atlantis" }), "city", "city_unknown"),
        (
            json!({ "specs": [{ "key": "Origin", "value": "" }] }),
            "specs",
            "invalid",
        ),
        (json!({ "specs": vec![spec; 21] }), "specs", "too_long"),
        (
            json!({ "specs": vec![json!({ "key": "", "value": "" }); 21] }),
            "specs",
            "too_long",
        ),
        (json!({ "priceMin": 0 }), "priceMin", "out_of_range"),
        (json!({ "priceMin": 1e40 }), "priceMin", "invalid"),
        (
            json!({ "priceMin": 1.005 }),
            "priceMin",
            "too_many_decimals",
        ),
        (
            json!({ "priceMax": 99 }),
            "priceMax",
            "price_range_reversed",
        ),
        (json!({ "priceUnit": null }), "priceUnit", "required"),
        (
            json!({ "status": "published" }),
            "imageKeys",
            "image_required",
        ),
        (
            json!({ "imageKeys": vec![&key; 11] }),
            "imageKeys",
            "too_many_images",
        ),
        (
            json!({ "imageKeys": vec![&key; 2] }),
            "imageKeys",
            "media_repeated",
        ),
        (
            json!({ "videoKeys": [key] }),
            "videoKeys",
            "media_type_mismatch",
        ),
        (
            json!({ "status": "published", "categoryId": "blocks", "imageKeys": [key] }),
            "stoneType",
            "stone_type_required",
        ),
    ];

    for (overrides, field_name, expected_code) in cases {
        seller
            .post_listing(overrides)
            .await
            .assert_field_error(field_name, expected_code);
    }
}

#[actix_web::test]
async fn a_key_of_another_seller_or_purpose_is_refused() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let foreign_key = app
        .create_seller()
        .await
        .client
        .upload_image("listing")
        .await;
    let certificate_key = seller.client.upload_image("certificate").await;

    for key in [foreign_key, certificate_key] {
        let response = seller.post_listing(json!({ "imageKeys": [key] })).await;
        response.assert_field_error("imageKeys", "media_not_owned");
    }
}

#[actix_web::test]
async fn a_deleted_listing_is_gone() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let path = get_listing_path(&app.publish_listing(&seller, json!({})).await);

    seller.client.delete(&path).await.expect_status(204);

    seller
        .client
        .get(&path)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_full_catalogue_refuses_another_listing() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.execute_sql(
        "INSERT INTO listings (firm_id, kind, category_id, title, city)
         SELECT id, 'product', 'granite', 'Lot', city FROM firms, generate_series(1, 2000)",
    )
    .await;

    seller
        .post_listing(json!({}))
        .await
        .assert_error(409, "listing_limit");
}

#[actix_web::test]
async fn a_null_status_is_refused_instead_of_unpublishing() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let path = get_listing_path(&app.publish_listing(&seller, json!({})).await);

    let response = seller.client.patch(&path, json!({ "status": null })).await;

    response.assert_field_error("status", "required");
}

#[actix_web::test]
async fn a_pasted_title_becomes_one_line() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;

    let response = seller
        .post_listing(json!({ "title": "Makrana\r\n  White" }))
        .await;

    assert_eq!(response.expect_status(201)["title"], "Makrana White");
}

#[actix_web::test]
async fn a_published_listing_cannot_lose_its_last_image() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let path = get_listing_path(&app.publish_listing(&seller, json!({})).await);

    let response = seller.client.patch(&path, json!({ "imageKeys": [] })).await;

    response.assert_field_error("imageKeys", "image_required");
}

#[actix_web::test]
async fn a_third_video_is_refused() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;

    let response = seller
        .post_listing(json!({ "videoKeys": ["a", "b", "c"] }))
        .await;

    response.assert_field_error("videoKeys", "too_many_videos");
}
