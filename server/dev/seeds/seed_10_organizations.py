from sqlalchemy.orm import Session

from dev.accounts import (
    BASIC_PLAN_BUSINESS_ACCOUNT_ID,
    BASIC_PLAN_PHONE_NUMBER_ID,
    SEEDED_ACCOUNT_IDS,
    WHATSAPP_BUSINESS_ACCOUNT_ID,
    WHATSAPP_PHONE_NUMBER_ID,
    create_actor,
    create_dev_user,
)
from dev.sample_templates import add_sample_templates
from dev.settings import DEV_CREDENTIALS
from dev.tenants import create_page_channel
from trato.channels.models import ChannelType
from trato.channels.service import create_channel
from trato.organizations.models import PlanFeature
from trato.organizations.service import create_organization
from trato.users.models import Role


def add_seed_data(session: Session) -> None:
    org_id = create_organization(session, "Ipê Móveis Planejados", PlanFeature).id
    manager = create_dev_user(session, org_id, "manager", "Marta Reis", Role.MANAGER)
    create_dev_user(session, org_id, "agent", "Bruno Lima", Role.AGENT)
    create_dev_user(session, org_id, "second-agent", "Carla Dias", Role.AGENT)
    create_dev_user(session, org_id, "new-agent", "Diego Rocha", Role.AGENT)
    create_dev_user(session, org_id, "no-membership", "Elisa Prado", Role.AGENT).is_active = False
    whatsapp = create_channel(
        session,
        org_id,
        channel_type=ChannelType.WHATSAPP,
        display_name="WhatsApp da loja",
        external_id=WHATSAPP_PHONE_NUMBER_ID,
        business_account_id=WHATSAPP_BUSINESS_ACCOUNT_ID,
        credentials=DEV_CREDENTIALS,
    )
    add_sample_templates(session, create_actor(session, manager), whatsapp)
    for channel_type in (ChannelType.INSTAGRAM, ChannelType.MESSENGER):
        create_page_channel(session, org_id, channel_type, SEEDED_ACCOUNT_IDS[channel_type])

    basic_org_id = create_organization(session, "Padaria Trigo Bom", []).id
    create_dev_user(session, basic_org_id, "basic-plan", "Fábio Nunes", Role.MANAGER)
    create_channel(
        session,
        basic_org_id,
        channel_type=ChannelType.WHATSAPP,
        display_name="WhatsApp da padaria",
        external_id=BASIC_PLAN_PHONE_NUMBER_ID,
        business_account_id=BASIC_PLAN_BUSINESS_ACCOUNT_ID,
        credentials=DEV_CREDENTIALS,
    )
