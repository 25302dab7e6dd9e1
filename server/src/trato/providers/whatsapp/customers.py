"""The customer that a WhatsApp webhook item is about."""

import re

from trato.contacts.identities import CustomerProfile
from trato.contacts.models import IdentityKind
from trato.contacts.phone_numbers import normalize_phone_number
from trato.providers.interface import IdentityChange
from trato.providers.payloads import PayloadNode

_PREVIOUS_USER_ID = re.compile(r"from ([A-Z]{2}\.[A-Za-z0-9]{1,128}) to \S+$")


def parse_customer(
    wa_id: str | None, user_id: str | None, contacts: list[PayloadNode]
) -> CustomerProfile:
    """Complete the ids that a message has with its entry in `contacts`."""
    if known_ids := {wa_id, user_id} - {None}:
        contacts = [
            item for item in contacts if known_ids & {item.get_id("wa_id"), item.get_id("user_id")}
        ]
    elif len(contacts) > 1:
        contacts = []
    contact = contacts[0] if contacts else PayloadNode(None)
    return _build_profile(
        wa_id or contact.get_id("wa_id"),
        user_id or contact.get_id("user_id"),
        contact.get_text("profile", "name") or contact.get_text("profile", "username"),
    )


def parse_system_message(message: PayloadNode) -> IdentityChange | None:
    system = message.get_child("system")
    if system.get_text("type") not in ("user_changed_number", "user_changed_user_id"):
        return None
    # Some payloads name the previous user id only in their prose.
    body_match = _PREVIOUS_USER_ID.search(system.get_text("body") or "")
    previous_user_id = system.get_id("previous_user_id") or (
        body_match[1] if body_match else message.get_id("from_user_id")
    )
    new_wa_id = system.get_id("wa_id") or system.get_id("new_wa_id")
    return IdentityChange(
        previous_identities=_build_profile(message.get_id("from"), previous_user_id).identities,
        customer=_build_profile(new_wa_id, system.get_id("user_id")),
        occurred_at=message.get_time("timestamp"),
        provider_message_id=message.get_id("id"),
    )


def parse_user_id_update(update: PayloadNode) -> IdentityChange:
    wa_id = update.get_id("wa_id")
    return IdentityChange(
        previous_identities=_build_profile(wa_id, update.get_id("user_id", "previous")).identities,
        customer=_build_profile(wa_id, update.get_id("user_id", "current")),
        occurred_at=update.get_time("timestamp"),
    )


def _build_profile(
    wa_id: str | None, user_id: str | None, name: str | None = None
) -> CustomerProfile:
    identities = {IdentityKind.WHATSAPP_USER_ID: user_id, IdentityKind.WA_ID: wa_id}
    return CustomerProfile(
        identities={kind: value for kind, value in identities.items() if value},
        name=name,
        phone=normalize_phone_number(f"+{wa_id}") if wa_id else None,
    )
