//! The one error type of every handler, and its JSON form.

mod code;

use std::collections::BTreeMap;
use std::fmt;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

pub use code::ErrorCode;

const DEFAULT_RETRY_AFTER_SECONDS: u64 = 5;
const FOREIGN_KEY_VIOLATION: &str = "23503";

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug)]
pub struct ApiError {
    pub code: ErrorCode,
    /// Replaces the code's own message.
    message: Option<Box<str>>,
    fields: BTreeMap<String, String>,
    detail: Option<String>,
    retry_after_seconds: Option<u64>,
    /// Logged, and never sent to the client.
    source: Option<anyhow::Error>,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// English text for the user.
    message: String,
    /// Maps a field name to its error code.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    fields: BTreeMap<String, String>,
    /// The technical cause of a malformed request, for the client's developer.
    #[serde(skip_serializing_if = "Option::is_none")]
    detail: Option<String>,
}

impl ApiError {
    /// Creates a 422 that names one invalid field.
    pub fn invalid_field(field_name: &str, field_code: &str) -> Self {
        Self::from(ErrorCode::ValidationFailed).with_field(field_name, field_code)
    }

    pub fn with_field(mut self, field_name: &str, field_code: &str) -> Self {
        self.fields.insert(field_name.into(), field_code.into());
        self
    }

    pub fn with_message(mut self, message: String) -> Self {
        self.message = Some(message.into());
        self
    }

    pub fn with_detail(mut self, detail: impl ToString) -> Self {
        self.detail = Some(detail.to_string());
        self
    }

    pub fn with_retry_after(mut self, seconds: u64) -> Self {
        self.retry_after_seconds = Some(seconds);
        self
    }

    pub fn with_source(mut self, source: impl Into<anyhow::Error>) -> Self {
        self.source = Some(source.into());
        self
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match &self.source {
            Some(source) => write!(formatter, "{:?}: {source:#}", self.code),
            None => write!(formatter, "{:?} {:?}", self.code, self.fields),
        }
    }
}

impl std::error::Error for ApiError {}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.get_status_and_message().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, message) = self.code.get_status_and_message();
        let mut response = HttpResponse::build(status);
        if matches!(
            status,
            StatusCode::TOO_MANY_REQUESTS | StatusCode::SERVICE_UNAVAILABLE
        ) {
            let seconds = self
                .retry_after_seconds
                .unwrap_or(DEFAULT_RETRY_AFTER_SECONDS);
            response.insert_header((header::RETRY_AFTER, seconds));
        }
        response.json(ErrorBody {
            code: self.code,
            message: self.message.as_deref().unwrap_or(message).into(),
            fields: self.fields.clone(),
            detail: self.detail.clone(),
        })
    }
}

impl From<ErrorCode> for ApiError {
    fn from(code: ErrorCode) -> Self {
        Self {
            code,
            message: None,
            fields: BTreeMap::new(),
            detail: None,
            retry_after_seconds: None,
            source: None,
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::from(ErrorCode::InternalError).with_source(error)
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::from(ErrorCode::InternalError).with_source(error)
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::from(ErrorCode::InternalError).with_source(error)
    }
}

impl From<object_store::Error> for ApiError {
    fn from(error: object_store::Error) -> Self {
        let code = match error {
            object_store::Error::NotFound { .. } => ErrorCode::NotFound,
            _ => ErrorCode::ServiceUnavailable,
        };
        Self::from(code).with_source(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let code = match &error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => {
                ErrorCode::ServiceUnavailable
            }
            sqlx::Error::Database(database_error) => {
                classify_sqlstate(&database_error.code().unwrap_or_default())
            }
            _ => ErrorCode::InternalError,
        };
        Self::from(code).with_source(error)
    }
}

fn classify_sqlstate(sqlstate: &str) -> ErrorCode {
    match sqlstate.get(..2) {
        // The row that a write refers to was deleted after the request had read it.
        _ if sqlstate == FOREIGN_KEY_VIOLATION => ErrorCode::NotFound,
        // Data exception: a parameter that PostgreSQL cannot represent, such as NUL in text.
        Some("22") => ErrorCode::MalformedRequest,
        // Connection failure, deadlock, exhausted resources, shutdown or statement timeout.
        Some("08" | "40" | "53" | "57") => ErrorCode::ServiceUnavailable,
        _ => ErrorCode::InternalError,
    }
}
