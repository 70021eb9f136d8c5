use serde_json::{Value, json};

use crate::support::{ApiClient, ApiResponse, TestApp};

const PATH: &str = "/me/shortlist";

/// Returns a server with two published listings, their ids, and a buyer.
async fn start_with_listings() -> (TestApp, [String; 2], ApiClient) {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listings = [
        app.publish_listing(&seller, json!({ "title": "First" }))
            .await,
        app.publish_listing(&seller, json!({ "title": "Second" }))
            .await,
    ];
    let buyer = app.create_buyer().await;
    (
        app,
        listings.map(|listing| listing["id"].as_str().unwrap().into()),
        buyer,
    )
}

fn get_titles(response: ApiResponse) -> Vec<Value> {
    let page = response.expect_status(200);
    let cards = page["items"].as_array().unwrap();
    cards.iter().map(|card| card["title"].clone()).collect()
}

#[actix_web::test]
async fn additions_merge_without_duplicates_and_list_last_first() {
    let (_app, ids, buyer) = start_with_listings().await;
    buyer
        .patch(PATH, json!({ "addedIds": [ids[0]] }))
        .await
        .expect_status(200);
    buyer
        .patch(PATH, json!({ "addedIds": ids }))
        .await
        .expect_status(200);
    assert_eq!(get_titles(buyer.get(PATH).await), ["Second", "First"]);
}

#[actix_web::test]
async fn a_listing_can_be_removed() {
    let (_app, ids, buyer) = start_with_listings().await;
    buyer.patch(PATH, json!({ "addedIds": ids })).await;
    let response = buyer.patch(PATH, json!({ "removedIds": [ids[1]] })).await;
    assert_eq!(get_titles(response), ["First"]);
}

#[actix_web::test]
async fn an_unknown_listing_is_skipped() {
    let (_app, ids, buyer) = start_with_listings().await;
    let changes = json!({ "addedIds": [uuid::Uuid::new_v4(), ids[0]] });
    assert_eq!(get_titles(buyer.patch(PATH, changes).await), ["First"]);
}

#[actix_web::test]
async fn a_shortlist_is_private() {
    let (app, ids, buyer) = start_with_listings().await;
    buyer.patch(PATH, json!({ "addedIds": ids })).await;
    assert!(get_titles(app.create_buyer().await.get(PATH).await).is_empty());
}

#[actix_web::test]
async fn a_hidden_listing_leaves_both_kinds_of_shortlist() {
    let (app, ids, buyer) = start_with_listings().await;
    buyer.patch(PATH, json!({ "addedIds": ids })).await;
    app.execute_sql("UPDATE listings SET status = 'hidden' WHERE title = 'Second'")
        .await;

    let cards_path = format!("/listing-cards?ids={}", ids.join(","));
    assert_eq!(get_titles(buyer.get(PATH).await), ["First"]);
    assert_eq!(get_titles(app.visitor.get(&cards_path).await), ["First"]);
}

#[actix_web::test]
async fn a_full_shortlist_refuses_an_addition() {
    let (app, ids, buyer) = start_with_listings().await;
    buyer.patch(PATH, json!({ "addedIds": [ids[0]] })).await;
    app.execute_sql(
        "WITH copies AS (
             INSERT INTO listings (firm_id, kind, category_id, title, city, image_keys, status)
             SELECT firm_id, kind, category_id, 'Copy', city, image_keys, status
             FROM listings, generate_series(1, 99) WHERE title = 'First' RETURNING id
         )
         INSERT INTO shortlist_items (user_id, listing_id)
         SELECT user_id, copies.id FROM shortlist_items, copies",
    )
    .await;
    let response = buyer.patch(PATH, json!({ "addedIds": [ids[1]] })).await;
    response.assert_error(409, "shortlist_full");
}

#[actix_web::test]
async fn malformed_ids_are_refused() {
    let app = TestApp::start().await;
    app.visitor
        .get("/listing-cards?ids=1,2")
        .await
        .assert_error(400, "malformed_request");
}
