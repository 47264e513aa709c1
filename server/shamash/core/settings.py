"""Settings from environment variables, in layers so that a command requires only what it uses."""

import re
from base64 import b64decode
from functools import cache
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AnyHttpUrl,
    Field,
    IPvAnyNetwork,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from shamash.core.command_errors import CommandError
from shamash.core.paths import SERVER_DIRECTORY

ENCRYPTION_KEY_PATTERN = re.compile(r"(?P<id>[1-9][0-9]{0,3}):(?P<key>[A-Za-z0-9+/]{43}=)")

Secret = Annotated[SecretStr, Field(min_length=32)]


class StorageSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    data_directory: Path = SERVER_DIRECTORY.parent / ".data"


class DatabaseSettings(StorageSettings):
    database_url: PostgresDsn = Field(repr=False)
    # A recording job holds one connection for its lock and queries on a second.
    database_pool_size: int = Field(default=10, ge=2)


class ModelSettings(StorageSettings):
    model_base_url: AnyHttpUrl
    model_api_key: SecretStr | None = None
    model_name: str
    transcription_model_name: str


class EncryptionSettings(StorageSettings):
    # Keys by id. The first one encrypts; all of them decrypt.
    encryption_keys: Annotated[dict[int, bytes], NoDecode] = Field(repr=False)

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def parse_encryption_keys(cls, value: str) -> dict[int, bytes]:
        keys: dict[int, bytes] = {}
        for entry in value.split(","):
            match = ENCRYPTION_KEY_PATTERN.fullmatch(entry.strip())
            if match is None:
                raise ValueError("each entry must be <id from 1 to 9999>:<32 bytes in base64>")
            if int(match["id"]) in keys:
                raise ValueError(f"key id {match['id']} appears twice")
            keys[int(match["id"])] = b64decode(match["key"])
        return keys


class Settings(DatabaseSettings, EncryptionSettings, ModelSettings):
    """Everything that the API and the worker require."""

    redis_url: RedisDsn = Field(repr=False)
    jwt_secret: Secret
    hash_secret: Secret

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = Field(pattern=r"^([^<>@]*<[^<>@ ]+@[^<>@ ]+>|[^<>@ ]+@[^<>@ ]+)$")

    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []
    sign_ups_per_hour: int = Field(default=1000, ge=1)
    model_calls_per_hour: int = Field(default=200, ge=1)

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_trusted_proxies(cls, value: str | list[str]) -> list[str]:
        return [entry.strip() for entry in value.split(",")] if isinstance(value, str) else value


class SettingsError(CommandError):
    """The environment lacks a required variable or holds an invalid one."""


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment. An error names variables, never their values."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SettingsError(
            "\n".join(["Invalid settings (see docs/configuration.md):", *problems])
        ) from None


@cache
def get_settings() -> Settings:
    return load_settings(Settings)
