//! Creates the databases of the dev server, the tests and the benchmarks.

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;

/// Search needs UTF8, which is not the default encoding of a cluster in the C locale.
pub async fn create_database(database_url: &str) -> anyhow::Result<()> {
    let mut url = Url::parse(database_url)?;
    let quoted_name = url.path().trim_start_matches('/').replace('"', "\"\"");
    url.set_path("postgres");
    let mut connection = PgConnection::connect(url.as_str()).await?;
    let sql = format!(r#"CREATE DATABASE "{quoted_name}" ENCODING 'UTF8' TEMPLATE template0"#);
    sqlx::raw_sql(AssertSqlSafe(sql))
        .execute(&mut connection)
        .await?;
    Ok(connection.close().await?)
}
