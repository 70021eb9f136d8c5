//! The connection pool and migrations.

use std::time::Duration;

use anyhow::{Context, ensure};
use secrecy::ExposeSecret;
use sqlx::migrate::{Migrate, Migrator};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::Config;
use crate::jobs::JobQueue;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
const STATEMENT_TIMEOUT: &str = "10s";
const IDLE_TRANSACTION_TIMEOUT: &str = "30s";
/// A connection idle for longer is pinged before use; a busier one skips that round trip.
const PING_IDLE_THRESHOLD: Duration = Duration::from_secs(1);

static MIGRATOR: Migrator = sqlx::migrate!();

pub fn create_pool(config: &Config) -> anyhow::Result<PgPool> {
    let connect_options = parse_database_url(config.database_url.expose_secret())?.options([
        ("statement_timeout", STATEMENT_TIMEOUT),
        // JIT compilation takes longer than any statement of the API runs.
        ("jit", "off"),
        (
            "idle_in_transaction_session_timeout",
            IDLE_TRANSACTION_TIMEOUT,
        ),
    ]);
    Ok(PgPoolOptions::new()
        .max_connections(config.server.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_IDLE_THRESHOLD {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(connect_options))
}

/// Applies the pending migrations of the application and the job queue, with no statement timeout.
pub async fn run_migrations(database_url: &str) -> anyhow::Result<()> {
    let connect_options = parse_database_url(database_url)?;
    let mut connection = PgConnection::connect_with(&connect_options)
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    MIGRATOR.run(&mut connection).await?;
    connection.close().await?;

    let pool = PgPool::connect_lazy_with(connect_options);
    JobQueue::new(pool.clone()).run_migrations().await?;
    pool.close().await;
    Ok(())
}

/// Fails if this build has a migration that the database lacks.
pub async fn check_migrations(pool: &PgPool) -> anyhow::Result<()> {
    const ADVICE: &str = "the database is not migrated; run `shila-server migrate`";
    let mut connection = pool
        .acquire()
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    let applied_migrations = connection
        .list_applied_migrations(&MIGRATOR.table_name)
        .await
        .context(ADVICE)?;
    let is_applied = |version| {
        applied_migrations
            .iter()
            .any(|applied| applied.version == version)
    };
    ensure!(
        MIGRATOR
            .iter()
            .all(|migration| is_applied(migration.version)),
        ADVICE
    );
    Ok(())
}

fn parse_database_url(database_url: &str) -> anyhow::Result<PgConnectOptions> {
    database_url
        .parse()
        .context("DATABASE_URL is not a PostgreSQL URL")
}
