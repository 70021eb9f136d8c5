use chrono::{DateTime, TimeDelta, Utc};
use serde_json::json;

use super::{block_enquiry_parties, start_with_parties};
use crate::support::{Seller, TestApp, wait_until};

async fn list_alert_times(app: &TestApp) -> Vec<DateTime<Utc>> {
    let sql =
        "SELECT run_at FROM graphile_worker.jobs WHERE task_identifier = 'send_enquiry_alert'";
    sqlx::query_scalar(sql).fetch_all(&app.pool).await.unwrap()
}

/// Makes every queued alert job due, and waits until each has run.
async fn run_alert_jobs(app: &TestApp) {
    app.execute_sql(
        "SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now() - interval '1 minute')
         FROM graphile_worker.jobs WHERE task_identifier = 'send_enquiry_alert'",
    )
    .await;
    wait_until("no alert job is due", async || {
        list_alert_times(app)
            .await
            .iter()
            .all(|time| *time > Utc::now())
    })
    .await;
}

async fn list_alert_texts(app: &TestApp, seller: &Seller) -> Vec<String> {
    let owner = seller.client.get("/me").await.body;
    let messages = app.sms_sender.list_messages(owner["phone"].as_str()).await;
    let texts = messages.into_iter().map(|sms| sms.text);
    texts.filter(|text| text.contains("enquiries")).collect()
}

#[actix_web::test]
async fn an_alert_is_scheduled_five_minutes_ahead() {
    let (app, seller, buyer) = start_with_parties().await;
    let start_time = Utc::now();
    buyer.enquire_with(&seller).await;
    let delay = TimeDelta::minutes(5);
    let expected_range = start_time + delay..=Utc::now() + delay;
    assert!(expected_range.contains(&list_alert_times(&app).await[0]));
}

#[actix_web::test]
async fn one_sms_counts_all_unread_enquiries() {
    let (app, seller, buyer) = start_with_parties().await;
    buyer.enquire_with(&seller).await;
    app.create_buyer().await.enquire_with(&seller).await;
    run_alert_jobs(&app).await;
    let expected = "Unread enquiries on Shila: 2. Open the app to reply.";
    assert_eq!(list_alert_texts(&app, &seller).await, [expected]);
}

#[actix_web::test]
async fn a_read_enquiry_sends_no_sms() {
    let (app, seller, buyer) = start_with_parties().await;
    let path = buyer.enquire_with(&seller).await;
    seller
        .client
        .patch(&path, json!({ "status": "read" }))
        .await;
    run_alert_jobs(&app).await;
    assert!(list_alert_texts(&app, &seller).await.is_empty());
}

#[actix_web::test]
async fn a_blocked_buyer_causes_no_sms() {
    let (app, seller, buyer) = start_with_parties().await;
    buyer.enquire_with(&seller).await;
    block_enquiry_parties(&app, "firm").await;
    run_alert_jobs(&app).await;
    assert!(list_alert_texts(&app, &seller).await.is_empty());
}

#[actix_web::test]
async fn a_seller_can_turn_alerts_off() {
    let (app, seller, buyer) = start_with_parties().await;
    seller
        .update_firm(json!({ "smsAlertsEnabled": false }))
        .await
        .expect_status(200);
    buyer.enquire_with(&seller).await;
    run_alert_jobs(&app).await;
    assert!(list_alert_texts(&app, &seller).await.is_empty());
}

#[actix_web::test]
async fn a_second_alert_is_postponed_by_an_hour() {
    let (app, seller, buyer) = start_with_parties().await;
    buyer.enquire_with(&seller).await;
    run_alert_jobs(&app).await;
    app.create_buyer().await.enquire_with(&seller).await;

    run_alert_jobs(&app).await;
    assert_eq!(list_alert_texts(&app, &seller).await.len(), 1);

    app.execute_sql("UPDATE enquiry_alerts SET sent_at = sent_at - interval '1 hour'")
        .await;
    run_alert_jobs(&app).await;
    assert_eq!(list_alert_texts(&app, &seller).await.len(), 2);
}
