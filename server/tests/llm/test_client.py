import asyncio

import httpx2
import pytest
from pydantic import BaseModel

from shamash.llm.errors import ModelBusyError, ModelError, ModelOutputError, ModelTimeoutError
from shamash.llm.prompt import Exchange, Prompt
from tests.support.scripted_model import STALL, ScriptedModel

PROMPT = Prompt(instructions="Answer.", data={"question": "Why?"})


class Greeting(BaseModel):
    text: str


@pytest.fixture
def model():
    return ScriptedModel()


async def collect_text(client, prompt=PROMPT):
    return [text async for text in client.stream_text(prompt)]


async def test_streams_each_chunk(model):
    model.queue_stream("Sha", "lom")

    assert await collect_text(model.create_client()) == ["Sha", "lom"]


async def test_removes_characters_that_cannot_be_stored(model):
    model.queue_stream("Sha\x00lom\ud800")

    assert await collect_text(model.create_client()) == ["Shalom"]


async def test_does_not_follow_a_redirect(model):
    model.queue_response(httpx2.Response(307, headers={"Location": "/moved"}))

    with pytest.raises(ModelError, match="status 307"):
        await collect_text(model.create_client())


async def test_redacts_data_and_history(model):
    model.queue_stream("Yes")
    prompt = Prompt(
        instructions="Answer.",
        data={"facts": ["Phone:\n212-555-0134"]},
        history=[Exchange("I am dina@example.com", "Hello dina@example.com")],
    )

    await collect_text(model.create_client(), prompt)

    assert [message["content"] for message in model.get_messages()[1:]] == [
        "I am [e-mail]",
        "Hello [e-mail]",
        '{"facts": ["Phone:\\n[number]"]}',
    ]


async def test_sends_no_platform_header_or_cookie(model):
    client = model.create_client()
    model.queue_response(httpx2.Response(200, json={"text": ""}, headers={"set-cookie": "id=1"}))
    model.queue_stream("Yes")

    await client.transcribe_audio(b"audio", extension="m4a")
    await collect_text(client)

    headers = model.requests[-1].headers
    assert headers["user-agent"] == "shamash"
    assert set(headers) == {
        "accept",
        "authorization",
        "content-length",
        "content-type",
        "host",
        "user-agent",
    }


@pytest.mark.parametrize(("status_code", "error_type"), [(429, ModelBusyError), (500, ModelError)])
async def test_error_status_raises_without_a_retry(model, status_code, error_type):
    model.queue_status(status_code)

    with pytest.raises(error_type, match=str(status_code)):
        await collect_text(model.create_client())
    assert len(model.requests) == 1


async def test_stalled_stream_times_out(model):
    model.queue_stream("Sha", STALL)

    with pytest.raises(ModelTimeoutError):
        await collect_text(model.create_client(stream_idle_timeout_seconds=0.05))


@pytest.mark.parametrize("finish_reason", [None, "length"])
async def test_truncated_stream_raises(model, finish_reason):
    model.queue_stream("It is permitted unless", finish_reason=finish_reason)

    with pytest.raises(ModelError, match="ended early"):
        await collect_text(model.create_client())


async def test_error_inside_a_stream_raises(model):
    content = b'data: {"error": {"code": 502}, "choices": [{"finish_reason": "error"}]}\n\n'
    model.queue_response(
        httpx2.Response(200, headers={"content-type": "text/event-stream"}, content=content)
    )

    with pytest.raises(ModelError, match="reported an error"):
        await collect_text(model.create_client())


async def test_html_response_to_a_stream_raises(model):
    model.queue_response(httpx2.Response(200, html="<p>Sign in</p>"))

    with pytest.raises(ModelError):
        await collect_text(model.create_client())


async def test_stream_is_requested_under_the_base_url_with_the_key(model):
    model.queue_stream("Yes")

    await collect_text(model.create_client())

    assert model.requests[0].url == "http://model.invalid/v1/chat/completions"
    assert model.requests[0].headers["authorization"] == "Bearer test-key"


async def test_blank_stream_raises(model):
    model.queue_stream(" ", "\n")

    with pytest.raises(ModelOutputError):
        await collect_text(model.create_client())


async def test_closing_the_generator_closes_the_request(model):
    stream = model.queue_stream("Sha", STALL)
    generator = model.create_client().stream_text(PROMPT)

    await anext(generator)
    await generator.aclose()

    assert stream.closed.is_set()


async def test_json_completion_is_validated(model):
    model.queue_json({"text": "Shalom"})

    assert await model.create_client().complete_json(PROMPT, Greeting) == Greeting(text="Shalom")


@pytest.mark.parametrize("reply", ["", "not JSON", '{"other": 1}'])
async def test_malformed_json_completion_raises(model, reply):
    model.queue_text(reply)

    with pytest.raises(ModelOutputError):
        await model.create_client().complete_json(PROMPT, Greeting)


async def test_html_response_to_a_json_completion_raises(model):
    model.queue_response(httpx2.Response(200, html="<p>Sign in</p>"))

    with pytest.raises(ModelOutputError):
        await model.create_client().complete_json(PROMPT, Greeting)


async def test_json_completion_times_out(model):
    model.queue_json({"text": "Shalom"}, before_reply=asyncio.Event().wait)

    with pytest.raises(ModelTimeoutError):
        await model.create_client().complete_json(PROMPT, Greeting, timeout_seconds=0.05)


async def test_transcription_uploads_audio_under_a_generic_name(model):
    model.queue_transcript(" Shalom ")

    transcript = await model.create_client().transcribe_audio(b"audio", extension="m4a")

    assert transcript == "Shalom"
    assert b'filename="audio.m4a"' in model.requests[0].content
