import pytest

from tests.support.console import ConsoleClient, extract_text, submit_console_sign_in
from tests.support.oauth import submit_credentials
from trato.console.cookies import SESSION_COOKIE


def test_anonymous_request_redirects_to_sign_in(client):
    assert client.get("/console").headers["Location"] == "/console/sign-in?next=%2Fconsole"


def test_manager_sees_the_organization_after_sign_in(console):
    assert "Loja de Teste" in console.get_text("/console")


def test_session_cookie_is_http_only_and_secure(client, tenant, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", "https://trato.example.com")

    cookie = submit_console_sign_in(client, tenant.manager.email).headers["Set-Cookie"]

    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/console"} <= set(cookie.split("; "))


def test_agent_cannot_sign_in(client, tenant):
    response = submit_console_sign_in(client, tenant.agent.email)

    assert "só para gerentes" in extract_text(response)
    assert not client.cookies


def test_wrong_password_is_refused(client, tenant):
    response = submit_console_sign_in(client, tenant.manager.email, "wrong")

    assert "E-mail ou senha incorretos" in extract_text(response)
    assert not client.cookies


def test_sign_in_shares_the_rate_limit_of_the_app(client, tenant):
    for _ in range(10):
        submit_credentials(client, tenant.manager.email, "wrong")

    assert submit_console_sign_in(client, tenant.manager.email).status_code == 429


@pytest.mark.parametrize(
    ("next_path", "expected_location"),
    [("/console/team", "/console/team"), ("//other.example/console/", "/console")],
)
def test_sign_in_redirects_only_within_the_console(client, tenant, next_path, expected_location):
    response = submit_console_sign_in(client, tenant.manager.email, params={"next": next_path})

    assert response.headers["Location"] == expected_location


@pytest.mark.parametrize(
    "headers", [{"Sec-Fetch-Site": "cross-site"}, {"Origin": "http://other.example"}]
)
def test_sign_in_from_another_origin_is_refused(client, tenant, headers):
    assert submit_console_sign_in(client, tenant.manager.email, headers=headers).status_code == 403


def test_sign_out_revokes_a_copy_of_the_cookie(client, console):
    cookie = f"{SESSION_COOKIE}={client.cookies[SESSION_COOKIE]}"

    console.submit_form("/console/sign-out")

    assert client.get("/console", headers={"Cookie": cookie}).status_code == 303


def test_access_token_is_not_a_session_cookie(client, manager):
    cookie = f"{SESSION_COOKIE}={manager.access_token}"

    assert client.get("/console", headers={"Cookie": cookie}).status_code == 303


def test_csrf_token_of_another_session_is_refused(client, console, tenant):
    second_session = ConsoleClient(client, tenant.manager)

    response = second_session.submit_form("/console/sign-out", csrf_token=console.csrf_token)

    assert response.status_code == 403


def test_unknown_console_path_is_an_html_page(console):
    response = console.get("/console/missing")

    assert response.status_code == 404
    assert "Página não encontrada" in extract_text(response)


def test_page_has_a_content_security_policy(console):
    assert "default-src 'self'" in console.get("/console").headers["Content-Security-Policy"]
