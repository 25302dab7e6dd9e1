import pytest
from pydantic import SecretStr
from sqlalchemy import func, update

from tests.support.console import extract_link, extract_text
from tests.support.oauth import request_profile, sign_in_user, submit_credentials
from tests.support.waiting import run_concurrently
from trato.accounts.models import Invitation

EMAIL = "nova@example.com"
PASSWORD = "uma senha longa"


def submit_invitation(console, email=EMAIL, role="agent"):
    return console.submit_form("/console/team/invitations/new", email=email, role=role)


def accept_invitation(client, link, password=PASSWORD):
    return client.post(link, data={"name": "Nina Alves", "password": password})


def test_invited_user_signs_in_with_the_chosen_password(client, console, sent_emails):
    submit_invitation(console, " Nova@Example.com ")
    [email] = sent_emails

    accept_invitation(client, extract_link(email.body))

    assert email.recipient == EMAIL
    assert submit_credentials(client, EMAIL, PASSWORD).is_redirect


def test_mailed_link_is_not_shown(console, sent_emails):
    page = submit_invitation(console)

    assert f"Convite enviado para {EMAIL}" in extract_text(page)
    assert "token=" not in page.text


def test_link_is_shown_without_smtp(client, console):
    link = extract_link(submit_invitation(console).text)

    assert "Loja de Teste" in extract_text(client.get(link))


def test_link_is_shown_when_the_smtp_server_lacks_tls_for_credentials(
    console, sent_emails, settings, monkeypatch
):
    smtp_url = settings.smtp_url.get_secret_value().replace("//", "//user:password@")
    monkeypatch.setattr(settings, "smtp_url", SecretStr(smtp_url))

    page = submit_invitation(console)

    assert "Não foi possível enviar o e-mail" in extract_text(page)
    assert extract_link(page.text)
    assert sent_emails == []


def test_new_user_reaches_the_phones(client, console, agent):
    accept_invitation(client, extract_link(submit_invitation(console).text))

    assert agent.list_event_data("user.updated")[-1]["name"] == "Nina Alves"


def test_invited_manager_enters_the_console(client, console):
    accept_invitation(client, extract_link(submit_invitation(console, role="manager").text))

    assert "Olá, Nina" in extract_text(client.get("/console"))


def test_link_works_once_under_concurrent_requests(client, console):
    link = extract_link(submit_invitation(console).text)

    responses = run_concurrently([lambda: accept_invitation(client, link)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


def test_expired_link_is_refused(client, console, runtime):
    link = extract_link(submit_invitation(console).text)
    with runtime.sessions.begin() as session:
        session.execute(update(Invitation).values(expires_at=func.now()))

    assert "não vale mais" in extract_text(accept_invitation(client, link))


def test_second_invitation_revokes_the_first_link(client, console):
    first_link = extract_link(submit_invitation(console).text)

    submit_invitation(console)

    assert accept_invitation(client, first_link).status_code == 410


def test_cancelled_invitation_is_refused(client, console):
    link = extract_link(submit_invitation(console).text)

    console.submit_form(f"{console.find_row_path('/console/team', EMAIL)}/cancel")

    assert accept_invitation(client, link).status_code == 410


def test_demotion_cancels_the_invitations_of_that_manager(client, console, tenant):
    link = extract_link(submit_invitation(console, role="manager").text)
    console.submit_form(f"/console/team/{tenant.agent.id}", role="manager")

    console.submit_form(f"/console/team/{tenant.manager.id}", role="agent")

    assert accept_invitation(client, link).status_code == 410


def test_short_password_keeps_the_typed_name(client, console):
    page = accept_invitation(client, extract_link(submit_invitation(console).text), "curta")

    assert "Use pelo menos 8 caracteres" in extract_text(page)
    assert 'value="Nina Alves"' in page.text


@pytest.mark.parametrize("email", ["", "nova", "a@example.com\nBcc: b@example.com", "a\0@b.com"])
def test_invalid_email_is_refused(console, email):
    assert submit_invitation(console, email).status_code == 422


def test_active_member_cannot_be_invited(console, tenant):
    assert "já faz parte" in extract_text(submit_invitation(console, tenant.agent.email))


def test_login_of_another_organization_cannot_be_taken_over(client, console, other_tenant):
    email = other_tenant.manager.email

    page = accept_invitation(client, extract_link(submit_invitation(console, email).text))

    assert "conta ativa em outra empresa" in extract_text(page)
    assert submit_credentials(client, email, PASSWORD).status_code == 400


def test_former_user_returns_with_the_same_id(client, console, tenant, manager):
    console.deactivate_user(tenant.agent, tenant.manager)

    accept_invitation(client, extract_link(submit_invitation(console, tenant.agent.email).text))

    user = manager.list_event_data("user.updated")[-1]
    assert (user["id"], user["is_active"]) == (str(tenant.agent.id), True)


def test_reactivation_revokes_sessions_of_the_previous_password(client, console, tenant):
    console.deactivate_user(tenant.agent, tenant.manager)
    tokens = sign_in_user(client, tenant.agent.email)

    accept_invitation(client, extract_link(submit_invitation(console, tenant.agent.email).text))

    assert request_profile(client, tokens).status_code == 401
