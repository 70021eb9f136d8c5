//! Tries every route of the OpenAPI document under every role.

mod scenario;
mod table;

use std::collections::BTreeSet;

use self::scenario::{Role, Scenario};
use self::table::build_table;

#[actix_web::test]
async fn the_table_covers_every_documented_route() {
    let document = serde_json::to_value(shila_server::openapi::build_document()).unwrap();
    let mut documented_routes = BTreeSet::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for method in operations.as_object().unwrap().keys() {
            documented_routes.insert(format!("{} {path}", method.to_uppercase()));
        }
    }

    let table = build_table(&Scenario::create(Role::Visitor).await);

    let covered_routes: BTreeSet<String> = table.iter().map(|row| row.route.to_owned()).collect();
    assert_eq!(covered_routes, documented_routes);
}

#[actix_web::test]
async fn each_role_gets_the_status_in_the_table() {
    let mut mismatches = Vec::new();
    for (role_index, role) in Role::ALL.into_iter().enumerate() {
        let scenario = Scenario::create(role).await;
        for row in build_table(&scenario) {
            let response = scenario.send_request(&row).await;
            let expected_status = row.expected_statuses[role_index];
            if response.status != expected_status {
                mismatches.push(format!(
                    "{role:?} {}: expected {expected_status}, got {} {}",
                    row.route, response.status, response.body["code"]
                ));
            }
        }
    }
    assert!(mismatches.is_empty(), "{}", mismatches.join("\n"));
}
