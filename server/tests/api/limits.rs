//! The limits that protect sellers' phone numbers and the moderators' queues.

use serde_json::json;

use crate::support::TestApp;
use crate::support::listings::get_listing_path;

#[actix_web::test]
async fn the_responses_with_phone_numbers_share_one_limit_per_ip() {
    let app =
        TestApp::start_with(|config, _| config.limits.detail_requests_per_ip_per_minute = 1).await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    app.visitor
        .get(&get_listing_path(&listing))
        .await
        .expect_status(200);

    let response = app.visitor.get(&format!("/firms/{}", seller.firm_id)).await;

    response.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn reports_have_a_daily_limit() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    let buyer = app.create_buyer().await;
    buyer
        .send_report("firm", &seller.firm_id)
        .await
        .expect_status(201);
    app.execute_sql("UPDATE daily_quotas SET used_count = 30 WHERE quota = 'reports'")
        .await;

    let response = buyer
        .send_report("listing", listing["id"].as_str().unwrap())
        .await;

    response.assert_error(409, "report_limit");
}

#[actix_web::test]
async fn firm_submissions_have_a_daily_limit() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.execute_sql("UPDATE daily_quotas SET used_count = 20 WHERE quota = 'firm_submissions'")
        .await;

    let response = seller
        .update_firm(json!({ "name": "Aravali Granites" }))
        .await;

    response.assert_error(409, "submission_limit");
}
