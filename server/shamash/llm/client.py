"""Client for any server that speaks the OpenAI-compatible protocol."""

import asyncio
import json
from collections.abc import AsyncGenerator, Iterator
from contextlib import contextmanager
from typing import Self, TypeVar

import httpx2
import openai
from pydantic import BaseModel, ValidationError

from shamash.core.schemas import UNSTORABLE_CHARACTER
from shamash.llm.errors import ModelBusyError, ModelError, ModelOutputError, ModelTimeoutError
from shamash.llm.prompt import Prompt, build_messages

# The app gives up after 30 seconds of silence, so these fail first and it can show the cause.
STREAM_IDLE_TIMEOUT_SECONDS = 25.0
COMPLETION_TIMEOUT_SECONDS = 25.0
TRANSCRIPTION_TIMEOUT_SECONDS = 600.0
CONNECT_TIMEOUT_SECONDS = 5.0

_ALLOWED_HEADERS = frozenset(
    {"accept", "authorization", "content-length", "content-type", "host", "transfer-encoding"}
)

OutputT = TypeVar("OutputT", bound=BaseModel)


class _Delta(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    delta: _Delta | None = None
    finish_reason: str | None = None


class _Chunk(BaseModel):
    """The fields of a streamed chunk that the client reads."""

    choices: list[_Choice] | None = None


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
        self._client = openai.AsyncOpenAI(
            base_url=base_url,
            # The library requires a key. Servers without authentication ignore it.
            api_key=api_key or "none",
            max_retries=0,
            # Each method sets its own deadline with asyncio.timeout.
            timeout=httpx2.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            http_client=openai.DefaultAsyncHttpxClient(
                transport=transport,
                follow_redirects=False,
                event_hooks={"request": [_remove_identifying_headers]},
            ),
        )

    async def __aenter__(self) -> Self:
        return self

    async def __aexit__(self, *exception_info: object) -> None:
        await self._client.close()

    async def stream_text(self, prompt: Prompt) -> AsyncGenerator[str, None]:
        """Yield the reply as it arrives. Closing the generator closes the request."""
        loop = asyncio.get_running_loop()
        deadline = loop.time() + self._stream_idle_timeout_seconds
        has_text = False
        with _translate_errors():
            async with asyncio.timeout_at(deadline):
                # `chat.completions.create` spends milliseconds on the type hints of its
                # parameters and of each chunk, which delays the first token.
                stream = await self._client.post(
                    "/chat/completions",
                    body={
                        "model": self._chat_model,
                        "messages": build_messages(prompt),
                        "stream": True,
                    },
                    cast_to=object,
                    stream=True,
                    stream_cls=openai.AsyncStream[object],
                )
            async with stream:
                finish_reason = None
                while True:
                    async with asyncio.timeout_at(deadline):
                        chunk = await anext(stream, None)
                    if chunk is None:
                        break
                    for choice in _Chunk.model_validate(chunk).choices or ():
                        finish_reason = choice.finish_reason or finish_reason
                        if choice.delta and (text := choice.delta.content):
                            has_text = has_text or not text.isspace()
                            yield UNSTORABLE_CHARACTER.sub("", text)
                            deadline = loop.time() + self._stream_idle_timeout_seconds
        if finish_reason in (None, "length", "content_filter"):
            raise ModelError(f"The stream ended early with finish_reason={finish_reason}.")
        if not has_text:
            raise ModelOutputError("The stream contained no text.")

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


@contextmanager
def _translate_errors() -> Iterator[None]:
    # Causes are dropped because a model server's error body may quote the prompt.
    try:
        yield
    except (TimeoutError, openai.APITimeoutError):
        raise ModelTimeoutError("The model server timed out.") from None
    except openai.RateLimitError:
        raise ModelBusyError("The model server returned status 429.") from None
    except openai.APIStatusError as error:
        raise ModelError(f"The model server returned status {error.status_code}.") from None
    except (openai.APIError, json.JSONDecodeError, ValidationError) as error:
        raise ModelError(f"The model request failed with {type(error).__name__}.") from None
