from datetime import timedelta

import pytest

from tests.support.console import extract_link, extract_text
from tests.support.oauth import submit_credentials
from trato.accounts import password_resets

NEW_PASSWORD = "uma senha nova"


def request_reset(client, email):
    return client.post("/account/forgot-password", data={"email": email})


def submit_new_password(client, link):
    return client.post(link, data={"password": NEW_PASSWORD})


def request_link_as_manager(console, user):
    return console.submit_form(f"/console/team/{user.id}/reset-link")


@pytest.fixture
def link(client, tenant, sent_emails):
    request_reset(client, tenant.manager.email.upper())
    return extract_link(sent_emails[0].body)


def test_reset_replaces_the_password(client, tenant, link):
    submit_new_password(client, link)

    assert submit_credentials(client, tenant.manager.email, NEW_PASSWORD).is_redirect
    assert submit_credentials(client, tenant.manager.email).status_code == 400


def test_reset_ends_app_and_console_sessions(client, manager, console, link):
    submit_new_password(client, link)

    assert manager.get("/me").status_code == 401
    assert console.get("/console").status_code == 303


def test_reset_clears_the_sign_in_rate_limit(client, tenant, link):
    for _ in range(11):
        submit_credentials(client, tenant.manager.email, "wrong")

    submit_new_password(client, link)

    assert submit_credentials(client, tenant.manager.email, NEW_PASSWORD).is_redirect


def test_link_works_once(client, link):
    submit_new_password(client, link)

    assert submit_new_password(client, link).status_code == 410


def test_expired_link_is_refused(client, tenant, sent_emails, monkeypatch):
    monkeypatch.setattr(password_resets, "RESET_LINK_LIFETIME", timedelta(seconds=-1))
    request_reset(client, tenant.agent.email)

    assert "não vale mais" in extract_text(client.get(extract_link(sent_emails[0].body)))


def test_response_does_not_reveal_who_has_a_login(client, tenant, sent_emails):
    emails = [tenant.agent.email, "unknown@example.com"]

    pages = {request_reset(client, email).text.replace(email, "") for email in emails}

    assert len(pages) == 1
    assert [email.recipient for email in sent_emails] == [tenant.agent.email]


def test_requests_for_one_email_are_rate_limited(client, tenant, sent_emails):
    pages = [request_reset(client, tenant.agent.email) for _ in range(4)]

    assert "Muitos pedidos" in extract_text(pages[-1])
    assert len(sent_emails) == 3


def test_page_refers_to_a_manager_without_smtp(client):
    assert "Peça um link a um gerente" in extract_text(client.get("/account/forgot-password"))


def test_manager_makes_a_link_without_smtp(client, console, tenant):
    submit_new_password(client, extract_link(request_link_as_manager(console, tenant.agent).text))

    assert submit_credentials(client, tenant.agent.email, NEW_PASSWORD).is_redirect


def test_manager_makes_no_link_with_smtp(console, tenant, sent_emails):
    assert request_link_as_manager(console, tenant.agent).status_code == 403


def test_link_of_a_former_manager_is_refused(client, console, tenant):
    link = extract_link(request_link_as_manager(console, tenant.agent).text)
    console.submit_form(f"/console/team/{tenant.agent.id}", role="manager")

    console.deactivate_user(tenant.manager, tenant.agent)

    assert submit_new_password(client, link).status_code == 410


def test_expired_link_offers_a_new_one(client):
    assert 'href="/account/forgot-password"' in client.get("/account/new-password?token=x").text
