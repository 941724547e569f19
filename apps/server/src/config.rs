use std::net::SocketAddr;
use std::num::NonZeroU32;

use clap::Parser;
use clap::builder::{NonEmptyStringValueParser, TypedValueParser};
use ipnet::IpNet;
use reqwest::Url;
use secrecy::SecretString;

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
        Ok(url) if matches!(url.scheme(), "http" | "https") && url.path() == "/" => Ok(url),
        _ => Err("expected an HTTP or HTTPS origin without a path, such as https://exp.host"),
    }
}
