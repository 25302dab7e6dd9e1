from dataclasses import dataclass
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BindParameter, Uuid, bindparam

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

    def get_parameters(self) -> dict[str, Any]:
        """Return the values for a statement that was built with ActorParameters."""
        return {"actor_id": self.id, "actor_org_id": self.org_id}

    def require_manager(self) -> None:
        if self.role != Role.MANAGER:
            raise ForbiddenError("manager_required", f"role must be manager, got {self.role}")

    def require_plan_feature(self, feature: PlanFeature) -> None:
        if feature not in self.plan_features:
            raise ForbiddenError("plan_feature_required", f"plan_features lacks {feature}")


@dataclass(frozen=True)
class ActorParameters:
    """Stands for any actor of `role`, in a statement that is built once and reused."""

    role: Role
    id: ClassVar[BindParameter[UUID]] = bindparam("actor_id", type_=Uuid())
    org_id: ClassVar[BindParameter[UUID]] = bindparam("actor_org_id", type_=Uuid())
