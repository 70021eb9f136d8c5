use std::collections::HashMap;

use anyhow::Context;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::config::Config;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LegalDocumentId {
    Terms,
    Privacy,
    Grievance,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Hi,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LegalDocument {
    pub title: String,
    pub sections: Vec<LegalSection>,
    #[serde(default)]
    pub contact_email: String,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct LegalSection {
    pub heading: String,
    pub paragraphs: Vec<String>,
}

impl LegalDocument {
    /// Returns the document with the operator's details from `config` filled in.
    pub fn load(id: LegalDocumentId, language: Language, config: &Config) -> anyhow::Result<Self> {
        let json = match language {
            Language::En => include_str!("../../data/legal/en.json"),
            Language::Hi => include_str!("../../data/legal/hi.json"),
        };
        let mut documents: HashMap<LegalDocumentId, Self> = serde_json::from_str(json)?;
        let mut document = documents
            .remove(&id)
            .with_context(|| format!("no {id:?} in {language:?}"))?;

        let operator = &config.operator;
        let deletion_url = config.public_url.join("/delete-account")?;
        for paragraph in document
            .sections
            .iter_mut()
            .flat_map(|section| &mut section.paragraphs)
        {
            *paragraph = paragraph
                .replace("{operatorName}", &operator.name)
                .replace("{operatorAddress}", &operator.address)
                .replace("{grievanceOfficer}", &operator.grievance_officer)
                .replace("{grievanceEmail}", &operator.grievance_email)
                .replace("{deletionUrl}", deletion_url.as_str());
        }
        document.contact_email = operator.grievance_email.clone();
        Ok(document)
    }
}
