"""FastAPI dependencies that provide the process's resources to a route."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session

from kkachi.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.state.resources
    return resources


@asynccontextmanager
async def open_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    # Requests wait here, on the event loop, for a pooled connection. Waiting in a thread deadlocks under
    # load: requests that hold a connection need a thread, and every thread is waiting for a connection.
    async with connection.state.pool_semaphore:
        session: Session = connection.state.resources.session_factory()
        try:
            yield session
        finally:
            # Closing rolls back an open transaction, which blocks. After a commit there is none.
            if session.in_transaction():
                await run_in_threadpool(session.close)


async def get_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    async with open_session(connection) as session:
        yield session


AppResources = Annotated[Resources, Depends(get_resources)]
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
