//! Actions on many listings. Each checks every listing before it changes any.

use rust_decimal::{Decimal, RoundingStrategy};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{BulkAction, BulkRequest};
use super::queries::{self, NewPrice, SelectedListing};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::firms::access::FirmAccess;
use crate::listings::attributes::ListingStatus;
use crate::listings::content::validate_price;
use crate::listings::queries::delete_listings;
use crate::listings::rules::check_publishable;

/// Returns the number of listings changed.
pub async fn apply_bulk_action(
    connection: &mut PgConnection,
    firm: &FirmAccess,
    mut request: BulkRequest,
) -> ApiResult<usize> {
    request.ids.sort_by_key(|id| id.0);
    request.ids.dedup();
    let listings = queries::lock_listings(&mut *connection, firm.id, &request.ids).await?;
    if listings.len() != request.ids.len() {
        return Err(ErrorCode::NotFound.into());
    }

    match request.action {
        BulkAction::Publish => {
            firm.require_approved()?;
            check_each(&listings, check_can_publish)?;
            queries::set_status(connection, &request.ids, ListingStatus::Published).await?;
        }
        BulkAction::Unpublish => {
            check_each(&listings, check_not_hidden)?;
            queries::set_status(connection, &request.ids, ListingStatus::Draft).await?;
        }
        BulkAction::Delete => {
            delete_listings(connection, firm.id, &request.ids).await?;
        }
        BulkAction::ChangePrice => return change_prices(connection, &request, listings).await,
    }
    Ok(listings.len())
}

async fn change_prices(
    connection: &mut PgConnection,
    request: &BulkRequest,
    mut listings: Vec<SelectedListing>,
) -> ApiResult<usize> {
    let change = PriceChange::from_request(request)?;
    let change_id = request.request_id.unwrap_or_else(Uuid::new_v4);
    listings.retain(|listing| listing.price_min.is_some());
    let priced_count = listings.len();
    listings.retain(|listing| listing.price_change_id != Some(change_id));

    let new_prices = check_each(&listings, |listing| {
        let apply_change =
            |price: Option<Decimal>| price.map(|price| change.apply(price)).transpose();
        Ok(NewPrice {
            listing_id: listing.id,
            price_min: apply_change(listing.price_min)?,
            price_max: apply_change(listing.price_max)?,
        })
    })?;
    queries::set_prices(connection, &new_prices, change_id).await?;
    Ok(priced_count)
}

/// Runs `check` on every listing. In the error, `fields` maps each refused id to its code.
fn check_each<T>(
    listings: &[SelectedListing],
    check: impl Fn(&SelectedListing) -> Result<T, &'static str>,
) -> ApiResult<Vec<T>> {
    let mut values = Vec::new();
    let mut error = ApiError::from(ErrorCode::BulkActionRefused);
    for listing in listings {
        match check(listing) {
            Ok(value) => values.push(value),
            Err(code) => error = error.with_field(&listing.id.to_string(), code),
        }
    }
    if values.len() < listings.len() {
        return Err(error);
    }
    Ok(values)
}

fn check_not_hidden(listing: &SelectedListing) -> Result<(), &'static str> {
    if listing.status == ListingStatus::Hidden {
        return Err("listing_hidden");
    }
    Ok(())
}

fn check_can_publish(listing: &SelectedListing) -> Result<(), &'static str> {
    check_not_hidden(listing)?;
    check_publishable(listing.kind, listing.stone_type, listing.has_image)
        .map_err(|missing| missing.code)
}

#[derive(Debug, Clone, Copy)]
enum PriceChange {
    Amount(Decimal),
    Percent(Decimal),
}

impl PriceChange {
    fn from_request(request: &BulkRequest) -> ApiResult<Self> {
        match (request.amount, request.percent) {
            (Some(amount), None) => Ok(Self::Amount(amount)),
            (None, Some(percent)) => Ok(Self::Percent(percent)),
            _ => Err(ApiError::invalid_field("amount", "invalid")
                .with_detail("change_price takes exactly one of `amount` and `percent`")),
        }
    }

    /// Returns the new price, rounded to the paisa.
    fn apply(self, price: Decimal) -> Result<Decimal, &'static str> {
        let difference = match self {
            Self::Amount(amount) => Some(amount),
            Self::Percent(percent) => price.checked_mul(percent / Decimal::ONE_HUNDRED),
        };
        difference
            .and_then(|difference| price.checked_add(difference))
            .map(|price| price.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero))
            .filter(|price| validate_price(price).is_ok())
            .ok_or("price_out_of_range")
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn a_percentage_rounds_half_a_paisa_up() {
        let new_price = PriceChange::Percent(5.into()).apply(Decimal::new(8550, 2));
        assert_eq!(new_price, Ok(Decimal::new(8978, 2)));
    }

    #[test]
    fn a_change_that_overflows_is_refused() {
        let new_price = PriceChange::Percent(Decimal::MAX).apply(1000.into());
        assert_eq!(new_price, Err("price_out_of_range"));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn a_percentage_keeps_a_range_in_order(
            min_paise in 100..1_000_000_i64,
            spread_paise in 0..1000_i64,
            basis_points in -9000..10_000_i64,
        ) {
            let change = PriceChange::Percent(Decimal::new(basis_points, 2));
            let price_min = change.apply(Decimal::new(min_paise, 2)).unwrap();
            let price_max = change.apply(Decimal::new(min_paise + spread_paise, 2)).unwrap();
            prop_assert!(price_min <= price_max);
        }
    }
}
