import re

import pytest
from pydantic import SecretStr

from dev.accounts import INSTAGRAM_ACCOUNT_ID, MESSENGER_PAGE_ID
from dev.fakes.channel_setup import EXPIRED_ACCESS_TOKEN
from dev.settings import DEV_CREDENTIALS
from dev.storage import find_free_port
from tests.support.console import ConsoleClient, extract_text
from trato.channels.credentials import encrypt_credentials
from trato.channels.models import Channel

pytestmark = pytest.mark.usefixtures("meta_app")


def connect_channel(console, channel_type="whatsapp", **overrides):
    fields = {"display_name": "Loja", "phone_number_id": "1777", "business_account_id": "9777"}
    path = f"/console/channels/meta/new/{channel_type}"
    return console.submit_form(path, **fields | DEV_CREDENTIALS.model_dump() | overrides)


def list_channel_names(user):
    return [channel["display_name"] for channel in user.list_items("/channels")]


@pytest.fixture
def channel_path(tenant):
    return f"/console/channels/meta/{tenant.whatsapp.id}"


@pytest.fixture
def store_credentials(runtime, tenant):
    def store_credentials(**overrides):
        credentials = DEV_CREDENTIALS.model_copy(update=overrides)
        with runtime.sessions.begin() as session:
            channel = session.get(Channel, tenant.whatsapp.id)
            channel.encrypted_credentials = encrypt_credentials(runtime.settings, credentials)

    return store_credentials


@pytest.mark.parametrize(
    ("channel_type", "external_id"),
    [("whatsapp", "1777"), ("messenger", MESSENGER_PAGE_ID), ("instagram", INSTAGRAM_ACCOUNT_ID)],
)
def test_connected_channel_is_subscribed_and_healthy(console, meta_app, channel_type, external_id):
    meta_app.unsubscribed_node_ids = {"9777", MESSENGER_PAGE_ID}

    text = extract_text(connect_channel(console, channel_type))

    assert f"ID {external_id}" in text
    assert "Tudo certo com a conexão" in text


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"phone_number_id": "1888"}, "não dá acesso a esta conta"),
        ({"business_account_id": "7777"}, "não dá acesso a esta conta"),
        ({"business_account_id": "../me"}, "não é válido"),
        ({"access_token": "unknown"}, "não reconhece este token"),
        ({"access_token": "tókén\n1"}, "não é válido"),
        ({"access_token": " "}, "Preencha este campo"),
        ({"app_secret": "wrong"}, "A chave secreta não é a do app"),
    ],
)
def test_connection_that_meta_does_not_confirm_is_refused(console, agent, overrides, expected_text):
    assert expected_text in extract_text(connect_channel(console, **overrides))
    assert "Loja" not in list_channel_names(agent)


def test_number_of_another_organization_cannot_be_connected(console, other_tenant):
    channel = other_tenant.whatsapp

    page = connect_channel(
        console,
        phone_number_id=channel.external_id,
        business_account_id=channel.business_account_id,
    )

    assert "já tem um canal" in extract_text(page)


def test_channel_type_outside_the_plan_is_refused(client, other_tenant):
    page = connect_channel(ConsoleClient(client, other_tenant.manager), "instagram")

    assert "fora do seu plano" in extract_text(page)


@pytest.mark.parametrize("suffix", ["", "/edit"])
def test_stored_credentials_are_not_shown(console, channel_path, suffix):
    page = console.get(channel_path + suffix).raise_for_status()

    assert DEV_CREDENTIALS.access_token not in page.text
    assert DEV_CREDENTIALS.app_secret not in page.text


def test_shown_verify_token_passes_the_handshake(client, console, channel_path):
    url, token = re.findall(r'data-copy="([^"]+)"', console.get(channel_path).text)

    params = {"hub.mode": "subscribe", "hub.verify_token": token, "hub.challenge": "42"}

    assert client.get(url, params=params).text == "42"


