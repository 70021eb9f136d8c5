use sqlx::{PgConnection, PgExecutor};

use super::model::FirmRecord;
use crate::ids::FirmId;

pub async fn find_firm(
    executor: impl PgExecutor<'_>,
    firm_id: FirmId,
) -> sqlx::Result<Option<FirmRecord>> {
    sqlx::query_as!(
        FirmRecord,
        "SELECT * FROM firms WHERE id = $1 AND deleted_at IS NULL",
        firm_id.0
    )
    .fetch_optional(executor)
    .await
}

/// Returns the firm, locked against its owner's and the moderators' other writes.
pub async fn lock_firm(
    connection: &mut PgConnection,
    firm_id: FirmId,
) -> sqlx::Result<Option<FirmRecord>> {
    sqlx::query_as!(
        FirmRecord,
        "SELECT * FROM firms WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE",
        firm_id.0
    )
    .fetch_optional(connection)
    .await
}

/// Returns the stored row, or `None` if the owner already has a firm.
pub async fn insert_firm(
    connection: &mut PgConnection,
    firm: &FirmRecord,
) -> sqlx::Result<Option<FirmRecord>> {
    sqlx::query_as!(
        FirmRecord,
        "INSERT INTO firms (id, owner_id, name, gstin, type, city, state, address_line, phone,
                            whatsapp, about, logo_key, certificate_key, delivery_states)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
         ON CONFLICT (owner_id) DO NOTHING
         RETURNING *",
        firm.id.0,
        firm.owner_id.0,
        firm.name,
        firm.gstin,
        firm.r#type as _,
        firm.city,
        firm.state,
        firm.address_line,
        firm.phone,
        firm.whatsapp,
        firm.about,
        firm.logo_key,
        firm.certificate_key,
        &firm.delivery_states,
    )
    .fetch_optional(connection)
    .await
}

/// Writes back a record read with [`lock_firm`], and returns the stored row.
pub async fn update_firm(
    connection: &mut PgConnection,
    firm: &FirmRecord,
) -> sqlx::Result<FirmRecord> {
    sqlx::query_as!(
        FirmRecord,
        "UPDATE firms
         SET name = $2, gstin = $3, approved_name = $4, approved_gstin = $5, type = $6, city = $7,
             state = $8, address_line = $9, phone = $10, whatsapp = $11, about = $12,
             logo_key = $13, certificate_key = $14, delivery_states = $15,
             sms_alerts_enabled = $16, review_status = $17, reject_reason = $18,
             submitted_at = $19, verified_at = $20, suspended_at = $21, suspension_reason = $22
         WHERE id = $1
         RETURNING *",
        firm.id.0,
        firm.name,
        firm.gstin,
        firm.approved_name,
        firm.approved_gstin,
        firm.r#type as _,
        firm.city,
        firm.state,
        firm.address_line,
        firm.phone,
        firm.whatsapp,
        firm.about,
        firm.logo_key,
        firm.certificate_key,
        &firm.delivery_states,
        firm.sms_alerts_enabled,
        firm.review_status as _,
        firm.reject_reason,
        firm.submitted_at,
        firm.verified_at,
        firm.suspended_at,
        firm.suspension_reason,
    )
    .fetch_one(connection)
    .await
}
