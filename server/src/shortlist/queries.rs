use sqlx::PgConnection;

use super::model::ShortlistChanges;
use crate::browse::{ListingCard, get_listing_cards};
use crate::ids::UserId;

/// Returns the visible listings, last added first. A hidden one keeps its row, and so can return.
pub async fn list_cards(
    connection: &mut PgConnection,
    user_id: UserId,
) -> sqlx::Result<Vec<ListingCard>> {
    let listing_ids = sqlx::query_scalar!(
        "SELECT listing_id FROM shortlist_items WHERE user_id = $1 ORDER BY sequence_number DESC",
        user_id.0,
    )
    .fetch_all(&mut *connection)
    .await?;
    get_listing_cards(connection, &listing_ids).await
}

/// Returns the number of listings added.
pub async fn apply_changes(
    connection: &mut PgConnection,
    user_id: UserId,
    changes: &ShortlistChanges,
) -> sqlx::Result<u64> {
    sqlx::query!(
        "DELETE FROM shortlist_items WHERE user_id = $1 AND listing_id = ANY($2)",
        user_id.0,
        &changes.removed_ids,
    )
    .execute(&mut *connection)
    .await?;
    let result = sqlx::query!(
        "INSERT INTO shortlist_items (user_id, listing_id)
         SELECT $1, id FROM visible_listings WHERE id = ANY($2) ORDER BY array_position($2, id)
         FOR KEY SHARE
         ON CONFLICT DO NOTHING",
        user_id.0,
        &changes.added_ids,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}
