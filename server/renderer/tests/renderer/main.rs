//! Runs the real renderer on rooms and stones that the tests generate.

#![allow(
    clippy::unwrap_used,
    reason = "a fixture that fails should fail its test"
)]

mod analysis;
mod fixtures;
mod inputs;
mod rendering;
mod strokes;
