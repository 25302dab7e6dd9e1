"""The object store that `settings.media_store` names."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

import structlog
from obstore.exceptions import BaseError
from obstore.store import LocalStore, S3Store
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from trato.core.errors import ServiceUnavailableError
from trato.core.settings import Settings

logger = structlog.get_logger()


class S3Settings(BaseSettings):
    """Without an explicit endpoint and keys, the S3 client would query cloud metadata."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    media_s3_endpoint: str = Field(pattern=r"^https?://")
    media_s3_access_key_id: str = Field(min_length=1)
    media_s3_secret_access_key: SecretStr = Field(min_length=1)
    media_s3_region: str = "us-east-1"


@contextmanager
def use_object_store(settings: Settings) -> Iterator[LocalStore | S3Store]:
    """Yield the store. Its failures, such as a full disk, become ServiceUnavailableError."""
    try:
        yield open_object_store(settings.media_store)
    except (BaseError, OSError) as error:
        logger.exception("media_store_failed")
        raise ServiceUnavailableError("service_unavailable", "media_store failed") from error


@cache
def open_object_store(location: str) -> LocalStore | S3Store:
    if not location.startswith("s3://"):
        return LocalStore(location, mkdir=True)
    s3_settings = S3Settings()
    return S3Store.from_url(
        location,
        endpoint=s3_settings.media_s3_endpoint,
        access_key_id=s3_settings.media_s3_access_key_id,
        secret_access_key=s3_settings.media_s3_secret_access_key.get_secret_value(),
        region=s3_settings.media_s3_region,
        # The timeout covers a whole response, which a phone reads at its own speed.
        client_options={"allow_http": True, "timeout": "1h"},
    )
