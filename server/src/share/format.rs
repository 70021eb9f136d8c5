//! English display text for the share pages, matching the app's.

use std::fmt::Debug;

use heck::ToSnakeCase;
use rust_decimal::Decimal;

use crate::cities::find_city;
use crate::listings::attributes::PriceUnit;

pub fn format_price(min: Option<Decimal>, max: Option<Decimal>, unit: Option<PriceUnit>) -> String {
    let (Some(min), Some(unit)) = (min, unit) else {
        return "Price on request".into();
    };
    let range = match max.filter(|max| *max != min) {
        Some(max) => format!("{}–{}", format_amount(min), format_amount(max)),
        None => format_amount(min),
    };
    let unit_name = match unit {
        PriceUnit::Sqft => "sq ft".into(),
        unit => format_variant(unit).to_lowercase(),
    };
    format!("₹{range} / {unit_name}")
}

/// Groups digits the Indian way (1,55,760), and shows paise only when there are any.
pub fn format_amount(amount: Decimal) -> String {
    let text = format!("{amount:.2}");
    let (rupees, paise) = text.split_at(text.len() - ".00".len());
    let mut grouped = String::new();
    for (index, digit) in rupees.chars().enumerate() {
        let remaining_count = rupees.len() - index;
        if index > 0 && remaining_count >= 3 && remaining_count % 2 == 1 {
            grouped.push(',');
        }
        grouped.push(digit);
    }
    grouped + paise.trim_start_matches(".00")
}

/// Formats an enum variant in sentence case: `ServiceProvider` becomes "Service provider".
pub fn format_variant(variant: impl Debug) -> String {
    let words = format!("{variant:?}").to_snake_case().replace('_', " ");
    let (initial, rest) = words.split_at(1);
    initial.to_uppercase() + rest
}

pub fn format_city(city_id: &str) -> String {
    find_city(city_id).map_or(city_id, |city| &city.name).into()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn amounts_use_indian_grouping() {
        assert_eq!(format_amount(12_345_678.into()), "1,23,45,678");
    }

    #[test]
    fn paise_have_two_digits() {
        assert_eq!(format_amount(Decimal::new(855, 1)), "85.50");
    }

    #[test]
    fn a_price_range_names_its_unit() {
        let price = format_price(
            Some(180.into()),
            Some(240.into()),
            Some(PriceUnit::RunningFt),
        );
        assert_eq!(price, "₹180–240 / running ft");
    }

    #[test]
    fn a_missing_price_is_on_request() {
        assert_eq!(format_price(None, None, None), "Price on request");
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn a_formatted_amount_keeps_its_value(paise in 0..1_000_000_000_000_i64) {
            let amount = Decimal::new(paise, 2);
            prop_assert_eq!(format_amount(amount).replace(',', "").parse(), Ok(amount));
        }
    }
}
