//! Durable background jobs in PostgreSQL. Each domain defines its own; this module runs them.

mod workers;

use actix_web::web::Data;
use graphile_worker::{JobSpec, TaskHandler, WorkerContext, WorkerUtils};
use sqlx::{PgConnection, PgPool};

pub use workers::run_workers;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const SCHEMA: &str = "graphile_worker";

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
        .expect("run_worker registers AppState as an extension")
}
