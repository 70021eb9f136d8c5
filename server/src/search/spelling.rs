//! Chooses the terms that one word of a query is searched as.

use std::cmp::Ordering;

use strsim::osa_distance;

use super::lexicon::{Candidate, QueryWord};

/// A shorter word is one edit away from too many others.
const MIN_LENGTH_FOR_VARIANTS: usize = 4;
const MIN_LENGTH_FOR_TWO_EDITS: usize = 6;
const MAX_TRANSLITERATIONS: usize = 3;

#[derive(Debug, Default, PartialEq)]
pub struct Spelling {
    /// Alternatives, the likeliest first. The empty term matches everything.
    pub terms: Vec<String>,
    /// What to show in place of the typed word.
    pub correction: Option<String>,
}

/// The last word of a query may be incomplete, and so also stands for its completions.
pub fn choose_spelling(word: &QueryWord, is_last_word: bool) -> Spelling {
    let exact_match = word.find_exact_match();
    let completions = list_completions(word);
    if let Some(trade_word) = exact_match.filter(|candidate| candidate.is_trade_word) {
        return choose_trade_spelling(trade_word, completions);
    }

    let mut matches = Vec::from_iter(exact_match);
    if is_last_word || word.text.starts_with(|first: char| first.is_ascii_digit()) {
        matches.extend(&completions);
    }
    if !matches.is_empty() {
        // What one seller misspelled, or wrote in the other script, must not hide the rest.
        if count_characters(&word.text) >= MIN_LENGTH_FOR_VARIANTS
            && !matches.iter().any(|candidate| candidate.is_trade_word)
        {
            let trade_spelling = find_near_spelling(word, 1).filter(|near| near.is_trade_word);
            let variants = trade_spelling
                .into_iter()
                .chain(list_transliterations(word));
            matches.splice(1..1, variants);
        }
        return Spelling::from_matches(matches);
    }

    let max_edits = match count_characters(&word.text) {
        // A lone letter is a word that the buyer has only begun.
        1 => return Spelling::from_terms([""]),
        MIN_LENGTH_FOR_TWO_EDITS.. => 2,
        _ => 1,
    };
    let correction = find_near_spelling(word, 1)
        .or(completions.first().copied())
        .or_else(|| find_near_spelling(word, max_edits));
    match correction {
        Some(candidate) => Spelling {
            correction: Some(get_standard_spelling(candidate).to_owned()),
            ..Spelling::from_matches([candidate])
        },
        None => Spelling::from_matches(list_transliterations(word)),
    }
}

fn choose_trade_spelling(trade_word: &Candidate, mut completions: Vec<&Candidate>) -> Spelling {
    // "lal" is red and not the start of "lalitpur", whereas "tan" and "ka" may be unfinished.
    let is_alias = !trade_word.term.is_empty() && trade_word.term != trade_word.word;
    completions.retain(|completion| completion.is_trade_word && !is_alias);
    let standard_spelling = get_standard_spelling(trade_word);
    Spelling {
        correction: (standard_spelling != trade_word.word).then(|| standard_spelling.to_owned()),
        ..Spelling::from_matches([trade_word].into_iter().chain(completions))
    }
}

impl Spelling {
    fn from_matches<'a>(matches: impl IntoIterator<Item = &'a Candidate>) -> Self {
        Self::from_terms(matches.into_iter().map(|candidate| candidate.term.as_str()))
    }

    fn from_terms<'a>(terms: impl IntoIterator<Item = &'a str>) -> Self {
        let mut spelling = Self::default();
        for term in terms {
            if !spelling.terms.iter().any(|known_term| known_term == term) {
                spelling.terms.push(term.to_owned());
            }
        }
        spelling
    }
}

/// A stop word is a completion only when no trade word is: "sla" means "slate" before "slab".
fn list_completions(word: &QueryWord) -> Vec<&Candidate> {
    let mut completions = list_candidates(word, |candidate| {
        candidate.word != word.text && candidate.word.starts_with(&word.text)
    });
    let is_trade_term =
        |candidate: &&Candidate| candidate.is_trade_word && !candidate.term.is_empty();
    if completions.iter().any(is_trade_term) {
        completions.retain(|candidate| !candidate.term.is_empty());
    }
    completions
}

fn find_near_spelling(word: &QueryWord, max_edits: usize) -> Option<&Candidate> {
    let is_near = |candidate: &Candidate| {
        (1..=max_edits).contains(&osa_distance(&word.text, &candidate.word))
    };
    list_candidates(word, is_near).first().copied()
}

/// A candidate in the other script can only have matched by sound.
fn list_transliterations(word: &QueryWord) -> Vec<&Candidate> {
    let mut matches = list_candidates(word, |candidate| {
        candidate.word.is_ascii() != word.text.is_ascii()
    });
    matches.truncate(MAX_TRANSLITERATIONS);
    matches
}

/// Returns the candidates that satisfy `predicate`, the likeliest first.
fn list_candidates(word: &QueryWord, predicate: impl Fn(&Candidate) -> bool) -> Vec<&Candidate> {
    let mut candidates: Vec<_> = word
        .candidates
        .iter()
        .filter(|item| predicate(item))
        .collect();
    candidates.sort_by(|left, right| compare_likelihood(right, left));
    candidates
}

/// Ranks trade terms above their aliases, those above other words, and then by frequency.
fn compare_likelihood(left: &Candidate, right: &Candidate) -> Ordering {
    let get_rank = |item: &Candidate| (item.is_trade_word, item.word == item.term);
    get_rank(left)
        .cmp(&get_rank(right))
        .then(left.frequency.total_cmp(&right.frequency))
}

/// Returns the term for an alias that misspells it ("marbal"), and the word itself for a plural
/// or a translation ("marbles", "safed").
fn get_standard_spelling(Candidate { word, term, .. }: &Candidate) -> &str {
    let is_misspelling = count_characters(word) >= MIN_LENGTH_FOR_TWO_EDITS
        && word.is_ascii()
        && !word.starts_with(term.as_str())
        && !term.starts_with(word.as_str())
        && osa_distance(word, term) <= 2;
    if is_misspelling { term } else { word }
}

fn count_characters(text: &str) -> usize {
    text.chars().count()
}
