//! The copy of a target that a report keeps, so that the seller cannot edit the evidence away.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::ReportTargetType;
use crate::ids::FirmId;
use crate::listings::attributes::PriceUnit;
use crate::listings::content::Spec;

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Snapshot {
    /// The listing's title or the firm's name.
    pub title: String,
    pub firm_name: String,
    pub city: String,
    /// The listing's description or the firm's about text.
    pub description: String,
    /// The listing's specification rows, or the firm's GSTIN, address and numbers.
    pub details: Vec<String>,
    pub price_min: Option<Decimal>,
    pub price_max: Option<Decimal>,
    pub price_unit: Option<PriceUnit>,
}

pub struct Target {
    pub firm_id: FirmId,
    pub snapshot: Snapshot,
    pub image_keys: Vec<String>,
}

/// Returns the target as buyers see it now, or `None` if they cannot see it.
pub async fn find_target(
    connection: &mut PgConnection,
    target_type: ReportTargetType,
    target_id: Uuid,
) -> sqlx::Result<Option<Target>> {
    match target_type {
        ReportTargetType::Firm => find_firm_target(connection, target_id).await,
        ReportTargetType::Listing => find_listing_target(connection, target_id).await,
    }
}

async fn find_firm_target(
    connection: &mut PgConnection,
    firm_id: Uuid,
) -> sqlx::Result<Option<Target>> {
    sqlx::query!(
        r#"SELECT name AS "name!", city AS "city!", about, logo_key, gstin, address_line, phone, whatsapp
           FROM visible_firms WHERE id = $1"#,
        firm_id,
    )
    .map(|row| Target {
        firm_id: firm_id.into(),
        image_keys: row.logo_key.into_iter().collect(),
        snapshot: Snapshot {
            title: row.name.clone(),
            firm_name: row.name,
            city: row.city,
            description: row.about.unwrap_or_default(),
            details: [row.gstin, row.address_line, row.phone, row.whatsapp].into_iter().flatten().collect(),
            ..Default::default()
        },
    })
    .fetch_optional(connection)
    .await
}

async fn find_listing_target(
    connection: &mut PgConnection,
    listing_id: Uuid,
) -> sqlx::Result<Option<Target>> {
    sqlx::query!(
        r#"SELECT firm_id AS "firm_id!", firm_name AS "firm_name!", title AS "title!", city AS "city!",
                  description AS "description!", specs AS "specs!: Json<Vec<Spec>>",
                  price_min, price_max, price_unit, image_keys AS "image_keys!"
           FROM visible_listings WHERE id = $1"#,
        listing_id,
    )
    .map(|row| Target {
        firm_id: row.firm_id.into(),
        image_keys: row.image_keys,
        snapshot: Snapshot {
            title: row.title,
            firm_name: row.firm_name,
            city: row.city,
            description: row.description,
            details: row.specs.iter().map(|spec| format!("{}: {}", spec.key, spec.value)).collect(),
            price_min: row.price_min,
            price_max: row.price_max,
            price_unit: row.price_unit,
        },
    })
    .fetch_optional(connection)
    .await
}
