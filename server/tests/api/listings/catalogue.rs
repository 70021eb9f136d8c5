use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::listings::get_listing_path;
use crate::support::{ApiResponse, Seller, TestApp};

async fn list_values(seller: &Seller, query: &str, field_name: &str) -> Value {
    let path = format!("/me/firm/listings?{query}");
    seller.client.list_values(&path, field_name).await
}

/// Applies `request` to every listing of `seller`.
async fn apply_to_all(seller: &Seller, mut request: Value) -> ApiResponse {
    request["ids"] = seller.client.get("/me/firm/listings/ids").await.body["ids"].take();
    seller.client.post("/me/firm/listings/bulk", request).await
}

#[actix_web::test]
async fn the_catalogue_filters_by_status() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.publish_listing(&seller, json!({})).await;
    seller.post_listing(json!({ "title": "Unfinished" })).await;

    assert_eq!(
        list_values(&seller, "status=draft", "title").await,
        json!(["Unfinished"])
    );
}

#[actix_web::test]
async fn catalogue_search_matches_every_word_literally() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    seller
        .post_listing(json!({ "title": "Tan Brown 5% off", "finish": "honed" }))
        .await;
    seller
        .post_listing(json!({ "title": "Tan Brown 50 slabs", "finish": "honed" }))
        .await;

    assert_eq!(
        list_values(&seller, "q=HONED+5%25+tan", "title").await,
        json!(["Tan Brown 5% off"])
    );
}

#[actix_web::test]
async fn one_action_raises_150_prices() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.execute_sql(
        "INSERT INTO listings (firm_id, kind, category_id, title, city, price_min, price_max, price_unit)
         SELECT id, 'product', 'granite', 'Lot', city, 85, 100, 'sqft' FROM firms, generate_series(1, 150)",
    )
    .await;

    apply_to_all(&seller, json!({ "action": "change_price", "percent": 5 }))
        .await
        .expect_status(200);

    let query = sqlx::query_scalar::<_, i64>(
        "SELECT count(*) FROM listings WHERE price_min = 89.25 AND price_max = 105",
    );
    assert_eq!(query.fetch_one(&app.pool).await.unwrap(), 150);
}

#[actix_web::test]
async fn a_retried_price_change_is_applied_once() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    seller.post_listing(json!({})).await;
    let request = json!({ "action": "change_price", "amount": -10, "requestId": Uuid::new_v4() });

    apply_to_all(&seller, request.clone())
        .await
        .expect_status(200);
    apply_to_all(&seller, request).await.expect_status(200);

    assert_eq!(list_values(&seller, "", "priceMin").await, json!([90.0]));
}

#[actix_web::test]
async fn a_price_change_skips_listings_without_a_price() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    seller.post_listing(json!({ "priceMin": null })).await;

    let response = apply_to_all(&seller, json!({ "action": "change_price", "amount": 10 })).await;

    assert_eq!(response.expect_status(200)["changedCount"], 0);
}

#[actix_web::test]
async fn one_price_below_zero_changes_no_price() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    seller.post_listing(json!({})).await;
    seller.post_listing(json!({ "priceMin": 20 })).await;

    let response = apply_to_all(&seller, json!({ "action": "change_price", "amount": -50 })).await;

    response.assert_error(422, "bulk_action_refused");
    assert_eq!(
        list_values(&seller, "", "priceMin").await,
        json!([20.0, 100.0])
    );
}

#[actix_web::test]
async fn one_listing_without_an_image_publishes_none() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.publish_listing(&seller, json!({ "status": "draft" }))
        .await;
    let incomplete_draft = seller.post_listing(json!({})).await.body;

    let response = apply_to_all(&seller, json!({ "action": "publish" })).await;

    assert_eq!(
        response.body["fields"],
        json!({ incomplete_draft["id"].as_str().unwrap(): "image_required" })
    );
    assert_eq!(
        list_values(&seller, "", "status").await,
        json!(["draft", "draft"])
    );
}

#[actix_web::test]
async fn no_bulk_action_clears_hidden() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.hide_listing(&app.publish_listing(&seller, json!({})).await)
        .await;

    for action in ["publish", "unpublish"] {
        let response = apply_to_all(&seller, json!({ "action": action })).await;
        response.assert_error(422, "bulk_action_refused");
    }
}

#[actix_web::test]
async fn another_sellers_id_deletes_nothing() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let own_listing = seller.post_listing(json!({})).await.body;
    let foreign_listing = app.create_seller().await.post_listing(json!({})).await.body;

    let request = json!({ "action": "delete", "ids": [own_listing["id"], foreign_listing["id"]] });
    let response = seller.client.post("/me/firm/listings/bulk", request).await;

    response.assert_error(404, "not_found");
    seller
        .client
        .get(&get_listing_path(&own_listing))
        .await
        .expect_status(200);
}
