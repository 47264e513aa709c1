"""A listing is what one authority states about one product."""

import hashlib
from enum import StrEnum
from typing import NamedTuple

from shamash.core.diacritics import remove_diacritics

PASEQ = "\u05c0"
INVERTED_NUN = "\u05c6"


class Authority(StrEnum):
    """Declared in order of precedence for a product's name and brand."""

    OU = "ou"
    CONSISTORY = "consistory"
    RABBINIC_LIST = "rabbinic_list"


class CertificationStatus(StrEnum):
    CERTIFIED = "certified"
    NOT_KOSHER = "not_kosher"


class ProductCategory(StrEnum):
    MEAT = "meat"
    DAIRY = "dairy"
    PAREVE = "pareve"


class Listing(NamedTuple):
    product_id: str
    barcode: str | None
    name: str
    brand: str
    category: ProductCategory | None
    status: CertificationStatus
    note: str | None


def fold_text(text: str) -> str:
    """Remove the letter case, accents, vowel points and apostrophe style of `text`."""
    folded = remove_diacritics(text.casefold())
    return folded.replace("’", "'").replace(PASEQ, "").replace(INVERTED_NUN, "")


def compute_product_id(barcode: str | None, name: str, brand: str) -> str:
    """Return an id that is the same in every import and in every authority's list."""
    if barcode is not None:
        return barcode
    identity = f"{fold_text(brand)}\n{fold_text(name)}"
    return f"n{hashlib.blake2b(identity.encode(), digest_size=10).hexdigest()}"
