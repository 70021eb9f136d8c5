//! Connected-component clean-up of the floor probability.

use crate::grid::Grid;

/// The smallest patch of floor and the smallest hole in it, as shares of the image.
const MIN_FLOOR_FRACTION: f32 = 0.0003;
const MIN_HOLE_FRACTION: f32 = 0.001;

/// Removes specks of floor and fills pinholes in it.
pub fn remove_small_regions(probability: &mut Grid<f32>) {
    let cell_count = probability.values.len();
    let is_floor = probability.map(|value| value > 0.5);
    let mut is_visited = vec![false; cell_count];
    for start in 0..cell_count {
        if is_visited[start] {
            continue;
        }
        let region = collect_region(&is_floor, start, &mut is_visited);
        let (min_fraction, replacement) = if is_floor.values[start] {
            (MIN_FLOOR_FRACTION, 0.0)
        } else {
            (MIN_HOLE_FRACTION, 1.0)
        };
        if (region.len() as f32) < min_fraction * cell_count as f32 {
            for index in region {
                probability.values[index] = replacement;
            }
        }
    }
}

/// Flood-fills the cells that have the label of `start`, and marks them in `is_visited`.
fn collect_region(labels: &Grid<bool>, start: usize, is_visited: &mut [bool]) -> Vec<usize> {
    let mut region = vec![start];
    is_visited[start] = true;
    let mut cursor = 0;
    while let Some(&index) = region.get(cursor) {
        cursor += 1;
        for neighbor in labels.list_neighbors(index) {
            if !is_visited[neighbor] && labels.values[neighbor] == labels.values[start] {
                is_visited[neighbor] = true;
                region.push(neighbor);
            }
        }
    }
    region
}
