"""Converts site addresses, as a manager types them, to origins."""

import re
from collections.abc import Iterable
from contextlib import suppress

from pydantic import HttpUrl, ValidationError

from trato.core.errors import InvalidFieldError

MAX_ORIGIN_COUNT = 20

# Origins go into a Content-Security-Policy header, so they have only these characters.
_ORIGIN_PATTERN = re.compile(
    r"https?://(localhost|(\*\.)?[a-z0-9-]{1,63}(\.[a-z0-9-]{1,63}){1,8})(:[0-9]+)?(?=/)"
)
# Excludes localhost, IP addresses and wildcards.
_DOMAIN_ORIGIN_PATTERN = re.compile(
    r"(?P<scheme>https?)://(www\.)?(?P<address>[a-z0-9.-]+\.[a-z][a-z0-9-]*(:[0-9]+)?)"
)


def parse_origins(addresses: Iterable[str]) -> list[str]:
    """Return the distinct origins. An entry may hold several addresses, or none."""
    origins = dict.fromkeys(
        _parse_origin(address) for entry in addresses for address in re.findall(r"[^\s,;]+", entry)
    )
    if len(origins) > MAX_ORIGIN_COUNT:
        message = f"must have at most {MAX_ORIGIN_COUNT} entries, got {len(origins)}"
        raise InvalidFieldError("allowed_origins", message, "too_many_origins")
    return list(origins)


def build_frame_ancestors(origins: Iterable[str]) -> str:
    """Return the value of the CSP directive. A site is allowed with and without `www.`."""
    sources = (source for origin in origins for source in _list_www_variants(origin))
    return " ".join(dict.fromkeys(sources)) or "'none'"


def _list_www_variants(origin: str) -> list[str]:
    if match := _DOMAIN_ORIGIN_PATTERN.fullmatch(origin):
        return [f"{match['scheme']}://{prefix}{match['address']}" for prefix in ("", "www.")]
    return [origin]


def _parse_origin(address: str) -> str:
    with suppress(ValidationError):
        url = HttpUrl(address if "://" in address else f"https://{address}")
        if match := _ORIGIN_PATTERN.match(str(url)):
            return match.group()
    message = f"must hold site addresses such as https://example.com, got {address!r}"
    raise InvalidFieldError("allowed_origins", message, "invalid_origin")
