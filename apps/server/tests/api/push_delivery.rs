use std::time::Duration;

use serde_json::json;
use wiremock::{Request, ResponseTemplate};

use crate::support::client::{Device, OTHER_PUSH_TOKEN, PUSH_TOKEN};
use crate::support::database::QUEUED_PUSHES;
use crate::support::gateway::{accept_messages, build_error_ticket, build_success, parse_messages};
use crate::support::{TestRelay, start_with_frozen_clock};

/// Creates an alert whose first push attempt gets `response`, and returns its id.
async fn attempt_push(relay: &TestRelay, device: &Device, response: ResponseTemplate) -> String {
    relay.gateway.set_send_responder(response);
    let message_count = relay.gateway.list_messages().await.len();
    let id = relay.api.create_alert(device).await;
    relay.gateway.wait_for_messages(message_count + 1).await;
    relay.gateway.set_send_responder(accept_messages);
    id
}

async fn assert_push_is_retried(response: ResponseTemplate) {
    let (relay, device) = start_with_frozen_clock().await;
    attempt_push(&relay, &device, response).await;
    relay.database.wait_for_scheduled_retries(1).await;

    relay.database.advance_clock("5 seconds").await;

    assert_final_message_count(&relay, 2).await;
}

async fn assert_final_message_count(relay: &TestRelay, expected_count: usize) {
    relay.database.wait_for_empty_push_queue().await;
    assert_eq!(relay.gateway.list_messages().await.len(), expected_count);
}

/// Sends one batch to two devices, while the gateway rejects each request with `OTHER_PUSH_TOKEN`.
async fn assert_rejected_token_is_isolated(status: u16, code: &str) {
    let (relay, device) = start_with_frozen_clock().await;
    let other_device = relay.api.register_device(Some(OTHER_PUSH_TOKEN)).await;
    // Failing both pushes once puts their retries in one batch.
    attempt_push(&relay, &other_device, ResponseTemplate::new(500)).await;
    attempt_push(&relay, &device, ResponseTemplate::new(500)).await;
    relay.database.wait_for_scheduled_retries(2).await;
    let rejection =
        ResponseTemplate::new(status).set_body_json(json!({ "errors": [{ "code": code }] }));
    relay.gateway.set_send_responder(move |request: &Request| {
        let mut messages = parse_messages(request).into_iter();
        if messages.any(|message| message["to"] == OTHER_PUSH_TOKEN) {
            return rejection.clone();
        }
        accept_messages(request)
    });

    relay.database.advance_clock("5 seconds").await;

    let tickets = format!("push_tickets WHERE push_token = '{PUSH_TOKEN}'");
    relay.database.wait_for_row_count(&tickets, 1).await;
}

#[tokio::test]
async fn push_is_retried_after_429() {
    assert_push_is_retried(ResponseTemplate::new(429)).await;
}

#[tokio::test]
async fn push_is_retried_after_500() {
    assert_push_is_retried(ResponseTemplate::new(500)).await;
}

#[tokio::test]
async fn push_is_retried_after_a_response_without_its_ticket() {
    assert_push_is_retried(build_success(json!([]))).await;
}

#[tokio::test]
async fn push_is_retried_after_a_temporary_error_ticket() {
    assert_push_is_retried(build_error_ticket("MessageRateExceeded")).await;
}

#[tokio::test]
async fn push_is_dropped_after_a_permanent_error_ticket() {
    let (relay, device) = start_with_frozen_clock().await;

    attempt_push(&relay, &device, build_error_ticket("MessageTooBig")).await;

    assert_final_message_count(&relay, 1).await;
}

#[tokio::test]
async fn unregistered_ticket_clears_the_push_token() {
    let (relay, device) = start_with_frozen_clock().await;

    attempt_push(&relay, &device, build_error_ticket("DeviceNotRegistered")).await;

    relay
        .database
        .wait_for_row_count("devices WHERE push_token IS NULL", 1)
        .await;
}

#[tokio::test]
async fn push_is_dropped_after_24_hours() {
    let (relay, device) = start_with_frozen_clock().await;
    attempt_push(&relay, &device, ResponseTemplate::new(500)).await;
    relay.database.wait_for_scheduled_retries(1).await;

    relay.database.advance_clock("24 hours").await;

    assert_final_message_count(&relay, 1).await;
}

#[tokio::test]
async fn repeated_alert_is_pushed_once() {
    let (relay, device) = start_with_frozen_clock().await;
    let id = relay.api.create_alert(&device).await;
    relay.database.wait_for_empty_push_queue().await;

    let response = relay.api.post_alert(&device, json!({ "id": id })).await;

    assert_eq!(response.status, 202);
    assert_final_message_count(&relay, 1).await;
}

#[tokio::test]
async fn acknowledgement_cancels_a_scheduled_retry() {
    let (relay, device) = start_with_frozen_clock().await;
    let id = attempt_push(&relay, &device, ResponseTemplate::new(500)).await;
    relay.database.wait_for_scheduled_retries(1).await;

    relay.api.acknowledge_alerts(&device, &[&id]).await;

    assert_eq!(relay.database.count_rows(QUEUED_PUSHES).await, 0);
}

#[tokio::test]
async fn acknowledgement_during_a_failing_attempt_cancels_the_retry() {
    let (mut relay, device) = start_with_frozen_clock().await;
    let slow_failure = ResponseTemplate::new(500).set_delay(Duration::from_secs(1));
    let id = attempt_push(&relay, &device, slow_failure).await;

    relay.api.acknowledge_alerts(&device, &[&id]).await;
    // Shutdown waits until the attempt is recorded.
    relay.server.terminate().await;

    assert_eq!(relay.database.count_rows(QUEUED_PUSHES).await, 0);
}

#[tokio::test]
async fn push_interrupted_by_a_crash_is_sent_when_its_lease_expires() {
    let (mut relay, device) = start_with_frozen_clock().await;
    let stalled_response = ResponseTemplate::new(200).set_delay(Duration::from_mins(1));
    attempt_push(&relay, &device, stalled_response).await;

    relay.restart().await;
    relay.database.advance_clock("30 seconds").await;

    assert_final_message_count(&relay, 2).await;
}

#[tokio::test]
async fn token_of_another_project_does_not_block_other_devices() {
    assert_rejected_token_is_isolated(400, "PUSH_TOO_MANY_EXPERIENCE_IDS").await;
}

#[tokio::test]
async fn unauthorized_token_does_not_block_other_devices() {
    assert_rejected_token_is_isolated(403, "UNAUTHORIZED").await;
}
