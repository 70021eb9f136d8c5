use futures_util::future::join_all;
use serde_json::json;

use super::{block_enquiry_parties, start_with_parties};

#[actix_web::test]
async fn an_enquiry_about_a_listing_starts_as_new() {
    let (app, seller, buyer) = start_with_parties().await;
    let listing = app
        .publish_listing(&seller, json!({ "title": "Makrana White" }))
        .await;

    let fields = json!({
        "listingId": listing["id"], "quantity": 1320.5, "quantityUnit": "sqft",
        "deliveryCity": "pune", "contactPref": "whatsapp",
    });
    let enquiry = buyer.send_enquiry(fields.clone()).await.expect_status(201);

    assert_eq!(enquiry["status"], "new");
    assert_eq!(enquiry["firmId"], seller.firm_id);
    assert_eq!(enquiry["listingTitle"], "Makrana White");
    for (field_name, expected) in fields.as_object().unwrap() {
        assert_eq!(&enquiry[field_name], expected);
    }
}

#[actix_web::test]
async fn the_buyer_name_is_saved_to_the_account() {
    let (_app, seller, buyer) = start_with_parties().await;
    let fields = json!({ "firmId": seller.firm_id, "buyerName": " Asha " });
    buyer.send_enquiry(fields).await.expect_status(201);
    assert_eq!(buyer.get("/me").await.body["displayName"], "Asha");
}

#[actix_web::test]
async fn invalid_fields_are_named() {
    let (_app, seller, buyer) = start_with_parties().await;
    let cases = [
        (
            json!({ "message": format!("{:30}", "Rate?") }),
            "message",
            "too_short",
        ),
        (
            json!({ "message": "क".repeat(1001) }),
            "message",
            "too_long",
        ),
        (
            json!({ "quantity": 0, "quantityUnit": "sqft" }),
            "quantity",
            "out_of_range",
        ),
        (
            json!({ "quantity": 1e15, "quantityUnit": "sqft" }),
            "quantity",
            "out_of_range",
        ),
        (json!({ "quantity": 10 }), "quantityUnit", "required"),
        (
            json!({ "deliveryCity": "atlantis" }),
            "deliveryCity",
            "city_unknown",
        ),
        (json!({ "contactPref": "fax" }), "contactPref", "invalid"),
    ];
    for (mut fields, field_name, expected_code) in cases {
        fields["firmId"] = json!(seller.firm_id);
        buyer
            .send_enquiry(fields)
            .await
            .assert_field_error(field_name, expected_code);
    }
}

#[actix_web::test]
async fn message_length_counts_characters() {
    let (_app, seller, buyer) = start_with_parties().await;
    let fields = json!({ "firmId": seller.firm_id, "message": "क".repeat(1000) });
    buyer.send_enquiry(fields).await.expect_status(201);
}

#[actix_web::test]
async fn a_duplicate_is_refused_for_a_rolling_24_hours() {
    let (app, seller, buyer) = start_with_parties().await;
    let fields = json!({ "listingId": app.publish_listing(&seller, json!({})).await["id"] });
    buyer.send_enquiry(fields.clone()).await.expect_status(201);

    app.execute_sql("UPDATE enquiries SET created_at = now() - interval '23 hours 50 minutes'")
        .await;
    let refusal = buyer.send_enquiry(fields.clone()).await.expect_status(409);
    assert_eq!(refusal["message"], "You already enquired today");

    app.execute_sql("UPDATE enquiries SET created_at = now() - interval '24 hours'")
        .await;
    buyer.send_enquiry(fields).await.expect_status(201);
}

#[actix_web::test]
async fn a_second_enquiry_to_a_firm_is_a_duplicate() {
    let (_app, seller, buyer) = start_with_parties().await;
    buyer.enquire_with(&seller).await;
    let response = buyer
        .send_enquiry(json!({ "firmId": seller.firm_id }))
        .await;
    response.assert_error(409, "enquiry_duplicate");
}

#[actix_web::test]
async fn an_enquiry_about_a_deleted_listing_is_no_duplicate_of_one_to_the_firm() {
    let (app, seller, buyer) = start_with_parties().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    buyer
        .send_enquiry(json!({ "listingId": listing["id"] }))
        .await
        .expect_status(201);
    app.execute_sql("DELETE FROM listings").await;
    buyer
        .send_enquiry(json!({ "firmId": seller.firm_id }))
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn twenty_simultaneous_enquiries_create_one() {
    let (app, seller, buyer) = start_with_parties().await;
    let fields = json!({ "listingId": app.publish_listing(&seller, json!({})).await["id"] });

    let responses = join_all((0..20).map(|_| buyer.send_enquiry(fields.clone()))).await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    assert_eq!(statuses, [vec![201], vec![409; 19]].concat());
}

#[actix_web::test]
async fn the_eleventh_enquiry_is_refused_until_the_next_day() {
    let (app, seller, buyer) = start_with_parties().await;
    for _ in 0..10 {
        buyer.enquire_with(&seller).await;
        app.execute_sql("DELETE FROM enquiries").await;
    }
    let fields = json!({ "firmId": seller.firm_id });
    buyer
        .send_enquiry(fields.clone())
        .await
        .assert_error(409, "enquiry_daily_limit");

    app.execute_sql("UPDATE daily_quotas SET day = day - 1")
        .await;
    buyer.send_enquiry(fields).await.expect_status(201);
}

#[actix_web::test]
async fn a_seller_cannot_enquire_with_their_own_firm() {
    let (_app, seller, _) = start_with_parties().await;
    let response = seller
        .client
        .send_enquiry(json!({ "firmId": seller.firm_id }))
        .await;
    response.assert_error(403, "enquiry_own_firm");
}

#[actix_web::test]
async fn a_block_from_either_side_stops_enquiries() {
    let (app, seller, buyer) = start_with_parties().await;
    buyer.enquire_with(&seller).await;
    for initiator in ["buyer", "firm"] {
        app.execute_sql("DELETE FROM blocks").await;
        block_enquiry_parties(&app, initiator).await;
        let response = buyer
            .send_enquiry(json!({ "firmId": seller.firm_id }))
            .await;
        response.assert_error(403, "enquiry_blocked");
    }
}

#[actix_web::test]
async fn a_hidden_listing_takes_no_enquiry() {
    let (app, seller, buyer) = start_with_parties().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    app.execute_sql("UPDATE listings SET status = 'hidden'")
        .await;
    let response = buyer
        .send_enquiry(json!({ "listingId": listing["id"] }))
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_suspended_firm_takes_no_enquiry() {
    let (app, seller, buyer) = start_with_parties().await;
    app.suspend_firm(&seller).await;
    let response = buyer
        .send_enquiry(json!({ "firmId": seller.firm_id }))
        .await;
    response.assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_listing_of_another_firm_is_not_found() {
    let (app, seller, buyer) = start_with_parties().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;
    let fields = json!({ "firmId": seller.firm_id, "listingId": listing["id"] });
    buyer
        .send_enquiry(fields)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn a_null_contact_preference_means_any() {
    let (_app, seller, buyer) = start_with_parties().await;
    let fields = json!({ "firmId": seller.firm_id, "contactPref": null });

    let response = buyer.send_enquiry(fields).await;

    assert_eq!(response.expect_status(201)["contactPref"], "any");
}
