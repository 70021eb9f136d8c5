//! The extractor of every JSON body: it normalizes text, deserializes and validates.

use actix_web::dev::Payload;
use actix_web::error::JsonPayloadError;
use actix_web::web::JsonBody;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;
use serde_json::Value;
use validator::{Validate, ValidationError, ValidationErrors, ValidationErrorsKind};

use crate::error::{ApiError, ErrorCode};
use crate::text::normalize_text;

const MAX_BODY_BYTES: usize = 128 * 1024;

/// A request body that passed its `#[validate]` rules. A failure is a 422 with `fields`.
///
/// Every string is trimmed and loses its unprintable characters first. A newtype reports its own
/// field code by failing to deserialize with a snake_case message, such as `city_unknown`.
pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequest for ValidJson<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let json_body = JsonBody::<Value>::new(request, payload, None, true).limit(MAX_BODY_BYTES);
        Box::pin(async move {
            let mut value = json_body.await.map_err(convert_payload_error)?;
            normalize_strings(&mut value);
            Self::from_value(value)
        })
    }
}

impl<T: DeserializeOwned + Validate> ValidJson<T> {
    pub fn from_value(value: Value) -> Result<Self, ApiError> {
        let body: T = serde_path_to_error::deserialize(value).map_err(convert_type_error)?;
        body.validate()?;
        Ok(Self(body))
    }
}

fn normalize_strings(value: &mut Value) {
    match value {
        Value::String(text) => *text = normalize_text(text),
        Value::Array(items) => items.iter_mut().for_each(normalize_strings),
        Value::Object(members) => members.values_mut().for_each(normalize_strings),
        _ => {}
    }
}

fn convert_payload_error(error: JsonPayloadError) -> ApiError {
    let code = match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ErrorCode::PayloadTooLarge
        }
        _ => ErrorCode::MalformedRequest,
    };
    ApiError::from(code).with_detail(error)
}

fn convert_type_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let message = error.inner().to_string();
    let field_name = error.path().iter().next().map(ToString::to_string);
    let missing_field_name = message
        .strip_prefix("missing field ")
        .map(|name| name.trim_matches('`'));
    let is_field_code = message
        .bytes()
        .all(|byte| byte.is_ascii_lowercase() || byte == b'_');
    match (field_name, missing_field_name) {
        (Some(field_name), _) if is_field_code => ApiError::invalid_field(&field_name, &message),
        (Some(field_name), _) => ApiError::invalid_field(&field_name, "invalid").with_detail(error),
        (None, Some(field_name)) => ApiError::invalid_field(field_name, "required"),
        (None, None) => ApiError::from(ErrorCode::MalformedRequest).with_detail(error),
    }
}

impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let mut api_error = ApiError::from(ErrorCode::ValidationFailed);
        for (field_name, kind) in errors.errors() {
            let field_code = match kind {
                ValidationErrorsKind::Field(failures) => {
                    failures.first().map_or("invalid", get_field_code)
                }
                ValidationErrorsKind::Struct(_) | ValidationErrorsKind::List(_) => "invalid",
            };
            api_error = api_error.with_field(&field_name.to_lower_camel_case(), field_code);
        }
        api_error
    }
}

fn get_field_code(failure: &ValidationError) -> &str {
    match failure.code.as_ref() {
        "range" => "out_of_range",
        "length" => {
            let length = match failure.params.get("value") {
                Some(Value::String(text)) => text.chars().count(),
                Some(Value::Array(items)) => items.len(),
                _ => 0,
            };
            let min_length = failure
                .params
                .get("min")
                .and_then(Value::as_u64)
                .unwrap_or(0);
            match length as u64 {
                0 => "required",
                length if length < min_length => "too_short",
                _ => "too_long",
            }
        }
        custom_code => custom_code,
    }
}
