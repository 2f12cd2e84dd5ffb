"""Settings for development, tests and benchmarks: local defaults and fixed, public secrets."""

import os

from kkachi.config import Settings

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/kkachi_dev",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_KEY_PREFIX": "kkachi-dev:",
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "DELIVERY_REPORT_SECRET": "development-only-report-secret-0123456789",
    "PASSWORD_HASH_ROUNDS": "4",
}


def build_dev_settings(**overrides: object) -> Settings:
    values = {name.lower(): os.environ.get(name, default) for name, default in DEFAULT_ENVIRONMENT.items()}
    return Settings.model_validate(values | overrides)


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment in which a child process reads the same `settings`."""
    return {
        **os.environ,
        **{name.upper(): str(value) for name, value in settings},
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DELIVERY_REPORT_SECRET": settings.delivery_report_secret.get_secret_value(),
    }
