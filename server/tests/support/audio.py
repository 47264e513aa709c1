"""Real audio files, encoded with FFmpeg."""

import io

import av
import numpy as np

# The phone's settings.
SAMPLE_RATE = 22_050
BIT_RATE = 64_000

CODECS = {
    "adts": "aac",
    "ipod": "aac",
    "wav": "pcm_s16le",
    "mp3": "libmp3lame",
    "flac": "flac",
    "ogg": "libopus",
    "matroska": "aac",
}


def write_tone(output, seconds, container_format="adts", amplitude=8000):
    one_second = amplitude * np.sin(2 * np.pi * 220 * np.arange(SAMPLE_RATE) / SAMPLE_RATE)
    with av.open(output, "w", container_format) as container:
        codec = CODECS[container_format]
        rate = 48_000 if codec == "libopus" else SAMPLE_RATE
        stream = container.add_stream(codec, rate=rate, layout="mono", bit_rate=BIT_RATE)
        for _ in range(seconds):
            frame = av.AudioFrame.from_ndarray(one_second.astype(np.int16)[None], "s16", "mono")
            frame.sample_rate = SAMPLE_RATE
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


def encode_tone(seconds=3, container_format="adts", **options):
    output = io.BytesIO()
    write_tone(output, seconds, container_format, **options)
    return output.getvalue()


def encode_long_tone(minutes):
    """ADTS files can be concatenated, which is much faster than encoding the whole duration."""
    return encode_tone(seconds=20) * (3 * minutes)
