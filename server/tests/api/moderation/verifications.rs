use serde_json::json;

use crate::support::{TestApp, TestSocket, generate_gstin};

#[actix_web::test]
async fn the_queue_lists_pending_firms_oldest_first() {
    let app = TestApp::start().await;
    let first_seller = app.create_pending_seller().await;
    app.create_seller().await;
    let second_seller = app.create_pending_seller().await;
    let page = app
        .create_moderator()
        .await
        .get("/admin/verifications")
        .await
        .expect_status(200);
    let ids: Vec<_> = page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|firm| &firm["id"])
        .collect();
    assert_eq!(
        ids,
        [&json!(first_seller.firm_id), &json!(second_seller.firm_id)]
    );
}

#[actix_web::test]
async fn the_certificate_opens_only_through_the_moderators_signed_url() {
    let app = TestApp::start().await;
    let owner = app.create_buyer().await;
    let key = owner.upload_image("certificate").await;
    owner.register_firm(json!({ "certificateKey": key })).await;
    let page = app
        .create_moderator()
        .await
        .get("/admin/verifications")
        .await
        .expect_status(200);
    let signed_url = page["items"][0]["certificateUrl"].as_str().unwrap();
    assert_eq!(app.visitor.get(signed_url).await.status, 200);
    assert_eq!(app.visitor.get(&format!("/media/{key}")).await.status, 404);
}

#[actix_web::test]
async fn approval_verifies_the_firm_and_notifies_its_owner() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    let mut socket = TestSocket::connect(&seller.client).await.unwrap();
    app.create_moderator()
        .await
        .approve_firm(&seller)
        .await
        .expect_status(200);
    assert_eq!(socket.receive_event().await.0, "firm:status");
    assert_eq!(seller.get_firm().await["status"], "verified");
}

#[actix_web::test]
async fn approval_of_values_that_have_since_changed_is_refused() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    let reviewed_firm = seller.get_firm().await;
    seller
        .update_firm(json!({ "name": "Famous Brand" }))
        .await
        .expect_status(200);
    let path = format!("/admin/verifications/{}/approve", seller.firm_id);
    let response = app
        .create_moderator()
        .await
        .post(&path, reviewed_firm)
        .await;
    response.assert_error(409, "submission_changed");
}

#[actix_web::test]
async fn approving_a_new_gstin_releases_the_previous_one() {
    let app = TestApp::start().await;
    let previous_values = json!({ "gstin": generate_gstin() });
    let seller = app.create_seller_with(previous_values.clone()).await;
    seller
        .update_firm(json!({ "gstin": generate_gstin() }))
        .await
        .expect_status(200);
    app.create_moderator()
        .await
        .approve_firm(&seller)
        .await
        .expect_status(200);
    let other_seller = app
        .create_buyer()
        .await
        .register_firm(previous_values.clone())
        .await;
    assert_eq!(
        other_seller.get_firm().await["gstin"],
        previous_values["gstin"]
    );
}

#[actix_web::test]
async fn rejection_needs_a_reason() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    let response = app
        .create_moderator()
        .await
        .reject_firm(&seller, "  ")
        .await;
    response.assert_field_error("reason", "required");
}

#[actix_web::test]
async fn the_owner_sees_the_reason_for_a_rejection() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    app.create_moderator()
        .await
        .reject_firm(&seller, "Inactive GSTIN")
        .await
        .expect_status(200);
    let firm = seller.get_firm().await;
    assert_eq!(firm["status"], "rejected");
    assert_eq!(firm["rejectReason"], "Inactive GSTIN");
}

#[actix_web::test]
async fn rejecting_an_edit_restores_the_approved_values() {
    let app = TestApp::start().await;
    let gstin = generate_gstin();
    let seller = app.create_seller_with(json!({ "gstin": gstin })).await;
    let changes = json!({ "name": "Famous Brand", "gstin": generate_gstin() });
    seller.update_firm(changes).await.expect_status(200);
    app.create_moderator()
        .await
        .reject_firm(&seller, "Not your name")
        .await
        .expect_status(200);
    let firm = seller.get_firm().await;
    assert_eq!(firm["status"], "verified");
    assert_eq!(firm["name"], "Aravali Stones");
    assert_eq!(firm["gstin"], gstin);
    assert_eq!(firm["rejectReason"], "Not your name");
}

#[actix_web::test]
async fn a_simultaneous_approval_and_rejection_have_one_outcome() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    let (first, second) = (app.create_moderator().await, app.create_moderator().await);
    let (approval, rejection) = tokio::join!(
        first.approve_firm(&seller),
        second.reject_firm(&seller, "No")
    );
    let mut statuses = [approval.status, rejection.status];
    statuses.sort();
    assert_eq!(statuses, [200, 409]);
}

#[actix_web::test]
async fn a_moderator_cannot_approve_their_own_firm() {
    let app = TestApp::start().await;
    let moderator = app.create_moderator().await;
    let seller = moderator.register_firm(json!({})).await;
    moderator
        .approve_firm(&seller)
        .await
        .assert_error(403, "own_firm_review");
}
