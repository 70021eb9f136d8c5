use crate::support::TestApp;

#[actix_web::test]
async fn every_document_names_the_configured_contact_in_both_languages() {
    let app = TestApp::start().await;
    for document in ["terms", "privacy", "grievance"] {
        for language in ["en", "hi"] {
            let path = format!("/legal/{document}?language={language}");
            let sections = app.visitor.get(&path).await.expect_status(200)["sections"].to_string();
            assert!(sections.contains("grievance@shila.example"), "path: {path}");
        }
    }
}

#[actix_web::test]
async fn a_page_shows_the_operator_name_as_text() {
    let app = TestApp::start_with(|config, _| config.operator.name = "<b>Stone</b>".into()).await;
    let page = String::from_utf8(app.visitor.get("/privacy").await.bytes.into()).unwrap();
    assert!(page.contains("&#60;b&#62;Stone"));
}
