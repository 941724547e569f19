//! Every SQL statement. Each one is its own transaction.
//!
//! A statement that waits for locks on several alerts takes them in primary key order, which
//! prevents deadlocks between requests, workers and replicas.

pub mod alerts;
pub mod connection;
pub mod devices;
pub mod pushes;
pub mod retention;
pub mod tickets;

/// Collects one value per row, as an array parameter for `UNNEST`.
fn collect_column<'a, Row, Value>(
    rows: &'a [Row],
    get_value: impl Fn(&'a Row) -> Value,
) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
