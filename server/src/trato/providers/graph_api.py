"""Requests to Meta's Graph API."""

from collections.abc import Callable
from typing import Any
from urllib.parse import quote

import httpx

from trato.channels.credentials import decrypt_credentials
from trato.channels.limits import get_channel_limits
from trato.channels.models import Channel
from trato.core.runtime import Runtime
from trato.media.files import open_file
from trato.media.models import Media
from trato.messages.models import MessageError, MessageKind
from trato.providers.interface import (
    ProviderRequestError,
    SendOutcomeUnknownError,
    SendRejectedError,
)
from trato.providers.payloads import PayloadNode, parse_payload

ErrorClassifier = Callable[[PayloadNode], MessageError]


class GraphApiClient:
    """Calls the Graph API with the access token of one channel."""

    def __init__(self, runtime: Runtime, channel: Channel) -> None:
        self._runtime = runtime
        access_token = decrypt_credentials(runtime.settings, channel).access_token
        self.headers = {"Authorization": f"Bearer {access_token}"}

    def send_request(self, method: str, path: list[str], **options: Any) -> PayloadNode:
        """Make a request that is safe to repeat. `options` are those of `httpx.Client.request`."""
        try:
            response = self._fetch_response(method, path, **options)
        except httpx.HTTPError as error:
            raise ProviderRequestError(type(error).__name__) from error
        payload = parse_payload(response.content)
        if not response.is_success or payload.value is None:
            error_code = payload.get_integer("error", "code")
            raise ProviderRequestError(
                f"status {response.status_code}, error code {error_code}",
                None if error_code is None else payload.get_child("error"),
            )
        return payload

    def post_message(
        self, node_id: str, body: dict[str, Any], classify_error: ErrorClassifier
    ) -> str:
        """Post `body` to the `messages` edge of `node_id`, and return the message id."""
        try:
            response = self._fetch_response("POST", [node_id, "messages"], json=body)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            # No byte of the request was sent.
            raise SendRejectedError(MessageError.PROVIDER_UNAVAILABLE) from error
        except httpx.HTTPError as error:
            raise SendOutcomeUnknownError from error
        payload = parse_payload(response.content)
        whatsapp_message = payload.get_first_item("messages")
        if message_id := payload.get_id("message_id") or whatsapp_message.get_id("id"):
            return message_id
        if payload.get_integer("error", "code") is None:
            # The response came from a proxy, which does not know whether Meta took the message.
            raise SendOutcomeUnknownError
        raise SendRejectedError(classify_error(payload.get_child("error")))

    def upload_media(
        self,
        path: list[str],
        file_field: str,
        media: Media,
        form: dict[str, str],
        classify_error: ErrorClassifier,
    ) -> str:
        """Return the id of the upload. The customer sees nothing yet, so any failure is known."""
        try:
            with open_file(self._runtime.settings, media) as file:
                files = {file_field: (media.file_name, file, media.mime)}
                payload = self.send_request("POST", path, data=form, files=files)
        except ProviderRequestError as failure:
            reason = classify_error(failure.error) if failure.error else None
            raise SendRejectedError(reason or MessageError.PROVIDER_UNAVAILABLE) from failure
        if upload_id := payload.get_text("id") or payload.get_text("attachment_id"):
            return upload_id
        raise SendRejectedError(MessageError.MEDIA_REJECTED)

    def _fetch_response(self, method: str, path: list[str], **options: Any) -> httpx.Response:
        segments = [quote(segment, safe="") for segment in path]
        url = "/".join([self._runtime.settings.graph_api_url, *segments])
        return self._runtime.http_client.request(method, url, headers=self.headers, **options)


def get_attachment_kind(channel: Channel, media: Media) -> MessageKind:
    limit = get_channel_limits(channel).find_media_limit(media.mime)
    if limit is None:
        raise SendRejectedError(MessageError.MEDIA_REJECTED)
    return limit.kind
