"""Client for any server that speaks the OpenAI-compatible protocol."""

import asyncio
import json
from collections.abc import AsyncGenerator, Iterator
from contextlib import aclosing, contextmanager
from dataclasses import dataclass
from http import HTTPStatus
from typing import Self, TypeVar

import httpx2
import openai
from pydantic import BaseModel, TypeAdapter, ValidationError

from shamash.core.schemas import UNSTORABLE_CHARACTER
from shamash.llm.errors import ModelBusyError, ModelError, ModelOutputError, ModelTimeoutError
from shamash.llm.prompt import Prompt, build_messages

# The app gives up after 30 seconds of silence, so these fail first and it can show the cause.
STREAM_IDLE_TIMEOUT_SECONDS = 25.0
COMPLETION_TIMEOUT_SECONDS = 25.0
TRANSCRIPTION_TIMEOUT_SECONDS = 600.0
CONNECT_TIMEOUT_SECONDS = 5.0
# Common model servers close an idle connection after 5 seconds, which fails a request sent then.
CONNECTION_LIMITS = httpx2.Limits(
    max_connections=1000, max_keepalive_connections=20, keepalive_expiry=4
)

_ALLOWED_HEADERS = frozenset(
    {"accept", "authorization", "content-length", "content-type", "host", "transfer-encoding"}
)

OutputT = TypeVar("OutputT", bound=BaseModel)


@dataclass
class _Delta:
    content: str | None = None


@dataclass
class _Choice:
    delta: _Delta | None = None
    finish_reason: str | None = None


@dataclass
class _Chunk:
    """The fields of a streamed chunk that the client reads."""

    choices: list[_Choice] | None = None
    error: object = None


_CHUNK_ADAPTER = TypeAdapter(_Chunk)


class ModelClient:
    """Every method raises `ModelError` or a subclass on failure, and none retries."""

    def __init__(
        self,
        *,
        base_url: str,
        api_key: str | None,
        chat_model: str,
        transcription_model: str,
        stream_idle_timeout_seconds: float = STREAM_IDLE_TIMEOUT_SECONDS,
        transport: httpx2.AsyncBaseTransport | None = None,
    ) -> None:
        self._chat_model = chat_model
        self._transcription_model = transcription_model
        self._stream_idle_timeout_seconds = stream_idle_timeout_seconds
        # The openai library requires a key. Servers without authentication ignore it.
        api_key = api_key or "none"
        self._http_client = httpx2.AsyncClient(
            base_url=base_url,
            headers={"authorization": f"Bearer {api_key}"},
            # Each method sets its own deadline with asyncio.timeout.
            timeout=httpx2.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            limits=CONNECTION_LIMITS,
            transport=transport,
            follow_redirects=False,
            event_hooks={"request": [_remove_identifying_headers]},
        )
        self._client = openai.AsyncOpenAI(
            base_url=base_url,
            api_key=api_key,
            max_retries=0,
            timeout=self._http_client.timeout,
            http_client=self._http_client,
        )

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        await self._client.close()

    async def stream_text(self, prompt: Prompt) -> AsyncGenerator[str, None]:
        """Yield the reply as it arrives. Closing the generator closes the request."""
        has_text = False
        with _translate_errors():
            async with aclosing(self._read_stream(prompt)) as texts:
                while True:
                    async with asyncio.timeout(self._stream_idle_timeout_seconds):
                        text = await anext(texts, None)
                    if text is None:
                        break
                    has_text = has_text or not text.isspace()
                    yield UNSTORABLE_CHARACTER.sub("", text)
        if not has_text:
            raise ModelOutputError("The stream contained no text.")

    async def _read_stream(self, prompt: Prompt) -> AsyncGenerator[str, None]:
        """The openai library's stream is slower, and closes its connection after every reply."""
        body = {"model": self._chat_model, "messages": build_messages(prompt), "stream": True}
        finish_reason = None
        async with self._http_client.sse("chat/completions", method="POST", json=body) as events:
            if not events.response.is_success:
                raise _create_status_error(events.response.status_code)
            async for event in events:
                if event.data in ("", "[DONE]"):
                    continue
                chunk = _CHUNK_ADAPTER.validate_python(event.json())
                if chunk.error:
                    raise ModelError("The stream reported an error.")
                for choice in chunk.choices or ():
                    finish_reason = choice.finish_reason or finish_reason
                    if choice.delta and choice.delta.content:
                        yield choice.delta.content
        if finish_reason in (None, "length", "content_filter"):
            raise ModelError(f"The stream ended early with finish_reason={finish_reason}.")

    async def complete_json(
        self,
        prompt: Prompt,
        output_type: type[OutputT],
        *,
        timeout_seconds: float = COMPLETION_TIMEOUT_SECONDS,
    ) -> OutputT:
        """Request a reply in the JSON schema of `output_type`, and validate it."""
        with _translate_errors():
            async with asyncio.timeout(timeout_seconds):
                completion = await self._client.chat.completions.create(
                    model=self._chat_model,
                    messages=build_messages(prompt),
                    response_format={
                        "type": "json_schema",
                        "json_schema": {
                            "name": output_type.__name__,
                            "schema": output_type.model_json_schema(),
                        },
                    },
                )
        # The library returns a string when the response is not JSON, such as a proxy's page.
        if isinstance(completion, str) or not completion.choices:
            raise ModelOutputError("The response contained no choice.")
        try:
            return output_type.model_validate_json(completion.choices[0].message.content or "")
        except ValidationError:
            # The cause is dropped because a ValidationError quotes the reply.
            raise ModelOutputError(f"The reply is not a valid {output_type.__name__}.") from None

    async def transcribe_audio(self, audio: bytes, *, extension: str) -> str:
        """Return the transcript of `audio`, whose container format is `extension` ("m4a")."""
        with _translate_errors():
            async with asyncio.timeout(TRANSCRIPTION_TIMEOUT_SECONDS):
                transcription = await self._client.audio.transcriptions.create(
                    model=self._transcription_model, file=(f"audio.{extension}", audio)
                )
        text = getattr(transcription, "text", None)
        if not isinstance(text, str):
            raise ModelOutputError("The response contained no transcript.")
        return UNSTORABLE_CHARACTER.sub("", text).strip()


async def _remove_identifying_headers(request: httpx2.Request) -> None:
    """Drop the library's platform headers and any cookie, which could link two requests."""
    for name in set(request.headers) - _ALLOWED_HEADERS:
        del request.headers[name]
    request.headers["user-agent"] = "shamash"


def _create_status_error(status_code: int) -> ModelError:
    error_type = ModelBusyError if status_code == HTTPStatus.TOO_MANY_REQUESTS else ModelError
    return error_type(f"The model server returned status {status_code}.")


@contextmanager
def _translate_errors() -> Iterator[None]:
    # Causes are dropped because a model server's error body may quote the prompt.
    try:
        yield
    except (TimeoutError, httpx2.TimeoutException, openai.APITimeoutError):
        raise ModelTimeoutError("The model server timed out.") from None
    except openai.APIStatusError as error:
        raise _create_status_error(error.status_code) from None
    except (httpx2.HTTPError, openai.APIError, json.JSONDecodeError, ValidationError) as error:
        raise ModelError(f"The model request failed with {type(error).__name__}.") from None
