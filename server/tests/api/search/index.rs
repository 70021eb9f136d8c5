use serde_json::{Value, json};

use crate::support::TestApp;
use crate::support::listings::get_listing_path;

const COPY_LISTING_SQL: &str = "
    INSERT INTO listings (firm_id, kind, category_id, city, image_keys, status, title)
    SELECT firm_id, kind, category_id, city, image_keys, status, $1 FROM listings LIMIT 1";

#[tokio::test]
async fn an_edited_listing_is_found_by_its_new_title_only() {
    let (app, seller) = TestApp::start_with_listings(json!([])).await;
    let listing = app
        .publish_listing(&seller, json!({ "title": "Zebra Dune" }))
        .await;
    let changes = json!({ "title": "Tiger Skin" });
    seller
        .client
        .patch(&get_listing_path(&listing), changes)
        .await
        .expect_status(200);
    assert_eq!(app.search_titles("tiger").await, ["Tiger Skin"]);
    assert_eq!(app.search_titles("zebra").await, [""; 0]);
}

#[tokio::test]
async fn deleting_a_listing_deletes_its_postings() {
    let (app, _) = TestApp::start_with_listings(json!([{}])).await;
    app.execute_sql("DELETE FROM listings").await;
    let count_query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM listing_postings");
    assert_eq!(count_query.fetch_one(&app.pool).await.unwrap(), 0);
}

#[tokio::test]
async fn no_word_of_an_invisible_listing_is_offered_as_a_correction() {
    let draft = json!({ "title": "Zephyrine", "status": "draft" });
    let (app, seller) = TestApp::start_with_listings(json!([draft])).await;
    app.hide_listing(
        &app.publish_listing(&seller, json!({ "title": "Obsidiana" }))
            .await,
    )
    .await;
    let suspended_seller = app.create_seller().await;
    app.publish_listing(&suspended_seller, json!({ "title": "Verdigris" }))
        .await;
    app.suspend_firm(&suspended_seller).await;
    for query_text in ["zephyrane", "obsidaina", "verdigras"] {
        let results = app.search(query_text, "").await;
        assert_eq!(results["correctedQuery"], Value::Null, "{query_text}");
    }
}

#[tokio::test]
async fn open_transactions_publish_the_same_new_words_without_waiting() {
    let (app, _) = TestApp::start_with_listings(json!([{}])).await;
    let mut transactions = [
        app.pool.begin().await.unwrap(),
        app.pool.begin().await.unwrap(),
    ];
    for (index, title) in [(0, "Zebra"), (1, "Tiger"), (0, "Tiger"), (1, "Zebra")] {
        let query = sqlx::query(COPY_LISTING_SQL).bind(title);
        query.execute(&mut *transactions[index]).await.unwrap();
    }
    for transaction in transactions {
        transaction.commit().await.unwrap();
    }
    assert_eq!(app.search_titles("zebar").await, ["Zebra", "Zebra"]);
}

#[tokio::test]
async fn devanagari_is_split_into_whole_words_in_the_c_locale() {
    let app = TestApp::start().await;
    let query = r#"SELECT split_search_words('श्री गणेश, डूँगरी।' COLLATE "C")"#;
    let words: Vec<String> = sqlx::query_scalar(query)
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert_eq!(words, ["श्री", "गणेश", "डूंगरी"]);
}
