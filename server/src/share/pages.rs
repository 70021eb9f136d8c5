use askama::Template;

use super::AppLinks;
use super::queries::{SharedFirm, SharedListing};
use crate::config::Config;

/// The Open Graph values, from which chat apps draw a link's preview. URLs are absolute.
struct LinkPreview {
    title: String,
    description: String,
    url: String,
    /// A thumbnail, because WhatsApp drops a preview image above 600 KB.
    image_url: Option<String>,
}

#[derive(Template)]
#[template(path = "share/listing.html")]
pub struct ListingPage<'a> {
    preview: LinkPreview,
    app_links: &'a AppLinks,
    listing: SharedListing,
}

#[derive(Template)]
#[template(path = "share/firm.html")]
pub struct FirmPage<'a> {
    preview: LinkPreview,
    app_links: &'a AppLinks,
    firm: SharedFirm,
}

#[derive(Template)]
#[template(path = "share/not_found.html")]
pub struct NotFoundPage;

impl<'a> ListingPage<'a> {
    pub fn new(config: &'a Config, listing: SharedListing) -> Self {
        let preview = LinkPreview {
            title: listing.title.clone(),
            description: format!(
                "{} · {}, {}",
                listing.price, listing.firm_name, listing.city
            ),
            url: build_absolute_url(config, &format!("/l/{}", listing.id)),
            image_url: Some(build_absolute_url(config, &listing.thumbnail_url)),
        };
        Self {
            preview,
            app_links: &config.app_links,
            listing,
        }
    }
}

impl<'a> FirmPage<'a> {
    pub fn new(config: &'a Config, firm: SharedFirm) -> Self {
        let cover_url = firm.listings.first().map(|listing| &listing.thumbnail_url);
        let image_url = firm.logo_url.as_ref().or(cover_url);
        let preview = LinkPreview {
            title: firm.name.clone(),
            description: format!("{} in {} · GST verified", firm.type_name, firm.city),
            url: build_absolute_url(config, &format!("/f/{}", firm.id)),
            image_url: image_url.map(|path| build_absolute_url(config, path)),
        };
        Self {
            preview,
            app_links: &config.app_links,
            firm,
        }
    }
}

fn build_absolute_url(config: &Config, path: &str) -> String {
    format!("{}{path}", config.public_url.as_str().trim_end_matches('/'))
}
