use serde_json::{Value, json};

use crate::support::{Seller, TestApp};

async fn start_with_listing(overrides: Value) -> (TestApp, Seller, String) {
    let app = TestApp::start_with(|config, _| {
        config.public_url = "https://shila.example".parse().unwrap();
    })
    .await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, overrides).await;
    let listing_id = listing["id"].as_str().unwrap().to_owned();
    (app, seller, listing_id)
}

async fn get_html(app: &TestApp, path: &str, expected_status: u16) -> String {
    let response = app.visitor.get(path).await;
    assert_eq!(response.status, expected_status);
    assert_eq!(response.headers["content-type"], "text/html; charset=utf-8");
    String::from_utf8(response.bytes.to_vec()).unwrap()
}

#[actix_web::test]
async fn a_listing_page_previews_its_title_price_and_photo() {
    let overrides = json!({
        "title": "Makrana White", "priceMin": 180, "priceMax": 240, "priceUnit": "sqft",
    });
    let (app, _, id) = start_with_listing(overrides).await;
    let html = get_html(&app, &format!("/l/{id}"), 200).await;
    assert!(html.contains(r#"property="og:title" content="Makrana White""#));
    assert!(html.contains(r#"property="og:description" content="₹180–240 / sq ft"#));
    assert!(html.contains(r#"property="og:image" content="https://shila.example/media/"#));
}

#[actix_web::test]
async fn each_page_links_to_the_app() {
    let (app, Seller { firm_id, .. }, id) = start_with_listing(json!({})).await;
    let listing_html = get_html(&app, &format!("/l/{id}"), 200).await;
    let firm_html = get_html(&app, &format!("/f/{firm_id}"), 200).await;
    assert!(listing_html.contains(&format!(r#"href="shila://listings/{id}""#)));
    assert!(firm_html.contains(&format!(r#"href="shila://firms/{firm_id}""#)));
}

#[actix_web::test]
async fn markup_in_a_title_stays_text() {
    let (app, seller, id) = start_with_listing(json!({ "title": r#""><b>Black & Gold"# })).await;
    for path in [format!("/l/{id}"), format!("/f/{}", seller.firm_id)] {
        let html = get_html(&app, &path, 200).await;
        assert!(html.contains("&#34;&#62;&#60;b&#62;Black &#38; Gold"));
        assert!(!html.contains("<b>"));
    }
}

#[actix_web::test]
async fn no_page_shows_the_phone_number_of_the_firm() {
    let (app, seller, id) = start_with_listing(json!({})).await;
    let firm = seller.get_firm().await;
    let national_number = firm["phone"].as_str().unwrap().trim_start_matches("+91");
    for path in [format!("/l/{id}"), format!("/f/{}", seller.firm_id)] {
        assert!(!get_html(&app, &path, 200).await.contains(national_number));
    }
}

#[actix_web::test]
async fn suspension_takes_both_pages_down() {
    let (app, seller, id) = start_with_listing(json!({})).await;
    app.suspend_firm(&seller).await;
    for path in [format!("/l/{id}"), format!("/f/{}", seller.firm_id)] {
        assert!(
            get_html(&app, &path, 404)
                .await
                .contains("no longer available")
        );
    }
}

#[actix_web::test]
async fn a_truncated_link_gets_the_not_found_page() {
    let app = TestApp::start().await;
    assert!(
        get_html(&app, "/l/0193a", 404)
            .await
            .contains("no longer available")
    );
}

#[actix_web::test]
async fn association_files_name_the_configured_apps() {
    let app = TestApp::start_with(|config, _| {
        config.app_links.android_package = Some("example.shila".into());
        config.app_links.ios_id = Some("TEAM.example.shila".into());
    })
    .await;
    let android = app.visitor.get("/.well-known/assetlinks.json").await.body;
    let apple = app
        .visitor
        .get("/.well-known/apple-app-site-association")
        .await
        .body;
    assert_eq!(android[0]["target"]["package_name"], "example.shila");
    assert_eq!(
        apple["applinks"]["details"][0]["appIDs"][0],
        "TEAM.example.shila"
    );
}

#[actix_web::test]
async fn association_files_are_absent_without_configuration() {
    let app = TestApp::start().await;
    app.visitor
        .get("/.well-known/assetlinks.json")
        .await
        .assert_error(404, "not_found");
}
