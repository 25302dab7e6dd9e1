"""The Graph API requests that connect a channel to its Meta app and inspect that connection."""

import hmac
from enum import StrEnum

from cryptography.fernet import InvalidToken

from trato.channels.credentials import ChannelCredentials, decrypt_credentials, encrypt_credentials
from trato.channels.errors import ChannelDisconnectedError
from trato.channels.models import Channel, ChannelType
from trato.core.errors import ApiError
from trato.core.runtime import Runtime
from trato.core.settings import Settings
from trato.providers.graph_api import GraphApiClient
from trato.providers.interface import ProviderRequestError
from trato.providers.payloads import PayloadNode

_INVALID_TOKEN_CODE = 190
_EXPIRED_TOKEN_SUBCODE = 463
_TRANSIENT_ERROR_CODES = {1, 2, 4, 17, 32, 613, 80007, 80008}

_WEBHOOK_OBJECTS = {
    ChannelType.WHATSAPP: "whatsapp_business_account",
    ChannelType.MESSENGER: "page",
    ChannelType.INSTAGRAM: "instagram",
}
WEBHOOK_FIELDS = {
    ChannelType.WHATSAPP: [
        "messages",
        "message_template_status_update",
        "smb_message_echoes",
        "user_id_update",
    ],
    ChannelType.MESSENGER: [
        "messages",
        "message_deliveries",
        "message_echoes",
        "message_edits",
        "message_reactions",
        "message_reads",
        "messaging_postbacks",
    ],
    ChannelType.INSTAGRAM: [
        "messages",
        "message_reactions",
        "messaging_postbacks",
        "messaging_seen",
    ],
}


class ChannelFault(StrEnum):
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    CREDENTIALS_UNREADABLE = "credentials_unreadable"
    TOKEN_EXPIRED = "token_expired"
    TOKEN_INVALID = "token_invalid"
    APP_SECRET_MISMATCH = "app_secret_mismatch"
    ACCESS_DENIED = "access_denied"
    NOT_SUBSCRIBED = "not_subscribed"
    WEBHOOK_NOT_CONFIGURED = "webhook_not_configured"


class ChannelFaultError(ApiError):
    status_code = 422

    def __init__(self, fault: ChannelFault) -> None:
        super().__init__(fault, f"the channel's connection to Meta has the fault {fault}")
        self.fault = fault


def build_webhook_url(settings: Settings) -> str:
    return f"{settings.public_url}/webhooks/meta"


def load_credentials(settings: Settings, channel: Channel) -> ChannelCredentials:
    try:
        return decrypt_credentials(settings, channel)
    except (ChannelDisconnectedError, InvalidToken) as error:
        # They were erased, or encrypted with another secret_key.
        raise ChannelFaultError(ChannelFault.CREDENTIALS_UNREADABLE) from error


