use reqwest::Method;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;

use crate::support::listings::get_listing_path;
use crate::support::{ApiResponse, TestApp, TestSocket, wait_until};
use crate::support::{Seller, build_firm_body};

const PHONE: &str = "+919876543210";

async fn delete_and_wait_for_purge(app: &TestApp, seller: &Seller) {
    seller.client.delete("/me").await.expect_status(204);
    wait_until("the purge jobs have finished", async || {
        let query = sqlx::query_scalar(
            "SELECT NOT EXISTS (SELECT FROM graphile_worker.jobs WHERE run_at <= now())",
        );
        query.fetch_one(&app.pool).await.unwrap()
    })
    .await;
}

/// Returns the tables that have a row whose text form contains `value`.
async fn find_tables_containing(app: &TestApp, value: &str) -> Vec<String> {
    let query =
        sqlx::query_scalar("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'");
    let table_names: Vec<String> = query.fetch_all(&app.pool).await.unwrap();
    let mut matching_tables = Vec::new();
    for table_name in table_names {
        let sql =
            format!("SELECT EXISTS (SELECT FROM {table_name} AS row WHERE row::text ILIKE $1)");
        let query = sqlx::query_scalar(AssertSqlSafe(sql)).bind(format!("%{value}%"));
        if query.fetch_one(&app.pool).await.unwrap() {
            matching_tables.push(table_name);
        }
    }
    matching_tables
}

fn count_stored_files(app: &TestApp) -> usize {
    let directories = std::fs::read_dir(app.media_directory.path()).unwrap();
    directories
        .map(|directory| {
            std::fs::read_dir(directory.unwrap().path())
                .unwrap()
                .count()
        })
        .sum()
}

async fn submit_form(app: &TestApp, body: String) -> ApiResponse {
    let request = app.visitor.build_request(Method::POST, "/delete-account");
    ApiResponse::receive(
        request
            .header("content-type", "application/x-www-form-urlencoded")
            .body(body),
    )
    .await
}

async fn register_gstin(app: &TestApp, gstin: &Value) -> ApiResponse {
    app.create_buyer()
        .await
        .post("/firms", build_firm_body(json!({ "gstin": gstin })))
        .await
}

#[actix_web::test]
async fn deletion_revokes_the_tokens_of_every_device() {
    let app = TestApp::start().await;
    let (first_device, second_device) = (app.sign_in(PHONE).await, app.sign_in(PHONE).await);
    first_device.delete("/me").await.expect_status(204);
    second_device
        .get("/me")
        .await
        .assert_error(401, "not_signed_in");
}

#[actix_web::test]
async fn deletion_disconnects_the_socket() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let mut socket = TestSocket::connect(&buyer).await.unwrap();
    buyer.delete("/me").await.expect_status(204);
    socket.assert_disconnected().await;
}

#[actix_web::test]
async fn deletion_hides_the_listings_at_once() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let listing = app.publish_listing(&seller, json!({})).await;
    seller.client.delete("/me").await.expect_status(204);
    app.visitor
        .get(&get_listing_path(&listing))
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn the_purge_leaves_no_row_of_the_user() {
    let app = TestApp::start().await;
    let other_seller = app.create_seller().await;
    let other_listing = app.publish_listing(&other_seller, json!({})).await;
    let seller = app
        .create_seller_with(json!({ "name": "Zyxqua Stones", "addressLine": "Zyxqua Road" }))
        .await;
    let listing = app
        .publish_listing(&seller, json!({ "title": "Zyxqua White" }))
        .await;
    let user = seller
        .client
        .patch("/me", json!({ "displayName": "Zyxqua" }))
        .await
        .expect_status(200);
    let firm = seller.get_firm().await;
    for (client, listing) in [
        (&seller.client, &other_listing),
        (&other_seller.client, &listing),
    ] {
        let enquiry =
            json!({ "listingId": listing["id"], "message": "Please send your best rate, Zyxqua." });
        client.post("/enquiries", enquiry).await.expect_status(201);
        let report = json!({ "targetType": "listing", "targetId": listing["id"], "reason": "other", "note": "Zyxqua" });
        client.post("/reports", report).await.expect_status(201);
    }

    delete_and_wait_for_purge(&app, &seller).await;

    for value in [
        &user["id"],
        &user["phone"],
        &user["displayName"],
        &firm["id"],
        &firm["gstin"],
    ] {
        let tables = find_tables_containing(&app, value.as_str().unwrap()).await;
        assert!(tables.is_empty(), "{value} remains in {tables:?}");
    }
}

#[actix_web::test]
async fn the_purge_leaves_no_file_of_the_user() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    app.publish_listing(&seller, json!({})).await;
    seller.client.upload_image("room").await;
    assert_ne!(count_stored_files(&app), 0);

    delete_and_wait_for_purge(&app, &seller).await;

    assert_eq!(count_stored_files(&app), 0);
}

#[actix_web::test]
async fn deletion_frees_the_gstin() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let firm = seller.get_firm().await;
    seller.client.delete("/me").await.expect_status(204);
    register_gstin(&app, &firm["gstin"])
        .await
        .expect_status(201);
}

#[actix_web::test]
async fn the_purge_keeps_a_suspended_gstin_reserved() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let firm = seller.get_firm().await;
    app.suspend_firm(&seller).await;
    delete_and_wait_for_purge(&app, &seller).await;
    register_gstin(&app, &firm["gstin"])
        .await
        .assert_error(409, "gstin_taken");
}

#[actix_web::test]
async fn deletion_resets_no_quota() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let enquiry = json!({ "firmId": seller.firm_id, "message": "Please send me your price list." });
    let buyer = app.sign_in(PHONE).await;
    buyer
        .post("/enquiries", enquiry.clone())
        .await
        .expect_status(201);
    app.execute_sql("UPDATE daily_quotas SET used_count = 10")
        .await;
    buyer.delete("/me").await.expect_status(204);
    app.sign_in(PHONE)
        .await
        .post("/enquiries", enquiry)
        .await
        .expect_status(409);
}

#[actix_web::test]
async fn the_web_page_deletes_the_account_with_a_code() {
    let app = TestApp::start().await;
    let buyer = app.sign_in(PHONE).await;
    submit_form(&app, "phone=98765+43210".into())
        .await
        .expect_status(200);
    let code = app.read_newest_code(PHONE).await;
    submit_form(&app, format!("phone=98765+43210&code={code}"))
        .await
        .expect_status(200);
    buyer.get("/me").await.assert_error(401, "not_signed_in");
}

#[actix_web::test]
async fn the_web_page_keeps_the_account_on_a_wrong_code() {
    let app = TestApp::start().await;
    let buyer = app.sign_in(PHONE).await;
    submit_form(&app, "phone=9876543210".into())
        .await
        .expect_status(200);
    submit_form(&app, "phone=9876543210&code=wrong".into())
        .await
        .expect_status(422);
    buyer.get("/me").await.expect_status(200);
}
