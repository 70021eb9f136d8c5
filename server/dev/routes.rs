//! `/dev` routes: read access to what the stand-ins received.

use actix_web::get;
use actix_web::web::{Data, Json, Query, ServiceConfig};
use serde::Deserialize;
use serde_json::{Value, json};

use crate::stand_ins::{MemoryMailer, MemorySmsSender};

#[derive(Deserialize)]
struct SmsFilter {
    phone: Option<String>,
}

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_sms).service(list_mail);
}

#[get("/dev/sms")]
async fn list_sms(sms_sender: Data<MemorySmsSender>, filter: Query<SmsFilter>) -> Json<Value> {
    // An unescaped "+" in a query string decodes to a space.
    let phone = filter.phone.as_ref().map(|phone| phone.replace(' ', "+"));
    let messages = sms_sender.list_messages(phone.as_deref()).await;
    let items: Vec<Value> = messages
        .iter()
        .map(|sms| json!({ "phone": sms.phone, "text": sms.text }))
        .collect();
    Json(json!({ "items": items }))
}

#[get("/dev/mail")]
async fn list_mail(mailer: Data<MemoryMailer>) -> Json<Value> {
    Json(json!({ "items": mailer.list_messages().await }))
}
