use std::sync::atomic::{AtomicU64, Ordering};

use serde_json::json;

use super::{ApiClient, ApiResponse, TestApp};

static NEXT_NATIONAL_NUMBER: AtomicU64 = AtomicU64::new(9_000_000_001);

impl TestApp {
    /// Requests a code for `phone` (E.164) and reads it from the SMS.
    pub async fn request_code(&self, phone: &str) -> String {
        self.visitor
            .post("/auth/send-code", json!({ "phone": phone }))
            .await
            .expect_status(200);
        self.read_newest_code(phone).await
    }

    pub async fn read_newest_code(&self, phone: &str) -> String {
        self.sms_sender.list_messages(Some(phone)).await[0].text[..6].to_owned()
    }

    pub async fn verify_code(&self, phone: &str, code: &str) -> ApiResponse {
        self.visitor
            .post("/auth/verify", json!({ "phone": phone, "code": code }))
            .await
    }

    pub async fn sign_in(&self, phone: &str) -> ApiClient {
        let code = self.request_code(phone).await;
        let session = self.verify_code(phone, &code).await.expect_status(200);
        self.visitor.with_token(session["token"].as_str().unwrap())
    }

    pub async fn create_buyer(&self) -> ApiClient {
        self.sign_in(&generate_phone()).await
    }

    pub async fn create_moderator(&self) -> ApiClient {
        let phone = generate_phone();
        let moderator = self.sign_in(&phone).await;
        let query = sqlx::query("UPDATE users SET is_moderator = true WHERE phone = $1");
        query.bind(phone).execute(&self.pool).await.unwrap();
        moderator
    }
}

fn generate_phone() -> String {
    format!(
        "+91{}",
        NEXT_NATIONAL_NUMBER.fetch_add(1, Ordering::Relaxed)
    )
}
