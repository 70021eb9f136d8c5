use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_SHORTLIST_LENGTH: u64 = 100;

#[derive(Default, Deserialize, Validate, ToSchema)]
#[serde(default, rename_all = "camelCase")]
pub struct ShortlistChanges {
    /// Oldest first. Listings that are not visible or already saved are skipped.
    #[validate(length(max = MAX_SHORTLIST_LENGTH))]
    #[schema(max_items = 100)]
    pub added_ids: Vec<Uuid>,
    #[validate(length(max = MAX_SHORTLIST_LENGTH))]
    #[schema(max_items = 100)]
    pub removed_ids: Vec<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CardParams {
    /// At most 100 listing ids, separated by commas.
    ids: String,
}

impl CardParams {
    pub fn parse_ids(&self) -> ApiResult<Vec<Uuid>> {
        let refuse = |code| ApiError::from(ErrorCode::MalformedRequest).with_field("ids", code);
        let ids: Result<Vec<Uuid>, _> = self.ids.split(',').map(str::parse).collect();
        match ids {
            Ok(ids) if ids.len() as u64 <= MAX_SHORTLIST_LENGTH => Ok(ids),
            Ok(_) => Err(refuse("too_long")),
            Err(_) => Err(refuse("invalid")),
        }
    }
}
