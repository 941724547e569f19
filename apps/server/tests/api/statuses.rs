use serde_json::json;
use uuid::Uuid;

use crate::support::{start_with_device, start_with_frozen_clock};

#[tokio::test]
async fn status_of_a_new_alert_has_only_its_id_and_null_times() {
    let (relay, device) = start_with_device().await;
    let id = relay.api.create_alert(&device).await;

    let status = relay.api.get_status(&device, &id).await;

    assert_eq!(
        status,
        json!({ "id": id, "receivedAt": null, "handledAt": null })
    );
}

#[tokio::test]
async fn acknowledgement_sets_received_at() {
    let (relay, device) = start_with_device().await;
    let id = relay.api.create_alert(&device).await;

    relay.api.acknowledge_alerts(&device, &[&id]).await;

    let status = relay.api.get_status(&device, &id).await;
    assert!(status["receivedAt"].is_string());
    assert!(status["handledAt"].is_null());
}

#[tokio::test]
async fn acknowledged_alert_can_be_marked_as_handled() {
    let (relay, device) = start_with_device().await;
    let id = relay.api.create_alert(&device).await;
    relay.api.acknowledge_alerts(&device, &[&id]).await;

    relay.api.mark_alerts_handled(&device, &[&id]).await;

    assert!(relay.api.get_status(&device, &id).await["handledAt"].is_string());
}

#[tokio::test]
async fn repeated_acknowledgement_keeps_received_at() {
    let (relay, device) = start_with_frozen_clock().await;
    let id = relay.api.create_alert(&device).await;
    relay.api.acknowledge_alerts(&device, &[&id]).await;
    let expected = relay.api.get_status(&device, &id).await;
    relay.database.advance_clock("1 second").await;

    relay.api.acknowledge_alerts(&device, &[&id]).await;

    assert_eq!(relay.api.get_status(&device, &id).await, expected);
}

#[tokio::test]
async fn repeated_marking_keeps_handled_at() {
    let (relay, device) = start_with_frozen_clock().await;
    let id = relay.api.create_alert(&device).await;
    relay.api.mark_alerts_handled(&device, &[&id]).await;
    let expected = relay.api.get_status(&device, &id).await;
    relay.database.advance_clock("1 second").await;

    relay.api.mark_alerts_handled(&device, &[&id]).await;

    assert_eq!(relay.api.get_status(&device, &id).await, expected);
}

#[tokio::test]
async fn marking_as_handled_ignores_unknown_ids() {
    let (relay, device) = start_with_device().await;
    let unknown_id = Uuid::new_v4().to_string();
    let id = relay.api.create_alert(&device).await;

    relay
        .api
        .mark_alerts_handled(&device, &[&unknown_id, &id])
        .await;

    assert!(relay.api.get_status(&device, &id).await["handledAt"].is_string());
}

#[tokio::test]
async fn device_cannot_mark_an_alert_of_another_device() {
    let (relay, device) = start_with_device().await;
    let id = relay.api.create_alert(&device).await;
    let other_device = relay.api.register_device(None).await;

    relay.api.mark_alerts_handled(&other_device, &[&id]).await;

    assert_eq!(
        relay.api.get_status(&device, &id).await.get("handledAt"),
        Some(&json!(null))
    );
}

#[tokio::test]
async fn statuses_omit_unknown_ids() {
    let (relay, device) = start_with_device().await;
    let unknown_id = Uuid::new_v4().to_string();

    let response = relay.api.request_statuses(&device, &[&unknown_id]).await;

    assert_eq!(response.expect_status(200), json!({ "statuses": [] }));
}

#[tokio::test]
async fn statuses_omit_alerts_of_other_devices() {
    let (relay, device) = start_with_device().await;
    let other_device = relay.api.register_device(None).await;
    let other_id = relay.api.create_alert(&other_device).await;

    let response = relay.api.request_statuses(&device, &[&other_id]).await;

    assert_eq!(response.expect_status(200), json!({ "statuses": [] }));
}

#[tokio::test]
async fn empty_ids_reveal_no_alerts() {
    let (relay, device) = start_with_device().await;
    relay.api.create_alert(&device).await;

    let response = relay.api.request_statuses(&device, &[]).await;

    assert_eq!(response.expect_status(200), json!({ "statuses": [] }));
}

#[tokio::test]
async fn revoked_pairing_code_cannot_read_statuses() {
    let (relay, device) = start_with_device().await;
    relay.api.rotate_pairing_code(&device).await;

    let response = relay.api.request_statuses(&device, &[]).await;

    assert_eq!(response.expect_status(404)["code"], "unknown_pairing_code");
}
