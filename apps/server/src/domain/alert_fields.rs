use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

const MAX_NAME_LENGTH: usize = 200;
const MAX_ID_COUNT: usize = 100;

/// An E.164 number or a short code. It cannot hold a dial code such as `*21*`.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = r"^\+?[0-9]{2,20}$")]
pub struct PhoneNumber(String);

impl PhoneNumber {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for PhoneNumber {
    type Error = &'static str;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        let digits = value.strip_prefix('+').unwrap_or(&value);
        if !(2..=20).contains(&digits.len()) || !digits.bytes().all(|byte| byte.is_ascii_digit()) {
            return Err("expected 2 to 20 digits after an optional +");
        }
        Ok(Self(value))
    }
}

/// A name or label of at most 200 Unicode code points, without NUL.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(max_length = 200)]
pub struct DisplayName(String);

impl DisplayName {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for DisplayName {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        // PostgreSQL rejects NUL in text values.
        if value.chars().count() > MAX_NAME_LENGTH || value.contains('\0') {
            return Err(format!(
                "expected at most {MAX_NAME_LENGTH} characters without NUL"
            ));
        }
        Ok(Self(value))
    }
}

/// At most 100 alert ids.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "Vec<Uuid>")]
#[schema(max_items = 100)]
pub struct AlertIds(Vec<Uuid>);

impl AlertIds {
    pub fn as_slice(&self) -> &[Uuid] {
        &self.0
    }
}

impl TryFrom<Vec<Uuid>> for AlertIds {
    type Error = String;

    fn try_from(ids: Vec<Uuid>) -> Result<Self, String> {
        if ids.len() > MAX_ID_COUNT {
            return Err(format!(
                "expected at most {MAX_ID_COUNT} ids, got {}",
                ids.len()
            ));
        }
        Ok(Self(ids))
    }
}
