"""HTML forms: their values, their validation by a request schema, and their errors in pt-BR."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Annotated, Any, TypeVar
from urllib.parse import urlsplit

from fastapi import Depends, Request
from pydantic import BaseModel, ValidationError
from starlette.datastructures import UploadFile

from trato.core.errors import ApiError, ConflictError, ForbiddenError, InvalidFieldError

SchemaT = TypeVar("SchemaT", bound=BaseModel)

# Maps an ApiError's code to a field name and the text for the user.
ErrorMessages = Mapping[str, tuple[str, str]]

# The field name of an error that belongs to the whole form.
WHOLE_FORM = ""

_CONFLICT_MESSAGE = (
    "Outra pessoa alterou este item enquanto você editava. Salve de novo para manter a sua versão."
)
_INVALID_MESSAGE = "Este valor não é válido. Confira e tente de novo."


@dataclass
class FormState:
    """What the macros of forms.html show: each field's value and error."""

    values: dict[str, Any] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)
    files: dict[str, UploadFile] = field(default_factory=dict)

    def require_file(self, name: str) -> UploadFile:
        """Return the upload of the field `name`. Call it inside `capture_errors`."""
        upload = self.files.get(name)
        if upload is None or not upload.size:
            raise InvalidFieldError(name, "must be a file that is not empty", "file_required")
        return upload

    def parse_values(self, schema: type[SchemaT], **overrides: object) -> SchemaT:
        """Validate the values that `schema` declares. Call it inside `capture_errors`."""
        values = {name: value for name, value in self.values.items() if name in schema.model_fields}
        return schema.model_validate(values | overrides)

    def capture_errors(self, messages: ErrorMessages | None = None) -> "_ErrorCapture":
        """Return a context that stores in `errors` each validation error and code in `messages`."""
        return _ErrorCapture(self, messages or {})


@dataclass(frozen=True)
class _ErrorCapture:
    # A class, because a type checker assumes that a @contextmanager suppresses no exception.
    form: FormState
    messages: ErrorMessages

    def __enter__(self) -> None:
        return None

    def __exit__(self, _type: object, error: BaseException | None, _traceback: object) -> bool:
        errors = self.form.errors
        match error:
            case ValidationError():
                for item in error.errors():
                    field_name = str(item["loc"][0]) if item["loc"] else WHOLE_FORM
                    errors[field_name] = _describe_error(item["type"], item.get("ctx", {}))
            case ApiError(code=code) if code in self.messages:
                field_name, message = self.messages[code]
                errors[field_name] = message
            case ConflictError(code="version_conflict", current=BaseModel() as current):
                # The typed values stay, and a second submission replaces the stored ones.
                self.form.values["version"] = current.model_dump()["version"]
                errors[WHOLE_FORM] = _CONFLICT_MESSAGE
            case InvalidFieldError(code="file_required"):
                errors[error.field] = "Escolha um arquivo que não esteja vazio."
            case InvalidFieldError():
                errors[error.field] = _INVALID_MESSAGE
            case _:
                return False
        return True


def _describe_error(error_type: str, context: Mapping[str, Any]) -> str:
    match error_type:
        case "string_too_short" if context["min_length"] > 1:
            return f"Use pelo menos {context['min_length']} caracteres."
        case "missing" | "string_too_short":
            return "Preencha este campo."
        case "string_too_long":
            return f"Use no máximo {context['max_length']} caracteres."
        case _:
            return _INVALID_MESSAGE


async def _read_form(request: Request) -> FormState:
    form = FormState()
    for name, value in (await request.form()).items():
        if isinstance(value, UploadFile):
            form.files[name] = value
        else:
            # Browsers submit each line break of a textarea as CRLF.
            form.values[name] = value.replace("\r\n", "\n")
    return form


SubmittedForm = Annotated[FormState, Depends(_read_form)]


async def reject_cross_origin_form(request: Request) -> None:
    """Protect a form that has no session, and so no CSRF token, by the browser's own headers."""
    fetch_site = request.headers.get("Sec-Fetch-Site")
    origin = request.headers.get("Origin")
    if fetch_site is not None:
        is_same_origin = fetch_site == "same-origin"
    else:
        is_same_origin = origin is None or urlsplit(origin).netloc == request.url.netloc
    if not is_same_origin:
        raise ForbiddenError("csrf_failed", "the form was submitted from another origin")
