import asyncio
import inspect

TIMEOUT_SECONDS = 60


async def wait_until(get_value, *, interval_seconds=0.02):
    """Poll `get_value`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            value = get_value()
            if inspect.isawaitable(value):
                value = await value
            if value:
                return value
            await asyncio.sleep(interval_seconds)
