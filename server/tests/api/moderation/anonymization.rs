use serde_json::json;

use super::Fixture;
use crate::support::{ApiClient, build_firm_body, wait_until};

async fn delete_and_purge(fixture: &Fixture, client: &ApiClient) {
    client.delete("/me").await.expect_status(204);
    let sql = "SELECT count(*) FROM users WHERE deleted_at IS NOT NULL";
    wait_until("the account is purged", async || {
        sqlx::query_scalar::<_, i64>(sql)
            .fetch_one(&fixture.app.pool)
            .await
            .unwrap()
            == 0
    })
    .await;
}

#[actix_web::test]
async fn a_report_outlives_its_reporter_without_their_note() {
    let fixture = Fixture::start().await;
    let buyer = fixture.app.create_buyer().await;
    buyer
        .send_report("listing", &fixture.listing_id)
        .await
        .expect_status(201);
    delete_and_purge(&fixture, &buyer).await;
    let report = &fixture.moderator.list_report_groups("open").await[0]["reports"][0];
    assert_eq!(report["reason"], "misleading");
    assert_eq!(report["note"], json!(null));
}

#[actix_web::test]
async fn a_sanction_outlives_the_firm_without_its_content() {
    let fixture = Fixture::start().await;
    fixture.apply_action("suspend_firm").await;
    delete_and_purge(&fixture, &fixture.seller.client).await;
    let group = &fixture.moderator.list_report_groups("actioned").await[0];
    assert_eq!(group["actionTaken"], "suspend_firm");
    assert_eq!(group["auditEntry"]["isUndoable"], false);
    let json = group.to_string();
    assert!(
        !json.contains("Aravali") && !json.contains("Makrana"),
        "{json}"
    );
}

#[actix_web::test]
async fn open_reports_on_a_deleted_firm_leave_the_queue() {
    let fixture = Fixture::start().await;
    fixture.report_listing().await;
    fixture.seller.client.delete("/me").await.expect_status(204);
    assert!(
        fixture
            .moderator
            .list_report_groups("open")
            .await
            .is_empty()
    );
}

#[actix_web::test]
async fn deleting_the_account_does_not_free_a_suspended_gstin() {
    let fixture = Fixture::start().await;
    let body = build_firm_body(json!({ "gstin": fixture.seller.get_firm().await["gstin"] }));
    fixture.apply_action("suspend_firm").await;
    delete_and_purge(&fixture, &fixture.seller.client).await;
    let response = fixture.app.create_buyer().await.post("/firms", body).await;
    response.assert_error(409, "gstin_taken");
}
