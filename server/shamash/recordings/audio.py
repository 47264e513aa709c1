"""Checks and decodes uploaded audio with FFmpeg, reading the encrypted file directly."""

import itertools
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from shamash.recordings.encrypted_file import open_encrypted_file
from shamash.recordings.errors import (
    AudioTooLongError,
    EmptyAudioError,
    InvalidAudioError,
    TruncatedAudioError,
)

# The phone stops at 30 minutes; a busy phone stops a few seconds late.
MAX_RECORDING_SECONDS = 31 * 60
MIN_DURATION_SECONDS = 0.2
SAMPLE_RATE = 16_000
# Other formats include playlists, for which FFmpeg would open the files and URLs that they name.
ALLOWED_FORMATS = "aac,mov,mp3,wav,ogg,flac,matroska"
# The phone's format. It has no header, and a recording that was cut off ends inside a frame.
ADTS_FORMAT = "aac"
DURATION_TOLERANCE_SECONDS = 1.0
PROBED_PACKET_COUNT = 50

Samples = NDArray[np.int16]


@contextmanager
def open_audio(path: Path) -> Iterator[InputContainer]:
    with open_encrypted_file(path) as reader:
        if reader.size == 0:
            raise EmptyAudioError
        try:
            with av.open(
                reader,
                "r",
                container_options={"format_whitelist": ALLOWED_FORMATS},
                metadata_errors="ignore",
            ) as container:
                if not container.streams.audio or container.streams.audio[0].codec_context is None:
                    raise InvalidAudioError
                yield container
        except av.FFmpegError:
            raise InvalidAudioError from None


def read_packets(container: InputContainer) -> Iterator["av.Packet[av.AudioStream]"]:
    for packet in container.demux(container.streams.audio[0]):
        if not packet.is_corrupt:
            yield packet
        elif container.format.name != ADTS_FORMAT:
            raise TruncatedAudioError


def decode_packet(packet: "av.Packet[av.AudioStream]") -> list[av.AudioFrame]:
    """Skip a damaged packet, such as the last one of a recording that was cut off."""
    try:
        return packet.decode()
    except av.FFmpegError:
        return []


def validate_audio(path: Path, max_duration_seconds: int) -> None:
    """Raise an ApiError unless `path` holds whole audio of an allowed duration.

    Every packet is read but only the first are decoded, which keeps the upload's response quick.
    """
    with open_audio(path) as container:
        duration_seconds = 0.0
        decoding_results: list[bool] = []
        for packet in read_packets(container):
            if packet.size and len(decoding_results) < PROBED_PACKET_COUNT:
                decoding_results.append(bool(decode_packet(packet)))
            duration_seconds += (packet.duration or 0) * float(packet.time_base)
            if duration_seconds > max_duration_seconds:
                raise AudioTooLongError
        if decoding_results.count(False) > decoding_results.count(True):
            raise InvalidAudioError
        # For ADTS, the container's duration is an estimate from the bit rate.
        if container.duration and container.format.name != ADTS_FORMAT:
            missing_seconds = container.duration / av.time_base - duration_seconds
            if missing_seconds > DURATION_TOLERANCE_SECONDS:
                raise TruncatedAudioError
        if duration_seconds < MIN_DURATION_SECONDS:
            raise EmptyAudioError


def decode_frames(container: InputContainer) -> Iterator[av.AudioFrame]:
    for packet in read_packets(container):
        yield from decode_packet(packet)


def decode_samples(path: Path, max_duration_seconds: int) -> Iterator[Samples]:
    """Yield the audio of `path` as mono samples at SAMPLE_RATE, one second at a time."""
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE, frame_size=SAMPLE_RATE)
    sample_count = 0
    with open_audio(path) as container:
        # None flushes the resampler.
        for frame in itertools.chain(decode_frames(container), [None]):
            for resampled in resampler.resample(frame):
                # A file can declare shorter packets than it holds.
                sample_count += resampled.samples
                if sample_count > max_duration_seconds * SAMPLE_RATE:
                    raise AudioTooLongError
                yield resampled.to_ndarray()[0].astype(np.int16, copy=False)
