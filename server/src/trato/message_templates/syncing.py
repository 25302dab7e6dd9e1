"""Copies each WhatsApp channel's templates from Meta."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, or_, select, update
from sqlalchemy.orm import Session

from trato.channels.models import Channel, ChannelType
from trato.core.clock import get_current_time
from trato.core.runtime import Runtime
from trato.core.task_queue import enqueue_task
from trato.events.publishing import publish_removal
from trato.message_templates.events import publish_template
from trato.message_templates.models import MessageTemplate, TemplateStatus
from trato.message_templates.parsing import parse_template
from trato.message_templates.schemas import TemplateDefinition
from trato.providers.graph_api import GraphApiClient
from trato.providers.interface import ProviderRequestError
from trato.providers.payloads import PayloadNode

SYNC_TASK = "message_templates.sync"
SYNC_INTERVAL = timedelta(hours=1)
RETRY_INTERVAL = timedelta(minutes=5)

_PAGE_SIZE = 100
_MAX_PAGES = 300

logger = structlog.get_logger()


def request_template_sync(session: Session, channel_id: UUID) -> None:
    session.execute(
        update(Channel).where(Channel.id == channel_id).values(next_template_sync_at=None)
    )
    enqueue_task(session, SYNC_TASK, channel_id)


def enqueue_due_syncs(runtime: Runtime) -> None:
    with runtime.sessions.begin() as session:
        for channel_id in session.scalars(select(Channel.id).where(_build_due_filter())):
            enqueue_task(session, SYNC_TASK, channel_id)


def sync_templates(runtime: Runtime, channel_id: UUID) -> None:
    """Sync the channel if it is due. A failed listing leaves the stored templates unchanged."""
    retry_at = get_current_time() + RETRY_INTERVAL
    update_channel = update(Channel).where(Channel.id == channel_id).returning(Channel)
    with runtime.sessions.begin() as session:
        channel = session.scalar(
            update_channel.where(_build_due_filter()).values(next_template_sync_at=retry_at)
        )
    if channel is None:
        return
    try:
        listed_templates = _fetch_listing(runtime, channel)
    except ProviderRequestError as error:
        logger.warning("template_sync_failed", channel_id=str(channel_id), reason=str(error))
        return
    with runtime.sessions.begin() as session:
        # A sync that was requested during the listing supersedes this one.
        if session.scalar(
            update_channel.where(Channel.next_template_sync_at == retry_at).values(
                next_template_sync_at=get_current_time() + SYNC_INTERVAL
            )
        ):
            store_templates(session, channel, listed_templates)


def store_templates(
    session: Session, channel: Channel, listed_templates: Iterable[PayloadNode]
) -> None:
    """Make the channel's templates equal to the complete listing `listed_templates`."""
    stored = session.scalars(
        select(MessageTemplate)
        .where(MessageTemplate.org_id == channel.org_id, MessageTemplate.channel_id == channel.id)
        .with_for_update()
    )
    stored_by_key = {(item.name, item.language): item for item in stored}
    definitions = filter(None, map(parse_template, listed_templates))
    for key, definition in {(item.name, item.language): item for item in definitions}.items():
        _store_template(session, channel, definition, stored_by_key.pop(key, None))
    for template in stored_by_key.values():
        session.delete(template)
        publish_removal(session, channel.org_id, "template", template.id)


def _store_template(
    session: Session,
    channel: Channel,
    definition: TemplateDefinition,
    template: MessageTemplate | None,
) -> None:
    was_approved = template is not None and template.status == TemplateStatus.APPROVED
    if template is None:
        template = MessageTemplate(org_id=channel.org_id, channel_id=channel.id)
    else:
        previous = TemplateDefinition.model_validate(template)
        variables_by_key = {item.key: item.variable for item in previous.parameters}
        for parameter in definition.parameters:
            parameter.variable = variables_by_key.get(parameter.key, parameter.variable)
        if previous.model_dump() == definition.model_dump():
            return
    for name, value in definition.model_dump().items():
        setattr(template, name, value)
    session.add(template)
    if was_approved or template.status == TemplateStatus.APPROVED:
        publish_template(session, template)


def _fetch_listing(runtime: Runtime, channel: Channel) -> list[PayloadNode]:
    client = GraphApiClient(runtime, channel)
    path = [str(channel.business_account_id), "message_templates"]
    params = {"limit": str(_PAGE_SIZE)}
    listed_templates = []
    for _ in range(_MAX_PAGES):
        page = client.send_request("GET", path, params=params)
        if not isinstance(page.get_child("data").value, list):
            raise ProviderRequestError("the template listing has no data array")
        listed_templates += page.get_items("data")
        if not page.get_text("paging", "next"):
            return listed_templates
        # The cursor is used instead of the `next` URL, so the token goes only to graph_api_url.
        params["after"] = page.get_text("paging", "cursors", "after") or ""
    raise ProviderRequestError(f"the template listing has more than {_MAX_PAGES} pages")


def _build_due_filter() -> ColumnElement[bool]:
    due_at = Channel.next_template_sync_at
    return and_(
        Channel.type == ChannelType.WHATSAPP,
        Channel.business_account_id.is_not(None),
        Channel.encrypted_credentials.is_not(None),
        or_(due_at.is_(None), due_at <= get_current_time()),
    )
