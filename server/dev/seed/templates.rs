//! What the seeded firms sell, and how a listing varies from one firm to the next.

use std::collections::HashMap;

use heck::ToTitleCase;
use rand::RngExt;
use rand::rngs::StdRng;
use serde::Deserialize;
use serde_json::json;
use shila_server::cities::CityId;

use super::listings::SeedListing;

pub enum ListingTemplate {
    Stone(Stone),
    Offer(Box<Offer>),
}

/// A stone that is sold as slabs.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Stone {
    slug: String,
    name: String,
    stone_type: String,
    color: String,
    price_min: i32,
    price_max: i32,
    origin: CityId,
}

/// A service or a finished product, listed as written.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Offer {
    slug: String,
    image_path: String,
    #[serde(flatten)]
    listing: SeedListing,
}

pub fn load_templates() -> serde_json::Result<HashMap<String, ListingTemplate>> {
    let stones: Vec<Stone> = serde_json::from_str(include_str!("../assets/stones.json"))?;
    let offers: Vec<Box<Offer>> = serde_json::from_str(include_str!("offers.json"))?;
    let stones = stones
        .into_iter()
        .map(|stone| (stone.slug.clone(), ListingTemplate::Stone(stone)));
    let offers = offers
        .into_iter()
        .map(|offer| (offer.slug.clone(), ListingTemplate::Offer(offer)));
    Ok(stones.chain(offers).collect())
}

impl ListingTemplate {
    pub fn get_image_path(&self) -> String {
        match self {
            Self::Stone(stone) => format!("stones/{}.jpg", stone.slug),
            Self::Offer(offer) => offer.image_path.clone(),
        }
    }

    /// A later `catalogue_index` gives an older listing, so firms alternate in a list by date.
    pub fn create_listing(
        &self,
        rng: &mut StdRng,
        catalogue_index: usize,
        image_keys: Vec<String>,
    ) -> SeedListing {
        let listing = match self {
            Self::Stone(stone) => stone.create_slab_listing(rng),
            Self::Offer(offer) => offer.listing.clone(),
        };
        let age_hours = catalogue_index as i32 * 24 + rng.random_range(30..54);
        SeedListing {
            image_keys,
            age_hours,
            ..listing
        }
    }
}

impl Stone {
    fn create_slab_listing(&self, rng: &mut StdRng) -> SeedListing {
        let (finishes, thicknesses_mm, uses): (&[&str], &[i32], &str) =
            match self.stone_type.as_str() {
                "marble" | "quartzite" => (
                    &["polished", "polished", "polished", "honed"],
                    &[16, 18, 18, 20],
                    "living rooms, bedrooms and lobbies",
                ),
                "granite" => (
                    &[
                        "polished", "polished", "polished", "leather", "lapato", "flamed",
                    ],
                    &[17, 18, 20, 30],
                    "floors, stairs and kitchens",
                ),
                _ => (
                    &["natural", "honed", "brushed", "sandblasted"],
                    &[20, 25, 30],
                    "verandas, courtyards and walls",
                ),
            };
        let finish = choose_item(rng, finishes);
        let price_min =
            rng.random_range(self.price_min..=(self.price_min + self.price_max) / 2) / 5 * 5;
        let origin = &self.origin.get_city().name;
        SeedListing {
            category_id: self.stone_type.clone(),
            stone_type: Some(self.stone_type.clone()),
            color: Some(self.color.clone()),
            title: format!("{} {}", self.name, self.stone_type.to_title_case()),
            description: format!(
                "{} {} from {origin}, suited to {uses}. The slabs come from one lot, so the shade \
                 matches across your floor. Ask for photos of the current lot or a sample.",
                self.name, self.stone_type,
            ),
            specs: Some(json!([
                { "key": "Slab size", "value": choose_item(rng, &["8 × 4 ft", "9 × 5 ft", "7 × 3 ft"]) },
                { "key": "Source", "value": origin },
            ])),
            finish: Some(finish.into()),
            thickness_mm: Some(choose_item(rng, thicknesses_mm)),
            stock_sqft: Some(rng.random_range(12..120) * 100),
            gst_percent: Some(if finish == "natural" { 5 } else { 18 }),
            price_min,
            price_max: rng
                .random_bool(0.4)
                .then_some(price_min + price_min / 15 * 5),
            price_unit: "sqft".into(),
            min_order: Some(choose_item(rng, &["100 sq ft", "200 sq ft", "500 sq ft"]).into()),
            ..Default::default()
        }
    }
}

fn choose_item<T: Copy>(rng: &mut StdRng, items: &[T]) -> T {
    items[rng.random_range(0..items.len())]
}
