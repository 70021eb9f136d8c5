use super::*;

#[actix_web::test]
async fn a_collage_shows_the_previews_in_the_requested_order() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let red_preview = generate_marked_preview(&buyer).await;
    let blue_preview = generate_blue_floor(&buyer, &red_preview).await;
    let body = json!({ "previewIds": [blue_preview["id"], red_preview["id"]] });
    let collage = buyer
        .post("/previews/collages", body)
        .await
        .expect_status(201);
    let image = buyer.download_image(&collage["url"]).await;
    assert_eq!(
        [[0.25, 0.8], [0.75, 0.8]].map(|position| classify_color(&image, position)),
        ["blue", "red"]
    );
}

#[actix_web::test]
async fn a_collage_refuses_another_users_preview() {
    let app = start_with_fixed_image().await;
    let preview = app.create_buyer().await.generate_preview(json!({})).await;
    let body = json!({ "previewIds": [preview["id"], preview["id"]] });
    let response = app
        .create_buyer()
        .await
        .post("/previews/collages", body)
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_collage_refuses_five_previews() {
    let app = start_with_fixed_image().await;
    let body = json!({ "previewIds": vec![uuid::Uuid::new_v4(); 5] });
    let response = app
        .create_buyer()
        .await
        .post("/previews/collages", body)
        .await;
    response.assert_field_error("previewIds", "too_long");
}
