//! A query string extractor whose error names the parameter.

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ErrorCode};

/// Query parameters of which an invalid one is a 400 with `fields`. An empty value is absent.
pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs: Vec<&str> = request
            .query_string()
            .split('&')
            .filter(|pair| !matches!(pair.split_once('='), Some((_, ""))))
            .collect();
        let query_string = pairs.join("&");
        let parser = url::form_urlencoded::parse(query_string.as_bytes());
        let result = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(parser));
        ready(result.map(Self).map_err(|error| {
            let api_error = ApiError::from(ErrorCode::MalformedRequest).with_detail(&error);
            match error.path().iter().next() {
                Some(parameter) => api_error.with_field(&parameter.to_string(), "invalid"),
                None => api_error,
            }
        }))
    }
}
