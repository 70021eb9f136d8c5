use serde_json::{Value, json};

use crate::support::{Seller, TestApp};

async fn get_dashboard(seller: &Seller) -> Value {
    seller
        .client
        .get("/me/firm/dashboard")
        .await
        .expect_status(200)
}

async fn record_tap(app: &TestApp, listing: &Value, channel: &str) {
    let event = json!({ "listingId": listing["id"], "channel": channel });
    app.visitor
        .post("/contact-events", event)
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn the_counts_cover_only_the_own_firm() {
    let app = TestApp::start().await;
    let (seller, other_seller) = (app.create_seller().await, app.create_seller().await);
    app.publish_listing(&seller, json!({})).await;
    app.publish_listing(&seller, json!({ "status": "draft" }))
        .await;
    app.publish_listing(&other_seller, json!({})).await;
    other_seller.client.enquire_with(&seller).await;
    seller.client.enquire_with(&other_seller).await;

    let dashboard = get_dashboard(&seller).await;
    let expected = json!({ "total": 2, "published": 1, "draft": 1, "hidden": 0 });
    assert_eq!(dashboard["listings"], expected);
    assert_eq!(dashboard["enquiries"], json!({ "total": 1, "unread": 1 }));
}

#[actix_web::test]
async fn a_pending_firm_has_fourteen_days_without_taps() {
    let app = TestApp::start().await;
    let dashboard = get_dashboard(&app.create_pending_seller().await).await;
    let days = dashboard["contactDays"].as_array().unwrap();
    assert_eq!(days.iter().filter(|day| day["callCount"] == 0).count(), 14);
}

#[actix_web::test]
async fn taps_are_grouped_by_the_calendar_day_in_india() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let india_offset = chrono::FixedOffset::east_opt(19_800).unwrap();
    let date = chrono::Utc::now().with_timezone(&india_offset).date_naive() - chrono::Days::new(3);
    for (channel, time) in [
        ("call", "00:01"),
        ("whatsapp", "00:01"),
        ("whatsapp", "23:59"),
    ] {
        let at = format!("{date}T{time}:00+05:30");
        let event = json!({ "firmId": seller.firm_id, "channel": channel, "at": at });
        app.visitor
            .post("/contact-events", event)
            .await
            .expect_status(201);
    }

    let dashboard = get_dashboard(&seller).await;
    let expected = json!({ "date": date, "callCount": 1, "whatsappCount": 2 });
    assert!(
        dashboard["contactDays"]
            .as_array()
            .unwrap()
            .contains(&expected)
    );
}

#[actix_web::test]
async fn top_listings_rank_by_taps_and_enquiries() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let second_listing = app.publish_listing(&seller, json!({})).await;
    let first_listing = app.publish_listing(&seller, json!({})).await;
    record_tap(&app, &second_listing, "call").await;
    record_tap(&app, &first_listing, "whatsapp").await;
    let buyer = app.create_buyer().await;
    buyer
        .send_enquiry(json!({ "listingId": first_listing["id"] }))
        .await;

    let top_listings = &get_dashboard(&seller).await["topListings"];
    assert_eq!(top_listings[0]["id"], first_listing["id"]);
    assert_eq!(top_listings[0]["enquiryCount"], 1);
    assert_eq!(top_listings[1]["id"], second_listing["id"]);
}
