//! Push notifications. A push only announces an alert: devices fetch alerts from the API.

mod delivery;
mod expo;
mod message;

use std::collections::HashMap;

pub(crate) use delivery::{check_due_receipts, send_due_pushes};
pub use expo::ExpoPushSender;
pub use message::PushMessage;

#[derive(Clone, Copy, Debug)]
pub enum PushFailure {
    /// The push token no longer reaches a device.
    UnregisteredToken,
    /// A later attempt may succeed.
    Temporary,
    /// The gateway will never accept this message.
    Permanent,
}

/// The gateway's response to one message: the ticket id that identifies its receipt, or a failure.
pub type Ticket = Result<String, PushFailure>;

/// Whether the gateway delivered a message to FCM or APNs.
pub type Receipt = Result<(), PushFailure>;

pub trait PushSender {
    /// Returns one ticket per message, in the order of `messages`.
    fn send_messages(&self, messages: &[PushMessage]) -> impl Future<Output = Vec<Ticket>>;

    /// Returns the receipts that are ready, by ticket id.
    fn fetch_receipts(
        &self,
        ticket_ids: &[&str],
    ) -> impl Future<Output = anyhow::Result<HashMap<String, Receipt>>>;
}
