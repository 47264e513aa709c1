from types import SimpleNamespace

import pytest

from shamash.chat import batching


@pytest.fixture
def collect_batches(monkeypatch):
    """Returns a function of `(arrival time in seconds, text)` tuples."""
    clock = SimpleNamespace(monotonic=lambda: 0)
    monkeypatch.setattr(batching, "time", clock)

    async def generate_chunks(arrivals):
        for seconds, text in arrivals:
            clock.monotonic = lambda seconds=seconds: seconds
            yield text

    async def collect_texts(*arrivals):
        return [text async for text in batching.batch_chunks(generate_chunks(arrivals))]

    return collect_texts


async def test_chunks_within_the_interval_are_merged(collect_batches):
    batches = await collect_batches((0, "a"), (0.02, "b"), (0.04, "c"), (0.11, "d"), (0.3, "e"))

    assert batches == ["a", "bcd", "e"]


async def test_the_last_chunks_are_sent(collect_batches):
    assert await collect_batches((0, "a"), (0.01, "b"), (0.02, "c")) == ["a", "bc"]


async def test_an_empty_chunk_does_not_delay_the_first_text(collect_batches):
    assert await collect_batches((0, ""), (0.01, "a"), (0.02, "b")) == ["a", "b"]
