use std::collections::HashSet;

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::collect_column;
use super::connection::run_with_timeout;
use crate::domain::{AlertIds, CredentialHash, DisplayName, PhoneNumber, Timestamp};

pub struct NewAlert {
    pub pairing_code_hash: CredentialHash,
    pub id: Uuid,
    pub owner_label: DisplayName,
    pub number: Option<PhoneNumber>,
    pub name: Option<DisplayName>,
    pub call_at: Timestamp,
    pub is_test: bool,
}

/// An alert that its device has not acknowledged.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Alert {
    id: Uuid,
    owner_label: String,
    /// Null only in a test alert.
    #[schema(required)]
    number: Option<String>,
    #[schema(required)]
    name: Option<String>,
    call_at: Timestamp,
    is_test: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertStatus {
    id: Uuid,
    /// When the device first acknowledged the alert.
    #[schema(required)]
    received_at: Option<Timestamp>,
    /// When the device first marked the alert as handled.
    #[schema(required)]
    handled_at: Option<Timestamp>,
}

/// Inserts the alerts whose pairing code exists, and returns the hashes of those codes. An alert
/// that is already stored is left unchanged.
pub async fn insert_alerts(
    pool: &PgPool,
    alerts: &[NewAlert],
) -> sqlx::Result<HashSet<CredentialHash>> {
    // FOR KEY SHARE skips a device that is being deleted. Without it, that device's foreign key
    // violation would fail the whole batch.
    let query = sqlx::query_scalar!(
        r#"WITH recipients AS (
            SELECT id, pairing_code_hash, push_token FROM devices
            WHERE pairing_code_hash = ANY($1)
            FOR KEY SHARE
        ), inserted AS (
            INSERT INTO alerts (device_id, id, owner_label, number, name, call_at, is_test, push_due_at)
            SELECT recipients.id, batch.id, owner_label, number, name, call_at, is_test,
                CASE WHEN push_token IS NOT NULL THEN now() END
            FROM UNNEST($1::bytea[], $2::uuid[], $3::text[], $4::text[], $5::text[], $6::timestamptz[], $7::bool[])
                AS batch (pairing_code_hash, id, owner_label, number, name, call_at, is_test)
            JOIN recipients USING (pairing_code_hash)
            ORDER BY recipients.id, batch.id
            ON CONFLICT DO NOTHING
        )
        SELECT pairing_code_hash AS "hash: CredentialHash" FROM recipients"#,
        collect_column(alerts, |alert| alert.pairing_code_hash) as _,
        &collect_column(alerts, |alert| alert.id),
        collect_column(alerts, |alert| alert.owner_label.as_str()) as _,
        collect_column(alerts, |alert| alert
            .number
            .as_ref()
            .map(PhoneNumber::as_str)) as _,
        collect_column(alerts, |alert| alert.name.as_ref().map(DisplayName::as_str)) as _,
        &collect_column(alerts, |alert| alert.call_at.to_datetime()),
        &collect_column(alerts, |alert| alert.is_test),
    );
    let hashes = run_with_timeout(query.fetch_all(pool)).await?;
    Ok(hashes.into_iter().collect())
}

pub async fn list_unacknowledged_alerts(pool: &PgPool, device_id: i64) -> sqlx::Result<Vec<Alert>> {
    let query = sqlx::query_as!(
        Alert,
        r#"SELECT id, owner_label AS "owner_label!", number, name, call_at AS "call_at: _", is_test
        FROM alerts
        WHERE device_id = $1 AND acknowledged_at IS NULL
        ORDER BY created_at
        LIMIT 100"#,
        device_id,
    );
    run_with_timeout(query.fetch_all(pool)).await
}

/// Records the first acknowledgement, erases the personal data and cancels any pending push.
pub async fn acknowledge_alerts(pool: &PgPool, device_id: i64, ids: &AlertIds) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "UPDATE alerts
        SET acknowledged_at = now(), owner_label = NULL, number = NULL, name = NULL, push_due_at = NULL
        WHERE (device_id, id) IN (
            SELECT device_id, id FROM alerts
            WHERE device_id = $1 AND id = ANY($2) AND acknowledged_at IS NULL
            ORDER BY id FOR UPDATE
        )",
        device_id,
        ids.as_slice(),
    );
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}

pub async fn mark_alerts_handled(
    pool: &PgPool,
    device_id: i64,
    ids: &AlertIds,
) -> sqlx::Result<()> {
    let query = sqlx::query!(
        "UPDATE alerts SET handled_at = now()
        WHERE (device_id, id) IN (
            SELECT device_id, id FROM alerts
            WHERE device_id = $1 AND id = ANY($2) AND handled_at IS NULL
            ORDER BY id FOR UPDATE
        )",
        device_id,
        ids.as_slice(),
    );
    run_with_timeout(query.execute(pool)).await?;
    Ok(())
}

pub async fn list_alert_statuses(
    pool: &PgPool,
    device_id: i64,
    ids: &AlertIds,
) -> sqlx::Result<Vec<AlertStatus>> {
    let query = sqlx::query_as!(
        AlertStatus,
        r#"SELECT id, acknowledged_at AS "received_at: _", handled_at AS "handled_at: _"
        FROM alerts
        WHERE device_id = $1 AND id = ANY($2)
        ORDER BY created_at"#,
        device_id,
        ids.as_slice(),
    );
    run_with_timeout(query.fetch_all(pool)).await
}
