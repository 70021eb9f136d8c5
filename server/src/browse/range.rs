//! The `16-20` form of the thickness and price filters.

use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use serde::Deserialize;

/// Above every stored price and thickness, and the bound of an open range.
const MAX_BOUND: i64 = 1_000_000_000_000;

/// An inclusive range: `16-20`, `16-`, `-20`, or `18` for one value.
#[derive(Debug, Clone, Copy, PartialEq, Deserialize)]
#[serde(try_from = "String")]
pub struct NumberRange {
    min: Decimal,
    max: Decimal,
}

impl NumberRange {
    /// Returns the lowest and highest integer in the range after multiplying it by `scale`.
    pub fn to_integer_bounds(self, scale: i64) -> (i64, i64) {
        let scale = Decimal::from(scale);
        let to_integer = |bound: Decimal| bound.to_i64().expect("a bound is at most MAX_BOUND");
        (
            to_integer((self.min * scale).ceil()),
            to_integer((self.max * scale).floor()),
        )
    }
}

impl TryFrom<String> for NumberRange {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let (min_text, max_text) = text.split_once('-').unwrap_or((&text, &text));
        let (min, max) = match (parse_bound(min_text)?, parse_bound(max_text)?) {
            (None, None) => return Err("range_invalid"),
            (min, max) => (min.unwrap_or_default(), max.unwrap_or(MAX_BOUND.into())),
        };
        if min > max {
            return Err("range_reversed");
        }
        Ok(Self { min, max })
    }
}

fn parse_bound(text: &str) -> Result<Option<Decimal>, &'static str> {
    let digits = text.trim().replace(',', "");
    if digits.is_empty() {
        return Ok(None);
    }
    match Decimal::from_str_exact(&digits) {
        Ok(bound) if bound.is_sign_positive() => Ok(Some(bound.min(MAX_BOUND.into()))),
        _ => Err("range_invalid"),
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn parse_bounds(text: &str, scale: i64) -> Result<(i64, i64), &'static str> {
        NumberRange::try_from(text.to_owned()).map(|range| range.to_integer_bounds(scale))
    }

    #[test]
    fn either_bound_may_be_omitted() {
        assert_eq!(parse_bounds("-20", 1), Ok((0, 20)));
        assert_eq!(parse_bounds("16-", 1), Ok((16, MAX_BOUND)));
    }

    #[test]
    fn a_single_number_is_both_bounds() {
        assert_eq!(parse_bounds("18", 1), Ok((18, 18)));
    }

    #[test]
    fn grouped_and_fractional_rupees_scale_to_paise() {
        assert_eq!(parse_bounds("85.50 - 1,200", 100), Ok((8550, 120_000)));
    }

    #[test]
    fn a_reversed_range_is_refused() {
        assert_eq!(parse_bounds("20-16", 1), Err("range_reversed"));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn accepted_bounds_are_never_negative_or_above_the_maximum(text in "[0-9., e-]{0,40}") {
            if let Ok((min, max)) = parse_bounds(&text, 100) {
                prop_assert!(min >= 0 && max <= MAX_BOUND * 100);
            }
        }
    }
}
