//! Owners create alerts and read their statuses. Devices fetch, acknowledge and handle them.

use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::AppState;
use super::auth::AuthenticatedDevice;
use super::error::{ApiError, ApiResult};
use super::json_body::JsonBody;
use super::openapi::responses::{
    InvalidBody, RateLimited, Unauthorized, Unavailable, UnknownPairingCode,
};
use crate::alert_writer::WriteOutcome;
use crate::domain::{AlertIds, DisplayName, PairingCode, PhoneNumber, Timestamp};
use crate::store::alerts::{self, Alert, AlertStatus, NewAlert};
use crate::store::devices::find_device_by_pairing_code;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateAlertRequest {
    token: PairingCode,
    /// Idempotency key: the same id for one device gives one alert. Generated if omitted.
    id: Option<Uuid>,
    owner_label: DisplayName,
    /// May be null only if `isTest` is true.
    number: Option<PhoneNumber>,
    name: Option<DisplayName>,
    call_at: Timestamp,
    #[serde(default)]
    is_test: bool,
}

#[derive(Serialize, ToSchema)]
struct CreateAlertResponse {
    id: Uuid,
}

#[derive(Serialize, ToSchema)]
struct AlertListResponse {
    alerts: Vec<Alert>,
}

#[derive(Deserialize, ToSchema)]
struct AlertIdsRequest {
    ids: AlertIds,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AlertStatusesRequest {
    pairing_code: PairingCode,
    ids: AlertIds,
}

#[derive(Serialize, ToSchema)]
struct AlertStatusesResponse {
    statuses: Vec<AlertStatus>,
}

/// Send an alert to the device whose pairing code is `token`.
#[utoipa::path(
    operation_id = "createAlert",
    request_body = CreateAlertRequest,
    responses(
        (status = 202, description = "The alert is committed.", body = CreateAlertResponse),
        InvalidBody, UnknownPairingCode, RateLimited, Unavailable,
    ),
)]
#[post("/alerts")]
pub async fn create_alert(
    state: Data<AppState>,
    JsonBody(body): JsonBody<CreateAlertRequest>,
) -> ApiResult<HttpResponse> {
    if body.number.is_none() && !body.is_test {
        return Err(ApiError::from_invalid_input(
            "number: required unless isTest is true",
        ));
    }
    let pairing_code_hash = body.token.to_hash();
    state.rate_limits.check_alert(&pairing_code_hash)?;

    let id = body.id.unwrap_or_else(Uuid::new_v4);
    let alert = NewAlert {
        pairing_code_hash,
        id,
        owner_label: body.owner_label,
        number: body.number,
        name: body.name,
        call_at: body.call_at,
        is_test: body.is_test,
    };
    match state.alert_queue.write_alert(alert).await {
        WriteOutcome::Committed => Ok(HttpResponse::Accepted().json(CreateAlertResponse { id })),
        WriteOutcome::UnknownPairingCode => Err(ApiError::UnknownPairingCode),
        WriteOutcome::Unconfirmed => Err(ApiError::Unavailable),
    }
}

/// List the device's unacknowledged alerts.
#[utoipa::path(
    operation_id = "listAlerts",
    security(("deviceSecret" = [])),
    responses(
        (status = 200, description = "At most 100 alerts, oldest first.", body = AlertListResponse),
        Unauthorized, Unavailable,
    ),
)]
#[get("/alerts")]
pub async fn list_alerts(
    state: Data<AppState>,
    device: AuthenticatedDevice,
) -> ApiResult<Json<AlertListResponse>> {
    let alerts = alerts::list_unacknowledged_alerts(&state.pool, device.id).await?;
    Ok(Json(AlertListResponse { alerts }))
}

/// Confirm that the device has stored these alerts.
///
/// Erases their number, name and owner label, and cancels their pushes. Idempotent. Ids that the
/// device does not own are ignored.
#[utoipa::path(
    operation_id = "acknowledgeAlerts",
    security(("deviceSecret" = [])),
    request_body = AlertIdsRequest,
    responses(
        (status = 204, description = "The alerts are acknowledged."),
        InvalidBody, Unauthorized, Unavailable,
    ),
)]
#[post("/alerts/acknowledgements")]
pub async fn acknowledge_alerts(
    state: Data<AppState>,
    device: AuthenticatedDevice,
    JsonBody(body): JsonBody<AlertIdsRequest>,
) -> ApiResult<HttpResponse> {
    alerts::acknowledge_alerts(&state.pool, device.id, &body.ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Mark alerts as handled by the assistant.
///
/// Works before and after acknowledgement, and keeps the time of the first request. Ids that the
/// device does not own are ignored.
#[utoipa::path(
    operation_id = "markAlertsHandled",
    security(("deviceSecret" = [])),
    request_body = AlertIdsRequest,
    responses(
        (status = 204, description = "The alerts are marked as handled."),
        InvalidBody, Unauthorized, Unavailable,
    ),
)]
#[post("/alerts/handled")]
pub async fn mark_alerts_handled(
    state: Data<AppState>,
    device: AuthenticatedDevice,
    JsonBody(body): JsonBody<AlertIdsRequest>,
) -> ApiResult<HttpResponse> {
    alerts::mark_alerts_handled(&state.pool, device.id, &body.ids).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Read when alerts were received and handled.
///
/// Omits ids that do not exist for the pairing code's device. An empty `ids` tests the pairing code.
/// Does not count toward the alert rate limit.
#[utoipa::path(
    operation_id = "getAlertStatuses",
    request_body = AlertStatusesRequest,
    responses(
        (status = 200, description = "One status per existing alert.", body = AlertStatusesResponse),
        InvalidBody, UnknownPairingCode, Unavailable,
    ),
)]
#[post("/alerts/statuses")]
pub async fn get_alert_statuses(
    state: Data<AppState>,
    JsonBody(body): JsonBody<AlertStatusesRequest>,
) -> ApiResult<Json<AlertStatusesResponse>> {
    let device_id = find_device_by_pairing_code(&state.pool, &body.pairing_code.to_hash())
        .await?
        .ok_or(ApiError::UnknownPairingCode)?;
    let statuses = alerts::list_alert_statuses(&state.pool, device_id, &body.ids).await?;
    Ok(Json(AlertStatusesResponse { statuses }))
}
