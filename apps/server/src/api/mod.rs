//! The HTTP API.

mod alerts;
mod auth;
mod client_address;
mod devices;
mod error;
mod health;
mod json_body;
mod openapi;
mod rate_limits;

use actix_web::App;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::web::{self, Data};
use ipnet::IpNet;
use sqlx::PgPool;
use tracing_actix_web::TracingLogger;
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::alert_writer::AlertQueue;
use error::ApiError;
pub use openapi::generate_openapi_json;
pub(crate) use rate_limits::RateLimits;

pub struct AppState {
    pub(crate) pool: PgPool,
    pub(crate) alert_queue: AlertQueue,
    pub(crate) rate_limits: RateLimits,
    pub(crate) trusted_proxies: Vec<IpNet>,
}

pub fn create_app(
    state: Data<AppState>,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = actix_web::Error,
        InitError = (),
    >,
> {
    App::new()
        .into_utoipa_app()
        .configure(register_routes)
        .into_app()
        .app_data(state)
        .default_service(web::to(async || Err::<&str, _>(ApiError::NotFound)))
        .wrap(TracingLogger::default())
}

fn register_routes(config: &mut ServiceConfig) {
    config
        .service(alerts::create_alert)
        .service(alerts::list_alerts)
        .service(alerts::acknowledge_alerts)
        .service(alerts::mark_alerts_handled)
        .service(alerts::get_alert_statuses)
        .service(devices::register_device)
        .service(devices::update_push_token)
        .service(devices::rotate_pairing_code)
        .service(devices::delete_device)
        .service(health::check_health);
}
