import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.settings import DEFAULT_ENVIRONMENT, build_environment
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


def test_production_entry_exits_with_one_line_that_names_a_missing_setting(settings):
    environment = build_environment(settings)
    del environment["SECRET_KEY"]
    arguments = [
        sys.executable,
        "-m",
        "uvicorn",
        "--factory",
        "kkachi.main:create_production_app",
        "--port",
        "0",
    ]

    result = subprocess.run(arguments, env=environment, capture_output=True, text=True, timeout=120)

    assert (result.returncode, result.stderr) == (1, "Error: SECRET_KEY: not set\n")
