use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ApiClient, ApiResponse, Seller, TestApp};

async fn record_call(client: &ApiClient, seller: &Seller, mut fields: Value) -> ApiResponse {
    fields["firmId"] = json!(seller.firm_id);
    fields["channel"] = json!("call");
    client.post("/contact-events", fields).await
}

async fn start_with_visitor_limit(limit: i32) -> (TestApp, Seller) {
    let app =
        TestApp::start_with(|config, _| config.limits.contact_events_per_ip_per_day = limit).await;
    let seller = app.create_seller().await;
    (app, seller)
}

#[actix_web::test]
async fn a_retry_returns_the_first_event_and_uses_no_quota() {
    let (app, seller) = start_with_visitor_limit(1).await;
    let fields = json!({ "id": Uuid::new_v4() });
    let first_event = record_call(&app.visitor, &seller, fields.clone())
        .await
        .expect_status(201);
    let retried_event = record_call(&app.visitor, &seller, fields)
        .await
        .expect_status(201);
    assert_eq!(retried_event, first_event);
}

#[actix_web::test]
async fn a_visitor_has_a_daily_limit() {
    let (app, seller) = start_with_visitor_limit(1).await;
    record_call(&app.visitor, &seller, json!({}))
        .await
        .expect_status(201);
    let response = record_call(&app.visitor, &seller, json!({})).await;
    response.assert_error(409, "contact_daily_limit");
}

#[actix_web::test]
async fn a_user_has_a_daily_limit() {
    let (app, seller) = start_with_visitor_limit(1).await;
    let buyer = app.create_buyer().await;
    record_call(&buyer, &seller, json!({}))
        .await
        .expect_status(201);
    app.execute_sql("UPDATE daily_quotas SET used_count = 199")
        .await;
    record_call(&buyer, &seller, json!({}))
        .await
        .expect_status(201);
    record_call(&buyer, &seller, json!({}))
        .await
        .assert_error(409, "contact_daily_limit");
}

#[actix_web::test]
async fn a_future_time_is_clamped_to_now() {
    let (app, seller) = start_with_visitor_limit(1).await;
    let fields = json!({ "at": "2999-01-01T00:00:00Z" });
    let event = record_call(&app.visitor, &seller, fields)
        .await
        .expect_status(201);
    let time: chrono::DateTime<chrono::Utc> = event["at"].as_str().unwrap().parse().unwrap();
    assert!(time <= chrono::Utc::now());
}

#[actix_web::test]
async fn an_event_needs_a_target() {
    let app = TestApp::start().await;
    let response = app
        .visitor
        .post("/contact-events", json!({ "channel": "call" }))
        .await;
    response.assert_field_error("firmId", "required");
}
