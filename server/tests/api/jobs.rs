use crate::support::{TestApp, wait_until};

#[actix_web::test]
async fn the_hourly_jobs_accept_the_null_payload_of_the_scheduler() {
    let app = TestApp::start().await;
    app.execute_sql(
        "SELECT graphile_worker.add_job(task, 'null', job_key => task, max_attempts => 1)
         FROM unnest(ARRAY['delete_expired_rows', 'delete_expired_previews', 'delete_unused_files']) AS task",
    )
    .await;

    wait_until("every job has succeeded", async || {
        let query = sqlx::query_scalar("SELECT NOT EXISTS (SELECT FROM graphile_worker.jobs)");
        query.fetch_one(&app.pool).await.unwrap()
    })
    .await;
}
