use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};

use crate::error::Problem;

#[derive(OpenApi)]
#[openapi(
    info(
        title = "Quince API",
        description = "Money is integer cents and times are RFC 3339 with an offset. \
            For the admin routes, press Authorize and enter a key from `quince-server admin-key create`."
    ),
    components(schemas(Problem))
)]
struct BaseDocument;

pub fn create_base_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    let components = document.components.get_or_insert_default();
    for name in ["adminKey", "sessionToken"] {
        components.add_security_scheme(
            name,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    }
    document
}

/// Declares once, for all operations, that any other status carries a `Problem`.
pub fn add_problem_responses(document: &mut openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name("Problem")));
    let problem = ResponseBuilder::new()
        .description("An error, identified by its `code`")
        .content("application/problem+json", content)
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), problem.clone().into());
        }
    }
}
