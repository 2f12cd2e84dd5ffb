import pytest

from kkachi.auth.models import StaffRole
from tests.support.console import ConsoleClient


@pytest.fixture
def admin(factory):
    return factory.create_staff(username="director", display_name="김원장", role=StaffRole.ADMIN)


@pytest.fixture
def console(app, factory, admin):
    with ConsoleClient(app, factory, admin) as client:
        yield client


@pytest.fixture
def browser(anonymous_client, admin):
    """An English-language client that has not signed in."""
    anonymous_client.headers.update({"Accept-Language": "en", "Sec-Fetch-Site": "same-origin"})
    return anonymous_client


@pytest.fixture
def freeze_clock(set_time):
    """Monday, 11 January 2027, 15:00 in the academy's zone."""
    set_time("2027-01-11T15:00:00+09:00")
