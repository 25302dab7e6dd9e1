"""Access control of the routes that the OpenAPI file omits."""

import re
from collections import defaultdict
from urllib.parse import urlsplit
from uuid import uuid4

from fastapi.routing import APIRoute, iter_route_contexts

from tests.support.console import ConsoleClient
from tests.support.database import dump_rows

# Each is public, or has its own credential, which the tests of its domain check.
PUBLIC_PATH_PATTERN = re.compile(
    r"/(|openapi\.json|auth/authorize|console/sign-in|signed-media|account/.+|webchat/.+)"
)


def list_page_routes(client):
    """Return the method and the path template of each route that needs a console session."""
    return [
        (method, route.path_format)
        for route in iter_route_contexts(client.app.routes)
        if isinstance(route.original_route, APIRoute) and not route.include_in_schema
        if not PUBLIC_PATH_PATTERN.fullmatch(route.path_format)
        for method in route.methods
    ]


def test_every_page_redirects_to_sign_in_without_a_session(client):
    pages = [
        client.request(method, path.format_map(defaultdict(uuid4)))
        for method, path in list_page_routes(client)
    ]

    assert [page.url for page in pages if not page.is_redirect] == []
    assert {urlsplit(page.headers["Location"]).path for page in pages} == {"/console/sign-in"}


def test_no_page_shows_or_changes_another_organizations_records(client, runtime, scenario):
    owner = scenario.owner
    console = ConsoleClient(client, scenario.other_manager.user)
    form = {"csrf_token": console.csrf_token, "confirmation": "APAGAR", "name": "Nome"}
    ids = defaultdict(uuid4, owner.ids, user_id=owner.api.id)

    pages = [
        client.request(method, path.format_map(ids), data=form)
        for method, path in list_page_routes(client)
        if path != "/console/sign-out"
    ]

    hidden_text = re.compile(f"{owner.shared_text}|{owner.private_text}|{owner.user.email}")
    assert [page.url for page in pages if hidden_text.search(page.text)] == []
    assert str(owner.user.org_id) not in str(dump_rows(runtime.engine) ^ scenario.rows)
