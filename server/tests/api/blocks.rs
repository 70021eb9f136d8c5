use serde_json::{Value, json};

use crate::support::{ApiClient, ApiResponse, Seller, TestApp};

async fn send_enquiry(buyer: &ApiClient, seller: &Seller) -> ApiResponse {
    buyer
        .send_enquiry(json!({ "firmId": seller.firm_id }))
        .await
}

async fn block_firm(buyer: &ApiClient, seller: &Seller) -> Value {
    buyer
        .post("/blocks", json!({ "firmId": seller.firm_id }))
        .await
        .expect_status(201)
}

async fn delete_block(client: &ApiClient, block: &Value) -> ApiResponse {
    client
        .delete(&format!("/blocks/{}", block["id"].as_str().unwrap()))
        .await
}

/// Has `buyer` enquire, blocks them, and moves the enquiry out of the duplicate window.
async fn block_buyer(app: &TestApp, seller: &Seller, buyer: &ApiClient) -> Value {
    let enquiry = send_enquiry(buyer, seller).await.expect_status(201);
    app.execute_sql("UPDATE enquiries SET created_at = now() - interval '2 days'")
        .await;
    seller
        .client
        .post("/blocks", json!({ "enquiryId": enquiry["id"] }))
        .await
        .expect_status(201)
}

#[actix_web::test]
async fn blocking_a_firm_twice_lists_it_once() {
    let app = TestApp::start().await;
    let (seller, buyer) = (app.create_seller().await, app.create_buyer().await);
    let block = block_firm(&buyer, &seller).await;
    block_firm(&buyer, &seller).await;
    assert_eq!(block["name"], "Aravali Stones");
    assert_eq!(
        buyer.get("/me/blocks").await.expect_status(200)["items"],
        json!([block])
    );
}

#[actix_web::test]
async fn a_buyers_block_stops_enquiries_until_it_is_removed() {
    let app = TestApp::start().await;
    let (seller, buyer) = (app.create_seller().await, app.create_buyer().await);
    let block = block_firm(&buyer, &seller).await;
    assert_eq!(send_enquiry(&buyer, &seller).await.status, 403);
    delete_block(&buyer, &block).await.expect_status(204);
    send_enquiry(&buyer, &seller).await.expect_status(201);
}

#[actix_web::test]
async fn a_sellers_block_stops_enquiries() {
    let app = TestApp::start().await;
    let (seller, buyer) = (app.create_seller().await, app.create_buyer().await);
    block_buyer(&app, &seller, &buyer).await;
    assert_eq!(send_enquiry(&buyer, &seller).await.status, 403);
}

#[actix_web::test]
async fn a_sellers_block_removes_the_buyers_enquiries_from_the_inbox() {
    let app = TestApp::start().await;
    let (seller, buyer) = (app.create_seller().await, app.create_buyer().await);
    block_buyer(&app, &seller, &buyer).await;
    let inbox = seller
        .client
        .get("/me/firm/enquiries")
        .await
        .expect_status(200);
    assert_eq!(inbox["items"], json!([]));
}

#[actix_web::test]
async fn a_blocked_buyer_neither_sees_nor_removes_the_block() {
    let app = TestApp::start().await;
    let (seller, buyer) = (app.create_seller().await, app.create_buyer().await);
    let block = block_buyer(&app, &seller, &buyer).await;
    assert_eq!(
        buyer.get("/me/blocks").await.expect_status(200)["items"],
        json!([])
    );
    delete_block(&buyer, &block)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_seller_cannot_block_through_another_firms_enquiry() {
    let app = TestApp::start().await;
    let enquiry = send_enquiry(&app.create_buyer().await, &app.create_seller().await)
        .await
        .expect_status(201);
    let other_seller = app.create_seller().await;
    let response = other_seller
        .client
        .post("/blocks", json!({ "enquiryId": enquiry["id"] }))
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_seller_cannot_block_their_own_firm() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let response = seller
        .client
        .post("/blocks", json!({ "firmId": seller.firm_id }))
        .await;
    response.assert_error(403, "own_firm");
}
