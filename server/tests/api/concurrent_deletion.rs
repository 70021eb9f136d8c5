//! Writes that are in progress while a row that they refer to is being deleted.

use serde_json::json;

use crate::support::{ApiResponse, TestApp, build_firm_body, wait_until};

const DELETE_NEWEST_USER: &str = "UPDATE users SET deleted_at = now(), phone = NULL
    WHERE created_at = (SELECT max(created_at) FROM users)";
const DELETE_LISTINGS: &str = "DELETE FROM listings";

/// Runs `deletion_sql` in a transaction, and commits it once `request` waits for its locks.
async fn send_during_deletion(
    app: &TestApp,
    deletion_sql: &'static str,
    request: impl Future<Output = ApiResponse>,
) -> ApiResponse {
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query(deletion_sql)
        .execute(&mut *transaction)
        .await
        .unwrap();
    let process_id: i32 = sqlx::query_scalar("SELECT pg_backend_pid()")
        .fetch_one(&mut *transaction)
        .await
        .unwrap();
    let commit_deletion = async {
        let sql =
            "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid)))";
        wait_until("the request waits for the deletion", async || {
            let query = sqlx::query_scalar::<_, bool>(sql).bind(process_id);
            query.fetch_one(&app.pool).await.unwrap()
        })
        .await;
        transaction.commit().await.unwrap();
    };
    tokio::join!(request, commit_deletion).0
}

#[actix_web::test]
async fn a_deleted_user_registers_no_firm() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;

    let request = buyer.post("/firms", build_firm_body(json!({})));
    let response = send_during_deletion(&app, DELETE_NEWEST_USER, request).await;

    response.assert_error(401, "not_signed_in");
}

#[actix_web::test]
async fn a_deleted_user_leaves_no_report() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let buyer = app.create_buyer().await;

    let request = buyer.send_report("firm", &seller.firm_id);
    let response = send_during_deletion(&app, DELETE_NEWEST_USER, request).await;

    response.assert_error(401, "not_signed_in");
}

#[actix_web::test]
async fn a_deleted_user_leaves_no_enquiry() {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let buyer = app.create_buyer().await;

    let request = buyer.send_enquiry(json!({ "firmId": seller.firm_id }));
    let response = send_during_deletion(&app, DELETE_NEWEST_USER, request).await;

    response.assert_error(401, "not_signed_in");
}

#[actix_web::test]
async fn a_deleted_user_leaves_no_preview() {
    let app = TestApp::start().await;
    let buyer = app.create_buyer().await;
    let body = json!({
        "roomImageKey": buyer.upload_image("room").await,
        "textureImageKey": buyer.upload_image("texture").await,
    });

    let request = buyer.post("/previews", body);
    let response = send_during_deletion(&app, DELETE_NEWEST_USER, request).await;

    response.assert_error(401, "not_signed_in");
}

#[actix_web::test]
async fn a_deleted_listing_is_skipped_by_the_shortlist() {
    let app = TestApp::start().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;
    let buyer = app.create_buyer().await;

    let request = buyer.patch("/me/shortlist", json!({ "addedIds": [listing["id"]] }));
    let response = send_during_deletion(&app, DELETE_LISTINGS, request).await;

    assert_eq!(response.expect_status(200)["items"], json!([]));
}

#[actix_web::test]
async fn a_deleted_listing_is_not_the_source_of_a_preview() {
    let app = TestApp::start().await;
    let listing = app
        .publish_listing(&app.create_seller().await, json!({}))
        .await;
    let buyer = app.create_buyer().await;

    let request = buyer.post_preview(json!({ "sourceListingId": listing["id"] }));
    let response = send_during_deletion(&app, DELETE_LISTINGS, request).await;

    response.assert_error(404, "not_found");
}
