from types import SimpleNamespace

import pytest

from shamash.chat import batching
from shamash.chat.schemas import MessageSource, TextEvent

SOURCE = MessageSource(id="a", kind="guide", reference="A", title="A", subtitle="", url=None)


@pytest.fixture
def batch_events(monkeypatch):
    """Returns a function of `(arrival time in seconds, text, *sources)` tuples."""
    clock = SimpleNamespace(monotonic=lambda: 0)
    monkeypatch.setattr(batching, "time", clock)

    async def generate_events(arrivals):
        for seconds, text, *sources in arrivals:
            clock.monotonic = lambda seconds=seconds: seconds
            yield TextEvent(text=text, new_sources=sources)

    async def collect_events(*arrivals):
        return [event async for event in batching.batch_text_events(generate_events(arrivals))]

    return collect_events


async def test_events_within_the_interval_are_merged(batch_events):
    events = await batch_events((0, "a"), (0.02, "b"), (0.04, "c"), (0.11, "d"), (0.3, "e"))

    assert [event.text for event in events] == ["a", "bcd", "e"]


async def test_the_last_events_are_sent_with_their_sources(batch_events):
    events = await batch_events((0, "a"), (0.01, "[1]", SOURCE), (0.02, "."))

    assert events[-1] == TextEvent(text="[1].", new_sources=[SOURCE])
