"""Encryption at rest of a channel's secrets."""

import base64

from cryptography.fernet import Fernet
from pydantic import BaseModel, Field

from trato.channels.errors import ChannelDisconnectedError
from trato.channels.models import Channel
from trato.core.settings import Settings


class ChannelCredentials(BaseModel):
    access_token: str = Field(repr=False)
    app_secret: str = Field(repr=False)


def encrypt_credentials(settings: Settings, credentials: ChannelCredentials) -> bytes:
    return _create_cipher(settings).encrypt(credentials.model_dump_json().encode())


def decrypt_credentials(settings: Settings, channel: Channel) -> ChannelCredentials:
    if channel.encrypted_credentials is None:
        raise ChannelDisconnectedError
    plaintext = _create_cipher(settings).decrypt(channel.encrypted_credentials)
    return ChannelCredentials.model_validate_json(plaintext)


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(settings.derive_key("channel_credentials")))
