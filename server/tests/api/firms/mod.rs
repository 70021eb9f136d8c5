mod directory;
mod editing;
mod registration;
