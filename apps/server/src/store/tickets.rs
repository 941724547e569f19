//! Push tickets whose receipts are unread.

use sqlx::PgPool;
use uuid::Uuid;

use super::connection::run_with_timeout;

pub struct ClaimedTicket {
    pub id: String,
    pub device_id: i64,
    pub alert_id: Uuid,
    pub push_token: String,
    pub attempt_count: i32,
}

/// Returns up to `limit` due tickets, and postpones their next check by the column's default delay.
pub async fn claim_due_tickets(pool: &PgPool, limit: i64) -> sqlx::Result<Vec<ClaimedTicket>> {
    let query = sqlx::query_as!(
        ClaimedTicket,
        "WITH due AS (
            SELECT id, device_id, alert_id FROM push_tickets
            WHERE receipt_due_at <= now()
            ORDER BY receipt_due_at
            LIMIT $1
            FOR UPDATE SKIP LOCKED
        )
        UPDATE push_tickets SET receipt_due_at = DEFAULT
        FROM due JOIN alerts ON (alerts.device_id, alerts.id) = (due.device_id, due.alert_id)
        WHERE push_tickets.id = due.id
        RETURNING due.id, due.device_id, due.alert_id, push_token, push_attempt_count AS attempt_count",
        limit,
    );
    run_with_timeout(query.fetch_all(pool)).await
}

pub async fn delete_tickets(pool: &PgPool, ids: &[String]) -> sqlx::Result<()> {
    let query = sqlx::query!("DELETE FROM push_tickets WHERE id = ANY($1)", ids);
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}
