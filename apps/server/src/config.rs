use std::net::SocketAddr;
use std::num::NonZeroU32;

use clap::builder::{NonEmptyStringValueParser, TypedValueParser};
use clap::{Parser, value_parser};
use ipnet::IpNet;
use reqwest::Url;
use secrecy::SecretString;

/// Keeps the rate limiter's nanosecond arithmetic within 64 bits.
const MAX_ALERT_BURST_LIMIT: i64 = 1_000_000_000;

#[derive(Parser)]
#[command(version, about)]
pub struct Config {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: SecretString,

    /// IP address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Origin of the Expo push gateway
    #[arg(long, env, default_value = "https://exp.host", value_parser = parse_origin)]
    pub push_gateway_url: Url,

    /// Bearer token for the push gateway
    #[arg(long, env, hide_env_values = true)]
    #[arg(value_parser = NonEmptyStringValueParser::new().map(SecretString::from))]
    pub push_access_token: Option<SecretString>,

    /// Alerts that one pairing code may send before it is limited to 6 a minute
    #[arg(long, env, default_value = "100")]
    #[arg(value_parser = value_parser!(u32).range(1..=MAX_ALERT_BURST_LIMIT).try_map(NonZeroU32::try_from))]
    pub alert_burst_limit: NonZeroU32,

    /// Device registrations per hour from one client address
    #[arg(long, env, default_value = "60")]
    pub registrations_per_hour: NonZeroU32,

    /// Comma-separated CIDR ranges of the proxies whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,
}

fn parse_origin(value: &str) -> Result<Url, &'static str> {
    match Url::parse(value) {
        Ok(url) if is_http_origin(&url) => Ok(url),
        _ => Err("expected an HTTP or HTTPS origin without a path, such as https://exp.host"),
    }
}

fn is_http_origin(url: &Url) -> bool {
    matches!(url.scheme(), "http" | "https")
        && url.as_str() == format!("{}/", url.origin().ascii_serialization())
}
