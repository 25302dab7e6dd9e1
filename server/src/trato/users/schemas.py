from uuid import UUID

from pydantic import Field

from trato.core.schemas import InputText, OutputSchema
from trato.notifications.schemas import PushRegistrationUpdate
from trato.organizations.models import PlanFeature
from trato.organizations.schemas import OrganizationOut
from trato.users.models import Role, UserStatus


class UserOut(OutputSchema):
    id: UUID
    org_id: UUID
    name: str
    email: str
    role: Role
    avatar_url: str | None
    status: UserStatus
    is_active: bool
    notify_new_message: bool
    notify_assignment: bool
    notify_follow_up_due: bool


class ProfileOut(OutputSchema):
    user: UserOut
    organization: OrganizationOut | None = Field(description="Null without a membership.")
    role: Role | None
    plan_features: list[PlanFeature]
    push_token: str | None = Field(description="The token of the caller's device session.")
    is_push_gateway_configured: bool = Field(
        description="Whether the server can notify an iPhone on which the app is not open."
    )


class ProfileUpdate(PushRegistrationUpdate):
    """An absent or null field keeps its value."""

    name: InputText | None = Field(default=None, min_length=1, max_length=120)
    status: UserStatus | None = None
    notify_new_message: bool | None = None
    notify_assignment: bool | None = None
    notify_follow_up_due: bool | None = None
