use reqwest::Method;
use serde_json::{Value, json};

use super::table::Row;
use crate::support::media::build_image;
use crate::support::{ApiClient, ApiResponse, TestApp};

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Role {
    Visitor,
    Buyer,
    OtherSeller,
    Owner,
    SuspendedOwner,
    Moderator,
}

impl Role {
    /// In the order of the table's columns.
    pub const ALL: [Self; 6] = [
        Self::Visitor,
        Self::Buyer,
        Self::OtherSeller,
        Self::Owner,
        Self::SuspendedOwner,
        Self::Moderator,
    ];
}

/// The records of one seller, "the owner", and of third parties, seen by a client in one role.
pub struct Scenario {
    pub firm: Value,
    pub listing: Value,
    pub draft: Value,
    /// Sent to the owner by a third party.
    pub enquiry: Value,
    pub previews: [Value; 2],
    pub block: Value,
    pub third_party_listing: Value,
    pub pending_firms: [Value; 2],
    pub open_report: Value,
    pub resolved_report: Value,
    client: ApiClient,
    app: TestApp,
}

impl Scenario {
    pub async fn create(role: Role) -> Self {
        let app = TestApp::start().await;
        let owner = app.create_seller().await;
        let third_party = app.create_seller().await;
        let moderator = app.create_moderator().await;

        let blocked_firm = json!({ "firmId": app.create_seller().await.firm_id });
        let enquiry = json!({ "firmId": owner.firm_id });
        let reported_listing = app.publish_listing(&third_party, json!({})).await;
        let report = app
            .create_report("listing", reported_listing["id"].as_str().unwrap())
            .await;

        let scenario = Self {
            firm: owner.get_firm().await,
            listing: app.publish_listing(&owner, json!({})).await,
            draft: owner.post_listing(json!({})).await.expect_status(201),
            enquiry: third_party
                .client
                .send_enquiry(enquiry)
                .await
                .expect_status(201),
            previews: [
                owner.client.generate_preview(json!({})).await,
                owner.client.generate_preview(json!({})).await,
            ],
            block: owner
                .client
                .post("/blocks", blocked_firm)
                .await
                .expect_status(201),
            third_party_listing: app.publish_listing(&third_party, json!({})).await,
            pending_firms: [
                app.create_pending_seller().await.get_firm().await,
                app.create_pending_seller().await.get_firm().await,
            ],
            open_report: app.create_report("firm", &third_party.firm_id).await,
            resolved_report: moderator
                .resolve_report(&report, "hide_listing")
                .await
                .expect_status(200),
            client: match role {
                Role::Visitor => app.visitor.clone(),
                Role::Buyer => app.create_buyer().await,
                Role::OtherSeller => app.create_seller().await.client,
                Role::Owner | Role::SuspendedOwner => owner.client.clone(),
                Role::Moderator => moderator,
            },
            app,
        };
        if role == Role::SuspendedOwner {
            scenario.app.suspend_firm(&owner).await;
        }
        scenario
    }

    pub async fn send_request(&self, row: &Row) -> ApiResponse {
        let client = match row.route {
            "POST /media" => {
                let image = build_image(64, 64, image::ImageFormat::Jpeg);
                return self
                    .client
                    .upload_file(row.body["purpose"].as_str().unwrap(), image)
                    .await;
            }
            "POST /auth/sign-out" => self.create_second_session().await,
            _ => self.client.clone(),
        };
        let (method, _) = row.route.split_once(' ').unwrap();
        let request = client.build_request(method.parse::<Method>().unwrap(), &row.path);
        ApiResponse::receive(if row.body.is_null() {
            request
        } else {
            request.json(&row.body)
        })
        .await
    }

    /// Signs the same user in again, so that signing out leaves the later rows their token.
    async fn create_second_session(&self) -> ApiClient {
        match self.client.get("/me").await.body["phone"].as_str() {
            Some(phone) => self.app.sign_in(phone).await,
            None => self.client.clone(),
        }
    }
}
