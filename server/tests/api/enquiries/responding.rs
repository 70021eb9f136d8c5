use serde_json::json;

use super::{block_enquiry_parties, start_with_parties};
use crate::support::TestSocket;

#[actix_web::test]
async fn the_buyer_receives_a_status_change() {
    let (_app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    let mut socket = TestSocket::connect(&buyer).await.unwrap();

    seller
        .client
        .patch(&path, json!({ "status": "read" }))
        .await
        .expect_status(200);

    assert_eq!(socket.receive_event().await.0, "enquiry:status");
    assert_eq!(buyer.get(&path).await.body["status"], "read");
}

#[actix_web::test]
async fn a_status_never_moves_back() {
    let (_app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    seller
        .client
        .patch(&path, json!({ "status": "responded" }))
        .await
        .expect_status(200);
    let response = seller
        .client
        .patch(&path, json!({ "status": "read" }))
        .await;
    response.assert_error(409, "enquiry_status_conflict");
}

#[actix_web::test]
async fn a_quote_marks_the_enquiry_responded() {
    let (_app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    let quote = json!({ "quotedPrice": 68.5, "quotedUnit": "sqft", "reply": "Delivered." });
    seller.client.patch(&path, quote).await.expect_status(200);

    let enquiry = buyer.get(&path).await.body;
    assert_eq!(enquiry["status"], "responded");
    assert_eq!(enquiry["quotedPrice"], 68.5);
    assert_eq!(enquiry["reply"], "Delivered.");
}

#[actix_web::test]
async fn null_clears_a_quote_and_keeps_the_reply() {
    let (_app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    let quote = json!({ "quotedPrice": 68, "quotedUnit": "sqft", "reply": "In stock." });
    seller.client.patch(&path, quote).await.expect_status(200);

    let enquiry = seller
        .client
        .patch(&path, json!({ "quotedPrice": null }))
        .await
        .expect_status(200);
    assert!(enquiry["quotedPrice"].is_null());
    assert_eq!(enquiry["reply"], "In stock.");
}

#[actix_web::test]
async fn an_invalid_response_names_its_field() {
    let (_app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    let cases = [
        (json!({ "quotedPrice": 68 }), "quotedUnit", "required"),
        (
            json!({ "quotedPrice": -1, "quotedUnit": "sqft" }),
            "quotedPrice",
            "out_of_range",
        ),
        (json!({ "reply": "x".repeat(1001) }), "reply", "too_long"),
    ];
    for (changes, field_name, expected_code) in cases {
        seller
            .client
            .patch(&path, changes)
            .await
            .assert_field_error(field_name, expected_code);
    }
}

#[actix_web::test]
async fn the_buyer_cannot_change_an_enquiry() {
    let (_app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    buyer
        .patch(&path, json!({ "status": "read" }))
        .await
        .assert_error(403, "forbidden");
}

#[actix_web::test]
async fn another_seller_cannot_change_an_enquiry() {
    let (app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    let other_seller = app.create_seller().await;
    let response = other_seller
        .client
        .patch(&path, json!({ "status": "read" }))
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_suspended_owner_can_only_view() {
    let (app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    app.suspend_firm(&seller).await;
    seller.client.get(&path).await.expect_status(200);
    let response = seller
        .client
        .patch(&path, json!({ "status": "read" }))
        .await;
    response.assert_error(403, "firm_suspended");
}

#[actix_web::test]
async fn a_blocked_seller_cannot_reply() {
    let (app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    block_enquiry_parties(&app, "buyer").await;
    let response = seller
        .client
        .patch(&path, json!({ "reply": "Call me." }))
        .await;
    response.assert_error(403, "reply_blocked");
}
