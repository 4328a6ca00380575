"""`WS /sync/events` tells a phone that something changed; it carries no content.

The client's first message is `{"token": ...}`, which keeps the token out of URLs and logs.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from foredue.auth.sessions import authenticate_token, decode_token
from foredue.errors import ApiError, ErrorCode, build_session_error
from foredue.events.hub import Subscription

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class TokenMessage(BaseModel):
    token: str


@router.websocket("/sync/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_events(websocket, await receive_token(websocket))
        except ApiError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
        except TimeoutError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, ErrorCode.INVALID_REQUEST)
        except SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.SERVICE_UNAVAILABLE)


async def serve_events(websocket: WebSocket, token: str) -> None:
    user_id = decode_token(websocket.app.state.settings, token).user_id
    # Subscribe before the session is checked, so that no revocation falls between the two.
    with websocket.app.state.event_hub.subscribe(user_id) as subscription:
        await check_session(websocket, token)
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(answer_pings(websocket)),
            asyncio.create_task(forward_events(websocket, token, subscription)),
        ]
        try:
            # Both tasks end only by raising.
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()


async def receive_text(websocket: WebSocket) -> str:
    """Return the next text frame, or an empty string for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
        text = await receive_text(websocket)
    try:
        return TokenMessage.model_validate_json(text).token
    except ValidationError:
        raise build_session_error(ErrorCode.INVALID_TOKEN) from None


async def check_session(websocket: WebSocket, token: str) -> None:
    state = websocket.app.state
    await authenticate_token(state.engine, state.settings, token)


async def answer_pings(websocket: WebSocket) -> None:
    while True:
        if await receive_text(websocket) == "ping":
            await websocket.send_json({"type": "pong"})


async def forward_events(websocket: WebSocket, token: str, subscription: Subscription) -> None:
    while True:
        await subscription.wakeup.wait()
        subscription.wakeup.clear()
        if subscription.needs_session_check:
            subscription.needs_session_check = False
            await check_session(websocket, token)
        if subscription.has_change:
            subscription.has_change = False
            await websocket.send_json({"type": "changed"})
