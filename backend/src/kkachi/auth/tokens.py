"""Signed tokens that name a login session."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

from jose import JWTError, jwt

from kkachi.config import Settings
from kkachi.errors import ErrorCode, UnauthorizedError

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"
    CONSOLE = "console"


@dataclass(frozen=True)
class TokenClaims:
    kind: TokenKind
    login_session_id: UUID
    # None means that the token lasts as long as its login session.
    expires_at: datetime | None = None


def encode_token(claims: TokenClaims, settings: Settings) -> str:
    payload: dict[str, object] = {"kind": claims.kind, "sid": str(claims.login_session_id)}
    if claims.expires_at is not None:
        payload["exp"] = claims.expires_at
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(token: str, settings: Settings, *, expected_kind: TokenKind) -> TokenClaims:
    try:
        payload = jwt.decode(token, settings.secret_key.get_secret_value(), [ALGORITHM])
    except JWTError as error:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "The token is invalid or expired") from error
    if payload["kind"] != expected_kind:
        raise UnauthorizedError(
            ErrorCode.UNAUTHORIZED, f"Token kind={payload['kind']} is not the expected {expected_kind}"
        )
    expires_at = datetime.fromtimestamp(payload["exp"], UTC) if "exp" in payload else None
    return TokenClaims(expected_kind, UUID(payload["sid"]), expires_at)
