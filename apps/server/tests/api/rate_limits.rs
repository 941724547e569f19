use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use crate::support::TestRelay;
use crate::support::client::{Device, send_request};

async fn start_with_alert_quota_of_one() -> (TestRelay, Device) {
    let relay = TestRelay::start_with_environment(&[("ALERT_BURST_LIMIT", "1")]).await;
    let device = relay.api.register_device(None).await;
    (relay, device)
}

/// Registers once per `X-Forwarded-For` value, at a limit of one registration an hour, and returns
/// the response statuses.
async fn register_via_proxy(trusted_proxies: &str, header_values: &[&str]) -> Vec<u16> {
    let environment = [
        ("REGISTRATIONS_PER_HOUR", "1"),
        ("TRUSTED_PROXIES", trusted_proxies),
    ];
    let relay = TestRelay::start_with_environment(&environment).await;
    let body = json!({ "pushToken": null });
    let mut statuses = Vec::new();
    for &value in header_values {
        let request = relay.api.build_request(Method::POST, "/devices");
        let response = send_request(request.header("X-Forwarded-For", value).json(&body)).await;
        statuses.push(response.status);
    }
    statuses
}

#[tokio::test]
async fn alert_above_the_burst_limit_returns_429_with_retry_after() {
    let (relay, device) = start_with_alert_quota_of_one().await;

    let responses = join_all((0..10).map(|_| relay.api.post_alert(&device, json!({})))).await;

    let rejection = responses.iter().find(|response| response.status == 429);
    let retry_after = &rejection.expect("no request got a 429").headers["Retry-After"];
    assert!(retry_after.to_str().unwrap().parse::<u64>().unwrap() > 0);
}

#[tokio::test]
async fn each_pairing_code_has_its_own_alert_quota() {
    let (relay, device) = start_with_alert_quota_of_one().await;
    let other_device = relay.api.register_device(None).await;

    relay.api.create_alert(&other_device).await;

    assert_eq!(relay.api.post_alert(&device, json!({})).await.status, 202);
}

#[tokio::test]
async fn status_request_does_not_consume_the_alert_quota() {
    let (relay, device) = start_with_alert_quota_of_one().await;

    relay.api.request_statuses(&device, &[]).await;

    assert_eq!(relay.api.post_alert(&device, json!({})).await.status, 202);
}

#[tokio::test]
async fn forwarded_address_from_an_untrusted_peer_is_ignored() {
    let statuses = register_via_proxy("10.0.0.0/8", &["192.0.2.1", "192.0.2.2"]).await;

    assert_eq!(statuses, [201, 429]);
}

#[tokio::test]
async fn each_client_of_a_trusted_proxy_has_its_own_registration_quota() {
    let statuses =
        register_via_proxy("127.0.0.1/32", &["192.0.2.1", "192.0.2.2", "192.0.2.1"]).await;

    assert_eq!(statuses, [201, 201, 429]);
}

#[tokio::test]
async fn client_supplied_forwarded_entries_are_ignored() {
    let header_values = ["198.51.100.1, 192.0.2.1", "198.51.100.2, 192.0.2.1"];

    assert_eq!(
        register_via_proxy("127.0.0.1/32", &header_values).await,
        [201, 429]
    );
}

#[tokio::test]
async fn chained_trusted_proxies_are_skipped() {
    let header_values = ["192.0.2.1, 10.0.0.1", "192.0.2.2, 10.0.0.1"];

    assert_eq!(
        register_via_proxy("127.0.0.1/32,10.0.0.0/8", &header_values).await,
        [201, 201]
    );
}

#[tokio::test]
async fn ipv6_clients_are_limited_per_64_bit_prefix() {
    let header_values = ["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"];

    assert_eq!(
        register_via_proxy("127.0.0.1/32", &header_values).await,
        [201, 429, 201]
    );
}
