import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from kkachi.auth.service import authenticate_staff
from kkachi.auth.tokens import TokenClaims, TokenKind, decode_token
from kkachi.clock import get_current_time
from kkachi.config import Settings
from kkachi.dependencies import AppResources, open_session
from kkachi.errors import ErrorCode, UnauthorizedError
from kkachi.events.hub import CloseCode, EventHub, Subscriber
from kkachi.events.schemas import AuthenticationFrame, HeartbeatEvent, ReadyEvent

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_subscription(websocket, resources.settings)
        except UnauthorizedError:
            await websocket.close(CloseCode.UNAUTHORIZED)
        except (TimeoutError, OperationalError):
            await websocket.close(CloseCode.TRY_AGAIN_LATER)


async def serve_subscription(websocket: WebSocket, settings: Settings) -> None:
    hub: EventHub = websocket.state.event_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        claims = await receive_claims(websocket, settings)
    async with open_session(websocket) as session:
        staff = await run_in_threadpool(authenticate_staff, session, claims, now=get_current_time())
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        await hub.connected.wait()

    with hub.subscribe(academy_id=staff.academy_id, login_session_id=claims.login_session_id) as subscriber:
        subscriber.enqueue_frame(ReadyEvent().model_dump_json())
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(send_frames, websocket, subscriber)
            task_group.start_soon(enqueue_heartbeats, subscriber, claims)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            task_group.cancel_scope.cancel()


async def receive_claims(websocket: WebSocket, settings: Settings) -> TokenClaims:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    try:
        frame = AuthenticationFrame.model_validate_json(message.get("text") or "")
    except ValidationError as error:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "The first frame has no accessToken") from error
    return decode_token(frame.access_token, settings, expected_kind=TokenKind.ACCESS)


async def send_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(item := await subscriber.outbox.get(), str):
            await websocket.send_text(item)
        await websocket.close(item)


async def enqueue_heartbeats(subscriber: Subscriber, claims: TokenClaims) -> None:
    """Enqueue heartbeats until the token expires, which bounds the effect of a missed revocation."""
    while claims.expires_at is None or get_current_time() < claims.expires_at:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        subscriber.enqueue_frame(HeartbeatEvent().model_dump_json())
    subscriber.outbox.put_nowait(CloseCode.UNAUTHORIZED)
