"""Server-rendered HTML pages."""

from pathlib import Path

from fastapi import Request, Response
from fastapi.templating import Jinja2Templates

from trato.web.formatting import FILTERS
from trato.web.forms import FormState

STATIC_DIRECTORY = Path(__file__).parent / "static"

_templates = Jinja2Templates(Path(__file__).parent / "templates")
_templates.env.filters.update(FILTERS)
_SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "same-origin",
    "Cache-Control": "no-store",
}


def render_page(
    request: Request, template_name: str, status_code: int = 200, /, **context: object
) -> Response:
    return _templates.TemplateResponse(
        request, template_name, context, status_code, _SECURITY_HEADERS
    )


def render_form_page(
    request: Request, template_name: str, form: FormState, /, **context: object
) -> Response:
    return render_page(request, template_name, 422 if form.errors else 200, form=form, **context)


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"
