use shila_server::ids::UserId;
use shila_server::moderation::reports::model::{NewReport, ReportReason, ReportTargetType};
use shila_server::moderation::reports::submission::insert_report;
use sqlx::PgConnection;
use uuid::Uuid;

/// Four reports, which put their listing at the top of the queue.
const LISTING_REPORTS: [(ReportReason, &str); 4] = [
    (
        ReportReason::Misleading,
        "The slabs at the yard were much darker than in the photo.",
    ),
    (
        ReportReason::Inaccurate,
        "On the phone they quoted almost double this rate.",
    ),
    (ReportReason::Misleading, ""),
    (ReportReason::Inaccurate, "This lot was sold last month."),
];

/// Reports one listing and one firm, neither of which belongs to a test login.
pub async fn insert_reports(connection: &mut PgConnection) -> anyhow::Result<()> {
    let reporter_ids: Vec<UserId> = sqlx::query_scalar(
        "SELECT id FROM users WHERE phone BETWEEN '+919999900011' AND '+919999900014' ORDER BY phone",
    )
    .fetch_all(&mut *connection)
    .await?;
    let listing_id: Uuid = sqlx::query_scalar(
        "SELECT id FROM visible_listings WHERE city = 'jalore' ORDER BY title, firm_name LIMIT 1",
    )
    .fetch_one(&mut *connection)
    .await?;
    let firm_id: Uuid = sqlx::query_scalar(
        "SELECT id FROM visible_firms WHERE city = 'kota' ORDER BY name LIMIT 1",
    )
    .fetch_one(&mut *connection)
    .await?;

    for (reporter_id, (reason, note)) in reporter_ids.iter().zip(LISTING_REPORTS) {
        let report = NewReport {
            target_type: ReportTargetType::Listing,
            target_id: listing_id,
            reason,
            note: Some(note.into()),
        };
        insert_report(connection, *reporter_id, &report).await?;
    }
    let report = NewReport {
        target_type: ReportTargetType::Firm,
        target_id: firm_id,
        reason: ReportReason::Inaccurate,
        note: Some("There is no yard at this address any more.".into()),
    };
    insert_report(connection, reporter_ids[0], &report).await?;
    Ok(())
}
