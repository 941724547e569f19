//! Sends due pushes, and acts on their tickets and receipts.

use std::time::Duration;

use sqlx::PgPool;

use super::expo::{MAX_MESSAGES_PER_REQUEST, MAX_RECEIPTS_PER_REQUEST};
use super::message::build_message;
use super::{PushFailure, PushSender};
use crate::store::devices::clear_push_token;
use crate::store::pushes::{PushAttempt, claim_due_pushes, record_push_attempts, requeue_push};
use crate::store::tickets::{claim_due_tickets, delete_tickets};

/// Longer than the gateway timeout plus the query timeouts, so a live worker never loses its lease.
const LEASE_DURATION: Duration = Duration::from_secs(30);
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(5);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(15);

/// Attempts one batch of due pushes, and returns its size.
pub async fn send_due_pushes(pool: &PgPool, sender: &impl PushSender) -> sqlx::Result<usize> {
    let mut pushes = claim_due_pushes(pool, MAX_MESSAGES_PER_REQUEST, LEASE_DURATION).await?;
    if pushes.is_empty() {
        return Ok(0);
    }
    // If the sender splits the batch, adjacent messages for one device share a request.
    pushes.sort_by_key(|push| push.device_id);

    let mut attempts: Vec<_> = pushes
        .iter()
        .map(|push| PushAttempt {
            push,
            ticket_id: None,
            retry_delay: None,
        })
        .collect();
    let (messages, sent_attempts): (Vec<_>, Vec<_>) = attempts
        .iter_mut()
        .filter_map(|attempt| Some((build_message(attempt.push)?, attempt)))
        .unzip();
    let tickets = sender.send_messages(&messages).await;

    let mut unregistered_tokens = Vec::new();
    for ((attempt, message), ticket) in sent_attempts.into_iter().zip(messages).zip(tickets) {
        match ticket {
            Ok(ticket_id) => attempt.ticket_id = Some(ticket_id),
            Err(PushFailure::Temporary) => {
                attempt.retry_delay = Some(compute_retry_delay(attempt.push.attempt_count));
            }
            Err(PushFailure::UnregisteredToken) => {
                unregistered_tokens.push((attempt.push.device_id, message.push_token));
            }
            Err(PushFailure::Permanent) => {
                tracing::warn!(alert_id = %message.alert_id, "push dropped")
            }
        }
    }

    record_push_attempts(pool, &attempts).await?;
    for (device_id, push_token) in unregistered_tokens {
        clear_push_token(pool, device_id, &push_token).await?;
    }
    Ok(pushes.len())
}

/// Reads the receipts of one batch of due tickets, and returns its size. A ticket whose receipt is
/// not ready is kept for a later check.
pub async fn check_due_receipts(pool: &PgPool, sender: &impl PushSender) -> anyhow::Result<usize> {
    let tickets = claim_due_tickets(pool, MAX_RECEIPTS_PER_REQUEST).await?;
    if tickets.is_empty() {
        return Ok(0);
    }
    let ticket_ids: Vec<_> = tickets.iter().map(|ticket| ticket.id.as_str()).collect();
    let receipts = sender.fetch_receipts(&ticket_ids).await?;

    for ticket in &tickets {
        let Some(Err(failure)) = receipts.get(&ticket.id) else {
            continue;
        };
        match failure {
            PushFailure::Temporary => {
                let delay = compute_retry_delay(ticket.attempt_count);
                requeue_push(pool, ticket.device_id, ticket.alert_id, delay).await?;
            }
            PushFailure::UnregisteredToken => {
                clear_push_token(pool, ticket.device_id, &ticket.push_token).await?;
            }
            PushFailure::Permanent => tracing::warn!(alert_id = %ticket.alert_id, "push dropped"),
        }
    }

    let completed_ids: Vec<_> = receipts.into_keys().collect();
    delete_tickets(pool, &completed_ids).await?;
    Ok(tickets.len())
}

fn compute_retry_delay(attempt_count: i32) -> Duration {
    let factor = 2_u32.saturating_pow(attempt_count.unsigned_abs().saturating_sub(1));
    FIRST_RETRY_DELAY
        .saturating_mul(factor)
        .min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_from_five_seconds() {
        let delays = [1, 2, 3].map(|attempt_count| compute_retry_delay(attempt_count).as_secs());

        assert_eq!(delays, [5, 10, 20]);
    }

    #[test]
    fn retry_delay_is_capped() {
        assert_eq!(compute_retry_delay(i32::MAX), MAX_RETRY_DELAY);
    }
}
