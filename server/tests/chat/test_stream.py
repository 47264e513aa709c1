import asyncio
import json

import pytest

from shamash.core.database import get_engine
from shamash.core.redis import get_redis
from shamash.core.settings import get_settings
from shamash.llm.dependencies import get_model_client
from tests.support.chat import build_request, fetch_messages, post_question
from tests.support.scripted_model import STALL

pytestmark = pytest.mark.usefixtures("library")


def start_request(app, tokens, request):
    """Call the application directly. Returns its task and an event that disconnects the client."""
    disconnect = asyncio.Event()
    bodies = [{"type": "http.request", "body": json.dumps(request).encode()}]

    async def receive():
        if bodies:
            return bodies.pop()
        await disconnect.wait()
        return {"type": "http.disconnect"}

    async def send(message):
        pass

    headers = [
        (b"authorization", f"Bearer {tokens.access_token}".encode()),
        (b"content-type", b"application/json"),
    ]
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/chat",
        "query_string": b"",
        "headers": headers,
    }
    return asyncio.create_task(app(scope, receive, send)), disconnect


async def disconnect_at_stall(app, tokens, request, stream):
    task, disconnect = start_request(app, tokens, request)
    await stream.stalled.wait()
    disconnect.set()
    await task


async def test_sends_sources_then_text_then_the_stored_message(client, model):
    model.queue_stream("No", " fire.[2]")
    request = build_request()

    events = await post_question(client, request)

    assert [event["type"] for event in events] == ["sources", "text", "text", "message"]
    assert [source["title"] for source in events[0]["consultedSources"]] == [
        "Driving",
        "Exodus 35:3",
    ]
    assert events[-1]["message"] == (await fetch_messages(client, request))[1]


async def test_source_is_sent_with_the_text_that_first_cites_it(client, model):
    model.queue_stream("No fire.[2]", " None.[2]", " No car.[1]")

    events = await post_question(client, build_request())

    titles = [[source["title"] for source in event["newSources"]] for event in events[1:-1]]
    assert titles[0] == ["Exodus 35:3"]
    assert [title for event_titles in titles[1:] for title in event_titles] == ["Driving"]


async def test_invented_citation_reaches_neither_the_stream_nor_the_message(client, model):
    model.queue_stream("No fire.[", "2] The Zohar agrees [", "7", "].")

    events = await post_question(client, build_request())

    streamed_text = "".join(event["text"] for event in events if event["type"] == "text")
    assert streamed_text == events[-1]["message"]["text"] == "No fire.[1] The Zohar agrees."
    assert [source["reference"] for source in events[-1]["message"]["sources"]] == ["Exodus 35:3"]


@pytest.mark.parametrize(
    ("queue_fault", "expected_code"),
    [
        pytest.param(lambda model: model.queue_status(429), "model_busy", id="429"),
        pytest.param(lambda model: model.queue_status(500), "model_failed", id="500"),
        pytest.param(lambda model: model.queue_stream(), "model_output_invalid", id="empty"),
        pytest.param(
            lambda model: model.queue_stream("[9]"), "model_output_invalid", id="only a citation"
        ),
        pytest.param(
            lambda model: model.queue_stream("Permitted unless", finish_reason=None),
            "model_failed",
            id="truncated",
        ),
        pytest.param(
            lambda model: model.queue_stream(*["word " * 1000] * 10),
            "model_output_invalid",
            id="endless",
        ),
    ],
)
async def test_model_fault_fails_the_question_and_stores_no_answer(
    client, model, queue_fault, expected_code
):
    queue_fault(model)
    request = build_request()

    events = await post_question(client, request)

    assert events[-1]["error"]["code"] == expected_code
    assert [message["status"] for message in await fetch_messages(client, request)] == ["failed"]


async def test_stalled_model_ends_the_stream_with_a_timeout(app, client, model):
    model_client = model.create_client(stream_idle_timeout_seconds=0.05)
    app.dependency_overrides[get_model_client] = lambda: model_client
    model.queue_stream("No", STALL)

    events = await post_question(client, build_request())

    assert events[-1]["error"]["code"] == "model_timeout"


async def test_retry_after_a_failure_stores_one_question_and_one_answer(client, model):
    model.queue_status(500)
    model.queue_stream("Because.")
    request = build_request()

    await post_question(client, request)
    await post_question(client, request)

    messages = await fetch_messages(client, request)
    assert [(m["role"], m["status"]) for m in messages] == [("user", "sent"), ("assistant", "sent")]


