//! Writes NAME_mask.png and NAME_preview.jpg for each NAME.jpg in a directory.
//!
//! FLOOR_MODEL_PATH=... cargo run --release --example render_previews -- \
//!     ROOM_DIRECTORY TEXTURE_PATH OUTPUT_DIRECTORY

use std::error::Error;
use std::path::{Path, PathBuf};
use std::process::ExitCode;
use std::{env, fs};

use shila_imaging::{decode_image, encode_jpeg, encode_png};
use shila_renderer::{
    FloorSource, GrayImage, RenderError, RenderOptions, RgbImage, Segmenter, analyze_room,
    render_preview,
};

type Result<T> = std::result::Result<T, Box<dyn Error>>;

const JPEG_QUALITY: u8 = 90;

fn main() -> ExitCode {
    match render_directory() {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("{error}");
            ExitCode::FAILURE
        }
    }
}

fn render_directory() -> Result<()> {
    let arguments: Vec<PathBuf> = env::args_os().skip(1).map(PathBuf::from).collect();
    let [room_directory, texture_path, output_directory] = arguments.as_slice() else {
        return Err("usage: render_previews ROOM_DIRECTORY TEXTURE_PATH OUTPUT_DIRECTORY".into());
    };
    let model_path = env::var_os("FLOOR_MODEL_PATH").ok_or("FLOOR_MODEL_PATH is not set")?;
    let segmenter = Segmenter::load(Path::new(&model_path))?;
    let texture =
        read_image(texture_path).map_err(|error| format!("{}: {error}", texture_path.display()))?;
    let entries = fs::read_dir(room_directory)
        .map_err(|error| format!("{}: {error}", room_directory.display()))?;
    fs::create_dir_all(output_directory)?;

    let mut failure_count = 0;
    for entry in entries {
        let room_path = entry?.path();
        if room_path
            .extension()
            .is_some_and(|extension| extension == "jpg")
            && let Err(error) = render_room(&room_path, &segmenter, &texture, output_directory)
        {
            eprintln!("{}: {error}", room_path.display());
            failure_count += 1;
        }
    }
    match failure_count {
        0 => Ok(()),
        _ => Err(format!("{failure_count} rooms failed").into()),
    }
}

/// A room without a floor gets a black mask and its unchanged photo.
fn render_room(
    room_path: &Path,
    segmenter: &Segmenter,
    texture: &RgbImage,
    output_directory: &Path,
) -> Result<()> {
    let room = read_image(room_path)?;
    let (mask, preview) = match analyze_room(&room, FloorSource::Model(segmenter), &[]) {
        Ok(analysis) => {
            let preview = render_preview(&analysis, &room, texture, &RenderOptions::default())?;
            (analysis.mask().clone(), preview)
        }
        Err(error @ RenderError::FloorNotFound) => {
            eprintln!("{}: {error}", room_path.display());
            (GrayImage::new(room.width(), room.height()), room)
        }
        Err(error) => return Err(error.into()),
    };
    let name = room_path.file_stem().unwrap_or_default().display();
    fs::write(
        output_directory.join(format!("{name}_mask.png")),
        encode_png(&mask)?,
    )?;
    fs::write(
        output_directory.join(format!("{name}_preview.jpg")),
        encode_jpeg(&preview, JPEG_QUALITY)?,
    )?;
    Ok(())
}

fn read_image(path: &Path) -> Result<RgbImage> {
    Ok(decode_image(&fs::read(path)?)?)
}
