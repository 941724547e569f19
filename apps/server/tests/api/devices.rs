use reqwest::Method;
use serde_json::json;

use crate::support::client::send_request;
use crate::support::{TestRelay, start_with_device};

async fn assert_unauthorized(relay: &TestRelay, bearer_token: &str) {
    let endpoints = [
        (Method::GET, "/alerts"),
        (Method::POST, "/alerts/acknowledgements"),
        (Method::POST, "/alerts/handled"),
        (Method::PUT, "/device/push-token"),
        (Method::POST, "/device/pairing-code"),
        (Method::DELETE, "/device"),
    ];
    let body = json!({ "ids": [], "pushToken": null });
    for (method, path) in endpoints {
        let request = relay.api.build_request(method, path).json(&body);
        let response = send_request(request.bearer_auth(bearer_token)).await;
        assert_eq!(response.status, 401, "{path}");
    }
}

#[tokio::test]
async fn credentials_are_stored_as_sha256_hashes() {
    let (relay, device) = start_with_device().await;

    let matching_devices = format!(
        "devices WHERE secret_hash = sha256('{}') AND pairing_code_hash = sha256('{}')",
        device.device_secret, device.pairing_code
    );
    assert_eq!(relay.database.count_rows(&matching_devices).await, 1);
}

#[tokio::test]
async fn missing_bearer_token_returns_401() {
    let relay = TestRelay::start().await;

    let response = relay.api.get("/alerts").await;

    assert_eq!(response.expect_status(401)["code"], "unauthorized");
}

#[tokio::test]
async fn pairing_code_is_not_a_bearer_token() {
    let (relay, device) = start_with_device().await;

    assert_unauthorized(&relay, &device.pairing_code).await;
}

#[tokio::test]
async fn rotation_revokes_the_previous_pairing_code() {
    let (relay, device) = start_with_device().await;

    relay.api.rotate_pairing_code(&device).await;

    assert_eq!(relay.api.post_alert(&device, json!({})).await.status, 404);
}

#[tokio::test]
async fn new_pairing_code_reaches_the_same_device() {
    let (relay, device) = start_with_device().await;
    let first_id = relay.api.create_alert(&device).await;

    let rotated_device = relay.api.rotate_pairing_code(&device).await;
    let second_id = relay.api.create_alert(&rotated_device).await;

    assert_eq!(
        relay.api.list_alert_ids(&device).await,
        [first_id, second_id]
    );
}

#[tokio::test]
async fn deletion_revokes_the_pairing_code() {
    let (relay, device) = start_with_device().await;

    relay.api.delete_device(&device).await;

    assert_eq!(relay.api.post_alert(&device, json!({})).await.status, 404);
}

#[tokio::test]
async fn deletion_revokes_the_device_secret() {
    let (relay, device) = start_with_device().await;

    relay.api.delete_device(&device).await;

    assert_unauthorized(&relay, &device.device_secret).await;
}

#[tokio::test]
async fn deletion_removes_only_that_devices_alerts() {
    let (relay, device) = start_with_device().await;
    relay.api.create_alert(&device).await;
    let other_device = relay.api.register_device(None).await;
    let other_id = relay.api.create_alert(&other_device).await;

    relay.api.delete_device(&device).await;

    assert_eq!(relay.database.count_rows("alerts").await, 1);
    assert_eq!(relay.api.list_alert_ids(&other_device).await, [other_id]);
}
