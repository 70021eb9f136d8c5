mod access;
mod catalogue;
mod writes;
