import asyncio
import json

from tests.support.waiting import TIMEOUT_SECONDS


async def receive_event_type(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))["type"]


async def wait_for_close(websocket):
    await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
    return websocket.close_code, websocket.close_reason


async def drain_notifications(api):
    """Return once the server has dispatched every earlier notification; they arrive in order."""
    user = await api.sign_up()
    async with user.subscribe_events() as websocket:
        await user.create_item()
        await receive_event_type(websocket)
