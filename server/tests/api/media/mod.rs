mod access;
mod cleanup;
mod images;
mod mp4_builder;
mod videos;
