use serde_json::json;

use super::Fixture;

#[actix_web::test]
async fn three_reports_keep_a_target_in_order_of_age_and_a_fourth_puts_it_first() {
    let fixture = Fixture::start().await;
    fixture
        .app
        .create_report("firm", &fixture.seller.firm_id)
        .await;
    for _ in 0..3 {
        fixture.report_listing().await;
    }
    let groups = fixture.moderator.list_report_groups("open").await;
    assert_eq!(groups[0]["targetType"], "firm");

    fixture.report_listing().await;
    let groups = fixture.moderator.list_report_groups("open").await;
    assert_eq!(groups.len(), 2);
    assert_eq!(groups[0]["targetId"], fixture.listing_id);
    assert_eq!(groups[0]["reportCount"], 4);
    assert_eq!(groups[0]["isPriority"], true);
}

#[actix_web::test]
async fn the_next_page_continues_from_priority_to_routine_targets() {
    let fixture = Fixture::start().await;
    fixture
        .app
        .create_report("firm", &fixture.seller.firm_id)
        .await;
    for _ in 0..4 {
        fixture.report_listing().await;
    }
    let first_page = fixture
        .moderator
        .get("/admin/reports?limit=1")
        .await
        .expect_status(200);
    let path = format!(
        "/admin/reports?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let second_page = fixture.moderator.get(&path).await.expect_status(200);
    assert_eq!(second_page["items"].as_array().unwrap().len(), 1);
    assert_eq!(second_page["items"][0]["targetType"], "firm");
}

#[actix_web::test]
async fn each_version_that_was_reported_is_shown_once() {
    let fixture = Fixture::start().await;
    fixture.report_listing().await;
    fixture.report_listing().await;
    let changes = json!({ "title": "Plain White" });
    fixture
        .seller
        .client
        .patch(&fixture.get_listing_path(), changes)
        .await
        .expect_status(200);
    fixture.report_listing().await;
    let groups = fixture.moderator.list_report_groups("open").await;
    let reports = groups[0]["reports"].as_array().unwrap();
    let titles: Vec<_> = reports
        .iter()
        .map(|report| report["snapshot"]["title"].as_str())
        .collect();
    assert_eq!(titles, [Some("Makrana White"), None, Some("Plain White")]);
}

#[actix_web::test]
async fn a_snapshot_and_its_images_outlive_the_listing() {
    let fixture = Fixture::start().await;
    fixture.report_listing().await;
    fixture
        .seller
        .client
        .delete(&fixture.get_listing_path())
        .await
        .expect_status(204);
    let group = &fixture.moderator.list_report_groups("open").await[0];
    assert_eq!(group["targetExists"], false);
    let image_url = group["reports"][0]["snapshot"]["imageUrls"][0]
        .as_str()
        .unwrap();
    assert_eq!(fixture.app.visitor.get(image_url).await.status, 200);
}

#[actix_web::test]
async fn a_moderator_neither_sees_nor_resolves_reports_on_their_own_firm() {
    let fixture = Fixture::start().await;
    let own_firm = fixture
        .app
        .create_moderator()
        .await
        .register_firm(json!({}))
        .await;
    fixture
        .moderator
        .approve_firm(&own_firm)
        .await
        .expect_status(200);
    let report = fixture.app.create_report("firm", &own_firm.firm_id).await;
    assert!(own_firm.client.list_report_groups("open").await.is_empty());
    let response = own_firm.client.resolve_report(&report, "dismiss").await;
    response.assert_error(403, "own_firm_review");
}