def test_health_names_an_expired_token(console, channel_path, store_credentials):
    store_credentials(access_token=EXPIRED_ACCESS_TOKEN)

    text = console.get_text(channel_path)

    assert "Falha em: Token de acesso" in text
    assert "O token expirou" in text


def test_health_names_a_wrong_app_secret(console, channel_path, store_credentials):
    store_credentials(app_secret="rotated")

    assert "Falha em: Chave secreta do app" in console.get_text(channel_path)


def test_health_names_a_missing_subscription(console, channel_path, meta_app, tenant):
    meta_app.unsubscribed_node_ids.add(tenant.whatsapp.business_account_id)

    assert "Falha em: Inscrição do app" in console.get_text(channel_path)


def test_health_names_a_webhook_that_points_elsewhere(console, channel_path, meta_app):
    meta_app.callback_url = "https://other.example/webhook"

    assert "Falha em: Endereço do webhook" in console.get_text(channel_path)


def test_health_reports_an_unreachable_provider(console, channel_path, settings, monkeypatch):
    monkeypatch.setattr(settings, "graph_api_url", f"http://127.0.0.1:{find_free_port()}")

    assert "A Meta não respondeu" in console.get_text(channel_path)


def test_health_shows_the_time_of_the_last_webhook(console, channel_path, whatsapp):
    assert "Nenhum webhook recebido" in console.get_text(channel_path)

    whatsapp.receive_text()

    assert re.search(r"Último webhook recebido: \w+, \d\d:\d\d", console.get_text(channel_path))


def test_subscribe_button_repairs_the_subscription(console, channel_path, meta_app, tenant):
    meta_app.unsubscribed_node_ids.add(tenant.whatsapp.business_account_id)

    assert "Tudo certo" in extract_text(console.submit_form(f"{channel_path}/subscribe"))


def test_new_token_keeps_the_stored_app_secret(console, channel_path, store_credentials):
    store_credentials(access_token=EXPIRED_ACCESS_TOKEN)
    fields = {"access_token": f" {DEV_CREDENTIALS.access_token}\n", "app_secret": ""}

    page = console.submit_form(f"{channel_path}/edit", display_name="Loja", **fields)

    assert "Tudo certo" in extract_text(page)


def test_credentials_of_a_lost_secret_key_can_be_replaced(console, channel_path, runtime, tenant):
    previous_settings = runtime.settings.model_copy(update={"secret_key": SecretStr("k" * 32)})
    with runtime.sessions.begin() as session:
        channel = session.get(Channel, tenant.whatsapp.id)
        channel.encrypted_credentials = encrypt_credentials(previous_settings, DEV_CREDENTIALS)
    assert "Informe de novo" in console.get_text(channel_path)

    console.submit_form(f"{channel_path}/edit", display_name="Loja", **DEV_CREDENTIALS.model_dump())

    assert "Tudo certo" in console.get_text(channel_path)


def test_refused_token_is_not_stored(console, channel_path):
    console.submit_form(f"{channel_path}/edit", display_name="Loja", access_token="unknown")

    assert "Tudo certo" in console.get_text(channel_path)


def test_new_name_reaches_the_phones(console, channel_path, agent):
    console.submit_form(f"{channel_path}/edit", display_name="Vendas")

    assert agent.list_event_data("channel.updated")[-1]["display_name"] == "Vendas"


def test_web_chat_shows_its_script_tag(console):
    page = console.submit_form("/console/channels/webchat/new", display_name="Site", sites="a.com")

    assert re.search(r'<script src="\S+/loader.js" data-key="\w+"', extract_text(page))


def test_web_chat_sites_can_be_replaced(console):
    page = console.submit_form("/console/channels/webchat/new", display_name="Site", sites="a.com")

    page = console.submit_form(page.url, display_name="Site", sites="B.com/loja\r\nc.com")

    assert "aparece https://b.com https://c.com" in extract_text(page)


def test_invalid_web_chat_site_is_explained(console):
    page = console.submit_form("/console/channels/webchat/new", display_name="Site", sites="loja")

    assert "Use endereços como" in extract_text(page)
