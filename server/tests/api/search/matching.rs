use serde_json::{Value, json};

use crate::support::TestApp;
use crate::support::browse::build_search_path;

const MAKRANA: &str = "Makrana White Marble";
const GALAXY: &str = "Black Galaxy";
const KOTA_IN_HINDI: &str = "कोटा स्टोन नीला";
const EMERALD: &str = "Emerald Fantasy";
const DHOLPUR: &str = "Dholpur Sand Stone";

async fn start_market() -> TestApp {
    let listings = json!([
        { "title": MAKRANA, "categoryId": "marble" },
        { "title": GALAXY, "finish": "leather", "thicknessMm": 18 },
        { "title": KOTA_IN_HINDI, "categoryId": "limestone", "thicknessMm": 25 },
        { "title": EMERALD, "color": "green", "thicknessMm": 20 },
        { "title": DHOLPUR, "categoryId": "blocks", "stoneType": "other" },
    ]);
    TestApp::start_with_listings(listings).await.0
}

async fn assert_only_matches(cases: &[(&str, &str)]) {
    let app = start_market().await;
    for (query_text, expected_title) in cases {
        assert_eq!(
            app.search_titles(query_text).await,
            [*expected_title],
            "{query_text}"
        );
    }
}

#[tokio::test]
async fn words_match_in_any_order_case_and_width() {
    assert_only_matches(&[
        ("  MARBLE,makrana ", MAKRANA),
        ("ＧＡＬＡＸＹ bläck", GALAXY),
    ])
    .await;
}

#[tokio::test]
async fn an_unfinished_word_matches_its_completions() {
    assert_only_matches(&[
        ("mak", MAKRANA),
        ("black ga", GALAXY),
        ("black g", GALAXY),
        ("fant", EMERALD),
        ("emer fantasy", EMERALD),
        ("sangm", MAKRANA),
        ("मकर", MAKRANA),
    ])
    .await;
}

#[tokio::test]
async fn each_kind_of_typo_is_corrected() {
    assert_only_matches(&[
        ("glaxy", GALAXY),
        ("gaalxy", GALAXY),
        ("falaxy", GALAXY),
        ("emerrald fantasy", EMERALD),
        ("emirold", EMERALD),
        ("blackgalaxy", GALAXY),
        ("मकरना", MAKRANA),
    ])
    .await;
}

#[tokio::test]
async fn trade_aliases_match_in_either_direction() {
    assert_only_matches(&[
        ("safed marbal", MAKRANA),
        ("सफ़ेद संगमरमर", MAKRANA),
        ("मकराना", MAKRANA),
        ("kala grenite", GALAXY),
        ("kotah blue", KOTA_IN_HINDI),
        ("sandstone", DHOLPUR),
        ("lime stone", KOTA_IN_HINDI),
    ])
    .await;
}

#[tokio::test]
async fn an_unlisted_word_matches_across_scripts_by_sound() {
    let listings = json!([{ "title": EMERALD }, { "title": "सनसेट ग्रेनाइट" }]);
    let (app, _) = TestApp::start_with_listings(listings).await;
    assert_eq!(app.search_titles("एमराल्ड").await, [EMERALD]);
    assert_eq!(app.search_titles("sunset").await, ["सनसेट ग्रेनाइट"]);
}

#[tokio::test]
async fn category_color_finish_and_thickness_match_without_being_in_the_title() {
    assert_only_matches(&[
        ("black granite 18mm", GALAXY),
        ("granite 18 MM", GALAXY),
        ("१८ मिमी", GALAXY),
        ("2cm granite", EMERALD),
        ("leather finish", GALAXY),
        ("hara granite", EMERALD),
    ])
    .await;
}

#[tokio::test]
async fn stop_words_are_ignored() {
    assert_only_matches(&[
        ("makrana marble slab ka rate", MAKRANA),
        ("kota patthar", KOTA_IN_HINDI),
    ])
    .await;
}

#[tokio::test]
async fn a_word_for_stone_alone_lists_everything() {
    assert_eq!(start_market().await.search_titles("पत्थर").await.len(), 5);
}

#[tokio::test]
async fn every_word_must_match() {
    let app = start_market().await;
    for query_text in [
        "makrana granite",
        "galaxy 19mm",
        "marble xylophone",
        "quartzite",
    ] {
        assert_eq!(app.search_titles(query_text).await, [""; 0], "{query_text}");
    }
}

#[tokio::test]
async fn only_a_changed_spelling_is_reported() {
    let app = start_market().await;
    for (query_text, expected_correction) in [
        ("Black Glaxy", json!("black galaxy")),
        ("makarana", json!("makrana")),
        ("black galaxy", Value::Null),
        ("gal", Value::Null),
        ("safed", Value::Null),
    ] {
        let results = app.search(query_text, "").await;
        assert_eq!(
            results["correctedQuery"], expected_correction,
            "{query_text}"
        );
    }
}

#[tokio::test]
async fn a_sellers_misspelling_does_not_hide_the_standard_spelling() {
    let listings = json!([{ "title": "Black Galaxy" }, { "title": "Black Galxy" }]);
    let (app, _) = TestApp::start_with_listings(listings).await;
    assert_eq!(app.search_titles("galxy black").await.len(), 2);
}

#[tokio::test]
async fn the_completions_of_a_prefix_merge_into_one_order_across_pages() {
    let titles = [
        "Zebra",
        "Zenith",
        "Zebra Zenith",
        "Zebra Dune",
        "Zenith Dune",
    ];
    let listings = titles.map(|title| json!({ "title": title }));
    let (app, _) = TestApp::start_with_listings(json!(listings)).await;
    let mut found_titles = app.list_titles_by_page("/search?q=ze").await;
    found_titles.reverse();
    assert_eq!(found_titles, titles);
}

#[tokio::test]
async fn operators_and_control_characters_are_plain_separators() {
    let app = start_market().await;
    for noise in ["'", "\"", "%", "_", "\\", "&|!():*<->", "🪨", "\0", "');--"] {
        let query_text = format!("{noise}galaxy {noise} black{noise}");
        assert_eq!(
            app.search_titles(&query_text).await,
            [GALAXY],
            "{query_text:?}"
        );
        for tab in ["products", "firms", "categories"] {
            let results = app.search(noise, &format!("&tab={tab}")).await;
            assert_eq!(results["items"], json!([]), "{noise:?} in {tab}");
        }
    }
}

#[tokio::test]
async fn a_query_over_the_length_limit_is_refused() {
    let app = TestApp::start().await;
    let response = app.visitor.get(&build_search_path(&"a".repeat(5000))).await;
    response.assert_error(400, "malformed_request");
    assert_eq!(response.body["detail"], "q: longer than 120 characters");
}
