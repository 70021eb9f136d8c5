//! A two-dimensional array with the sampling and filtering that the pipeline shares.

use std::ops::{Add, Mul, Sub};

use glam::Vec2;
use image::{GrayImage, ImageBuffer, Luma, Pixel};
use rayon::prelude::*;

/// Row-major values. Never empty.
#[derive(Clone)]
pub struct Grid<T> {
    pub width: usize,
    pub height: usize,
    pub values: Vec<T>,
}

/// A value that can be interpolated: a scalar or a colour.
pub trait Linear:
    Copy + Default + Send + Sync + Add<Output = Self> + Sub<Output = Self> + Mul<f32, Output = Self>
{
}
impl Linear for f32 {}
impl Linear for glam::Vec3A {}

impl<T: Copy + Default + Send + Sync> Grid<T> {
    pub fn from_fn(width: usize, height: usize, value: impl Fn(usize, usize) -> T + Sync) -> Self {
        let mut values = vec![T::default(); width * height];
        let rows = values.par_chunks_mut(width).enumerate();
        rows.for_each(|(y, row)| {
            for (x, cell) in row.iter_mut().enumerate() {
                *cell = value(x, y);
            }
        });
        Self {
            width,
            height,
            values,
        }
    }

    pub fn from_image<P: Pixel<Subpixel = u8> + Sync>(
        image: &ImageBuffer<P, Vec<u8>>,
        convert: impl Fn(P) -> T + Sync,
    ) -> Self {
        Self::from_fn(image.width() as usize, image.height() as usize, |x, y| {
            convert(*image.get_pixel(x as u32, y as u32))
        })
    }

    pub fn to_image<P: Pixel<Subpixel = u8>>(
        &self,
        convert: impl Fn(T) -> P,
    ) -> ImageBuffer<P, Vec<u8>> {
        ImageBuffer::from_fn(self.width as u32, self.height as u32, |x, y| {
            convert(self.get(x as usize, y as usize))
        })
    }

    pub fn get(&self, x: usize, y: usize) -> T {
        self.values[y * self.width + x]
    }

    /// The value at an offset from (`x`, `y`); the border repeats outwards.
    pub fn get_offset(&self, x: usize, y: usize, offset_x: isize, offset_y: isize) -> T {
        self.get(
            x.saturating_add_signed(offset_x).min(self.width - 1),
            y.saturating_add_signed(offset_y).min(self.height - 1),
        )
    }

    /// The value of the cell that contains the normalised `position`.
    pub fn get_nearest(&self, position: Vec2) -> T {
        let cell = position * self.size();
        self.get_offset(cell.x as usize, cell.y as usize, 0, 0)
    }

    pub fn size(&self) -> Vec2 {
        Vec2::new(self.width as f32, self.height as f32)
    }

    /// The centre of cell (`x`, `y`) in normalised coordinates, 0 to 1 on each axis.
    pub fn normalize_position(&self, x: usize, y: usize) -> Vec2 {
        (Vec2::new(x as f32, y as f32) + 0.5) / self.size()
    }

    /// The indices of the up to four cells that share an edge with `index`.
    pub fn list_neighbors(&self, index: usize) -> impl Iterator<Item = usize> + use<T> {
        let (x, y) = (index % self.width, index / self.width);
        [
            (x > 0).then(|| index - 1),
            (x + 1 < self.width).then(|| index + 1),
            (y > 0).then(|| index - self.width),
            (y + 1 < self.height).then(|| index + self.width),
        ]
        .into_iter()
        .flatten()
    }

    pub fn map<U: Copy + Default + Send + Sync>(&self, convert: impl Fn(T) -> U + Sync) -> Grid<U> {
        self.map_cells(|_, _, value| convert(value))
    }

    /// Like `map`, but `convert` also receives the cell's x and y.
    pub fn map_cells<U: Copy + Default + Send + Sync>(
        &self,
        convert: impl Fn(usize, usize, T) -> U + Sync,
    ) -> Grid<U> {
        Grid::from_fn(self.width, self.height, |x, y| {
            convert(x, y, self.get(x, y))
        })
    }
}

