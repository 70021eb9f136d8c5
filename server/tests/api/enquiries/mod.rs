mod alerts;
mod inbox;
mod responding;
mod sending;

use crate::support::{ApiClient, Seller, TestApp};

async fn start_with_parties() -> (TestApp, Seller, ApiClient) {
    let app = TestApp::start().await;
    let seller = app.create_seller().await;
    let buyer = app.create_buyer().await;
    (app, seller, buyer)
}

/// Blocks the pair of every existing enquiry from the side of `initiator`.
async fn block_enquiry_parties(app: &TestApp, initiator: &str) {
    let sql = "INSERT INTO blocks (user_id, firm_id, initiator)
               SELECT buyer_id, firm_id, $1::block_initiator FROM enquiries";
    sqlx::query(sql)
        .bind(initiator)
        .execute(&app.pool)
        .await
        .unwrap();
}
