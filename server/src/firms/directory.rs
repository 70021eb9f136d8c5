//! Firms as buyers see them.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::FirmType;
use crate::browse::scope::{Scope, find_nearby_city_ids};
use crate::cities::CityId;
use crate::error::ApiResult;
use crate::ids::FirmId;
use crate::media::urls::build_thumbnail_url;
use crate::pagination::{Page, PageParams, TimeCursor};

const THUMBNAIL_COUNT: i64 = 3;

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DirectoryFilter {
    /// All of India when omitted.
    #[param(inline)]
    city: Option<CityId>,
    /// Widens `city`, and has no effect without it.
    #[serde(default)]
    #[param(inline)]
    scope: Scope,
    #[param(inline)]
    r#type: Option<FirmType>,
}

/// A firm in a list. It has no phone numbers.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FirmCard {
    pub id: FirmId,
    pub name: String,
    pub r#type: FirmType,
    pub city: String,
    pub logo_url: Option<String>,
    pub listing_count: i64,
    /// The covers of the newest listings.
    pub thumbnail_urls: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FirmProfile {
    #[serde(flatten)]
    pub card: FirmCard,
    pub gstin: String,
    pub state: String,
    pub address_line: String,
    pub phone: String,
    pub whatsapp: Option<String>,
    pub about: Option<String>,
    pub delivery_states: Vec<String>,
    pub verified_at: DateTime<Utc>,
}

/// Returns a page of the directory, most recently verified first.
pub async fn list_directory(
    pool: &PgPool,
    filter: &DirectoryFilter,
    page_params: &PageParams,
) -> ApiResult<Page<FirmCard>> {
    let cursor = page_params.decode_cursor::<TimeCursor>()?;
    let city = filter.city.as_ref().map(CityId::get_city);
    let city_ids = city.map(|city| match filter.scope {
        Scope::Nearby => find_nearby_city_ids(city),
        Scope::City | Scope::DeliveryState => vec![city.id.clone()],
    });
    let delivery_state = city
        .filter(|_| filter.scope == Scope::DeliveryState)
        .map(|city| city.state_code.as_str());
    let sort_keys = sqlx::query_as!(
        TimeCursor,
        r#"SELECT verified_at AS "time!", id AS "id!" FROM visible_firms
           WHERE ($1::text[] IS NULL OR city = ANY($1) OR $6 = ANY(delivery_states))
             AND ($2::firm_type IS NULL OR type = $2)
             AND ($3::timestamptz IS NULL OR (verified_at, id) < ($3, $4))
           ORDER BY verified_at DESC, id DESC
           LIMIT $5"#,
        city_ids.as_deref(),
        filter.r#type as _,
        cursor.map(|cursor| cursor.time),
        cursor.map(|cursor| cursor.id),
        page_params.get_row_limit(),
        delivery_state,
    )
    .fetch_all(pool)
    .await?;
    let page = page_params
        .build_page(sort_keys, |key| *key)
        .map(|key| key.id);
    Ok(Page {
        items: list_firm_cards(pool, &page.items).await?,
        next_cursor: page.next_cursor,
    })
}

/// Returns the cards of the visible firms among `firm_ids`, in that order.
pub async fn list_firm_cards(
    executor: impl PgExecutor<'_>,
    firm_ids: &[Uuid],
) -> sqlx::Result<Vec<FirmCard>> {
    sqlx::query!(
        r#"SELECT firms.id AS "id!", name AS "name!", type AS "firm_type!", city AS "city!", logo_key,
                  (SELECT count(*) FROM visible_listings WHERE firm_id = firms.id) AS "listing_count!",
                  ARRAY(SELECT image_keys[1] FROM visible_listings WHERE firm_id = firms.id
                        ORDER BY created_at DESC, id DESC LIMIT $2) AS "cover_keys!"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, position)
           JOIN visible_firms AS firms USING (id)
           ORDER BY position"#,
        firm_ids,
        THUMBNAIL_COUNT,
    )
    .map(|row| FirmCard {
        id: row.id.into(),
        name: row.name,
        r#type: row.firm_type,
        city: row.city,
        logo_url: row.logo_key.as_deref().map(build_thumbnail_url),
        listing_count: row.listing_count,
        thumbnail_urls: row.cover_keys.iter().map(|key| build_thumbnail_url(key)).collect(),
    })
    .fetch_all(executor)
    .await
}

pub async fn find_profile(pool: &PgPool, firm_id: FirmId) -> sqlx::Result<Option<FirmProfile>> {
    let row = sqlx::query!(
        r#"SELECT gstin AS "gstin!", state AS "state!", address_line AS "address_line!",
                  phone AS "phone!", whatsapp, about, delivery_states AS "delivery_states!",
                  verified_at AS "verified_at!"
           FROM visible_firms WHERE id = $1"#,
        firm_id.0,
    )
    .fetch_optional(pool)
    .await?;
    let card = list_firm_cards(pool, &[firm_id.0]).await?.pop();
    Ok(card.zip(row).map(|(card, row)| FirmProfile {
        card,
        gstin: row.gstin,
        state: row.state,
        address_line: row.address_line,
        phone: row.phone,
        whatsapp: row.whatsapp,
        about: row.about,
        delivery_states: row.delivery_states,
        verified_at: row.verified_at,
    }))
}
