use std::io;
use std::time::Duration;

use anyhow::{Context, anyhow};
use secrecy::{ExposeSecret, SecretString};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgPool};
use tokio::time::timeout;

pub const QUERY_TIMEOUT: Duration = Duration::from_secs(2);
const STARTUP_CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const POOL_SIZE: u32 = 8;

pub fn parse_database_url(database_url: &SecretString) -> anyhow::Result<PgConnectOptions> {
    database_url
        .expose_secret()
        .parse()
        .map_err(|error| anyhow!("DATABASE_URL is not a PostgreSQL URL: {error}"))
}

/// Connects without a pool, since a pool reports a refused connection only as a timeout.
pub async fn run_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let mut connection = timeout(STARTUP_CONNECT_TIMEOUT, options.connect())
        .await
        .context("connection to DATABASE_URL timed out")?
        .map_err(|error| anyhow!("cannot connect to DATABASE_URL: {error}"))?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database at DATABASE_URL")?;
    Ok(connection.close().await?)
}

pub fn create_pool(options: &PgConnectOptions) -> PgPool {
    PgPoolOptions::new()
        .max_connections(POOL_SIZE)
        .connect_lazy_with(options.clone())
}

/// Limits `query`, including its wait for a connection, to `QUERY_TIMEOUT`.
pub async fn run_with_timeout<T>(query: impl Future<Output = sqlx::Result<T>>) -> sqlx::Result<T> {
    timeout(QUERY_TIMEOUT, query)
        .await
        .map_err(io::Error::from)?
}

pub async fn ping_database(pool: &PgPool) -> sqlx::Result<()> {
    run_with_timeout(async { pool.acquire().await?.ping().await }).await
}
