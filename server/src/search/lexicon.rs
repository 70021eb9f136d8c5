//! The words of a query, with the lexicon words that each may stand for.

use sqlx::PgPool;

use super::model::SearchTab;

#[derive(Debug)]
pub struct QueryWord {
    /// Folded by `fold_search_text`.
    pub text: String,
    pub candidates: Vec<Candidate>,
}

#[derive(Debug)]
pub struct Candidate {
    pub word: String,
    /// Empty for a stop word.
    pub term: String,
    pub is_trade_word: bool,
    /// Orders terms by how many listings have them.
    pub frequency: f64,
}

impl QueryWord {
    pub fn find_exact_match(&self) -> Option<&Candidate> {
        self.candidates
            .iter()
            .find(|candidate| candidate.word == self.text)
    }
}

pub async fn look_up_words(
    pool: &PgPool,
    query_text: &str,
    tab: SearchTab,
) -> sqlx::Result<Vec<QueryWord>> {
    let rows = sqlx::query!(
        r#"SELECT word_index AS "word_index!", query_word AS "query_word!",
                  word, term, is_trade_word, frequency
           FROM find_word_candidates($1, $2)"#,
        query_text,
        tab.as_ref(),
    )
    .fetch_all(pool)
    .await?;
    let words = rows
        .chunk_by(|left, right| left.word_index == right.word_index)
        .map(|word_rows| QueryWord {
            text: word_rows[0].query_word.clone(),
            candidates: word_rows
                .iter()
                .filter_map(|row| {
                    Some(Candidate {
                        word: row.word.clone()?,
                        term: row.term.clone()?,
                        is_trade_word: row.is_trade_word?,
                        frequency: row.frequency?,
                    })
                })
                .collect(),
        });
    Ok(words.collect())
}
