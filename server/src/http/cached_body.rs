use std::io::Write;
use std::sync::OnceLock;

use axum::body::Body;
use axum::http::{HeaderMap, HeaderValue, StatusCode, header};
use axum::response::Response;
use bytes::Bytes;
use flate2::Compression;
use flate2::write::GzEncoder;
use serde::Serialize;
use sha2::{Digest, Sha256};

/// A JSON response that is serialised, hashed and compressed once, however often it is sent.
pub struct CachedBody {
    json: Bytes,
    gzip: OnceLock<Bytes>,
    etag: HeaderValue,
}

impl CachedBody {
    pub fn new(value: &impl Serialize) -> Self {
        let json = serde_json::to_vec(value).expect("response types have only string keys");
        // Weak, because the plain and the gzip representation share it.
        let etag = format!("W/\"{}\"", hex::encode(&Sha256::digest(&json)[..16]));
        Self {
            json: json.into_boxed_slice().into(),
            gzip: OnceLock::new(),
            etag: HeaderValue::try_from(etag).expect("hexadecimal is a valid header value"),
        }
    }

    pub fn json(&self) -> &Bytes {
        &self.json
    }

    /// Answers 304, gzip or plain, as `request_headers` ask.
    pub fn to_response(&self, request_headers: &HeaderMap) -> Response {
        let mut response = Response::new(Body::empty());
        let mut headers = HeaderMap::with_capacity(8);
        headers.insert(header::ETAG, self.etag.clone());
        headers.insert(
            header::CACHE_CONTROL,
            const { HeaderValue::from_static("no-cache") },
        );
        headers.insert(
            header::VARY,
            const { HeaderValue::from_static("accept-encoding") },
        );

        if self.matches_etag(request_headers) {
            *response.status_mut() = StatusCode::NOT_MODIFIED;
        } else {
            headers.insert(
                header::CONTENT_TYPE,
                const { HeaderValue::from_static("application/json") },
            );
            *response.body_mut() = if accepts_gzip(request_headers) {
                headers.insert(
                    header::CONTENT_ENCODING,
                    const { HeaderValue::from_static("gzip") },
                );
                self.gzip
                    .get_or_init(|| compress_bytes(&self.json))
                    .clone()
                    .into()
            } else {
                self.json.clone().into()
            };
        }
        *response.headers_mut() = headers;
        response
    }

    fn matches_etag(&self, request_headers: &HeaderMap) -> bool {
        let opaque_tag = &self.etag.as_bytes()["W/".len()..];
        split_header(request_headers, header::IF_NONE_MATCH)
            .any(|tag| tag == "*" || tag.trim_start_matches("W/").as_bytes() == opaque_tag)
    }
}

fn accepts_gzip(request_headers: &HeaderMap) -> bool {
    split_header(request_headers, header::ACCEPT_ENCODING).any(|item| {
        let (coding, weight) = item.split_once(';').unwrap_or((item, ""));
        let is_refused = weight.trim().trim_start_matches("q=").parse() == Ok(0.0);
        coding.trim().eq_ignore_ascii_case("gzip") && !is_refused
    })
}

fn split_header(headers: &HeaderMap, name: header::HeaderName) -> impl Iterator<Item = &str> {
    headers
        .get_all(name)
        .into_iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .map(str::trim)
}

fn compress_bytes(bytes: &[u8]) -> Bytes {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder
        .write_all(bytes)
        .and_then(|()| encoder.finish())
        .expect("writing to a Vec cannot fail")
        .into()
}
