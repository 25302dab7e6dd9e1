"""Property: no change to the rest of a webhook loses a message that has its id and its sender."""

from copy import deepcopy
from functools import reduce
from operator import getitem
from uuid import uuid4

import pytest
from hypothesis import given, settings, strategies
from sqlalchemy import select

from dev.messenger_payloads import build_event, build_messenger_envelope
from dev.webhook_payloads import build_message, build_status, build_whatsapp_envelope
from trato.messages.models import Message
from trato.webhooks.models import Webhook

REMOVED = object()
# It has no host, so nothing is downloaded.
URL = "https:///arquivo.pdf"
WHATSAPP_CONTENTS = {
    "text": {"body": "Olá"},
    "document": {"id": "1", "mime_type": "application/pdf", "filename": "a.pdf", "caption": "Oi"},
    "location": {"latitude": -23.5, "longitude": -46.6, "name": "Loja", "address": "Rua A"},
    "contacts": [{"name": {"formatted_name": "Ana"}, "phones": [{"phone": "11987654321"}]}],
    "order": {"product_items": [{"product_retailer_id": "a", "quantity": 2, "item_price": 9.9}]},
    "interactive": {"type": "list_reply", "list_reply": {"title": "Sim", "description": "Hoje"}},
}
MESSENGER_CONTENTS = [
    {"text": "Olá", "reply_to": {"mid": "m_1", "story": {"url": URL}}, "metadata": "a"},
    {"attachments": [{"type": "file", "payload": {"url": URL}}]},
    {"attachments": [{"type": "location", "payload": {"coordinates": {"lat": 1, "long": 2}}}]},
    {"attachments": [{"type": "template", "payload": {"elements": [{"title": "A", "url": URL}]}}]},
    {"text": "Oi", "referral": {"source": "ADS", "ads_context_data": {"ad_title": "Oferta"}}},
]
BOUNDARY_VALUES = [
    "a\x00b",
    "a\ud800b",
    " ",
    # Distinct characters, because PostgreSQL compresses an index entry before it checks its size.
    "".join(map(chr, range(0x4E00, 0x9FFF))),
    -1,
    2**31,
    10**30,
    float("nan"),
    REMOVED,
]
JSON_VALUES = strategies.recursive(
    strategies.none() | strategies.booleans() | strategies.floats() | strategies.text(),
    lambda values: strategies.lists(values) | strategies.dictionaries(strategies.text(), values),
    max_leaves=3,
)
# Each example posts a webhook and runs its tasks.
webhook_settings = settings(max_examples=settings.default.max_examples // 4)


def list_paths(value, path=()):
    """Return the path of each descendant of `value`."""
    if not isinstance(value, dict | list):
        return []
    keys = value if isinstance(value, dict) else range(len(value))
    return [item for key in keys for item in [(*path, key), *list_paths(value[key], (*path, key))]]


def draw_mutation(data, payload):
    """Return a copy of `payload` in which up to three values are replaced or removed."""
    payload = deepcopy(payload)
    for _ in range(data.draw(strategies.integers(1, 3))):
        if paths := list_paths(payload):
            *parent_path, key = data.draw(strategies.sampled_from(paths))
            parent = reduce(getitem, parent_path, payload)
            parent[key] = data.draw(strategies.sampled_from(BOUNDARY_VALUES) | JSON_VALUES)
            if parent[key] is REMOVED:
                del parent[key]
    return payload


def draw_whatsapp_change(data, target):
    contents = {
        "reaction": {"message_id": target["id"], "emoji": "👍"},
        "edit": {
            "original_message_id": target["id"],
            "message": build_message("text", {"body": "Oi"}),
        },
        "system": {"type": "user_changed_number", "wa_id": generate_customer_id()},
    }
    change_type = data.draw(strategies.sampled_from(list(contents)))
    return draw_mutation(
        data, build_message(change_type, contents[change_type], wa_id=target["from"])
    )


def draw_page_change(data, target_id):
    contents = {
        "reaction": {"mid": target_id, "action": "react", "emoji": "👍"},
        "message_edit": {"mid": target_id, "text": "Oi"},
        "delivery": {"mids": [target_id], "watermark": 1},
        "postback": {"title": "Começar", "payload": "start"},
    }
    change_type = data.draw(strategies.sampled_from(list(contents)))
    return draw_mutation(data, {change_type: contents[change_type]})


def generate_customer_id():
    return f"551198{uuid4().int % 10**7:07}"


def assert_stored_once(runtime, user, driver, envelope, provider_message_id):
    driver.post_envelope(envelope)
    driver.post_envelope(envelope)

    with runtime.sessions() as session:
        assert set(session.scalars(select(Webhook.failure_count))) == {0}
        statement = select(Message).filter_by(provider_message_id=provider_message_id)
        message = session.scalars(statement).one()
    assert str(message.id) in user.list_ids(f"/conversations/{message.conversation_id}/messages")


@webhook_settings
@given(data=strategies.data(), message_type=strategies.sampled_from(list(WHATSAPP_CONTENTS)))
def test_mutated_whatsapp_message_is_stored_once(runtime, agent, whatsapp, data, message_type):
    wa_id = generate_customer_id()
    message = build_message(message_type, WHATSAPP_CONTENTS[message_type], wa_id=wa_id)
    identity = {"id": message.pop("id"), "from": message.pop("from")}
    message |= {"context": {"id": "wamid.1"}, "referral": {"headline": "Oferta", "source_url": URL}}
    contact = {"user_id": f"BR.{wa_id}", "profile": {"name": "Ana"}}
    envelope = build_whatsapp_envelope(
        whatsapp.phone_number_id,
        contacts=[draw_mutation(data, contact) | {"wa_id": wa_id}],
        messages=[draw_mutation(data, message) | identity, draw_whatsapp_change(data, identity)],
        statuses=[draw_mutation(data, build_status(identity, "failed", 131026))],
    )

    assert_stored_once(runtime, agent, whatsapp, envelope, identity["id"])


@pytest.fixture(params=["messenger", "instagram"])
def driver(request):
    return request.getfixturevalue(request.param)


@webhook_settings
@given(data=strategies.data(), content=strategies.sampled_from(MESSENGER_CONTENTS))
def test_mutated_page_message_is_stored_once(runtime, agent, driver, data, content):
    channel, customer_id = driver.channel, generate_customer_id()
    message = draw_mutation(data, content) | {"mid": f"m_{uuid4().hex}"}
    event = build_event(customer_id, channel.external_id, {"message": message})
    event |= draw_mutation(data, {"timestamp": event.pop("timestamp"), "referral": {"ref": "a"}})
    change = build_event(customer_id, channel.external_id, draw_page_change(data, message["mid"]))
    envelope = build_messenger_envelope(channel.type, channel.external_id, event, change)

    assert_stored_once(runtime, agent, driver, envelope, message["mid"])
