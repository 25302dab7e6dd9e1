"""JSON logs on stderr, for Trato and its libraries, without secrets or users' text."""

import logging
import re
import sys
import traceback
from typing import Any

import psycopg
import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

_QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"']+")
# The request log and the task log replace these, which print query strings and exception text.
_DISABLED_LOGGER_NAMES = ["uvicorn.access", "celery.app.trace"]
# At INFO, httpx prints signed media URLs and the others print routine progress.
_WARNING_LOGGER_NAMES = ["httpx", "alembic", "celery.beat", "celery.worker.strategy"]


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    renderers: list[Processor] = [
        _remove_query_strings,
        structlog.processors.ExceptionRenderer(_describe_exception_chain),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=[*shared_processors, *renderers],
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[*shared_processors, structlog.stdlib.add_logger_name],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *renderers],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    # Uvicorn installs its own handler before it imports the application.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    for name in _DISABLED_LOGGER_NAMES:
        logging.getLogger(name).disabled = True
    for name in _WARNING_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


def _remove_query_strings(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {
        key: _QUERY_STRING_PATTERN.sub("", value) if isinstance(value, str) else value
        for key, value in event.items()
    }


def _describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, Any]]:
    chain: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [_describe_exception(item) for item in chain]


def _describe_exception(error: BaseException) -> dict[str, Any]:
    """Describe `error` without its message, which can quote a row, a request body or a URL."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.IntegrityError):
        description["constraint"] = error.diag.constraint_name
    return description
