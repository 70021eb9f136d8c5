use serde_json::json;

use crate::support::TestApp;
use crate::support::browse::get_item_values;

async fn search_firm_names(app: &TestApp, query_text: &str, parameters: &str) -> Vec<String> {
    let results = app
        .search(query_text, &format!("&tab=firms{parameters}"))
        .await;
    get_item_values(&results, "name")
}

#[tokio::test]
async fn firms_match_by_prefix_typo_script_and_type() {
    let app = TestApp::start().await;
    app.create_seller_with(json!({ "name": "Shree Ganesh Marbles", "type": "trader" }))
        .await;
    app.create_seller_with(json!({ "name": "Deccan Granites" }))
        .await;
    for query_text in ["gane", "ganseh marble", "sri ganesh", "श्री गणेश", "traders"]
    {
        let names = search_firm_names(&app, query_text, "").await;
        assert_eq!(names, ["Shree Ganesh Marbles"], "{query_text}");
    }
}

#[tokio::test]
async fn firms_are_limited_to_the_selected_or_named_city() {
    let app = TestApp::start().await;
    app.create_seller_with(json!({ "name": "Anand Marbles", "city": "pune" }))
        .await;
    app.create_seller_with(json!({ "name": "Amber Marbles", "city": "jaipur" }))
        .await;
    assert_eq!(
        search_firm_names(&app, "marbles", "&city=pune").await,
        ["Anand Marbles"]
    );
    assert_eq!(
        search_firm_names(&app, "anand", "&city=pune").await,
        ["Anand Marbles"]
    );
    assert_eq!(
        search_firm_names(&app, "marbles jaipur", "&city=pune").await,
        ["Amber Marbles"]
    );
}

#[tokio::test]
async fn a_firm_is_found_by_its_approved_name_only() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    seller
        .update_firm(json!({ "name": "Vindhya Exports" }))
        .await
        .expect_status(200);
    assert_eq!(search_firm_names(&app, "vindhya", "").await, [""; 0]);
    assert_eq!(
        search_firm_names(&app, "aravali", "").await,
        ["Aravali Stones"]
    );
}

#[tokio::test]
async fn a_suspended_firm_is_neither_found_nor_offered_as_a_correction() {
    let app = TestApp::start().await;
    app.suspend_firm(&app.create_seller().await).await;
    let results = app.search("aravalli", "&tab=firms").await;
    assert_eq!(
        (&results["items"], &results["correctedQuery"]),
        (&json!([]), &json!(null))
    );
}

#[tokio::test]
async fn categories_match_any_word_of_the_query() {
    let app = TestApp::start().await;
    for (query_text, expected_id) in [
        ("white marbal", "marble"),
        ("gran", "granite"),
        ("trasnport", "transport"),
        ("मंदिर", "carvings-temples"),
        ("hydra", "cranes"),
    ] {
        let results = app.search(query_text, "&tab=categories").await;
        assert_eq!(
            get_item_values(&results, "id"),
            [expected_id],
            "{query_text}"
        );
    }
}

#[tokio::test]
async fn an_unknown_tab_or_a_missing_query_is_refused() {
    let app = TestApp::start().await;
    for path in ["/search?q=marble&tab=people", "/search"] {
        app.visitor
            .get(path)
            .await
            .assert_error(400, "malformed_request");
    }
}
