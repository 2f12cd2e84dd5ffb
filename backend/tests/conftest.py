"""Fixtures over a temporary PostgreSQL database and Redis prefix. All test data is invented."""

from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from dev.storage import delete_redis_keys, open_temporary_storage
from kkachi.database import Base
from kkachi.main import create_app
from kkachi.resources import open_resources
from tests.support.factory import Factory


@pytest.fixture(scope="session")
def settings():
    with open_temporary_storage("test") as settings:
        yield settings


@pytest.fixture(scope="session")
def resources(settings):
    with open_resources(settings) as resources:
        yield resources


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings)


@pytest.fixture
def session(resources):
    """A database session. Call `session.expire_all()` before rereading rows that a request changed."""
    with resources.session_factory() as session:
        yield session
    with resources.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    delete_redis_keys(resources.settings)


@pytest.fixture
def factory(session, settings):
    return Factory(session, settings)


@pytest.fixture
def academy(factory):
    """The signed-in academy: MMS on, and sending allowed at any time."""
    return factory.academy


@pytest.fixture
def staff(factory):
    return factory.staff


@pytest.fixture
def anonymous_client(app, session):
    with TestClient(app, base_url="https://testserver") as client:
        yield client


@pytest.fixture
def client(app, factory):
    with TestClient(app, base_url="https://testserver", headers=factory.create_auth_headers()) as client:
        yield client


@pytest.fixture
def set_time(time_machine):
    """Freeze the clock at an ISO timestamp."""
    return lambda timestamp: time_machine.move_to(datetime.fromisoformat(timestamp).timestamp(), tick=False)