async def test_retry_after_a_lost_response_replays_the_answer(client, model):
    model.queue_stream("Because.")
    request = build_request()

    first_events = await post_question(client, request)
    second_events = await post_question(client, request)

    assert second_events[-1] == first_events[-1]
    assert len(model.requests) == 1


async def test_parallel_attempts_store_one_answer(client, model):
    model.queue_stream("First.")
    model.queue_stream("Second.")
    request = build_request()

    first, second = await asyncio.gather(*(post_question(client, request) for _ in range(2)))

    assert first[-1] == second[-1]
    assert len(await fetch_messages(client, request)) == 2


async def test_late_retry_sorts_its_answer_after_its_question(client, model, ask):
    model.queue_status(500)
    request = build_request("First?")
    await post_question(client, request)
    await ask("Second?", "Two.", request["conversationId"])
    model.queue_stream("One.")

    await post_question(client, request)

    texts = [message["text"] for message in await fetch_messages(client, request)]
    assert texts == ["First?", "One.", "Second?", "Two."]


async def test_disconnect_closes_the_model_request(app, tokens, model):
    stream = model.queue_stream("No", STALL)

    await disconnect_at_stall(app, tokens, build_request(), stream)

    assert stream.closed.is_set()


async def test_disconnect_stores_the_partial_answer_as_stopped(app, tokens, client, model):
    request = build_request()

    await disconnect_at_stall(app, tokens, request, model.queue_stream("No", STALL))

    answer = (await fetch_messages(client, request))[1]
    assert (answer["text"], answer["status"]) == ("No", "stopped")


async def test_retry_replaces_a_stopped_answer(app, tokens, client, model):
    request = build_request()
    await disconnect_at_stall(app, tokens, request, model.queue_stream("No", STALL))
    model.queue_stream("No fire.")

    await post_question(client, request)

    assert [m["text"] for m in await fetch_messages(client, request)] == [
        "Why not drive?",
        "No fire.",
    ]


async def test_open_stream_holds_no_database_connection(app, tokens, model):
    stream = model.queue_stream("No", STALL)
    task, disconnect = start_request(app, tokens, build_request())
    await stream.stalled.wait()

    connection_count = get_engine().pool.checkedout()
    disconnect.set()
    await task

    assert connection_count == 0


@pytest.mark.parametrize(("is_memory_enabled", "expected_task_count"), [(True, 1), (False, 0)])
async def test_extraction_is_queued_only_while_memory_is_on(
    client, ask, is_memory_enabled, expected_task_count
):
    await client.patch("/profile", json={"memoryEnabled": is_memory_enabled})

    await ask("I'm vegetarian")

    assert await get_redis().llen("celery") == expected_task_count


async def test_no_extraction_is_queued_for_an_emergency(ask):
    await ask("I'm suicidal")

    assert await get_redis().llen("celery") == 0


async def test_second_user_cannot_write_to_a_conversation(second_client, ask):
    answer = await ask()

    response = await second_client.post("/chat", json=build_request("Hi", answer["conversationId"]))

    assert response.status_code == 404


async def test_refused_question_is_not_stored(client, second_client, ask):
    answer = await ask()
    request = build_request("Hi", answer["conversationId"])

    await second_client.post("/chat", json=request)

    assert len(await fetch_messages(client, request)) == 2


async def test_second_user_cannot_replay_a_message(second_client, ask):
    answer = await ask()

    request = {**build_request(), "messageId": answer["questionId"]}

    assert (await second_client.post("/chat", json=request)).status_code == 404


async def test_question_over_the_model_call_limit_is_refused(client, ask, monkeypatch):
    monkeypatch.setattr(get_settings(), "model_calls_per_hour", 1)
    await ask()

    assert (await client.post("/chat", json=build_request())).status_code == 429


async def test_deleted_account_cannot_ask(client, model):
    await client.delete("/account")

    assert (await client.post("/chat", json=build_request())).status_code == 401


@pytest.mark.parametrize("text", ["  ", "x" * 4001], ids=["blank", "too long"])
async def test_invalid_question_is_refused(client, model, text):
    assert (await client.post("/chat", json=build_request(text))).status_code == 422
