import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Request, Response, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import Field, ValidationError
from sqlalchemy.orm import Session
from starlette.requests import ClientDisconnect

from trato.auth.actor import Actor
from trato.auth.dependencies import BearerClaims
from trato.auth.endpoints import run_as_member
from trato.auth.service import load_member
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.core.errors import InvalidFieldError
from trato.core.runtime import get_session_runtime
from trato.core.schemas import InputSchema
from trato.core.transactions import run_transaction
from trato.media import service
from trato.media.naming import DEFAULT_MIME
from trato.media.object_store import open_object_store
from trato.media.responses import RangeHeader, build_file_response, build_thumbnail_response
from trato.media.schemas import MediaOut
from trato.media.uploads import store_upload


@asynccontextmanager
async def _check_object_store(app: FastAPI) -> AsyncIterator[None]:
    """Report a misconfigured store at startup instead of at the first upload."""
    open_object_store(app.state.runtime.settings.media_store)
    yield


router = APIRouter(tags=["media"], lifespan=_check_object_store)

# Decoding has its own threads, which bounds its memory and leaves the request threads free.
_upload_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="upload")


class _UploadForm(InputSchema):
    id: UUID
    file: UploadFile
    file_name: str | None = Field(default=None, description="Replaces the name in the file part.")


class _BinaryResponse(Response):
    media_type = DEFAULT_MIME


async def _authenticate_uploader(request: Request, claims: BearerClaims) -> Actor:
    """Use a transaction of its own, so that a slow upload holds no database connection."""
    return await run_transaction(request, load_member, claims.sid)


# The form is not a parameter, because FastAPI would read it before authentication.
@router.post(
    "/media",
    status_code=201,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": _UploadForm.model_json_schema()}},
        }
    },
)
async def upload_media(
    request: Request,
    runtime: CurrentRuntime,
    actor: Annotated[Actor, Depends(_authenticate_uploader)],
) -> MediaOut:
    """Store a file of at most 100 MB. A repeated `id` returns the first upload."""
    try:
        async with request.form(max_files=1, max_fields=len(_UploadForm.model_fields)) as fields:
            form = _UploadForm.model_validate(dict(fields))
            file_name, mime = form.file_name or form.file.filename, form.file.content_type
            future = _upload_executor.submit(
                store_upload, runtime, actor, form.id, form.file.file, file_name, mime
            )
            return MediaOut.from_media(await asyncio.wrap_future(future))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    except ClientDisconnect as error:
        raise InvalidFieldError("file", "the connection closed during the upload") from error


@router.get("/media/{media_id}", response_class=_BinaryResponse)
@run_as_member
def download_media(
    session: Session, actor: Actor, media_id: UUID, range_header: RangeHeader = None
) -> Response:
    media = service.load_readable_media(session, actor, media_id)
    return build_file_response(get_session_runtime(session).settings, media, range_header)


@router.get("/media/{media_id}/thumbnail", response_class=_BinaryResponse)
@run_as_member
def download_thumbnail(session: Session, actor: Actor, media_id: UUID) -> Response:
    media = service.load_readable_media(session, actor, media_id)
    return build_thumbnail_response(get_session_runtime(session).settings, media)


@router.get("/signed-media", include_in_schema=False)
def download_signed_media(
    session: DatabaseSession, runtime: CurrentRuntime, token: str, range_header: RangeHeader = None
) -> Response:
    media = service.load_signed_media(session, token)
    return build_file_response(runtime.settings, media, range_header)
