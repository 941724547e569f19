use std::process::ExitCode;

use clap::Parser;
use ringback_server::api::create_app;
use ringback_server::config::Config;
use ringback_server::logging::{init_logging, report_exit};
use ringback_server::push::ExpoPushSender;
use ringback_server::server::run_server;

#[actix_web::main]
async fn main() -> ExitCode {
    report_exit(run_relay().await)
}

async fn run_relay() -> anyhow::Result<()> {
    let config = Config::parse();
    init_logging()?;
    let push_sender = ExpoPushSender::new(&config)?;
    run_server(config, push_sender, create_app).await
}
