use sqlx::PgExecutor;

use super::model::MediaPurpose;
use crate::ids::UserId;

pub async fn insert_file(
    executor: impl PgExecutor<'_>,
    key: &str,
    owner_id: UserId,
    purpose: MediaPurpose,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO media (key, owner_id, purpose) VALUES ($1, $2, $3)",
        key,
        owner_id.0,
        purpose as MediaPurpose,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns whether the file exists and either `is_signed` holds or buyers can see a use of it.
pub async fn is_file_readable(
    executor: impl PgExecutor<'_>,
    key: &str,
    is_signed: bool,
) -> sqlx::Result<bool> {
    let is_readable = sqlx::query_scalar!(
        r#"SELECT $2
               OR EXISTS (SELECT FROM visible_listings WHERE image_keys || video_keys @> ARRAY[$1])
               OR EXISTS (SELECT FROM visible_firms WHERE owner_id = media.owner_id AND logo_key = $1)
               AS "is_readable!"
           FROM media WHERE key = $1::text"#,
        key,
        is_signed,
    )
    .fetch_optional(executor)
    .await?;
    Ok(is_readable.unwrap_or(false))
}

/// Marks as used, and returns, those of `keys` that `owner_id` uploaded for `purpose`.
pub async fn touch_owned_files(
    executor: impl PgExecutor<'_>,
    owner_id: UserId,
    purpose: MediaPurpose,
    keys: &[&str],
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "UPDATE media SET last_used_at = now()
         WHERE key = ANY($1) AND owner_id = $2 AND purpose = $3
         RETURNING key",
        keys as &[&str],
        owner_id.0,
        purpose as MediaPurpose,
    )
    .fetch_all(executor)
    .await
}

pub async fn delete_unused_files(
    executor: impl PgExecutor<'_>,
    retention_days: i32,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "DELETE FROM media
         WHERE last_used_at < now() - make_interval(days => $1)
           AND NOT EXISTS (SELECT FROM media_references WHERE media_references.key = media.key)
         RETURNING key",
        retention_days,
    )
    .fetch_all(executor)
    .await
}

pub async fn delete_owned_files(
    executor: impl PgExecutor<'_>,
    owner_id: UserId,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "DELETE FROM media WHERE owner_id = $1 RETURNING key",
        owner_id.0
    )
    .fetch_all(executor)
    .await
}
