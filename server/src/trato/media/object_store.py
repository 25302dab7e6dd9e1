"""The object store that `settings.media_store` names."""

from functools import cache

from obstore.store import LocalStore, S3Store
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings

from trato.core.settings import Settings


class S3Settings(BaseSettings):
    """Without an explicit endpoint and keys, the S3 client would query cloud metadata."""

    media_s3_endpoint: str = Field(pattern=r"^https?://")
    media_s3_access_key_id: str = Field(min_length=1)
    media_s3_secret_access_key: SecretStr = Field(min_length=1)
    media_s3_region: str = "us-east-1"


def get_object_store(settings: Settings) -> LocalStore | S3Store:
    return _open_object_store(settings.media_store)


@cache
def _open_object_store(location: str) -> LocalStore | S3Store:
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
