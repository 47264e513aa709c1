"""Merges text events, because each one costs server CPU time and a render on the phone."""

import time
from collections.abc import AsyncIterable, AsyncIterator

from shamash.chat.schemas import TextEvent

MIN_EVENT_INTERVAL_SECONDS = 0.1


def merge_events(events: list[TextEvent]) -> TextEvent:
    return TextEvent(
        text="".join(event.text for event in events),
        new_sources=[source for event in events for source in event.new_sources],
    )


async def batch_text_events(events: AsyncIterable[TextEvent]) -> AsyncIterator[TextEvent]:
    """Yield the first event at once. One that follows too soon is sent with a later one."""
    pending_events = []
    next_send_time = time.monotonic()
    async for event in events:
        pending_events.append(event)
        if time.monotonic() >= next_send_time:
            yield merge_events(pending_events)
            pending_events = []
            next_send_time = time.monotonic() + MIN_EVENT_INTERVAL_SECONDS
    if pending_events:
        yield merge_events(pending_events)
