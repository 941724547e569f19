use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;

use super::error::{ApiError, ApiResult};

pub const MAX_BODY_BYTES: usize = 16 * 1024;

/// A JSON request body. Unlike `web::Json`, its errors name the invalid field.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let bytes = payload
                .await
                .map_err(ApiError::from_invalid_input)?
                .to_bytes_limited(MAX_BODY_BYTES)
                .await
                .map_err(|_| ApiError::PayloadTooLarge)?
                .map_err(ApiError::from_invalid_input)?;
            parse_json(&bytes).map(Self)
        })
    }
}

fn parse_json<T: DeserializeOwned>(bytes: &[u8]) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(bytes);
    let value = serde_path_to_error::deserialize(&mut deserializer)
        .map_err(ApiError::from_invalid_input)?;
    deserializer.end().map_err(ApiError::from_invalid_input)?;
    Ok(value)
}
