import io
import wave

import numpy as np

from shamash.recordings.audio import SAMPLE_RATE
from shamash.recordings.chunks import MAX_CHUNK_SAMPLES, encode_wav, split_chunks


def create_noise(seconds):
    """Returns one row of samples per second."""
    return np.random.default_rng(1).integers(-9000, 9000, (seconds, SAMPLE_RATE), np.int16)


def test_chunks_hold_every_sample_once():
    blocks = create_noise(seconds=700)

    assert np.array_equal(np.concatenate(list(split_chunks(blocks))), blocks.ravel())


def test_no_chunk_exceeds_the_limit():
    assert max(map(len, split_chunks(create_noise(seconds=700)))) <= MAX_CHUNK_SAMPLES


def test_a_chunk_ends_in_a_pause():
    blocks = create_noise(seconds=320)
    blocks[292] = 0

    assert len(next(split_chunks(blocks))) // SAMPLE_RATE == 292


def test_a_wav_file_holds_the_samples_at_their_rate():
    [samples] = create_noise(seconds=1)

    with wave.open(io.BytesIO(encode_wav(samples))) as file:
        assert (file.getframerate(), file.readframes(-1)) == (SAMPLE_RATE, samples.tobytes())
