use sqlx::{PgConnection, PgExecutor};

use super::model::{Role, User};
use crate::error::{ApiResult, ErrorCode};
use crate::ids::{FirmId, UserId};
use crate::phone::MobileNumber;

pub async fn find_or_create_user(
    executor: impl PgExecutor<'_>,
    phone: &MobileNumber,
) -> sqlx::Result<UserId> {
    // DO NOTHING would return no row for an existing user.
    sqlx::query_scalar!(
        r#"INSERT INTO users (phone) VALUES ($1)
           ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
           RETURNING id AS "id: UserId""#,
        &**phone,
    )
    .fetch_one(executor)
    .await
}

pub async fn get_user(executor: impl PgExecutor<'_>, user_id: UserId) -> sqlx::Result<User> {
    let row = sqlx::query!(
        r#"SELECT users.phone AS "phone!", display_name, is_moderator, users.created_at,
                  firms.id AS "firm_id?: FirmId"
           FROM users LEFT JOIN firms ON firms.owner_id = users.id
           WHERE users.id = $1"#,
        user_id.0,
    )
    .fetch_one(executor)
    .await?;

    let mut roles = vec![Role::Buyer];
    if row.firm_id.is_some() {
        roles.push(Role::Seller);
    }
    if row.is_moderator {
        roles.push(Role::Moderator);
    }
    Ok(User {
        id: user_id,
        phone: row.phone,
        display_name: row.display_name,
        roles,
        firm_id: row.firm_id,
        created_at: row.created_at,
    })
}

/// Serializes one user's concurrent writes. Fails with 401 if the account has just been deleted.
///
/// Call it before locking a firm, listing or file: account deletion locks the user first too.
pub async fn lock_user(connection: &mut PgConnection, user_id: UserId) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE",
        user_id.0,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::NotSignedIn)?;
    Ok(())
}

pub async fn set_display_name(
    executor: impl PgExecutor<'_>,
    user_id: UserId,
    display_name: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1 AND deleted_at IS NULL",
        user_id.0,
        display_name,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn set_moderator_role(
    executor: impl PgExecutor<'_>,
    user_id: UserId,
    is_moderator: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET is_moderator = $2 WHERE id = $1",
        user_id.0,
        is_moderator
    )
    .execute(executor)
    .await?;
    Ok(())
}
