import pytest
from pydantic import ValidationError

from trato.core.settings import Settings


def test_settings_have_no_default_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(public_url="https://a.example", database_url="postgresql://", redis_url="redis://")
