use std::collections::HashMap;
use std::path::Path;

use futures_util::future::try_join_all;
use image::imageops::{crop_imm, rotate180};
use shila_server::AppState;
use shila_server::ids::UserId;
use shila_server::media::files::store_image;
use shila_server::media::images::{EncodedImage, decode_image, encode_image};
use shila_server::media::model::MediaPurpose;

use super::templates::ListingTemplate;

const ASSET_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/dev/assets");

/// Returns each template's gallery by slug. Firms that list the same stone share the encoding.
pub async fn encode_images(
    templates: &HashMap<String, ListingTemplate>,
) -> anyhow::Result<HashMap<String, Vec<EncodedImage>>> {
    let tasks = templates.iter().map(async |(slug, template)| {
        let path = Path::new(ASSET_DIRECTORY).join(template.get_image_path());
        let has_close_up = matches!(template, ListingTemplate::Stone(_));
        let gallery =
            tokio::task::spawn_blocking(move || encode_gallery(&path, has_close_up)).await??;
        anyhow::Ok((slug.clone(), gallery))
    });
    Ok(try_join_all(tasks).await?.into_iter().collect())
}

pub async fn store_images(
    state: &AppState,
    owner_id: UserId,
    gallery: &[EncodedImage],
) -> anyhow::Result<Vec<String>> {
    let uploads = gallery
        .iter()
        .map(|image| store_image(state, owner_id, MediaPurpose::Listing, image.clone()));
    Ok(try_join_all(uploads).await?)
}

fn encode_gallery(path: &Path, has_close_up: bool) -> anyhow::Result<Vec<EncodedImage>> {
    let image = decode_image(&std::fs::read(path)?)?;
    let mut gallery = vec![encode_image(&image)?];
    if has_close_up {
        let close_up = crop_imm(&image, 0, 0, image.width() * 5 / 8, image.height() / 2);
        gallery.push(encode_image(&rotate180(&*close_up))?);
    }
    Ok(gallery)
}
