use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};

use crate::ids::{FirmId, SessionId, UserId};

pub struct SessionUser {
    pub id: UserId,
    pub phone: String,
    pub is_moderator: bool,
    pub firm_id: Option<FirmId>,
}

pub struct StoredCode {
    pub id: i64,
    pub code_hash: String,
    pub created_at: DateTime<Utc>,
    pub is_used: bool,
}

/// Serializes the sends to one phone number until the transaction ends.
pub async fn lock_phone(connection: &mut PgConnection, phone_digest: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))",
        phone_digest
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the send times after `since`, oldest first.
pub async fn list_send_times(
    executor: impl PgExecutor<'_>,
    phone_digest: &str,
    since: DateTime<Utc>,
) -> sqlx::Result<Vec<DateTime<Utc>>> {
    sqlx::query_scalar!(
        "SELECT created_at FROM sign_in_codes WHERE phone_digest = $1 AND created_at > $2 ORDER BY id",
        phone_digest,
        since,
    )
    .fetch_all(executor)
    .await
}

pub async fn insert_code(
    connection: &mut PgConnection,
    phone_digest: &str,
    code_hash: &str,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "INSERT INTO sign_in_codes (phone_digest, code_hash) VALUES ($1, $2) RETURNING id",
        phone_digest,
        code_hash,
    )
    .fetch_one(connection)
    .await
}

/// Keeps a code that was tried, so that failed sends give no extra guesses.
pub async fn delete_untried_code(pool: &PgPool, code_id: i64) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE id = $1 AND attempt_count = 0",
        code_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn find_newest_code(
    pool: &PgPool,
    phone_digest: &str,
) -> sqlx::Result<Option<StoredCode>> {
    sqlx::query_as!(
        StoredCode,
        r#"SELECT id, code_hash, created_at, used_at IS NOT NULL AS "is_used!"
           FROM sign_in_codes WHERE phone_digest = $1 ORDER BY id DESC LIMIT 1"#,
        phone_digest,
    )
    .fetch_optional(pool)
    .await
}

/// Counts one attempt atomically. Returns its number, or `None` when `max_attempts` are used.
pub async fn claim_attempt(
    pool: &PgPool,
    code_id: i64,
    max_attempts: i32,
) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE id = $1 AND attempt_count < $2 RETURNING attempt_count",
        code_id,
        max_attempts,
    )
    .fetch_optional(pool)
    .await
}

/// Returns false when a concurrent request used the code first.
pub async fn mark_code_used(connection: &mut PgConnection, code_id: i64) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE sign_in_codes SET used_at = now() WHERE id = $1 AND used_at IS NULL",
        code_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn insert_session(
    connection: &mut PgConnection,
    user_id: UserId,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<SessionId> {
    sqlx::query_scalar!(
        r#"INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id AS "id: SessionId""#,
        user_id.0,
        expires_at,
    )
    .fetch_one(connection)
    .await
}

pub async fn find_session_user(
    pool: &PgPool,
    session_id: SessionId,
) -> sqlx::Result<Option<SessionUser>> {
    sqlx::query_as!(
        SessionUser,
        r#"SELECT users.id, users.phone AS "phone!", users.is_moderator, firms.id AS "firm_id?: FirmId"
           FROM sessions
           JOIN users ON users.id = sessions.user_id
           LEFT JOIN firms ON firms.owner_id = users.id
           WHERE sessions.id = $1 AND users.deleted_at IS NULL"#,
        session_id.0,
    )
    .fetch_optional(pool)
    .await
}

pub async fn delete_session(
    connection: &mut PgConnection,
    session_id: SessionId,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id.0)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH expired_sessions AS (DELETE FROM sessions WHERE expires_at < now()),
              expired_codes AS (DELETE FROM sign_in_codes WHERE created_at < now() - interval '1 day')
         DELETE FROM daily_quotas WHERE day < india_date(now()) - 1"
    )
    .execute(pool)
    .await?;
    Ok(())
}
