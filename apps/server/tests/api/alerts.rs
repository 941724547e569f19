use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::client::UNKNOWN_PAIRING_CODE;
use crate::support::{TestRelay, start_with_device};

#[tokio::test]
async fn accepted_alert_is_listed_with_its_fields() {
    let (relay, device) = start_with_device().await;

    let id = relay.api.create_alert(&device).await;

    let expected = json!({
        "id": id,
        "ownerLabel": "Dr. Okafor",
        "number": "+12025550143",
        "name": "Maya Chen",
        "callAt": "2026-03-02T09:00:00.000Z",
        "isTest": false,
    });
    assert_eq!(relay.api.list_alerts(&device).await, [expected]);
}

#[tokio::test]
async fn test_alert_needs_no_number() {
    let (relay, device) = start_with_device().await;

    relay
        .api
        .post_alert(&device, json!({ "isTest": true, "number": null }))
        .await;

    let alerts = relay.api.list_alerts(&device).await;
    assert_eq!(alerts[0]["isTest"], true);
    assert_eq!(alerts[0].get("number"), Some(&json!(null)));
}

#[tokio::test]
async fn unknown_pairing_code_returns_404() {
    let (relay, device) = start_with_device().await;

    let response = relay
        .api
        .post_alert(&device, json!({ "token": UNKNOWN_PAIRING_CODE }))
        .await;

    assert_eq!(response.expect_status(404)["code"], "unknown_pairing_code");
}

#[tokio::test]
async fn concurrent_requests_each_get_their_own_result() {
    let (relay, device) = start_with_device().await;
    let codes = [device.pairing_code.as_str(), UNKNOWN_PAIRING_CODE].repeat(20);

    let requests = codes
        .iter()
        .map(|code| relay.api.post_alert(&device, json!({ "token": code })));
    let responses = join_all(requests).await;

    let statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    assert_eq!(statuses, [202, 404].repeat(20));
}

#[tokio::test]
async fn concurrent_retries_store_one_alert() {
    let (relay, device) = start_with_device().await;
    let id = Uuid::new_v4().to_string();

    let requests = (0..20).map(|_| relay.api.post_alert(&device, json!({ "id": id })));

    for response in join_all(requests).await {
        assert_eq!(response.expect_status(202), json!({ "id": id }));
    }
    assert_eq!(relay.api.list_alert_ids(&device).await, [id]);
}

#[tokio::test]
async fn retry_does_not_restore_an_acknowledged_alert() {
    let (relay, device) = start_with_device().await;
    let id = relay.api.create_alert(&device).await;
    relay.api.acknowledge_alerts(&device, &[&id]).await;

    let response = relay.api.post_alert(&device, json!({ "id": id })).await;

    assert_eq!(response.status, 202);
    assert!(relay.api.list_alerts(&device).await.is_empty());
}

#[tokio::test]
async fn two_devices_can_use_the_same_alert_id() {
    let (relay, device) = start_with_device().await;
    let other_device = relay.api.register_device(None).await;
    let id = relay.api.create_alert(&device).await;

    relay
        .api
        .post_alert(&other_device, json!({ "id": id }))
        .await;

    assert_eq!(relay.api.list_alert_ids(&other_device).await, [id]);
}

#[tokio::test]
async fn list_returns_the_oldest_100_alerts_in_order() {
    let relay = TestRelay::start_with_environment(&[("ALERT_BURST_LIMIT", "101")]).await;
    let device = relay.api.register_device(None).await;
    let mut ids = Vec::new();
    for _ in 0..101 {
        ids.push(relay.api.create_alert(&device).await);
    }

    assert_eq!(relay.api.list_alert_ids(&device).await, ids[..100]);
}

#[tokio::test]
async fn list_omits_alerts_of_other_devices() {
    let (relay, device) = start_with_device().await;
    let other_device = relay.api.register_device(None).await;

    relay.api.create_alert(&device).await;

    assert!(relay.api.list_alerts(&other_device).await.is_empty());
}

#[tokio::test]
async fn acknowledgement_removes_only_the_given_alerts_from_the_list() {
    let (relay, device) = start_with_device().await;
    let first_id = relay.api.create_alert(&device).await;
    let second_id = relay.api.create_alert(&device).await;

    relay.api.acknowledge_alerts(&device, &[&first_id]).await;

    assert_eq!(relay.api.list_alert_ids(&device).await, [second_id]);
}

#[tokio::test]
async fn acknowledgement_erases_personal_data() {
    let (relay, device) = start_with_device().await;
    let id = relay.api.create_alert(&device).await;

    relay.api.acknowledge_alerts(&device, &[&id]).await;

    let erased_alerts = "alerts WHERE num_nonnulls(owner_label, number, name) = 0";
    assert_eq!(relay.database.count_rows(erased_alerts).await, 1);
}

#[tokio::test]
async fn device_cannot_acknowledge_an_alert_of_another_device() {
    let (relay, device) = start_with_device().await;
    let other_device = relay.api.register_device(None).await;
    let id = relay.api.create_alert(&device).await;

    relay.api.acknowledge_alerts(&other_device, &[&id]).await;

    assert_eq!(relay.api.list_alert_ids(&device).await, [id]);
}
