"""Base classes of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints

# Every string in a request has this type, because PostgreSQL cannot store NUL.
InputText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]


class InputSchema(BaseModel):
    model_config = ConfigDict(extra="forbid")


class OutputSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )
