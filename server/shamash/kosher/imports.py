"""Replaces an authority's stored list with the listings of a file."""

from dataclasses import dataclass

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.core.clock import get_current_time
from shamash.kosher.listings import Authority, Listing
from shamash.kosher.models import KosherList, KosherListing
from shamash.kosher.repository import copy_rows, fetch_listings, lock_lists

LARGE_REMOVAL_FRACTION = 0.1


@dataclass(frozen=True)
class ListChanges:
    added: list[Listing]
    changed: list[Listing]
    removed: list[Listing]
    unchanged_count: int

    @property
    def stored_count(self) -> int:
        return len(self.changed) + len(self.removed) + self.unchanged_count

    @property
    def is_large_removal(self) -> bool:
        return len(self.removed) > self.stored_count * LARGE_REMOVAL_FRACTION


async def compare_with_stored_list(
    session: AsyncSession, authority: Authority, listings: list[Listing]
) -> ListChanges:
    stored_by_id = {
        stored.product_id: stored for stored in await fetch_listings(session, authority)
    }
    added, changed = [], []
    for listing in listings:
        stored = stored_by_id.pop(listing.product_id, None)
        if stored is None:
            added.append(listing)
        elif stored != listing:
            changed.append(listing)
    unchanged_count = len(listings) - len(added) - len(changed)
    return ListChanges(added, changed, list(stored_by_id.values()), unchanged_count)


async def replace_list(
    session: AsyncSession, authority: Authority, listings: list[Listing]
) -> None:
    await lock_lists(session)
    await session.execute(delete(KosherListing).where(KosherListing.authority == authority))
    rows = ((authority, *listing) for listing in listings)
    await copy_rows(session, KosherListing, ("authority", *Listing._fields), rows)
    await session.merge(
        KosherList(authority=authority, imported_at=get_current_time(), is_published=False)
    )
