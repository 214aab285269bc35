use chrono::{DateTime, Utc};

use super::*;

fn move_to_future(file: &Value) -> Value {
    serde_json::from_str(&file.to_string().replace(r"2015\\/", r"2999\\/")).unwrap()
}

#[tokio::test]
async fn sales_close_at_the_first_kickoff() {
    let server = TestServer::start().await;

    import_file(&server, &read_on_sale_file(), "").await;

    assert_eq!(
        server.get_matchday(ID).await["closesAt"],
        "2015-10-03T14:15:00Z"
    );
}

#[tokio::test]
async fn sales_close_at_the_start_of_the_draw_day_without_kickoffs() {
    let server = TestServer::start().await;

    import_file(&server, &read_final_file(), "").await;

    assert_eq!(
        server.get_matchday(ID).await["closesAt"],
        "2015-10-03T22:00:00Z"
    );
}

#[tokio::test]
async fn result_brings_a_future_closing_time_to_now() {
    let server = TestServer::start().await;
    import_file(&server, &move_to_future(&read_on_sale_file()), "").await;
    assert_eq!(server.get_matchday(ID).await["status"], "open");
    let start = Utc::now();

    import_file(&server, &move_to_future(&build_partial_file(1)), "").await;

    let matchday = server.get_matchday(ID).await;
    let closes_at: DateTime<Utc> = matchday["closesAt"].as_str().unwrap().parse().unwrap();
    assert!((start..=Utc::now()).contains(&closes_at));
}

#[tokio::test]
async fn closing_time_never_moves_later_once_a_result_is_known() {
    let server = TestServer::start().await;
    import_file(&server, &move_to_future(&build_partial_file(1)), "").await;
    let before = server.get_matchday(ID).await;

    import_file(&server, &move_to_future(&read_on_sale_file()), "").await;

    assert_eq!(
        server.get_matchday(ID).await["closesAt"],
        before["closesAt"]
    );
}
