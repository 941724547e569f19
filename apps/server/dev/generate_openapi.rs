//! Rewrites `openapi.json` from the handlers.

use ringback_server::api::generate_openapi_json;

fn main() -> anyhow::Result<()> {
    let output_path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    Ok(std::fs::write(output_path, generate_openapi_json()?)?)
}
