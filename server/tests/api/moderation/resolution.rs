use serde_json::json;

use super::Fixture;

#[actix_web::test]
async fn one_action_resolves_every_open_report_on_the_target() {
    let fixture = Fixture::start().await;
    fixture.report_listing().await;
    fixture.apply_action("hide_listing").await;
    assert!(
        fixture
            .moderator
            .list_report_groups("open")
            .await
            .is_empty()
    );
    let group = &fixture.moderator.list_report_groups("actioned").await[0];
    assert_eq!(group["reportCount"], 2);
    assert_eq!(group["actionTaken"], "hide_listing");
}

#[actix_web::test]
async fn a_dismissal_leaves_the_listing_visible() {
    let fixture = Fixture::start().await;
    assert_eq!(fixture.apply_action("dismiss").await["status"], "dismissed");
    fixture
        .app
        .visitor
        .get(&fixture.get_listing_path())
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn a_sanction_without_a_reason_is_refused_and_the_report_stays_open() {
    let fixture = Fixture::start().await;
    let report = fixture.report_listing().await;
    let path = format!("/admin/reports/{}/resolve", report["id"].as_str().unwrap());
    for action in ["hide_listing", "suspend_firm"] {
        let response = fixture
            .moderator
            .post(&path, json!({ "action": action, "reason": " " }))
            .await;
        response.assert_field_error("reason", "required");
    }
    assert_eq!(fixture.moderator.list_report_groups("open").await.len(), 1);
}

#[actix_web::test]
async fn a_report_on_a_firm_cannot_hide_a_listing() {
    let fixture = Fixture::start().await;
    let report = fixture
        .app
        .create_report("firm", &fixture.seller.firm_id)
        .await;
    let response = fixture
        .moderator
        .resolve_report(&report, "hide_listing")
        .await;
    response.assert_field_error("action", "invalid");
}

#[actix_web::test]
async fn the_seller_sees_why_a_listing_was_hidden() {
    let fixture = Fixture::start().await;
    fixture.apply_action("hide_listing").await;
    let listing = fixture
        .seller
        .client
        .get(&fixture.get_listing_path())
        .await
        .expect_status(200);
    assert_eq!(listing["status"], "hidden");
    assert_eq!(listing["hiddenReason"], "Fake stock");
}

#[actix_web::test]
async fn the_seller_sees_why_the_firm_was_suspended() {
    let fixture = Fixture::start().await;
    fixture.apply_action("suspend_firm").await;
    let firm = fixture.seller.get_firm().await;
    assert_eq!(firm["status"], "suspended");
    assert_eq!(firm["suspensionReason"], "Fake stock");
}

#[actix_web::test]
async fn two_simultaneous_moderators_produce_one_outcome() {
    let fixture = Fixture::start().await;
    let (first_report, second_report) = (
        fixture.report_listing().await,
        fixture.report_listing().await,
    );
    let other_moderator = fixture.app.create_moderator().await;
    let (hiding, suspension) = tokio::join!(
        fixture
            .moderator
            .resolve_report(&first_report, "hide_listing"),
        other_moderator.resolve_report(&second_report, "suspend_firm"),
    );
    let mut statuses = [hiding.status, suspension.status];
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
    let is_suspended = fixture.seller.get_firm().await["status"] == "suspended";
    assert_eq!(is_suspended, suspension.status == 200);
}

#[actix_web::test]
async fn undoing_a_hiding_makes_the_listing_visible_again() {
    let fixture = Fixture::start().await;
    let resolved_report = fixture.apply_action("hide_listing").await;
    fixture
        .moderator
        .undo_resolution(&resolved_report)
        .await
        .expect_status(204);
    fixture
        .app
        .visitor
        .get(&fixture.get_listing_path())
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn undoing_a_hiding_does_not_publish_a_draft() {
    let fixture = Fixture::start().await;
    let report = fixture.report_listing().await;
    let (owner, path) = (&fixture.seller.client, fixture.get_listing_path());
    owner
        .patch(&path, json!({ "status": "draft" }))
        .await
        .expect_status(200);
    let resolved_report = fixture
        .moderator
        .resolve_report(&report, "hide_listing")
        .await
        .expect_status(200);
    fixture
        .moderator
        .undo_resolution(&resolved_report)
        .await
        .expect_status(204);
    assert_eq!(owner.get(&path).await.expect_status(200)["status"], "draft");
}

#[actix_web::test]
async fn reinstating_restores_the_firm_exactly() {
    let fixture = Fixture::start().await;
    let firm = fixture
        .seller
        .update_firm(json!({ "name": "Under Review" }))
        .await
        .expect_status(200);
    let resolved_report = fixture.apply_action("suspend_firm").await;
    fixture
        .moderator
        .undo_resolution(&resolved_report)
        .await
        .expect_status(204);
    assert_eq!(fixture.seller.get_firm().await, firm);
    fixture
        .app
        .visitor
        .get(&fixture.get_listing_path())
        .await
        .expect_status(200);
}

#[actix_web::test]
async fn an_old_entry_cannot_undo_a_later_sanction() {
    let fixture = Fixture::start().await;
    let first_resolution = fixture.apply_action("suspend_firm").await;
    fixture
        .moderator
        .undo_resolution(&first_resolution)
        .await
        .expect_status(204);
    fixture.apply_action("suspend_firm").await;
    let response = fixture.moderator.undo_resolution(&first_resolution).await;
    response.assert_error(409, "already_reviewed");
}
