"""The connections that one process shares: PostgreSQL, Redis and the job queue."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from celery import Celery
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

import kkachi.models  # noqa: F401
from kkachi.config import Settings
from kkachi.database import create_database_engine
from kkachi.delivery.jobs import create_celery
from kkachi.events.publisher import attach_publisher

# Requests succeed without Redis, so an outage must cost them little time.
REDIS_TIMEOUT_SECONDS = 0.5


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: Engine
    session_factory: sessionmaker[Session]
    redis: Redis
    celery: Celery


@contextmanager
def open_resources(settings: Settings) -> Iterator[Resources]:
    engine = create_database_engine(str(settings.database_url), pool_size=settings.database_pool_size)
    redis = Redis.from_url(
        str(settings.redis_url),
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )
    session_factory = sessionmaker(engine, expire_on_commit=False)
    attach_publisher(session_factory, redis, key_prefix=settings.redis_key_prefix)
    try:
        with redis, create_celery(settings) as celery:
            yield Resources(settings, engine, session_factory, redis, celery)
    finally:
        engine.dispose()
