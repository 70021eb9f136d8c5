use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use crate::ids::{BlockId, EnquiryId, FirmId};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "block_initiator", rename_all = "snake_case")]
pub enum BlockInitiator {
    Buyer,
    Firm,
}

/// Exactly one field is set.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewBlock {
    /// Blocks this firm.
    pub firm_id: Option<FirmId>,
    /// Blocks the buyer who sent this enquiry to the user's firm.
    pub enquiry_id: Option<EnquiryId>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct BlockFilter {
    /// Keeps only the user's block of this firm.
    #[param(inline)]
    pub firm_id: Option<FirmId>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Block {
    pub id: BlockId,
    pub initiator: BlockInitiator,
    /// The name of the blocked firm or buyer.
    pub name: Option<String>,
    /// A blocked buyer's number, which their enquiry showed to the seller.
    pub buyer_phone: Option<String>,
    pub created_at: DateTime<Utc>,
}
