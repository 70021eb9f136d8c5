use serde_json::json;

use crate::support::TestApp;
use crate::support::browse::get_item_values;
use crate::support::listings::get_listing_path;

/// Browsing and searching apply filters in separate statements, so each case runs through both.
/// Every listing of these tests has "Lot" in its title.
const LIST_PATHS: [&str; 2] = ["/listings?", "/listings?q=lot"];

async fn assert_titles(app: &TestApp, parameters: &str, expected_titles: &[&str]) {
    for path in LIST_PATHS {
        let path = format!("{path}&{parameters}");
        assert_eq!(
            app.list_titles_by_page(&path).await,
            expected_titles,
            "{path}"
        );
    }
}

#[tokio::test]
async fn categories_are_listed_in_display_order() {
    let app = TestApp::start().await;
    let page = app.visitor.get("/categories").await.expect_status(200);
    let ids = get_item_values(&page, "id");
    assert_eq!((ids.len(), ids[0].as_str()), (20, "marble"));
}

#[tokio::test]
async fn a_card_has_a_thumbnail_and_firm_name_but_no_phone_number() {
    let (app, _) = TestApp::start_with_listings(json!([{}])).await;
    let page = app.visitor.get("/listings").await.expect_status(200);
    let card = &page["items"][0];
    assert_eq!(card["firmName"], "Aravali Stones");
    assert_eq!(
        app.visitor
            .get(card["thumbnailUrl"].as_str().unwrap())
            .await
            .status,
        200
    );
    assert!(!page.to_string().contains("9812345678"));
}

#[tokio::test]
async fn each_filter_keeps_only_its_matches() {
    let (app, seller) = TestApp::start_with_listings(json!([
        { "title": "Lot A", "finish": "honed", "color": "black", "thicknessMm": 18 },
        { "title": "Lot B", "categoryId": "marble", "color": "white", "thicknessMm": 30 },
        { "title": "Lot C honed black", "categoryId": "tiles-cladding", "stoneType": "marble" },
        { "title": "Lot D", "categoryId": "transport", "priceUnit": "trip" },
    ]))
    .await;
    let other_seller = app.create_seller_with(json!({ "city": "pune" })).await;
    app.publish_listing(&other_seller, json!({ "title": "Lot E" }))
        .await;

    assert_titles(&app, "category=granite&city=jaipur", &["Lot A"]).await;
    assert_titles(&app, "category=tiles-cladding", &["Lot C honed black"]).await;
    assert_titles(&app, "stoneType=marble", &["Lot C honed black", "Lot B"]).await;
    assert_titles(&app, "finish=honed", &["Lot A"]).await;
    assert_titles(&app, "color=black", &["Lot A"]).await;
    assert_titles(&app, "thickness=16-20", &["Lot A"]).await;
    assert_titles(&app, "kind=service", &["Lot D"]).await;
    let firm_filter = format!("firmId={}&category=granite", seller.firm_id);
    assert_titles(&app, &firm_filter, &["Lot A"]).await;
}

#[tokio::test]
async fn the_price_filter_matches_overlapping_ranges_per_square_foot() {
    let (app, _) = TestApp::start_with_listings(json!([
        { "title": "Lot below", "priceMin": 20, "priceMax": 49.99 },
        { "title": "Lot overlapping", "priceMin": 30, "priceMax": 50 },
        { "title": "Lot above", "priceMin": 200.01 },
        { "title": "Lot per ton", "priceMin": 100, "priceUnit": "ton" },
        { "title": "Lot on request", "priceMin": null, "priceUnit": null },
    ]))
    .await;
    for sort in ["newest", "price_asc", "price_desc"] {
        assert_titles(
            &app,
            &format!("price=50-200&sort={sort}"),
            &["Lot overlapping"],
        )
        .await;
    }
}

#[tokio::test]
async fn both_price_orders_put_other_units_last() {
    let (app, _) = TestApp::start_with_listings(json!([
        { "title": "Lot 90", "priceMin": 90 },
        { "title": "Lot per ton", "priceMin": 60, "priceUnit": "ton" },
        { "title": "Lot 40", "priceMin": 40 },
    ]))
    .await;
    assert_titles(&app, "sort=price_asc", &["Lot 40", "Lot 90", "Lot per ton"]).await;
    assert_titles(
        &app,
        "sort=price_desc",
        &["Lot 90", "Lot 40", "Lot per ton"],
    )
    .await;
}

#[tokio::test]
async fn paging_through_equal_prices_returns_each_listing_once() {
    let listings = json!([{ "title": "Lot A" }, { "title": "Lot B" }, { "title": "Lot C" }]);
    let (app, _) = TestApp::start_with_listings(listings).await;
    for path in LIST_PATHS {
        let mut titles = app
            .list_titles_by_page(&format!("{path}&sort=price_desc"))
            .await;
        titles.sort();
        assert_eq!(titles, ["Lot A", "Lot B", "Lot C"]);
    }
}

#[tokio::test]
async fn a_publication_between_pages_neither_repeats_nor_skips_a_listing() {
    let listings = json!([{ "title": "Lot A" }, { "title": "Lot B" }]);
    let (app, seller) = TestApp::start_with_listings(listings).await;
    let first_page = app
        .visitor
        .get("/listings?limit=1")
        .await
        .expect_status(200);
    app.publish_listing(&seller, json!({ "title": "Lot C" }))
        .await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    assert_eq!(
        app.list_titles(&format!("/listings?cursor={cursor}")).await,
        ["Lot A"]
    );
}

#[tokio::test]
async fn a_listing_is_new_from_its_first_publication() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listings = json!([
        { "title": "Lot drafted first", "status": "draft" },
        { "title": "Lot republished" },
    ]);
    let listings = app.publish_listings(&seller, listings).await;
    for (index, status) in [(0, "published"), (1, "draft"), (1, "published")] {
        let path = get_listing_path(&listings[index]);
        seller
            .client
            .patch(&path, json!({ "status": status }))
            .await
            .expect_status(200);
    }
    assert_titles(&app, "", &["Lot drafted first", "Lot republished"]).await;
}

#[tokio::test]
async fn each_scope_widens_the_city() {
    let app = TestApp::start().await;
    for (city, delivery_states) in [
        ("mumbai", json!([])),
        ("thane", json!([])),
        ("makrana", json!(["27"])),
        ("jaipur", json!(["07"])),
    ] {
        let firm = json!({ "city": city, "deliveryStates": delivery_states });
        let seller = app.create_seller_with(firm).await;
        app.publish_listing(&seller, json!({ "title": format!("Lot {city}") }))
            .await;
    }
    assert_titles(&app, "city=mumbai", &["Lot mumbai"]).await;
    assert_titles(
        &app,
        "city=mumbai&scope=nearby",
        &["Lot thane", "Lot mumbai"],
    )
    .await;
    assert_titles(
        &app,
        "city=mumbai&scope=delivery_state",
        &["Lot makrana", "Lot mumbai"],
    )
    .await;
}

#[tokio::test]
async fn drafts_hidden_listings_and_suspended_firms_are_not_listed() {
    let listings = json!([{ "title": "Lot visible" }, { "title": "Lot draft", "status": "draft" }]);
    let (app, seller) = TestApp::start_with_listings(listings).await;
    let hidden_listing = app
        .publish_listing(&seller, json!({ "title": "Lot hidden" }))
        .await;
    app.hide_listing(&hidden_listing).await;
    let suspended_seller = app.create_seller().await;
    app.publish_listing(&suspended_seller, json!({ "title": "Lot suspended" }))
        .await;
    app.suspend_firm(&suspended_seller).await;
    assert_titles(&app, "", &["Lot visible"]).await;
}

#[tokio::test]
async fn an_unknown_filter_value_is_refused_by_name() {
    let app = TestApp::start().await;
    for (name, value) in [
        ("city", "atlantis"),
        ("scope", "world"),
        ("kind", "rental"),
        ("category", "plastic"),
        ("stoneType", "brick"),
        ("finish", "shiny"),
        ("color", "clear"),
        ("thickness", "20-16"),
        ("price", "cheap"),
        ("firmId", "7"),
        ("sort", "random"),
    ] {
        let response = app.visitor.get(&format!("/listings?{name}={value}")).await;
        response.assert_error(400, "malformed_request");
        assert_eq!(response.body["fields"], json!({ name: "invalid" }));
    }
}

#[tokio::test]
async fn a_malformed_cursor_or_one_of_another_sort_is_refused() {
    let (app, _) = TestApp::start_with_listings(json!([{}, {}])).await;
    let page = app
        .visitor
        .get("/listings?limit=1")
        .await
        .expect_status(200);
    for cursor in ["e30", "%00", page["nextCursor"].as_str().unwrap()] {
        let path = format!("/listings?sort=price_asc&cursor={cursor}");
        app.visitor
            .get(&path)
            .await
            .assert_error(400, "cursor_invalid");
    }
}

#[tokio::test]
async fn similar_listings_share_the_category_with_the_same_color_first() {
    let (app, seller) = TestApp::start_with_listings(json!([
        { "title": "Black granite", "color": "black" },
        { "title": "Red granite", "color": "red" },
        { "title": "Black marble", "color": "black", "categoryId": "marble" },
    ]))
    .await;
    let listing = app
        .publish_listing(&seller, json!({ "color": "black" }))
        .await;
    let path = format!("{}/similar", get_listing_path(&listing));
    assert_eq!(
        app.list_titles(&path).await,
        ["Black granite", "Red granite"]
    );
}

#[tokio::test]
async fn a_draft_has_no_similar_listings() {
    let (app, seller) = TestApp::start_with_listings(json!([{}])).await;
    let draft = seller.post_listing(json!({})).await.expect_status(201);
    let path = format!("{}/similar", get_listing_path(&draft));
    app.visitor.get(&path).await.assert_error(404, "not_found");
}
