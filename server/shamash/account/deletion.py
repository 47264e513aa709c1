import asyncio
import shutil
from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.files import get_user_directory
from shamash.account.models import User


async def delete_user_files(user_id: UUID) -> None:
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, get_user_directory(user_id))


async def delete_user(session: AsyncSession, user_id: UUID) -> None:
    """Delete the user's files, and the user with every row that cascades from it."""
    await session.execute(delete(User).where(User.id == user_id))
    await delete_user_files(user_id)
