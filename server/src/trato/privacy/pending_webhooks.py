"""Erases a person from webhooks and message changes that are stored but not applied."""

import json
import re
from collections.abc import Iterator
from typing import Any

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from trato.messages.models import Message, MessageChange
from trato.privacy.personal_data import PersonalData
from trato.webhooks.models import Webhook

# The keys of an envelope that lead to its lists of messages, statuses and profiles.
_ENVELOPE_KEYS = ("entry", "changes", "value")


def redact_webhooks(session: Session, personal_data: PersonalData) -> list[bytes]:
    """Remove the person's items, and return every stored body. Other customers' items stay."""
    identifiers = _list_identifiers(personal_data)
    webhooks = session.scalars(
        select(Webhook)
        .where(Webhook.org_id == personal_data.contact.org_id, Webhook.body != b"")
        .order_by(Webhook.sequence)
        .with_for_update()
    ).all()
    for webhook in webhooks:
        if any(identifier.encode() in webhook.body for identifier in identifiers):
            envelope = json.loads(webhook.body)
            for items in _find_item_lists(envelope):
                items[:] = [item for item in items if identifiers.isdisjoint(_list_values(item))]
            webhook.body = json.dumps(envelope).encode()
    return [webhook.body for webhook in webhooks]


def delete_message_changes(
    session: Session, personal_data: PersonalData, pending_bodies: list[bytes]
) -> None:
    """Delete the changes to the person's messages, and those that may be theirs.

    A change that precedes its target has no known sender. It is kept only if its target is in
    `pending_bodies`, which no longer hold the person's items.
    """
    is_in_organization = MessageChange.org_id == personal_data.contact.org_id
    target_ids = personal_data.select_messages().with_only_columns(Message.provider_message_id)
    has_target = MessageChange.provider_message_id.in_(target_ids)
    session.execute(delete(MessageChange).where(is_in_organization, has_target))
    for change in session.scalars(
        select(MessageChange).where(is_in_organization, MessageChange.value.is_not(None))
    ):
        if not any(change.provider_message_id.encode() in body for body in pending_bodies):
            session.delete(change)


def _list_identifiers(personal_data: PersonalData) -> set[str]:
    identifiers = {identity.value for identity in personal_data.identities}
    if phone := personal_data.contact.phone:
        # A person whose first message is pending has no identity, and a Brazilian wa_id can
        # lack the ninth digit.
        wa_id = phone.removeprefix("+")
        identifiers |= {wa_id, re.sub(r"^(55\d\d)9(\d{8})$", r"\1\2", wa_id)}
    return identifiers


def _find_item_lists(node: object) -> Iterator[list[Any]]:
    if isinstance(node, list):
        for child in node:
            yield from _find_item_lists(child)
    elif isinstance(node, dict):
        for key, child in node.items():
            if key in _ENVELOPE_KEYS:
                yield from _find_item_lists(child)
            elif isinstance(child, list):
                yield child


def _list_values(node: object) -> Iterator[str]:
    """Lists are skipped: a contact card that another customer shared is that customer's message."""
    if isinstance(node, dict):
        for child in node.values():
            yield from _list_values(child)
    elif not isinstance(node, list):
        yield str(node)
