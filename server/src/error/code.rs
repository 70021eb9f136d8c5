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
    FormatUnsupported,
    ImageTooLarge,
    ImageDimensionsTooLarge,
    ImageCorrupt,
    RoomPhotoTooSmall,
    VideoNotAllowed,
    VideoTooLarge,
    VideoTooLong,
    VideoCorrupt,
    VideoTrackMissing,
    VideoFragmented,
    UploadLimit,

    // Listings
    ListingHidden,
    ListingIdTaken,
    ListingLimit,
    BulkActionRefused,

    // Enquiries
    ContactDailyLimit,
    EnquiryBlocked,
    EnquiryDailyLimit,
    EnquiryDuplicate,
    EnquiryOwnFirm,
    EnquiryStatusConflict,
    ReplyBlocked,
    ShortlistFull,

    // Moderation
    AlreadyReported,
    AlreadyReviewed,
    OwnFirm,
    OwnFirmReview,
    ReportLimit,
    SubmissionChanged,

    // Previews
    PreviewAdjustmentLimit,
    PreviewLimit,
    PreviewNotReady,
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
            Self::FormatUnsupported => (Status::UNPROCESSABLE_ENTITY, "This file is not a JPEG or PNG photo, or an MP4 video."),
            Self::ImageTooLarge => (Status::PAYLOAD_TOO_LARGE, "This photo is larger than 10 MB."),
            Self::ImageDimensionsTooLarge => (Status::UNPROCESSABLE_ENTITY, "This photo's dimensions are too large. Use one of at most 52 megapixels."),
            Self::ImageCorrupt => (Status::UNPROCESSABLE_ENTITY, "This photo is damaged or incomplete."),
            Self::RoomPhotoTooSmall => (Status::UNPROCESSABLE_ENTITY, "This room photo is too small. It needs at least 512 pixels on its shorter side."),
            Self::VideoNotAllowed => (Status::UNPROCESSABLE_ENTITY, "This is a video. Choose a JPEG or PNG photo."),
            Self::VideoTooLarge => (Status::PAYLOAD_TOO_LARGE, "This video is larger than 100 MB."),
            Self::VideoTooLong => (Status::UNPROCESSABLE_ENTITY, "This video is longer than 60 seconds."),
            Self::VideoCorrupt => (Status::UNPROCESSABLE_ENTITY, "This video is damaged or incomplete."),
            Self::VideoTrackMissing => (Status::UNPROCESSABLE_ENTITY, "This MP4 file has no picture."),
            Self::VideoFragmented => (Status::UNPROCESSABLE_ENTITY, "This is a fragmented (streaming) MP4. Use a video from the phone's camera."),
            Self::UploadLimit => (Status::CONFLICT, "You have reached today's upload limit. Try again tomorrow."),

            // Listings
            Self::ListingHidden => (Status::FORBIDDEN, "Only a moderator can hide a listing or show a hidden one again."),
            Self::ListingIdTaken => (Status::CONFLICT, "This listing id is already in use."),
            Self::ListingLimit => (Status::CONFLICT, "A catalogue holds at most 2,000 listings. Delete some to add more."),
            Self::BulkActionRefused => (Status::UNPROCESSABLE_ENTITY, "Nothing was changed, because some of the selected listings do not allow this."),

            // Enquiries
            Self::ContactDailyLimit => (Status::CONFLICT, "Too many calls and messages were recorded today."),
            Self::EnquiryBlocked => (Status::FORBIDDEN, "You cannot send enquiries to this firm."),
            Self::EnquiryDailyLimit => (Status::CONFLICT, "You have sent today's 10 enquiries. Call the seller, or try again tomorrow."),
            Self::EnquiryDuplicate => (Status::CONFLICT, "You already enquired today"),
            Self::EnquiryOwnFirm => (Status::FORBIDDEN, "You cannot send an enquiry to your own firm."),
            Self::EnquiryStatusConflict => (Status::CONFLICT, "This enquiry cannot go back to an earlier status."),
            Self::ReplyBlocked => (Status::FORBIDDEN, "You cannot reply to this buyer."),
            Self::ShortlistFull => (Status::CONFLICT, "Your shortlist is full. Remove a stone to add another."),

            // Moderation
            Self::AlreadyReported => (Status::CONFLICT, "You have already reported this. Our team is reviewing it."),
            Self::AlreadyReviewed => (Status::CONFLICT, "This has already been dealt with."),
            Self::OwnFirm => (Status::FORBIDDEN, "This is your own firm."),
            Self::OwnFirmReview => (Status::FORBIDDEN, "Another moderator must review your own firm."),
            Self::ReportLimit => (Status::CONFLICT, "You have sent many reports today. Try again tomorrow."),
            Self::SubmissionChanged => (Status::CONFLICT, "The seller has changed the name or GSTIN. Check them again."),

            // Previews
            Self::PreviewAdjustmentLimit => (Status::CONFLICT, "You have adjusted previews too often today. Try again tomorrow."),
            Self::PreviewLimit => (Status::CONFLICT, "You have used today's previews. You get 10 more tomorrow."),
            Self::PreviewNotReady => (Status::CONFLICT, "This preview is not ready yet."),
        }
    }
}
