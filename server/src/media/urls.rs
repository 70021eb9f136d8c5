//! Root-relative URLs of stored files.

pub fn build_public_url(key: &str) -> String {
    format!("/media/{key}")
}

pub fn build_thumbnail_url(key: &str) -> String {
    format!("/media/{key}/thumbnail")
}
