//! Root-relative URLs of stored files.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::IntoParams;

use super::model::{MediaFile, StoredFormat};
use crate::keys::Keys;

const SIGNATURE_PURPOSE: &str = "media url";
/// URLs signed within one window are identical, so image caches can reuse the file.
const SIGNING_WINDOW_SECONDS: i64 = 60 * 60;

pub fn build_public_url(key: &str) -> String {
    format!("/media/{key}")
}

pub fn build_thumbnail_url(key: &str) -> String {
    format!("/media/{key}/thumbnail")
}

/// Returns a URL that serves the file to anyone who holds it, until it expires.
pub fn build_signed_url(keys: &Keys, key: &str) -> String {
    format!(
        "{}?{}",
        build_public_url(key),
        build_signed_query(keys, key, Utc::now())
    )
}

pub fn build_signed_thumbnail_url(keys: &Keys, key: &str) -> String {
    format!(
        "{}?{}",
        build_thumbnail_url(key),
        build_signed_query(keys, key, Utc::now())
    )
}

fn build_signed_query(keys: &Keys, key: &str, now: DateTime<Utc>) -> String {
    let expires = compute_expiry(now);
    let signature = keys.compute_digest(SIGNATURE_PURPOSE, &format!("{key}:{expires}"));
    format!("expires={expires}&signature={signature}")
}

/// Returns the end of the next signing window, as a Unix time.
fn compute_expiry(now: DateTime<Utc>) -> i64 {
    (now.timestamp() / SIGNING_WINDOW_SECONDS + 2) * SIGNING_WINDOW_SECONDS
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SignatureParams {
    /// The Unix time at which a signed URL expires.
    expires: Option<i64>,
    signature: Option<String>,
}

impl SignatureParams {
    pub fn is_valid(&self, keys: &Keys, key: &str, now: DateTime<Utc>) -> bool {
        let (Some(expires), Some(signature)) = (self.expires, &self.signature) else {
            return false;
        };
        now.timestamp() < expires
            && keys.verify_digest(SIGNATURE_PURPOSE, &format!("{key}:{expires}"), signature)
    }
}

impl MediaFile {
    /// Signs the URLs unless `is_public`, which says that buyers can see a use of the file.
    pub fn new(keys: &Keys, key: &str, is_public: bool) -> Self {
        if !is_public {
            return Self::with_signed_urls(keys, key);
        }
        Self {
            key: key.into(),
            url: build_public_url(key),
            thumbnail_url: has_thumbnail(key).then(|| build_thumbnail_url(key)),
        }
    }

    /// Describes a file for its owner or a moderator.
    pub fn with_signed_urls(keys: &Keys, key: &str) -> Self {
        Self {
            key: key.into(),
            url: build_signed_url(keys, key),
            thumbnail_url: has_thumbnail(key).then(|| build_signed_thumbnail_url(keys, key)),
        }
    }
}

fn has_thumbnail(key: &str) -> bool {
    StoredFormat::from_key(key) == Some(StoredFormat::Jpeg)
}

#[cfg(test)]
mod tests {
    use actix_web::web::Query;

    use super::*;

    fn parse_time(time: &str) -> DateTime<Utc> {
        format!("2027-01-11T{time}:00Z").parse().unwrap()
    }

    fn create_keys() -> Keys {
        Keys::new(&"test".into()).unwrap()
    }

    fn sign_key(key: &str, time: &str) -> String {
        build_signed_query(&create_keys(), key, parse_time(time))
    }

    fn is_accepted(query: &str, key: &str, time: &str) -> bool {
        let params = Query::<SignatureParams>::from_query(query).unwrap();
        params.is_valid(&create_keys(), key, parse_time(time))
    }

    #[test]
    fn a_signed_url_is_constant_within_a_window() {
        assert_eq!(sign_key("a.jpg", "10:00"), sign_key("a.jpg", "10:59"));
    }

    #[test]
    fn a_signature_is_valid_for_at_least_one_window() {
        assert!(is_accepted(&sign_key("a.jpg", "10:59"), "a.jpg", "11:59"));
    }

    #[test]
    fn a_signature_expires() {
        assert!(!is_accepted(&sign_key("a.jpg", "10:00"), "a.jpg", "12:00"));
    }

    #[test]
    fn a_signature_is_bound_to_its_key() {
        assert!(!is_accepted(&sign_key("a.jpg", "10:00"), "b.jpg", "10:00"));
    }
}
