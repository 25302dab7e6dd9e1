from typing import Literal

from fastapi import APIRouter

from trato.core.schemas import OutputSchema

router = APIRouter(prefix="/health", tags=["health"])


class HealthOut(OutputSchema):
    status: Literal["ok"] = "ok"


@router.get("")
async def check_liveness() -> HealthOut:
    return HealthOut()
