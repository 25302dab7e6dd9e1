import time

import pytest

from tests.support.api_clients import ApiClient
from tests.support.crm import get_error
from tests.support.oauth import refresh_tokens
from trato.core.errors import RateLimitedError
from trato.core.rate_limits import RequestRateLimiter

MAX_REQUEST_COUNT = 3


@pytest.fixture(autouse=True)
def limiter(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "max_requests_per_minute", MAX_REQUEST_COUNT)
    client.app.state.request_rate_limiter = RequestRateLimiter(settings)
    return client.app.state.request_rate_limiter


@pytest.fixture
def limited_agent(agent):
    for _ in range(MAX_REQUEST_COUNT):
        agent.get_json("/me")
    return agent


def test_limit_covers_every_session_of_a_user(client, tenant, limited_agent):
    second_device = ApiClient(client, tenant.agent)

    assert get_error(second_device.get("/me")) == (429, "rate_limited")


def test_limit_of_one_user_does_not_affect_a_colleague(limited_agent, manager):
    assert manager.get("/me").status_code == 200


def test_token_requests_are_limited_by_address(client):
    responses = [refresh_tokens(client, {"refresh_token": "x"}) for _ in range(4)]

    assert [response.status_code for response in responses] == [400, 400, 400, 429]


def test_count_restarts_after_a_minute(limiter, monkeypatch):
    for _ in range(MAX_REQUEST_COUNT):
        limiter.count_request("caller")
    next_minute = time.monotonic() + 60
    monkeypatch.setattr("trato.core.rate_limits.monotonic", lambda: next_minute)

    for _ in range(MAX_REQUEST_COUNT):
        limiter.count_request("caller")

    with pytest.raises(RateLimitedError):
        limiter.count_request("caller")
