use serde_json::{Value, json};

use super::{block_enquiry_parties, start_with_parties};
use crate::support::{ApiClient, TestSocket};

const INBOX_PATH: &str = "/me/firm/enquiries";
const UNREAD_COUNT_PATH: &str = "/me/firm/enquiries/unread-count";

fn get_enquiry_paths(page: &Value) -> Vec<String> {
    let enquiries = page["items"].as_array().unwrap().iter();
    enquiries
        .map(|enquiry| format!("/enquiries/{}", enquiry["id"].as_str().unwrap()))
        .collect()
}

async fn list_enquiry_paths(client: &ApiClient, list_path: &str) -> Vec<String> {
    get_enquiry_paths(&client.get(list_path).await.expect_status(200))
}

#[actix_web::test]
async fn the_seller_receives_a_socket_event() {
    let (_app, seller, buyer) = start_with_parties().await;
    let mut socket = TestSocket::connect(&seller.client).await.unwrap();
    let enquiry = buyer
        .send_enquiry(json!({ "firmId": seller.firm_id }))
        .await
        .body;
    let expected = ("enquiry:new".into(), json!({ "id": enquiry["id"] }));
    assert_eq!(socket.receive_event().await, expected);
}

#[actix_web::test]
async fn the_seller_sees_the_number_of_the_buyer() {
    let (_app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    let enquiry = seller.client.get(&path).await.expect_status(200);
    assert_eq!(enquiry["buyerPhone"], buyer.get("/me").await.body["phone"]);
}

#[actix_web::test]
async fn a_buyer_lists_only_their_own_enquiries() {
    let (app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    app.create_buyer().await.enquire_with(&seller).await;
    assert_eq!(list_enquiry_paths(&buyer, "/me/enquiries").await, [path]);
}

#[actix_web::test]
async fn the_inbox_pages_newest_first() {
    let (app, seller, buyer) = start_with_parties().await;
    let older_path = buyer.enquire_with(&seller).await;
    let newer_path = app.create_buyer().await.enquire_with(&seller).await;

    let first_page = seller
        .client
        .get(&format!("{INBOX_PATH}?limit=1"))
        .await
        .body;
    let next_path = format!(
        "{INBOX_PATH}?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );

    assert_eq!(get_enquiry_paths(&first_page), [newer_path]);
    assert_eq!(
        list_enquiry_paths(&seller.client, &next_path).await,
        [older_path]
    );
}

#[actix_web::test]
async fn the_inbox_filters_by_status() {
    let (app, seller, buyer) = start_with_parties().await;
    let read_path = buyer.enquire_with(&seller).await;
    app.create_buyer().await.enquire_with(&seller).await;
    seller
        .client
        .patch(&read_path, json!({ "status": "read" }))
        .await;

    let paths = list_enquiry_paths(&seller.client, &format!("{INBOX_PATH}?status=read")).await;
    assert_eq!(paths, [read_path]);
}

#[actix_web::test]
async fn an_unknown_status_filter_is_refused() {
    let (_app, seller, _) = start_with_parties().await;
    let response = seller
        .client
        .get(&format!("{INBOX_PATH}?status=open"))
        .await;
    response.assert_error(400, "malformed_request");
}

#[actix_web::test]
async fn the_unread_count_omits_read_enquiries() {
    let (app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    app.create_buyer().await.enquire_with(&seller).await;
    seller
        .client
        .patch(&path, json!({ "status": "read" }))
        .await;
    assert_eq!(
        seller.client.get(UNREAD_COUNT_PATH).await.body["unreadCount"],
        1
    );
}

#[actix_web::test]
async fn another_user_cannot_read_an_enquiry() {
    let (app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    let other_seller = app.create_seller().await;
    other_seller
        .client
        .get(&path)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn an_enquiry_stays_readable_after_its_listing_is_deleted() {
    let (app, seller, buyer) = start_with_parties().await;
    let listing = app
        .publish_listing(&seller, json!({ "title": "Katni Beige" }))
        .await;
    buyer
        .send_enquiry(json!({ "listingId": listing["id"] }))
        .await;

    let listing_path = format!("/listings/{}", listing["id"].as_str().unwrap());
    seller.client.delete(&listing_path).await.expect_status(204);

    let enquiry = &buyer.get("/me/enquiries").await.body["items"][0];
    assert_eq!(enquiry["listingTitle"], "Katni Beige");
    assert_eq!(enquiry["isListingVisible"], false);
}

#[actix_web::test]
async fn a_blocked_buyer_leaves_the_inbox_and_the_unread_count() {
    let (app, seller, buyer) = start_with_parties().await;
    buyer.enquire_with(&seller).await;
    block_enquiry_parties(&app, "firm").await;
    assert!(
        list_enquiry_paths(&seller.client, INBOX_PATH)
            .await
            .is_empty()
    );
    assert_eq!(
        seller.client.get(UNREAD_COUNT_PATH).await.body["unreadCount"],
        0
    );
}

#[actix_web::test]
async fn a_blocked_firm_leaves_the_sent_list() {
    let (app, seller, buyer) = start_with_parties().await;
    buyer.enquire_with(&seller).await;
    block_enquiry_parties(&app, "buyer").await;
    assert!(list_enquiry_paths(&buyer, "/me/enquiries").await.is_empty());
}
