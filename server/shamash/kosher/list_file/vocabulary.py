"""The English, French and Hebrew terms that a list may use."""

import re
from enum import StrEnum
from functools import lru_cache
from typing import TypeVar

from shamash.kosher.listings import CertificationStatus, ProductCategory, fold_text

Value = TypeVar("Value")

WORD_SEPARATORS = re.compile(r"[\s._\-–\u05be]+")
HEADER_DECORATION = re.compile(r"\(.*?\)|[:*#]")
HEADER_SEPARATORS = re.compile(r"[/|\n]")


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
        Column.BARCODE: "barcode, barcodes, ean, ean 13, ean code, upc, upc-a, upc code, gtin, "
        "code-barres, code-barre, codes-barres, code à barres, code ean, code ean 13, gencod, "
        "gencode, ברקוד, ברקודים, מספר ברקוד",
        Column.NAME: "name, product, product name, nom, produit, nom du produit, nom produit, "
        "désignation, libellé, שם, מוצר, שם מוצר, שם המוצר",
        Column.BRAND: "brand, brand name, marque, מותג, שם המותג",
        Column.CATEGORY: "category, kosher category, catégorie, קטגוריה, סיווג",
        Column.STATUS: "status, kosher status, statut, état, סטטוס, סטאטוס, מצב, כשרות",
        Column.NOTE: "note, notes, comment, comments, remark, remarks, condition, conditions, "
        "restriction, restrictions, remarque, remarques, commentaire, commentaires, observation, "
        "observations, הערה, הערות, תנאים, הגבלות",
    }
)

# These titles name a column only in a header that has none of its titles above.
FALLBACK_COLUMN_BY_TERM = index_terms(
    {
        Column.BRAND: "manufacturer, company, fabricant, société, יצרן, שם היצרן, חברה",
        Column.CATEGORY: "kosher type, סוג, סוג כשרות",
    }
)

# "No" and "not certified" are absent on purpose: they do not state that a product is not kosher.
STATUS_BY_TERM = index_terms(
    {
        CertificationStatus.CERTIFIED: "certified, kosher, certifié, certifiée, casher, cacher, "
        "cachère, cashère, kasher, kascher, כשר, מאושר",
        CertificationStatus.NOT_KOSHER: "not kosher, non kosher, non casher, non cacher, "
        "non cachère, non cashère, non kasher, non kascher, pas casher, pas cacher, interdit, "
        "treif, לא כשר, אינו כשר, טרף",
    }
)

CATEGORY_BY_TERM = index_terms(
    {
        ProductCategory.MEAT: "meat, fleishig, viande, carné, bassari, בשרי, בשר",
        ProductCategory.DAIRY: "dairy, milk, milchig, lait, laitier, lacté, halavi, חלבי, חלב",
        ProductCategory.PAREVE: "pareve, parve, parveh, parev, neutre, פרווה, פרוה, סתמי",
    }
)


def identify_column(
    title: str, column_by_term: dict[str, Column] = COLUMN_BY_TERM
) -> Column | None:
    """Return the column of `title`, which may give synonyms: "Name / Nom", "UPC/EAN"."""
    title = HEADER_DECORATION.sub("", title).strip()
    if column := column_by_term.get(normalize_term(title)):
        return column
    columns = {column_by_term.get(normalize_term(term)) for term in HEADER_SEPARATORS.split(title)}
    return columns.pop() if len(columns) == 1 else None


def is_header(cells: list[str]) -> bool:
    return {Column.NAME, Column.STATUS} <= set(map(identify_column, cells))
