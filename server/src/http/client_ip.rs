use std::future::{Ready, ready};
use std::net::{IpAddr, Ipv4Addr};

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::{FromRequest, HttpRequest};
use ipnet::{IpNet, Ipv6Net};

use crate::error::ApiError;

/// One subscriber holds a whole IPv6 network of this prefix length.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// The address that per-IP limits count against.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, derive_more::Display)]
pub struct ClientIp(IpAddr);

impl ClientIp {
    pub fn from_http_request(request: &HttpRequest) -> Self {
        let trusted_proxies = &super::get_state(request).config.server.trusted_proxies;
        let peer_address = request
            .peer_addr()
            .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| peer.ip());
        let forwarded_addresses: Vec<&str> = request
            .headers()
            .get_all(X_FORWARDED_FOR)
            .flat_map(|value| value.to_str().unwrap_or_default().split(','))
            .collect();
        Self::resolve(peer_address, &forwarded_addresses, trusted_proxies)
    }

    /// Follows `forwarded_addresses` from the right for as long as each hop is a trusted proxy.
    fn resolve(
        peer_address: IpAddr,
        forwarded_addresses: &[&str],
        trusted_proxies: &[IpNet],
    ) -> Self {
        let mut address = peer_address.to_canonical();
        for forwarded_address in forwarded_addresses.iter().rev() {
            let is_trusted = trusted_proxies
                .iter()
                .any(|network| network.contains(&address));
            match forwarded_address.trim().parse::<IpAddr>() {
                Ok(previous_hop) if is_trusted => address = previous_hop.to_canonical(),
                _ => break,
            }
        }
        match address {
            IpAddr::V4(_) => Self(address),
            IpAddr::V6(address) => Self(
                Ipv6Net::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH)
                    .network()
                    .into(),
            ),
        }
    }
}

impl FromRequest for ClientIp {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(Self::from_http_request(request)))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(peer_address: &str, forwarded_addresses: &[&str]) -> String {
        let trusted_proxies = ["127.0.0.1/32".parse().unwrap()];
        ClientIp::resolve(
            peer_address.parse().unwrap(),
            forwarded_addresses,
            &trusted_proxies,
        )
        .to_string()
    }

    #[test]
    fn ignores_the_header_from_an_untrusted_peer() {
        assert_eq!(resolve_address("192.0.2.1", &["192.0.2.9"]), "192.0.2.1");
    }

    #[test]
    fn takes_only_the_hop_that_a_trusted_proxy_appended() {
        assert_eq!(
            resolve_address("127.0.0.1", &["192.0.2.9", " 192.0.2.1"]),
            "192.0.2.1"
        );
    }

    #[test]
    fn counts_an_ipv6_subscriber_network_as_one_client() {
        assert_eq!(
            resolve_address("2001:db8:0:1:a:b:c:d", &[]),
            "2001:db8:0:1::"
        );
    }
}
