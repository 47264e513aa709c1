"""Where uploaded audio is stored until its job ends."""

import asyncio
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

from shamash.account.files import get_user_directory, get_users_directory

DIRECTORY_NAME = "recordings"


def get_audio_path(user_id: UUID, file_id: UUID) -> Path:
    return get_user_directory(user_id) / DIRECTORY_NAME / str(file_id)


async def delete_audio(path: Path) -> None:
    await asyncio.to_thread(path.unlink, missing_ok=True)


def delete_audio_older_than(cutoff: datetime) -> None:
    """Also deletes files without a job, such as the upload of an API process that was killed."""
    for path in get_users_directory().glob(f"*/{DIRECTORY_NAME}/*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff.timestamp():
                path.unlink()
