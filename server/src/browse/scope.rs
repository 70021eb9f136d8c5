//! How far a list reaches beyond the buyer's city.

use serde::Deserialize;
use utoipa::ToSchema;

use crate::cities::{CITIES, City};

const NEARBY_RADIUS_KM: f64 = 100.0;
const EARTH_RADIUS_KM: f64 = 6371.0;

/// Every scope includes the city itself.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Scope {
    #[default]
    City,
    /// Cities within 100 km.
    Nearby,
    /// Firms that deliver to the city's state.
    DeliveryState,
}

pub fn find_nearby_city_ids(center: &City) -> Vec<String> {
    CITIES
        .iter()
        .filter(|city| calculate_distance_km(center, city) <= NEARBY_RADIUS_KM)
        .map(|city| city.id.clone())
        .collect()
}

/// The haversine formula.
fn calculate_distance_km(from: &City, to: &City) -> f64 {
    let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
    let latitude_factor = from.latitude.to_radians().cos() * to.latitude.to_radians().cos();
    let half_chord_squared = haversine(to.latitude - from.latitude)
        + latitude_factor * haversine(to.longitude - from.longitude);
    2.0 * EARTH_RADIUS_KM * half_chord_squared.sqrt().asin()
}
