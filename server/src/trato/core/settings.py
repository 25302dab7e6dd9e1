"""Configuration, read from environment variables."""

import hmac

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings

APP_REDIRECT_URI = "br.com.trato.app:/oauth"


class Settings(BaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    database_url: str
    database_pool_size: int = 10
    redis_url: str
    redis_namespace: str = "trato"
    graph_api_url: str = "https://graph.facebook.com/v26.0"
    provider_timeout_seconds: float = 20
    unconfirmed_send_timeout_seconds: float = 120
    access_token_lifetime_seconds: int = 900
    oauth_redirect_uris: list[str] = [APP_REDIRECT_URI]
    cors_origins: list[str] = []

    # A directory, or the s3://bucket URL of an S3-compatible store.
    media_store: str = "media"
    # Provider media is downloaded only from these origins; "*" stands for any subdomain.
    provider_media_origins: list[str] = [
        "https://*.fbsbx.com",
        "https://*.fbcdn.net",
        "https://*.cdninstagram.com",
    ]

    smtp_url: SecretStr | None = None
    mail_sender: str | None = None

    push_gateway_url: str | None = None

    assistant_base_url: str | None = None
    assistant_model: str | None = None
    assistant_api_key: SecretStr | None = None
    assistant_timeout_seconds: float = 12

    def derive_key(self, purpose: str) -> bytes:
        """Return a 32-byte key that is independent for each `purpose`."""
        return hmac.digest(self.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")
