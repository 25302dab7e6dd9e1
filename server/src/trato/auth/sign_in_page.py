"""The sign-in form, which the app's authorization endpoint and the console both serve."""

from fastapi import Request, Response
from pydantic import BaseModel, Field
from sqlalchemy.orm import Session

from trato.auth.passwords import MAX_PASSWORD_LENGTH, verify_credentials
from trato.core.errors import RateLimitedError
from trato.core.runtime import get_session_runtime
from trato.core.schemas import InputText
from trato.users.models import User
from trato.web.pages import get_client_address, render_page


class SignInForm(BaseModel):
    email: InputText = Field(default="", max_length=320)
    password: str = Field(default="", max_length=MAX_PASSWORD_LENGTH, repr=False)


def render_sign_in_page(
    request: Request, status_code: int = 200, *, email: str = "", error: str | None = None
) -> Response:
    return render_page(request, "auth/sign_in.html", status_code, email=email, error=error)


def authenticate_form(request: Request, session: Session, form: SignInForm) -> User | Response:
    """Return the user that `form` identifies, or the sign-in page with the reason for refusal."""
    try:
        user = verify_credentials(
            session,
            get_session_runtime(session).settings,
            email=form.email,
            password=form.password,
            client_address=get_client_address(request),
        )
    except RateLimitedError:
        return render_sign_in_page(request, 429, email=form.email, error="rate_limited")
    return user or render_sign_in_page(request, 400, email=form.email, error="credentials")
