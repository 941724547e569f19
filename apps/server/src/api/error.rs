use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use secrecy::{ExposeSecret, SecretString};
use serde::Serialize;
use utoipa::ToSchema;

use super::json_body::MAX_BODY_BYTES;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// The reason can quote the request's personal data, so it is redacted in logs.
    #[error("request body is invalid")]
    InvalidRequest(SecretString),
    #[error("device secret is missing or unknown")]
    Unauthorized,
    #[error("pairing code is unknown or revoked")]
    UnknownPairingCode,
    #[error("no route matches the method and path")]
    NotFound,
    #[error("request body exceeds {MAX_BODY_BYTES} bytes")]
    PayloadTooLarge,
    #[error("rate limit exceeded; retry after {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: u64 },
    #[error("database is unavailable")]
    Unavailable,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    code: ErrorCode,
    /// A description for developers, not for the app's users.
    message: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthorized,
    UnknownPairingCode,
    NotFound,
    PayloadTooLarge,
    RateLimited,
    Unavailable,
}

impl ApiError {
    pub fn from_invalid_input(reason: impl ToString) -> Self {
        Self::InvalidRequest(reason.to_string().into())
    }

    fn to_status_and_code(&self) -> (StatusCode, ErrorCode) {
        match self {
            Self::InvalidRequest(_) => (StatusCode::BAD_REQUEST, ErrorCode::InvalidRequest),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, ErrorCode::Unauthorized),
            Self::UnknownPairingCode => (StatusCode::NOT_FOUND, ErrorCode::UnknownPairingCode),
            Self::NotFound => (StatusCode::NOT_FOUND, ErrorCode::NotFound),
            Self::PayloadTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, ErrorCode::PayloadTooLarge),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, ErrorCode::RateLimited),
            Self::Unavailable => (StatusCode::SERVICE_UNAVAILABLE, ErrorCode::Unavailable),
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        // The `Debug` output of a database error can include row values; `Display` omits them.
        tracing::error!(%error, "query failed");
        Self::Unavailable
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.to_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.to_status_and_code();
        let mut response = HttpResponse::build(status);
        if let Self::RateLimited {
            retry_after_seconds,
        } = self
        {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        if let Self::Unauthorized = self {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        let message = match self {
            Self::InvalidRequest(reason) => reason.expose_secret().to_owned(),
            _ => self.to_string(),
        };
        response.json(ErrorResponse { code, message })
    }
}
