"""The OAuth 2 authorization server on Authlib: authorization code with PKCE, and refresh."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from authlib.oauth2 import rfc6749
from authlib.oauth2.rfc6749.requests import BasicOAuth2Payload
from authlib.oauth2.rfc7636 import CodeChallenge
from fastapi.responses import JSONResponse, Response
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from trato.auth.models import AuthorizationCode, DeviceSession
from trato.auth.service import create_device_session, rotate_refresh_token
from trato.auth.tokens import decode_refresh_token, issue_tokens
from trato.core.clock import get_current_time
from trato.core.errors import UnauthorizedError
from trato.core.settings import Settings
from trato.core.signing import hash_token
from trato.users.models import User

CLIENT_ID = "trato-mobile"
AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=5)


@dataclass
class MobileClient(rfc6749.ClientMixin):
    """The only client. It is public: PKCE takes the place of a client secret."""

    redirect_uris: list[str]

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in self.redirect_uris

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type in {"authorization_code", "refresh_token"}


_Request = rfc6749.OAuth2Request[MobileClient, User]


class ParameterRequest(_Request):
    def __init__(self, parameters: Mapping[str, str]) -> None:
        # Authlib uses the URI only to require HTTPS, which ends at the proxy before this process.
        super().__init__("POST", "https://localhost/auth")
        self.payload = BasicOAuth2Payload(parameters)

    @property
    def form(self) -> Mapping[str, str]:
        return self.payload.data


@dataclass
class _CodeCredential(rfc6749.AuthorizationCodeMixin):
    row: AuthorizationCode

    def get_redirect_uri(self) -> str:
        return self.row.redirect_uri

    def get_scope(self) -> None:
        return None


@dataclass
class _RefreshCredential(rfc6749.TokenMixin):
    device_session: DeviceSession

    def check_client(self, client: MobileClient) -> bool:
        return client.get_client_id() == CLIENT_ID

    def get_scope(self) -> None:
        return None


class _S256CodeChallenge(CodeChallenge):
    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]  # noqa: RUF012

    def get_authorization_code_challenge(self, authorization_code: _CodeCredential) -> str:
        return authorization_code.row.code_challenge

    def get_authorization_code_challenge_method(self, authorization_code: _CodeCredential) -> str:
        return "S256"


class _CodeGrant(rfc6749.AuthorizationCodeGrant[MobileClient, User, _CodeCredential]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012
    server: "OAuthServer"

    def save_authorization_code(self, code: str, request: _Request) -> None:
        self.server.session.add(
            AuthorizationCode(
                org_id=request.user.org_id,
                user_id=request.user.id,
                code_hash=hash_token(code),
                redirect_uri=request.payload.redirect_uri,
                code_challenge=request.payload.data["code_challenge"],
                expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: MobileClient) -> _CodeCredential | None:
        # FOR UPDATE: of two concurrent requests, only one redeems the code.
        row = self.server.session.scalar(
            select(AuthorizationCode)
            .where(
                AuthorizationCode.code_hash == hash_token(code),
                AuthorizationCode.expires_at > func.now(),
            )
            .with_for_update()
        )
        return _CodeCredential(row) if row else None

    def delete_authorization_code(self, authorization_code: _CodeCredential) -> None:
        self.server.session.delete(authorization_code.row)

    def authenticate_user(self, authorization_code: _CodeCredential) -> User | None:
        return self.server.session.get(User, authorization_code.row.user_id)


class _RefreshGrant(rfc6749.RefreshTokenGrant[MobileClient, User, _RefreshCredential]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]  # noqa: RUF012
    INCLUDE_NEW_REFRESH_TOKEN = True
    server: "OAuthServer"

    def authenticate_refresh_token(self, refresh_token: str) -> _RefreshCredential | None:
        try:
            claims = decode_refresh_token(self.server.settings, refresh_token)
        except UnauthorizedError:
            return None
        device_session = rotate_refresh_token(self.server.session, claims)
        return _RefreshCredential(device_session) if device_session else None

    def authenticate_user(self, refresh_token: _RefreshCredential) -> User | None:
        return self.server.session.get(User, refresh_token.device_session.user_id)

    def revoke_old_credential(self, refresh_token: _RefreshCredential) -> None:
        """Do nothing: `rotate_refresh_token` has already advanced the generation."""


class OAuthServer(rfc6749.AuthorizationServer[MobileClient, User, Response]):
    """Serves one request, inside that request's transaction."""

    defer_anonymous_errors = False

    def __init__(self, session: Session, settings: Settings) -> None:
        super().__init__()
        self.session = session
        self.settings = settings
        self.register_grant(_CodeGrant, [_S256CodeChallenge()])
        self.register_grant(_RefreshGrant)
        self.register_token_generator("default", self._generate_tokens)

    def _generate_tokens(self, user: User, request: _Request, **_options: Any) -> dict[str, Any]:
        if request.refresh_token:
            device_session = request.refresh_token.device_session
        else:
            device_session = create_device_session(self.session, user)
        return issue_tokens(self.settings, device_session).model_dump()

    def query_client(self, client_id: str) -> MobileClient | None:
        return MobileClient(self.settings.oauth_redirect_uris) if client_id == CLIENT_ID else None

    def save_token(self, token: dict[str, Any], request: _Request) -> None:
        """Do nothing: tokens are signed, not stored."""

    def send_signal(self, name: str, *args: Any, **kwargs: Any) -> None:
        """Do nothing: no signal has a receiver."""

    def create_oauth2_request(self, request: ParameterRequest) -> ParameterRequest:
        return request

    def handle_response(
        self, status: int | None, body: dict[str, Any] | str | None, headers: list[tuple[str, str]]
    ) -> Response:
        response_class = JSONResponse if isinstance(body, dict) else Response
        return response_class(body, status or 200, dict(headers))
