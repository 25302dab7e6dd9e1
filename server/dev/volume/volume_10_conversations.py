"""One contact per conversation, 20% of conversations open, and ten messages each on average."""

from collections.abc import Iterator
from datetime import timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4

from faker import Faker
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.accounts import load_account_user
from dev.bulk_insert import copy_rows
from trato.channels.models import Channel, ChannelType
from trato.contacts.models import Contact, ContactIdentity
from trato.conversations.models import Conversation, UnreadCounter
from trato.core.clock import get_current_time
from trato.messages.models import Message
from trato.providers.messenger.customers import IDENTITY_KINDS

Row = dict[str, Any]

# One channel is rare, as is the pending status, so that a filter without an index is slow.
# It has the same number of conversations at each size, so that its pages are comparable.
RARE_CHANNEL_CONVERSATION_COUNT = 150
CHANNEL_WEIGHTS = {ChannelType.WHATSAPP: 12, ChannelType.MESSENGER: 0}
PENDING_FRACTION = 0.025
PRODUCTS = ["cozinha", "guarda-roupa", "painel", "mesa", "armário", "estante", "closet", "balcão"]
SENTENCES = [
    "Bom dia, gostaria de um orçamento de {product}",
    "Qual o prazo de entrega para {city}?",
    "O pedido {number} já saiu para entrega?",
    "O projeto de {product} fica em R$ {number},00",
    "Pode falar com {name} sobre a medição",
    "O endereço é {street}, {number}",
    "Dá para parcelar no cartão ou só no Pix?",
    "Obrigado, vou avaliar e retorno amanhã",
]


def add_rows(session: Session, org_id: UUID, conversation_count: int, random: Random) -> None:
    faker = Faker("pt_BR")
    faker.seed_instance(random.random())
    bodies = [_generate_body(faker, random) for _ in range(conversation_count)]
    first_index = session.execute(select(func.count()).select_from(Contact)).scalar_one()
    contacts = [
        _generate_contact(org_id, index, faker)
        for index in range(first_index, first_index + conversation_count)
    ]
    channels = session.scalars(select(Channel).where(Channel.org_id == org_id)).all()
    channel_weights = [CHANNEL_WEIGHTS.get(item.type, 1) for item in channels]
    contact_channels = random.choices(channels, channel_weights, k=conversation_count)
    rare_channel = next(item for item in channels if item.type == ChannelType.MESSENGER)
    for index in random.sample(range(conversation_count), RARE_CHANNEL_CONVERSATION_COUNT):
        contact_channels[index] = rare_channel
    user_ids = [
        load_account_user(session, name).id for name in ["manager", "agent", "second-agent"]
    ]
    conversations = [
        _generate_conversation(
            contact,
            channel,
            random.choice([None, *user_ids]),
            random.choice(bodies),
            random,
        )
        for contact, channel in zip(contacts, contact_channels, strict=True)
    ]
    copy_rows(session, Contact, contacts)
    copy_rows(session, ContactIdentity, _generate_identities(conversations))
    copy_rows(session, Conversation, conversations)
    copy_rows(session, Message, _generate_messages(conversations, bodies, random))
    copy_rows(session, UnreadCounter, _generate_unread_counters(conversations, user_ids, random))


def _generate_body(faker: Faker, random: Random) -> str:
    return random.choice(SENTENCES).format(
        product=random.choice(PRODUCTS),
        number=random.randrange(100, 99_999),
        city=faker.city(),
        name=faker.first_name(),
        street=faker.street_name(),
    )


def _generate_contact(org_id: UUID, index: int, faker: Faker) -> Row:
    return {
        "id": uuid4(),
        "org_id": org_id,
        "name": f"{faker.first_name()} {faker.last_name()} {faker.last_name()}",
        # 7919 is coprime with the modulus, so the numbers are distinct but not consecutive.
        "phone": f"+551195{index * 7919 % 10**7:07}",
        "email": faker.safe_email() if index % 3 == 0 else None,
        "tags": [PRODUCTS[index % len(PRODUCTS)]] if index % 5 == 0 else [],
        "created_at": get_current_time() - timedelta(days=365),
    }


def _generate_conversation(
    contact: Row, channel: Channel, assignee_id: UUID | None, snippet: str, random: Random
) -> Row:
    is_open = random.random() < 0.2
    open_status = "pending" if random.random() < PENDING_FRACTION else "open"
    last_message_at = get_current_time() - timedelta(days=random.uniform(0, 30 if is_open else 360))
    return {
        "id": uuid4(),
        "org_id": channel.org_id,
        "channel_id": channel.id,
        "channel_type": channel.type,
        "contact_id": contact["id"],
        "assignee_id": assignee_id,
        "status": open_status if is_open else "closed",
        "last_message_at": last_message_at,
        "last_message_kind": "text",
        "last_message_direction": "in",
        "snippet": snippet,
        "last_inbound_at": last_message_at,
        "unanswered_since": last_message_at if is_open and random.random() < 0.2 else None,
    }


def _generate_identities(conversations: list[Row]) -> Iterator[Row]:
    """WhatsApp reaches a contact by phone number; Instagram and Messenger need an identity."""
    for conversation in conversations:
        if kind := IDENTITY_KINDS.get(conversation["channel_type"]):
            yield {
                "id": uuid4(),
                "org_id": conversation["org_id"],
                "contact_id": conversation["contact_id"],
                "kind": kind,
                "value": str(conversation["id"].int),
                "created_at": conversation["last_message_at"],
            }


def _generate_messages(
    conversations: list[Row], bodies: list[str], random: Random
) -> Iterator[Row]:
    for conversation_index, conversation in enumerate(conversations):
        # One thread in a hundred is long enough for several pages; the mean is ten messages.
        message_count = 307 if conversation_index % 100 == 0 else 7
        for age_minutes in reversed(range(message_count)):
            is_inbound = age_minutes % 2 == 0
            yield {
                "id": uuid4(),
                "org_id": conversation["org_id"],
                "conversation_id": conversation["id"],
                "created_at": conversation["last_message_at"] - timedelta(minutes=age_minutes),
                "direction": "in" if is_inbound else "out",
                "kind": "text",
                "body": random.choice(bodies) if age_minutes else conversation["snippet"],
                "sender_user_id": None if is_inbound else conversation["assignee_id"],
                "status": "delivered" if is_inbound else "read",
            }


def _generate_unread_counters(
    conversations: list[Row], user_ids: list[UUID], random: Random
) -> Iterator[Row]:
    for conversation in conversations:
        if conversation["unanswered_since"]:
            for user_id in user_ids:
                yield {
                    "user_id": user_id,
                    "conversation_id": conversation["id"],
                    "org_id": conversation["org_id"],
                    "unread_count": random.randint(1, 3),
                    "assignee_id": conversation["assignee_id"],
                    "status": conversation["status"],
                    "last_message_at": conversation["last_message_at"],
                }
