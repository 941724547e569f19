use std::ops::Range;

use chrono::{DateTime, SecondsFormat, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The years 1970 to 9999, in Unix milliseconds.
const VALID_RANGE: Range<i64> = 0..253_402_300_800_000;

/// An RFC 3339 time in the years 1970 to 9999. Responses use UTC with milliseconds.
#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String", into = "String")]
#[sqlx(transparent)]
pub struct Timestamp(DateTime<Utc>);

impl Timestamp {
    pub fn to_datetime(self) -> DateTime<Utc> {
        self.0
    }
}

impl TryFrom<String> for Timestamp {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        match DateTime::parse_from_rfc3339(&value) {
            Ok(time) if VALID_RANGE.contains(&time.timestamp_millis()) => Ok(Self(time.to_utc())),
            _ => Err("expected an RFC 3339 time in the years 1970 to 9999"),
        }
    }
}

impl From<Timestamp> for String {
    fn from(timestamp: Timestamp) -> Self {
        timestamp.0.to_rfc3339_opts(SecondsFormat::Millis, true)
    }
}
