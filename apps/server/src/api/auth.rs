use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;

use super::AppState;
use super::error::{ApiError, ApiResult};
use crate::domain::hash_credential;
use crate::store::devices::authenticate_device;

/// The device whose secret is the request's bearer token.
pub struct AuthenticatedDevice {
    pub id: i64,
}

impl FromRequest for AuthenticatedDevice {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let state: &Data<AppState> = request.app_data().expect("create_app registers AppState");
            let secret = get_bearer_token(&request).ok_or(ApiError::Unauthorized)?;
            let id = authenticate_device(&state.pool, &hash_credential(secret))
                .await?
                .ok_or(ApiError::Unauthorized)?;
            Ok(Self { id })
        })
    }
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let value = request.headers().get(header::AUTHORIZATION)?;
    let (scheme, token) = value.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("Bearer").then_some(token)
}
