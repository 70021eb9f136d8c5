use sqlx::PgConnection;

use crate::ids::UserId;

/// Removes a deleted user, and the content of their firm, from the moderation records.
///
/// Open reports on that firm are dismissed, because nothing is left to review.
pub async fn anonymize_user(connection: &mut PgConnection, user_id: UserId) -> sqlx::Result<()> {
    // Waits for a report or decision in progress, which holds this lock.
    let firm_id = sqlx::query_scalar!(
        "SELECT id FROM firms WHERE owner_id = $1 FOR NO KEY UPDATE",
        user_id.0
    )
    .fetch_optional(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE reports SET reporter_id = NULL, note = NULL WHERE reporter_id = $1",
        user_id.0
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE audit_entries SET moderator_id = NULL WHERE moderator_id = $1",
        user_id.0
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE reports
         SET snapshot = NULL, image_keys = '{}', note = NULL,
             status = CASE status WHEN 'open' THEN 'dismissed' ELSE status END
         WHERE firm_id = $1",
        firm_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE audit_entries SET firm_name = NULL, listing_title = NULL WHERE firm_id = $1",
        firm_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM blocks WHERE user_id = $1 OR firm_id = $2",
        user_id.0,
        firm_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
