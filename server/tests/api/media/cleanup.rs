use futures_util::TryStreamExt;
use serde_json::json;
use shila_server::media::cleanup::delete_unused_files;

use crate::support::{TestApp, wait_until};

async fn list_keys(app: &TestApp) -> Vec<String> {
    sqlx::query_scalar("SELECT key FROM media")
        .fetch_all(&app.pool)
        .await
        .unwrap()
}

async fn count_objects(app: &TestApp) -> usize {
    let objects: Vec<_> = app.state.store.list(None).try_collect().await.unwrap();
    objects.len()
}

#[actix_web::test]
async fn an_unattached_upload_is_deleted_after_seven_days() {
    let app = TestApp::start().await;
    app.create_buyer().await.upload_image("texture").await;
    app.execute_sql("UPDATE media SET last_used_at = now() - interval '8 days'")
        .await;

    delete_unused_files(&app.state).await.unwrap();

    wait_until("the objects are deleted", async || {
        count_objects(&app).await == 0
    })
    .await;
    assert!(list_keys(&app).await.is_empty());
}

#[actix_web::test]
async fn a_recent_upload_is_kept() {
    let app = TestApp::start().await;
    let key = app.create_buyer().await.upload_image("texture").await;
    app.execute_sql("UPDATE media SET last_used_at = now() - interval '6 days'")
        .await;

    delete_unused_files(&app.state).await.unwrap();

    assert_eq!(list_keys(&app).await, [key]);
}

#[actix_web::test]
async fn an_old_image_of_a_draft_is_kept() {
    let app = TestApp::start().await;
    let draft = app
        .publish_listing(&app.create_seller().await, json!({ "status": "draft" }))
        .await;
    app.execute_sql("UPDATE media SET last_used_at = now() - interval '1 year'")
        .await;

    delete_unused_files(&app.state).await.unwrap();

    assert_eq!(json!(list_keys(&app).await), draft["imageKeys"]);
}
