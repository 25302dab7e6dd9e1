"""Responses of the console: pages inside its layout, and redirects with a flash message."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request, Response
from fastapi.responses import RedirectResponse

from trato.console.cookies import FLASH_COOKIE, FlashKind, delete_cookie, read_flash, set_flash
from trato.console.dependencies import CurrentManager, compute_csrf_token
from trato.core.dependencies import CurrentRuntime, DatabaseSession
from trato.users.service import get_profile
from trato.web.forms import FormState
from trato.web.pages import render_form_page


@dataclass(frozen=True)
class ConsoleRenderer:
    request: Request
    actor: CurrentManager
    session: DatabaseSession
    runtime: CurrentRuntime

    def render_page(
        self, template_name: str, /, form: FormState | None = None, **context: object
    ) -> Response:
        """Render a template that extends console/layout.html.

        When `form` has errors, the status is 422 and the request's transaction is rolled back.
        """
        form = form or FormState()
        settings = self.runtime.settings
        flash = read_flash(self.request, settings)
        response = render_form_page(
            self.request,
            template_name,
            form,
            profile=get_profile(self.session, self.actor),
            timezone=self.actor.timezone,
            csrf_token=compute_csrf_token(settings, self.actor.device_session_id),
            flash=flash,
            **context,
        )
        if flash:
            delete_cookie(response, FLASH_COOKIE)
        if form.errors:
            self.session.rollback()
        return response

    def redirect_to(
        self, path: str, message: str | None = None, kind: FlashKind = "success"
    ) -> Response:
        """Redirect to `path`, whose page shows `message` once."""
        response = RedirectResponse(path, 303)
        if message:
            set_flash(response, self.runtime.settings, message, kind)
        return response


Renderer = Annotated[ConsoleRenderer, Depends()]
