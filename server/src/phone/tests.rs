use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;

fn parse_mobile(input: &str) -> Result<String, PhoneError> {
    MobileNumber::try_from(input.to_owned()).map(|number| number.0)
}

#[test]
fn a_mobile_number_is_accepted_as_people_type_it() {
    for input in [
        "9876543210",
        "98765 43210",
        "09876543210",
        "919876543210",
        "+91-98765-43210",
        "+91 (0) 98765.43210",
        "0091 9876543210",
        "९८७६५४३२१०",
        "\u{202a}+91 98765\u{a0}43210\u{202c}",
    ] {
        assert_eq!(
            parse_mobile(input).as_deref(),
            Ok("+919876543210"),
            "input: {input}"
        );
    }
}

#[test]
fn ten_digits_that_start_with_91_are_a_national_number() {
    assert_eq!(parse_mobile("9123456780").as_deref(), Ok("+919123456780"));
}

#[test]
fn a_wrong_length_or_a_letter_is_refused() {
    for input in [
        "",
        "88097679",
        "+9198765432101",
        "98765432101",
        "98765O3210",
        "98765 43210 ext",
    ] {
        assert_eq!(
            parse_mobile(input),
            Err(PhoneError::Invalid),
            "input: {input}"
        );
    }
}

#[test]
fn a_foreign_number_is_refused() {
    assert_eq!(parse_mobile("+14155550123"), Err(PhoneError::NotIndian));
}

#[test]
fn a_landline_is_not_a_mobile_number() {
    assert_eq!(parse_mobile("020 2612 3456"), Err(PhoneError::NotMobile));
}

#[test]
fn a_landline_is_a_phone_number() {
    assert_eq!(
        PhoneNumber::try_from("020 2612 3456".to_owned()).unwrap().0,
        "+912026123456"
    );
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

    #[test]
    fn prefixes_and_separators_do_not_change_the_number(
        national_number in "[6-9][0-9]{9}",
        prefix in r"(|0|91|\+91|0091)",
        separator in "[ .-]{0,2}",
        split_index in 0..10_usize,
    ) {
        let (head, tail) = national_number.split_at(split_index);
        let input = format!("{prefix}{separator}{head}{separator}{tail}");
        prop_assert_eq!(parse_mobile(&input), Ok(format!("+91{national_number}")));
    }

    #[test]
    fn an_accepted_number_parses_to_itself(input in r"[+0-9 ]{9,15}|\PC*") {
        if let Ok(number) = parse_mobile(&input) {
            prop_assert_eq!(parse_mobile(&number), Ok(number));
        }
    }
}