impl<T: Linear> Grid<T> {
    /// Bilinear sample at a normalised `position`; the border repeats outwards.
    pub fn sample(&self, position: Vec2) -> T {
        let size = self.size();
        let cell = (position * size - 0.5).max(Vec2::ZERO).min(size - 1.0);
        let (left, top) = (cell.x as u32 as usize, cell.y as u32 as usize);
        let (right, bottom) = (
            (left + 1).min(self.width - 1),
            (top + 1).min(self.height - 1),
        );
        let mix = |from: T, to: T, fraction: f32| from + (to - from) * fraction;
        let fraction_x = cell.x - left as f32;
        mix(
            mix(self.get(left, top), self.get(right, top), fraction_x),
            mix(self.get(left, bottom), self.get(right, bottom), fraction_x),
            cell.y - top as f32,
        )
    }

    /// Bilinear resize. It aliases when it shrinks by more than a factor of two.
    pub fn resample(&self, width: usize, height: usize) -> Self {
        let size = Vec2::new(width as f32, height as f32);
        Self::from_fn(width, height, |x, y| {
            self.sample((Vec2::new(x as f32, y as f32) + 0.5) / size)
        })
    }

    pub fn halve_size(&self) -> Self {
        self.resample(self.width.div_ceil(2), self.height.div_ceil(2))
    }

    /// Two box filters of `radius` cells on each axis, which approximate a Gaussian.
    pub fn blur(&self, radius: usize) -> Self {
        let blur_rows = |grid: &Self| grid.average_rows(radius).average_rows(radius).transpose();
        blur_rows(&blur_rows(self))
    }

    /// Normalised convolution: cells contribute in proportion to `weights`.
    pub fn blur_weighted(&self, weights: &Grid<f32>, radius: usize) -> Self {
        const MIN_WEIGHT: f32 = 1e-4;
        let weights = weights.map(|weight| weight.max(MIN_WEIGHT));
        let totals = weights.blur(radius);
        self.map_cells(|x, y, value| value * weights.get(x, y))
            .blur(radius)
            .map_cells(|x, y, sum| sum * totals.get(x, y).max(MIN_WEIGHT).recip())
    }

    fn transpose(&self) -> Self {
        Self::from_fn(self.height, self.width, |x, y| self.get(y, x))
    }

    fn average_rows(&self, radius: usize) -> Self {
        let mut averaged = self.clone();
        let rows = averaged.values.par_chunks_mut(self.width);
        rows.zip(self.values.par_chunks(self.width))
            .for_each(|(target, source)| {
                let (mut sum, mut start, mut end) = (T::default(), 0, 0);
                for (x, cell) in target.iter_mut().enumerate() {
                    while end < source.len().min(x + radius + 1) {
                        sum = sum + source[end];
                        end += 1;
                    }
                    if x > radius {
                        sum = sum - source[start];
                        start += 1;
                    }
                    *cell = sum * ((end - start) as f32).recip();
                }
            });
        averaged
    }
}

impl Grid<f32> {
    /// Maps the levels 0 to 255 to the values 0 to 1.
    pub fn from_gray_image(image: &GrayImage) -> Self {
        Self::from_image(image, |Luma([level])| f32::from(level) / 255.0)
    }

    pub fn to_gray_image(&self) -> GrayImage {
        self.to_image(|value| Luma([(value * 255.0 + 0.5) as u8]))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn sample_interpolates_between_cell_centers() {
        let grid = Grid::from_fn(2, 1, |x, _| x as f32);
        assert_eq!(grid.sample(Vec2::new(0.5, 0.5)), 0.5);
    }

    #[test]
    fn blur_preserves_a_constant_when_radius_exceeds_size() {
        let blurred = Grid::from_fn(3, 2, |_, _| 0.5).blur(10);
        assert!(
            blurred
                .values
                .iter()
                .all(|value| (value - 0.5).abs() < 1e-6)
        );
    }
}
