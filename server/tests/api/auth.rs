use std::sync::Arc;

use futures_util::future::join_all;
use serde_json::json;
use shila_server::sms::{Sms, SmsSender};

use crate::support::{ApiResponse, TestApp, TestSocket};

const PHONE: &str = "+919876543210";

fn get_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "111111" } else { "000000" }
}

async fn send_code(app: &TestApp, phone: &str) -> ApiResponse {
    app.visitor
        .post("/auth/send-code", json!({ "phone": phone }))
        .await
}

#[actix_web::test]
async fn the_correct_code_signs_in_a_new_buyer() {
    let app = TestApp::start().await;
    let user = app.sign_in(PHONE).await.get("/me").await.expect_status(200);
    assert_eq!(user["phone"], PHONE);
    assert_eq!(user["roles"], json!(["buyer"]));
}

#[actix_web::test]
async fn send_code_returns_the_normalized_number_and_the_resend_delay() {
    let app = TestApp::start().await;
    let body = send_code(&app, "098765 43210").await.expect_status(200);
    assert_eq!(body, json!({ "phone": PHONE, "resendAfterSeconds": 30 }));
}

#[actix_web::test]
async fn a_foreign_number_is_refused() {
    let app = TestApp::start().await;
    send_code(&app, "+14155550123")
        .await
        .assert_error(400, "phone_not_indian");
}

#[actix_web::test]
async fn the_code_is_stored_as_an_argon2_hash() {
    let app = TestApp::start().await;
    app.request_code(PHONE).await;
    let query = sqlx::query_scalar("SELECT code_hash FROM sign_in_codes");
    let code_hash: String = query.fetch_one(&app.pool).await.unwrap();
    assert!(code_hash.starts_with("$argon2id$"));
}

#[actix_web::test]
async fn a_code_works_once_among_simultaneous_requests() {
    let app = TestApp::start().await;
    let code = app.request_code(PHONE).await;
    let responses = join_all((0..4).map(|_| app.verify_code(PHONE, &code))).await;
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[actix_web::test]
async fn a_code_expires_after_five_minutes() {
    let app = TestApp::start().await;
    let code = app.request_code(PHONE).await;
    app.execute_sql("UPDATE sign_in_codes SET created_at = now() - interval '301 seconds'")
        .await;
    app.verify_code(PHONE, &code)
        .await
        .assert_error(422, "code_expired");
}

#[actix_web::test]
async fn a_new_code_voids_the_previous_one() {
    let app = TestApp::start().await;
    let previous_code = app.request_code(PHONE).await;
    app.request_code(PHONE).await;
    app.verify_code(PHONE, &previous_code)
        .await
        .assert_error(422, "code_invalid");
}

#[actix_web::test]
async fn the_fifth_wrong_attempt_locks_the_code() {
    let app = TestApp::start().await;
    let code = app.request_code(PHONE).await;
    for _ in 0..4 {
        app.verify_code(PHONE, get_wrong_code(&code))
            .await
            .assert_error(422, "code_invalid");
    }
    app.verify_code(PHONE, get_wrong_code(&code))
        .await
        .assert_error(429, "code_locked");
    app.verify_code(PHONE, &code)
        .await
        .assert_error(429, "code_locked");
}

#[actix_web::test]
async fn twenty_simultaneous_wrong_codes_use_five_attempts() {
    let app = TestApp::start().await;
    let code = app.request_code(PHONE).await;
    join_all((0..20).map(|_| app.verify_code(PHONE, get_wrong_code(&code)))).await;
    let query = sqlx::query_scalar("SELECT attempt_count FROM sign_in_codes");
    let attempt_count: i32 = query.fetch_one(&app.pool).await.unwrap();
    assert_eq!(attempt_count, 5);
}

#[actix_web::test]
async fn eight_simultaneous_requests_send_five_codes() {
    let app = TestApp::start().await;
    join_all((0..8).map(|_| send_code(&app, PHONE))).await;
    assert_eq!(app.sms_sender.list_messages(Some(PHONE)).await.len(), 5);
}

#[actix_web::test]
async fn the_sixth_send_in_an_hour_says_how_long_to_wait() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        app.request_code(PHONE).await;
    }
    let response = send_code(&app, PHONE).await;
    response.assert_error(429, "code_send_limit");
    let wait_seconds: u64 = response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((3000..=3601).contains(&wait_seconds));
}

#[actix_web::test]
async fn the_daily_cap_per_ip_stops_rotating_numbers() {
    let app = TestApp::start_with(|config, _| config.limits.codes_per_ip_per_day = 1).await;
    app.request_code(PHONE).await;
    send_code(&app, "+919876543211")
        .await
        .assert_error(429, "code_send_limit");
}

#[actix_web::test]
async fn the_overall_daily_cap_stops_rotating_numbers() {
    let app = TestApp::start_with(|config, _| config.limits.codes_per_day = 1).await;
    app.request_code(PHONE).await;
    send_code(&app, "+919876543211")
        .await
        .assert_error(429, "code_send_limit");
}

#[actix_web::test]
async fn sign_in_requests_are_rate_limited_per_ip() {
    let app =
        TestApp::start_with(|config, _| config.limits.sign_in_requests_per_ip_per_minute = 1).await;
    app.request_code(PHONE).await;
    app.verify_code(PHONE, "000000")
        .await
        .assert_error(429, "rate_limited");
}

struct FailingSmsSender;

#[async_trait::async_trait]
impl SmsSender for FailingSmsSender {
    async fn send_sms(&self, _: Sms) -> anyhow::Result<()> {
        anyhow::bail!("gateway unavailable")
    }
}

#[actix_web::test]
async fn a_failed_sms_does_not_count_as_a_send() {
    let app =
        TestApp::start_with(|_, dependencies| dependencies.sms_sender = Arc::new(FailingSmsSender))
            .await;
    for _ in 0..6 {
        send_code(&app, PHONE)
            .await
            .assert_error(503, "sms_unavailable");
    }
}

#[actix_web::test]
async fn sign_out_revokes_the_token() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    buyer
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);
    buyer.get("/me").await.assert_error(401, "not_signed_in");
}

#[actix_web::test]
async fn sign_out_disconnects_the_socket() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let mut socket = TestSocket::connect(&buyer).await.unwrap();
    buyer
        .post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);
    socket.assert_disconnected().await;
}

#[actix_web::test]
async fn a_socket_with_an_invalid_token_is_refused() {
    let app = TestApp::start().await;
    let refusal = TestSocket::connect(&app.visitor.with_token("invalid"))
        .await
        .unwrap_err();
    assert!(refusal.contains("not_signed_in"));
}

#[actix_web::test]
async fn a_revoked_moderator_role_ends_for_an_existing_token() {
    let app = TestApp::start().await;
    let moderator = app.create_moderator().await;
    moderator.get("/admin/reports").await.expect_status(200);

    app.execute_sql("UPDATE users SET is_moderator = false")
        .await;

    moderator
        .get("/admin/reports")
        .await
        .assert_error(403, "forbidden");
}
