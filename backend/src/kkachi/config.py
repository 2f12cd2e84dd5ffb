"""Settings read from environment variables of the same name in upper case."""

import sys
from typing import TypeVar

from pydantic import Field, PostgresDsn, RedisDsn, SecretStr, ValidationError
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32

SettingsModel = TypeVar("SettingsModel", bound=BaseSettings)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=16, ge=1, le=32)
    redis_url: RedisDsn
    redis_key_prefix: str = Field(default="kkachi:", pattern=r"^[\w:.-]+$")
    secret_key: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    delivery_report_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    password_hash_rounds: int = Field(default=12, ge=4, le=16)


def describe_problem(problem: ErrorDetails) -> str:
    return problem["msg"].removeprefix("Value error, ")


def load_settings(model: type[SettingsModel]) -> SettingsModel:
    """Read `model` from the environment, or exit with one line that names each invalid variable."""
    try:
        return model()
    except ValidationError as error:
        descriptions = []
        for problem in error.errors():
            # A problem without a location concerns several settings, and names them itself.
            description = "not set" if problem["type"] == "missing" else describe_problem(problem)
            if problem["loc"]:
                variable_name = f"{model.model_config['env_prefix']}{problem['loc'][0]}".upper()
                description = f"{variable_name}: {description}"
            descriptions.append(description)
        print(f"Error: {'; '.join(descriptions)}", file=sys.stderr)
        sys.exit(1)
