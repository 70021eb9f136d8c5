use futures_util::future::join_all;
use serde_json::json;

use super::Fixture;
use crate::support::wait_until;

#[actix_web::test]
async fn simultaneous_reports_by_one_user_create_one() {
    let fixture = Fixture::start().await;
    let buyer = fixture.app.create_buyer().await;
    let responses =
        join_all((0..4).map(|_| buyer.send_report("listing", &fixture.listing_id))).await;
    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [201, 409, 409, 409]);
}

#[actix_web::test]
async fn a_user_can_report_again_after_a_dismissal() {
    let fixture = Fixture::start().await;
    let buyer = fixture.app.create_buyer().await;
    let report = buyer
        .send_report("firm", &fixture.seller.firm_id)
        .await
        .expect_status(201);
    fixture
        .moderator
        .resolve_report(&report, "dismiss")
        .await
        .expect_status(200);
    buyer
        .send_report("firm", &fixture.seller.firm_id)
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn a_target_that_buyers_cannot_see_cannot_be_reported() {
    let fixture = Fixture::start().await;
    let pending_seller = fixture.app.create_pending_seller().await;
    let response = fixture
        .moderator
        .send_report("firm", &pending_seller.firm_id)
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_seller_cannot_report_their_own_listing() {
    let fixture = Fixture::start().await;
    let response = fixture
        .seller
        .client
        .send_report("listing", &fixture.listing_id)
        .await;
    response.assert_error(403, "own_firm");
}

#[actix_web::test]
async fn a_note_holds_500_characters_and_no_more() {
    let fixture = Fixture::start().await;
    let build_body = |length| json!({ "targetType": "listing", "targetId": fixture.listing_id, "reason": "other", "note": "क".repeat(length) });
    let buyer = fixture.app.create_buyer().await;
    buyer
        .post("/reports", build_body(501))
        .await
        .assert_field_error("note", "too_long");
    buyer
        .post("/reports", build_body(500))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn only_the_fourth_open_report_mails_the_moderators() {
    let fixture = Fixture::start().await;
    join_all((0..6).map(|_| fixture.report_listing())).await;
    let sql =
        "SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = 'send_moderator_mail'";
    wait_until("every mail job has run", async || {
        sqlx::query_scalar::<_, i64>(sql)
            .fetch_one(&fixture.app.pool)
            .await
            .unwrap()
            == 0
    })
    .await;
    let messages = fixture.app.mailer.list_messages().await;
    let report_mail_count = messages
        .iter()
        .filter(|mail| mail.body.contains("Makrana White"))
        .count();
    assert_eq!(report_mail_count, 1);
}

#[actix_web::test]
async fn a_report_names_its_reporter() {
    let fixture = Fixture::start().await;
    let buyer = fixture.app.create_buyer().await;
    let user = buyer.get("/me").await.expect_status(200);

    let response = buyer.send_report("listing", &fixture.listing_id).await;

    assert_eq!(response.expect_status(201)["reporterId"], user["id"]);
}
