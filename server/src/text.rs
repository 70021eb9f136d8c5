//! Normalization of the text that users type or paste.

use unicode_normalization::UnicodeNormalization;

/// The zero-width non-joiner and joiner, which select the glyphs of Indic scripts and emoji.
const JOINERS: [char; 2] = ['\u{200C}', '\u{200D}'];

/// Returns `text` trimmed, in NFC and without unprintable characters; empty if nothing is visible.
pub fn normalize_text(text: &str) -> String {
    let printable_text: String = text.chars().filter(is_printable).nfc().collect();
    if printable_text
        .chars()
        .all(|character| character.is_whitespace() || JOINERS.contains(&character))
    {
        return String::new();
    }
    printable_text.trim().to_owned()
}

/// Replaces each run of whitespace with one space, which keeps `text` on one line.
pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Returns true for the zero-width and bidirectional marks that pasted text carries.
pub fn is_invisible_mark(character: char) -> bool {
    matches!(
        character,
        '\u{AD}' | '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}' | '\u{FEFF}'
    )
}

fn is_printable(character: &char) -> bool {
    matches!(character, '\n' | '\t')
        || JOINERS.contains(character)
        || !(character.is_control() || is_invisible_mark(*character))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn pasted_direction_marks_are_removed() {
        assert_eq!(normalize_text("\u{202A} Makrana\u{202C}"), "Makrana");
    }

    #[test]
    fn a_joiner_within_a_word_is_kept() {
        assert_eq!(normalize_text("क्\u{200D}ष"), "क्\u{200D}ष");
    }

    #[test]
    fn text_without_a_visible_character_is_empty() {
        assert_eq!(normalize_text("\u{200B} \u{200D}"), "");
    }
}
