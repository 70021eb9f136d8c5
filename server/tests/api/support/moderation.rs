use serde_json::{Value, json};

use super::{ApiClient, ApiResponse, TestApp};

impl ApiClient {
    pub async fn send_report(&self, target_type: &str, target_id: &str) -> ApiResponse {
        let body = json!({
            "targetType": target_type,
            "targetId": target_id,
            "reason": "misleading",
            "note": "Call me on 98290 11111",
        });
        self.post("/reports", body).await
    }

    pub async fn resolve_report(&self, report: &Value, action: &str) -> ApiResponse {
        let path = format!("/admin/reports/{}/resolve", report["id"].as_str().unwrap());
        self.post(&path, json!({ "action": action, "reason": "Fake stock" }))
            .await
    }

    pub async fn undo_resolution(&self, resolved_report: &Value) -> ApiResponse {
        let entry_id = resolved_report["auditEntryId"].as_str().unwrap();
        self.post(&format!("/admin/audit-log/{entry_id}/undo"), json!({}))
            .await
    }

    pub async fn list_report_groups(&self, status: &str) -> Vec<Value> {
        let page = self
            .get(&format!("/admin/reports?status={status}"))
            .await
            .expect_status(200);
        page["items"].as_array().unwrap().clone()
    }
}

impl TestApp {
    /// Reports the target as a new buyer, and returns the report.
    pub async fn create_report(&self, target_type: &str, target_id: &str) -> Value {
        let buyer = self.create_buyer().await;
        buyer
            .send_report(target_type, target_id)
            .await
            .expect_status(201)
    }
}
