from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.endpoints import run_as_member
from trato.subjects import profiles

MAX_SUBJECT_COUNT = 100

router = APIRouter(prefix="/subjects", tags=["subjects"])


@router.get("")
@run_as_member
def get_subject_profiles(
    session: Session, actor: Actor, ids: Annotated[list[UUID], Query(max_length=MAX_SUBJECT_COUNT)]
) -> profiles.SubjectProfiles:
    """The leads and companies among `ids`, and each lead's contact and company."""
    return profiles.get_subject_profiles(session, actor, ids)
