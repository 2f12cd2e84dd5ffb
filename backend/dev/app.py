"""The API with what only development needs: CORS for the browser preview, and the test routes."""

import logging

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.routes import router
from dev.settings import build_dev_settings
from kkachi.logs import configure_logging
from kkachi.main import create_app


def create_dev_app() -> FastAPI:
    configure_logging(logging.WARNING)
    app = create_app(build_dev_settings())
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    app.include_router(router)
    return app
