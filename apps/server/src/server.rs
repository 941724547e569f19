//! Starts the HTTP server and the background workers, and stops them in order.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::web::Data;
use actix_web::{App, HttpServer};
use anyhow::Context;
use tokio_util::sync::CancellationToken;

use crate::alert_writer::create_alert_writer;
use crate::api::{AppState, RateLimits};
use crate::config::Config;
use crate::push::{PushSender, check_due_receipts, send_due_pushes};
use crate::store::{connection, retention};
use crate::worker::Worker;

/// Migrates the database, then serves the app from `create_app` until a termination signal.
pub async fn run_server<Factory, Body>(
    config: Config,
    push_sender: impl PushSender,
    create_app: fn(Data<AppState>) -> App<Factory>,
) -> anyhow::Result<()>
where
    Factory: ServiceFactory<
            ServiceRequest,
            Config = (),
            Response = ServiceResponse<Body>,
            Error = actix_web::Error,
            InitError = (),
        > + 'static,
    Body: MessageBody + 'static,
{
    let connect_options = connection::parse_database_url(&config.database_url)?;
    connection::run_migrations(&connect_options).await?;

    // A connection needs the runtime that opened it. The workers outlive Actix's runtimes
    // during shutdown, so they have their own pool.
    let worker_pool = connection::create_pool(&connect_options);
    let (alert_queue, alert_writer) = create_alert_writer(worker_pool.clone());
    let state = Data::new(AppState {
        pool: connection::create_pool(&connect_options),
        alert_queue,
        rate_limits: RateLimits::new(&config),
        trusted_proxies: config.trusted_proxies,
    });

    let app_state = state.clone();
    let http_server = HttpServer::new(move || create_app(app_state.clone()))
        .bind(config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    tracing::info!(address = %http_server.addrs()[0], "listening");

    let shutdown = CancellationToken::new();
    let push_worker = Worker::new("push", Duration::from_secs(1), &shutdown);
    let receipt_worker = Worker::new("receipts", Duration::from_mins(1), &shutdown);
    let retention_worker = Worker::new("retention", Duration::from_hours(1), &shutdown);

    let (server_result, ..) = tokio::join!(
        async {
            let result = http_server.run().await;
            shutdown.cancel();
            result
        },
        shutdown.run_until_cancelled(alert_writer.run(|| push_worker.wake())),
        shutdown.run_until_cancelled(state.rate_limits.prune_periodically()),
        push_worker.run(|| send_due_pushes(&worker_pool, &push_sender)),
        receipt_worker.run(|| check_due_receipts(&worker_pool, &push_sender)),
        retention_worker.run(|| retention::delete_expired_rows(&worker_pool)),
    );
    tracing::info!("stopped");
    server_result.context("HTTP server failed")
}
