from typing import Annotated

from fastapi import Header, Request
from fastapi.responses import JSONResponse

from dev.settings import DEV_CREDENTIALS


class GraphApiError(Exception):
    def __init__(self, code: int, message: str, subcode: int | None = None) -> None:
        super().__init__({"code": code, "error_subcode": subcode, "message": message})


def render_error(_request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"error": error.args[0]}, 400)


def check_parameter(is_valid: object, name: str) -> None:
    if not is_valid:
        raise GraphApiError(100, f"Invalid parameter: {name}")


def check_access_token(authorization: Annotated[str, Header()] = "") -> None:
    if authorization != f"Bearer {DEV_CREDENTIALS.access_token}":
        raise GraphApiError(190, "Invalid OAuth access token")
