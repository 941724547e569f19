//! A mock of Expo's push API on loopback, modelled on its documented responses.

use std::sync::{Arc, Mutex};

use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockBuilder, MockServer, Request, Respond, ResponseTemplate};

use super::client::PUSH_TOKEN;
use super::wait_until;

const SEND_PATH: &str = "/--/api/v2/push/send";
const RECEIPTS_PATH: &str = "/--/api/v2/push/getReceipts";

pub struct MockGateway {
    server: MockServer,
    send_responder: Arc<Mutex<Box<dyn Respond>>>,
}

impl MockGateway {
    /// Starts a gateway that accepts every message.
    pub async fn start() -> Self {
        let gateway = Self {
            server: MockServer::builder().start().await,
            send_responder: Arc::new(Mutex::new(Box::new(accept_messages))),
        };
        let responder = gateway.send_responder.clone();
        match_post(SEND_PATH)
            .respond_with(move |request: &Request| responder.lock().unwrap().respond(request))
            .mount(&gateway.server)
            .await;
        gateway
    }

    pub fn get_url(&self) -> String {
        self.server.uri()
    }

    pub fn set_send_responder(&self, responder: impl Respond + 'static) {
        *self.send_responder.lock().unwrap() = Box::new(responder);
    }

    /// Returns `receipt` for every ticket. With `None`, no receipt is ready.
    pub async fn set_receipt(&self, receipt: Option<Value>) {
        let responder = move |request: &Request| {
            let body: Value = request.body_json().unwrap();
            let ids = body["ids"].as_array().unwrap().iter();
            build_success(
                ids.filter_map(|id| Some((id.as_str()?, receipt.clone()?)))
                    .collect(),
            )
        };
        match_post(RECEIPTS_PATH)
            .respond_with(responder)
            .mount(&self.server)
            .await;
    }

    pub async fn list_send_requests(&self) -> Vec<Request> {
        let mut requests = self.server.received_requests().await.unwrap();
        requests.retain(|request| request.url.path() == SEND_PATH);
        requests
    }

    /// Returns every message received, whether or not it was accepted.
    pub async fn list_messages(&self) -> Vec<Value> {
        self.list_send_requests()
            .await
            .iter()
            .flat_map(parse_messages)
            .collect()
    }

    pub async fn wait_for_messages(&self, min_count: usize) -> Vec<Value> {
        let description = format!("the gateway has {min_count} messages");
        wait_until(&description, async || {
            self.list_messages().await.len() >= min_count
        })
        .await;
        self.list_messages().await
    }
}

pub fn parse_messages(request: &Request) -> Vec<Value> {
    request.body_json().unwrap()
}

pub fn accept_messages(request: &Request) -> ResponseTemplate {
    let messages = parse_messages(request);
    build_success(
        messages
            .iter()
            .map(|_| json!({ "status": "ok", "id": Uuid::new_v4() }))
            .collect(),
    )
}

pub fn build_success(data: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "data": data }))
}

/// Returns an error ticket or receipt.
pub fn build_failure(code: &str) -> Value {
    json!({ "status": "error", "message": format!("{PUSH_TOKEN} failed"), "details": { "error": code } })
}

pub fn build_error_ticket(code: &str) -> ResponseTemplate {
    build_success(json!([build_failure(code)]))
}

fn match_post(endpoint: &str) -> MockBuilder {
    Mock::given(method("POST")).and(path(endpoint))
}
