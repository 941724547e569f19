use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

const CROCKFORD_ALPHABET: &[u8] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const PAIRING_CODE_LENGTH: usize = 16;
const DEVICE_SECRET_LENGTH: usize = 52;
const MAX_PUSH_TOKEN_LENGTH: usize = 256;

pub type CredentialHash = [u8; 32];

/// Credentials hold at least 80 random bits, so they need neither a salt nor a slow hash.
pub fn hash_credential(credential: &str) -> CredentialHash {
    Sha256::digest(credential).into()
}

pub fn generate_device_secret() -> String {
    generate_base32(DEVICE_SECRET_LENGTH)
}

fn generate_base32(length: usize) -> String {
    (0..length)
        .map(|_| char::from(CROCKFORD_ALPHABET[rand::random_range(..CROCKFORD_ALPHABET.len())]))
        .collect()
}

/// Lets an owner send alerts to one device: 16 upper-case Crockford base32 characters.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[0-9A-HJKMNP-TV-Z]{16}$")]
pub struct PairingCode(String);

impl PairingCode {
    pub fn generate() -> Self {
        Self(generate_base32(PAIRING_CODE_LENGTH))
    }

    pub fn to_hash(&self) -> CredentialHash {
        hash_credential(&self.0)
    }
}

impl TryFrom<String> for PairingCode {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        let is_base32 = value.bytes().all(|byte| CROCKFORD_ALPHABET.contains(&byte));
        if value.len() != PAIRING_CODE_LENGTH || !is_base32 {
            return Err(format!(
                "expected {PAIRING_CODE_LENGTH} upper-case Crockford base32 characters"
            ));
        }
        Ok(Self(value))
    }
}

/// A device's Expo push token.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[!-~]{1,256}$")]
pub struct PushToken(String);

impl PushToken {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for PushToken {
    type Error = String;

    fn try_from(value: String) -> Result<Self, String> {
        let is_visible_ascii = value.bytes().all(|byte| byte.is_ascii_graphic());
        if !(1..=MAX_PUSH_TOKEN_LENGTH).contains(&value.len()) || !is_visible_ascii {
            return Err(format!(
                "expected 1 to {MAX_PUSH_TOKEN_LENGTH} visible ASCII characters"
            ));
        }
        Ok(Self(value))
    }
}
