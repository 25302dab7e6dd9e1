from fastapi import APIRouter

from trato.auth.dependencies import CurrentActor, SignedInActor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.core.routing import TransactionRoute
from trato.idempotency.dependencies import IsReplay
from trato.users import service
from trato.users.schemas import ProfileOut, ProfileUpdate, UserOut

router = APIRouter(tags=["users"], route_class=TransactionRoute)


@router.get("/me")
def get_profile(session: DatabaseSession, actor: SignedInActor) -> ProfileOut:
    return service.get_profile(session, actor)


@router.patch("/me")
def update_profile(
    session: DatabaseSession, actor: CurrentActor, is_replay: IsReplay, update: ProfileUpdate
) -> UserOut:
    if not is_replay:
        service.update_profile(session, actor, update)
    return service.get_profile(session, actor).user


@router.get("/users")
def list_users(session: DatabaseSession, actor: CurrentActor) -> Page[UserOut]:
    return Page(items=service.list_users(session, actor))
