use serde_json::json;

use crate::support::TestApp;
use crate::support::browse::get_item_values;

async fn list_names(app: &TestApp, query: &str) -> Vec<String> {
    let response = app.visitor.get(&format!("/firms?{query}")).await;
    get_item_values(&response.expect_status(200), "name")
}

async fn create_firm(app: &TestApp, name: &str, city: &str, firm_type: &str) {
    app.create_seller_with(json!({ "name": name, "city": city, "type": firm_type }))
        .await;
}

#[actix_web::test]
async fn the_directory_filters_by_city_and_type() {
    let app = TestApp::start().await;
    create_firm(&app, "Pune Trader", "pune", "trader").await;
    create_firm(&app, "Pune Supplier", "pune", "supplier").await;
    create_firm(&app, "Jaipur Trader", "jaipur", "trader").await;
    assert_eq!(
        list_names(&app, "city=pune&type=trader").await,
        ["Pune Trader"]
    );
}

#[actix_web::test]
async fn a_scope_widens_the_directory_beyond_the_city() {
    let app = TestApp::start().await;
    create_firm(&app, "Nearby", "kishangarh", "trader").await;
    let delivering_firm = json!({ "name": "Delivers", "city": "pune", "deliveryStates": ["08"] });
    app.create_seller_with(delivering_firm).await;
    assert_eq!(
        list_names(&app, "city=ajmer&scope=nearby").await,
        ["Nearby"]
    );
    assert_eq!(
        list_names(&app, "city=ajmer&scope=delivery_state").await,
        ["Delivers"]
    );
}

#[actix_web::test]
async fn the_directory_omits_pending_and_suspended_firms() {
    let app = TestApp::start().await;
    app.create_pending_seller().await;
    app.suspend_firm(&app.create_seller().await).await;
    create_firm(&app, "Visible", "pune", "trader").await;
    assert_eq!(list_names(&app, "").await, ["Visible"]);
}

#[actix_web::test]
async fn paging_neither_repeats_nor_skips_while_firms_are_added() {
    let app = TestApp::start().await;
    create_firm(&app, "First", "pune", "trader").await;
    create_firm(&app, "Second", "pune", "trader").await;
    let page = app.visitor.get("/firms?limit=1").await.expect_status(200);
    create_firm(&app, "Third", "pune", "trader").await;
    let query = format!("cursor={}", page["nextCursor"].as_str().unwrap());
    assert_eq!(list_names(&app, &query).await, ["First"]);
}

#[actix_web::test]
async fn a_card_counts_published_listings_and_shows_three_covers() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    for status in ["published", "published", "published", "published", "draft"] {
        app.publish_listing(&seller, json!({ "status": status }))
            .await;
    }
    let card = &app.visitor.get("/firms").await.expect_status(200)["items"][0];
    assert_eq!(card["listingCount"], 4);
    assert_eq!(card["thumbnailUrls"].as_array().unwrap().len(), 3);
}

#[actix_web::test]
async fn only_the_profile_has_phone_numbers() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let card = &app.visitor.get("/firms").await.expect_status(200)["items"][0];
    let profile = app
        .visitor
        .get(&format!("/firms/{}", seller.firm_id))
        .await
        .expect_status(200);
    assert_eq!((card.get("phone"), card.get("whatsapp")), (None, None));
    assert_eq!(profile["phone"], "+919812345678");
}

#[actix_web::test]
async fn the_profile_has_no_private_fields() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let profile = app
        .visitor
        .get(&format!("/firms/{}", seller.firm_id))
        .await
        .expect_status(200);
    for field_name in [
        "ownerId",
        "rejectReason",
        "certificateKey",
        "certificateUrl",
    ] {
        assert_eq!(profile.get(field_name), None, "{field_name}");
    }
}

#[actix_web::test]
async fn an_unknown_filter_value_is_refused() {
    let app = TestApp::start().await;
    let response = app.visitor.get("/firms?type=quarry").await;
    response.assert_error(400, "malformed_request");
}