class MetaAppClient:
    """Every method raises ChannelFaultError when Meta refuses or its answer shows a fault."""

    def __init__(
        self, runtime: Runtime, channel_type: ChannelType, credentials: ChannelCredentials
    ) -> None:
        self._runtime = runtime
        self._channel_type = channel_type
        self._credentials = credentials
        # Credentials are checked before they are stored, so this row is never added to a session.
        channel = Channel(encrypted_credentials=encrypt_credentials(runtime.settings, credentials))
        self._client = GraphApiClient(runtime, channel)

    def fetch_app_id(self) -> str:
        return _require_id(self._send_request("GET", ["app"]))

    def fetch_page_channel_id(self) -> str:
        """Return the id of the token's Page or, for Instagram, of that Page's linked account."""
        if self._channel_type == ChannelType.MESSENGER:
            return self._fetch_page_id()
        page = self._send_request("GET", ["me"], fields="instagram_business_account")
        return _require_id(page.get_child("instagram_business_account"))

    def verify_access(self, external_id: str, business_account_id: str | None) -> None:
        """Require that the token controls `external_id`. Reading a public Page proves nothing."""
        if business_account_id:
            listing = self._send_request("GET", [business_account_id, "phone_numbers"], limit="200")
            has_access = external_id in [item.get_text("id") for item in listing.get_items("data")]
        else:
            has_access = external_id == self.fetch_page_channel_id()
        if not has_access:
            raise ChannelFaultError(ChannelFault.ACCESS_DENIED)

    def subscribe_app(self, business_account_id: str | None) -> None:
        """Make Meta send the events of the WhatsApp account, or else of the Page, to the app."""
        if business_account_id:
            self._send_request("POST", [business_account_id, "subscribed_apps"])
        else:
            # The list replaces the previous one, and both channel types share the Page.
            fields = ",".join(WEBHOOK_FIELDS[ChannelType.MESSENGER])
            path = [self._fetch_page_id(), "subscribed_apps"]
            self._send_request("POST", path, subscribed_fields=fields)

    def verify_subscription(self, app_id: str, business_account_id: str | None) -> None:
        path = [business_account_id or self._fetch_page_id(), "subscribed_apps"]
        app_ids = [
            item.get_text("whatsapp_business_api_data", "id") or item.get_text("id")
            for item in self._send_request("GET", path).get_items("data")
        ]
        if app_id not in app_ids:
            raise ChannelFaultError(ChannelFault.NOT_SUBSCRIBED)

    def verify_webhook(self, app_id: str) -> None:
        """Require that the app sends this channel type's `messages` field to this server."""
        app_secret = self._credentials.app_secret
        app_token = ChannelCredentials(access_token=f"{app_id}|{app_secret}", app_secret=app_secret)
        app_client = MetaAppClient(self._runtime, self._channel_type, app_token)
        if build_webhook_url(self._runtime.settings) not in app_client.list_callback_urls(app_id):
            raise ChannelFaultError(ChannelFault.WEBHOOK_NOT_CONFIGURED)

    def list_callback_urls(self, app_id: str) -> list[str | None]:
        """List where the app sends messages. Meta answers only to an app access token."""
        return [
            item.get_text("callback_url")
            for item in self._send_request("GET", [app_id, "subscriptions"]).get_items("data")
            if item.get_text("object") == _WEBHOOK_OBJECTS[self._channel_type]
            and item.get_child("active").value
            and "messages" in [field.get_text("name") for field in item.get_items("fields")]
        ]

    def _fetch_page_id(self) -> str:
        # Only a Page has a category, so Meta refuses this request for a user's token.
        return _require_id(self._send_request("GET", ["me"], fields="id,category"))

    def _send_request(self, method: str, path: list[str], **params: str) -> PayloadNode:
        # Meta verifies the proof, which reveals a wrong app secret before any webhook is lost.
        params["appsecret_proof"] = compute_app_secret_proof(self._credentials)
        try:
            return self._client.send_request(method, path, params=params)
        except ProviderRequestError as failure:
            raise ChannelFaultError(_classify_error(failure.error)) from failure


def compute_app_secret_proof(credentials: ChannelCredentials) -> str:
    key, message = credentials.app_secret.encode(), credentials.access_token.encode()
    return hmac.digest(key, message, "sha256").hex()


def _require_id(node: PayloadNode) -> str:
    if node_id := node.get_text("id"):
        return node_id
    raise ChannelFaultError(ChannelFault.ACCESS_DENIED)


def _classify_error(error: PayloadNode | None) -> ChannelFault:
    if error is None:
        return ChannelFault.PROVIDER_UNAVAILABLE
    # This error has no code of its own.
    if "appsecret_proof" in (error.get_text("message") or ""):
        return ChannelFault.APP_SECRET_MISMATCH
    if error.get_integer("code") == _INVALID_TOKEN_CODE:
        is_expired = error.get_integer("error_subcode") == _EXPIRED_TOKEN_SUBCODE
        return ChannelFault.TOKEN_EXPIRED if is_expired else ChannelFault.TOKEN_INVALID
    if error.get_integer("code") in _TRANSIENT_ERROR_CODES:
        return ChannelFault.PROVIDER_UNAVAILABLE
    return ChannelFault.ACCESS_DENIED
