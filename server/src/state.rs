use std::fmt;
use std::sync::Arc;

use object_store::ObjectStore;
use sqlx::PgPool;

use crate::auth::code_hasher::CodeHasher;
use crate::auth::token::TokenCodec;
use crate::config::Config;
use crate::jobs::JobQueue;
use crate::keys::Keys;
use crate::mail::Mailer;
use crate::previews::PreviewGenerator;
use crate::sms::SmsSender;

/// The outside systems, chosen by the entry point.
pub struct Dependencies {
    pub sms_sender: Arc<dyn SmsSender>,
    pub mailer: Arc<dyn Mailer>,
    pub preview_generator: Arc<dyn PreviewGenerator>,
    pub store: Arc<dyn ObjectStore>,
}

/// What handlers and jobs share.
pub struct AppState {
    pub config: Config,
    pub pool: PgPool,
    pub jobs: JobQueue,
    pub keys: Keys,
    pub token_codec: TokenCodec,
    pub code_hasher: CodeHasher,
    pub sms_sender: Arc<dyn SmsSender>,
    pub mailer: Arc<dyn Mailer>,
    pub preview_generator: Arc<dyn PreviewGenerator>,
    pub store: Arc<dyn ObjectStore>,
}

impl AppState {
    pub fn new(config: Config, dependencies: Dependencies) -> anyhow::Result<Self> {
        let pool = crate::database::create_pool(&config)?;
        let keys = Keys::new(&config.secret_key)?;
        Ok(Self {
            jobs: JobQueue::new(pool.clone()),
            token_codec: TokenCodec::new(&keys.derive_key("token"))?,
            code_hasher: CodeHasher::new(keys.derive_key("code pepper")),
            sms_sender: dependencies.sms_sender,
            mailer: dependencies.mailer,
            preview_generator: dependencies.preview_generator,
            store: dependencies.store,
            config,
            pool,
            keys,
        })
    }
}

impl fmt::Debug for AppState {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.debug_struct("AppState").finish_non_exhaustive()
    }
}
