//! The Ringback relay: stores missed-call alerts for assistant devices and notifies them by push.

mod alert_writer;
pub mod api;
pub mod config;
mod domain;
pub mod logging;
pub mod push;
pub mod server;
mod store;
mod worker;
