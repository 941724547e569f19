use serde_json::{Value, json};

use crate::support::client::{OTHER_PUSH_TOKEN, PUSH_TOKEN};
use crate::support::{TestRelay, start_with_device};

async fn capture_message(alert_overrides: Value) -> Value {
    let (relay, device) = start_with_device().await;
    relay.api.post_alert(&device, alert_overrides).await;
    relay.gateway.wait_for_messages(1).await.remove(0)
}

#[tokio::test]
async fn message_names_the_caller_the_owner_and_the_alert() {
    let id = uuid::Uuid::new_v4();

    let message = capture_message(json!({ "id": id })).await;

    let expected = json!({
        "to": PUSH_TOKEN,
        "title": "Missed call from Maya Chen",
        "body": "Dr. Okafor couldn't answer. Tap to call or text back.",
        "data": { "alertId": id },
        "channelId": "alerts",
        "priority": "high",
        "sound": "default",
        "tag": id,
    });
    assert_eq!(message, expected);
}

#[tokio::test]
async fn message_shows_the_number_of_an_unnamed_caller() {
    for name in [json!(null), json!(" ")] {
        let message = capture_message(json!({ "name": name })).await;

        assert_eq!(message["title"], "Missed call from +12025550143");
    }
}

#[tokio::test]
async fn message_omits_a_blank_owner_label() {
    let message = capture_message(json!({ "ownerLabel": " " })).await;

    assert_eq!(message["body"], "Tap to call or text back.");
}

#[tokio::test]
async fn message_identifies_a_test_alert() {
    let message = capture_message(json!({ "isTest": true })).await;

    assert_eq!(message["title"], "Test alert from Dr. Okafor");
}

#[tokio::test]
async fn message_goes_to_the_updated_push_token() {
    let (relay, device) = start_with_device().await;
    relay
        .api
        .update_push_token(&device, Some(OTHER_PUSH_TOKEN))
        .await;

    relay.api.create_alert(&device).await;

    let messages = relay.gateway.wait_for_messages(1).await;
    assert_eq!(messages[0]["to"], OTHER_PUSH_TOKEN);
}

#[tokio::test]
async fn cleared_push_token_gets_no_message() {
    let (relay, device) = start_with_device().await;
    relay.api.update_push_token(&device, None).await;

    relay.api.create_alert(&device).await;

    relay.database.wait_for_empty_push_queue().await;
    assert!(relay.gateway.list_messages().await.is_empty());
}

#[tokio::test]
async fn access_token_is_sent_as_a_bearer_token() {
    let relay = TestRelay::start_with_environment(&[("PUSH_ACCESS_TOKEN", "example")]).await;
    let device = relay.api.register_device(Some(PUSH_TOKEN)).await;

    relay.api.create_alert(&device).await;

    relay.gateway.wait_for_messages(1).await;
    let requests = relay.gateway.list_send_requests().await;
    assert_eq!(requests[0].headers["Authorization"], "Bearer example");
}
