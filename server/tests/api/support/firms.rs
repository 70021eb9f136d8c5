use std::sync::atomic::{AtomicU32, Ordering};

use serde_json::{Value, json};
use shila_server::firms::gstin::compute_check_character;

use super::{ApiClient, ApiResponse, TestApp};

static NEXT_PAN_NUMBER: AtomicU32 = AtomicU32::new(1);

pub struct Seller {
    pub client: ApiClient,
    pub firm_id: String,
}

impl Seller {
    pub async fn get_firm(&self) -> Value {
        self.client.get("/me/firm").await.expect_status(200)
    }

    pub async fn update_firm(&self, changes: Value) -> ApiResponse {
        self.client
            .patch(&format!("/firms/{}", self.firm_id), changes)
            .await
    }
}

/// Returns a valid body for `POST /firms` with an unused GSTIN, changed by `overrides`.
pub fn build_firm_body(overrides: Value) -> Value {
    let mut body = json!({
        "name": "Aravali Stones",
        "type": "supplier",
        "gstin": generate_gstin(),
        "city": "jaipur",
        "addressLine": "12 Industrial Area",
        "phone": "+919812345678",
        "whatsapp": "+919812345678",
    });
    for (field_name, value) in overrides.as_object().unwrap() {
        body[field_name] = value.clone();
    }
    body
}

pub fn generate_gstin() -> String {
    let body = format!(
        "08AAAFT{:04}A1Z",
        NEXT_PAN_NUMBER.fetch_add(1, Ordering::Relaxed)
    );
    format!("{body}{}", compute_check_character(&body))
}

impl ApiClient {
    pub async fn register_firm(&self, overrides: Value) -> Seller {
        let firm = self
            .post("/firms", build_firm_body(overrides))
            .await
            .expect_status(201);
        Seller {
            client: self.clone(),
            firm_id: firm["id"].as_str().unwrap().into(),
        }
    }

    /// Approves the name and GSTIN that the seller last submitted.
    pub async fn approve_firm(&self, seller: &Seller) -> ApiResponse {
        let firm = seller.get_firm().await;
        let path = format!("/admin/verifications/{}/approve", seller.firm_id);
        self.post(
            &path,
            json!({ "name": firm["name"], "gstin": firm["gstin"] }),
        )
        .await
    }

    pub async fn reject_firm(&self, seller: &Seller, reason: &str) -> ApiResponse {
        let path = format!("/admin/verifications/{}/reject", seller.firm_id);
        self.post(&path, json!({ "reason": reason })).await
    }
}

impl TestApp {
    pub async fn create_pending_seller(&self) -> Seller {
        self.create_buyer().await.register_firm(json!({})).await
    }

    /// Creates a verified supplier in Jaipur.
    pub async fn create_seller(&self) -> Seller {
        self.create_seller_with(json!({})).await
    }

    pub async fn create_seller_with(&self, overrides: Value) -> Seller {
        let seller = self.create_buyer().await.register_firm(overrides).await;
        let moderator = self.create_moderator().await;
        moderator.approve_firm(&seller).await.expect_status(200);
        seller
    }

    pub async fn suspend_firm(&self, seller: &Seller) {
        let sql = "UPDATE firms SET suspended_at = now(), suspension_reason = 'Fake stock' WHERE id = $1::uuid";
        sqlx::query(sql)
            .bind(&seller.firm_id)
            .execute(&self.pool)
            .await
            .unwrap();
    }
}
