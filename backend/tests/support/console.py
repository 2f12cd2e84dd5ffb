"""Uses the console as a browser does."""

from fastapi.testclient import TestClient

from kkachi.auth.models import LoginSession
from kkachi.auth.tokens import TokenClaims, TokenKind, encode_token
from kkachi.console.cookies import SESSION_COOKIE
from kkachi.console.security import build_csrf_token
from tests.support.factory import DISTANT_FUTURE, PASSWORD
from tests.support.pages import get_form_url, get_form_values

ADMIN_CREDENTIALS = {"academy_code": "haneul", "username": "director", "password": PASSWORD}


def submit_page(client, page, fields=None):
    """Submit the first form in the content of `page`, with `fields` replacing its values."""
    return client.post(get_form_url(page), data=get_form_values(page) | (fields or {}))


class ConsoleClient(TestClient):
    """An English-language client with a console session of `staff` that never expires."""

    def __init__(self, app, factory, staff):
        login_session = factory.save_row(LoginSession(staff=staff, expires_at=DISTANT_FUTURE))
        token = encode_token(TokenClaims(TokenKind.CONSOLE, login_session.id), factory.settings)
        super().__init__(
            app,
            base_url="https://testserver",
            headers={"Accept-Language": "en"},
            cookies={SESSION_COOKIE: token},
        )
        self.csrf_token = build_csrf_token(token, factory.settings)

    def submit_form(self, path, data=None, **options):
        return self.post(path, data={"csrf_token": self.csrf_token, **(data or {})}, **options)
