use shila_server::media::cleanup::delete_unused_files;
use shila_server::previews::cleanup::delete_expired_previews;

use super::*;
use crate::support::get_preview_path;

async fn generate_saved_preview(client: &ApiClient, overrides: Value) -> Value {
    let preview = client.generate_preview(overrides).await;
    client
        .update_preview(&preview, json!({ "saved": true }))
        .await
}

async fn run_cleanup_after_eight_days(app: &TestApp) {
    app.execute_sql("UPDATE previews SET created_at = now() - interval '8 days'")
        .await;
    app.execute_sql("UPDATE preview_rooms SET last_used_at = now() - interval '8 days'")
        .await;
    app.execute_sql("UPDATE media SET last_used_at = now() - interval '8 days'")
        .await;
    delete_expired_previews(&app.pool).await.unwrap();
    delete_unused_files(&app.state).await.unwrap();
}

async fn get_file_statuses(client: &ApiClient, preview: &Value) -> Vec<u16> {
    let mut statuses = Vec::new();
    for field_name in [
        "roomImageUrl",
        "textureThumbnailUrl",
        "resultImageUrl",
        "floorMaskUrl",
    ] {
        statuses.push(
            client
                .get(preview[field_name].as_str().unwrap())
                .await
                .status,
        );
    }
    statuses
}

#[actix_web::test]
async fn my_previews_lists_only_saved_ones_by_default() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let saved_preview = generate_saved_preview(&buyer, json!({})).await;
    let unsaved_preview = buyer.generate_preview(json!({})).await;
    assert_eq!(
        buyer.list_values("/me/previews", "id").await,
        json!([saved_preview["id"]])
    );
    assert_eq!(
        buyer
            .list_values("/me/previews?includeUnsaved=true", "id")
            .await,
        json!([unsaved_preview["id"], saved_preview["id"]])
    );
}

#[actix_web::test]
async fn the_room_filter_lists_the_previews_of_one_photo() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let first_preview = generate_saved_preview(&buyer, json!({})).await;
    generate_saved_preview(&buyer, json!({ "sampleRoom": "kitchen" })).await;
    let last_preview = generate_saved_preview(
        &buyer,
        json!({ "roomImageKey": first_preview["roomImageKey"] }),
    )
    .await;
    let path = format!(
        "/me/previews?roomGroupId={}",
        first_preview["roomGroupId"].as_str().unwrap()
    );
    assert_eq!(
        buyer.list_values(&path, "id").await,
        json!([last_preview["id"], first_preview["id"]])
    );
}

#[actix_web::test]
async fn the_cursor_continues_the_list() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let oldest_preview = generate_saved_preview(&buyer, json!({})).await;
    generate_saved_preview(&buyer, json!({})).await;
    let page = buyer.get("/me/previews?limit=1").await.expect_status(200);
    let path = format!(
        "/me/previews?cursor={}",
        page["nextCursor"].as_str().unwrap()
    );
    assert_eq!(
        buyer.list_values(&path, "id").await,
        json!([oldest_preview["id"]])
    );
}

#[actix_web::test]
async fn used_rooms_lists_each_upload_once_and_no_sample_room() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let room_key = upload_room(&buyer).await;
    for body in [
        json!({ "roomImageKey": room_key }),
        json!({ "roomImageKey": room_key }),
        json!({}),
    ] {
        buyer.generate_preview(body).await;
    }
    assert_eq!(
        buyer.list_values("/me/preview-rooms", "imageKey").await,
        json!([room_key])
    );
}

#[actix_web::test]
async fn a_preview_without_a_result_cannot_be_saved() {
    let app = start_with_timeout().await;
    let buyer = app.create_buyer().await;
    let path = get_preview_path(&buyer.generate_preview(json!({})).await);
    buyer
        .patch(&path, json!({ "saved": true }))
        .await
        .assert_error(409, "preview_not_ready");
}

#[actix_web::test]
async fn a_preview_stops_showing_a_hidden_listing() {
    let app = start_with_fixed_image().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;
    let buyer = app.create_buyer().await;
    let preview = buyer
        .generate_preview(json!({ "sourceListingId": listing["id"] }))
        .await;
    app.hide_listing(&listing).await;
    assert_eq!(
        buyer.wait_for_preview(&preview).await["sourceListing"],
        Value::Null
    );
}

#[actix_web::test]
async fn deleting_a_preview_deletes_its_result_at_once() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    buyer
        .delete(&get_preview_path(&preview))
        .await
        .expect_status(204);
    assert_eq!(
        buyer
            .get(preview["resultImageUrl"].as_str().unwrap())
            .await
            .status,
        404
    );
}

#[actix_web::test]
async fn cleanup_deletes_an_old_unsaved_preview_with_its_files() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    run_cleanup_after_eight_days(&app).await;
    assert_eq!(get_file_statuses(&buyer, &preview).await, [404; 4]);
}

#[actix_web::test]
async fn cleanup_keeps_an_old_saved_preview_with_its_files() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = generate_saved_preview(&buyer, json!({})).await;
    run_cleanup_after_eight_days(&app).await;
    assert_eq!(get_file_statuses(&buyer, &preview).await, [200; 4]);
}

#[actix_web::test]
async fn cleanup_keeps_a_recent_unsaved_preview() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    app.execute_sql("UPDATE previews SET created_at = now() - interval '6 days'")
        .await;
    delete_expired_previews(&app.pool).await.unwrap();
    assert_eq!(buyer.get(&get_preview_path(&preview)).await.status, 200);
}

#[actix_web::test]
async fn deleting_the_account_deletes_its_previews_and_their_files() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = generate_saved_preview(&buyer, json!({})).await;
    buyer.delete("/me").await.expect_status(204);
    let count_query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM previews");
    assert_eq!(count_query.fetch_one(&app.pool).await.unwrap(), 0);
    assert_eq!(get_file_statuses(&app.visitor, &preview).await, [404; 4]);
}

#[actix_web::test]
async fn setting_saved_at_saves_a_preview() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;

    buyer
        .update_preview(&preview, json!({ "savedAt": preview["createdAt"] }))
        .await;

    assert_eq!(
        buyer.list_values("/me/previews", "id").await,
        json!([preview["id"]])
    );
}
