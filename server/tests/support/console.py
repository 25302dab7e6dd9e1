import re
from html import unescape

from dev.accounts import DEV_PASSWORD


def submit_console_sign_in(client, email, password=DEV_PASSWORD, **options):
    return client.post("/console/sign-in", data={"email": email, "password": password}, **options)


def extract_text(response):
    """Return the page's visible text, with single spaces."""
    return " ".join(unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def extract_link(text):
    """Return the path and query of the invitation or password reset link in `text`."""
    return re.search(r"/account/[\w-]+\?token=[\w.-]+", text)[0]


class ConsoleClient:
    """Uses the console as one signed-in manager. It keeps the cookie in `client`'s jar."""

    def __init__(self, client, user):
        self._client = client
        page = submit_console_sign_in(client, user.email, follow_redirects=True)
        self.csrf_token = re.search(r'name="csrf_token" value="(\w+)"', page.text)[1]

    def get(self, path, **params):
        return self._client.get(path, params=params or None)

    def get_text(self, path, **params):
        return extract_text(self.get(path, **params).raise_for_status())

    def submit_form(self, path, /, files=None, **fields):
        """Post `fields` with the CSRF token, and follow the redirect."""
        data = {"csrf_token": self.csrf_token, **fields}
        return self._client.post(path, data=data, files=files, follow_redirects=True)

    def find_row_path(self, list_path, title):
        """Return the link of the row that has `title` on the page at `list_path`."""
        preceding_html = self.get(list_path).text.split(f"<strong>{title}</strong>")[0]
        return re.findall(r'class="row" href="([^"]+)"', preceding_html)[-1]

    def deactivate_user(self, user, successor, **fields):
        path = f"/console/team/{user.id}/deactivate"
        return self.submit_form(path, successor_id=str(successor.id), **fields)
