use sqlx::PgPool;

/// Deletes the lexicon's words that no listing or firm uses, such as those of a purged firm.
pub async fn delete_unused_words(pool: &PgPool) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // Waits for publishers in progress, whose use of an existing word is not visible yet.
    sqlx::query!("LOCK TABLE search_words IN SHARE ROW EXCLUSIVE MODE")
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "DELETE FROM search_words
         WHERE NOT is_trade_word
           AND NOT EXISTS (SELECT FROM listing_postings WHERE term = search_words.term OFFSET 0)
           AND term NOT IN (SELECT unnest(tsvector_to_array(vector)) FROM firm_search_vectors)"
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
