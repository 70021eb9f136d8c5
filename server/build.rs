fn main() {
    // `sqlx::migrate!` embeds the directory, and Cargo does not track it by itself.
    println!("cargo:rerun-if-changed=migrations");
}
