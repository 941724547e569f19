//! Black-box tests. Each one runs the server binary with its own database and mock push gateway.

mod alerts;
mod devices;
mod lifecycle;
mod openapi;
mod push_delivery;
mod push_messages;
mod push_receipts;
mod rate_limits;
mod reliability;
mod retention;
mod statuses;
mod support;
mod validation;
