use serde_json::{Value, json};

use super::{ApiClient, ApiResponse, Seller};

impl ApiClient {
    /// Posts a valid message with `fields`, which name the listing or firm.
    pub async fn send_enquiry(&self, mut fields: Value) -> ApiResponse {
        if fields["message"].is_null() {
            fields["message"] = json!("Please share your best rate with delivery.");
        }
        self.post("/enquiries", fields).await
    }

    /// Sends an enquiry to the seller's firm and returns its path.
    pub async fn enquire_with(&self, seller: &Seller) -> String {
        let response = self.send_enquiry(json!({ "firmId": seller.firm_id })).await;
        format!(
            "/enquiries/{}",
            response.expect_status(201)["id"].as_str().unwrap()
        )
    }
}
