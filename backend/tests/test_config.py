import pytest
from pydantic import ValidationError

from dev.settings import DEFAULT_ENVIRONMENT
from kkachi.config import Settings


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in DEFAULT_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL", "SECRET_KEY", "DELIVERY_REPORT_SECRET"])
def test_production_settings_have_no_default_for(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ValidationError, match="secret_key") as raised:
        Settings()

    assert "hunter2" not in str(raised.value)
