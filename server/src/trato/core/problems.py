"""Conversion of exceptions to `application/problem+json` responses (RFC 9457)."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, Protocol

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY

from trato.core.errors import ApiError, ConflictError, InvalidFieldError
from trato.core.request_ids import REQUEST_ID_HEADER, get_request_id
from trato.core.text import sanitize_text

PROBLEM_MEDIA_TYPE = "application/problem+json"

logger = structlog.get_logger()


class FieldError(BaseModel):
    field: str
    message: str


class Problem(BaseModel):
    status: int
    code: str
    detail: str
    errors: list[FieldError] = []
    current: dict[str, Any] | None = None


def build_problem_response(problem: Problem, headers: Mapping[str, str] | None = None) -> Response:
    return Response(problem.model_dump_json(), problem.status, headers, PROBLEM_MEDIA_TYPE)


def build_body_size_problem(max_body_size: int) -> Problem:
    detail = f"the request body must be at most {max_body_size} bytes"
    return Problem(status=413, code="content_too_large", detail=detail)


class ErrorResponseBuilder(Protocol):
    def __call__(
        self, request: Request, problem: Problem, headers: Mapping[str, str] | None = None
    ) -> Response: ...


def register_problem_handlers(app: FastAPI, build_response: ErrorResponseBuilder) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        problem = Problem(status=error.status_code, code=error.code, detail=error.detail)
        if isinstance(error, InvalidFieldError):
            problem.errors = [FieldError(field=error.field, message=error.message)]
        if isinstance(error, ConflictError) and error.current:
            problem.current = error.current.model_dump(mode="json")
        is_unauthorized = error.status_code == HTTPStatus.UNAUTHORIZED
        return build_response(
            request, problem, {"WWW-Authenticate": "Bearer"} if is_unauthorized else None
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        errors = [
            FieldError(
                field=sanitize_text(".".join(map(str, item["loc"][1:] or item["loc"]))),
                message=sanitize_text(item["msg"]),
            )
            for item in error.errors()
        ]
        detail = "; ".join(f"{item.field}: {item.message}" for item in errors)
        return build_response(
            request, Problem(status=422, code="invalid_request", detail=detail, errors=errors)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            max_body_size = request.scope[MAX_BODY_SIZE_SCOPE_KEY]
            return build_response(request, build_body_size_problem(max_body_size))
        code = HTTPStatus(error.status_code).name.lower()
        return build_response(
            request,
            Problem(status=error.status_code, code=code, detail=error.detail),
            error.headers,
        )

    @app.exception_handler(OperationalError)
    @app.exception_handler(RedisError)
    async def handle_storage_error(request: Request, error: Exception) -> Response:
        logger.error("storage_unavailable", error_type=type(error).__name__)
        return build_response(
            request,
            Problem(status=503, code="service_unavailable", detail="storage is unavailable"),
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
        # Starlette calls this outside every middleware, then re-raises for the server to log.
        problem = Problem(status=500, code="internal_server_error", detail="the request failed")
        return build_response(request, problem, {REQUEST_ID_HEADER: get_request_id() or ""})
