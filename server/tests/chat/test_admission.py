import asyncio

from shamash.core.settings import get_settings
from tests.support.chat import build_request, post_question
from tests.support.scripted_model import STALL

TIMEOUT_SECONDS = 20


async def test_open_streams_do_not_block_the_admission_of_more(client, model, library):
    stream_count = get_settings().database_pool_size + 1
    streams = [model.queue_stream("No", STALL) for _ in range(stream_count)]
    requests = [asyncio.create_task(post_question(client, build_request())) for _ in streams]

    stalls = [asyncio.create_task(stream.stalled.wait()) for stream in streams]
    started_streams, _ = await asyncio.wait(stalls, timeout=TIMEOUT_SECONDS)
    for request in requests:
        request.cancel()
    await asyncio.wait(requests)

    assert len(started_streams) == stream_count
