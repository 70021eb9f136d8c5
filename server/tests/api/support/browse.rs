use serde_json::{Value, json};

use super::{Seller, TestApp};

impl TestApp {
    /// Publishes `listings` in order with one shared image. The last is the newest.
    pub async fn publish_listings(&self, seller: &Seller, listings: Value) -> Vec<Value> {
        let image_key = seller.client.upload_image("listing").await;
        let mut published_listings = Vec::new();
        for mut overrides in listings.as_array().unwrap().clone() {
            overrides["imageKeys"] = json!([image_key]);
            published_listings.push(self.publish_listing(seller, overrides).await);
        }
        published_listings
    }

    /// Starts a server where one firm in Jaipur has published `listings`.
    pub async fn start_with_listings(listings: Value) -> (Self, Seller) {
        let app = Self::start().await;
        let seller = app.create_seller().await;
        app.publish_listings(&seller, listings).await;
        (app, seller)
    }

    /// Returns the titles of the first page at `path`.
    pub async fn list_titles(&self, path: &str) -> Vec<String> {
        get_item_values(&self.visitor.get(path).await.expect_status(200), "title")
    }

    /// Returns the titles of every page at `path`, which has a query string, one item at a time.
    pub async fn list_titles_by_page(&self, path: &str) -> Vec<String> {
        let mut titles = Vec::new();
        let mut page_path = format!("{path}&limit=1");
        loop {
            let page = self.visitor.get(&page_path).await.expect_status(200);
            titles.extend(get_item_values(&page, "title"));
            let Some(cursor) = page["nextCursor"].as_str() else {
                return titles;
            };
            page_path = format!("{path}&limit=1&cursor={cursor}");
        }
    }

    /// `parameters` continues the query string, as in `&tab=firms`.
    pub async fn search(&self, query_text: &str, parameters: &str) -> Value {
        let path = format!("{}{parameters}", build_search_path(query_text));
        self.visitor.get(&path).await.expect_status(200)
    }

    pub async fn search_titles(&self, query_text: &str) -> Vec<String> {
        self.list_titles(&build_search_path(query_text)).await
    }
}

pub fn build_search_path(query_text: &str) -> String {
    let encoded_text: String =
        url::form_urlencoded::byte_serialize(query_text.as_bytes()).collect();
    format!("/search?q={encoded_text}")
}

pub fn get_item_values(page: &Value, field_name: &str) -> Vec<String> {
    let items = page["items"].as_array().unwrap();
    items
        .iter()
        .map(|item| item[field_name].as_str().unwrap().to_owned())
        .collect()
}
