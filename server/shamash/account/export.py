from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Label, Table, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.models import User
from shamash.account.ownership import build_owner_filters
from shamash.account.schemas import AccountExport, Profile
from shamash.core.clock import get_current_time
from shamash.core.models import NOT_EXPORTED

EXPORT_FORMAT_VERSION = 1
ROWS_PER_FETCH = 500


def get_exported_columns(table: Table) -> list[Label[Any]]:
    return [
        column.label(to_camel(column.name)) for column in table.c if column.info != NOT_EXPORTED
    ]


async def export_account(session: AsyncSession, user: User) -> AccountExport:
    records = {}
    for table, owner_filter in build_owner_filters(user.id).items():
        if columns := get_exported_columns(table):
            statement = select(*columns).where(owner_filter).order_by(table.c.get("created_at"))
            # Fetching in batches lets other requests run while a large account is decrypted.
            result = await session.stream(statement.execution_options(yield_per=ROWS_PER_FETCH))
            records[to_camel(table.name)] = [
                dict(row) async for batch in result.mappings().partitions() for row in batch
            ]
    return AccountExport(
        format_version=EXPORT_FORMAT_VERSION,
        exported_at=get_current_time(),
        profile=Profile.model_validate(user),
        records=records,
    )


async def count_records(session: AsyncSession, user_id: UUID) -> dict[str, int]:
    counts = [
        select(func.count()).select_from(table).where(owner_filter).label(to_camel(table.name))
        for table, owner_filter in build_owner_filters(user_id).items()
        if get_exported_columns(table)
    ]
    result = await session.execute(select(*counts))
    return dict(result.mappings().one())
