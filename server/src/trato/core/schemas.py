"""Base classes and field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints

from trato.core.clock import get_current_time

# Every string in a request has this type, because PostgreSQL cannot store NUL.
InputText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]

InputTime = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda time: time.astimezone(UTC)),
]

# When the user acted, by the device's clock. A time in the future becomes the current time.
ActionTime = Annotated[InputTime, AfterValidator(lambda time: min(time, get_current_time()))]

# A non-negative value of PostgreSQL's bigint.
BigInt = Annotated[int, Field(ge=0, lt=2**63)]

Name = Annotated[InputText, Field(min_length=1, max_length=120)]


class InputSchema(BaseModel):
    model_config = ConfigDict(extra="forbid")


class VersionedUpdate(InputSchema):
    """A write to an editable record. A field whose default is MISSING is unchanged if omitted."""

    version: int = Field(description="The version that the caller saw.")


class OutputSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )
