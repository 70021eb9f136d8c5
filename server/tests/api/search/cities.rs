use serde_json::{Value, json};

use crate::support::TestApp;
use crate::support::browse::get_item_values;

async fn start_market() -> TestApp {
    let app = TestApp::start().await;
    for (city, title) in [
        ("pune", "Makrana Marble"),
        ("pune", "Salem White Granite"),
        ("bengaluru", "Steel Grey Granite"),
        ("makrana", "Albeta Marble"),
    ] {
        let seller = app.create_seller_with(json!({ "city": city })).await;
        let category_id = if title.ends_with("Marble") {
            "marble"
        } else {
            "granite"
        };
        let listing = json!({ "title": title, "categoryId": category_id });
        app.publish_listing(&seller, listing).await;
    }
    app
}

async fn search_from_pune(app: &TestApp, query_text: &str) -> (Vec<String>, Value) {
    let results = app.search(query_text, "&city=pune").await;
    (
        get_item_values(&results, "title"),
        results["queryCity"].clone(),
    )
}

#[tokio::test]
async fn a_city_in_the_query_overrides_the_selected_city() {
    let app = start_market().await;
    for query_text in [
        "granite bengaluru",
        "bangalore granite",
        "granite in Bangalore",
        "बेंगलुरु में ग्रेनाइट",
        "granite banglore",
        "granite bengal",
        "bengaluru",
    ] {
        let expected = (vec!["Steel Grey Granite".to_owned()], json!("bengaluru"));
        assert_eq!(
            search_from_pune(&app, query_text).await,
            expected,
            "{query_text}"
        );
    }
}

#[tokio::test]
async fn a_stone_named_after_a_city_is_searched_in_the_selected_city() {
    let app = start_market().await;
    for (query_text, expected_title) in [
        ("makrana", "Makrana Marble"),
        ("marble makrana", "Makrana Marble"),
        ("salem white", "Salem White Granite"),
    ] {
        let expected = (vec![expected_title.to_owned()], Value::Null);
        assert_eq!(
            search_from_pune(&app, query_text).await,
            expected,
            "{query_text}"
        );
    }
}

#[tokio::test]
async fn a_preposition_makes_a_stone_name_a_city() {
    let app = start_market().await;
    let expected = (vec!["Albeta Marble".to_owned()], json!("makrana"));
    assert_eq!(search_from_pune(&app, "marble in makrana").await, expected);
}

#[tokio::test]
async fn a_named_city_without_matches_is_reported() {
    let app = start_market().await;
    assert_eq!(
        search_from_pune(&app, "marble nagpur").await,
        (vec![], json!("nagpur"))
    );
}

#[tokio::test]
async fn the_selected_city_limits_the_results() {
    let app = start_market().await;
    assert_eq!(
        search_from_pune(&app, "steel grey").await,
        (vec![], Value::Null)
    );
}
