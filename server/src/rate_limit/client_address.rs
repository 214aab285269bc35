use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use ipnet::{IpNet, Ipv6Net};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// One subscriber commonly holds a whole network of this size.
const IPV6_PREFIX_LENGTH: u8 = 64;

/// The peer's IP address, or the one that a proxy in `TRUSTED_PROXY` forwarded.
pub struct ClientAddress(IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the request has no peer address")?;
        let trusted_proxies = &state.config.trusted_proxies;
        Ok(Self::resolve(peer.ip(), &parts.headers, trusted_proxies))
    }
}

impl ClientAddress {
    /// Each proxy appends its peer to `X-Forwarded-For`, so the header is read from the right.
    /// Entries before the first untrusted address are the client's own text.
    fn resolve(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> Self {
        let mut forwarded = headers
            .get_all("x-forwarded-for")
            .iter()
            .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
            .rev()
            .map_while(parse_forwarded_address);
        let mut address = peer.to_canonical();
        while trusted_proxies.iter().any(|proxy| proxy.contains(&address))
            && let Some(previous_hop) = forwarded.next()
        {
            address = previous_hop.to_canonical();
        }
        Self(address)
    }

    /// The subject under which a `RateLimit` counts this client.
    pub fn to_subject(&self) -> String {
        match self.0 {
            IpAddr::V4(address) => address.to_string(),
            IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_PREFIX_LENGTH)
                .trunc()
                .to_string(),
        }
    }
}

/// Some proxies add the port.
fn parse_forwarded_address(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    text.parse()
        .or_else(|_| text.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_subject(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        ClientAddress::resolve(peer.parse().unwrap(), &headers, &trusted_proxies).to_subject()
    }

    #[test]
    fn header_of_an_untrusted_peer_is_ignored() {
        assert_eq!(resolve_subject("192.0.2.1", "192.0.2.2"), "192.0.2.1");
    }

    #[test]
    fn entries_before_the_first_untrusted_address_are_ignored() {
        let subject = resolve_subject("10.0.0.1", "192.0.2.9, 192.0.2.2, 10.0.0.2");
        assert_eq!(subject, "192.0.2.2");
    }

    #[test]
    fn malformed_entry_falls_back_to_the_proxy() {
        assert_eq!(resolve_subject("10.0.0.1", "192.0.2.9, text"), "10.0.0.1");
    }

    #[test]
    fn port_of_a_forwarded_address_is_dropped() {
        assert_eq!(resolve_subject("10.0.0.1", "192.0.2.2:4711"), "192.0.2.2");
    }

    #[test]
    fn ipv4_mapped_peer_counts_as_ipv4() {
        assert_eq!(resolve_subject("::ffff:10.0.0.1", "192.0.2.2"), "192.0.2.2");
    }

    #[test]
    fn ipv6_client_counts_by_network() {
        assert_eq!(resolve_subject("2001:db8::1:2", ""), "2001:db8::/64");
    }
}
