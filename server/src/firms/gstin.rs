//! The GST identification number of a regular taxpayer.

use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::state_code::is_state_code;
use crate::phone::to_ascii_digit;
use crate::text::is_invisible_mark;

const GSTIN_LENGTH: usize = 15;
const RADIX: u32 = 36;

/// Displays as its field error code.
#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum GstinError {
    #[error("gstin_length")]
    Length,
    #[error("gstin_format")]
    Format,
    #[error("gstin_state_code")]
    StateCode,
    #[error("gstin_checksum")]
    Checksum,
}

/// A GSTIN with a valid format, state code and check character. Case and separators are ignored.
#[derive(Debug, Clone, PartialEq, Eq, derive_more::Deref, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[deref(forward)]
#[schema(examples("27AAPFU0939F1ZV"))]
pub struct Gstin(String);

impl TryFrom<String> for Gstin {
    type Error = GstinError;

    fn try_from(input: String) -> Result<Self, GstinError> {
        let gstin = normalize_gstin(&input);
        if gstin.chars().count() != GSTIN_LENGTH {
            return Err(GstinError::Length);
        }
        if !gstin.char_indices().all(is_allowed_character) {
            return Err(GstinError::Format);
        }
        if !is_state_code(&gstin[..2]) {
            return Err(GstinError::StateCode);
        }
        if !gstin.ends_with(compute_check_character(&gstin[..GSTIN_LENGTH - 1])) {
            return Err(GstinError::Checksum);
        }
        Ok(Self(gstin))
    }
}

/// Computes the Luhn mod 36 check character of `body`, the first 14 characters of a GSTIN.
pub fn compute_check_character(body: &str) -> char {
    let sum: u32 = body
        .chars()
        .filter_map(|character| character.to_digit(RADIX))
        .zip([1, 2].into_iter().cycle())
        .map(|(digit, weight)| digit * weight / RADIX + digit * weight % RADIX)
        .sum();
    char::from_digit((RADIX - sum % RADIX) % RADIX, RADIX)
        .expect("a remainder is a digit of the radix")
        .to_ascii_uppercase()
}

fn normalize_gstin(input: &str) -> String {
    input
        .nfkc()
        .filter(|character| !is_separator(*character))
        .map(|character| to_ascii_digit(character).to_ascii_uppercase())
        .collect()
}

fn is_separator(character: char) -> bool {
    let is_dash = matches!(character, '-' | '\u{2010}'..='\u{2015}' | '\u{2212}');
    character.is_whitespace() || is_dash || is_invisible_mark(character)
}

/// The layout is state code, PAN, entity code, `Z` and check character.
fn is_allowed_character((index, character): (usize, char)) -> bool {
    match index {
        0..=1 | 7..=10 => character.is_ascii_digit(),
        2..=6 | 11 => character.is_ascii_uppercase(),
        12 => matches!(character, '1'..='9' | 'A'..='Z'),
        13 => character == 'Z',
        _ => character.is_ascii_alphanumeric(),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[derive(Deserialize)]
    struct Case {
        input: String,
        normalized: Option<String>,
        error: Option<String>,
    }

    fn generate_gstin() -> impl Strategy<Value = String> {
        "(0[1-9]|1[0-9]|3[0-8])[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z"
            .prop_map(|body| format!("{body}{}", compute_check_character(&body)))
    }

    #[test]
    fn every_reference_case_has_its_expected_result() {
        let json = include_str!("../../tests/fixtures/gstin.json");
        for case in serde_json::from_str::<Vec<Case>>(json).unwrap() {
            let result = Gstin::try_from(case.input.clone());
            let actual = (
                result.clone().ok().map(|gstin| gstin.0),
                result.err().map(|error| error.to_string()),
            );
            assert_eq!(actual, (case.normalized, case.error), "{:?}", case.input);
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn case_and_separators_are_ignored(
            gstin in generate_gstin(),
            index in 0..=GSTIN_LENGTH,
            separator in "[ \t\u{A0}\u{200B}\u{200E}\u{FEFF}\u{2013}-]{1,3}",
        ) {
            let mut input = gstin.to_lowercase();
            input.insert_str(index, &separator);
            prop_assert_eq!(Gstin::try_from(input), Ok(Gstin(gstin)));
        }

        #[test]
        fn any_single_substitution_is_refused(
            gstin in generate_gstin(),
            index in 0..GSTIN_LENGTH,
            substitute in "[0-9A-Z]",
        ) {
            let mut input = gstin.clone();
            input.replace_range(index..=index, &substitute);
            prop_assert_eq!(Gstin::try_from(input.clone()).is_ok(), input == gstin);
        }

        #[test]
        fn a_non_ascii_letter_is_a_format_error(
            gstin in generate_gstin(),
            index in 0..GSTIN_LENGTH,
            substitute in "[कखगßАВ]",
        ) {
            let mut input = gstin;
            input.replace_range(index..=index, &substitute);
            prop_assert_eq!(Gstin::try_from(input), Err(GstinError::Format));
        }
    }
}
