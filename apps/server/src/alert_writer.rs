//! Group commit: alerts that arrive during one insert share the next statement and its disk flush.
//! There is no batching delay, so an alert on an idle server is written at once.

use sqlx::PgPool;
use tokio::sync::{mpsc, oneshot};

use crate::store::alerts::{NewAlert, insert_alerts};
use crate::store::connection::QUERY_TIMEOUT;

const MAX_BATCH_SIZE: usize = 256;

#[derive(Clone, Copy)]
pub enum WriteOutcome {
    Committed,
    UnknownPairingCode,
    /// No commit was confirmed. The alert may still be stored, so a retry must reuse its id.
    Unconfirmed,
}

type QueuedAlert = (NewAlert, oneshot::Sender<WriteOutcome>);

pub struct AlertQueue(mpsc::Sender<QueuedAlert>);

pub struct AlertWriter {
    pool: PgPool,
    receiver: mpsc::Receiver<QueuedAlert>,
}

pub fn create_alert_writer(pool: PgPool) -> (AlertQueue, AlertWriter) {
    let (sender, receiver) = mpsc::channel(MAX_BATCH_SIZE);
    (AlertQueue(sender), AlertWriter { pool, receiver })
}

impl AlertQueue {
    /// Queues `alert` and waits for the commit of its batch, for at most `QUERY_TIMEOUT`.
    pub async fn write_alert(&self, alert: NewAlert) -> WriteOutcome {
        let (outcome_sender, outcome_receiver) = oneshot::channel();
        let write = async {
            self.0.send((alert, outcome_sender)).await.ok()?;
            outcome_receiver.await.ok()
        };
        match tokio::time::timeout(QUERY_TIMEOUT, write).await {
            Ok(Some(outcome)) => outcome,
            Ok(None) | Err(_) => WriteOutcome::Unconfirmed,
        }
    }
}

impl AlertWriter {
    /// Writes queued alerts, and calls `on_commit` after each committed batch.
    pub async fn run(mut self, on_commit: impl Fn()) {
        let mut batch = Vec::new();
        while self.receiver.recv_many(&mut batch, MAX_BATCH_SIZE).await > 0 {
            let (alerts, outcome_senders): (Vec<_>, Vec<_>) = batch.drain(..).unzip();
            let insert_result = insert_alerts(&self.pool, &alerts).await;
            match &insert_result {
                Ok(_) => on_commit(),
                Err(error) => tracing::error!(%error, "cannot insert alerts"),
            }
            for (alert, outcome_sender) in alerts.iter().zip(outcome_senders) {
                let outcome = match &insert_result {
                    Ok(known_hashes) if known_hashes.contains(&alert.pairing_code_hash) => {
                        WriteOutcome::Committed
                    }
                    Ok(_) => WriteOutcome::UnknownPairingCode,
                    Err(_) => WriteOutcome::Unconfirmed,
                };
                if outcome_sender.send(outcome).is_err() {
                    tracing::debug!("request ended before its batch completed");
                }
            }
        }
    }
}
