//! The box structure of an MP4 file (ISO/IEC 14496-12), read without loading any box's content.

use std::io::{self, Read, Seek, SeekFrom, Write};
use std::ops::Range;

/// A real file has a few children per box; the limit bounds the work on a crafted one.
const MAX_CHILD_COUNT: usize = 256;

#[derive(Debug, Clone)]
pub struct Mp4Box {
    pub box_type: [u8; 4],
    start: u64,
    pub content: Range<u64>,
}

impl Mp4Box {
    /// Returns a box whose children are the top-level boxes of the file.
    pub fn create_root(file_length: u64) -> Self {
        Self {
            box_type: *b"root",
            start: 0,
            content: 0..file_length,
        }
    }

    /// Fails with `InvalidData` or `UnexpectedEof` when a child overruns this box.
    pub fn read_children(&self, file: &mut (impl Read + Seek)) -> io::Result<Vec<Self>> {
        let mut children = Vec::new();
        let mut start = self.content.start;
        // Fewer bytes than a header are padding.
        while self.content.end - start >= 8 {
            if children.len() == MAX_CHILD_COUNT {
                return Err(create_data_error("a box has too many children"));
            }
            let child = Self::read_header(file, start, self.content.end)?;
            start = child.content.end;
            children.push(child);
        }
        Ok(children)
    }

    /// Follows `path`, a list of box types, from this box downwards.
    pub fn find_descendant(
        &self,
        file: &mut (impl Read + Seek),
        path: &[&[u8; 4]],
    ) -> io::Result<Self> {
        path.iter().try_fold(self.clone(), |parent, box_type| {
            let mut children = parent.read_children(file)?.into_iter();
            children
                .find(|child| child.box_type == **box_type)
                .ok_or_else(|| {
                    create_data_error(format!("box {} is missing", box_type.escape_ascii()))
                })
        })
    }

    /// Reads `N` bytes at `offset` in the content.
    pub fn read_bytes<const N: usize>(
        &self,
        file: &mut (impl Read + Seek),
        offset: u64,
    ) -> io::Result<[u8; N]> {
        if self.content.start + offset + N as u64 > self.content.end {
            return Err(create_data_error(format!(
                "offset {offset} is outside its box"
            )));
        }
        file.seek(SeekFrom::Start(self.content.start + offset))?;
        read_array(file)
    }

    /// Overwrites this box with a zeroed `free` box of the same size, so that no offset changes.
    pub fn erase(&self, file: &mut (impl Write + Seek)) -> io::Result<()> {
        file.seek(SeekFrom::Start(self.start + 4))?;
        file.write_all(b"free")?;
        file.seek(SeekFrom::Start(self.content.start))?;
        io::copy(
            &mut io::repeat(0).take(self.content.end - self.content.start),
            file,
        )?;
        Ok(())
    }

    fn read_header(file: &mut (impl Read + Seek), start: u64, parent_end: u64) -> io::Result<Self> {
        file.seek(SeekFrom::Start(start))?;
        let compact_size = u32::from_be_bytes(read_array(file)?);
        let box_type = read_array(file)?;
        let (header_size, size) = match compact_size {
            0 => (8, parent_end - start),
            1 => (16, u64::from_be_bytes(read_array(file)?)),
            size => (8, u64::from(size)),
        };
        if size < header_size || size > parent_end - start {
            return Err(create_data_error(format!(
                "the box at {start} has invalid size {size}"
            )));
        }
        Ok(Self {
            box_type,
            start,
            content: start + header_size..start + size,
        })
    }
}

pub fn create_data_error(message: impl Into<String>) -> io::Error {
    io::Error::new(io::ErrorKind::InvalidData, message.into())
}

fn read_array<const N: usize>(file: &mut impl Read) -> io::Result<[u8; N]> {
    let mut bytes = [0; N];
    file.read_exact(&mut bytes)?;
    Ok(bytes)
}
