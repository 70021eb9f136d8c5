use std::sync::Arc;

use actix_web::web::Data;
use shila_server::config::ServerSettings;
use shila_server::previews::FloorRenderer;
use shila_server::{AppState, Application, Config, Dependencies, storage};
use sqlx::PgPool;
use tempfile::TempDir;
use tokio_util::sync::{CancellationToken, DropGuard};

use super::ApiClient;
use super::database::TestDatabase;
use crate::dev_config::create_dev_config;
use crate::stand_ins::{MemoryMailer, MemorySmsSender};

pub struct TestApp {
    /// A client that is not signed in.
    pub visitor: ApiClient,
    pub state: Data<AppState>,
    pub pool: PgPool,
    pub sms_sender: Arc<MemorySmsSender>,
    pub mailer: Arc<MemoryMailer>,
    pub media_directory: TempDir,
    _shutdown_guard: DropGuard,
    _database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    /// Starts a server after `customize` has changed its configuration or dependencies.
    pub async fn start_with(customize: impl FnOnce(&mut Config, &mut Dependencies)) -> Self {
        let database = TestDatabase::create().await;
        let media_directory = TempDir::new().unwrap();
        let sms_sender = Arc::new(MemorySmsSender::default());
        let mailer = Arc::new(MemoryMailer::default());

        let settings = ServerSettings {
            api_port: 0,
            api_workers: 2.try_into().unwrap(),
            database_pool_size: 10,
            ..Default::default()
        };
        let mut config = create_dev_config(&database.url, settings).unwrap();
        let mut dependencies = Dependencies {
            sms_sender: sms_sender.clone(),
            mailer: mailer.clone(),
            preview_generator: Arc::new(FloorRenderer::without_model()),
            store: storage::open_local_store(media_directory.path()).unwrap(),
        };
        customize(&mut config, &mut dependencies);

        let state = Data::new(AppState::new(config, dependencies).unwrap());
        let application = Application::build(state.clone(), |_| {}).await.unwrap();
        let visitor = ApiClient::new(format!("http://{}", application.address()));
        let shutdown = CancellationToken::new();
        tokio::spawn(application.run_until(shutdown.clone().cancelled_owned()));

        Self {
            visitor,
            pool: state.pool.clone(),
            state,
            sms_sender,
            mailer,
            media_directory,
            _shutdown_guard: shutdown.drop_guard(),
            _database: database,
        }
    }

    /// Runs SQL directly, for states that the API cannot reach, such as the passage of time.
    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::query(sql).execute(&self.pool).await.unwrap();
    }
}
