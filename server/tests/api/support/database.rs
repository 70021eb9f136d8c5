use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use url::Url;
use uuid::Uuid;

use crate::dev_config::DEFAULT_DATABASE_URL;
use crate::utf8_database::create_database;

/// A migrated database on the server of `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let base_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.into());
        let mut url = Url::parse(&base_url).unwrap();
        url.set_path(&format!("shila_test_{}", Uuid::new_v4().simple()));
        create_database(url.as_str())
            .await
            .expect("PostgreSQL is reachable at DATABASE_URL");
        let database = Self { url: url.into() };
        shila_server::database::run_migrations(&database.url)
            .await
            .unwrap();
        database
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // Drop cannot await, and the test's runtime cannot be blocked on from its own thread.
        let url = self.url.clone();
        let result = std::thread::spawn(move || {
            actix_web::rt::System::new().block_on(Postgres::force_drop_database(&url))
        });
        if let Ok(Err(error)) = result.join() {
            eprintln!("failed to drop the test database: {error}");
        }
    }
}
