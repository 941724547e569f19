//! The harness of the API tests and the benchmark.

pub mod client;
pub mod database;
pub mod gateway;
pub mod process;

use std::time::{Duration, Instant};

use client::{ApiClient, Device, PUSH_TOKEN};
use database::TestDatabase;
use gateway::MockGateway;
use process::ServerProcess;
use tokio::process::Command;

pub const WAIT_TIMEOUT: Duration = Duration::from_mins(1);

pub struct TestRelay {
    pub api: ApiClient,
    pub server: ServerProcess,
    pub gateway: MockGateway,
    pub database: TestDatabase,
}

impl TestRelay {
    pub async fn start() -> Self {
        Self::start_with_environment(&[]).await
    }

    pub async fn start_with_environment(environment: &[(&str, &str)]) -> Self {
        Self::start_on_database(TestDatabase::create().await, environment).await
    }

    async fn start_on_database(database: TestDatabase, environment: &[(&str, &str)]) -> Self {
        let gateway = MockGateway::start().await;
        let server =
            ServerProcess::start(build_command(&database, &gateway).envs(environment.to_vec()))
                .await;
        Self {
            api: ApiClient::new(&server.url),
            server,
            gateway,
            database,
        }
    }

    pub async fn start_replica(&self) -> ServerProcess {
        ServerProcess::start(&mut build_command(&self.database, &self.gateway)).await
    }

    /// Kills the server and starts a new one. Every worker runs once at start-up.
    pub async fn restart(&mut self) {
        self.server.kill().await;
        self.server = self.start_replica().await;
        self.api = ApiClient::new(&self.server.url);
    }
}

pub fn build_command(database: &TestDatabase, gateway: &MockGateway) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_ringback-server"));
    command
        .env("DATABASE_URL", &database.url)
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("PUSH_GATEWAY_URL", gateway.get_url())
        .env("RUST_LOG", "info")
        // On a busy disk, a commit that waits for its flush can exceed the query timeout.
        .env("PGOPTIONS", "-c synchronous_commit=off")
        .kill_on_drop(true);
    command
}

pub async fn wait_until(description: &str, condition: impl AsyncFn() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !condition().await {
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(Duration::from_millis(20)).await;
    }
}

/// Starts a relay with one registered device, whose push token is `PUSH_TOKEN`.
pub async fn start_with_device() -> (TestRelay, Device) {
    let relay = TestRelay::start().await;
    let device = relay.api.register_device(Some(PUSH_TOKEN)).await;
    (relay, device)
}

/// Like `start_with_device`, on a database whose clock is frozen.
pub async fn start_with_frozen_clock() -> (TestRelay, Device) {
    let database = TestDatabase::create().await;
    database.freeze_clock().await;
    let relay = TestRelay::start_on_database(database, &[]).await;
    let device = relay.api.register_device(Some(PUSH_TOKEN)).await;
    (relay, device)
}
