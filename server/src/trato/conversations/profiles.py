"""Names the contacts of Messenger and Instagram, whose webhooks carry only an id."""

from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.contacts.identities import (
    CustomerProfile,
    complete_contact,
    get_current_identities,
    has_placeholder_name,
)
from trato.contacts.models import Contact
from trato.core.runtime import Runtime
from trato.core.task_queue import enqueue_task
from trato.providers.interface import ProviderRequestError
from trato.providers.messenger.customers import IDENTITY_KINDS, fetch_profile_name

PROFILE_TASK = "conversations.fetch_profile"

logger = structlog.get_logger()


def enqueue_profile_fetch(
    session: Session, channel: Channel, contact: Contact, customer: CustomerProfile
) -> None:
    """Called for each message, so the next message repeats a fetch that failed or was lost."""
    if channel.type in IDENTITY_KINDS and has_placeholder_name(contact, customer):
        enqueue_task(session, PROFILE_TASK, channel.id, contact.id)


def fetch_profile(runtime: Runtime, channel_id: UUID, contact_id: UUID) -> None:
    with runtime.sessions.begin() as session:
        channel = session.get_one(Channel, channel_id)
        kind = IDENTITY_KINDS[channel.type]
        customer_id = get_current_identities(session, contact_id).get(kind)
    if customer_id is None:
        return
    try:
        name = fetch_profile_name(runtime, channel, customer_id)
    except ProviderRequestError as error:
        logger.info("profile_unavailable", contact_id=str(contact_id), reason=str(error))
        return
    with runtime.sessions.begin() as session:
        if contact := session.get(Contact, contact_id):
            complete_contact(session, contact, CustomerProfile({kind: customer_id}, name))
