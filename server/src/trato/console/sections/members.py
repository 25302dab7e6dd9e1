from typing import Annotated
from uuid import UUID

from fastapi import Depends, Response

from trato.accounts.invitations import list_invitations
from trato.accounts.password_resets import create_colleague_reset_link
from trato.console.dependencies import CurrentManager, create_console_router
from trato.console.rendering import Renderer
from trato.core.dependencies import DatabaseSession
from trato.core.records import load_record
from trato.team import service
from trato.team.reassignment import count_workload
from trato.team.schemas import Deactivation, RoleUpdate
from trato.users.models import User
from trato.users.service import list_users
from trato.web.forms import WHOLE_FORM, FormState, SubmittedForm

router = create_console_router("/team")

_ERROR_MESSAGES = {
    "last_manager": (WHOLE_FORM, "A empresa precisa de um gerente. Promova outra pessoa antes.")
}


def _load_member(session: DatabaseSession, actor: CurrentManager, user_id: UUID) -> User:
    return load_record(session, actor.org_id, User, user_id)


_Member = Annotated[User, Depends(_load_member)]


@router.get("")
def show_team(renderer: Renderer, session: DatabaseSession, actor: CurrentManager) -> Response:
    return renderer.render_page(
        "console/team/list.html",
        users=list_users(session, actor),
        invitations=list_invitations(session, actor),
    )


@router.get("/{user_id:uuid}")
def show_member(renderer: Renderer, member: _Member) -> Response:
    return _render_member(renderer, member, FormState({"role": member.role, "email": member.email}))


@router.post("/{user_id:uuid}")
def submit_member_role(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    member: _Member,
    form: SubmittedForm,
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        service.change_role(session, actor, member.id, form.parse_values(RoleUpdate).role)
        return renderer.redirect_to("/console/team", f"Função de {member.name} salva.")
    return _render_member(renderer, member, form)


@router.post("/{user_id:uuid}/reset-link")
def submit_reset_link_request(
    renderer: Renderer, session: DatabaseSession, actor: CurrentManager, member: _Member
) -> Response:
    link = create_colleague_reset_link(session, actor, member.id)
    return renderer.render_page("console/team/reset_link.html", member=member, link=link)


@router.get("/{user_id:uuid}/deactivate")
def show_deactivation(renderer: Renderer, actor: CurrentManager, member: _Member) -> Response:
    form = FormState(Deactivation(successor_id=actor.id).model_dump())
    return _render_deactivation(renderer, member, form)


@router.post("/{user_id:uuid}/deactivate")
def submit_deactivation(
    renderer: Renderer,
    session: DatabaseSession,
    actor: CurrentManager,
    member: _Member,
    form: SubmittedForm,
) -> Response:
    with form.capture_errors(_ERROR_MESSAGES):
        service.deactivate_user(session, actor, member.id, form.parse_values(Deactivation))
        return renderer.redirect_to("/console/team", f"Acesso de {member.name} desativado.")
    return _render_deactivation(renderer, member, form)


def _render_member(renderer: Renderer, member: User, form: FormState) -> Response:
    sends_mail = renderer.runtime.settings.smtp_url is not None
    return renderer.render_page(
        "console/team/member.html", form, member=member, sends_mail=sends_mail
    )


def _render_deactivation(renderer: Renderer, member: User, form: FormState) -> Response:
    users = list_users(renderer.session, renderer.actor)
    return renderer.render_page(
        "console/team/deactivation.html",
        form,
        member=member,
        workload=count_workload(renderer.session, member),
        successors=[
            (user.id, user.name) for user in users if user.is_active and user.id != member.id
        ],
    )
