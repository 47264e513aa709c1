import io
import random

import pytest

from shamash.recordings.encrypted_file import BLOCK_SIZE, open_encrypted_file, write_encrypted_file


async def write_random_content(path, size):
    content = random.Random(size).randbytes(size)

    async def stream_content():
        for offset in range(0, size, 100_000):
            yield content[offset : offset + 100_000]

    await write_encrypted_file(path, stream_content())
    return content


@pytest.mark.parametrize("size", [0, 1, BLOCK_SIZE - 1, BLOCK_SIZE, 2 * BLOCK_SIZE + 1])
async def test_a_file_reads_back_whole(tmp_path, size):
    content = await write_random_content(tmp_path / "audio", size)

    with open_encrypted_file(tmp_path / "audio") as reader:
        assert b"".join(iter(lambda: reader.read(30_000), b"")) == content


async def test_a_reader_seeks_from_the_end(tmp_path):
    content = await write_random_content(tmp_path / "audio", 3 * BLOCK_SIZE)

    with open_encrypted_file(tmp_path / "audio") as reader:
        reader.seek(-BLOCK_SIZE - 10, io.SEEK_END)

        assert reader.read(10) == content[-BLOCK_SIZE - 10 : -BLOCK_SIZE]
