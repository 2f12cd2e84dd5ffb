"""The SMS gateway's settings, read from environment variables with the prefix `GATEWAY_`."""

from enum import StrEnum
from typing import Annotated, Self

from pydantic import AfterValidator, Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from kkachi.delivery.addresses import validate_address, validate_address_template

AddressTemplate = Annotated[str, AfterValidator(validate_address_template)]


class TransportSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class GatewaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GATEWAY_", env_ignore_empty=True, hide_input_in_errors=True)

    host: str = Field(min_length=1)
    port: int = Field(default=587, ge=1, le=65535)
    security: TransportSecurity = TransportSecurity.STARTTLS
    # Replaces the system's trusted certificates.
    ca_file: FilePath | None = None
    username: str | None = None
    password: SecretStr | None = None
    # Of each socket operation. The maximum keeps a submission well inside its 10-minute outcome timeout.
    timeout_seconds: float = Field(default=30, gt=0, le=120)
    # Per worker process.
    max_connections: int = Field(default=16, ge=1, le=64)

    from_template: AddressTemplate
    recipient_template: AddressTemplate
    mms_recipient_template: AddressTemplate | None = None
    # The envelope sender, to which mail servers return delivery status notifications.
    report_address: Annotated[str, AfterValidator(validate_address)]
    # No default: a wrong value either fails every text after 80 hours or counts failures as sent.
    sends_reports: bool

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.username is None) != (self.password is None):
            raise ValueError("GATEWAY_USERNAME and GATEWAY_PASSWORD must be set together")
        if self.username is None or self.password is None:
            return self
        if self.security is TransportSecurity.NONE:
            raise ValueError("GATEWAY_PASSWORD would be sent unencrypted with GATEWAY_SECURITY=none")
        if not (self.username + self.password.get_secret_value()).isascii():
            raise ValueError("GATEWAY_USERNAME and GATEWAY_PASSWORD must be ASCII")
        return self

    @property
    def report_domain(self) -> str:
        return self.report_address.partition("@")[2]
