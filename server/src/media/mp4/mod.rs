//! Checks an MP4 file and erases its metadata in place.
//!
//! General MP4 parsers expand the sample tables, whose declared size an upload controls, and
//! cannot write. This module reads a few fixed-size fields, so its memory use is constant.

mod boxes;

use std::io::{self, Read, Seek, SeekFrom, Write};

use self::boxes::{Mp4Box, create_data_error};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// A camera that is told to stop at 60 s records a few more frames.
const MAX_DURATION_SECONDS: f64 = 60.5;

struct Movie {
    duration_seconds: f64,
    has_video_track: bool,
    is_fragmented: bool,
    /// The boxes that playback does not need. Location is in `udta`, `meta` or a vendor's box.
    metadata_boxes: Vec<Mp4Box>,
}

/// Refuses a file that is incomplete or too long; otherwise erases its metadata and rewinds it.
pub fn sanitize_video(file: &mut (impl Read + Write + Seek)) -> ApiResult<()> {
    let movie = read_movie(file).map_err(convert_read_error)?;
    if !movie.has_video_track {
        return Err(ErrorCode::VideoTrackMissing.into());
    }
    if movie.is_fragmented {
        return Err(ErrorCode::VideoFragmented.into());
    }
    if movie.duration_seconds > MAX_DURATION_SECONDS {
        return Err(ErrorCode::VideoTooLong.into());
    }
    for metadata_box in &movie.metadata_boxes {
        metadata_box.erase(file)?;
    }
    Ok(file.rewind()?)
}

fn read_movie(file: &mut (impl Read + Seek)) -> io::Result<Movie> {
    let root = Mp4Box::create_root(file.seek(SeekFrom::End(0))?);
    let movie_box = root.find_descendant(file, &[b"moov"])?;
    let movie_header = movie_box.find_descendant(file, &[b"mvhd"])?;
    let mut movie = Movie {
        duration_seconds: read_duration_seconds(file, &movie_header)?,
        has_video_track: false,
        is_fragmented: false,
        metadata_boxes: list_other_children(file, &root, &[b"ftyp", b"moov", b"mdat"])?,
    };
    for child in movie_box.read_children(file)? {
        match &child.box_type {
            b"mvhd" => {}
            b"mvex" => movie.is_fragmented = true,
            b"trak" => read_track(file, child, root.content.end, &mut movie)?,
            _ => movie.metadata_boxes.push(child),
        }
    }
    Ok(movie)
}

fn read_track(
    file: &mut (impl Read + Seek),
    track: Mp4Box,
    file_length: u64,
    movie: &mut Movie,
) -> io::Result<()> {
    let handler_type = track
        .find_descendant(file, &[b"mdia", b"hdlr"])?
        .read_bytes(file, 8)?;
    if !matches!(&handler_type, b"vide" | b"soun") {
        movie.metadata_boxes.push(track);
        return Ok(());
    }
    if read_last_chunk_offset(file, &track)? >= file_length {
        return Err(create_data_error(
            "the last chunk is past the end of the file",
        ));
    }
    let media_header = track.find_descendant(file, &[b"mdia", b"mdhd"])?;
    movie.duration_seconds = movie
        .duration_seconds
        .max(read_duration_seconds(file, &media_header)?);
    movie.has_video_track |= &handler_type == b"vide";
    movie.metadata_boxes.extend(list_other_children(
        file,
        &track,
        &[b"tkhd", b"edts", b"mdia"],
    )?);
    Ok(())
}

/// Reads an `mvhd` or `mdhd` box. Version 1 has 64-bit times.
fn read_duration_seconds(file: &mut (impl Read + Seek), header: &Mp4Box) -> io::Result<f64> {
    let (timescale, duration) = match header.read_bytes(file, 0)? {
        [1] => (
            header.read_bytes(file, 20)?,
            u64::from_be_bytes(header.read_bytes(file, 24)?),
        ),
        _ => (
            header.read_bytes(file, 12)?,
            u32::from_be_bytes(header.read_bytes(file, 16)?).into(),
        ),
    };
    match u32::from_be_bytes(timescale) {
        0 => Err(create_data_error("timescale is 0")),
        timescale => Ok(duration as f64 / f64::from(timescale)),
    }
}

/// Returns 0 for a track without chunks.
fn read_last_chunk_offset(file: &mut (impl Read + Seek), track: &Mp4Box) -> io::Result<u64> {
    let sample_table = track.find_descendant(file, &[b"mdia", b"minf", b"stbl"])?;
    let offset_table = sample_table
        .find_descendant(file, &[b"stco"])
        .or_else(|_| sample_table.find_descendant(file, &[b"co64"]))?;
    let entry_count = u32::from_be_bytes(offset_table.read_bytes(file, 4)?);
    let Some(last_index) = u64::from(entry_count).checked_sub(1) else {
        return Ok(0);
    };
    Ok(match &offset_table.box_type {
        b"co64" => u64::from_be_bytes(offset_table.read_bytes(file, 8 + 8 * last_index)?),
        _ => u32::from_be_bytes(offset_table.read_bytes(file, 8 + 4 * last_index)?).into(),
    })
}

fn list_other_children(
    file: &mut (impl Read + Seek),
    parent: &Mp4Box,
    excluded_types: &[&[u8; 4]],
) -> io::Result<Vec<Mp4Box>> {
    let mut children = parent.read_children(file)?;
    children.retain(|child| !excluded_types.contains(&&child.box_type));
    Ok(children)
}

fn convert_read_error(error: io::Error) -> ApiError {
    match error.kind() {
        io::ErrorKind::InvalidData | io::ErrorKind::UnexpectedEof => {
            ApiError::from(ErrorCode::VideoCorrupt).with_source(error)
        }
        _ => error.into(),
    }
}
