import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from starlette.requests import ClientDisconnect, Request

from shamash.recordings.audio import validate_audio
from shamash.recordings.encrypted_file import write_encrypted_file
from shamash.recordings.errors import TruncatedAudioError
from shamash.recordings.files import delete_audio, get_audio_path
from shamash.recordings.form import UploadForm


@dataclass(frozen=True)
class Upload:
    audio_path: Path
    fields: dict[str, str]


@asynccontextmanager
async def receive_upload(
    request: Request, user_id: UUID, max_duration_seconds: int
) -> AsyncIterator[Upload]:
    """Store and validate the audio of a multipart `request`. On exit, `audio_path` is deleted."""
    form = UploadForm()
    audio_path = get_audio_path(user_id, uuid4())
    content_type = request.headers.get("content-type", "")
    try:
        await write_encrypted_file(audio_path, form.stream_audio(content_type, request.stream()))
        await asyncio.to_thread(validate_audio, audio_path, max_duration_seconds)
        yield Upload(audio_path, form.decode_fields())
    except ClientDisconnect:
        raise TruncatedAudioError from None
    finally:
        await delete_audio(audio_path)
