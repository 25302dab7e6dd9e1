from typing import Literal
from uuid import UUID

from trato.core.schemas import InputSchema
from trato.users.models import Role


class RoleUpdate(InputSchema):
    role: Role


class Deactivation(InputSchema):
    successor_id: UUID
    conversation_destination: Literal["successor", "unassigned"] = "successor"
