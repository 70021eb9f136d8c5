use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{ApiResponse, TestApp, build_firm_body, generate_gstin, wait_until};

async fn submit_firm(app: &TestApp, overrides: Value) -> ApiResponse {
    app.create_buyer()
        .await
        .post("/firms", build_firm_body(overrides))
        .await
}

#[actix_web::test]
async fn a_new_firm_is_pending_and_not_public() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    assert_eq!(seller.get_firm().await["status"], "pending_verification");
    let response = app.visitor.get(&format!("/firms/{}", seller.firm_id)).await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn typed_values_are_normalized() {
    let app = TestApp::start().await;
    let overrides = json!({
        "name": " Aravali \n Stones ",
        "gstin": "27 aapfu-0939f 1zv",
        "phone": "0141 2345678",
        "deliveryStates": ["27", "08", "27"],
    });
    let firm = submit_firm(&app, overrides).await.expect_status(201);
    assert_eq!(firm["name"], "Aravali Stones");
    assert_eq!(firm["gstin"], "27AAPFU0939F1ZV");
    assert_eq!(firm["phone"], "+911412345678");
    assert_eq!(firm["deliveryStates"], json!(["08", "27"]));
}

#[actix_web::test]
async fn the_state_is_derived_from_the_city() {
    let app = TestApp::start().await;
    let firm = submit_firm(&app, json!({ "city": "pune" }))
        .await
        .expect_status(201);
    assert_eq!(firm["state"], "27");
}

#[actix_web::test]
async fn an_invalid_field_is_named_with_its_cause() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let cases = [
        ("gstin", json!("27AAPFU0939F1Z"), "gstin_length"),
        ("gstin", json!("27AAPFU0939F1AA"), "gstin_format"),
        ("gstin", json!("25AAACC1206D1ZK"), "gstin_state_code"),
        ("gstin", json!("27AAPFU0939F1ZO"), "gstin_checksum"),
        ("name", json!("  "), "required"),
        ("name", json!("a".repeat(101)), "too_long"),
        ("city", json!("atlantis"), "city_unknown"),
        ("whatsapp", json!("0141 2345678"), "phone_not_mobile"),
        ("deliveryStates", json!(["25"]), "state_unknown"),
    ];
    for (field_name, value, expected_code) in cases {
        let response = buyer
            .post("/firms", build_firm_body(json!({ field_name: value })))
            .await;
        response.assert_field_error(field_name, expected_code);
    }
}

#[actix_web::test]
async fn a_user_registers_at_most_one_firm() {
    let app = TestApp::start().await;
    let seller = app.create_pending_seller().await;
    let response = seller
        .client
        .post("/firms", build_firm_body(json!({})))
        .await;
    response.assert_error(409, "firm_exists");
}

#[actix_web::test]
async fn simultaneous_registrations_of_one_gstin_create_one_firm() {
    let app = TestApp::start().await;
    let body = build_firm_body(json!({}));
    let buyers = join_all((0..5).map(|_| app.create_buyer())).await;
    let responses = join_all(
        buyers
            .iter()
            .map(|buyer| buyer.post("/firms", body.clone())),
    )
    .await;
    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [201, 409, 409, 409, 409]);
}

#[actix_web::test]
async fn a_rejected_firm_releases_its_gstin() {
    let app = TestApp::start().await;
    let overrides = json!({ "gstin": generate_gstin() });
    let seller = app
        .create_buyer()
        .await
        .register_firm(overrides.clone())
        .await;
    let moderator = app.create_moderator().await;
    moderator
        .reject_firm(&seller, "Not the owner")
        .await
        .expect_status(200);
    submit_firm(&app, overrides).await.expect_status(201);
    seller
        .update_firm(json!({}))
        .await
        .assert_error(409, "gstin_taken");
}

#[actix_web::test]
async fn a_registration_mails_the_moderators() {
    let app = TestApp::start().await;
    app.create_pending_seller().await;
    wait_until("a mail is sent", async || {
        !app.mailer.list_messages().await.is_empty()
    })
    .await;
    let subject = &app.mailer.list_messages().await[0].subject;
    assert_eq!(subject, "Verification requested: Aravali Stones");
}

#[actix_web::test]
async fn null_delivery_states_mean_none() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;

    let seller = buyer.register_firm(json!({ "deliveryStates": null })).await;

    assert_eq!(seller.get_firm().await["deliveryStates"], json!([]));
}
