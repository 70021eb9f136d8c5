//! Durable background jobs in PostgreSQL. Each domain defines its own; this module runs them.

use std::time::Duration;

use actix_web::web::Data;
use graphile_worker::{
    Cron, JobSpec, TaskHandler, Worker, WorkerContext, WorkerOptions, WorkerUtils,
};
use sqlx::{PgConnection, PgPool};
use tokio_util::sync::CancellationToken;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const SCHEMA: &str = "graphile_worker";
const CONCURRENCY: usize = 4;
/// Each render uses every core and a few hundred megabytes.
const RENDER_CONCURRENCY: usize = 2;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(2);
/// A worker silent for this long is dead, and its jobs run again. Well under a preview's timeout.
const DEAD_WORKER_THRESHOLD: Duration = Duration::from_secs(10);

pub struct JobQueue(WorkerUtils);

impl JobQueue {
    pub fn new(pool: PgPool) -> Self {
        Self(WorkerUtils::new(pool, SCHEMA))
    }

    pub async fn run_migrations(&self) -> anyhow::Result<()> {
        Ok(self.0.migrate().await?)
    }

    /// Adds `job` in the caller's transaction, so that it runs only if that commits.
    pub async fn enqueue(
        &self,
        connection: &mut PgConnection,
        job: impl TaskHandler,
        spec: JobSpec,
    ) -> ApiResult<()> {
        let mut utils = self.0.clone().with_executor(connection);
        utils
            .add_job(job, spec)
            .await
            .map_err(|error| ApiError::from(ErrorCode::ServiceUnavailable).with_source(error))?;
        Ok(())
    }
}

pub fn get_state(context: &WorkerContext) -> &Data<AppState> {
    context
        .get_ext()
        .expect("create_options registers AppState as an extension")
}

pub async fn create_worker(
    state: Data<AppState>,
    shutdown: CancellationToken,
) -> anyhow::Result<Worker> {
    let options = create_options(state, shutdown).concurrency(CONCURRENCY);
    Ok(register_jobs(options)?.init().await?)
}

/// Renders have a worker of their own, so that a backlog of them delays no other job.
pub async fn create_render_worker(
    state: Data<AppState>,
    shutdown: CancellationToken,
) -> anyhow::Result<Worker> {
    let options = create_options(state, shutdown)
        .concurrency(RENDER_CONCURRENCY)
        .shutdown_interrupted_job_retry_delay(Duration::ZERO)
        .define_job::<crate::previews::jobs::GeneratePreview>();
    Ok(options.init().await?)
}

fn create_options(state: Data<AppState>, shutdown: CancellationToken) -> WorkerOptions {
    WorkerOptions::default()
        .pg_pool(state.pool.clone())
        .schema(SCHEMA)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .sweep_interval(HEARTBEAT_INTERVAL)
        .sweep_threshold(DEAD_WORKER_THRESHOLD)
        .recovery_delay(Duration::ZERO)
        .listen_os_shutdown_signals(false)
        .shutdown_signal(shutdown.cancelled_owned())
        .add_extension(state)
}

fn register_jobs(options: WorkerOptions) -> anyhow::Result<WorkerOptions> {
    Ok(options
        .define_job::<crate::accounts::deletion::PurgeAccount>()
        .define_job::<crate::auth::cleanup::DeleteExpiredRows>()
        .define_job::<crate::enquiries::alert::SendEnquiryAlert>()
        .define_job::<crate::mail::SendModeratorMail>()
        .define_job::<crate::media::cleanup::DeleteObjects>()
        .define_job::<crate::media::cleanup::DeleteUnusedFiles>()
        .define_job::<crate::previews::cleanup::DeleteExpiredPreviews>()
        .define_job::<crate::previews::jobs::ExpirePreview>()
        .with_cron(Cron::hourly_at::<
            crate::previews::cleanup::DeleteExpiredPreviews,
        >(25)?)
        .with_cron(Cron::hourly_at::<crate::media::cleanup::DeleteUnusedFiles>(
            40,
        )?)
        .with_cron(Cron::hourly_at::<crate::auth::cleanup::DeleteExpiredRows>(
            10,
        )?))
}
