use serde_json::json;

use crate::support::{TestApp, build_firm_body, generate_gstin};

#[actix_web::test]
async fn a_contact_change_needs_no_review() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let changes =
        json!({ "name": "Aravali  Stones", "phone": "98290 11111", "smsAlertsEnabled": false });
    let firm = seller.update_firm(changes).await.expect_status(200);
    assert_eq!(firm["status"], "verified");
    assert_eq!(firm["phone"], "+919829011111");
    assert_eq!(firm["smsAlertsEnabled"], false);
}

#[actix_web::test]
async fn null_clears_a_field_and_absence_keeps_it() {
    let app = TestApp::start().await;
    let seller = app
        .create_seller_with(json!({ "about": "Since 1990" }))
        .await;
    let firm = seller
        .update_firm(json!({ "whatsapp": null }))
        .await
        .expect_status(200);
    assert_eq!(
        (&firm["whatsapp"], &firm["about"]),
        (&json!(null), &json!("Since 1990"))
    );
}

#[actix_web::test]
async fn a_new_city_brings_its_state() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let firm = seller
        .update_firm(json!({ "city": "pune" }))
        .await
        .expect_status(200);
    assert_eq!(firm["state"], "27");
}

#[actix_web::test]
async fn buyers_see_the_approved_name_and_listings_during_a_review() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.publish_listing(&seller, json!({})).await;
    let firm = seller
        .update_firm(json!({ "name": "Aravali Exports" }))
        .await
        .expect_status(200);
    assert_eq!(firm["status"], "pending_verification");
    let profile = app
        .visitor
        .get(&format!("/firms/{}", seller.firm_id))
        .await
        .expect_status(200);
    assert_eq!(profile["name"], "Aravali Stones");
    assert_eq!(profile["listingCount"], 1);
}

#[actix_web::test]
async fn both_gstins_stay_reserved_during_a_review() {
    let app = TestApp::start().await;
    let gstins = [generate_gstin(), generate_gstin()];
    let seller = app.create_seller_with(json!({ "gstin": gstins[0] })).await;
    seller
        .update_firm(json!({ "gstin": gstins[1] }))
        .await
        .expect_status(200);
    let buyer = app.create_buyer().await;
    for gstin in gstins {
        let response = buyer
            .post("/firms", build_firm_body(json!({ "gstin": gstin })))
            .await;
        response.assert_error(409, "gstin_taken");
    }
}

#[actix_web::test]
async fn changing_back_to_the_approved_name_ends_the_review() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    seller
        .update_firm(json!({ "name": "Aravali Stoens" }))
        .await
        .expect_status(200);
    let firm = seller
        .update_firm(json!({ "name": "Aravali Stones" }))
        .await
        .expect_status(200);
    assert_eq!(firm["status"], "verified");
}

#[actix_web::test]
async fn editing_a_rejected_firm_resubmits_it() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    let moderator = app.create_moderator().await;
    moderator
        .reject_firm(&seller, "Wrong address")
        .await
        .expect_status(200);
    let firm = seller
        .update_firm(json!({ "addressLine": "14 Industrial Area" }))
        .await
        .expect_status(200);
    assert_eq!(firm["status"], "pending_verification");
    assert_eq!(firm["rejectReason"], json!(null));
}

#[actix_web::test]
async fn the_sms_switch_does_not_resubmit_a_rejected_firm() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    let moderator = app.create_moderator().await;
    moderator
        .reject_firm(&seller, "Wrong address")
        .await
        .expect_status(200);
    let firm = seller
        .update_firm(json!({ "smsAlertsEnabled": false }))
        .await
        .expect_status(200);
    assert_eq!(firm["status"], "rejected");
}

#[actix_web::test]
async fn another_seller_cannot_edit_the_firm() {
    let app = TestApp::start().await;
    let path = format!("/firms/{}", app.create_seller().await.firm_id);
    let other_seller = app.create_seller().await;
    let response = other_seller
        .client
        .patch(&path, json!({ "about": "Closed" }))
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_suspended_owner_can_view_but_not_edit() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.suspend_firm(&seller).await;
    assert_eq!(seller.get_firm().await["status"], "suspended");
    let response = seller.update_firm(json!({ "about": "Open again" })).await;
    response.assert_error(403, "firm_suspended");
}

#[actix_web::test]
async fn another_users_upload_is_refused_as_a_logo() {
    let app = TestApp::start().await;
    let logo_key = app.create_buyer().await.upload_image("logo").await;
    let seller = app.create_pending_seller().await;
    let response = seller.update_firm(json!({ "logoKey": logo_key })).await;
    response.assert_field_error("logoKey", "media_not_owned");
}
