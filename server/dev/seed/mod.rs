//! Fills an empty dev database with a fictional market. The logins are in `dev/logins.json`.

mod firms;
mod images;
mod listings;
mod reports;
mod templates;

use rand::SeedableRng;
use rand::rngs::StdRng;
use shila_server::AppState;

const RANDOM_SEED: u64 = 1;

pub async fn seed_if_empty(state: &AppState) -> anyhow::Result<()> {
    let has_firms: bool = sqlx::query_scalar("SELECT EXISTS (SELECT FROM firms)")
        .fetch_one(&state.pool)
        .await?;
    if has_firms {
        return Ok(());
    }
    tracing::info!("Seeding the database");

    let firms = firms::load_firms()?;
    let templates = templates::load_templates()?;
    let images = images::encode_images(&templates).await?;
    let mut rng = StdRng::seed_from_u64(RANDOM_SEED);

    // Users and files are written outside the transaction, and an interrupted run reuses the users.
    let mut transaction = state.pool.begin().await?;
    for firm in &firms {
        let (owner_id, firm_id) = firms::insert_firm(state, &mut transaction, firm).await?;
        for (index, slug) in firm.catalogue.iter().enumerate() {
            let image_keys = images::store_images(state, owner_id, &images[slug]).await?;
            let listing = templates[slug].create_listing(&mut rng, index, image_keys);
            listings::insert_listing(&mut transaction, firm_id, &listing).await?;
        }
    }
    sqlx::raw_sql(include_str!("activity.sql"))
        .execute(&mut *transaction)
        .await?;
    reports::insert_reports(&mut transaction).await?;
    transaction.commit().await?;
    Ok(())
}
