import pytest

from tests.support.services import call_service
from trato.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from trato.webchat.origins import parse_origins
from trato.webchat.service import connect_web_chat, set_allowed_origins


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" HTTPS://Loja.Example.com:443/produtos?a=1 ", ["https://loja.example.com"]),
        ("www.example.com/", ["https://www.example.com"]),
        ("http://localhost:3000", ["http://localhost:3000"]),
        ("*.example.com", ["https://*.example.com"]),
        ("ipê.example", ["https://xn--ip-fja.example"]),
        ("a.example, b.example;\r\n\r\na.example", ["https://a.example", "https://b.example"]),
    ],
)
def test_addresses_become_origins(text, expected):
    assert parse_origins([text]) == expected


@pytest.mark.parametrize(
    "address", ["*", "*.com", "minha loja", "ftp://example.com", "'self'", "ana@example.com"]
)
def test_invalid_address_is_refused(address):
    with pytest.raises(InvalidFieldError, match="allowed_origins"):
        parse_origins([address])


@pytest.mark.parametrize(
    ("addresses", "expected"),
    [
        (["example.com"], "https://example.com https://www.example.com"),
        (["www.example.com"], "https://example.com https://www.example.com"),
        (["*.example.com", "http://127.0.0.1:81"], "https://*.example.com http://127.0.0.1:81"),
        ([], "'none'"),
    ],
)
def test_only_allowed_origins_may_embed_the_chat(
    client, runtime, tenant, channel, addresses, expected
):
    call_service(runtime, tenant.manager, set_allowed_origins, channel.id, addresses)

    policy = client.get(f"/webchat/{channel.external_id}").headers["Content-Security-Policy"]
    assert policy.endswith(f"frame-ancestors {expected}")


def test_agent_cannot_configure_a_web_chat(runtime, tenant, channel):
    with pytest.raises(ForbiddenError):
        call_service(runtime, tenant.agent, connect_web_chat, "Site", [])
    with pytest.raises(ForbiddenError):
        call_service(runtime, tenant.agent, set_allowed_origins, channel.id, [])


def test_manager_of_another_organization_cannot_change_origins(runtime, other_tenant, channel):
    with pytest.raises(NotFoundError):
        call_service(runtime, other_tenant.manager, set_allowed_origins, channel.id, [])


def test_unknown_widget_key_returns_404(client):
    assert client.get(f"/webchat/{'0' * 24}").status_code == 404
