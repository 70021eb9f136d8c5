use std::time::Duration;

use actix_web::web::Data;
use graphile_worker::{Cron, WorkerOptions};
use tokio_util::sync::CancellationToken;

use super::SCHEMA;
use crate::accounts::deletion::PurgeAccount;
use crate::auth::cleanup::DeleteExpiredRows;
use crate::enquiries::alert::SendEnquiryAlert;
use crate::mail::SendModeratorMail;
use crate::media::cleanup::{DeleteObjects, DeleteUnusedFiles};
use crate::previews::cleanup::DeleteExpiredPreviews;
use crate::previews::jobs::{ExpirePreview, GeneratePreview};
use crate::state::AppState;

const CONCURRENCY: usize = 4;
/// Each render uses every core and a few hundred megabytes.
const RENDER_CONCURRENCY: usize = 2;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(2);
/// A worker silent for this long is dead, and its jobs run again. Well under a preview's timeout.
const DEAD_WORKER_THRESHOLD: Duration = Duration::from_secs(10);
const RESTART_DELAY: Duration = Duration::from_secs(1);

type DefineJobs = fn() -> anyhow::Result<WorkerOptions>;

/// Runs jobs until `shutdown`. Renders have their own worker, so a backlog of them delays no other job.
pub async fn run_workers(state: &Data<AppState>, shutdown: &CancellationToken) {
    tokio::join!(
        supervise_worker(define_general_jobs, state, shutdown),
        supervise_worker(define_render_jobs, state, shutdown),
    );
}

fn define_general_jobs() -> anyhow::Result<WorkerOptions> {
    Ok(WorkerOptions::default()
        .concurrency(CONCURRENCY)
        .define_job::<DeleteExpiredPreviews>()
        .define_job::<DeleteExpiredRows>()
        .define_job::<DeleteObjects>()
        .define_job::<DeleteUnusedFiles>()
        .define_job::<ExpirePreview>()
        .define_job::<PurgeAccount>()
        .define_job::<SendEnquiryAlert>()
        .define_job::<SendModeratorMail>()
        // A cron job's payload is null, which only a unit struct accepts.
        .with_cron(Cron::hourly_at::<DeleteExpiredRows>(10)?)
        .with_cron(Cron::hourly_at::<DeleteExpiredPreviews>(25)?)
        .with_cron(Cron::hourly_at::<DeleteUnusedFiles>(40)?))
}

fn define_render_jobs() -> anyhow::Result<WorkerOptions> {
    Ok(WorkerOptions::default()
        .concurrency(RENDER_CONCURRENCY)
        .shutdown_interrupted_job_retry_delay(Duration::ZERO)
        .define_job::<GeneratePreview>())
}

/// A worker exits on its first failed query, so it is started again until `shutdown`.
async fn supervise_worker(
    define_jobs: DefineJobs,
    state: &Data<AppState>,
    shutdown: &CancellationToken,
) {
    while !shutdown.is_cancelled() {
        if let Err(error) = run_worker(define_jobs, state, shutdown).await {
            tracing::error!("the job worker failed and will restart: {error:#}");
            tokio::time::sleep(RESTART_DELAY).await;
        }
    }
}

async fn run_worker(
    define_jobs: DefineJobs,
    state: &Data<AppState>,
    shutdown: &CancellationToken,
) -> anyhow::Result<()> {
    let worker = define_jobs()?
        .pg_pool(state.pool.clone())
        .schema(SCHEMA)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .sweep_interval(HEARTBEAT_INTERVAL)
        .sweep_threshold(DEAD_WORKER_THRESHOLD)
        .recovery_delay(Duration::ZERO)
        .listen_os_shutdown_signals(false)
        .shutdown_signal(shutdown.clone().cancelled_owned())
        .add_extension(state.clone())
        .init()
        .await?;
    Ok(worker.run().await?)
}
