"""One-time codes that prove control of an e-mail address."""

import asyncio
import secrets
from datetime import timedelta

import structlog
from passlib.hash import argon2
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.auth.errors import ExpiredCodeError, IncorrectCodeError
from shamash.auth.models import EmailCode
from shamash.core.clock import get_current_time
from shamash.core.database import open_session
from shamash.core.hashing import compute_keyed_hash

logger = structlog.get_logger()

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

# OWASP's recommended Argon2id parameters. The input is a keyed hash of the code, because a million
# candidates would otherwise be searchable from a database dump.
code_hasher = argon2.using(type="ID", memory_cost=19456, time_cost=2, parallelism=1)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


async def store_code(session: AsyncSession, email_hash: str, code: str) -> None:
    """Store `code` in place of any earlier code for `email_hash`."""
    keyed_code = compute_keyed_hash("email-code", code)
    values = {
        "code_hash": await asyncio.to_thread(code_hasher.hash, keyed_code),
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(EmailCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email_hash], set_=values)
    )


async def consume_code(session: AsyncSession, email_hash: str, code: str) -> None:
    """Delete the stored code when `code` matches it, and raise otherwise."""
    # The attempt is committed before the comparison, so parallel guesses cannot exceed the limit.
    code_hash = await session.scalar(
        update(EmailCode)
        .where(
            EmailCode.email_hash == email_hash,
            EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
            EmailCode.expires_at > get_current_time(),
        )
        .values(attempt_count=EmailCode.attempt_count + 1)
        .returning(EmailCode.code_hash)
    )
    await session.commit()
    if code_hash is None:
        raise ExpiredCodeError

    keyed_code = compute_keyed_hash("email-code", code)
    if not await asyncio.to_thread(code_hasher.verify, keyed_code, code_hash):
        logger.warning("email_code_incorrect")
        raise IncorrectCodeError

    deleted_hash = await session.scalar(
        delete(EmailCode)
        .where(EmailCode.email_hash == email_hash, EmailCode.code_hash == code_hash)
        .returning(EmailCode.code_hash)
    )
    if deleted_hash is None:
        raise ExpiredCodeError


async def delete_expired_codes() -> None:
    async with open_session() as session:
        await session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))
