//! Validated values. Deserialization enforces each type's rules.

mod alert_fields;
mod credentials;
mod timestamp;

pub use alert_fields::{AlertIds, DisplayName, PhoneNumber};
pub use credentials::{
    CredentialHash, PairingCode, PushToken, generate_device_secret, hash_credential,
};
pub use timestamp::Timestamp;
