use serde_json::{Value, json};

use super::scenario::Scenario;
use crate::support::build_firm_body;

// Columns: visitor, buyer, other seller, owner, suspended owner, moderator.
type Statuses = [u16; 6];

const PUBLIC: Statuses = [200; 6];
const PUBLIC_UNLESS_SUSPENDED: Statuses = [200, 200, 200, 200, 404, 200];
const SIGNED_IN: Statuses = [401, 200, 200, 200, 200, 200];
const SIGNED_IN_CREATES: Statuses = [401, 201, 201, 201, 201, 201];
const SIGNED_IN_DELETES: Statuses = [401, 204, 204, 204, 204, 204];
const ANY_SELLER: Statuses = [401, 403, 200, 200, 200, 403];
const OWNER: Statuses = [401, 404, 404, 200, 200, 404];
const OWNER_DELETES: Statuses = [401, 404, 404, 204, 204, 404];
const MODERATOR: Statuses = [401, 403, 403, 403, 403, 200];

pub struct Row {
    /// The method and path template, as in the OpenAPI document.
    pub route: &'static str,
    pub path: String,
    pub body: Value,
    pub expected_statuses: Statuses,
}

impl Row {
    fn new(route: &'static str, expected_statuses: Statuses) -> Self {
        let path = route.split_once(' ').unwrap().1.to_owned();
        Self {
            route,
            path,
            body: Value::Null,
            expected_statuses,
        }
    }

    /// Fills the path template's one parameter.
    fn with_parameter(mut self, value: &Value) -> Self {
        let range = self.path.find('{').unwrap()..=self.path.find('}').unwrap();
        self.path.replace_range(range, value.as_str().unwrap());
        self
    }

    fn with_id(self, record: &Value) -> Self {
        self.with_parameter(&record["id"])
    }

    fn with_query(self, query: &str) -> Self {
        Self {
            path: format!("{}?{query}", self.path),
            ..self
        }
    }

    fn with_body(self, body: Value) -> Self {
        Self { body, ..self }
    }
}

