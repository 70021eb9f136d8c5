use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};

use crate::ids::SessionId;

pub const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(90);

/// A token names only its session; the user and roles are read from the database on each request.
#[derive(Clone, Serialize, Deserialize)]
struct Claims {
    sid: SessionId,
    exp: i64,
}

pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(key: &[u8]) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(key)?,
            decoding_key: DecodingKey::from_secret(key)?,
            validation: Validation::new(Algorithm::HS256),
        })
    }

    pub fn encode_token(
        &self,
        session_id: SessionId,
        expires_at: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = Claims {
            sid: session_id,
            exp: expires_at.timestamp(),
        };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    /// Returns `None` for a malformed, forged or expired token.
    pub fn decode_token(&self, token: &str) -> Option<SessionId> {
        let token_data =
            jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        Some(token_data.ok()?.claims.sid)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_token(key: &[u8], lifetime: TimeDelta) -> String {
        let session_id = SessionId(uuid::Uuid::new_v4());
        TokenCodec::new(key)
            .unwrap()
            .encode_token(session_id, Utc::now() + lifetime)
            .unwrap()
    }

    #[test]
    fn an_expired_token_is_refused() {
        let token = create_token(&[1; 32], TimeDelta::hours(-1));
        assert_eq!(
            TokenCodec::new(&[1; 32]).unwrap().decode_token(&token),
            None
        );
    }

    #[test]
    fn a_token_signed_with_another_key_is_refused() {
        let token = create_token(&[2; 32], TOKEN_LIFETIME);
        assert_eq!(
            TokenCodec::new(&[1; 32]).unwrap().decode_token(&token),
            None
        );
    }
}
