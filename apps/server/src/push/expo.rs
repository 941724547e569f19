//! Client for Expo's push API: <https://docs.expo.dev/push-notifications/sending-notifications/>.

use std::collections::HashMap;
use std::num::NonZeroU32;
use std::time::{Duration, Instant};

use anyhow::Context;
use futures_util::{StreamExt, stream};
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use reqwest::header::{AUTHORIZATION, HeaderMap, HeaderValue};
use reqwest::{Client, StatusCode, Url};
use secrecy::ExposeSecret;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Value, json};

use super::{PushFailure, PushMessage, PushSender, Receipt, Ticket};
use crate::config::Config;

pub const MAX_MESSAGES_PER_REQUEST: i64 = 100;
pub const MAX_RECEIPTS_PER_REQUEST: i64 = 1000;
const MAX_MESSAGES_PER_SECOND: NonZeroU32 = NonZeroU32::new(600).unwrap();
const MAX_CONCURRENT_REQUESTS: usize = 6;
/// Covers all the requests for one batch.
const GATEWAY_TIMEOUT: Duration = Duration::from_secs(15);

pub struct ExpoPushSender {
    client: Client,
    origin: Url,
    rate_limiter: DefaultDirectRateLimiter,
}

/// Holds none of the gateway's error messages, because they quote push tokens.
#[derive(Debug, thiserror::Error)]
enum GatewayError {
    #[error("push gateway request failed")]
    Transport(#[from] reqwest::Error),
    #[error("push gateway responded with status {0}")]
    Status(StatusCode),
    #[error("push gateway response has an unexpected format")]
    InvalidResponse,
}

#[derive(Deserialize)]
struct ResponseBody<Data> {
    data: Data,
}

#[derive(Deserialize)]
#[serde(tag = "status", rename_all = "lowercase")]
enum TicketBody {
    Ok { id: String },
    Error(FailureBody),
}

#[derive(Deserialize)]
#[serde(tag = "status", rename_all = "lowercase")]
enum ReceiptBody {
    Ok,
    Error(FailureBody),
}

#[derive(Deserialize)]
struct FailureBody {
    details: Option<FailureDetails>,
}

#[derive(Deserialize)]
struct FailureDetails {
    error: Option<String>,
}

impl ExpoPushSender {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let mut headers = HeaderMap::new();
        if let Some(access_token) = &config.push_access_token {
            let mut value =
                HeaderValue::try_from(format!("Bearer {}", access_token.expose_secret()))
                    .context("PUSH_ACCESS_TOKEN is not a valid header value")?;
            value.set_sensitive(true);
            headers.insert(AUTHORIZATION, value);
        }
        Ok(Self {
            client: Client::builder().default_headers(headers).build()?,
            origin: config.push_gateway_url.clone(),
            rate_limiter: RateLimiter::direct(Quota::per_second(MAX_MESSAGES_PER_SECOND)),
        })
    }

    async fn post_json<Data: DeserializeOwned>(
        &self,
        endpoint: &str,
        body: Value,
        deadline: Instant,
    ) -> Result<Data, GatewayError> {
        let response = self
            .client
            .post(format!("{}--/api/v2/push/{endpoint}", self.origin))
            .timeout(deadline.saturating_duration_since(Instant::now()))
            .json(&body)
            .send()
            .await?;
        if !response.status().is_success() {
            return Err(GatewayError::Status(response.status()));
        }
        serde_json::from_slice(&response.bytes().await?)
            .map(|body: ResponseBody<Data>| body.data)
            .map_err(|_| GatewayError::InvalidResponse)
    }

    async fn request_tickets(
        &self,
        messages: &[PushMessage],
        deadline: Instant,
    ) -> Result<Vec<Ticket>, GatewayError> {
        for _ in messages {
            self.rate_limiter.until_ready().await;
        }
        let body = messages.iter().map(encode_message).collect();
        let tickets: Vec<TicketBody> = self.post_json("send", body, deadline).await?;
        if tickets.len() != messages.len() {
            return Err(GatewayError::InvalidResponse);
        }
        Ok(tickets.into_iter().map(decode_ticket).collect())
    }

