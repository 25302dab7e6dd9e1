from trato.core.errors import ApiError


class LinkExpiredError(ApiError):
    """A link's token is unknown, expired, revoked or already used."""

    status_code = 410

    def __init__(self, link_kind: str) -> None:
        super().__init__(f"{link_kind}_expired", f"the {link_kind} token is no longer valid")
