//! The dev entry point: the production application with stand-ins, seed data and `/dev` routes.

mod config;
mod previews;
mod routes;
mod seed;
mod stand_ins;
mod utf8_database;

use std::path::PathBuf;
use std::process::ExitCode;
use std::sync::Arc;

use actix_web::web::Data;
use anyhow::Context;
use clap::Parser;
use shila_server::config::read_variables;
use shila_server::{AppState, Application, Dependencies, database, openapi, process, storage};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use tracing_subscriber::EnvFilter;

use crate::stand_ins::{MemoryMailer, MemorySmsSender};

const DEFAULT_LOG_FILTER: &str = "warn,dev_server=info,tracing_actix_web=off";

#[derive(Parser)]
struct Arguments {
    #[arg(long, env, hide_env_values = true, default_value = config::DEFAULT_DATABASE_URL)]
    database_url: String,
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/.cache/media"))]
    media_directory: PathBuf,
    #[command(flatten)]
    previews: previews::PreviewArguments,
    /// Drop the database and exit.
    #[arg(long)]
    drop_database: bool,
    /// Print the OpenAPI document and exit.
    #[arg(long)]
    print_openapi: bool,
}

#[actix_web::main]
async fn main() -> ExitCode {
    let log_filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_target(false)
        .init();
    process::report_outcome(run_command(Arguments::parse()).await)
}

async fn run_command(arguments: Arguments) -> anyhow::Result<()> {
    if arguments.print_openapi {
        println!("{}", openapi::build_document().to_pretty_json()?);
        Ok(())
    } else if arguments.drop_database {
        Ok(Postgres::force_drop_database(&arguments.database_url).await?)
    } else {
        serve_api(arguments).await
    }
}

async fn serve_api(arguments: Arguments) -> anyhow::Result<()> {
    prepare_database(&arguments.database_url).await?;

    let sms_sender = Arc::new(MemorySmsSender::default());
    let mailer = Arc::new(MemoryMailer::default());
    let dependencies = Dependencies {
        sms_sender: sms_sender.clone(),
        mailer: mailer.clone(),
        preview_generator: arguments.previews.create_generator()?,
        store: storage::open_local_store(&arguments.media_directory)?,
    };
    let mut config = config::create_dev_config(&arguments.database_url, read_variables("")?)?;
    config.preview_timeout = arguments.previews.get_timeout();
    let state = Data::new(AppState::new(config, dependencies)?);
    seed::seed_if_empty(&state)
        .await
        .context("cannot seed the database")?;

    let application = Application::build(state, move |service_config| {
        service_config
            .app_data(Data::from(sms_sender.clone()))
            .app_data(Data::from(mailer.clone()))
            .configure(routes::configure);
    })
    .await?;
    tracing::info!("API listening on http://{}", application.address());
    application
        .run_until(process::wait_for_shutdown_signal()?)
        .await
}

async fn prepare_database(database_url: &str) -> anyhow::Result<()> {
    let database_exists = Postgres::database_exists(database_url)
        .await
        .context("cannot reach PostgreSQL; start it or set DATABASE_URL")?;
    if !database_exists {
        utf8_database::create_database(database_url)
            .await
            .context("cannot create the database of DATABASE_URL")?;
    }
    database::run_migrations(database_url).await
}
