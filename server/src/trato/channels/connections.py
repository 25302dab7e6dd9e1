"""A manager connects, edits and disconnects channels. Meta verifies credentials first."""

from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.channels.credentials import ChannelCredentials, encrypt_credentials
from trato.channels.events import publish_channel
from trato.channels.limits import get_channel_limits
from trato.channels.meta_app import ChannelFaultError, MetaAppClient, load_credentials
from trato.channels.models import Channel, ChannelType
from trato.channels.schemas import (
    ChannelRename,
    MetaChannelUpdate,
    MetaConnection,
    WhatsAppConnection,
)
from trato.channels.service import create_channel
from trato.core.errors import ConflictError
from trato.core.records import acquire_advisory_lock, load_record
from trato.core.runtime import Runtime, get_session_runtime
from trato.message_templates.syncing import request_template_sync
from trato.organizations.models import PlanFeature


def get_required_feature(channel_type: ChannelType) -> PlanFeature | None:
    return get_channel_limits(Channel(type=channel_type)).required_plan_feature


def list_managed_channels(
    session: Session, actor: Actor, *, is_connected: bool
) -> Sequence[Channel]:
    actor.require_manager()
    statement = select(Channel).filter_by(org_id=actor.org_id, is_connected=is_connected)
    return session.scalars(statement.order_by(Channel.display_name)).all()


def load_managed_channel(session: Session, actor: Actor, channel_id: UUID) -> Channel:
    actor.require_manager()
    return load_record(session, actor.org_id, Channel, channel_id)


def connect_meta_channel(
    session: Session, actor: Actor, channel_type: ChannelType, connection: MetaConnection
) -> Channel:
    actor.require_manager()
    if feature := get_required_feature(channel_type):
        actor.require_plan_feature(feature)
    credentials = ChannelCredentials.model_validate(connection, from_attributes=True)
    client = MetaAppClient(get_session_runtime(session), channel_type, credentials)
    business_account_id = None
    if isinstance(connection, WhatsAppConnection):
        external_id = connection.phone_number_id
        business_account_id = connection.business_account_id
        client.verify_access(external_id, business_account_id)
    else:
        external_id = client.fetch_page_channel_id()
    acquire_advisory_lock(session, f"channel:{external_id}")
    if session.scalar(select(Channel.id).filter_by(type=channel_type, external_id=external_id)):
        raise ConflictError("already_connected", f"{channel_type} {external_id} has a channel")
    # The health check reports a refused subscription.
    with suppress(ChannelFaultError):
        client.subscribe_app(business_account_id)
    return create_channel(
        session,
        actor.org_id,
        channel_type=channel_type,
        display_name=connection.display_name,
        external_id=external_id,
        business_account_id=business_account_id,
        credentials=credentials,
    )


def update_meta_channel(session: Session, channel: Channel, update: MetaChannelUpdate) -> None:
    if update.access_token or update.app_secret:
        runtime = get_session_runtime(session)
        settings = runtime.settings
        credentials = ChannelCredentials(
            access_token=update.access_token or load_credentials(settings, channel).access_token,
            app_secret=update.app_secret or load_credentials(settings, channel).app_secret,
        )
        client = MetaAppClient(runtime, channel.type, credentials)
        client.verify_access(channel.external_id, channel.business_account_id)
        channel.encrypted_credentials = encrypt_credentials(settings, credentials)
        channel.is_connected = True
        request_template_sync(session, channel.id)
    channel.has_human_agent_approval = update.has_human_agent_approval
    rename_channel(session, channel, update)


def rename_channel(session: Session, channel: Channel, update: ChannelRename) -> None:
    channel.display_name = update.display_name
    publish_channel(session, channel)


def disconnect_channel(session: Session, channel: Channel) -> None:
    """The app stays subscribed at Meta, because other channels can share its Page or account."""
    channel.is_connected = False
    channel.encrypted_credentials = None
    publish_channel(session, channel)


def subscribe_channel(runtime: Runtime, channel: Channel) -> None:
    client = MetaAppClient(runtime, channel.type, load_credentials(runtime.settings, channel))
    client.subscribe_app(channel.business_account_id)
