from uuid import UUID

from sqlalchemy import delete, exists, select

from shamash.account.deletion import delete_user_files
from shamash.account.files import get_users_directory
from shamash.account.models import User
from shamash.auth.models import AuthSession
from shamash.core.celery import celery_app
from shamash.core.database import open_session
from shamash.core.rate_limits import HOUR_SECONDS
from shamash.core.runtime import run_async


async def delete_unreachable_users() -> None:
    """Delete anonymous users whose session was revoked: nobody can sign in to them again."""
    async with open_session() as session:
        await session.execute(
            delete(User).where(
                User.email_hash.is_(None), ~exists().where(AuthSession.user_id == User.id)
            )
        )


async def delete_orphaned_files() -> None:
    """Delete files whose user is gone, such as an upload that finished after the deletion."""
    for directory in get_users_directory().glob("*-*-*-*-*"):
        user_id = UUID(directory.name)
        async with open_session() as session:
            if not await session.scalar(select(exists().where(User.id == user_id))):
                await delete_user_files(user_id)


@celery_app.task  # type: ignore[untyped-decorator]
def purge_accounts() -> None:
    run_async(delete_unreachable_users())
    run_async(delete_orphaned_files())


celery_app.add_periodic_task(HOUR_SECONDS, purge_accounts.s())
