import asyncio

import httpx2
import pytest

from shamash.core.redis import get_redis
from shamash.llm.errors import ModelTimeoutError
from tests.support.audio import encode_long_tone, encode_tone


@pytest.fixture
def dictate(client, model):
    return lambda audio: client.post("/recordings/dictate", files={"audio": ("audio.aac", audio)})


async def test_the_transcript_is_returned_without_a_job(dictate, model):
    model.queue_transcript("When is Shabbat?")

    response = await dictate(encode_tone())

    assert response.json() == {"transcript": "When is Shabbat?"}
    assert await get_redis().llen("celery") == 0


@pytest.mark.parametrize("model_status", [200, 500])
async def test_the_audio_is_deleted(dictate, model, list_files, model_status):
    model.queue_status(model_status)

    await dictate(encode_tone())

    assert list_files() == []


async def test_silence_is_refused_without_a_model_call(dictate, model):
    response = await dictate(encode_tone(amplitude=0))

    assert (response.json()["code"], model.requests) == ("no_speech", [])


async def test_an_empty_transcript_is_refused(dictate, model):
    model.queue_transcript(" ")

    assert (await dictate(encode_tone())).json()["code"] == "no_speech"


async def test_a_silent_model_gets_a_timeout_error(dictate, model, monkeypatch):
    monkeypatch.setattr("shamash.recordings.dictation.TIMEOUT_SECONDS", 0.05)
    model.queue_response(httpx2.Response(200), before_reply=asyncio.Event().wait)

    assert (await dictate(encode_tone())).json()["code"] == ModelTimeoutError.code


async def test_a_long_recording_is_refused(dictate):
    assert (await dictate(encode_long_tone(minutes=3))).json()["code"] == "audio_too_long"
