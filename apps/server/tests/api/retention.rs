use serde_json::json;

use crate::support::client::PUSH_TOKEN;
use crate::support::start_with_device;

#[tokio::test]
async fn alerts_are_deleted_after_30_days() {
    let (mut relay, device) = start_with_device().await;
    let expired_id = relay.api.create_alert(&device).await;
    let recent_id = relay.api.create_alert(&device).await;
    let sql = format!(
        "UPDATE alerts SET created_at = now() - interval '29 days';
        UPDATE alerts SET created_at = now() - interval '30 days' WHERE id = '{expired_id}'"
    );
    relay.database.wait_for_empty_push_queue().await;
    relay.database.execute(&sql).await;

    relay.restart().await;

    relay.database.wait_for_row_count("alerts", 1).await;
    assert_eq!(relay.api.list_alert_ids(&device).await, [recent_id]);
}

#[tokio::test]
async fn devices_are_deleted_after_60_days_without_a_sync() {
    let (mut relay, idle_device) = start_with_device().await;
    relay.api.register_device(None).await;
    let sql = format!(
        "UPDATE devices SET last_seen_at = now() - interval '59 days';
        UPDATE devices SET last_seen_at = now() - interval '60 days' WHERE push_token = '{PUSH_TOKEN}'"
    );
    relay.database.execute(&sql).await;

    relay.restart().await;

    relay.database.wait_for_row_count("devices", 1).await;
    let response = relay.api.post_alert(&idle_device, json!({})).await;
    assert_eq!(response.status, 404);
}

#[tokio::test]
async fn sync_restarts_the_device_retention_period() {
    let (relay, device) = start_with_device().await;
    let sql = "UPDATE devices SET last_seen_at = now() - interval '59 days'";
    relay.database.execute(sql).await;

    relay.api.list_alerts(&device).await;

    let recent_devices = "devices WHERE last_seen_at > now() - interval '1 hour'";
    assert_eq!(relay.database.count_rows(recent_devices).await, 1);
}

#[tokio::test]
async fn tickets_are_deleted_after_24_hours() {
    let (mut relay, device) = start_with_device().await;
    relay.api.create_alert(&device).await;
    relay.database.wait_for_row_count("push_tickets", 1).await;
    let sql = "UPDATE push_tickets SET created_at = now() - interval '24 hours'";
    relay.database.execute(sql).await;

    relay.restart().await;

    relay.database.wait_for_row_count("push_tickets", 0).await;
}
