"""Finds the first step at which a channel's connection to Meta fails."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from trato.channels.meta_app import ChannelFault, ChannelFaultError, MetaAppClient, load_credentials
from trato.channels.models import Channel
from trato.core.runtime import Runtime
from trato.webhooks.models import Webhook


class HealthStep(StrEnum):
    """In the order of the check. Each step needs the previous ones."""

    TOKEN = "token"
    APP_SECRET = "app_secret"
    ACCESS = "access"
    SUBSCRIPTION = "subscription"
    WEBHOOK = "webhook"


@dataclass(frozen=True)
class HealthFailure:
    step: HealthStep
    fault: ChannelFault


def find_health_failure(runtime: Runtime, channel: Channel) -> HealthFailure | None:
    step = HealthStep.TOKEN
    try:
        client = MetaAppClient(runtime, channel.type, load_credentials(runtime.settings, channel))
        # This request checks the token, then the app secret.
        app_id = client.fetch_app_id()
        step = HealthStep.ACCESS
        client.verify_access(channel.external_id, channel.business_account_id)
        step = HealthStep.SUBSCRIPTION
        client.verify_subscription(app_id, channel.business_account_id)
        step = HealthStep.WEBHOOK
        client.verify_webhook(app_id)
    except ChannelFaultError as error:
        is_secret_fault = error.fault == ChannelFault.APP_SECRET_MISMATCH
        return HealthFailure(HealthStep.APP_SECRET if is_secret_fault else step, error.fault)
    return None


def get_last_webhook_time(session: Session, channel_id: UUID) -> datetime | None:
    return session.scalar(select(func.max(Webhook.received_at)).filter_by(channel_id=channel_id))
