"""Builds immutable dataset versions from the imported lists."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC

from sqlalchemy import ARRAY, Text, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.core.clock import get_current_time
from shamash.kosher.listings import Authority, Listing
from shamash.kosher.models import DatasetVersion, KosherList, ProductRevision
from shamash.kosher.products import merge_listings
from shamash.kosher.repository import copy_rows, fetch_listings, lock_lists
from shamash.kosher.schemas import ListDate

REVISION_COLUMNS = ("product_id", "valid_from", "document", "listings_hash")


async def build_version(session: AsyncSession) -> int | None:
    """Publish the unpublished imports and return the version number, or None if there are none."""
    await lock_lists(session)
    lists = (await session.scalars(select(KosherList).order_by(KosherList.authority))).all()
    if all(kosher_list.is_published for kosher_list in lists):
        return None

    # Unix time, so that a database restored from a backup never reuses a number that a phone has.
    latest_number = await session.scalar(select(func.max(DatasetVersion.number))) or 0
    number = max(latest_number + 1, int(get_current_time().timestamp()))
    await write_revisions(session, number)
    session.add(DatasetVersion(number=number, lists=serialize_list_dates(lists)))
    await session.execute(update(KosherList).values(is_published=True))
    return number


def serialize_list_dates(lists: Sequence[KosherList]) -> list[dict[str, str]]:
    return [
        ListDate(
            authority=Authority(kosher_list.authority),
            imported_on=kosher_list.imported_at.astimezone(UTC).date(),
        ).model_dump(mode="json")
        for kosher_list in lists
    ]


def compute_listings_hash(listing_by_authority: dict[Authority, Listing]) -> bytes:
    content = repr([(str(authority), *item) for authority, item in listing_by_authority.items()])
    return hashlib.blake2b(content.encode(), digest_size=16).digest()


async def write_revisions(session: AsyncSession, number: int) -> None:
    """Add a revision, valid from version `number`, for each added, changed or removed product."""
    listings_by_id: defaultdict[str, dict[Authority, Listing]] = defaultdict(dict)
    for authority in Authority:
        for listing in await fetch_listings(session, authority):
            listings_by_id[listing.product_id][authority] = listing

    is_current = ProductRevision.valid_until.is_(None)
    published_rows = await session.execute(
        select(ProductRevision.product_id, ProductRevision.listings_hash).where(is_current)
    )
    published_hashes = {row.product_id: row.listings_hash for row in published_rows}
    today = get_current_time().date()

    revisions = []
    for product_id in sorted(listings_by_id.keys() | published_hashes.keys()):
        listings = listings_by_id.get(product_id)
        listings_hash = compute_listings_hash(listings) if listings else None
        if listings_hash != published_hashes.get(product_id):
            document = merge_listings(listings, today).model_dump_json() if listings else None
            revisions.append((product_id, number, document, listings_hash))

    superseded_ids = [product_id for product_id, *_ in revisions if product_id in published_hashes]
    await session.execute(
        update(ProductRevision)
        .where(
            ProductRevision.product_id.in_(
                select(func.unnest(literal(superseded_ids, ARRAY(Text))))
            )
        )
        .where(is_current)
        .values(valid_until=number)
        .execution_options(synchronize_session=False)
    )
    await copy_rows(session, ProductRevision, REVISION_COLUMNS, revisions)
