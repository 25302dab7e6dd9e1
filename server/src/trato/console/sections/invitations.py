from uuid import UUID

from fastapi import Response

from trato.accounts import invitations
from trato.accounts.schemas import InvitationCreate
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.users.models import Role
from trato.web.forms import FormState, SubmittedForm

router = create_console_router("/team/invitations")

_ERROR_MESSAGES = {"already_member": ("email", "Esta pessoa já faz parte da equipe.")}


@router.get("/new")
def show_new_invitation(renderer: Renderer) -> Response:
    return renderer.render_page("console/team/new_invitation.html", FormState({"role": Role.AGENT}))


@router.post("/new")
def submit_new_invitation(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    runtime: CurrentRuntime,
    form: SubmittedForm,
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        draft = form.parse_values(InvitationCreate)
        link = invitations.invite_user(session, actor, draft)
        if link is None:
            return renderer.redirect_to("/console/team", f"Convite enviado para {draft.email}.")
        return renderer.render_page(
            "console/team/invitation_link.html",
            email=draft.email,
            link=link,
            has_mail_failed=runtime.settings.smtp_url is not None,
        )
    return renderer.render_page("console/team/new_invitation.html", form)


@router.get("/{invitation_id:uuid}")
def show_invitation(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, invitation_id: UUID
) -> Response:
    invitation = invitations.load_invitation(session, actor, invitation_id)
    form = FormState({"email": invitation.email, "role": invitation.role})
    return renderer.render_page("console/team/invitation.html", form, invitation=invitation)


@router.post("/{invitation_id:uuid}/cancel")
def submit_invitation_cancellation(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, invitation_id: UUID
) -> Response:
    invitations.cancel_invitation(session, actor, invitation_id)
    return renderer.redirect_to("/console/team", "Convite cancelado.")
