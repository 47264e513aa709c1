"""A file that is encrypted in blocks, so that it is written and read without being held in memory.

The file is a sequence of keyring values, each with its own format version and key id. Every block
but the last holds BLOCK_SIZE bytes, which lets a decoder seek.
"""

import io
from collections.abc import AsyncIterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO

import aiofiles
import aiofiles.os

from shamash.core.encryption import get_keyring

BLOCK_SIZE = 256 * 1024


async def write_encrypted_file(path: Path, chunks: AsyncIterable[bytes]) -> None:
    keyring = get_keyring()
    pending = bytearray()
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        async for chunk in chunks:
            pending += chunk
            while len(pending) >= BLOCK_SIZE:
                await file.write(keyring.encrypt(bytes(pending[:BLOCK_SIZE])))
                del pending[:BLOCK_SIZE]
        await file.write(keyring.encrypt(bytes(pending)))


class DecryptingReader:
    """Implements the `read`, `seek` and `tell` of a binary file, and holds one block in memory."""

    def __init__(self, file: BinaryIO) -> None:
        self._file = file
        self._keyring = get_keyring()
        self._encrypted_block_size = len(self._keyring.encrypt(bytes(BLOCK_SIZE)))
        self._position = 0
        self._load_block((file.seek(0, io.SEEK_END) - 1) // self._encrypted_block_size)
        self.size = self._block_index * BLOCK_SIZE + len(self._block)

    def read(self, size: int) -> bytes:
        """Return up to `size` bytes; fewer at the end of a block, and none at the end."""
        if self._position >= self.size:
            return b""
        block_index, offset = divmod(self._position, BLOCK_SIZE)
        if block_index != self._block_index:
            self._load_block(block_index)
        data = self._block[offset : offset + size]
        self._position += len(data)
        return data

    def seek(self, offset: int, whence: int = io.SEEK_SET) -> int:
        origin = {io.SEEK_SET: 0, io.SEEK_CUR: self._position, io.SEEK_END: self.size}[whence]
        self._position = max(0, origin + offset)
        return self._position

    def tell(self) -> int:
        return self._position

    def _load_block(self, block_index: int) -> None:
        self._file.seek(block_index * self._encrypted_block_size)
        self._block = self._keyring.decrypt(self._file.read(self._encrypted_block_size))
        self._block_index = block_index


@contextmanager
def open_encrypted_file(path: Path) -> Iterator[DecryptingReader]:
    with path.open("rb") as file:
        yield DecryptingReader(file)
