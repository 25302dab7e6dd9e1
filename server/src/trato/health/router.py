from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from trato.core.dependencies import CurrentRuntime
from trato.core.errors import ServiceUnavailableError
from trato.core.schemas import OutputSchema

router = APIRouter(prefix="/health", tags=["health"])


class HealthOut(OutputSchema):
    status: Literal["ok"] = "ok"


@router.get("")
async def check_liveness() -> HealthOut:
    return HealthOut()


@router.get("/ready")
def check_readiness(runtime: CurrentRuntime) -> HealthOut:
    """Answer 503, naming the dependency, unless PostgreSQL and Redis both respond."""
    try:
        with runtime.engine.connect() as connection:
            connection.execute(select(1))
        runtime.redis.ping()
    except SQLAlchemyError as error:
        raise ServiceUnavailableError("service_unavailable", "PostgreSQL is unreachable") from error
    except RedisError as error:
        raise ServiceUnavailableError("service_unavailable", "Redis is unreachable") from error
    return HealthOut()
