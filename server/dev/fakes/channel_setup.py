"""The Graph API endpoints that connect a channel and check its health.

The development token controls the seeded Page and Instagram account, and every WhatsApp account
"9<digits>", whose one phone number is "1<digits>". This module sorts before `graph_api`, so that
/graph/app and /graph/me take precedence over that module's /graph/{node_id}.
"""

import hmac
from dataclasses import dataclass, field
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Header
from fastapi.responses import JSONResponse

from dev.accounts import INSTAGRAM_ACCOUNT_ID, MESSENGER_PAGE_ID
from dev.settings import DEV_CREDENTIALS
from trato.core.dependencies import CurrentRuntime

APP_ID = "800000000000001"
EXPIRED_ACCESS_TOKEN = "expired-access-token"

router = APIRouter(prefix="/graph")


@dataclass
class FakeMetaApp:
    unsubscribed_node_ids: set[str] = field(default_factory=set)
    # None stands for this server's own webhook URL.
    callback_url: str | None = None


meta_app = FakeMetaApp()


@dataclass(frozen=True)
class _GraphRequest:
    authorization: Annotated[str, Header()] = ""
    appsecret_proof: str | None = None

    def build_response(
        self, body: dict[str, Any] | None, expected_token: str = DEV_CREDENTIALS.access_token
    ) -> JSONResponse:
        """Answer with `body` if the credentials are valid. None is a node that is not visible."""
        token = self.authorization.removeprefix("Bearer ")
        proof = hmac.digest(DEV_CREDENTIALS.app_secret.encode(), token.encode(), "sha256").hex()
        if token == EXPIRED_ACCESS_TOKEN:
            error = {"code": 190, "error_subcode": 463, "message": "Session has expired"}
        elif token != expected_token:
            error = {"code": 190, "message": "Invalid OAuth access token"}
        elif self.appsecret_proof not in (None, proof):
            error = {"code": 100, "message": "Invalid appsecret_proof provided in the API argument"}
        elif body is None:
            error = {"code": 100, "error_subcode": 33, "message": "Unsupported get request"}
        else:
            return JSONResponse(body)
        return JSONResponse({"error": error}, 400)


_Request = Annotated[_GraphRequest, Depends()]


@router.get("/app")
def get_app(request: _Request) -> JSONResponse:
    return request.build_response({"id": APP_ID, "name": "Trato"})


@router.get("/me")
def get_page(request: _Request, fields: str = "id") -> JSONResponse:
    page = {
        "id": MESSENGER_PAGE_ID,
        "category": "Furniture store",
        "instagram_business_account": {"id": INSTAGRAM_ACCOUNT_ID},
    }
    return request.build_response({name: page[name] for name in ["id", *fields.split(",")]})


@router.get("/{account_id}/phone_numbers")
def list_phone_numbers(request: _Request, account_id: str) -> JSONResponse:
    listing = {"data": [{"id": f"1{account_id[1:]}"}]}
    return request.build_response(listing if account_id.startswith("9") else None)


@router.get("/{node_id}/subscribed_apps")
def list_subscribed_apps(request: _Request, node_id: str) -> JSONResponse:
    app = {"id": APP_ID}
    item = app if node_id == MESSENGER_PAGE_ID else {"whatsapp_business_api_data": app}
    is_subscribed = node_id not in meta_app.unsubscribed_node_ids
    return request.build_response({"data": [item] if is_subscribed else []})


@router.post("/{node_id}/subscribed_apps")
def subscribe_app(request: _Request, node_id: str) -> JSONResponse:
    response = request.build_response({"success": True})
    if response.status_code == 200:
        meta_app.unsubscribed_node_ids.discard(node_id)
    return response


@router.get(f"/{APP_ID}/subscriptions")
def list_webhook_subscriptions(request: _Request, runtime: CurrentRuntime) -> JSONResponse:
    subscription = {
        "callback_url": meta_app.callback_url or f"{runtime.settings.public_url}/webhooks/meta",
        "active": True,
        "fields": [{"name": "messages", "version": "v26.0"}],
    }
    object_names = ["whatsapp_business_account", "page", "instagram"]
    return request.build_response(
        {"data": [{"object": name, **subscription} for name in object_names]},
        expected_token=f"{APP_ID}|{DEV_CREDENTIALS.app_secret}",
    )
