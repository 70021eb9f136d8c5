//! Colour spaces and scalar transfer curves.

use std::sync::LazyLock;

use glam::Vec3A;
use image::Rgb;

const ENCODE_TABLE_SIZE: usize = 8192;

static DECODE_TABLE: LazyLock<[f32; 256]> = LazyLock::new(|| {
    std::array::from_fn(|index| match index as f32 / 255.0 {
        value if value <= 0.04045 => value / 12.92,
        value => ((value + 0.055) / 1.055).powf(2.4),
    })
});

static ENCODE_TABLE: LazyLock<[u8; ENCODE_TABLE_SIZE]> = LazyLock::new(|| {
    std::array::from_fn(|index| {
        let encoded = match index as f32 / (ENCODE_TABLE_SIZE - 1) as f32 {
            value if value <= 0.003_130_8 => value * 12.92,
            value => 1.055 * value.powf(1.0 / 2.4) - 0.055,
        };
        (encoded * 255.0).round() as u8
    })
});

/// Converts an sRGB pixel to linear light.
pub fn decode_srgb(pixel: Rgb<u8>) -> Vec3A {
    Vec3A::from(pixel.0.map(|channel| DECODE_TABLE[usize::from(channel)]))
}

/// Converts linear light to an sRGB pixel, clipping to the displayable range.
pub fn encode_srgb(color: Vec3A) -> Rgb<u8> {
    let indices = color.clamp(Vec3A::ZERO, Vec3A::ONE) * (ENCODE_TABLE_SIZE - 1) as f32 + 0.5;
    Rgb(indices.to_array().map(|index| ENCODE_TABLE[index as usize]))
}

pub fn compute_luminance(color: Vec3A) -> f32 {
    color.dot(Vec3A::new(0.2126, 0.7152, 0.0722))
}

/// Converts an sRGB pixel to luma and two chroma differences. Chroma is weighted above luma,
/// because a shadow changes luma whereas another material usually changes both.
pub fn convert_to_luma_chroma(pixel: Rgb<u8>) -> Vec3A {
    const CHROMA_WEIGHT: f32 = 1.6;
    let [red, green, blue] = pixel.0.map(|channel| f32::from(channel) / 255.0);
    let luma = 0.299 * red + 0.587 * green + 0.114 * blue;
    Vec3A::new(
        luma,
        (blue - luma) * CHROMA_WEIGHT,
        (red - luma) * CHROMA_WEIGHT,
    )
}

/// A heavy-tailed bell curve: 1 for equal colours and 0.25 at a distance of `sigma`.
pub fn compute_similarity(first: Vec3A, second: Vec3A, sigma: f32) -> f32 {
    let falloff = 1.0 + first.distance_squared(second) / (sigma * sigma);
    1.0 / (falloff * falloff)
}

pub fn smoothstep(low: f32, high: f32, value: f32) -> f32 {
    let fraction = ((value - low) / (high - low)).clamp(0.0, 1.0);
    fraction * fraction * (3.0 - 2.0 * fraction)
}

/// The value below which `fraction` of `values` lie, or `None` if there are no values.
pub fn find_quantile(values: &mut [f32], fraction: f32) -> Option<f32> {
    let index = (values.len().checked_sub(1)? as f32 * fraction) as usize;
    Some(*values.select_nth_unstable_by(index, f32::total_cmp).1)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn srgb_round_trip_preserves_every_level() {
        for level in 0..=255 {
            let pixel = Rgb([level; 3]);
            assert_eq!(encode_srgb(decode_srgb(pixel)), pixel);
        }
    }
}
