from pathlib import Path
from uuid import UUID

from shamash.core.settings import get_settings


def get_users_directory() -> Path:
    return get_settings().data_directory / "users"


def get_user_directory(user_id: UUID) -> Path:
    """Return the one directory for `user_id`'s files, which deleting the account removes."""
    return get_users_directory() / str(user_id)
