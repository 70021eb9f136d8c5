//! Finds the name of a city among the words of a query.

use std::collections::HashMap;
use std::ops::Range;
use std::sync::LazyLock;

use strsim::osa_distance;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

use crate::cities::{CITIES, City};

const MAX_WORDS_PER_NAME: usize = 3;
const MIN_LENGTH_FOR_INEXACT_MATCH: usize = 4;
const PREPOSITIONS: &[&str] = &["in", "at", "near", "from"];
const POSTPOSITIONS: &[&str] = &["me", "mein", "se", "में", "से"];

/// Folded names, those of the most populous city first.
static CITY_NAMES: LazyLock<Vec<(String, &City)>> = LazyLock::new(|| {
    let list_names = |city: &'static City| {
        let names = [&city.name]
            .into_iter()
            .chain(&city.name_hi)
            .chain(&city.aliases);
        names.map(move |name| (fold_name(name), city))
    };
    CITIES.iter().flat_map(list_names).collect()
});

/// Reversed, so that the most populous of two namesakes is inserted last.
static CITIES_BY_NAME: LazyLock<HashMap<String, &City>> =
    LazyLock::new(|| CITY_NAMES.iter().rev().cloned().collect());

#[derive(Debug)]
pub struct CityMention {
    pub city: &'static City,
    pub word_range: Range<usize>,
    /// Whether a word such as "in" or "mein" marks the name as a location.
    pub is_explicit: bool,
}

/// Prefers an explicit mention, then the last one, then the longest name.
pub fn find_city_mention(words: &[&str]) -> Option<CityMention> {
    let word_ranges = (1..=words.len())
        .flat_map(|end| (end.saturating_sub(MAX_WORDS_PER_NAME)..end).map(move |start| start..end));
    word_ranges
        .filter_map(|word_range| {
            let city = CITIES_BY_NAME.get(&fold_name(&words[word_range.clone()].concat()))?;
            let previous_word = words[..word_range.start].last();
            let next_word = words.get(word_range.end);
            let is_explicit = previous_word.is_some_and(|word| PREPOSITIONS.contains(word))
                || next_word.is_some_and(|word| POSTPOSITIONS.contains(word));
            Some(CityMention {
                city,
                word_range,
                is_explicit,
            })
        })
        .max_by_key(|mention| {
            (
                mention.is_explicit,
                mention.word_range.end,
                mention.word_range.len(),
            )
        })
}

/// Returns the most populous city whose name starts with `word` or is one edit away from it.
pub fn find_similar_city(word: &str) -> Option<&'static City> {
    let word = fold_name(word);
    if word.chars().count() < MIN_LENGTH_FOR_INEXACT_MATCH {
        return None;
    }
    let is_similar = |name: &str| {
        name.starts_with(&word)
            || (name.len().abs_diff(word.len()) <= 3 && osa_distance(name, &word) <= 1)
    };
    let (_, city) = CITY_NAMES.iter().find(|(name, _)| is_similar(name))?;
    Some(city)
}

/// Keeps letters and Devanagari vowel signs. Nasal signs vary too much between spellings.
fn fold_name(name: &str) -> String {
    let is_vowel_sign = |character: char| ('\u{93e}'..='\u{94c}').contains(&character);
    name.to_lowercase()
        .nfkd()
        .filter(|&character| {
            is_vowel_sign(character)
                || (character.is_alphanumeric() && !is_combining_mark(character))
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_city_id(query: &str) -> Option<&'static str> {
        let words: Vec<_> = query.split(' ').collect();
        find_city_mention(&words).map(|mention| mention.city.id.as_str())
    }

    #[test]
    fn the_longest_name_wins() {
        assert_eq!(find_city_id("granite navi mumbai"), Some("navi-mumbai"));
    }

    #[test]
    fn an_explicit_mention_wins_over_a_later_one() {
        assert_eq!(find_city_id("pune mein makrana"), Some("pune"));
    }

    #[test]
    fn former_and_hindi_names_are_recognized() {
        assert_eq!(find_city_id("marble bombay"), Some("mumbai"));
        assert_eq!(find_city_id("marble मुंबई"), Some("mumbai"));
    }

    #[test]
    fn namesakes_resolve_to_the_most_populous() {
        assert_eq!(find_city_id("udaipur"), Some("udaipur"));
    }
}
