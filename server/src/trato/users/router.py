from fastapi import APIRouter
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.dependencies import BearerClaims
from trato.auth.endpoints import run_as_member
from trato.auth.service import load_actor
from trato.core.dependencies import DatabaseSession
from trato.core.pagination import Page
from trato.idempotency.keys import IdempotencyKeyHeader, claim_idempotency_key
from trato.users import service
from trato.users.schemas import ProfileOut, ProfileUpdate, UserOut

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(session: DatabaseSession, claims: BearerClaims) -> ProfileOut:
    # A user without a membership has a profile too.
    return service.get_profile(session, load_actor(session, claims.sid))


@router.patch("/me")
@run_as_member
def update_profile(
    session: Session,
    actor: Actor,
    update: ProfileUpdate,
    idempotency_key: IdempotencyKeyHeader = None,
) -> UserOut:
    if claim_idempotency_key(session, actor, idempotency_key):
        service.update_profile(session, actor, update)
    return service.get_profile(session, actor).user


@router.get("/users")
@run_as_member
def list_users(session: Session, actor: Actor) -> Page[UserOut]:
    return Page(items=service.list_users(session, actor))
