from dataclasses import dataclass
from uuid import UUID

from trato.core.errors import ForbiddenError
from trato.organizations.models import PlanFeature
from trato.users.models import Role


@dataclass(frozen=True)
class Actor:
    """The signed-in user on whose behalf a service runs. `id` is the user's id."""

    id: UUID
    org_id: UUID
    role: Role
    is_active: bool
    device_session_id: UUID
    plan_features: list[str]
    timezone: str

    def require_manager(self) -> None:
        if self.role != Role.MANAGER:
            raise ForbiddenError("manager_required", f"role must be manager, got {self.role}")

    def require_plan_feature(self, feature: PlanFeature) -> None:
        if feature not in self.plan_features:
            raise ForbiddenError("plan_feature_required", f"plan_features lacks {feature}")
