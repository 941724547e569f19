use actix_web::web::Data;
use actix_web::{HttpResponse, get};

use super::AppState;
use super::error::ApiResult;
use super::openapi::responses::Unavailable;
use crate::store::connection::ping_database;

/// Check that the server can reach its database.
#[utoipa::path(
    operation_id = "checkHealth",
    responses((status = 200, description = "The server is ready."), Unavailable),
)]
#[get("/health")]
pub async fn check_health(state: Data<AppState>) -> ApiResult<HttpResponse> {
    ping_database(&state.pool).await?;
    Ok(HttpResponse::Ok().finish())
}
