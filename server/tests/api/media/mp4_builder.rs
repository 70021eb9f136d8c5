//! Builds MP4 files that have a valid structure and no playable content.

pub const LOCATION: &[u8] = b"+26.9124+075.7873/";
pub const MEDIA_DATA: &[u8] = &[0xAB; 1000];

pub struct Mp4Builder {
    pub movie_duration: u32,
    pub track_duration: u32,
    pub timescale: u32,
    pub handler_type: &'static [u8; 4],
}

impl Default for Mp4Builder {
    fn default() -> Self {
        Self {
            movie_duration: 60_000,
            track_duration: 60_000,
            timescale: 1000,
            handler_type: b"vide",
        }
    }
}

impl Mp4Builder {
    /// Returns a file that ends in [`MEDIA_DATA`] and has [`LOCATION`] wherever phones write one.
    pub fn build(&self) -> Vec<u8> {
        let data_offset = self.build_headers(0).len() + 8;
        [
            self.build_headers(data_offset as u32),
            build_box(b"mdat", &[MEDIA_DATA]),
        ]
        .concat()
    }

    fn build_headers(&self, data_offset: u32) -> Vec<u8> {
        let user_data = build_box(b"udta", &[&build_box(b"\xA9xyz", &[LOCATION])]);
        let chunk_offsets = build_box(b"stco", &[&encode_integers(&[0, 1, data_offset])]);
        let media = build_box(
            b"mdia",
            &[
                &self.build_duration_box(b"mdhd", self.track_duration),
                &build_box(b"hdlr", &[&[0; 8], self.handler_type]),
                &build_box(b"minf", &[&build_box(b"stbl", &[&chunk_offsets])]),
            ],
        );
        let movie = build_box(
            b"moov",
            &[
                &self.build_duration_box(b"mvhd", self.movie_duration),
                &build_box(b"trak", &[&media, &user_data]),
                &user_data,
                &build_box(b"meta", &[LOCATION]),
            ],
        );
        [
            build_box(b"ftyp", &[b"isom\0\0\0\0isom"]),
            build_box(b"uuid", &[LOCATION]),
            movie,
        ]
        .concat()
    }

    fn build_duration_box(&self, box_type: &[u8; 4], duration: u32) -> Vec<u8> {
        build_box(
            box_type,
            &[&encode_integers(&[0, 0, 0, self.timescale, duration])],
        )
    }
}

fn build_box(box_type: &[u8; 4], parts: &[&[u8]]) -> Vec<u8> {
    let content = parts.concat();
    [
        &(content.len() as u32 + 8).to_be_bytes()[..],
        box_type,
        &content,
    ]
    .concat()
}

fn encode_integers(integers: &[u32]) -> Vec<u8> {
    integers
        .iter()
        .flat_map(|integer| integer.to_be_bytes())
        .collect()
}
