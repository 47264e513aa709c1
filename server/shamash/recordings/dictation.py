"""Transcribes a short dictation within its request. A job could wait behind long recordings."""

import asyncio
from pathlib import Path

import numpy as np

from shamash.llm.client import ModelClient
from shamash.llm.errors import ModelTimeoutError
from shamash.recordings.audio import decode_samples
from shamash.recordings.chunks import encode_wav, remove_silence
from shamash.recordings.errors import NoSpeechError

# The phone stops at 2 minutes.
MAX_DICTATION_SECONDS = 150
# The app waits for 60 seconds.
TIMEOUT_SECONDS = 50


def convert_to_wav(audio_path: Path) -> bytes:
    blocks = list(remove_silence(decode_samples(audio_path, MAX_DICTATION_SECONDS)))
    if not blocks:
        raise NoSpeechError
    return encode_wav(np.concatenate(blocks))


async def create_transcript(model: ModelClient, audio_path: Path) -> str:
    wav = await asyncio.to_thread(convert_to_wav, audio_path)
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            transcript = await model.transcribe_audio(wav, extension="wav")
    except TimeoutError:
        raise ModelTimeoutError(f"The dictation exceeded {TIMEOUT_SECONDS} seconds.") from None
    if not transcript:
        raise NoSpeechError
    return transcript
