"""Error responses: an HTML page for a page's path, a problem body for every other path."""

from collections.abc import Mapping
from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import Request, Response
from fastapi.responses import RedirectResponse

from trato.core.problems import Problem, build_problem_response
from trato.web.pages import render_page

_PAGE_PATH_PREFIXES = ("/console", "/account/", "/auth/authorize")


def build_error_response(
    request: Request, problem: Problem, headers: Mapping[str, str] | None = None
) -> Response:
    if not request.url.path.startswith(_PAGE_PATH_PREFIXES):
        return build_problem_response(problem, headers)
    if problem.status == HTTPStatus.UNAUTHORIZED:
        query = f"?{urlencode({'next': request.url.path})}" if request.method == "GET" else ""
        return RedirectResponse(f"/console/sign-in{query}", 303)
    return render_page(request, "error.html", problem.status, problem=problem)
