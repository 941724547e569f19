use ringback_server::api::generate_openapi_json;

#[test]
fn committed_document_matches_the_handlers() {
    assert!(
        include_str!("../../openapi.json") == generate_openapi_json().unwrap(),
        "openapi.json is stale: run `cargo run --example generate-openapi`"
    );
}
