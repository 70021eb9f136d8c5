use serde::Deserialize;
use shila_server::AppState;
use shila_server::accounts::queries::find_or_create_user;
use shila_server::cities::CityId;
use shila_server::firms::model::FirmType;
use shila_server::ids::{FirmId, UserId};
use shila_server::phone::MobileNumber;
use sqlx::PgConnection;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SeedFirm {
    name: String,
    r#type: FirmType,
    gstin: String,
    city: CityId,
    address_line: String,
    phone: MobileNumber,
    about: String,
    delivery_states: Vec<String>,
    is_verified: bool,
    /// The slugs of its listing templates, newest listing first.
    pub catalogue: Vec<String>,
}

pub fn load_firms() -> serde_json::Result<Vec<SeedFirm>> {
    serde_json::from_str(include_str!("firms.json"))
}

pub async fn insert_firm(
    state: &AppState,
    connection: &mut PgConnection,
    firm: &SeedFirm,
) -> sqlx::Result<(UserId, FirmId)> {
    let owner_id = find_or_create_user(&state.pool, &firm.phone).await?;
    let firm_id: FirmId = sqlx::query_scalar(
        "INSERT INTO firms (owner_id, name, gstin, type, city, state, address_line, phone, whatsapp,
                            about, delivery_states, submitted_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $10, now() - random() * interval '20 hours')
         RETURNING id",
    )
    .bind(owner_id)
    .bind(&firm.name)
    .bind(&firm.gstin)
    .bind(firm.r#type)
    .bind(&*firm.city)
    .bind(&firm.city.get_city().state_code)
    .bind(&firm.address_line)
    .bind(&*firm.phone)
    .bind(&firm.about)
    .bind(&firm.delivery_states)
    .fetch_one(&mut *connection)
    .await?;

    sqlx::query("INSERT INTO gstin_reservations (gstin, firm_id) VALUES ($1, $2)")
        .bind(&firm.gstin)
        .bind(firm_id)
        .execute(&mut *connection)
        .await?;
    if firm.is_verified {
        approve_firm(connection, firm_id, firm.catalogue.len()).await?;
    }
    Ok((owner_id, firm_id))
}

/// Backdates a smaller firm further, so that the directory opens on the fuller catalogues.
async fn approve_firm(
    connection: &mut PgConnection,
    firm_id: FirmId,
    listing_count: usize,
) -> sqlx::Result<()> {
    sqlx::query(
        "UPDATE firms
         SET review_status = 'verified', approved_name = name, approved_gstin = gstin,
             verified_at = approval.time, submitted_at = approval.time, created_at = approval.time
         FROM (SELECT now() - (20 - $2) * interval '3 weeks' AS time) AS approval
         WHERE id = $1",
    )
    .bind(firm_id)
    .bind(listing_count as i32)
    .execute(connection)
    .await?;
    Ok(())
}
