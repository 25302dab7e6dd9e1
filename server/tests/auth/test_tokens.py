import time

import pytest

from tests.support.oauth import refresh_tokens, request_profile, sign_in_user


@pytest.fixture
def tokens(client, tenant):
    return sign_in_user(client, tenant.agent.email)


def test_refresh_rotates_the_refresh_token(client, tokens):
    refreshed = refresh_tokens(client, tokens).json()

    assert refreshed["refresh_token"] != tokens["refresh_token"]
    assert request_profile(client, refreshed).status_code == 200


def test_refresh_repeated_after_a_lost_response_yields_the_same_successor(client, tokens):
    lost = refresh_tokens(client, tokens).json()

    assert refresh_tokens(client, tokens).json()["refresh_token"] == lost["refresh_token"]


def test_reuse_of_a_superseded_refresh_token_revokes_the_session(client, tokens):
    newest = refresh_tokens(client, refresh_tokens(client, tokens).json()).json()

    assert refresh_tokens(client, tokens).status_code == 400
    assert request_profile(client, newest).status_code == 401


def test_revocation_invalidates_both_tokens(client, tokens):
    client.post("/auth/revoke", data={"token": tokens["refresh_token"]})

    assert request_profile(client, tokens).status_code == 401
    assert refresh_tokens(client, tokens).json()["error"] == "invalid_grant"


def test_revocation_spares_the_users_other_devices(client, tenant, tokens):
    other_tokens = sign_in_user(client, tenant.agent.email)

    client.post("/auth/revoke", data={"token": tokens["refresh_token"]})

    assert request_profile(client, other_tokens).status_code == 200


def test_expired_access_token_is_refused(client, tenant, settings, monkeypatch):
    monkeypatch.setattr(settings, "access_token_lifetime_seconds", -1)

    assert request_profile(client, sign_in_user(client, tenant.agent.email)).status_code == 401


def test_access_token_expires_after_it_was_accepted(client, tokens, monkeypatch):
    request_profile(client, tokens).raise_for_status()
    expiry_time = time.time() + tokens["expires_in"]

    monkeypatch.setattr(time, "time", lambda: expiry_time)

    assert request_profile(client, tokens).status_code == 401


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert request_profile(client, {"access_token": tokens["refresh_token"]}).status_code == 401
