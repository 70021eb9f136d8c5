//! The production entry point and the operator's commands.

use std::process::ExitCode;
use std::sync::Arc;

use actix_web::web::Data;
use anyhow::Context;
use clap::{Parser, Subcommand};
use shila_server::accounts::queries::{find_or_create_user, set_moderator_role};
use shila_server::config::read_variables;
use shila_server::mail::SmtpMailer;
use shila_server::phone::MobileNumber;
use shila_server::previews::FloorRenderer;
use shila_server::sms::KannelSmsSender;
use shila_server::{
    AppState, Application, Config, Dependencies, database, metrics, process, storage,
};
use sqlx::{Connection, PgConnection};
use tracing_subscriber::EnvFilter;

/// `tracing_actix_web` would log each error again, with details that can quote user input.
const DEFAULT_LOG_FILTER: &str = "warn,shila_server=info,tracing_actix_web=off";

/// The Shila API server. It reads its settings from the environment.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the API and run background jobs.
    Serve,
    /// Apply pending database migrations.
    Migrate,
    /// Give the moderator role to a mobile number.
    GrantModerator { phone: String },
    /// Take the moderator role from a mobile number.
    RevokeModerator { phone: String },
}

#[actix_web::main]
async fn main() -> ExitCode {
    let log_filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(log_filter)
        .init();
    process::report_outcome(run_command(Arguments::parse().command).await)
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve => serve_api().await,
        Command::Migrate => database::run_migrations(&read_database_url()?).await,
        Command::GrantModerator { phone } => change_moderator_role(phone, true).await,
        Command::RevokeModerator { phone } => change_moderator_role(phone, false).await,
    }
}

async fn serve_api() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    let dependencies = Dependencies {
        sms_sender: Arc::new(KannelSmsSender::new(read_variables("KANNEL_")?)?),
        mailer: Arc::new(SmtpMailer::new(read_variables("SMTP_")?)?),
        preview_generator: Arc::new(load_floor_renderer()?),
        store: storage::open_store(read_variables("MEDIA_")?)?,
    };
    let state = Data::new(AppState::new(config, dependencies)?);
    database::check_migrations(&state.pool).await?;
    metrics::start_exporter(read_variables("METRICS_")?, state.pool.clone())?;
    let application = Application::build(state, |_| {}).await?;
    tracing::info!(address = %application.address(), "listening");
    application
        .run_until(process::wait_for_shutdown_signal()?)
        .await
}

fn load_floor_renderer() -> anyhow::Result<FloorRenderer> {
    let model_path = std::env::var_os("FLOOR_MODEL_PATH")
        .filter(|path| !path.is_empty())
        .context("FLOOR_MODEL_PATH is not set")?;
    FloorRenderer::with_model(model_path.as_ref())
}

async fn change_moderator_role(phone: String, is_moderator: bool) -> anyhow::Result<()> {
    let phone = MobileNumber::try_from(phone).context("PHONE is not an Indian mobile number")?;
    let mut connection = PgConnection::connect(&read_database_url()?).await?;
    let user_id = find_or_create_user(&mut connection, &phone).await?;
    set_moderator_role(&mut connection, user_id, is_moderator).await?;
    println!("{}: is_moderator = {is_moderator}", &*phone);
    Ok(())
}

fn read_database_url() -> anyhow::Result<String> {
    std::env::var("DATABASE_URL").context("DATABASE_URL is not set")
}
