mod anonymization;
mod audit_log;
mod queue;
mod reports;
mod resolution;
mod takedown;
mod verifications;

use serde_json::json;

use crate::support::{ApiClient, Seller, TestApp};

/// A server with one published listing and a moderator.
struct Fixture {
    app: TestApp,
    seller: Seller,
    listing_id: String,
    moderator: ApiClient,
}

impl Fixture {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let seller = app.create_seller().await;
        let listing = app
            .publish_listing(&seller, json!({ "title": "Makrana White" }))
            .await;
        Self {
            listing_id: listing["id"].as_str().unwrap().into(),
            moderator: app.create_moderator().await,
            app,
            seller,
        }
    }

    fn get_listing_path(&self) -> String {
        format!("/listings/{}", self.listing_id)
    }

    async fn report_listing(&self) -> serde_json::Value {
        self.app.create_report("listing", &self.listing_id).await
    }

    /// Reports the listing, resolves the report with `action`, and returns the resolved report.
    async fn apply_action(&self, action: &str) -> serde_json::Value {
        let report = self.report_listing().await;
        self.moderator
            .resolve_report(&report, action)
            .await
            .expect_status(200)
    }
}
