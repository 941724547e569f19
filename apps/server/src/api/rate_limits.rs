//! In-memory rate limits. Each replica counts separately.

use std::hash::Hash;
use std::net::IpAddr;
use std::num::NonZeroU32;
use std::time::Duration;

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::IpNet;

use super::error::{ApiError, ApiResult};
use crate::config::Config;
use crate::domain::CredentialHash;

const ALERTS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(6).unwrap();
const PRUNE_INTERVAL: Duration = Duration::from_secs(10);

pub struct RateLimits {
    alerts: DefaultKeyedRateLimiter<CredentialHash>,
    registrations: DefaultKeyedRateLimiter<IpNet>,
}

impl RateLimits {
    pub fn new(config: &Config) -> Self {
        let alert_quota =
            Quota::per_minute(ALERTS_PER_MINUTE).allow_burst(config.alert_burst_limit);
        Self {
            alerts: RateLimiter::keyed(alert_quota),
            registrations: RateLimiter::keyed(Quota::per_hour(config.registrations_per_hour)),
        }
    }

    pub fn check_alert(&self, pairing_code_hash: &CredentialHash) -> ApiResult<()> {
        check_limit(&self.alerts, pairing_code_hash)
    }

    pub fn check_registration(&self, client_address: IpAddr) -> ApiResult<()> {
        // An IPv6 client can use any address in its /64.
        let prefix_length = if client_address.is_ipv4() { 32 } else { 64 };
        let network = IpNet::new_assert(client_address, prefix_length).trunc();
        check_limit(&self.registrations, &network)
    }

    /// Removes the keys whose quota is replenished, so that unknown codes do not accumulate.
    pub async fn prune_periodically(&self) {
        loop {
            tokio::time::sleep(PRUNE_INTERVAL).await;
            self.alerts.retain_recent();
            self.alerts.shrink_to_fit();
            self.registrations.retain_recent();
            self.registrations.shrink_to_fit();
        }
    }
}

fn check_limit<Key: Clone + Eq + Hash>(
    limiter: &DefaultKeyedRateLimiter<Key>,
    key: &Key,
) -> ApiResult<()> {
    limiter.check_key(key).map_err(|rejection| {
        let delay = rejection.wait_time_from(limiter.clock().now());
        ApiError::RateLimited {
            retry_after_seconds: delay.as_secs() + 1,
        }
    })
}
