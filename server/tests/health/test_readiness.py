import pytest
from fastapi.testclient import TestClient

from dev.storage import find_free_port
from trato.app import create_app


def test_ready_when_both_stores_respond(client):
    assert client.get("/health/ready").json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("setting_name", "store_name"), [("database_url", "PostgreSQL"), ("redis_url", "Redis")]
)
def test_unreachable_store_is_named(settings, setting_name, store_name):
    closed_url = f"{store_name.lower()}://127.0.0.1:{find_free_port()}"

    with TestClient(create_app(settings.model_copy(update={setting_name: closed_url}))) as client:
        response = client.get("/health/ready")

    assert response.status_code == 503
    assert response.json()["detail"] == f"{store_name} is unreachable"
