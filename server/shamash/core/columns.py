"""Column types that encrypt on write and decrypt on read. SQL cannot filter or sort by them."""

from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from shamash.core.encryption import get_keyring


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_keyring().encrypt(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else get_keyring().decrypt(value).decode()


class EncryptedJson(TypeDecorator[Any]):
    """Stores a value of `value_type`, any type that pydantic validates, as encrypted JSON.

    A change in place is not detected: assign a new value.
    """

    impl = LargeBinary
    cache_ok = True

    def __init__(self, value_type: object) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        return get_keyring().encrypt(self.adapter.dump_json(self.adapter.validate_python(value)))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        return None if value is None else self.adapter.validate_json(get_keyring().decrypt(value))
