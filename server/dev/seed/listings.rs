use serde::Deserialize;
use serde_json::Value;
use shila_server::ids::FirmId;
use sqlx::PgConnection;

#[derive(Clone, Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct SeedListing {
    pub category_id: String,
    pub stone_type: Option<String>,
    pub color: Option<String>,
    pub finish: Option<String>,
    pub title: String,
    pub description: String,
    pub specs: Option<Value>,
    pub thickness_mm: Option<i32>,
    pub stock_sqft: Option<i32>,
    pub gst_percent: Option<i32>,
    pub price_min: i32,
    pub price_max: Option<i32>,
    pub price_unit: String,
    pub min_order: Option<String>,
    pub image_keys: Vec<String>,
    pub age_hours: i32,
}

pub async fn insert_listing(
    connection: &mut PgConnection,
    firm_id: FirmId,
    listing: &SeedListing,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO listings (firm_id, city, kind, category_id, stone_type, color, finish, title,
                               description, specs, thickness_mm, stock_sqft, gst_percent, price_min,
                               price_max, price_unit, min_order, image_keys, status, created_at,
                               updated_at)
         SELECT firms.id, firms.city, categories.kind, categories.id, $3::stone_type, $4::color,
                $5::finish, $6, $7, coalesce($8, '[]'), $9, $10, $11, $12, $13, $14::price_unit, $15,
                $16, 'published', now() - $17 * interval '1 hour', now() - $17 * interval '1 hour'
         FROM firms, categories
         WHERE firms.id = $1 AND categories.id = $2",
    )
    .bind(firm_id)
    .bind(&listing.category_id)
    .bind(&listing.stone_type)
    .bind(&listing.color)
    .bind(&listing.finish)
    .bind(&listing.title)
    .bind(&listing.description)
    .bind(&listing.specs)
    .bind(listing.thickness_mm)
    .bind(listing.stock_sqft)
    .bind(listing.gst_percent)
    .bind(listing.price_min)
    .bind(listing.price_max)
    .bind(&listing.price_unit)
    .bind(&listing.min_order)
    .bind(&listing.image_keys)
    .bind(listing.age_hours)
    .execute(connection)
    .await?;
    Ok(())
}
