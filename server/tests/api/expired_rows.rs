//! The hourly job that deletes expired sessions, sign-in codes and quota counters.

use shila_server::auth::cleanup::DeleteExpiredRows;

use crate::support::{TestApp, wait_until};

async fn run_cleanup_job(app: &TestApp) {
    let mut connection = app.pool.acquire().await.unwrap();
    let jobs = &app.state.jobs;
    jobs.enqueue(&mut connection, DeleteExpiredRows, Default::default())
        .await
        .unwrap();
    let sql = "SELECT NOT EXISTS (SELECT FROM graphile_worker.jobs)";
    wait_until("the job has succeeded", async || {
        sqlx::query_scalar::<_, bool>(sql)
            .fetch_one(&app.pool)
            .await
            .unwrap()
    })
    .await;
}

async fn count_rows(app: &TestApp) -> (i64, i64, i64) {
    let sql = "SELECT (SELECT count(*) FROM sessions), (SELECT count(*) FROM sign_in_codes),
                      (SELECT count(*) FROM daily_quotas)";
    sqlx::query_as(sql).fetch_one(&app.pool).await.unwrap()
}

#[actix_web::test]
async fn expired_rows_are_deleted() {
    let app = TestApp::start().await;
    app.create_buyer().await;
    app.execute_sql("UPDATE sessions SET expires_at = now()")
        .await;
    app.execute_sql("UPDATE sign_in_codes SET created_at = now() - interval '2 days'")
        .await;
    app.execute_sql("UPDATE daily_quotas SET day = day - 2")
        .await;

    run_cleanup_job(&app).await;

    assert_eq!(count_rows(&app).await, (0, 0, 0));
}

#[actix_web::test]
async fn current_rows_are_kept() {
    let app = TestApp::start().await;
    app.create_buyer().await;
    let expected_counts = count_rows(&app).await;

    run_cleanup_job(&app).await;

    assert_eq!(count_rows(&app).await, expected_counts);
}
