use futures_util::future::join_all;

use super::*;
use crate::support::get_preview_path;

#[actix_web::test]
async fn only_ten_of_twelve_concurrent_generations_are_accepted() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let body = json!({
        "roomImageKey": upload_room(&buyer).await,
        "textureImageKey": upload_texture(&buyer, RED).await,
    });
    let responses = join_all((0..12).map(|_| buyer.post_preview(body.clone()))).await;
    let mut refusals = responses.iter().filter(|response| response.status != 201);
    assert_eq!(refusals.clone().count(), 2);
    refusals.next().unwrap().assert_error(409, "preview_limit");
}

#[actix_web::test]
async fn a_failed_generation_is_refunded() {
    let app = start_with_timeout().await;
    let buyer = app.create_buyer().await;
    buyer.generate_preview(json!({})).await;
    assert_eq!(buyer.count_remaining_generations().await, 10);
}

#[actix_web::test]
async fn the_first_result_after_a_failure_is_charged() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    generate_marked_preview(&buyer).await;
    assert_eq!(buyer.count_remaining_generations().await, 9);
}

#[actix_web::test]
async fn a_failed_adjustment_refunds_nothing() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let preview = generate_marked_preview(&buyer).await;
    buyer
        .update_preview(&preview, json!({ "strokes": [] }))
        .await;
    assert_eq!(buyer.count_remaining_generations().await, 9);
}

#[actix_web::test]
async fn an_adjustment_needs_no_generation() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    app.execute_sql("UPDATE daily_quotas SET used_count = 10 WHERE quota = 'preview_generations'")
        .await;
    let preview = buyer
        .update_preview(&preview, json!({ "rotationDegrees": 45 }))
        .await;
    assert_eq!(preview["status"], "done");
}

#[actix_web::test]
async fn retrying_a_refunded_preview_needs_a_generation() {
    let app = start_with_timeout().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    app.execute_sql("UPDATE daily_quotas SET used_count = 10 WHERE quota = 'preview_generations'")
        .await;
    let response = buyer
        .patch(&get_preview_path(&preview), json!({ "retry": true }))
        .await;
    response.assert_error(409, "preview_limit");
}

#[actix_web::test]
async fn adjustments_have_a_daily_limit() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    buyer
        .update_preview(&preview, json!({ "rotationDegrees": 45 }))
        .await;
    app.execute_sql("UPDATE daily_quotas SET used_count = 200 WHERE quota = 'preview_adjustments'")
        .await;
    let response = buyer
        .patch(
            &get_preview_path(&preview),
            json!({ "rotationDegrees": 90 }),
        )
        .await;
    response.assert_error(409, "preview_adjustment_limit");
}

#[actix_web::test]
async fn failed_generations_have_a_daily_limit() {
    let app = start_with_timeout().await;
    let buyer = app.create_buyer().await;
    buyer.generate_preview(json!({})).await;
    app.execute_sql("UPDATE daily_quotas SET used_count = 100 WHERE quota = 'preview_attempts'")
        .await;
    buyer
        .post_preview(json!({}))
        .await
        .assert_error(409, "preview_limit");
}
