mod cities;
mod index;
mod matching;
mod tabs;
