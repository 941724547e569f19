//! The OpenAPI document, and the error responses that its operations share.

use actix_web::App;
use utoipa::IntoResponses;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Components, Info, OpenApi};
use utoipa_actix_web::AppExt;

use super::error::{ErrorCode, ErrorResponse};
use super::register_routes;

/// Returns the contents of `openapi.json`, derived from the registered handlers.
pub fn generate_openapi_json() -> serde_json::Result<String> {
    let info = Info::builder()
        .title("Ringback relay")
        .version(env!("CARGO_PKG_VERSION"))
        .description(Some(env!("CARGO_PKG_DESCRIPTION")));
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    let components = Components::builder()
        .security_scheme("deviceSecret", bearer_scheme)
        .schema_from::<ErrorResponse>()
        .schema_from::<ErrorCode>()
        .build();
    let (_, document) = App::new()
        .into_utoipa_app()
        .openapi(
            OpenApi::builder()
                .info(info)
                .components(Some(components))
                .build(),
        )
        .configure(register_routes)
        .split_for_parts();
    Ok(document.to_pretty_json()? + "\n")
}

#[expect(dead_code, reason = "these types only describe responses")]
pub mod responses {
    use super::{ErrorResponse, IntoResponses};

    #[derive(IntoResponses)]
    pub enum InvalidBody {
        /// The body is not JSON, or the field named in `message` is invalid.
        #[response(status = 400)]
        Malformed(ErrorResponse),
        /// The body exceeds 16 KiB.
        #[response(status = 413)]
        TooLarge(ErrorResponse),
    }

    /// The device secret is missing or unknown.
    #[derive(IntoResponses)]
    #[response(status = 401)]
    pub struct Unauthorized(ErrorResponse);

    /// The pairing code is unknown or revoked.
    #[derive(IntoResponses)]
    #[response(status = 404)]
    pub struct UnknownPairingCode(ErrorResponse);

    /// The rate limit is exceeded.
    #[derive(IntoResponses)]
    #[response(status = 429, headers(("Retry-After" = u64, description = "Delay in seconds")))]
    pub struct RateLimited(ErrorResponse);

    /// The database is unavailable.
    #[derive(IntoResponses)]
    #[response(status = 503)]
    pub struct Unavailable(ErrorResponse);
}
