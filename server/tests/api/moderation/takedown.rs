//! A sanction takes effect at once on every route through which buyers reach its target.

use serde_json::json;

use super::Fixture;
use crate::support::ApiClient;

const LISTING_LIST_PATHS: [&str; 4] = [
    "/listings",
    "/listings?q=makrana",
    "/search?tab=products&q=makrana",
    "/me/shortlist",
];
const FIRM_LIST_PATHS: [&str; 2] = ["/firms", "/search?tab=firms&q=aravali"];

/// The routes that show one target to a buyer.
struct Exposure {
    buyer: ApiClient,
    list_paths: Vec<String>,
    detail_paths: Vec<String>,
}

impl Exposure {
    async fn of_listing(fixture: &Fixture) -> Self {
        let buyer = fixture.app.create_buyer().await;
        let changes = json!({ "addedIds": [fixture.listing_id] });
        buyer
            .patch("/me/shortlist", changes)
            .await
            .expect_status(200);
        let listing = buyer
            .get(&fixture.get_listing_path())
            .await
            .expect_status(200);
        let mut list_paths = LISTING_LIST_PATHS.map(String::from).to_vec();
        list_paths.push(format!("/listing-cards?ids={}", fixture.listing_id));
        let detail_paths = vec![
            fixture.get_listing_path(),
            format!("/l/{}", fixture.listing_id),
            listing["images"][0]["url"].as_str().unwrap().into(),
            listing["images"][0]["thumbnailUrl"]
                .as_str()
                .unwrap()
                .into(),
        ];
        Self {
            buyer,
            list_paths,
            detail_paths,
        }
    }

    async fn of_firm(fixture: &Fixture) -> Self {
        let logo_key = fixture.seller.client.upload_image("logo").await;
        fixture
            .seller
            .update_firm(json!({ "logoKey": logo_key }))
            .await
            .expect_status(200);
        Self {
            buyer: fixture.app.create_buyer().await,
            list_paths: FIRM_LIST_PATHS.map(String::from).to_vec(),
            detail_paths: vec![
                format!("/firms/{}", fixture.seller.firm_id),
                format!("/f/{}", fixture.seller.firm_id),
                format!("/media/{logo_key}"),
            ],
        }
    }

    async fn assert_visibility(&self, is_visible: bool) {
        for path in &self.list_paths {
            let page = self.buyer.get(path).await.expect_status(200);
            assert_eq!(page["items"] != json!([]), is_visible, "{path}");
        }
        for path in &self.detail_paths {
            let expected_status = if is_visible { 200 } else { 404 };
            assert_eq!(self.buyer.get(path).await.status, expected_status, "{path}");
        }
    }

    async fn assert_withdrawn_until_undone(&self, fixture: &Fixture, action: &str) {
        self.assert_visibility(true).await;
        let resolved_report = fixture.apply_action(action).await;
        self.assert_visibility(false).await;
        fixture
            .moderator
            .undo_resolution(&resolved_report)
            .await
            .expect_status(204);
        self.assert_visibility(true).await;
    }
}

#[actix_web::test]
async fn hiding_withdraws_the_listing_everywhere() {
    let fixture = Fixture::start().await;
    let exposure = Exposure::of_listing(&fixture).await;
    exposure
        .assert_withdrawn_until_undone(&fixture, "hide_listing")
        .await;
}

#[actix_web::test]
async fn suspending_withdraws_the_listing_everywhere() {
    let fixture = Fixture::start().await;
    let exposure = Exposure::of_listing(&fixture).await;
    exposure
        .assert_withdrawn_until_undone(&fixture, "suspend_firm")
        .await;
}

#[actix_web::test]
async fn suspending_withdraws_the_firm_everywhere() {
    let fixture = Fixture::start().await;
    let exposure = Exposure::of_firm(&fixture).await;
    exposure
        .assert_withdrawn_until_undone(&fixture, "suspend_firm")
        .await;
}

#[actix_web::test]
async fn a_hidden_listing_takes_no_enquiries() {
    let fixture = Fixture::start().await;
    fixture.apply_action("hide_listing").await;
    let buyer = fixture.app.create_buyer().await;
    let response = buyer
        .send_enquiry(json!({ "listingId": fixture.listing_id }))
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_suspended_firm_takes_no_enquiries() {
    let fixture = Fixture::start().await;
    fixture.apply_action("suspend_firm").await;
    let buyer = fixture.app.create_buyer().await;
    for target in [
        json!({ "listingId": fixture.listing_id }),
        json!({ "firmId": fixture.seller.firm_id }),
    ] {
        buyer
            .send_enquiry(target)
            .await
            .assert_error(404, "not_found");
    }
}
