use sqlx::PgPool;

use super::model::{Block, BlockFilter, BlockInitiator};
use crate::auth::CurrentUser;
use crate::ids::{BlockId, EnquiryId, FirmId, UserId};
use crate::pagination::TimeCursor;

pub async fn is_visible_firm(pool: &PgPool, firm_id: FirmId) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM visible_firms WHERE id = $1) AS "exists!""#,
        firm_id.0
    )
    .fetch_one(pool)
    .await
}

pub async fn find_enquiry_buyer(
    pool: &PgPool,
    firm_id: FirmId,
    enquiry_id: EnquiryId,
) -> sqlx::Result<Option<UserId>> {
    sqlx::query_scalar!(
        r#"SELECT buyer_id AS "buyer_id: UserId" FROM enquiries WHERE id = $1 AND firm_id = $2"#,
        enquiry_id.0,
        firm_id.0,
    )
    .fetch_optional(pool)
    .await
}

/// Returns the new block, or the same block if it exists.
pub async fn insert_block(
    pool: &PgPool,
    user_id: UserId,
    firm_id: FirmId,
    initiator: BlockInitiator,
) -> sqlx::Result<Block> {
    sqlx::query_as!(
        Block,
        r#"WITH block AS (
               INSERT INTO blocks (user_id, firm_id, initiator) VALUES ($1, $2, $3)
               ON CONFLICT (user_id, firm_id, initiator) DO UPDATE SET initiator = excluded.initiator
               RETURNING *
           )
           SELECT block.id, initiator, block.created_at,
                  CASE initiator WHEN 'buyer' THEN approved_name ELSE display_name END AS name,
                  CASE initiator WHEN 'firm' THEN users.phone END AS buyer_phone
           FROM block JOIN users ON users.id = user_id JOIN firms ON firms.id = firm_id"#,
        user_id.0,
        firm_id.0,
        initiator as _,
    )
    .fetch_one(pool)
    .await
}

/// Returns the blocks that `user` made, as a buyer or for their firm, newest first.
pub async fn list_blocks(
    pool: &PgPool,
    user: &CurrentUser,
    filter: &BlockFilter,
    cursor: Option<TimeCursor>,
    row_limit: i64,
) -> sqlx::Result<Vec<Block>> {
    sqlx::query_as!(
        Block,
        "SELECT blocks.id, initiator, blocks.created_at,
                CASE initiator WHEN 'buyer' THEN approved_name ELSE display_name END AS name,
                CASE initiator WHEN 'firm' THEN users.phone END AS buyer_phone
         FROM blocks JOIN users ON users.id = user_id JOIN firms ON firms.id = firm_id
         WHERE ((initiator = 'buyer' AND user_id = $1) OR (initiator = 'firm' AND firm_id = $2))
           AND ($3::uuid IS NULL OR (initiator = 'buyer' AND firm_id = $3))
           AND ($4::timestamptz IS NULL OR (blocks.created_at, blocks.id) < ($4, $5))
         ORDER BY blocks.created_at DESC, blocks.id DESC
         LIMIT $6",
        user.id.0,
        user.firm_id.map(|id| id.0),
        filter.firm_id.map(|id| id.0),
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        row_limit,
    )
    .fetch_all(pool)
    .await
}

/// Returns false if `user` did not make this block.
pub async fn delete_block(
    pool: &PgPool,
    user: &CurrentUser,
    block_id: BlockId,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM blocks
         WHERE id = $3
           AND ((initiator = 'buyer' AND user_id = $1) OR (initiator = 'firm' AND firm_id = $2))",
        user.id.0,
        user.firm_id.map(|id| id.0),
        block_id.0,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}