/// The rows run in order on one scenario, so deletions come last.
#[rustfmt::skip]
pub fn build_table(scenario: &Scenario) -> Vec<Row> {
    let Scenario { firm, listing, draft, enquiry, block, third_party_listing, open_report, resolved_report, .. } = scenario;
    let [preview, second_preview] = &scenario.previews;
    let [approved_firm, rejected_firm] = &scenario.pending_firms;
    let third_party_id = &third_party_listing["id"];
    let phone = "+919876543210";
    vec![
        // Public reads
        Row::new("GET /health", PUBLIC),
        Row::new("GET /ready", PUBLIC),
        Row::new("GET /categories", PUBLIC),
        Row::new("GET /firms", PUBLIC),
        Row::new("GET /listings", PUBLIC),
        Row::new("GET /search", PUBLIC).with_query("q=granite"),
        Row::new("GET /listing-cards", PUBLIC).with_query(&format!("ids={}", listing["id"].as_str().unwrap())),
        Row::new("GET /legal/{document}", PUBLIC).with_parameter(&json!("terms")),
        Row::new("GET /firms/{id}", PUBLIC_UNLESS_SUSPENDED).with_id(firm),
        Row::new("GET /firms/{id}", [404; 6]).with_id(rejected_firm),
        Row::new("GET /listings/{id}", PUBLIC).with_id(listing),
        Row::new("GET /listings/{id}", [404, 404, 404, 200, 200, 404]).with_id(draft),
        Row::new("GET /listings/{id}/similar", PUBLIC_UNLESS_SUSPENDED).with_id(listing),
        Row::new("GET /media/{key}", PUBLIC_UNLESS_SUSPENDED).with_parameter(&listing["imageKeys"][0]),
        Row::new("GET /media/{key}", [404; 6]).with_parameter(&preview["textureImageKey"]),
        Row::new("GET /media/{key}/thumbnail", PUBLIC_UNLESS_SUSPENDED).with_parameter(&listing["imageKeys"][0]),
        Row::new("GET /media/{key}/thumbnail", [404; 6]).with_parameter(&preview["textureImageKey"]),

        // Account
        Row::new("POST /auth/send-code", PUBLIC).with_body(json!({ "phone": phone })),
        Row::new("POST /auth/verify", [422; 6]).with_body(json!({ "phone": phone, "code": "wrong" })),
        Row::new("POST /auth/sign-out", SIGNED_IN_DELETES),
        Row::new("GET /me", SIGNED_IN),
        Row::new("PATCH /me", SIGNED_IN).with_body(json!({ "displayName": "Asha" })),
        Row::new("GET /me/blocks", SIGNED_IN),
        Row::new("GET /me/enquiries", SIGNED_IN),
        Row::new("GET /me/shortlist", SIGNED_IN),
        Row::new("PATCH /me/shortlist", SIGNED_IN).with_body(json!({ "addedIds": [third_party_id] })),

        // Buying
        Row::new("POST /contact-events", [201; 6]).with_body(json!({ "listingId": third_party_id, "channel": "call" })),
        Row::new("POST /enquiries", SIGNED_IN_CREATES).with_body(json!({ "listingId": third_party_id, "message": "Please send your best rate." })),
        Row::new("POST /reports", SIGNED_IN_CREATES).with_body(json!({ "targetType": "listing", "targetId": third_party_id, "reason": "other" })),

        // Previews
        Row::new("GET /me/previews", SIGNED_IN),
        Row::new("GET /me/preview-rooms", SIGNED_IN),
        Row::new("GET /me/preview-quota", SIGNED_IN),
        Row::new("GET /previews/{id}", OWNER).with_id(preview),
        Row::new("PATCH /previews/{id}", OWNER).with_id(preview).with_body(json!({ "saved": true })),
        Row::new("POST /previews/collages", [401, 404, 404, 201, 201, 404]).with_body(json!({ "previewIds": [preview["id"], second_preview["id"]] })),
        Row::new("POST /previews", [401, 422, 422, 201, 201, 422]).with_body(json!({ "sampleRoom": "bedroom", "textureImageKey": preview["textureImageKey"] })),
        Row::new("POST /media", SIGNED_IN_CREATES).with_body(json!({ "purpose": "texture" })),

        // Selling
        Row::new("GET /me/firm", [401, 404, 200, 200, 200, 404]),
        Row::new("GET /me/firm/dashboard", ANY_SELLER),
        Row::new("GET /me/firm/enquiries", ANY_SELLER),
        Row::new("GET /me/firm/enquiries/unread-count", ANY_SELLER),
        Row::new("GET /me/firm/listings", ANY_SELLER),
        Row::new("GET /me/firm/listings/ids", ANY_SELLER),
        Row::new("GET /enquiries/{id}", OWNER).with_id(enquiry),
        Row::new("PATCH /enquiries/{id}", [401, 404, 404, 200, 403, 404]).with_id(enquiry).with_body(json!({ "status": "responded" })),
        Row::new("PATCH /firms/{id}", [401, 404, 404, 200, 403, 404]).with_id(firm).with_body(json!({ "about": "Granite" })),
        Row::new("POST /media", [401, 403, 201, 201, 403, 403]).with_body(json!({ "purpose": "listing" })),
        Row::new("POST /listings", [401, 403, 201, 201, 403, 403]).with_body(json!({ "title": "Steel Grey", "categoryId": "granite" })),
        Row::new("PATCH /listings/{id}", [401, 403, 404, 200, 403, 403]).with_id(listing).with_body(json!({ "title": "Tan Brown" })),
        Row::new("POST /me/firm/listings/bulk", [401, 403, 404, 200, 403, 403]).with_body(json!({ "ids": [listing["id"]], "action": "unpublish" })),
        Row::new("POST /blocks", [401, 403, 404, 201, 201, 403]).with_body(json!({ "enquiryId": enquiry["id"] })),

        // Moderation
        Row::new("GET /admin/audit-log", MODERATOR),
        Row::new("GET /admin/reports", MODERATOR),
        Row::new("GET /admin/verifications", MODERATOR),
        Row::new("POST /admin/verifications/{firmId}/approve", MODERATOR).with_id(approved_firm).with_body(json!({ "name": approved_firm["name"], "gstin": approved_firm["gstin"] })),
        Row::new("POST /admin/verifications/{firmId}/reject", MODERATOR).with_id(rejected_firm).with_body(json!({ "reason": "Inactive GSTIN" })),
        Row::new("POST /admin/reports/{id}/resolve", MODERATOR).with_id(open_report).with_body(json!({ "action": "dismiss" })),
        Row::new("POST /admin/audit-log/{id}/undo", [401, 403, 403, 403, 403, 204]).with_parameter(&resolved_report["auditEntryId"]),

        // Deletions, and the registration that changes the caller's role
        Row::new("DELETE /blocks/{id}", OWNER_DELETES).with_id(block),
        Row::new("DELETE /previews/{id}", OWNER_DELETES).with_id(preview),
        Row::new("DELETE /listings/{id}", [401, 403, 404, 204, 403, 403]).with_id(draft),
        Row::new("POST /firms", [401, 201, 409, 409, 409, 201]).with_body(build_firm_body(json!({}))),
        Row::new("DELETE /me", SIGNED_IN_DELETES),
    ]
}
