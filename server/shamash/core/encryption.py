"""AES-256-GCM encryption of content at rest.

Format 1: version (1 byte), key id (2 bytes), nonce (12 bytes), ciphertext and tag. The version and
the key id are authenticated. The plaintext is padded, because the length of a short value such as
a movement would identify it.
"""

import secrets
import struct
from functools import cache

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.padding import PKCS7

from shamash.core.command_errors import CommandError
from shamash.core.settings import EncryptionSettings, load_settings

FORMAT_VERSION = 1
HEADER = struct.Struct(">BH")
NONCE_SIZE = 12
PADDING = PKCS7(block_size=32 * 8)


class DecryptionError(CommandError):
    """A value is corrupt, or its key is not in ENCRYPTION_KEYS."""


class Keyring:
    def __init__(self, keys: dict[int, bytes]) -> None:
        """The first of `keys` encrypts; all of them decrypt."""
        self._ciphers = {
            HEADER.pack(FORMAT_VERSION, key_id): AESGCM(key) for key_id, key in keys.items()
        }
        self.active_header = next(iter(self._ciphers))

    def encrypt(self, plaintext: bytes) -> bytes:
        padder = PADDING.padder()
        padded = padder.update(plaintext) + padder.finalize()
        header = self.active_header
        nonce = secrets.token_bytes(NONCE_SIZE)
        return header + nonce + self._ciphers[header].encrypt(nonce, padded, header)

    def decrypt(self, encrypted: bytes) -> bytes:
        header, payload = encrypted[: HEADER.size], encrypted[HEADER.size :]
        key_id = int.from_bytes(header[1:])
        if header not in self._ciphers:
            raise DecryptionError(f"ENCRYPTION_KEYS has no key with id {key_id}")
        try:
            padded = self._ciphers[header].decrypt(
                payload[:NONCE_SIZE], payload[NONCE_SIZE:], header
            )
        except (InvalidTag, ValueError) as error:
            raise DecryptionError(f"Key {key_id} is wrong, or the value is corrupt") from error
        unpadder = PADDING.unpadder()
        return unpadder.update(padded) + unpadder.finalize()


@cache
def get_keyring() -> Keyring:
    return Keyring(load_settings(EncryptionSettings).encryption_keys)
