use std::fmt::Display;
use std::time::Duration;

use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;

const MAX_RETRY_DELAY: Duration = Duration::from_secs(10);

/// A background loop that processes work in batches and sleeps when there is none.
pub struct Worker {
    name: &'static str,
    poll_interval: Duration,
    wakeup: Notify,
    shutdown: CancellationToken,
}

impl Worker {
    pub fn new(name: &'static str, poll_interval: Duration, shutdown: &CancellationToken) -> Self {
        Self {
            name,
            poll_interval,
            wakeup: Notify::new(),
            shutdown: shutdown.clone(),
        }
    }

    /// Ends the current sleep, or skips the next one.
    pub fn wake(&self) {
        self.wakeup.notify_one();
    }

    /// Calls `process_batch`, which returns its item count, until shutdown. A batch in progress
    /// always runs to completion.
    pub async fn run<Error: Display>(&self, process_batch: impl AsyncFn() -> Result<usize, Error>) {
        while !self.shutdown.is_cancelled() {
            match process_batch().await {
                Ok(0) => self.wait_for_work(self.poll_interval).await,
                Ok(item_count) => {
                    tracing::debug!(worker = self.name, item_count, "batch completed")
                }
                Err(error) => {
                    tracing::error!(worker = self.name, "batch failed: {error:#}");
                    self.wait_for_work(self.poll_interval.min(MAX_RETRY_DELAY))
                        .await;
                }
            }
        }
    }

    async fn wait_for_work(&self, timeout: Duration) {
        tokio::select! {
            () = tokio::time::sleep(timeout) => {}
            () = self.wakeup.notified() => {}
            () = self.shutdown.cancelled() => {}
        }
    }
}
