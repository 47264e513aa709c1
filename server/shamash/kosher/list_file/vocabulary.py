"""The English, French and Hebrew terms that a list may use."""

import re
from enum import StrEnum
from functools import lru_cache
from typing import TypeVar

from shamash.kosher.listings import CertificationStatus, ProductCategory, fold_text

Value = TypeVar("Value")

WORD_SEPARATORS = re.compile(r"[\s._\-–\u05be]+")
HEADER_DECORATION = re.compile(r"\(.*?\)|[:*#]")


class Column(StrEnum):
    BARCODE = "barcode"
    NAME = "name"
    BRAND = "brand"
    CATEGORY = "category"
    STATUS = "status"
    NOTE = "note"


@lru_cache(maxsize=1024)
def normalize_term(term: str) -> str:
    """Fold `term` and join its words. Other punctuation stays: "kosher?" is not "kosher"."""
    return WORD_SEPARATORS.sub("", fold_text(term))


def index_terms(terms_by_value: dict[Value, str]) -> dict[str, Value]:
    return {
        normalize_term(term): value
        for value, terms in terms_by_value.items()
        for term in terms.split(",")
    }


COLUMN_BY_TERM = index_terms(
    {
        Column.BARCODE: "barcode, barcodes, ean, ean 13, upc, upc code, gtin, code-barres, "
        "code-barre, codes-barres, code à barres, code ean, gencod, ברקוד, ברקודים",
        Column.NAME: "name, product, product name, nom, produit, nom du produit, nom produit, "
        "désignation, libellé, שם, מוצר, שם מוצר, שם המוצר",
        Column.BRAND: "brand, brand name, marque, מותג, שם המותג, יצרן",
        Column.CATEGORY: "category, kosher category, catégorie, קטגוריה, סוג, סיווג",
        Column.STATUS: "status, kosher status, statut, état, סטטוס, סטאטוס, מצב, כשרות",
        Column.NOTE: "note, notes, comment, comments, remark, remarks, remarque, remarques, "
        "commentaire, commentaires, observation, observations, הערה, הערות",
    }
)

# "No" and "not certified" are absent on purpose: they do not state that a product is not kosher.
STATUS_BY_TERM = index_terms(
    {
        CertificationStatus.CERTIFIED: "certified, kosher, certifié, certifiée, casher, cacher, "
        "cachère, kasher, כשר, מאושר",
        CertificationStatus.NOT_KOSHER: "not kosher, non kosher, non casher, non cacher, "
        "non cachère, non kasher, pas casher, pas cacher, interdit, לא כשר, אינו כשר",
    }
)

CATEGORY_BY_TERM = index_terms(
    {
        ProductCategory.MEAT: "meat, fleishig, viande, carné, bassari, בשרי, בשר",
        ProductCategory.DAIRY: "dairy, milk, milchig, lait, laitier, lacté, halavi, חלבי, חלב",
        ProductCategory.PAREVE: "pareve, parve, parev, neutre, פרווה, פרוה, סתמי",
    }
)


def identify_column(header_cell: str) -> Column | None:
    return COLUMN_BY_TERM.get(normalize_term(HEADER_DECORATION.sub("", header_cell)))


def is_header(cells: list[str]) -> bool:
    return {Column.NAME, Column.STATUS} <= set(map(identify_column, cells))
