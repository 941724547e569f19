use serde_json::{Value, json};

use crate::support::client::{Device, OTHER_PUSH_TOKEN};
use crate::support::database::QUEUED_PUSHES;
use crate::support::gateway::build_failure;
use crate::support::{TestRelay, start_with_frozen_clock};

const DEVICES_WITH_PUSH_TOKEN: &str = "devices WHERE push_token IS NOT NULL";

async fn start_with_ticket() -> (TestRelay, Device) {
    let (relay, device) = start_with_frozen_clock().await;
    relay.api.create_alert(&device).await;
    relay.database.wait_for_row_count("push_tickets", 1).await;
    (relay, device)
}

/// Runs one complete receipt check 15 minutes after the push, and leaves the server stopped.
async fn check_receipt(relay: &mut TestRelay, receipt: Option<Value>) {
    relay.gateway.set_receipt(receipt).await;
    // A running server could claim the ticket just before the restart kills it.
    relay.server.terminate().await;
    relay.database.advance_clock("15 minutes").await;
    relay.restart().await;
    let due_tickets = "push_tickets WHERE receipt_due_at <= now()";
    relay.database.wait_for_row_count(due_tickets, 0).await;
    relay.server.terminate().await;
}

#[tokio::test]
async fn successful_receipt_deletes_its_ticket() {
    let (mut relay, _) = start_with_ticket().await;

    check_receipt(&mut relay, Some(json!({ "status": "ok" }))).await;

    assert_eq!(relay.database.count_rows("push_tickets").await, 0);
}

#[tokio::test]
async fn ticket_is_kept_until_its_receipt_is_ready() {
    let (mut relay, _) = start_with_ticket().await;

    check_receipt(&mut relay, None).await;

    assert_eq!(relay.database.count_rows("push_tickets").await, 1);
}

#[tokio::test]
async fn unregistered_receipt_clears_the_push_token() {
    let (mut relay, _) = start_with_ticket().await;

    check_receipt(&mut relay, Some(build_failure("DeviceNotRegistered"))).await;

    assert_eq!(relay.database.count_rows(DEVICES_WITH_PUSH_TOKEN).await, 0);
}

#[tokio::test]
async fn unregistered_receipt_keeps_a_newer_push_token() {
    let (mut relay, device) = start_with_ticket().await;
    relay
        .api
        .update_push_token(&device, Some(OTHER_PUSH_TOKEN))
        .await;

    check_receipt(&mut relay, Some(build_failure("DeviceNotRegistered"))).await;

    assert_eq!(relay.database.count_rows(DEVICES_WITH_PUSH_TOKEN).await, 1);
}

#[tokio::test]
async fn temporary_error_receipt_queues_the_push_again() {
    let (mut relay, _) = start_with_ticket().await;

    check_receipt(&mut relay, Some(build_failure("MessageRateExceeded"))).await;

    assert_eq!(relay.database.count_rows(QUEUED_PUSHES).await, 1);
}

#[tokio::test]
async fn temporary_error_receipt_does_not_queue_an_acknowledged_alert() {
    let (mut relay, device) = start_with_ticket().await;
    let ids = relay.api.list_alert_ids(&device).await;
    relay.api.acknowledge_alerts(&device, &[&ids[0]]).await;

    check_receipt(&mut relay, Some(build_failure("MessageRateExceeded"))).await;

    assert_eq!(relay.database.count_rows(QUEUED_PUSHES).await, 0);
}
