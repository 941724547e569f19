use std::net::IpAddr;

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;
use ipnet::IpNet;

/// Returns the nearest address that is not in `trusted_proxies`. Each proxy appends its peer to
/// `X-Forwarded-For`, so the header is read from the right: a client controls the entries on the left.
pub fn get_client_address(request: &HttpRequest, trusted_proxies: &[IpNet]) -> IpAddr {
    let peer = request.peer_addr().expect("the server listens on TCP only");
    let header_values: Vec<_> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .map(|value| String::from_utf8_lossy(value.as_bytes()))
        .collect();

    let mut address = peer.ip().to_canonical();
    for entry in header_values.join(",").rsplit(',') {
        let is_trusted = trusted_proxies.iter().any(|range| range.contains(&address));
        match entry.trim().parse::<IpAddr>() {
            Ok(forwarded_address) if is_trusted => address = forwarded_address.to_canonical(),
            _ => break,
        }
    }
    address
}
