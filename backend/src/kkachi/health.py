"""The `/health` route for load balancers and monitors."""

from http import HTTPStatus

from fastapi import APIRouter, Response
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from kkachi.delivery.jobs import get_heartbeat_key
from kkachi.dependencies import AppResources, DatabaseSession
from kkachi.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    database: bool
    redis: bool
    worker: bool


@router.get("/health", responses={HTTPStatus.SERVICE_UNAVAILABLE: {"model": HealthResponse}})
def get_health(response: Response, session: DatabaseSession, resources: AppResources) -> HealthResponse:
    """Answer 503 only without the database: the API still serves requests without Redis or a worker."""
    health = HealthResponse(database=True, redis=True, worker=False)
    try:
        session.execute(select(1))
    except OperationalError:
        health.database = False
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    try:
        health.worker = bool(resources.redis.exists(get_heartbeat_key(resources.settings)))
    except RedisError:
        health.redis = False
    return health
