//! The push queue: alerts whose `push_due_at` is set.

use std::time::Duration;

use sqlx::PgPool;
use uuid::Uuid;

use super::collect_column;
use super::connection::run_with_timeout;

pub struct ClaimedPush {
    pub device_id: i64,
    pub alert_id: Uuid,
    /// `None` if the device has no token or the alert is too old to push.
    pub push_token: Option<String>,
    pub owner_label: String,
    pub number: Option<String>,
    pub name: Option<String>,
    pub is_test: bool,
    pub attempt_count: i32,
}

pub struct PushAttempt<'a> {
    pub push: &'a ClaimedPush,
    /// Set if the gateway accepted the push.
    pub ticket_id: Option<String>,
    /// `None` removes the push from the queue.
    pub retry_delay: Option<Duration>,
}

/// Leases up to `limit` due pushes. A push whose attempt is never recorded is due again after
/// `lease_duration`.
pub async fn claim_due_pushes(
    pool: &PgPool,
    limit: i64,
    lease_duration: Duration,
) -> sqlx::Result<Vec<ClaimedPush>> {
    let query = sqlx::query_as!(
        ClaimedPush,
        r#"WITH due AS (
            SELECT device_id, id FROM alerts
            WHERE push_due_at <= now()
            ORDER BY push_due_at
            LIMIT $1
            FOR UPDATE SKIP LOCKED
        )
        UPDATE alerts
        SET push_due_at = now() + make_interval(secs => $2), push_attempt_count = push_attempt_count + 1
        FROM due JOIN devices ON devices.id = due.device_id
        WHERE (alerts.device_id, alerts.id) = (due.device_id, due.id)
        RETURNING alerts.device_id, alerts.id AS alert_id,
            CASE WHEN created_at > now() - interval '24 hours' THEN push_token END AS push_token,
            owner_label AS "owner_label!", number, name, is_test, push_attempt_count AS attempt_count"#,
        limit,
        lease_duration.as_secs_f64(),
    );
    run_with_timeout(query.fetch_all(pool)).await
}

/// Releases the lease of each attempt and stores its ticket. A push that was cancelled during the
/// attempt is not rescheduled.
pub async fn record_push_attempts(pool: &PgPool, attempts: &[PushAttempt<'_>]) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "WITH attempts AS (
            SELECT batch.*
            FROM UNNEST($1::bigint[], $2::uuid[], $3::text[], $4::text[], $5::float8[])
                AS batch (device_id, id, push_token, ticket_id, retry_seconds)
            JOIN alerts USING (device_id, id)
            ORDER BY device_id, id FOR UPDATE OF alerts
        ), released AS (
            UPDATE alerts SET push_due_at = now() + make_interval(secs => retry_seconds)
            FROM attempts
            WHERE (alerts.device_id, alerts.id) = (attempts.device_id, attempts.id)
                AND acknowledged_at IS NULL
        )
        INSERT INTO push_tickets (id, device_id, alert_id, push_token)
        SELECT ticket_id, device_id, id, push_token FROM attempts WHERE ticket_id IS NOT NULL
        ON CONFLICT DO NOTHING",
        &collect_column(attempts, |attempt| attempt.push.device_id),
        &collect_column(attempts, |attempt| attempt.push.alert_id),
        collect_column(attempts, |attempt| attempt.push.push_token.as_deref()) as _,
        collect_column(attempts, |attempt| attempt.ticket_id.as_deref()) as _,
        collect_column(attempts, |attempt| Some(attempt.retry_delay?.as_secs_f64())) as _,
    );
    // A plan cached while `alerts` was small scans the whole table until the next ANALYZE.
    run_with_timeout(query.persistent(false).execute(pool)).await?;
    Ok(())
}

/// Queues an alert's push again after `delay`, unless the alert is acknowledged.
pub async fn requeue_push(
    pool: &PgPool,
    device_id: i64,
    alert_id: Uuid,
    delay: Duration,
) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "UPDATE alerts SET push_due_at = now() + make_interval(secs => $3)
        WHERE device_id = $1 AND id = $2 AND acknowledged_at IS NULL",
        device_id,
        alert_id,
        delay.as_secs_f64(),
    );
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}
