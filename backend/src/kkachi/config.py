"""Settings read from environment variables of the same name in upper case."""

from pydantic import Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=16, ge=1, le=32)
    redis_url: RedisDsn
    redis_key_prefix: str = Field(default="kkachi:", pattern=r"^[\w:.-]+$")
    secret_key: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    delivery_report_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    password_hash_rounds: int = Field(default=12, ge=4, le=16)
