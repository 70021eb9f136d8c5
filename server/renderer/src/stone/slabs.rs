//! A grid of slabs on the floor plane, each cut from its own part of the texture.

use glam::{BVec2, Mat2, Vec2, Vec3A};

use super::StoneTexture;
use crate::color::{compute_luminance, smoothstep};

const JOINT_WIDTH_METERS: f32 = 0.003;
/// The length of stone that a photo is assumed to show, unless a slab needs more.
const TEXTURE_LENGTH_METERS: f32 = 1.5;
/// The largest share of a texture side that one slab uses; the rest is room for offsets.
const MAX_SLAB_SHARE: f32 = 0.8;
/// The largest relative difference in brightness between a slab and the mean.
const TONE_VARIATION: f32 = 0.03;

pub struct SlabLayout {
    texture: StoneTexture,
    /// Maps a floor point to slab units, whose integers are the joints.
    floor_to_slab: Mat2,
    slab_texel_size: Vec2,
    /// In slab units.
    joint_width: Vec2,
    joint_color: Vec3A,
}

impl SlabLayout {
    /// At a `rotation` of 0 radians, the x of `slab_size` (metres) runs across the room.
    pub fn new(texture: StoneTexture, mut slab_size: Vec2, mut rotation: f32) -> Self {
        // A slab's long side is cut along the texture's long side.
        let texture_size = texture.size();
        if (slab_size.x >= slab_size.y) != (texture_size.x >= texture_size.y) {
            slab_size = Vec2::new(slab_size.y, slab_size.x);
            rotation += std::f32::consts::FRAC_PI_2;
        }
        let texels_per_meter = (texture_size.max_element() / TEXTURE_LENGTH_METERS)
            .min((texture_size * MAX_SLAB_SHARE / slab_size).min_element());
        Self {
            floor_to_slab: Mat2::from_diagonal(slab_size.recip()) * Mat2::from_angle(rotation),
            slab_texel_size: slab_size * texels_per_meter,
            joint_width: JOINT_WIDTH_METERS / slab_size,
            joint_color: choose_joint_color(texture.get_mean_color()),
            texture,
        }
    }

    /// The mean albedo over the parallelogram at `floor_point` spanned by `footprint`, in metres.
    pub fn sample_albedo(&self, floor_point: Vec2, footprint: [Vec2; 2]) -> Vec3A {
        // The half-slab offset keeps a joint from running straight under the camera.
        let position = self.floor_to_slab * floor_point + 0.5;
        let footprint = footprint.map(|axis| self.floor_to_slab * axis);
        let slab_index = position.floor();
        let within_slab = position - slab_index;

        let [random_x, random_y, random_tone, random_flips] = hash_slab_index(slab_index);
        let is_flipped = BVec2::new(random_flips & 1 != 0, random_flips & 2 != 0);
        let texel_scale = Vec2::select(is_flipped, -self.slab_texel_size, self.slab_texel_size);
        let offset_fraction = Vec2::new(random_x.into(), random_y.into()) / 255.0;
        let slab_center = self.slab_texel_size / 2.0
            + (self.texture.size() - self.slab_texel_size) * offset_fraction;
        let stone_color = self.texture.sample_footprint(
            slab_center + (within_slab - 0.5) * texel_scale,
            footprint.map(|axis| axis * texel_scale),
        );
        let tone = 1.0 + TONE_VARIATION * (f32::from(random_tone) / 127.5 - 1.0);
        let joint_coverage = self.measure_joint_coverage(within_slab, footprint);
        (stone_color * tone).lerp(self.joint_color, joint_coverage)
    }

    /// The share of the footprint that is joint. The tent filter keeps thin joints unbroken.
    fn measure_joint_coverage(&self, within_slab: Vec2, footprint: [Vec2; 2]) -> f32 {
        let filter_radius = (footprint[0].abs() + footprint[1].abs()).max(self.joint_width);
        let joint_distance = within_slab.min(1.0 - within_slab);
        let tent = (1.0 - joint_distance / filter_radius).max(Vec2::ZERO);
        let coverage = tent * self.joint_width / filter_radius;
        coverage.max_element()
    }
}

/// Grout is matched to the stone: darker than light stone, and lighter than dark stone.
fn choose_joint_color(stone_color: Vec3A) -> Vec3A {
    let lightness = smoothstep(0.04, 0.14, compute_luminance(stone_color));
    (stone_color + 0.09).lerp(stone_color * 0.3, lightness)
}

/// Four reproducible pseudo-random bytes, from MurmurHash3's finaliser.
fn hash_slab_index(slab_index: Vec2) -> [u8; 4] {
    let index = slab_index.as_ivec2().as_uvec2();
    let mut hash = index.x.wrapping_mul(0x9e37_79b1) ^ index.y.wrapping_mul(0x7feb_352d);
    hash = (hash ^ (hash >> 16)).wrapping_mul(0x85eb_ca6b);
    hash = (hash ^ (hash >> 13)).wrapping_mul(0xc2b2_ae35);
    (hash ^ (hash >> 16)).to_le_bytes()
}
