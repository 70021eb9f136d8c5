//! The web page that deletes an account without the app, confirmed by a one-time code.

use actix_web::http::StatusCode;
use actix_web::web::{Data, Form, ServiceConfig};
use actix_web::{HttpResponse, get, post};
use askama::Template;
use serde::Deserialize;

use super::{deletion, queries};
use crate::auth::codes;
use crate::error::ApiResult;
use crate::http::{ClientIp, render_page};
use crate::phone::MobileNumber;
use crate::state::AppState;

#[derive(Clone, Copy)]
enum Step {
    EnterPhone,
    EnterCode,
    Deleted,
}

#[derive(Template)]
#[template(path = "delete_account.html")]
struct DeletionPage<'a> {
    step: Step,
    phone: &'a str,
    error_message: Option<&'static str>,
}

#[derive(Deserialize)]
struct DeletionForm {
    phone: String,
    /// Absent in the first step.
    code: Option<String>,
}

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_deletion_page)
        .service(submit_deletion_form);
}

#[get("/delete-account")]
async fn get_deletion_page() -> ApiResult<HttpResponse> {
    render_page(
        StatusCode::OK,
        &DeletionPage {
            step: Step::EnterPhone,
            phone: "",
            error_message: None,
        },
    )
}

#[post("/delete-account")]
async fn submit_deletion_form(
    state: Data<AppState>,
    client_ip: ClientIp,
    Form(form): Form<DeletionForm>,
) -> ApiResult<HttpResponse> {
    let (result, current_step, next_step) = match &form.code {
        None => (
            send_code(&state, &form.phone, client_ip).await,
            Step::EnterPhone,
            Step::EnterCode,
        ),
        Some(code) => (
            confirm_deletion(&state, &form.phone, code).await,
            Step::EnterCode,
            Step::Deleted,
        ),
    };
    let (status, step, error_message) = match result {
        Ok(()) => (StatusCode::OK, next_step, None),
        Err(error) => {
            tracing::warn!(%error, "the deletion form failed");
            let (status, message) = error.code.get_status_and_message();
            (status, current_step, Some(message))
        }
    };
    render_page(
        status,
        &DeletionPage {
            step,
            phone: &form.phone,
            error_message,
        },
    )
}

async fn send_code(state: &AppState, phone: &str, client_ip: ClientIp) -> ApiResult<()> {
    codes::issue_code(state, &MobileNumber::try_from(phone.to_owned())?, client_ip).await?;
    Ok(())
}

/// Treats a number without an account like any other, so the page reveals no registration.
async fn confirm_deletion(state: &AppState, phone: &str, code: &str) -> ApiResult<()> {
    let phone = MobileNumber::try_from(phone.to_owned())?;
    let mut transaction = codes::redeem_code(state, &phone, code).await?;
    let user_id = queries::find_or_create_user(&mut *transaction, &phone).await?;
    deletion::delete_account(state, &mut transaction, user_id).await?;
    Ok(transaction.commit().await?)
}
