use serde_json::json;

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
    let synced_device = relay.api.register_device(None).await;
    let sql = "UPDATE devices SET last_seen_at = now() - interval '60 days'";
    relay.database.execute(sql).await;
    relay.api.list_alerts(&synced_device).await;

    relay.restart().await;

    relay.database.wait_for_row_count("devices", 1).await;
    let response = relay.api.post_alert(&idle_device, json!({})).await;
    assert_eq!(response.status, 404);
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
