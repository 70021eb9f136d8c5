//! Typed ids, so that one entity's id cannot be passed as another's.

macro_rules! define_ids {
    ($($name:ident),+ $(,)?) => {$(
        #[derive(
            Debug, Clone, Copy, PartialEq, Eq, Hash, derive_more::Display, derive_more::From,
            serde::Serialize, serde::Deserialize, sqlx::Type, utoipa::ToSchema,
        )]
        #[sqlx(transparent)]
        pub struct $name(pub uuid::Uuid);
    )+};
}

define_ids!(
    AuditEntryId,
    BlockId,
    EnquiryId,
    FirmId,
    ListingId,
    PreviewId,
    ReportId,
    RoomId,
    SessionId,
    UserId,
);
