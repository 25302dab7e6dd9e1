from typing import Annotated, Literal

from authlib.oauth2 import OAuth2Error
from fastapi import APIRouter, Depends, Form, Request, Response
from pydantic import BaseModel

from trato.auth.oauth import OAuthServer, ParameterRequest
from trato.auth.service import revoke_device_session
from trato.auth.sign_in_page import SignInForm, authenticate_form, render_sign_in_page
from trato.auth.tokens import TokenPair, decode_refresh_token
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.core.schemas import InputText
from trato.web.pages import get_client_address, render_page


async def _count_address_request(request: Request) -> None:
    request.app.state.request_rate_limiter.count_request(get_client_address(request))


router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(_count_address_request)])


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token"]
    client_id: InputText
    code: InputText | None = None
    code_verifier: InputText | None = None
    redirect_uri: InputText | None = None
    refresh_token: InputText | None = None


class OAuthError(BaseModel):
    error: str
    error_description: str | None = None


@router.get("/authorize", include_in_schema=False)
def show_sign_in_page(
    request: Request, session: DatabaseSession, runtime: CurrentRuntime
) -> Response:
    server = OAuthServer(session, runtime.settings)
    try:
        server.get_consent_grant(ParameterRequest(request.query_params))
    except OAuth2Error as error:
        return _render_invalid_link(request, error)
    return render_sign_in_page(request)


@router.post("/authorize", include_in_schema=False)
def submit_sign_in_page(
    request: Request,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    form: Annotated[SignInForm, Form()],
) -> Response:
    server = OAuthServer(session, runtime.settings)
    oauth_request = ParameterRequest(request.query_params)
    try:
        grant = server.get_consent_grant(oauth_request)
    except OAuth2Error as error:
        return _render_invalid_link(request, error)
    user = authenticate_form(request, session, form)
    if isinstance(user, Response):
        return user
    return server.create_authorization_response(oauth_request, grant_user=user, grant=grant)


@router.post("/token", response_model=TokenPair, responses={400: {"model": OAuthError}})
def create_tokens(
    session: DatabaseSession, runtime: CurrentRuntime, form: Annotated[TokenRequest, Form()]
) -> Response:
    """Exchange an authorization code or a refresh token (RFC 6749)."""
    server = OAuthServer(session, runtime.settings)
    return server.create_token_response(ParameterRequest(form.model_dump(exclude_none=True)))


@router.post("/revoke", status_code=204)
def revoke_session(
    session: DatabaseSession, runtime: CurrentRuntime, token: Annotated[InputText, Form()]
) -> None:
    """End the session of the refresh token `token`."""
    revoke_device_session(session, decode_refresh_token(runtime.settings, token).sid)


def _render_invalid_link(request: Request, error: OAuth2Error) -> Response:
    return render_page(request, "auth/invalid_link.html", 400, detail=error.description)
