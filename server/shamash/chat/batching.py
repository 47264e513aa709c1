"""Merges chunks of text, because each event costs server CPU time and a render on the phone."""

import time
from collections.abc import AsyncIterable, AsyncIterator

MIN_BATCH_INTERVAL_SECONDS = 0.1


async def batch_chunks(chunks: AsyncIterable[str]) -> AsyncIterator[str]:
    """Yield the first chunk at once. One that follows too soon is sent with a later one."""
    pending_text = ""
    next_send_time = time.monotonic()
    async for chunk in chunks:
        pending_text += chunk
        if pending_text and time.monotonic() >= next_send_time:
            yield pending_text
            pending_text = ""
            next_send_time = time.monotonic() + MIN_BATCH_INTERVAL_SECONDS
    if pending_text:
        yield pending_text
