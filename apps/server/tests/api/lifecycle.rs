//! Start-up, health, logging and shutdown.

use std::time::Duration;

use serde_json::json;
use tokio::process::Command;
use wiremock::Request;

use crate::support::client::PUSH_TOKEN;
use crate::support::gateway::{accept_messages, build_error_ticket};
use crate::support::{TestRelay, WAIT_TIMEOUT, build_command, start_with_device};

async fn read_startup_error(command: &mut Command) -> String {
    let output = tokio::time::timeout(WAIT_TIMEOUT, command.output());
    let output = output.await.expect("server did not exit").unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn missing_database_url_is_named() {
    let relay = TestRelay::start().await;
    let mut command = build_command(&relay.database, &relay.gateway);

    let error = read_startup_error(command.env_remove("DATABASE_URL")).await;

    assert!(error.contains("DATABASE_URL"), "{error}");
}

#[tokio::test]
async fn invalid_setting_is_named() {
    let relay = TestRelay::start().await;
    let missing_database_url = relay.database.url.replace("ringback_test", "missing");
    let gateway_url_with_path = format!("{}/push", relay.gateway.get_url());
    let gateway_url_with_query = format!("{}/?key", relay.gateway.get_url());
    let settings = [
        ("DATABASE_URL", "invalid"),
        ("DATABASE_URL", &missing_database_url),
        ("BIND_ADDRESS", "8080"),
        (
            "BIND_ADDRESS",
            relay.server.url.trim_start_matches("http://"),
        ),
        ("PUSH_GATEWAY_URL", &gateway_url_with_path),
        ("PUSH_GATEWAY_URL", &gateway_url_with_query),
        ("PUSH_ACCESS_TOKEN", "line\nbreak"),
        ("PUSH_ACCESS_TOKEN", ""),
        ("ALERT_BURST_LIMIT", "0"),
        ("ALERT_BURST_LIMIT", "4294967295"),
        ("REGISTRATIONS_PER_HOUR", "many"),
        ("TRUSTED_PROXIES", "proxy"),
        ("RUST_LOG", "sqlx=invalid"),
    ];

    for (variable, value) in settings {
        let mut command = build_command(&relay.database, &relay.gateway);
        let error = read_startup_error(command.env(variable, value)).await;

        assert!(error.contains(variable), "{variable}: {error}");
    }
}

#[tokio::test]
async fn startup_error_is_one_line() {
    let relay = TestRelay::start().await;
    let mut command = build_command(&relay.database, &relay.gateway);
    command.envs([("DATABASE_URL", "invalid"), ("RUST_BACKTRACE", "1")]);

    let error = read_startup_error(&mut command).await;

    assert_eq!(error.lines().count(), 1, "{error}");
}

#[tokio::test]
async fn health_returns_200_with_the_database() {
    let relay = TestRelay::start().await;

    assert_eq!(relay.api.get("/health").await.status, 200);
}

#[tokio::test]
async fn health_returns_503_without_the_database() {
    let relay = TestRelay::start().await;

    relay.database.begin_outage().await;

    assert_eq!(relay.api.get("/health").await.status, 503);
}

#[tokio::test]
async fn log_contains_no_personal_data_or_credentials() {
    let (mut relay, device) = start_with_device().await;
    let error_ticket = build_error_ticket("DeviceNotRegistered");
    relay.gateway.set_send_responder(error_ticket);
    relay.api.create_alert(&device).await;
    relay
        .api
        .post_alert(&device, json!({ "number": 12025550143_i64 }))
        .await;
    relay.api.list_alerts(&device).await;
    relay.gateway.wait_for_messages(1).await;

    let log = relay.server.terminate().await.log;

    assert!(log.contains("/alerts"), "requests are not logged: {log}");
    let personal_data = ["2025550143", "Maya", "Okafor"];
    let credentials = [PUSH_TOKEN, &device.pairing_code, &device.device_secret];
    for value in [personal_data, credentials].concat() {
        assert!(!log.contains(value), "log contains {value}: {log}");
    }
}

#[tokio::test]
async fn sigterm_waits_for_the_push_in_progress() {
    let (mut relay, device) = start_with_device().await;
    let accept_slowly =
        |request: &Request| accept_messages(request).set_delay(Duration::from_secs(2));
    relay.gateway.set_send_responder(accept_slowly);
    relay.api.create_alert(&device).await;
    relay.gateway.wait_for_messages(1).await;

    let exit = relay.server.terminate().await;

    assert!(exit.status.success());
    assert_eq!(relay.database.count_rows("push_tickets").await, 1);
}
