use std::time::Duration;

use reqwest::header::HeaderMap;
use reqwest::{Client, Method, RequestBuilder};
use serde::Deserialize;
use serde_json::{Value, json};

use super::WAIT_TIMEOUT;

pub const PUSH_TOKEN: &str = "ExponentPushToken[first]";
pub const OTHER_PUSH_TOKEN: &str = "ExponentPushToken[second]";
pub const UNKNOWN_PAIRING_CODE: &str = "7KQ4M9XD2HTBW6RE";

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Device {
    pub pairing_code: String,
    pub device_secret: String,
}

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` if the response has no body.
    pub body: Value,
}

pub struct ApiClient {
    base_url: String,
    client: Client,
}

/// Returns a valid `POST /alerts` body for `device`, with the fields of `overrides` replaced.
pub fn build_alert(device: &Device, overrides: Value) -> Value {
    let mut alert = json!({
        "token": device.pairing_code,
        "ownerLabel": "Dr. Okafor",
        "number": "+12025550143",
        "name": "Maya Chen",
        "callAt": "2026-03-02T09:00:00.000Z",
    });
    for (field, value) in overrides.as_object().unwrap() {
        alert[field] = value.clone();
    }
    alert
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.unwrap();
    let (status, headers) = (response.status().as_u16(), response.headers().clone());
    let body = match response.text().await.unwrap().as_str() {
        "" => Value::Null,
        text => serde_json::from_str(text).unwrap(),
    };
    ApiResponse {
        status,
        headers,
        body,
    }
}

impl ApiResponse {
    #[track_caller]
    pub fn expect_status(self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "response body: {}", self.body);
        self.body
    }
}

impl ApiClient {
    pub fn new(base_url: &str) -> Self {
        let client = Client::builder()
            // Plain HTTP needs no root certificates, and loading them is slow in a debug build.
            .tls_certs_only([])
            // Below the server's keep-alive timeout, so that no request uses a closing connection.
            .pool_idle_timeout(Duration::from_secs(1))
            .timeout(WAIT_TIMEOUT)
            .build()
            .unwrap();
        Self {
            base_url: base_url.to_owned(),
            client,
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
    }

    fn build_device_request(&self, device: &Device, method: Method, path: &str) -> RequestBuilder {
        self.build_request(method, path)
            .bearer_auth(&device.device_secret)
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn register_device(&self, push_token: Option<&str>) -> Device {
        let response = self
            .post("/devices", json!({ "pushToken": push_token }))
            .await;
        serde_json::from_value(response.expect_status(201)).unwrap()
    }

    pub async fn update_push_token(&self, device: &Device, push_token: Option<&str>) {
        let request = self.build_device_request(device, Method::PUT, "/device/push-token");
        let body = json!({ "pushToken": push_token });
        send_request(request.json(&body)).await.expect_status(204);
    }

    /// Returns the device with its new pairing code.
    pub async fn rotate_pairing_code(&self, device: &Device) -> Device {
        let request = self.build_device_request(device, Method::POST, "/device/pairing-code");
        let body = send_request(request).await.expect_status(200);
        Device {
            pairing_code: body["pairingCode"].as_str().unwrap().to_owned(),
            device_secret: device.device_secret.clone(),
        }
    }

    pub async fn delete_device(&self, device: &Device) {
        let request = self.build_device_request(device, Method::DELETE, "/device");
        send_request(request).await.expect_status(204);
    }

    pub async fn post_alert(&self, device: &Device, overrides: Value) -> ApiResponse {
        self.post("/alerts", build_alert(device, overrides)).await
    }

    /// Posts a valid alert and returns its id.
    pub async fn create_alert(&self, device: &Device) -> String {
        get_id(&self.post_alert(device, json!({})).await.expect_status(202))
    }

    pub async fn list_alerts(&self, device: &Device) -> Vec<Value> {
        let request = self.build_device_request(device, Method::GET, "/alerts");
        let body = send_request(request).await.expect_status(200);
        body["alerts"].as_array().unwrap().clone()
    }

    pub async fn list_alert_ids(&self, device: &Device) -> Vec<String> {
        self.list_alerts(device).await.iter().map(get_id).collect()
    }

    pub async fn acknowledge_alerts(&self, device: &Device, ids: &[&String]) {
        self.post_ids(device, "/alerts/acknowledgements", ids).await;
    }

    pub async fn mark_alerts_handled(&self, device: &Device, ids: &[&String]) {
        self.post_ids(device, "/alerts/handled", ids).await;
    }

    async fn post_ids(&self, device: &Device, path: &str, ids: &[&String]) {
        let request = self.build_device_request(device, Method::POST, path);
        let body = json!({ "ids": ids });
        send_request(request.json(&body)).await.expect_status(204);
    }

    pub async fn request_statuses(&self, device: &Device, ids: &[&String]) -> ApiResponse {
        let body = json!({ "pairingCode": device.pairing_code, "ids": ids });
        self.post("/alerts/statuses", body).await
    }

    pub async fn get_status(&self, device: &Device, id: &String) -> Value {
        let response = self.request_statuses(device, &[id]).await;
        response.expect_status(200)["statuses"][0].take()
    }
}

fn get_id(object: &Value) -> String {
    object["id"].as_str().unwrap().to_owned()
}
