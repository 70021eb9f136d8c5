//! Moves the model's coarse boundary onto the edges of the photo.

use std::ops::Range;

use glam::{Vec2, Vec3A};
use image::RgbImage;
use rayon::prelude::*;

use crate::color::{compute_similarity, convert_to_luma_chroma, smoothstep};
use crate::grid::Grid;

/// Rows are refined only between the first and last cell whose log-odds are within this.
const CERTAIN_LOG_ODDS: f32 = 5.0;
const ITERATION_COUNT: usize = 4;
/// The log-odds added by a unanimous vote of the similar cells.
const VOTE_WEIGHT: f32 = 7.0;
const COLOR_SIGMA: f32 = 0.045;
/// The voting cells: their number, and the largest distance in cells.
const TAP_COUNT: usize = 64;
const TAP_RADIUS: f32 = 32.0;

fn sigmoid(log_odds: f32) -> f32 {
    1.0 / (1.0 + (-log_odds).exp())
}

/// Mean-field inference in a conditional random field: each uncertain cell moves towards the
/// label of the nearby cells that resemble it. Returns the floor probability.
pub fn refine_prediction(log_odds: &Grid<f32>, colors: &Grid<Vec3A>) -> Grid<f32> {
    let channels = [0, 1, 2].map(|channel| colors.map(|color| color[channel] / COLOR_SIGMA));
    let offsets = list_tap_offsets();
    let mut probability = log_odds.map(sigmoid);
    for _ in 0..ITERATION_COUNT {
        let previous = probability.clone();
        let rows = probability.values.par_chunks_mut(log_odds.width);
        rows.zip(log_odds.values.par_chunks(log_odds.width))
            .enumerate()
            .for_each(|(y, (row, priors))| {
                let is_uncertain = |prior: &f32| prior.abs() < CERTAIN_LOG_ODDS;
                let (Some(first), Some(last)) = (
                    priors.iter().position(is_uncertain),
                    priors.iter().rposition(is_uncertain),
                ) else {
                    return;
                };
                let means =
                    average_similar_cells(&previous, &channels, &offsets, y, first..last + 1);
                for (x, mean) in (first..).zip(means) {
                    row[x] = sigmoid(priors[x] + VOTE_WEIGHT * (2.0 * mean - 1.0));
                }
            });
    }
    probability
}

/// Offsets on a golden-angle spiral, dense at the centre and sparse at the rim.
fn list_tap_offsets() -> Vec<(isize, isize)> {
    const GOLDEN_ANGLE: f32 = 2.399_963;
    let compute_offset = |index: usize| {
        let radius = 1.0 + TAP_RADIUS * (index as f32 / TAP_COUNT as f32).powf(1.5);
        let offset = (Vec2::from_angle(index as f32 * GOLDEN_ANGLE) * radius).round();
        (offset.x as isize, offset.y as isize)
    };
    (0..TAP_COUNT).map(compute_offset).collect()
}

/// A joint bilateral filter of `values` over the `columns` of row `y`. The colour channels are
/// separate and in units of sigma, so that the inner loop compiles to vector instructions.
fn average_similar_cells(
    values: &Grid<f32>,
    channels: &[Grid<f32>; 3],
    offsets: &[(isize, isize)],
    y: usize,
    columns: Range<usize>,
) -> Vec<f32> {
    const CENTER_WEIGHT: f32 = 0.05;
    let width = values.width;
    let mut sums: Vec<f32> = (0..width)
        .map(|x| CENTER_WEIGHT * values.get(x, y))
        .collect();
    let mut totals = vec![CENTER_WEIGHT; width];
    for &(offset_x, offset_y) in offsets {
        let start = columns.start.max(0usize.saturating_add_signed(-offset_x));
        let end = columns.end.min(width.saturating_add_signed(-offset_x));
        let tap_y = y.wrapping_add_signed(offset_y);
        if start >= end || tap_y >= values.height {
            continue;
        }
        let count = end - start;
        let tap_start = tap_y * width + start.wrapping_add_signed(offset_x);
        let [luma, blue, red] = channels;
        let centers = [
            &luma.values[y * width + start..][..count],
            &blue.values[y * width + start..][..count],
            &red.values[y * width + start..][..count],
        ];
        let taps = [
            &luma.values[tap_start..][..count],
            &blue.values[tap_start..][..count],
            &red.values[tap_start..][..count],
        ];
        let tap_values = &values.values[tap_start..][..count];
        let (sums, totals) = (&mut sums[start..][..count], &mut totals[start..][..count]);
        for index in 0..count {
            let compute_difference =
                |channel: usize| (centers[channel][index] - taps[channel][index]).powi(2);
            let falloff =
                1.0 + compute_difference(0) + compute_difference(1) + compute_difference(2);
            let weight = 1.0 / (falloff * falloff);
            sums[index] += weight * tap_values[index];
            totals[index] += weight;
        }
    }
    columns.map(|x| sums[x] / totals[x]).collect()
}

/// Joint bilateral upsampling of `probability` to antialiased coverage at the size of `room`.
pub fn upsample_mask(probability: &Grid<f32>, colors: &Grid<Vec3A>, room: &RgbImage) -> Grid<f32> {
    const RADIUS: isize = 2;
    const SIGMA: f32 = 0.08;
    let smoothed = probability.blur(1);
    let room_size = Vec2::new(room.width() as f32, room.height() as f32);
    Grid::from_fn(room.width() as usize, room.height() as usize, |x, y| {
        let position = (Vec2::new(x as f32, y as f32) + 0.5) / room_size;
        let spatial_mean = smoothed.sample(position);
        if !(0.03..0.97).contains(&spatial_mean) {
            return f32::from(spatial_mean > 0.5);
        }
        let color = convert_to_luma_chroma(*room.get_pixel(x as u32, y as u32));
        let (cell_x, cell_y) = (position * probability.size()).as_usizevec2().into();
        let (mut sum, mut total_weight) = (0.0, 0.0);
        for offset_y in -RADIUS..=RADIUS {
            for offset_x in -RADIUS..=RADIUS {
                let tap_color = colors.get_offset(cell_x, cell_y, offset_x, offset_y);
                let weight = compute_similarity(color, tap_color, SIGMA);
                sum += weight * probability.get_offset(cell_x, cell_y, offset_x, offset_y);
                total_weight += weight;
            }
        }
        // The threshold is below 0.5 so that pixels tinted by the old floor are covered too.
        smoothstep(0.25, 0.55, (spatial_mean + sum / total_weight) / 2.0)
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn thin_leg_that_the_model_blurred_away_is_recovered() {
        let is_furniture = |x: usize, y: usize| y < 20 || (y < 40 && (30..33).contains(&x));
        let colors = Grid::from_fn(64, 64, |x, y| {
            Vec3A::X * if is_furniture(x, y) { 0.1 } else { 0.7 }
        });
        let log_odds = Grid::from_fn(64, 64, |_, y| if y < 20 { -6.0 } else { 1.0 });

        let probability = refine_prediction(&log_odds, &colors);

        assert!(probability.get(31, 26) < 0.5);
        assert!(probability.get(34, 26) > 0.5);
    }
}
