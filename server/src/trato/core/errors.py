"""Errors that services raise. `code` is the stable identifier that clients match on."""

from pydantic import BaseModel


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, detail: str) -> None:
        super().__init__("unauthorized", detail)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The record does not exist, or the caller may not see it."""

    status_code = 404

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__("not_found", f"{record_type} {record_id} was not found")


class ConflictError(ApiError):
    """The write contradicts the stored state. `current` is the record as it is stored."""

    status_code = 409

    def __init__(self, code: str, detail: str, current: BaseModel | None = None) -> None:
        super().__init__(code, detail)
        self.current = current


class InvalidFieldError(ApiError):
    status_code = 422

    def __init__(self, field: str, message: str, code: str = "invalid_request") -> None:
        super().__init__(code, f"{field}: {message}")
        self.field = field
        self.message = message


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, limit: str) -> None:
        super().__init__("rate_limited", f"the rate limit of {limit} was exceeded")


class ServiceUnavailableError(ApiError):
    status_code = 503
