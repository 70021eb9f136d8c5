//! What the share pages show. No query here selects a phone number.

use sqlx::PgPool;
use uuid::Uuid;

use super::format::{format_amount, format_city, format_price, format_variant};
use crate::media::urls::{build_public_url, build_thumbnail_url};

const FIRM_PAGE_LISTING_COUNT: i64 = 6;

pub struct SharedListing {
    pub id: Uuid,
    pub title: String,
    pub description: String,
    pub price: String,
    pub city: String,
    pub firm_id: Uuid,
    pub firm_name: String,
    pub image_url: String,
    pub thumbnail_url: String,
    /// Label and value.
    pub specifications: Vec<(&'static str, String)>,
}

pub struct SharedFirm {
    pub id: Uuid,
    pub name: String,
    pub type_name: String,
    pub city: String,
    pub about: Option<String>,
    pub logo_url: Option<String>,
    pub listings: Vec<ListingTile>,
}

pub struct ListingTile {
    pub id: Uuid,
    pub title: String,
    pub price: String,
    pub thumbnail_url: String,
}

pub async fn find_listing(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharedListing>> {
    let row = sqlx::query!(
        r#"SELECT title AS "title!", description AS "description!", city AS "city!",
                  firm_id AS "firm_id!", firm_name AS "firm_name!", image_keys[1] AS "cover_key!",
                  price_min, price_max, price_unit,
                  stone_type, finish, color, thickness_mm, stock_sqft, min_order
           FROM visible_listings WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await?;

    Ok(row.map(|row| {
        let thickness = row.thickness_mm.map(|value| format!("{value} mm"));
        let stock = row
            .stock_sqft
            .map(|value| format_amount(value.into()) + " sq ft");
        let specifications = [
            ("Stone", row.stone_type.map(format_variant)),
            ("Finish", row.finish.map(format_variant)),
            ("Colour", row.color.map(format_variant)),
            ("Thickness", thickness),
            ("In stock", stock),
            ("Minimum order", row.min_order),
        ];
        SharedListing {
            id,
            title: row.title,
            description: row.description,
            price: format_price(row.price_min, row.price_max, row.price_unit),
            city: format_city(&row.city),
            firm_id: row.firm_id,
            firm_name: row.firm_name,
            image_url: build_public_url(&row.cover_key),
            thumbnail_url: build_thumbnail_url(&row.cover_key),
            specifications: specifications
                .into_iter()
                .filter_map(|(label, value)| Some((label, value?)))
                .collect(),
        }
    }))
}

pub async fn find_firm(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<SharedFirm>> {
    let row = sqlx::query!(
        r#"SELECT name AS "name!", type AS "firm_type!", city AS "city!", about, logo_key
           FROM visible_firms WHERE id = $1"#,
        id,
    )
    .fetch_optional(pool)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };
    Ok(Some(SharedFirm {
        id,
        name: row.name,
        type_name: format_variant(row.firm_type),
        city: format_city(&row.city),
        about: row.about,
        logo_url: row.logo_key.as_deref().map(build_thumbnail_url),
        listings: list_newest_listings(pool, id).await?,
    }))
}

async fn list_newest_listings(pool: &PgPool, firm_id: Uuid) -> sqlx::Result<Vec<ListingTile>> {
    sqlx::query!(
        r#"SELECT id AS "id!", title AS "title!", image_keys[1] AS "cover_key!",
                  price_min, price_max, price_unit
           FROM visible_listings WHERE firm_id = $1 ORDER BY created_at DESC, id DESC LIMIT $2"#,
        firm_id,
        FIRM_PAGE_LISTING_COUNT,
    )
    .map(|row| ListingTile {
        id: row.id,
        title: row.title,
        price: format_price(row.price_min, row.price_max, row.price_unit),
        thumbnail_url: build_thumbnail_url(&row.cover_key),
    })
    .fetch_all(pool)
    .await
}
