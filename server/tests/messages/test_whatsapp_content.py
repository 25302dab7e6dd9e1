import secrets

import pytest

from dev.webhook_payloads import DEFAULT_WA_ID, build_message
from tests.support.times import get_past_time


@pytest.fixture
def receive_content(whatsapp, agent):
    def receive_content(message_type, content, **siblings):
        conversation_id = whatsapp.receive_messages(build_message(message_type, content) | siblings)
        return agent.list_messages(conversation_id)[-1]

    return receive_content


def build_echo(text):
    return build_message("text", {"body": text}, wa_id="551130000000") | {"to": DEFAULT_WA_ID}


def test_location_keeps_a_zero_coordinate(receive_content):
    location = {"latitude": 0, "longitude": -51.07, "name": "Marco Zero", "address": "Macapá"}

    message = receive_content("location", location)

    assert (message["kind"], message["details"]["location"]) == ("location", location)


def test_location_with_a_non_finite_coordinate_is_a_placeholder(receive_content):
    assert receive_content("location", {"latitude": "NaN", "longitude": 1})["kind"] == "unsupported"


def test_contact_card_has_its_name_and_phones(receive_content):
    card = {"name": {"formatted_name": "Helena"}, "phones": [{"phone": "+55 11 97654-1020"}]}

    assert receive_content("contacts", [card])["details"]["contact_cards"] == [
        {"name": "Helena", "phones": ["+55 11 97654-1020"], "emails": []}
    ]


def test_order_prices_are_in_cents(receive_content):
    item = {"product_retailer_id": "mesa", "quantity": 2, "item_price": 19.99, "currency": "BRL"}

    assert receive_content("order", {"product_items": [item]})["details"]["order_items"] == [
        {"product_id": "mesa", "quantity": 2, "unit_price_cents": 1999, "currency": "BRL"}
    ]


@pytest.mark.parametrize(
    ("message_type", "content"),
    [
        ("button", {"text": "Sim", "payload": "YES"}),
        ("interactive", {"type": "button_reply", "button_reply": {"id": "1", "title": "Sim"}}),
        ("interactive", {"type": "list_reply", "list_reply": {"id": "1", "title": "Sim"}}),
    ],
)
def test_button_reply_shows_the_chosen_label(receive_content, message_type, content):
    message = receive_content(message_type, content)

    assert (message["body"], message["details"]["is_button_reply"]) == ("Sim", True)


def test_ad_referral_is_a_link(receive_content):
    referral = {"headline": "Cozinhas", "body": "Em 10x", "source_url": "https://example.com/ad"}

    assert receive_content("text", {"body": "Oi"}, referral=referral)["details"]["links"] == [
        {"kind": "ad", "title": "Cozinhas", "description": "Em 10x", "url": referral["source_url"]}
    ]


def test_link_with_another_scheme_has_no_url(receive_content):
    message = receive_content("text", {"body": "Oi"}, referral={"source_url": "javascript:1"})

    assert message["details"]["links"][0]["url"] is None


def test_reply_has_a_preview_of_the_quoted_message(receive_content):
    quoted = receive_content("text", {"body": "a" * 300}, id="wamid.1")

    reply = receive_content("text", {"body": "Isso"}, context={"id": "wamid.1"})

    assert reply["reply_to"] == {
        "id": quoted["id"],
        "direction": "in",
        "kind": "text",
        "body": "a" * 200,
    }


def test_file_that_meta_refused_is_shown_as_too_large(receive_content):
    message = receive_content("video", None, errors=[{"code": 131052}])

    assert (message["kind"], message["media_status"]) == ("video", "too_large")


def test_message_without_a_sender_belongs_to_the_only_contact(whatsapp, agent):
    message = build_message("text", {"body": "Oi"}, wa_id=None)

    whatsapp.post_value(
        messages=[message], contacts=[{"user_id": "BR.1", "profile": {"name": "Bia"}}]
    )

    assert agent.list_items("/conversations")[0]["contact"]["name"] == "Bia"


def test_very_long_ids_and_names_are_stored_once(whatsapp, agent):
    long_text = secrets.token_hex(10_000)
    message = build_message("text", {"body": "Oi"}, wa_id=long_text) | {"id": long_text}
    contact = {"wa_id": long_text, "profile": {"name": long_text}}

    whatsapp.post_value(messages=[message, message], contacts=[contact])

    assert [item["body"] for item in agent.list_event_data("message.created")] == ["Oi"]


def test_business_app_echo_is_a_reply_without_a_sender(whatsapp, agent):
    conversation_id = whatsapp.receive_text()

    whatsapp.post_value(message_echoes=[build_echo("Do celular")])

    echo = agent.list_messages(conversation_id)[-1]
    assert (echo["direction"], echo["body"], echo["sender_user_id"]) == ("out", "Do celular", None)
    assert agent.get_conversation(conversation_id)["unanswered_since"] is None


def test_business_app_echo_does_not_open_the_window(whatsapp, agent):
    conversation = agent.get_conversation(whatsapp.receive_text(sent_at=get_past_time(hours=25)))

    whatsapp.post_value(message_echoes=[build_echo("Do celular")])

    current = agent.get_conversation(conversation["id"])
    assert current["last_inbound_at"] == conversation["last_inbound_at"]
