//! Turns the words of a query into the searches to try. A name such as Makrana or Anand can mean
//! a city or a part of a title, so a query has up to two interpretations.

use super::city_mention::{CityMention, find_city_mention, find_similar_city};
use super::lexicon::QueryWord;
use super::model::{QueryNotes, SearchTab};
use super::spelling::{Spelling, choose_spelling};
use crate::cities::CityId;

/// Each set is one index scan.
const MAX_TERM_SETS: usize = 8;

#[derive(Debug)]
pub struct Interpretation {
    pub criteria: Criteria,
    pub notes: QueryNotes,
}

#[derive(Debug, PartialEq)]
pub enum Criteria {
    /// The query has only stop words or a city.
    Everything,
    /// A match has all the terms of one set. With no set, nothing matches.
    TermSets(Vec<Vec<String>>),
}

/// Returns at least one interpretation, the likeliest first.
pub fn list_interpretations(words: &[QueryWord], tab: SearchTab) -> Vec<Interpretation> {
    let spellings: Vec<Spelling> = words
        .iter()
        .enumerate()
        .map(|(index, word)| choose_spelling(word, index + 1 == words.len()))
        .collect();
    let text_interpretation = build_interpretation(words, &spellings, None);
    let Some(mention) = find_mention(words, &spellings) else {
        return vec![text_interpretation];
    };
    let city_interpretation = build_interpretation(words, &spellings, Some(&mention));

    let name_words = &words[mention.word_range.clone()];
    let exact_matches: Option<Vec<_>> =
        name_words.iter().map(QueryWord::find_exact_match).collect();
    let Some(exact_matches) = exact_matches.filter(|_| !mention.is_explicit) else {
        return vec![city_interpretation];
    };
    let is_stone_name = exact_matches
        .iter()
        .all(|candidate| candidate.is_trade_word);
    let is_leading = mention.word_range.start == 0;
    let is_whole_query = name_words.len() == words.len();
    if tab == SearchTab::Products && is_stone_name && is_leading {
        vec![text_interpretation]
    } else if is_stone_name || (is_leading && (!is_whole_query || tab == SearchTab::Firms)) {
        vec![text_interpretation, city_interpretation]
    } else {
        vec![city_interpretation, text_interpretation]
    }
}

/// Falls back to a misspelled or unfinished name, for a word that means nothing else.
fn find_mention(words: &[QueryWord], spellings: &[Spelling]) -> Option<CityMention> {
    let typed_words: Vec<&str> = words.iter().map(|word| word.text.as_str()).collect();
    find_city_mention(&typed_words).or_else(|| {
        let index = spellings
            .iter()
            .position(|spelling| spelling.terms.is_empty())?;
        Some(CityMention {
            city: find_similar_city(typed_words[index])?,
            word_range: index..index + 1,
            is_explicit: true,
        })
    })
}

fn build_interpretation(
    words: &[QueryWord],
    spellings: &[Spelling],
    mention: Option<&CityMention>,
) -> Interpretation {
    let mut shown_words: Vec<&str> = words.iter().map(|word| word.text.as_str()).collect();
    let mut is_corrected = false;
    let mut alternatives = Vec::new();
    for (index, spelling) in spellings.iter().enumerate() {
        if mention.is_some_and(|mention| mention.word_range.contains(&index)) {
            continue;
        }
        alternatives.push(spelling.terms.as_slice());
        if let Some(correction) = &spelling.correction {
            shown_words[index] = correction;
            is_corrected = true;
        }
    }
    Interpretation {
        criteria: if words.is_empty() {
            Criteria::TermSets(Vec::new())
        } else {
            combine_alternatives(&alternatives)
        },
        notes: QueryNotes {
            corrected_query: is_corrected.then(|| shown_words.join(" ")),
            query_city: mention.map(|mention| CityId::from(mention.city)),
        },
    }
}

/// Returns the first combinations of one term from each word.
fn combine_alternatives(alternatives: &[&[String]]) -> Criteria {
    let mut term_sets: Vec<Vec<String>> = vec![Vec::new()];
    for terms in alternatives {
        term_sets = terms
            .iter()
            .flat_map(|term| {
                term_sets
                    .iter()
                    .map(move |term_set| add_term(term_set, term))
            })
            .take(MAX_TERM_SETS)
            .collect();
    }
    if !term_sets.is_empty() && term_sets.iter().all(Vec::is_empty) {
        return Criteria::Everything;
    }
    term_sets.retain(|term_set| !term_set.is_empty());
    Criteria::TermSets(term_sets)
}

fn add_term(term_set: &[String], term: &str) -> Vec<String> {
    let mut terms = term_set.to_vec();
    if !term.is_empty() {
        terms.push(term.to_owned());
    }
    terms
}
