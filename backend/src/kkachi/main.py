"""The API application. Production entry: `uvicorn --factory kkachi.main:create_production_app`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from kkachi.academies.router import router as academies_router
from kkachi.attendance.router import router as attendance_router
from kkachi.auth.router import router as auth_router
from kkachi.batches.router import router as batches_router
from kkachi.config import Settings, load_settings
from kkachi.console.app import create_console_app
from kkachi.delivery.router import router as delivery_router
from kkachi.error_handlers import ERROR_RESPONSES, register_error_handlers
from kkachi.events.hub import EventHub
from kkachi.events.router import router as events_router
from kkachi.garbage_collection import tune_garbage_collector
from kkachi.headers import SecurityHeadersMiddleware
from kkachi.health import router as health_router
from kkachi.logs import RequestLogMiddleware, configure_logging
from kkachi.media.router import router as media_router
from kkachi.resources import open_resources
from kkachi.roster.router import router as roster_router

MAX_JSON_BODY_BYTES = 1_048_576
GZIP_LEVEL = 3

api_router = APIRouter(responses=ERROR_RESPONSES, generate_unique_id_function=lambda route: route.name)
api_router.include_router(auth_router)
api_router.include_router(academies_router)
api_router.include_router(roster_router)
api_router.include_router(attendance_router)
api_router.include_router(batches_router)
api_router.include_router(media_router)
api_router.include_router(delivery_router)
api_router.include_router(events_router)
api_router.include_router(health_router)


def create_app(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        with open_resources(settings) as resources:
            event_hub = EventHub(settings)
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(event_hub.run)
                yield {
                    "resources": resources,
                    "event_hub": event_hub,
                    "pool_semaphore": asyncio.Semaphore(settings.database_pool_size),
                }
                task_group.cancel_scope.cancel()

    # The interactive documentation pages load their scripts from a CDN, so they are off.
    app = FastAPI(
        title="Kkachi",
        version=version("kkachi"),
        lifespan=lifespan,
        openapi_url=None,
        max_body_size=MAX_JSON_BODY_BYTES,
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    app.include_router(api_router)
    app.mount("/admin", create_console_app())
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    tune_garbage_collector()
    return create_app(load_settings(Settings))
