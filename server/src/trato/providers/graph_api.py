"""Requests to Meta's Graph API."""

from typing import Any

import httpx

from trato.channels.credentials import decrypt_credentials
from trato.channels.models import Channel
from trato.core.runtime import Runtime
from trato.messages.models import MessageError
from trato.providers.interface import SendOutcomeUnknownError, SendRejectedError
from trato.providers.payloads import PayloadNode, parse_payload


def post_message(runtime: Runtime, channel: Channel, body: dict[str, Any]) -> PayloadNode:
    """Post `body` to the channel's `messages` edge and return the response body."""
    credentials = decrypt_credentials(runtime.settings, channel)
    try:
        response = runtime.http_client.post(
            f"{runtime.settings.graph_api_url}/{channel.external_id}/messages",
            json=body,
            headers={"Authorization": f"Bearer {credentials.access_token}"},
        )
    except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
        # No byte of the request was sent.
        raise SendRejectedError(MessageError.PROVIDER_UNAVAILABLE) from error
    except httpx.HTTPError as error:
        raise SendOutcomeUnknownError from error
    return parse_payload(response.content)
