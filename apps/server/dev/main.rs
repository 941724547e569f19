//! Development entry: creates the database, logs pushes instead of sending them, and accepts
//! cross-origin requests from the browser preview.

use std::collections::HashMap;
use std::process::ExitCode;

use actix_cors::Cors;
use actix_web::http::Uri;
use actix_web::http::header::HeaderValue;
use anyhow::anyhow;
use clap::{CommandFactory, FromArgMatches};
use ringback_server::api::create_app;
use ringback_server::config::Config;
use ringback_server::logging::{init_logging, report_exit};
use ringback_server::push::{PushMessage, PushSender, Receipt, Ticket};
use ringback_server::server::run_server;
use secrecy::ExposeSecret;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/ringback_dev";

#[actix_web::main]
async fn main() -> ExitCode {
    report_exit(run_relay().await)
}

async fn run_relay() -> anyhow::Result<()> {
    let command = Config::command().mut_arg("database_url", |argument| {
        argument.required(false).default_value(DEFAULT_DATABASE_URL)
    });
    let config = Config::from_arg_matches(&command.get_matches())?;
    init_logging()?;
    create_missing_database(config.database_url.expose_secret())
        .await
        .map_err(|error| {
            anyhow!("cannot create the PostgreSQL database at DATABASE_URL: {error}")
        })?;
    run_server(config, LoggingPushSender, |state| {
        create_app(state).wrap(create_preview_cors())
    })
    .await
}

async fn create_missing_database(database_url: &str) -> sqlx::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}

fn create_preview_cors() -> Cors {
    Cors::default()
        .allowed_origin_fn(|origin, _| is_loopback_origin(origin))
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
}

fn is_loopback_origin(origin: &HeaderValue) -> bool {
    Uri::try_from(origin.as_bytes())
        .is_ok_and(|uri| matches!(uri.host(), Some("localhost" | "127.0.0.1" | "[::1]")))
}

struct LoggingPushSender;

impl PushSender for LoggingPushSender {
    async fn send_messages(&self, messages: &[PushMessage]) -> Vec<Ticket> {
        messages
            .iter()
            .map(|message| {
                tracing::info!(alert_id = %message.alert_id, "simulated push");
                Ok(Uuid::new_v4().to_string())
            })
            .collect()
    }

    async fn fetch_receipts(
        &self,
        ticket_ids: &[&str],
    ) -> anyhow::Result<HashMap<String, Receipt>> {
        Ok(ticket_ids
            .iter()
            .map(|&id| (id.to_owned(), Ok(())))
            .collect())
    }
}
