"""Signing in to and out of the console."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import RedirectResponse

from trato.auth.service import revoke_device_session
from trato.auth.sign_in_page import SignInForm, authenticate_form, render_sign_in_page
from trato.console.cookies import SESSION_COOKIE, delete_cookie, start_console_session
from trato.console.dependencies import CurrentManager
from trato.core.dependencies import DatabaseSession
from trato.users.models import Role
from trato.web.forms import reject_cross_origin_form

router = APIRouter(prefix="/console", include_in_schema=False)


@router.get("/sign-in")
def show_console_sign_in(request: Request) -> Response:
    return render_sign_in_page(request)


@router.post("/sign-in", dependencies=[Depends(reject_cross_origin_form)])
def submit_console_sign_in(
    request: Request,
    session: DatabaseSession,
    form: Annotated[SignInForm, Form()],
    next_path: Annotated[str, Query(alias="next")] = "",
) -> Response:
    user = authenticate_form(request, session, form)
    if isinstance(user, Response):
        return user
    if not user.is_active:
        return render_sign_in_page(request, 403, email=form.email, error="no_membership")
    if user.role != Role.MANAGER:
        return render_sign_in_page(request, 403, email=form.email, error="manager_required")
    response = RedirectResponse(next_path if next_path.startswith("/console/") else "/console", 303)
    start_console_session(response, session, user)
    return response


@router.post("/sign-out")
def submit_console_sign_out(actor: CurrentManager, session: DatabaseSession) -> Response:
    revoke_device_session(session, actor.device_session_id)
    response = RedirectResponse("/console/sign-in", 303)
    delete_cookie(response, SESSION_COOKIE)
    return response
