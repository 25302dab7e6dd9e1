import pytest
from sqlalchemy import func, update

from tests.support.oauth import (
    AUTHORIZATION_PARAMETERS,
    exchange_code,
    get_redirect_parameters,
    request_code,
    request_profile,
    sign_in_user,
    submit_credentials,
)
from tests.support.waiting import run_concurrently
from trato.auth.models import AuthorizationCode


def test_sign_in_page_is_in_portuguese(client):
    response = client.get("/auth/authorize", params=AUTHORIZATION_PARAMETERS)

    assert "Entre na sua conta" in response.text


def test_sign_in_redirects_to_the_app_with_the_state(client, tenant):
    response = submit_credentials(client, tenant.agent.email)

    assert response.headers["Location"].startswith("br.com.trato.app:/oauth?")
    assert get_redirect_parameters(response)["state"] == "state-1"


def test_exchanged_token_identifies_the_user(client, tenant):
    tokens = sign_in_user(client, tenant.agent.email)

    assert request_profile(client, tokens).json()["user"]["id"] == str(tenant.agent.id)


def test_email_ignores_letter_case_and_surrounding_spaces(client, tenant):
    assert submit_credentials(client, f" {tenant.agent.email.upper()} ").status_code == 303


def test_wrong_password_shows_an_error_and_keeps_the_email(client, tenant):
    response = submit_credentials(client, tenant.agent.email, "wrong")

    assert "E-mail ou senha incorretos" in response.text
    assert tenant.agent.email in response.text


def test_email_is_escaped_in_the_page(client):
    assert "<script>" not in submit_credentials(client, '"><script>').text


def test_eleventh_attempt_is_rate_limited_even_with_the_right_password(client, tenant):
    for _ in range(10):
        submit_credentials(client, tenant.agent.email, "wrong")

    assert submit_credentials(client, tenant.agent.email).status_code == 429


@pytest.mark.parametrize(
    "overrides",
    [
        {"redirect_uri": "https://unregistered.example/oauth"},
        {"client_id": "unknown"},
        {"code_challenge_method": "plain"},
        {"code_challenge": "", "code_challenge_method": ""},
    ],
)
def test_invalid_authorization_request_issues_no_code(client, tenant, overrides):
    response = submit_credentials(client, tenant.agent.email, **overrides)

    assert response.status_code == 400
    assert "Location" not in response.headers


def test_code_requires_the_matching_verifier(client, tenant):
    response = exchange_code(client, request_code(client, tenant.agent.email), "w" * 50)

    assert response.json()["error"] == "invalid_grant"


def test_code_is_redeemed_once_under_concurrency(client, tenant):
    code = request_code(client, tenant.agent.email)

    responses = run_concurrently([lambda: exchange_code(client, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_code_is_refused(client, runtime, tenant):
    code = request_code(client, tenant.agent.email)
    with runtime.sessions.begin() as session:
        session.execute(update(AuthorizationCode).values(expires_at=func.now()))

    assert exchange_code(client, code).json()["error"] == "invalid_grant"
