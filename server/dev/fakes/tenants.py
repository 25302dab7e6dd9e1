"""Gives each acceptance test an organization of its own."""

from typing import Any

from fastapi import APIRouter
from pydantic import BaseModel

from dev.accounts import DEV_PASSWORD, create_actor
from dev.sample_templates import add_sample_templates
from dev.tenants import create_page_channel, create_test_tenant
from trato.channels.models import ChannelType
from trato.core.dependencies import CurrentRuntime
from trato.organizations.models import PlanFeature
from trato.users.schemas import UserOut

router = APIRouter()


class TenantRequest(BaseModel):
    plan_features: list[PlanFeature] = list(PlanFeature)


@router.post("/tenants")
def create_tenant(runtime: CurrentRuntime, request: TenantRequest) -> dict[str, Any]:
    with runtime.sessions.begin() as session:
        tenant = create_test_tenant(session, request.plan_features)
        add_sample_templates(session, create_actor(session, tenant.manager), tenant.whatsapp)
        instagram = create_page_channel(session, tenant.organization.id, ChannelType.INSTAGRAM)
        messenger = create_page_channel(session, tenant.organization.id, ChannelType.MESSENGER)
    return {
        "org_id": tenant.organization.id,
        "phone_number_id": tenant.whatsapp.external_id,
        "instagram_account_id": instagram.external_id,
        "messenger_page_id": messenger.external_id,
        "password": DEV_PASSWORD,
        "manager": UserOut.model_validate(tenant.manager),
        "agent": UserOut.model_validate(tenant.agent),
        "second_agent": UserOut.model_validate(tenant.second_agent),
    }
