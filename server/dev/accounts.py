"""The seeded logins and channel ids."""

from functools import cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.auth.passwords import hash_password
from trato.auth.service import create_device_session, load_actor
from trato.auth.tokens import issue_tokens
from trato.core.runtime import get_session_runtime
from trato.users.models import Role, User
from trato.users.service import create_user

DEV_PASSWORD = "trato-dev"
ACCOUNT_NAMES = ["manager", "agent", "second-agent", "new-agent", "no-membership", "basic-plan"]

WHATSAPP_PHONE_NUMBER_ID = "100000000000001"
WHATSAPP_BUSINESS_ACCOUNT_ID = "900000000000001"
BASIC_PLAN_PHONE_NUMBER_ID = "100000000000002"
BASIC_PLAN_BUSINESS_ACCOUNT_ID = "900000000000002"
MESSENGER_PAGE_ID = "200000000000001"
INSTAGRAM_ACCOUNT_ID = "300000000000001"
SEEDED_ACCOUNT_IDS = {
    "whatsapp": WHATSAPP_PHONE_NUMBER_ID,
    "messenger": MESSENGER_PAGE_ID,
    "instagram": INSTAGRAM_ACCOUNT_ID,
}


def get_account_email(account_name: str) -> str:
    return f"{account_name}@example.com"


@cache
def _get_password_hash() -> str:
    return hash_password(DEV_PASSWORD)


def create_dev_user(
    session: Session, org_id: UUID, account_name: str, name: str, role: Role
) -> User:
    email = get_account_email(account_name)
    return create_user(
        session, org_id, name=name, email=email, password_hash=_get_password_hash(), role=role
    )


def load_account_user(session: Session, account_name: str) -> User:
    return session.scalars(select(User).where(User.email == get_account_email(account_name))).one()


def create_actor(session: Session, user: User) -> Actor:
    return load_actor(session, create_device_session(session, user).id)


def create_access_token(session: Session, user: User) -> str:
    settings = get_session_runtime(session).settings
    return issue_tokens(settings, create_device_session(session, user)).access_token
