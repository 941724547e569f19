use sqlx::PgPool;

use super::connection::run_with_timeout;
use crate::domain::{CredentialHash, PushToken};

pub async fn insert_device(
    pool: &PgPool,
    secret_hash: &CredentialHash,
    pairing_code_hash: &CredentialHash,
    push_token: Option<&PushToken>,
) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "INSERT INTO devices (secret_hash, pairing_code_hash, push_token) VALUES ($1, $2, $3)",
        secret_hash,
        pairing_code_hash,
        push_token.map(PushToken::as_str),
    );
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}

/// Returns the id of the device with `secret_hash`. Refreshes `last_seen_at` at most once an hour,
/// so that most requests write nothing.
pub async fn authenticate_device(
    pool: &PgPool,
    secret_hash: &CredentialHash,
) -> sqlx::Result<Option<i64>> {
    let query = sqlx::query_scalar!(
        "WITH refreshed AS (
            UPDATE devices SET last_seen_at = now()
            WHERE secret_hash = $1 AND last_seen_at < now() - interval '1 hour'
        )
        SELECT id FROM devices WHERE secret_hash = $1",
        secret_hash,
    );
    run_with_timeout(query.fetch_optional(pool)).await
}

pub async fn find_device_by_pairing_code(
    pool: &PgPool,
    pairing_code_hash: &CredentialHash,
) -> sqlx::Result<Option<i64>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM devices WHERE pairing_code_hash = $1",
        pairing_code_hash
    );
    run_with_timeout(query.fetch_optional(pool)).await
}

pub async fn update_push_token(
    pool: &PgPool,
    device_id: i64,
    push_token: Option<&PushToken>,
) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "UPDATE devices SET push_token = $2 WHERE id = $1",
        device_id,
        push_token.map(PushToken::as_str),
    );
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}

/// Clears the device's push token, unless it has changed since `rejected_token` was used.
pub async fn clear_push_token(
    pool: &PgPool,
    device_id: i64,
    rejected_token: &str,
) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "UPDATE devices SET push_token = NULL WHERE id = $1 AND push_token = $2",
        device_id,
        rejected_token,
    );
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}

pub async fn update_pairing_code(
    pool: &PgPool,
    device_id: i64,
    pairing_code_hash: &CredentialHash,
) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "UPDATE devices SET pairing_code_hash = $2 WHERE id = $1",
        device_id,
        pairing_code_hash,
    );
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}

/// Deletes the alerts first, because the foreign key's cascade locks them in no defined order.
pub async fn delete_device(pool: &PgPool, device_id: i64) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "DELETE FROM alerts WHERE (device_id, id) IN (
            SELECT device_id, id FROM alerts WHERE device_id = $1 ORDER BY id FOR UPDATE
        )",
        device_id,
    );
    run_with_timeout(query.execute(pool)).await?;
    let query = sqlx::query!("DELETE FROM devices WHERE id = $1", device_id);
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}
