from sqlalchemy.orm import Session

from dev.accounts import WHATSAPP_BUSINESS_ACCOUNT_ID, WHATSAPP_PHONE_NUMBER_ID, create_dev_user
from dev.settings import DEV_CREDENTIALS
from trato.channels.models import ChannelType
from trato.channels.service import create_channel
from trato.organizations.models import PlanFeature
from trato.organizations.service import create_organization
from trato.users.models import Role


def add_seed_data(session: Session) -> None:
    org_id = create_organization(session, "Ipê Móveis Planejados", PlanFeature).id
    create_dev_user(session, org_id, "manager", "Marta Reis", Role.MANAGER)
    create_dev_user(session, org_id, "agent", "Bruno Lima", Role.AGENT)
    create_dev_user(session, org_id, "second-agent", "Carla Dias", Role.AGENT)
    create_dev_user(session, org_id, "new-agent", "Diego Rocha", Role.AGENT)
    create_dev_user(session, org_id, "no-membership", "Elisa Prado", Role.AGENT).is_active = False
    create_channel(
        session,
        org_id,
        channel_type=ChannelType.WHATSAPP,
        display_name="WhatsApp da loja",
        external_id=WHATSAPP_PHONE_NUMBER_ID,
        business_account_id=WHATSAPP_BUSINESS_ACCOUNT_ID,
        credentials=DEV_CREDENTIALS,
    )

    basic_org_id = create_organization(session, "Padaria Trigo Bom", []).id
    create_dev_user(session, basic_org_id, "basic-plan", "Fábio Nunes", Role.MANAGER)
