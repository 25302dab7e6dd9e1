from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.accounts import WHATSAPP_PHONE_NUMBER_ID, load_account_user
from trato.channels.models import Channel
from trato.contacts.identities import CustomerProfile, resolve_contact
from trato.contacts.models import IdentityKind
from trato.conversations.models import Conversation
from trato.conversations.service import lock_or_create_conversation
from trato.conversations.summary import refresh_summary
from trato.conversations.unread import reset_unread_count
from trato.conversations.visibility import select_viewer_ids
from trato.core.clock import get_current_time
from trato.messages.inbound import store_inbound_message
from trato.messages.models import Direction, Message, MessageKind, MessageStatus
from trato.providers.interface import InboundMessage

MESSAGE_INTERVAL = timedelta(minutes=4)
REPLY_PREFIX = "> "


@dataclass(frozen=True)
class SeedThread:
    name: str
    wa_id: str
    assignee_account: str | None
    age_minutes: int
    # A line that starts with REPLY_PREFIX is the assignee's.
    lines: list[str]


THREADS = [
    SeedThread(
        "Ana Souza",
        "5511987654321",
        "agent",
        6,
        [
            "Bom dia! Vi a cozinha em L no Instagram de vocês 😍",
            "> Bom dia, Ana! Que bom que gostou. Você já tem as medidas do ambiente?",
            "Tenho sim, são 3,20 m por 2,40 m",
            "> Nesse tamanho fica a partir de *R$ 14.900,00*, em até 10x sem juros.",
            "> Te mando o projeto até sexta.",
            "Perfeito! Esse valor já inclui a montagem?",
            "E qual é o prazo de entrega?",
        ],
    ),
    SeedThread(
        "João Pedro Almeida",
        "5521998877665",
        None,
        14,
        [
            "Olá, vocês fazem guarda-roupa com porta de correr?",
            "Queria um orçamento para um quarto de casal",
        ],
    ),
    SeedThread(
        "Conceição Ferreira",
        "5531988776655",
        "agent",
        47,
        [
            "Oi Bruno, o montador vem amanhã mesmo?",
            "> Vem sim, dona Conceição. A equipe chega entre 8h e 9h.",
        ],
    ),
    SeedThread(
        "Ricardo Tanaka",
        "5511976543210",
        "second-agent",
        95,
        [
            "Carla, a diretoria aprovou as 12 estações de trabalho.",
            "> Ótima notícia, Ricardo! Envio o contrato ainda hoje.",
            "Consegue faturar em 30/60/90?",
        ],
    ),
    SeedThread(
        "Luciana Barros",
        "5541991234567",
        None,
        190,
        [
            "Boa tarde, qual o horário da loja no sábado?",
        ],
    ),
    SeedThread(
        "Marcos Vinícius de Oliveira Albuquerque",
        "5519981112233",
        "agent",
        22 * 60 + 35,
        [
            "Recebi a proposta do home office, obrigado.",
            "> Por nada, Marcos! Ficou alguma dúvida?",
            "Se eu pagar no Pix tem desconto?",
        ],
    ),
    SeedThread(
        "Patrícia Gomes",
        "5511965432109",
        "agent",
        26 * 60,
        [
            "Gostei do painel ripado, mas preciso falar com meu marido.",
            "> Claro, Patrícia! Seguro essa condição até segunda-feira.",
        ],
    ),
    SeedThread(
        "Sérgio Matos",
        "5551999887766",
        "manager",
        3 * 24 * 60,
        [
            "A porta do armário da recepção está desalinhada.",
            "> Sinto muito, Sérgio. A assistência passa aí na quinta às 14h, sem custo.",
            "Combinado, obrigado pela atenção!",
            "> Nós que agradecemos.",
        ],
    ),
]


def add_seed_data(session: Session) -> None:
    channel = session.scalars(
        select(Channel).where(Channel.external_id == WHATSAPP_PHONE_NUMBER_ID)
    ).one()
    for thread in THREADS:
        _add_thread(session, channel, thread)


def _add_thread(session: Session, channel: Channel, thread: SeedThread) -> None:
    ended_at = get_current_time() - timedelta(minutes=thread.age_minutes)
    customer = CustomerProfile({IdentityKind.WA_ID: thread.wa_id}, thread.name, f"+{thread.wa_id}")
    contact = resolve_contact(session, channel.org_id, customer)
    conversation = lock_or_create_conversation(session, channel, contact.id, ended_at)
    if thread.assignee_account:
        conversation.assignee_id = load_account_user(session, thread.assignee_account).id
    for line_number, line in enumerate(thread.lines, start=1):
        sent_at = ended_at - (len(thread.lines) - line_number) * MESSAGE_INTERVAL
        if line.startswith(REPLY_PREFIX):
            _add_reply(session, conversation, line.removeprefix(REPLY_PREFIX), sent_at)
        else:
            message_id = f"wamid.{uuid4().hex}"
            inbound = InboundMessage(message_id, customer, sent_at, MessageKind.TEXT, line)
            store_inbound_message(session, channel, inbound, sent_at)


def _add_reply(session: Session, conversation: Conversation, body: str, sent_at: datetime) -> None:
    session.add(
        Message(
            org_id=conversation.org_id,
            conversation_id=conversation.id,
            created_at=sent_at,
            direction=Direction.OUT,
            kind=MessageKind.TEXT,
            body=body,
            sender_user_id=conversation.assignee_id,
            status=MessageStatus.READ,
        )
    )
    refresh_summary(session, conversation)
    for user_id in session.scalars(select_viewer_ids(conversation.id)):
        reset_unread_count(session, user_id, conversation, None)
