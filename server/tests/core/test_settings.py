import pytest

from trato.production.environment import load_settings_or_exit

REQUIRED_VARIABLES = {
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://trato.example.com",
    "DATABASE_URL": "postgresql://localhost/trato",
    "REDIS_URL": "redis://localhost",
}


@pytest.fixture(autouse=True)
def required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def read_exit_message(capsys):
    with pytest.raises(SystemExit):
        load_settings_or_exit()
    return capsys.readouterr().err


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, capsys, name):
    monkeypatch.delenv(name)

    assert f"{name}: Field required" in read_exit_message(capsys)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("PUBLIC_URL", "https://trato.example.com/hunter2"),
        ("DATABASE_URL", "mysql://trato:hunter2@localhost/trato"),
        ("REDIS_URL", "redis://:hunter2/x@localhost"),
        ("SMTP_URL", "trato:hunter2@localhost"),
        ("DATABASE_POOL_SIZE", "hunter2"),
        ("CORS_ORIGINS", "hunter2"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, capsys, name, value):
    monkeypatch.setenv(name, value)

    message = read_exit_message(capsys)

    assert name in message.upper()
    assert "hunter2" not in message


def test_smtp_url_requires_a_sender(monkeypatch, capsys):
    monkeypatch.setenv("SMTP_URL", "smtp://localhost")

    assert "MAIL_SENDER: is required" in read_exit_message(capsys)


def test_assistant_base_url_requires_a_model(monkeypatch, capsys):
    monkeypatch.setenv("ASSISTANT_BASE_URL", "http://localhost:8080/v1")

    assert "ASSISTANT_MODEL: is required" in read_exit_message(capsys)


def test_s3_media_store_requires_an_endpoint(monkeypatch, capsys):
    monkeypatch.setenv("MEDIA_STORE", "s3://trato")

    assert "MEDIA_S3_ENDPOINT: Field required" in read_exit_message(capsys)


def test_empty_variable_is_unset(monkeypatch):
    monkeypatch.setenv("SMTP_URL", "")

    assert load_settings_or_exit().smtp_url is None


def test_trailing_slash_of_public_url_is_removed(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://trato.example.com/")

    assert load_settings_or_exit().public_url == "https://trato.example.com"
