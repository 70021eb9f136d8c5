use serde_json::{Value, json};

use super::{ApiResponse, Seller, TestApp};

impl Seller {
    /// Posts a granite draft without media at 100 rupees a square foot, changed by `overrides`.
    pub async fn post_listing(&self, overrides: Value) -> ApiResponse {
        let mut body = json!({
            "title": "Black Galaxy Granite",
            "categoryId": "granite",
            "priceMin": 100,
            "priceUnit": "sqft",
        });
        for (field_name, value) in overrides.as_object().unwrap() {
            body[field_name] = value.clone();
        }
        self.client.post("/listings", body).await
    }
}

impl TestApp {
    /// Publishes the listing of [`Seller::post_listing`] with one image, and returns it.
    pub async fn publish_listing(&self, seller: &Seller, mut overrides: Value) -> Value {
        if overrides["imageKeys"].is_null() {
            overrides["imageKeys"] = json!([seller.client.upload_image("listing").await]);
        }
        if overrides["status"].is_null() {
            overrides["status"] = json!("published");
        }
        seller.post_listing(overrides).await.expect_status(201)
    }

    pub async fn hide_listing(&self, listing: &Value) {
        let sql = "UPDATE listings SET status = 'hidden', hidden_reason = 'Copied photos' WHERE id = $1::uuid";
        sqlx::query(sql)
            .bind(listing["id"].as_str())
            .execute(&self.pool)
            .await
            .unwrap();
    }
}

pub fn get_listing_path(listing: &Value) -> String {
    format!("/listings/{}", listing["id"].as_str().unwrap())
}
