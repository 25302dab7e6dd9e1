"""What an engine may read to summarize one conversation or to draft its reply."""

import re
from dataclasses import dataclass
from itertools import takewhile
from uuid import UUID

from trato.assistant.context import Context
from trato.assistant.localization import Locale
from trato.companies.service import get_company
from trato.contacts.schemas import ContactOut
from trato.conversations.schemas import ConversationOut
from trato.conversations.service import get_conversation
from trato.core.pagination import MAX_PAGE_SIZE, PageQuery
from trato.message_templates.schemas import TemplateVariable
from trato.messages.models import Direction, MessageKind, MessageStatus
from trato.messages.schemas import MessageOut
from trato.messages.service import list_messages
from trato.organizations.models import Organization
from trato.quick_replies.service import list_quick_replies

SUMMARY_MESSAGE_COUNT = 200
DRAFT_MESSAGE_COUNT = 30

_EXCLUDED_KINDS = {MessageKind.NOTE, MessageKind.SYSTEM, MessageKind.DELETED}
_VARIABLE_TOKEN = re.compile(r"\{\{? *([\w.]+) *\}\}?")
# The name of a customer without a profile, such as "Instagram 4821".
_PLACEHOLDER_NAME = re.compile(r"(WhatsApp|Instagram|Messenger|Visitante) \S{4}")
_NAME_WORD = re.compile(r"[^\W\d_]+(?:['’-][^\W\d_]+)*")


@dataclass(frozen=True)
class Thread:
    conversation: ConversationOut
    # Oldest first. Only what the customer and the team exchanged, so no note can reach a draft.
    messages: list[MessageOut]
    locale: Locale

    def list_unanswered_messages(self) -> list[MessageOut]:
        """Return the customer's messages after the team's last reply or resolution."""
        since = self.conversation.unanswered_since
        if since is None:
            return []
        newest = takewhile(lambda item: item.direction == Direction.IN, reversed(self.messages))
        return [message for message in newest if message.created_at >= since][::-1]


@dataclass(frozen=True)
class ReplyOption:
    """A quick reply. A variable that has no value stays in `body`, for the user to edit."""

    title: str
    body: str


def load_thread(context: Context, conversation_id: UUID, message_count: int) -> Thread:
    session, actor = context.session, context.actor
    page = list_messages(session, actor, conversation_id, PageQuery(limit=message_count))
    messages = [
        message
        for message in reversed(page.items)
        if message.kind not in _EXCLUDED_KINDS and message.status != MessageStatus.FAILED
    ]
    return Thread(get_conversation(session, actor, conversation_id), messages, context.locale)


def list_reply_options(context: Context, contact: ContactOut) -> list[ReplyOption]:
    values = _load_variable_values(context, contact)

    def resolve_variable(token: re.Match[str]) -> str:
        return values.get(token[1].lower()) or token[0]

    page = list_quick_replies(context.session, context.actor, PageQuery(limit=MAX_PAGE_SIZE))
    return [
        ReplyOption(reply.title, _VARIABLE_TOKEN.sub(resolve_variable, reply.body))
        for reply in page.items
    ]


def _load_variable_values(context: Context, contact: ContactOut) -> dict[str, str]:
    session, actor = context.session, context.actor
    values: dict[str, str] = {
        TemplateVariable.AGENT_NAME: context.user_names[actor.id],
        TemplateVariable.ORGANIZATION_NAME: session.get_one(Organization, actor.org_id).name,
    }
    # A profile name can be a phone number or only emoji, neither of which suits a greeting.
    first_name = _NAME_WORD.search(contact.name)
    if first_name and not _PLACEHOLDER_NAME.fullmatch(contact.name):
        values[TemplateVariable.CONTACT_FIRST_NAME] = first_name[0]
        values[TemplateVariable.CONTACT_NAME] = contact.name
    if contact.company_id:
        values[TemplateVariable.COMPANY_NAME] = get_company(session, actor, contact.company_id).name
    return values
