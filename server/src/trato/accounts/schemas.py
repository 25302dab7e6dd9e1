from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from trato.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from trato.core.schemas import InputSchema, Name
from trato.users.models import Role
from trato.users.service import normalize_email

LoginEmail = Annotated[EmailStr, AfterValidator(normalize_email)]


class InvitationCreate(InputSchema):
    email: LoginEmail
    role: Role


class PasswordResetRequest(InputSchema):
    email: LoginEmail


class NewPassword(InputSchema):
    password: str = Field(
        min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False
    )


class InvitationAcceptance(NewPassword):
    name: Name
