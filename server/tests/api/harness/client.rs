use std::net::SocketAddr;

use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

use super::TEST_TIMEOUT;

#[derive(Clone)]
pub struct ApiClient {
    pub address: SocketAddr,
    pub admin_key: String,
    http: reqwest::Client,
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` when the body is empty or not JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(address: SocketAddr, admin_key: &str) -> Self {
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
        Self {
            address,
            admin_key: admin_key.to_owned(),
            http: builder.timeout(TEST_TIMEOUT).build().unwrap(),
        }
    }

    /// Pass the result to `send_request`.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http
            .request(method, format!("http://{}{path}", self.address))
    }

    pub fn build_admin_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.build_request(method, path)
            .bearer_auth(&self.admin_key)
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn put_as_admin(&self, path: &str, body: &Value) -> TestResponse {
        send_request(self.build_admin_request(Method::PUT, path).json(body)).await
    }

    pub async fn upload_file(&self, path: &str, file: impl Into<reqwest::Body>) -> TestResponse {
        send_request(self.build_admin_request(Method::POST, path).body(file)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: serde_json::from_slice(&response.bytes().await.unwrap()).unwrap_or_default(),
    }
}

impl TestResponse {
    /// Returns the body.
    #[track_caller]
    pub fn expect_status(self, expected: u16) -> Value {
        assert_eq!(self.status, expected, "body: {}", self.body);
        self.body
    }

    #[track_caller]
    pub fn assert_problem(&self, status: u16, code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(actual, (status, Some(code)), "body: {}", self.body);
        assert_eq!(self.headers["content-type"], "application/problem+json");
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, field: &str) {
        self.assert_problem(400, "invalid_request");
        assert_eq!(self.body["field"], field, "body: {}", self.body);
    }
}
