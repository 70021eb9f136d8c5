//! Finds the floor in a room photo and renders stone slabs on it.
