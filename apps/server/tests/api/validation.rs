use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::client::{ApiResponse, send_request};
use crate::support::{TestRelay, start_with_device};

#[track_caller]
fn assert_names_field(response: ApiResponse, field: &str) {
    let body = response.expect_status(400);
    assert_eq!(body["code"], "invalid_request");
    let message = body["message"].as_str().unwrap();
    let mut words = message.split(|character: char| !character.is_alphabetic());
    assert!(
        words.any(|word| word == field),
        "{message:?} does not name {field}"
    );
}

async fn assert_alert_field_rejects(field: &str, values: Value) {
    let (relay, device) = start_with_device().await;
    for value in values.as_array().unwrap() {
        let response = relay.api.post_alert(&device, json!({ field: value })).await;
        assert_names_field(response, field);
    }
}

#[tokio::test]
async fn invalid_token_is_rejected() {
    let values = json!([
        "",
        "7kq4m9xd2htbw6re",
        "7KQ4-M9XD-2HTB-W6RE",
        "ILOU456789ABCDEF",
        null
    ]);
    assert_alert_field_rejects("token", values).await;
}

#[tokio::test]
async fn invalid_number_is_rejected() {
    let values = json!([
        "1",
        "+",
        "*21*555#",
        "١٢٣",
        "12\n",
        "1".repeat(21),
        12345,
        null
    ]);
    assert_alert_field_rejects("number", values).await;
}

#[tokio::test]
async fn invalid_name_is_rejected() {
    assert_alert_field_rejects("name", json!(["a\0b", "a".repeat(201), 7])).await;
}

#[tokio::test]
async fn invalid_owner_label_is_rejected() {
    assert_alert_field_rejects("ownerLabel", json!(["a\0b", "a".repeat(201), null])).await;
}

#[tokio::test]
async fn invalid_call_time_is_rejected() {
    let values = json!([
        "1969-12-31T23:59:59.999Z",
        "-5000-01-01T00:00:00Z",
        "9999-12-31T23:59:59-01:00",
        "2026-02-30T00:00:00Z",
        "2026-03-02",
        0,
    ]);
    assert_alert_field_rejects("callAt", values).await;
}

#[tokio::test]
async fn invalid_id_is_rejected() {
    assert_alert_field_rejects("id", json!(["", "1234", 7])).await;
}

#[tokio::test]
async fn boundary_values_are_stored_unchanged() {
    let (relay, device) = start_with_device().await;
    let cases = [
        ("number", "12".to_owned()),
        ("number", format!("+{}", "9".repeat(20))),
        ("name", "📞".repeat(200)),
        ("ownerLabel", String::new()),
        ("callAt", "1970-01-01T00:00:00.000Z".to_owned()),
        ("callAt", "9999-12-31T23:59:59.999Z".to_owned()),
    ];

    for (index, (field, value)) in cases.into_iter().enumerate() {
        relay.api.post_alert(&device, json!({ field: value })).await;

        assert_eq!(relay.api.list_alerts(&device).await[index][field], value);
    }
}

#[tokio::test]
async fn invalid_push_token_is_rejected() {
    let relay = TestRelay::start().await;

    for push_token in ["", "a\0b", &"a".repeat(257)] {
        let body = json!({ "pushToken": push_token });

        assert_names_field(relay.api.post("/devices", body).await, "pushToken");
    }
}

#[tokio::test]
async fn missing_field_is_named() {
    let relay = TestRelay::start().await;

    assert_names_field(relay.api.post("/devices", json!({})).await, "pushToken");
}

#[tokio::test]
async fn ids_are_limited_to_100() {
    let (relay, device) = start_with_device().await;
    let post_ids = async |path, id_count| {
        let body =
            json!({ "pairingCode": device.pairing_code, "ids": vec![Uuid::nil(); id_count] });
        let request = relay.api.build_request(Method::POST, path).json(&body);
        send_request(request.bearer_auth(&device.device_secret)).await
    };

    for path in [
        "/alerts/acknowledgements",
        "/alerts/handled",
        "/alerts/statuses",
    ] {
        assert!(matches!(post_ids(path, 100).await.status, 200 | 204));
        assert_names_field(post_ids(path, 101).await, "ids");
    }
}

#[tokio::test]
async fn malformed_json_returns_400() {
    let relay = TestRelay::start().await;
    let bodies: [&[u8]; _] = [
        b"",
        b"{",
        b"\xff",
        br#"{"pushToken":"\ud83d"}"#,
        br#"{"pushToken":null}}"#,
    ];

    for body in bodies {
        let request = relay.api.build_request(Method::POST, "/devices");
        let response = send_request(request.body(body)).await;

        assert_eq!(response.expect_status(400)["code"], "invalid_request");
    }
}

#[tokio::test]
async fn body_above_16_kib_returns_413() {
    let (relay, device) = start_with_device().await;

    let response = relay
        .api
        .post_alert(&device, json!({ "name": "a".repeat(16 * 1024) }))
        .await;

    assert_eq!(response.expect_status(413)["code"], "payload_too_large");
}

#[tokio::test]
async fn unknown_route_returns_a_json_error() {
    let relay = TestRelay::start().await;

    let response = relay.api.get("/unknown").await;

    assert_eq!(response.expect_status(404)["code"], "not_found");
}
