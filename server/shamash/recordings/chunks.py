"""Cuts decoded audio into WAV files that fit the transcription protocol's 25 MB upload limit."""

import io
import wave
from collections.abc import Iterable, Iterator

import numpy as np

from shamash.recordings.audio import SAMPLE_RATE, Samples

# Five minutes are 9.6 MB.
MAX_CHUNK_SAMPLES = 5 * 60 * SAMPLE_RATE
CUT_SEARCH_SAMPLES = 15 * SAMPLE_RATE
CUT_WINDOW_SAMPLES = SAMPLE_RATE // 4
# About -60 dBFS.
SILENCE_AMPLITUDE = 32


def find_cut_index(samples: Samples) -> int:
    """Return the middle of the quietest window near the chunk's end, so that no word is cut."""
    search_start = MAX_CHUNK_SAMPLES - CUT_SEARCH_SAMPLES
    windows = samples[search_start:MAX_CHUNK_SAMPLES].reshape(-1, CUT_WINDOW_SAMPLES)
    quietest_index = int(np.square(windows, dtype=np.float32).sum(axis=1).argmin())
    return search_start + quietest_index * CUT_WINDOW_SAMPLES + CUT_WINDOW_SAMPLES // 2


def split_chunks(blocks: Iterable[Samples]) -> Iterator[Samples]:
    pending: list[Samples] = []
    pending_count = 0
    for block in blocks:
        pending.append(block)
        pending_count += len(block)
        if pending_count > MAX_CHUNK_SAMPLES:
            samples = np.concatenate(pending)
            cut_index = find_cut_index(samples)
            pending = [samples[cut_index:].copy()]
            pending_count -= cut_index
            yield samples[:cut_index]
    if pending:
        yield np.concatenate(pending)


def remove_silence(blocks: Iterable[Samples]) -> Iterator[Samples]:
    """Speech models invent sentences for silence, which Android records during a phone call."""
    for block in blocks:
        if block.min() <= -SILENCE_AMPLITUDE or block.max() >= SILENCE_AMPLITUDE:
            yield block


def encode_wav(samples: Samples) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(samples.itemsize)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(samples.data)
    return output.getvalue()
