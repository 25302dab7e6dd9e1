import pytest
from fastapi.testclient import TestClient

from trato.app import create_app


def test_missing_token_is_a_401_problem(client):
    response = client.get("/conversations")

    assert response.status_code == 401
    assert response.headers["Content-Type"] == "application/problem+json"


@pytest.mark.parametrize(
    ("field", "value"), [("limit", 201), ("filter", "x"), ("channel_id", "1"), ("cursor", "WzFd")]
)
def test_invalid_query_parameter_is_named(agent, field, value):
    response = agent.get("/conversations", params={field: value})

    assert response.status_code == 422
    assert response.json()["errors"][0]["field"] == field


@pytest.mark.parametrize("name_json", [r'"a\u0000b"', r'"\ud83d"', '"  "', "7"])
def test_invalid_body_field_is_named(agent, name_json):
    response = agent.patch(
        "/me", content=f'{{"name": {name_json}}}', headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    assert response.json()["errors"][0]["field"] == "name"


def test_unexpected_error_is_a_500_problem_with_a_request_id(settings):
    app = create_app(settings)
    app.add_api_route("/failure", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json()["code"] == "internal_server_error"
    assert response.headers["X-Request-ID"]
