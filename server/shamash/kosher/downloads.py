"""Pages of the changes between two dataset versions, in order of product id."""

from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.kosher.errors import ExpiredCursorError
from shamash.kosher.models import DatasetVersion, ProductRevision
from shamash.kosher.schemas import DatasetPage, KosherProduct, ListDate

PAGE_SIZE = 2000
NO_VERSION = 0
CURSOR_PATTERN = r"^([0-9]{1,15}\.){3}[0-9a-z]{1,40}$"


class Cursor(NamedTuple):
    """The position in one download. `since` is NO_VERSION in a full download."""

    since: int
    version: int
    change_count: int
    last_product_id: str


def encode_cursor(cursor: Cursor) -> str:
    return ".".join(map(str, cursor))


def decode_cursor(text: str) -> Cursor:
    since, version, change_count, last_product_id = text.split(".")
    return Cursor(int(since), int(version), int(change_count), last_product_id)


def build_change_filter(since: int, version: int) -> ColumnElement[bool]:
    is_in_version = and_(
        ProductRevision.valid_from <= version,
        or_(ProductRevision.valid_until.is_(None), ProductRevision.valid_until > version),
    )
    if since == NO_VERSION:
        return and_(is_in_version, ProductRevision.document.is_not(None))
    return and_(is_in_version, ProductRevision.valid_from > since)


async def start_download(session: AsyncSession, since: int | None) -> Cursor:
    """Return the position before the first change from `since` to the newest version."""
    version = await session.scalar(select(func.max(DatasetVersion.number))) or NO_VERSION
    if since is None or since > version or await session.get(DatasetVersion, since) is None:
        since = NO_VERSION
    change_count = await session.scalar(
        select(func.count()).where(build_change_filter(since, version))
    )
    return Cursor(since, version, change_count or 0, last_product_id="")


async def fetch_dataset_page(session: AsyncSession, cursor: Cursor) -> DatasetPage:
    version = await session.get(DatasetVersion, cursor.version)
    if version is None and cursor.version != NO_VERSION:
        raise ExpiredCursorError

    result = await session.execute(
        select(ProductRevision.product_id, ProductRevision.document)
        .where(build_change_filter(cursor.since, cursor.version))
        .where(ProductRevision.product_id > cursor.last_product_id)
        .order_by(ProductRevision.product_id)
        .limit(PAGE_SIZE + 1)
    )
    rows = result.fetchmany(PAGE_SIZE)
    next_cursor = None
    if result.first() is not None:
        next_cursor = encode_cursor(cursor._replace(last_product_id=rows[-1].product_id))

    return DatasetPage(
        version=cursor.version,
        is_full=cursor.since == NO_VERSION,
        lists=[ListDate.model_validate(item) for item in version.lists] if version else [],
        change_count=cursor.change_count,
        products=[KosherProduct.model_validate_json(document) for _, document in rows if document],
        removed_ids=[product_id for product_id, document in rows if document is None],
        next_cursor=next_cursor,
    )
