from datetime import date

from shamash.kosher.listings import Authority, Listing
from shamash.kosher.schemas import Certification, KosherProduct


def merge_listings(
    listing_by_authority: dict[Authority, Listing], updated_at: date
) -> KosherProduct:
    """Combine the listings of one product. The first names it; each keeps its own category."""
    listings = list(listing_by_authority.values())
    categories = {listing.category for listing in listings if listing.category}
    return KosherProduct(
        id=listings[0].product_id,
        barcode=listings[0].barcode,
        name=listings[0].name,
        brand=next((listing.brand for listing in listings if listing.brand), ""),
        category=categories.pop() if len(categories) == 1 else None,
        certifications=[
            Certification(
                authority=authority,
                status=listing.status,
                category=listing.category,
                note=listing.note,
            )
            for authority, listing in listing_by_authority.items()
        ],
        updated_at=updated_at,
    )
