use sqlx::PgPool;

use super::connection::run_with_timeout;

/// Deletes one batch of expired rows from each table, and returns the deleted row count.
pub async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<usize> {
    let queries = [
        // The gateway discards a receipt after 24 hours.
        sqlx::query!(
            "DELETE FROM push_tickets WHERE id IN (
                SELECT id FROM push_tickets WHERE created_at < now() - interval '24 hours'
                LIMIT 1000 FOR UPDATE SKIP LOCKED
            )"
        ),
        sqlx::query!(
            "DELETE FROM alerts WHERE (device_id, id) IN (
                SELECT device_id, id FROM alerts WHERE created_at < now() - interval '30 days'
                LIMIT 1000 FOR UPDATE SKIP LOCKED
            )"
        ),
        sqlx::query!(
            "DELETE FROM devices WHERE id IN (
                SELECT id FROM devices WHERE last_seen_at < now() - interval '60 days'
                LIMIT 100 FOR UPDATE SKIP LOCKED
            )"
        ),
    ];
    let mut row_count = 0;
    for query in queries {
        row_count += run_with_timeout(query.execute(pool)).await?.rows_affected();
    }
    Ok(row_count as usize)
}
