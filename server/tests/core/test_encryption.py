import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import LargeBinary, func, select, type_coerce

from shamash.account.models import User
from shamash.account.movement import Movement
from shamash.core.encryption import DecryptionError, Keyring

FIRST_KEY, SECOND_KEY = b"1" * 32, b"2" * 32
KEYRING = Keyring({1: FIRST_KEY})
FORMAT_1_VALUE = bytes.fromhex(
    "01000160be90b264965ecad87c05b3fa3c7aa77127bbc465e6ec3bad4a23adaa"
    "f2a56f83fcca299e799a2f9a8a201a6e74c298067c9a68865299b4e7bf1c11"
)


@settings(derandomize=True, database=None, deadline=None)
@given(st.binary(max_size=200))
def test_decryption_restores_the_plaintext(plaintext):
    assert KEYRING.decrypt(KEYRING.encrypt(plaintext)) == plaintext


def test_a_value_stored_in_format_1_opens():
    assert KEYRING.decrypt(FORMAT_1_VALUE).decode() == "שבת שלום"


def test_equal_plaintexts_have_different_ciphertexts():
    assert KEYRING.encrypt(b"text") != KEYRING.encrypt(b"text")


def test_a_change_to_any_byte_is_detected():
    for index in range(len(FORMAT_1_VALUE)):
        modified = bytearray(FORMAT_1_VALUE)
        modified[index] ^= 1
        with pytest.raises(DecryptionError):
            KEYRING.decrypt(bytes(modified))


def test_a_truncated_value_is_detected():
    for length in range(len(FORMAT_1_VALUE)):
        with pytest.raises(DecryptionError):
            KEYRING.decrypt(FORMAT_1_VALUE[:length])


def test_an_older_key_still_decrypts():
    assert Keyring({2: SECOND_KEY, 1: FIRST_KEY}).decrypt(KEYRING.encrypt(b"text")) == b"text"


def test_a_missing_key_is_named():
    with pytest.raises(DecryptionError, match="no key with id 1"):
        Keyring({2: SECOND_KEY}).decrypt(FORMAT_1_VALUE)


async def test_the_stored_length_does_not_reveal_the_movement(session):
    session.add_all(User(movement=movement) for movement in Movement)

    lengths = await session.scalars(select(func.length(type_coerce(User.movement, LargeBinary))))

    assert len(set(lengths)) == 1
