//! Registration and credentials of an assistant's device.

use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, HttpResponse, delete, post, put};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::AppState;
use super::auth::AuthenticatedDevice;
use super::client_address::get_client_address;
use super::error::ApiResult;
use super::json_body::JsonBody;
use super::openapi::responses::{InvalidBody, RateLimited, Unauthorized, Unavailable};
use crate::domain::{PairingCode, PushToken, generate_device_secret, hash_credential};
use crate::store::devices;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PushTokenRequest {
    /// Null if the device cannot receive pushes.
    // `deserialize_with` makes a missing field an error, so that it cannot clear the token.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    push_token: Option<PushToken>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RegisterDeviceResponse {
    pairing_code: PairingCode,
    /// The device's bearer token. The server stores only its hash.
    device_secret: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PairingCodeResponse {
    pairing_code: PairingCode,
}

/// Register an assistant's device.
#[utoipa::path(
    operation_id = "registerDevice",
    request_body = PushTokenRequest,
    responses(
        (status = 201, description = "The device's credentials.", body = RegisterDeviceResponse),
        InvalidBody, RateLimited, Unavailable,
    ),
)]
#[post("/devices")]
pub async fn register_device(
    state: Data<AppState>,
    request: HttpRequest,
    JsonBody(body): JsonBody<PushTokenRequest>,
) -> ApiResult<HttpResponse> {
    let client_address = get_client_address(&request, &state.trusted_proxies);
    state.rate_limits.check_registration(client_address)?;

    let pairing_code = PairingCode::generate();
    let device_secret = generate_device_secret();
    devices::insert_device(
        &state.pool,
        &hash_credential(&device_secret),
        &pairing_code.to_hash(),
        body.push_token.as_ref(),
    )
    .await?;
    Ok(HttpResponse::Created().json(RegisterDeviceResponse {
        pairing_code,
        device_secret,
    }))
}

/// Replace or clear the device's push token.
#[utoipa::path(
    operation_id = "updatePushToken",
    security(("deviceSecret" = [])),
    request_body = PushTokenRequest,
    responses(
        (status = 204, description = "The push token is stored."),
        InvalidBody, Unauthorized, Unavailable,
    ),
)]
#[put("/device/push-token")]
pub async fn update_push_token(
    state: Data<AppState>,
    device: AuthenticatedDevice,
    JsonBody(body): JsonBody<PushTokenRequest>,
) -> ApiResult<HttpResponse> {
    devices::update_push_token(&state.pool, device.id, body.push_token.as_ref()).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Issue a new pairing code and revoke the previous one.
#[utoipa::path(
    operation_id = "rotatePairingCode",
    security(("deviceSecret" = [])),
    responses(
        (status = 200, description = "The new pairing code.", body = PairingCodeResponse),
        Unauthorized, Unavailable,
    ),
)]
#[post("/device/pairing-code")]
pub async fn rotate_pairing_code(
    state: Data<AppState>,
    device: AuthenticatedDevice,
) -> ApiResult<Json<PairingCodeResponse>> {
    let pairing_code = PairingCode::generate();
    devices::update_pairing_code(&state.pool, device.id, &pairing_code.to_hash()).await?;
    Ok(Json(PairingCodeResponse { pairing_code }))
}

/// Delete the device and its alerts.
#[utoipa::path(
    operation_id = "deleteDevice",
    security(("deviceSecret" = [])),
    responses((status = 204, description = "The device is deleted."), Unauthorized, Unavailable),
)]
#[delete("/device")]
pub async fn delete_device(
    state: Data<AppState>,
    device: AuthenticatedDevice,
) -> ApiResult<HttpResponse> {
    devices::delete_device(&state.pool, device.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
