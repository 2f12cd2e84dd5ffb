"""Limits password attempts per account. With Redis down, sign-in works without the limit."""

import hashlib
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog
from redis import Redis, RedisError

from kkachi.config import Settings
from kkachi.errors import ErrorCode, TooManyRequestsError

MAX_ATTEMPT_COUNT = 10
ATTEMPT_WINDOW = timedelta(minutes=15)

logger = structlog.get_logger()


def build_attempt_key(
    settings: Settings, *, academy_id: UUID, username: str, password_hash: str | None
) -> str:
    # The key depends on `password_hash`, so a password reset starts a new count.
    digest = hashlib.sha256(f"{academy_id}:{username}:{password_hash}".encode()).hexdigest()
    return f"{settings.redis_key_prefix}sign-in-attempts:{digest}"


def record_attempt(redis: Redis, key: str) -> None:
    """Count an attempt before its password is checked, so that parallel attempts count too."""
    pipeline = redis.pipeline()
    pipeline.set(key, 0, ex=ATTEMPT_WINDOW, nx=True)
    pipeline.incr(key)
    pipeline.ttl(key)
    try:
        _, attempt_count, seconds_left = pipeline.execute()
    except RedisError:
        logger.warning("sign_in_throttle_unavailable")
        return
    if attempt_count > MAX_ATTEMPT_COUNT:
        raise TooManyRequestsError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"More than {MAX_ATTEMPT_COUNT} sign-in attempts failed within {ATTEMPT_WINDOW}",
            retry_after_seconds=seconds_left,
        )


def clear_attempts(redis: Redis, key: str) -> None:
    with suppress(RedisError):
        redis.delete(key)
