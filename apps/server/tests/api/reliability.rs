//! Failures under concurrent load.

use std::cell::{Cell, RefCell};
use std::collections::BTreeSet;

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::ResponseTemplate;

use crate::support::client::{ApiClient, Device, PUSH_TOKEN, build_alert};
use crate::support::gateway::accept_messages;
use crate::support::{TestRelay, start_with_device, start_with_frozen_clock, wait_until};

const CONNECTION_COUNT: usize = 64;

/// Posts alerts on `CONNECTION_COUNT` connections, and records which ones got a 202.
#[derive(Default)]
struct LoadGenerator {
    accepted_ids: RefCell<BTreeSet<String>>,
    failure_count: Cell<usize>,
    is_stopped: Cell<bool>,
}

impl LoadGenerator {
    /// Generates load until `scenario` completes.
    async fn run_during(
        &self,
        api: &ApiClient,
        device: &Device,
        scenario: impl Future<Output = ()>,
    ) {
        let clients = (0..CONNECTION_COUNT).map(|_| self.post_alerts(api, device));
        tokio::join!(join_all(clients), async {
            scenario.await;
            self.is_stopped.set(true);
        });
    }

    async fn post_alerts(&self, api: &ApiClient, device: &Device) {
        while !self.is_stopped.get() {
            let id = Uuid::new_v4().to_string();
            let alert = build_alert(device, json!({ "id": id }));
            let request = api.build_request(Method::POST, "/alerts").json(&alert);
            if request
                .send()
                .await
                .is_ok_and(|response| response.status() == 202)
            {
                self.accepted_ids.borrow_mut().insert(id);
            } else {
                self.failure_count.update(|count| count + 1);
            }
        }
    }

    async fn wait_for_more_alerts(&self) {
        let expected_count = self.accepted_ids.borrow().len() + 200;
        let is_reached = async || self.accepted_ids.borrow().len() >= expected_count;
        wait_until("200 more alerts are accepted", is_reached).await;
    }

    async fn assert_no_alert_is_lost(&self, api: &ApiClient, device: &Device) {
        let stored_ids = drain_alerts(api, device).await;
        let lost_count = self.accepted_ids.borrow().difference(&stored_ids).count();
        assert_eq!(lost_count, 0, "accepted alerts are missing");
    }
}

async fn start_without_alert_limit() -> (TestRelay, Device) {
    let relay = TestRelay::start_with_environment(&[("ALERT_BURST_LIMIT", "1000000")]).await;
    let device = relay.api.register_device(Some(PUSH_TOKEN)).await;
    (relay, device)
}

/// Simulates a slow disk, so that alerts are always waiting for a commit.
async fn delay_inserts(relay: &TestRelay, delay_seconds: f64) {
    let sql = format!(
        "CREATE FUNCTION delay_insert() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN PERFORM pg_sleep({delay_seconds}); RETURN NULL; END';
        CREATE TRIGGER delay_insert BEFORE INSERT ON alerts EXECUTE FUNCTION delay_insert()"
    );
    relay.database.execute(&sql).await;
}

/// Fetches and acknowledges every alert of `device`, as the app does, and returns the ids.
async fn drain_alerts(api: &ApiClient, device: &Device) -> BTreeSet<String> {
    let mut ids = BTreeSet::new();
    loop {
        let page = api.list_alert_ids(device).await;
        if page.is_empty() {
            return ids;
        }
        api.acknowledge_alerts(device, &Vec::from_iter(&page)).await;
        ids.extend(page);
    }
}

/// Registers a device, posts 100 concurrent alerts to it, and returns their ids.
async fn create_alert_burst(api: &ApiClient) -> Vec<String> {
    let device = api.register_device(Some(PUSH_TOKEN)).await;
    join_all((0..100).map(|_| api.create_alert(&device))).await
}

fn assert_one_message_per_alert(messages: &[Value], mut alert_ids: Vec<String>) {
    let mut pushed_ids: Vec<_> = messages
        .iter()
        .map(|message| message["data"]["alertId"].as_str().unwrap())
        .collect();
    pushed_ids.sort_unstable();
    alert_ids.sort_unstable();
    assert_eq!(pushed_ids, alert_ids);
}

#[tokio::test]
async fn sigkill_loses_no_accepted_alert() {
    let (mut relay, device) = start_without_alert_limit().await;
    delay_inserts(&relay, 0.1).await;
    let load = LoadGenerator::default();

    let scenario = async {
        load.wait_for_more_alerts().await;
        relay.server.kill().await;
    };
    load.run_during(&relay.api, &device, scenario).await;

    relay.restart().await;
    load.assert_no_alert_is_lost(&relay.api, &device).await;
}

#[tokio::test]
async fn database_outage_loses_no_accepted_alert() {
    let (relay, device) = start_without_alert_limit().await;
    let load = LoadGenerator::default();

    let scenario = async {
        load.wait_for_more_alerts().await;
        relay.database.begin_outage().await;
        wait_until("a request fails", async || load.failure_count.get() > 0).await;
        relay.database.end_outage().await;
        load.wait_for_more_alerts().await;
    };
    load.run_during(&relay.api, &device, scenario).await;

    load.assert_no_alert_is_lost(&relay.api, &device).await;
}

#[tokio::test]
async fn push_worker_recovers_from_a_database_outage() {
    let (relay, device) = start_with_device().await;
    relay.api.create_alert(&device).await;
    relay.database.wait_for_empty_push_queue().await;
    relay.database.begin_outage().await;
    relay.database.end_outage().await;

    relay.api.create_alert(&device).await;

    relay.gateway.wait_for_messages(2).await;
}

#[tokio::test]
async fn blocked_insert_returns_503() {
    let (relay, device) = start_without_alert_limit().await;
    delay_inserts(&relay, 3600.0).await;

    let response = relay.api.post_alert(&device, json!({})).await;

    assert_eq!(response.expect_status(503)["code"], "unavailable");
}

#[tokio::test]
async fn each_alert_is_pushed_once_after_a_gateway_outage() {
    let (relay, _) = start_with_frozen_clock().await;
    relay.gateway.set_send_responder(ResponseTemplate::new(503));
    let alert_ids = create_alert_burst(&relay.api).await;
    relay.database.wait_for_scheduled_retries(100).await;
    let failed_count = relay.gateway.list_messages().await.len();

    relay.gateway.set_send_responder(accept_messages);
    relay.database.advance_clock("5 seconds").await;

    relay.database.wait_for_empty_push_queue().await;
    let messages = relay.gateway.list_messages().await;
    assert_one_message_per_alert(&messages[failed_count..], alert_ids);
}

#[tokio::test]
async fn two_replicas_push_each_alert_once() {
    let (relay, _) = start_with_frozen_clock().await;
    let replica = relay.start_replica().await;
    let replica_api = ApiClient::new(&replica.url);

    let mut alert_ids = Vec::new();
    for _ in 0..3 {
        let bursts = join_all([&relay.api, &replica_api].map(create_alert_burst)).await;
        alert_ids.extend(bursts.concat());
    }

    relay.database.wait_for_empty_push_queue().await;
    assert_one_message_per_alert(&relay.gateway.list_messages().await, alert_ids);
}
