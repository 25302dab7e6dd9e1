"""Configuration, read from environment variables."""

import hmac
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import (
    AfterValidator,
    Field,
    NameEmail,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_REDIRECT_URI = "br.com.trato.app:/oauth"


def _require_url(*schemes: str) -> AfterValidator:
    def validate_url(value: str | SecretStr) -> str | SecretStr:
        try:
            url = urlsplit(value.get_secret_value() if isinstance(value, SecretStr) else value)
            is_valid = url.scheme in schemes and url.port != 0
        except ValueError:
            # The parser's own message can quote part of a password.
            is_valid = False
        if not is_valid:
            raise ValueError(
                f"must be a URL with the scheme {' or '.join(schemes)}, "
                "and any password in it must be percent-encoded"
            )
        return value

    return AfterValidator(validate_url)


_HttpUrl = Annotated[
    str, _require_url("https", "http"), AfterValidator(lambda url: url.rstrip("/"))
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    public_url: _HttpUrl
    database_url: Annotated[str, _require_url("postgresql", "postgres")]
    database_pool_size: PositiveInt = 10
    redis_url: Annotated[str, _require_url("redis", "rediss")]
    redis_namespace: str = "trato"
    graph_api_url: _HttpUrl = "https://graph.facebook.com/v26.0"
    provider_timeout_seconds: PositiveFloat = 20
    unconfirmed_send_timeout_seconds: PositiveFloat = 120
    access_token_lifetime_seconds: PositiveInt = 900
    max_requests_per_minute: PositiveInt = 3000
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

    smtp_url: Annotated[SecretStr, _require_url("smtp", "smtps")] | None = None
    mail_sender: NameEmail | None = None

    push_gateway_url: _HttpUrl | None = None

    assistant_base_url: _HttpUrl | None = None
    assistant_model: str | None = None
    assistant_api_key: SecretStr | None = None
    assistant_timeout_seconds: PositiveFloat = 12

    @field_validator("public_url")
    @classmethod
    def _require_origin(cls, public_url: str) -> str:
        url = urlsplit(public_url)
        if public_url != f"{url.scheme}://{url.netloc}":
            raise ValueError("must be an origin with no path, such as https://trato.example.com")
        return public_url

    @field_validator("mail_sender")
    @classmethod
    def _require_sender(cls, sender: NameEmail | None, info: ValidationInfo) -> NameEmail | None:
        if sender is None and info.data.get("smtp_url"):
            raise ValueError("is required when SMTP_URL is set")
        return sender

    @field_validator("assistant_model")
    @classmethod
    def _require_model(cls, model: str | None, info: ValidationInfo) -> str | None:
        if model is None and info.data.get("assistant_base_url"):
            raise ValueError("is required when ASSISTANT_BASE_URL is set")
        return model

    def derive_key(self, purpose: str) -> bytes:
        """Return a 32-byte key that is independent for each `purpose`."""
        return hmac.digest(self.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")
