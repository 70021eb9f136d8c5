//! The parameters of `GET /listings`, and the values that its SQL takes.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::ListingCard;
use super::range::NumberRange;
use super::scope::{Scope, find_nearby_city_ids};
use crate::cities::CityId;
use crate::error::{ApiResult, ErrorCode};
use crate::ids::FirmId;
use crate::listings::attributes::{Color, Finish, ListingKind, StoneType};
use crate::pagination::{Page, PageParams};

const PAISE_PER_RUPEE: i64 = 100;

#[derive(Debug, Clone, Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ListingFilters {
    /// All India when omitted.
    #[param(inline)]
    pub city: Option<CityId>,
    /// Widens `city`, and has no effect without it.
    #[serde(default)]
    #[param(inline)]
    pub scope: Scope,
    #[param(inline)]
    pub kind: Option<ListingKind>,
    /// A category id.
    pub category: Option<String>,
    #[param(inline)]
    pub stone_type: Option<StoneType>,
    #[param(inline)]
    pub finish: Option<Finish>,
    #[param(inline)]
    pub color: Option<Color>,
    /// Millimetres: `16-20`, `16-`, `-20` or `18`.
    #[param(value_type = Option<String>, example = "16-20")]
    pub thickness: Option<NumberRange>,
    /// Rupees per sq ft, in the form of `thickness`. Matches price ranges that overlap it.
    #[param(value_type = Option<String>, example = "50-200")]
    pub price: Option<NumberRange>,
    #[param(inline)]
    pub firm_id: Option<FirmId>,
    /// The price orders use the lowest price per sq ft, and put other listings last.
    #[serde(default)]
    #[param(inline)]
    pub sort: Sort,
}

#[derive(
    Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, strum::AsRefStr, ToSchema,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Sort {
    #[default]
    Newest,
    PriceAsc,
    PriceDesc,
}

/// `city` and `scope` as SQL parameters. With none set, a list covers all India.
#[derive(Debug, Default)]
pub struct Area {
    pub city_id: Option<String>,
    pub nearby_city_ids: Option<Vec<String>>,
    /// Listings of firms that deliver to this state match, besides those in `delivery_city_id`.
    pub delivery_state: Option<String>,
    pub delivery_city_id: Option<String>,
}

#[derive(Debug, Serialize, Deserialize)]
struct ListingCursor {
    sort: Sort,
    key: i64,
    id: Uuid,
}

impl ListingFilters {
    pub fn get_area(&self) -> Area {
        let mut area = Area::default();
        let Some(city) = self.city.as_ref().map(CityId::get_city) else {
            return area;
        };
        match self.scope {
            Scope::City => area.city_id = Some(city.id.clone()),
            Scope::Nearby => area.nearby_city_ids = Some(find_nearby_city_ids(city)),
            Scope::DeliveryState => {
                area.delivery_state = Some(city.state_code.clone());
                area.delivery_city_id = Some(city.id.clone());
            }
        }
        area
    }

    pub fn get_thickness_bounds(&self) -> (Option<i64>, Option<i64>) {
        self.thickness
            .map(|range| range.to_integer_bounds(1))
            .unzip()
    }

    pub fn get_paise_bounds(&self) -> (Option<i64>, Option<i64>) {
        self.price
            .map(|range| range.to_integer_bounds(PAISE_PER_RUPEE))
            .unzip()
    }

    /// Returns the sort key and id after which the page starts. Refuses another sort's cursor.
    pub fn decode_cursor(&self, page: &PageParams) -> ApiResult<(Option<i64>, Option<Uuid>)> {
        match page.decode_cursor::<ListingCursor>()? {
            Some(cursor) if cursor.sort != self.sort => Err(ErrorCode::CursorInvalid.into()),
            cursor => Ok(cursor.map(|cursor| (cursor.key, cursor.id)).unzip()),
        }
    }

    pub fn build_page(&self, page: &PageParams, cards: Vec<ListingCard>) -> Page<ListingCard> {
        page.build_page(cards, |card| ListingCursor {
            sort: self.sort,
            key: card.sort_key,
            id: card.id.0,
        })
    }
}
