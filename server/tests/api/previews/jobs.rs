use async_trait::async_trait;
use shila_server::previews::PreviewGenerator;
use shila_server::previews::generator::{GeneratedPreview, GenerationError, GenerationInput};
use tokio_util::sync::CancellationToken;

use super::*;
use crate::support::{get_preview_path, wait_until};

/// Blocks a render with no rotation until `released` is cancelled.
#[derive(Clone, Default)]
struct BlockingGenerator {
    started: CancellationToken,
    released: CancellationToken,
}

#[async_trait]
impl PreviewGenerator for BlockingGenerator {
    async fn generate_preview(
        &self,
        input: GenerationInput,
    ) -> Result<GeneratedPreview, GenerationError> {
        if input.options.rotation_degrees == 0.0 {
            self.started.cancel();
            self.released.cancelled().await;
        }
        FixedImageGenerator.generate_preview(input).await
    }
}

async fn start_with_blocking_generator() -> (TestApp, BlockingGenerator) {
    let generator = BlockingGenerator::default();
    let app = TestApp::start_with(|_, dependencies| {
        dependencies.preview_generator = Arc::new(generator.clone());
    })
    .await;
    (app, generator)
}

async fn count_render_jobs(app: &TestApp) -> i64 {
    let sql =
        "SELECT count(*) FROM graphile_worker.jobs WHERE task_identifier = 'generate_preview'";
    sqlx::query_scalar(sql).fetch_one(&app.pool).await.unwrap()
}

#[actix_web::test]
async fn a_render_past_the_timeout_fails() {
    let app = start_with_timeout().await;
    let preview = app.create_buyer().await.generate_preview(json!({})).await;
    assert_eq!(
        (&preview["status"], &preview["error"]),
        (&json!("failed"), &json!("generation_timeout"))
    );
}

#[actix_web::test]
async fn a_retry_renders_a_failed_preview_again() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    app.execute_sql("UPDATE previews SET status = 'failed', error = 'generation_timeout'")
        .await;
    let preview = buyer
        .update_preview(&preview, json!({ "retry": true }))
        .await;
    assert_eq!(
        (&preview["status"], &preview["error"]),
        (&json!("done"), &Value::Null)
    );
}

#[actix_web::test]
async fn a_retry_leaves_a_done_preview_unchanged() {
    let app = start_with_fixed_image().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.generate_preview(json!({})).await;
    let retried_preview = buyer
        .update_preview(&preview, json!({ "retry": true }))
        .await;
    assert_eq!(retried_preview["resultImageKey"], preview["resultImageKey"]);
}

#[actix_web::test]
async fn a_preview_expires_while_every_render_slot_is_blocked() {
    let (app, _generator) = start_with_blocking_generator().await;
    let buyer = app.create_buyer().await;
    let mut preview = Value::Null;
    for _ in 0..5 {
        preview = buyer.post_preview(json!({})).await.expect_status(201);
    }
    app.execute_sql(
        "UPDATE graphile_worker._private_jobs SET run_at = now()
         WHERE id IN (SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'expire_preview')",
    )
    .await;
    assert_eq!(
        buyer.wait_for_preview(&preview).await["error"],
        "generation_timeout"
    );
}

#[actix_web::test]
async fn a_stale_render_does_not_overwrite_a_newer_adjustment() {
    let (app, generator) = start_with_blocking_generator().await;
    let buyer = app.create_buyer().await;
    let preview = buyer.post_preview(json!({})).await.expect_status(201);
    wait_until("the first render starts", async || {
        generator.started.is_cancelled()
    })
    .await;
    let adjusted_preview = buyer
        .update_preview(&preview, json!({ "rotationDegrees": 45 }))
        .await;

    generator.released.cancel();
    wait_until("both renders end", async || {
        count_render_jobs(&app).await == 0
    })
    .await;
    let final_preview = buyer.wait_for_preview(&preview).await;
    assert_eq!(
        final_preview["resultImageKey"],
        adjusted_preview["resultImageKey"]
    );
}

#[actix_web::test]
async fn a_preview_deleted_during_its_render_stays_deleted() {
    let (app, generator) = start_with_blocking_generator().await;
    let buyer = app.create_buyer().await;
    let path = get_preview_path(&buyer.post_preview(json!({})).await.expect_status(201));
    wait_until("the render starts", async || {
        generator.started.is_cancelled()
    })
    .await;
    buyer.delete(&path).await.expect_status(204);

    generator.released.cancel();
    wait_until("the render ends", async || {
        count_render_jobs(&app).await == 0
    })
    .await;
    buyer.get(&path).await.assert_error(404, "not_found");
}
