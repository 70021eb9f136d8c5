use actix_web::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;

/// The stable code of a failed request. The app translates by code.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    // General
    MalformedRequest,
    CursorInvalid,
    NotSignedIn,
    Forbidden,
    NotFound,
    PayloadTooLarge,
    ValidationFailed,
    RateLimited,
    InternalError,
    ServiceUnavailable,

    // Sign-in
    PhoneInvalid,
    PhoneNotIndian,
    PhoneNotMobile,
    CodeInvalid,
    CodeExpired,
    CodeLocked,
    CodeSendLimit,
    SmsUnavailable,

    // Firms
    FirmExists,
    FirmNotVerified,
    FirmRequired,
    FirmSuspended,
    GstinTaken,
    SubmissionLimit,

    // Media

    // Listings

    // Enquiries

    // Moderation
    AlreadyReviewed,
    OwnFirmReview,
    SubmissionChanged,
    // Previews
}

impl ErrorCode {
    /// Returns the HTTP status and the English message for the user.
    #[rustfmt::skip]
    pub fn get_status_and_message(self) -> (StatusCode, &'static str) {
        use StatusCode as Status;
        match self {
            // General
            Self::MalformedRequest => (Status::BAD_REQUEST, "The request could not be understood."),
            Self::CursorInvalid => (Status::BAD_REQUEST, "This list is out of date. Reload it from the top."),
            Self::NotSignedIn => (Status::UNAUTHORIZED, "Sign in to continue."),
            Self::Forbidden => (Status::FORBIDDEN, "You are not allowed to do this."),
            Self::NotFound => (Status::NOT_FOUND, "This is no longer available."),
            Self::PayloadTooLarge => (Status::PAYLOAD_TOO_LARGE, "The request is too large."),
            Self::ValidationFailed => (Status::UNPROCESSABLE_ENTITY, "Check the highlighted fields."),
            Self::RateLimited => (Status::TOO_MANY_REQUESTS, "Too many requests. Wait a moment and try again."),
            Self::InternalError => (Status::INTERNAL_SERVER_ERROR, "Something went wrong on our side. Try again."),
            Self::ServiceUnavailable => (Status::SERVICE_UNAVAILABLE, "Shila is briefly unavailable. Try again in a moment."),

            // Sign-in
            Self::PhoneInvalid => (Status::BAD_REQUEST, "Enter a 10-digit mobile number."),
            Self::PhoneNotIndian => (Status::BAD_REQUEST, "Shila works only with Indian (+91) numbers."),
            Self::PhoneNotMobile => (Status::BAD_REQUEST, "This is not a mobile number. Enter one that can receive SMS."),
            Self::CodeInvalid => (Status::UNPROCESSABLE_ENTITY, "That code is not correct."),
            Self::CodeExpired => (Status::UNPROCESSABLE_ENTITY, "That code has expired. Request a new code."),
            Self::CodeLocked => (Status::TOO_MANY_REQUESTS, "Too many wrong attempts. Request a new code."),
            Self::CodeSendLimit => (Status::TOO_MANY_REQUESTS, "Too many codes were requested. Try again later."),
            Self::SmsUnavailable => (Status::SERVICE_UNAVAILABLE, "We could not send the SMS. Try again in a moment."),

            // Firms
            Self::FirmExists => (Status::CONFLICT, "You have already registered a firm."),
            Self::FirmNotVerified => (Status::FORBIDDEN, "You can do this once your firm is verified."),
            Self::FirmRequired => (Status::FORBIDDEN, "Register your firm first."),
            Self::FirmSuspended => (Status::FORBIDDEN, "Your firm is suspended, so nothing can be changed."),
            Self::GstinTaken => (Status::CONFLICT, "Another firm is registered with this GSTIN."),
            Self::SubmissionLimit => (Status::CONFLICT, "You have submitted your firm too often today. Try again tomorrow."),

            // Media

            // Listings

            // Enquiries

            // Moderation
            Self::AlreadyReviewed => (Status::CONFLICT, "This has already been dealt with."),
            Self::OwnFirmReview => (Status::FORBIDDEN, "Another moderator must review your own firm."),
            Self::SubmissionChanged => (Status::CONFLICT, "The seller has changed the name or GSTIN. Check them again."),

            // Previews
        }
    }
}
