"""Pages for a user who is not signed in: accepting an invitation and resetting a password."""

from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.orm import Session

from trato.accounts import invitations, password_resets
from trato.accounts.schemas import InvitationAcceptance, NewPassword, PasswordResetRequest
from trato.console.cookies import start_console_session
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.organizations.models import Organization
from trato.users.models import Role
from trato.web.forms import WHOLE_FORM, FormState, SubmittedForm, reject_cross_origin_form
from trato.web.pages import get_client_address, render_form_page, render_page

router = APIRouter(prefix="/account", include_in_schema=False)

_SAME_ORIGIN = [Depends(reject_cross_origin_form)]
_ERROR_MESSAGES = {
    "email_in_use": (
        WHOLE_FORM,
        "Este e-mail já tem uma conta ativa em outra empresa. Peça um convite para outro e-mail.",
    ),
    "rate_limited": (WHOLE_FORM, "Muitos pedidos. Aguarde 1 hora e tente de novo."),
}


@router.get("/invitation")
def show_invitation_form(request: Request, session: DatabaseSession, token: str = "") -> Response:
    return _render_invitation_form(request, session, token, FormState())


@router.post("/invitation", dependencies=_SAME_ORIGIN)
def submit_invitation_form(
    request: Request, form: SubmittedForm, session: DatabaseSession, token: str = ""
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        acceptance = form.parse_values(InvitationAcceptance)
        user = invitations.accept_invitation(session, token, acceptance)
        if user.role != Role.MANAGER:
            return render_page(request, "account/ready.html", heading="Conta criada", user=user)
        response = RedirectResponse("/console", 303)
        start_console_session(response, session, user)
        return response
    return _render_invitation_form(request, session, token, form)


def _render_invitation_form(
    request: Request, session: Session, token: str, form: FormState
) -> Response:
    invitation = invitations.load_invitation_by_token(session, token)
    organization = session.get_one(Organization, invitation.org_id)
    return render_form_page(
        request, "account/invitation.html", form, email=invitation.email, organization=organization
    )


@router.get("/forgot-password")
def show_reset_request_form(request: Request, runtime: CurrentRuntime) -> Response:
    if runtime.settings.smtp_url is None:
        return render_page(request, "account/ask_manager.html")
    return render_form_page(request, "account/forgot_password.html", FormState())


@router.post("/forgot-password", dependencies=_SAME_ORIGIN)
def submit_reset_request_form(
    request: Request, form: SubmittedForm, runtime: CurrentRuntime, tasks: BackgroundTasks
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        email = form.parse_values(PasswordResetRequest).email
        client_address = get_client_address(request)
        password_resets.enforce_reset_request_limits(runtime.settings, email, client_address)
        tasks.add_task(password_resets.send_reset_email, runtime, email)
        return render_page(request, "account/check_email.html", email=email)
    return render_form_page(request, "account/forgot_password.html", form)


@router.get("/new-password")
def show_new_password_form(request: Request, session: DatabaseSession, token: str = "") -> Response:
    user = password_resets.lock_user_by_reset_token(session, token)
    return render_form_page(request, "account/new_password.html", FormState(), email=user.email)


@router.post("/new-password", dependencies=_SAME_ORIGIN)
def submit_new_password_form(
    request: Request, form: SubmittedForm, session: DatabaseSession, token: str = ""
) -> Response:
    user = password_resets.lock_user_by_reset_token(session, token)
    with form.capture_errors():
        password_resets.reset_password(session, user, form.parse_values(NewPassword).password)
        return render_page(request, "account/ready.html", heading="Senha alterada", user=user)
    return render_form_page(request, "account/new_password.html", form, email=user.email)
