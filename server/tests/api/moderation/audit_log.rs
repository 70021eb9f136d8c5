use serde_json::{Value, json};

use super::Fixture;

async fn list_entries(fixture: &Fixture) -> Vec<Value> {
    let page = fixture
        .moderator
        .get("/admin/audit-log")
        .await
        .expect_status(200);
    page["items"].as_array().unwrap().clone()
}

#[actix_web::test]
async fn every_action_is_logged_newest_first() {
    let fixture = Fixture::start().await;
    fixture.apply_action("dismiss").await;
    let resolved_report = fixture.apply_action("hide_listing").await;
    fixture
        .moderator
        .undo_resolution(&resolved_report)
        .await
        .expect_status(204);
    let entries = list_entries(&fixture).await;
    let actions: Vec<_> = entries
        .iter()
        .map(|entry| entry["action"].as_str().unwrap())
        .collect();
    assert_eq!(
        actions,
        ["unhide_listing", "hide_listing", "dismiss", "approve_firm"]
    );
}

#[actix_web::test]
async fn an_entry_names_its_moderator_target_and_reason() {
    let fixture = Fixture::start().await;
    fixture
        .moderator
        .patch("/me", json!({ "displayName": "Meera" }))
        .await
        .expect_status(200);
    fixture.apply_action("hide_listing").await;
    let entry = &list_entries(&fixture).await[0];
    assert_eq!(entry["moderatorName"], "Meera");
    assert_eq!(entry["listingTitle"], "Makrana White");
    assert_eq!(entry["reason"], "Fake stock");
    assert_eq!(entry["isUndoable"], true);
}
