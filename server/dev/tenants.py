"""A minimal organization for one test."""

import secrets
from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from dev.accounts import create_dev_user
from dev.settings import DEV_CREDENTIALS
from trato.channels.models import Channel, ChannelType
from trato.channels.service import create_channel
from trato.organizations.models import Organization, PlanFeature
from trato.organizations.service import create_organization
from trato.users.models import Role, User


@dataclass(frozen=True)
class Tenant:
    organization: Organization
    manager: User
    agent: User
    second_agent: User
    whatsapp: Channel


def create_test_tenant(
    session: Session, plan_features: Iterable[PlanFeature] = PlanFeature
) -> Tenant:
    organization = create_organization(session, "Loja de Teste", plan_features)
    org_id = organization.id
    suffix = _generate_digits()
    return Tenant(
        organization=organization,
        manager=create_dev_user(session, org_id, f"manager-{suffix}", "Marta Reis", Role.MANAGER),
        agent=create_dev_user(session, org_id, f"agent-{suffix}", "Bruno Lima", Role.AGENT),
        second_agent=create_dev_user(session, org_id, f"second-{suffix}", "Carla Dias", Role.AGENT),
        whatsapp=create_channel(
            session,
            org_id,
            channel_type=ChannelType.WHATSAPP,
            display_name="WhatsApp",
            external_id=f"1{suffix}",
            business_account_id=f"9{suffix}",
            credentials=DEV_CREDENTIALS,
        ),
    )


def create_page_channel(
    session: Session, org_id: UUID, channel_type: ChannelType, external_id: str | None = None
) -> Channel:
    """Connect an Instagram or Messenger channel to the fake Graph API."""
    return create_channel(
        session,
        org_id,
        channel_type=channel_type,
        display_name=channel_type.value.capitalize(),
        external_id=external_id or _generate_digits(),
        credentials=DEV_CREDENTIALS,
    )


def _generate_digits() -> str:
    return f"{secrets.randbelow(10**14):014}"