    async fn send_per_token(&self, messages: &[PushMessage], deadline: Instant) -> Vec<Ticket> {
        stream::iter(messages.chunk_by(has_same_token))
            .map(async |group| {
                let result = self.request_tickets(group, deadline).await;
                result.unwrap_or_else(|error| fail_messages(group, error))
            })
            .buffered(MAX_CONCURRENT_REQUESTS)
            .concat()
            .await
    }
}

impl PushSender for ExpoPushSender {
    async fn send_messages(&self, messages: &[PushMessage]) -> Vec<Ticket> {
        let deadline = Instant::now() + GATEWAY_TIMEOUT;
        if messages.chunk_by(has_same_token).count() <= 1 {
            return self.send_per_token(messages, deadline).await;
        }
        match self.request_tickets(messages, deadline).await {
            Ok(tickets) => tickets,
            // One token of another Expo project makes the gateway reject the whole request, with
            // PUSH_TOO_MANY_EXPERIENCE_IDS or UNAUTHORIZED. Their statuses are undocumented.
            Err(GatewayError::Status(status))
                if status.is_client_error() && status != StatusCode::TOO_MANY_REQUESTS =>
            {
                tracing::warn!(%status, "push gateway rejected a batch; resending per token");
                self.send_per_token(messages, deadline).await
            }
            Err(error) => fail_messages(messages, error),
        }
    }

    async fn fetch_receipts(
        &self,
        ticket_ids: &[&str],
    ) -> anyhow::Result<HashMap<String, Receipt>> {
        let deadline = Instant::now() + GATEWAY_TIMEOUT;
        let receipts: HashMap<String, ReceiptBody> = self
            .post_json("getReceipts", json!({ "ids": ticket_ids }), deadline)
            .await?;
        Ok(receipts
            .into_iter()
            .map(|(id, body)| (id, decode_receipt(body)))
            .collect())
    }
}

fn has_same_token(left: &PushMessage, right: &PushMessage) -> bool {
    left.push_token == right.push_token
}

fn encode_message(message: &PushMessage) -> Value {
    json!({
        "to": message.push_token,
        "title": message.title,
        "body": message.body,
        "data": { "alertId": message.alert_id },
        "channelId": "alerts",
        "priority": "high",
        "sound": "default",
        // A repeated push replaces the displayed notification that has the same tag.
        "tag": message.alert_id,
    })
}

fn decode_ticket(body: TicketBody) -> Ticket {
    match body {
        TicketBody::Ok { id } => Ok(id),
        TicketBody::Error(failure) => Err(classify_failure(failure)),
    }
}

fn decode_receipt(body: ReceiptBody) -> Receipt {
    match body {
        ReceiptBody::Ok => Ok(()),
        ReceiptBody::Error(failure) => Err(classify_failure(failure)),
    }
}

fn classify_failure(body: FailureBody) -> PushFailure {
    let code = body.details.and_then(|details| details.error);
    tracing::warn!(code, "push gateway reported a failed message");
    match code.as_deref() {
        Some("DeviceNotRegistered") => PushFailure::UnregisteredToken,
        Some("DeveloperError" | "InvalidCredentials" | "MessageTooBig" | "MismatchSenderId") => {
            PushFailure::Permanent
        }
        _ => PushFailure::Temporary,
    }
}

fn fail_messages(messages: &[PushMessage], error: GatewayError) -> Vec<Ticket> {
    let failure = match error {
        GatewayError::Status(StatusCode::BAD_REQUEST) => PushFailure::Permanent,
        _ => PushFailure::Temporary,
    };
    tracing::warn!(
        message_count = messages.len(),
        "{:#}",
        anyhow::Error::new(error)
    );
    vec![Err(failure); messages.len()]
}
