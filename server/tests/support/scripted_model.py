"""A model server whose replies each test scripts. It replaces only the HTTP transport."""

import asyncio
import json
from collections import deque

import httpx2
import pytest

from shamash.llm.client import ModelClient
from shamash.llm.dependencies import get_model_client

STALL = object()
"""A stream chunk that never arrives."""


class ScriptedStream(httpx2.AsyncByteStream):
    def __init__(self, chunks, finish_reason):
        self._chunks = chunks
        self._finish_reason = finish_reason
        self.stalled = asyncio.Event()
        self.closed = asyncio.Event()

    async def __aiter__(self):
        for chunk in self._chunks:
            if chunk is STALL:
                self.stalled.set()
                await asyncio.Event().wait()
            yield _encode_choice({"delta": {"content": chunk}})
        if self._finish_reason:
            yield _encode_choice({"delta": {}, "finish_reason": self._finish_reason})
            yield b"data: [DONE]\n\n"

    async def aclose(self):
        self.closed.set()


class ScriptedModel:
    """Each request consumes the oldest queued reply. `requests` holds what the model received."""

    def __init__(self):
        self.requests = []
        self._replies = deque()

    def create_client(self, **options):
        return ModelClient(
            base_url="http://model.invalid/v1",
            api_key="test-key",
            chat_model="test-chat",
            transcription_model="test-transcription",
            transport=httpx2.MockTransport(self._handle_request),
            **options,
        )

    def queue_stream(self, *chunks, finish_reason="stop"):
        """`finish_reason=None` ends the stream early."""
        stream = ScriptedStream(chunks, finish_reason)
        headers = {"content-type": "text/event-stream"}
        self.queue_response(httpx2.Response(200, headers=headers, stream=stream))
        return stream

    def queue_json(self, value, *, before_reply=None):
        self.queue_text(json.dumps(value), before_reply=before_reply)

    def queue_text(self, text, *, before_reply=None):
        body = {"choices": [{"message": {"content": text}, "finish_reason": "stop"}]}
        self.queue_response(httpx2.Response(200, json=body), before_reply=before_reply)

    def queue_transcript(self, text):
        self.queue_response(httpx2.Response(200, json={"text": text}))

    def queue_status(self, status_code):
        self.queue_response(httpx2.Response(status_code, json={"error": {"message": "scripted"}}))

    def queue_response(self, response, *, before_reply=None):
        """`before_reply` is a coroutine function that runs while the request is in flight."""
        self._replies.append((response, before_reply))

    def get_messages(self, request_index=-1):
        return json.loads(self.requests[request_index].content)["messages"]

    def get_prompt_data(self, request_index=-1):
        return json.loads(self.get_messages(request_index)[-1]["content"])

    async def _handle_request(self, request):
        self.requests.append(request)
        response, before_reply = self._replies.popleft()
        if before_reply:
            await before_reply()
        return response


def _encode_choice(choice):
    return f"data: {json.dumps({'choices': [choice]})}\n\n".encode()


@pytest.fixture
def model(app):
    """The scripted model that the API calls. Import it into a package's conftest.py."""
    scripted_model = ScriptedModel()
    client = scripted_model.create_client()
    app.dependency_overrides[get_model_client] = lambda: client
    yield scripted_model
    del app.dependency_overrides[get_model_client]
