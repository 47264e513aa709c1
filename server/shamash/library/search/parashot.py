"""Finds the verses of a weekly Torah portion that a question names."""

import re
from functools import cache

from shamash.library.paths import PARASHOT_PATH
from shamash.library.store import PassageStore
from shamash.library.text.glossary import read_rows
from shamash.library.text.normalization import fold_text

SAMPLED_VERSE_COUNT = 10
# Many names are ordinary words or titles of books, so a name counts only after this word.
PARASHAH_WORD = r"(?:para?[sc]h(?:ah?|at|as)|sidra|פרשת)"


def normalize_name(text: str) -> str:
    return " ".join(re.findall(r"\w+", fold_text(text)))


@cache
def load_references_by_name() -> dict[str, str]:
    rows = read_rows(PARASHOT_PATH)
    return {normalize_name(name): reference for [reference], names in rows for name in names}


def find_parashah_references(question: str) -> list[str]:
    """Return the verse range of the named portion, or two ranges for a double portion."""
    references_by_name = load_references_by_name()
    name = "|".join(references_by_name)
    match = re.search(rf"{PARASHAH_WORD} ({name})\b(?: ({name})\b)?", normalize_name(question))
    return [references_by_name[found] for found in match.groups() if found] if match else []


def sample_parashah_verses(question: str, store: PassageStore) -> list[int]:
    """Return verses spread evenly over the portion, which is too long for a prompt."""
    references = find_parashah_references(question)
    indexes = [index for reference in references for index in store.resolve_reference(reference)]
    return indexes[:: max(1, len(indexes) // SAMPLED_VERSE_COUNT)][:SAMPLED_VERSE_COUNT]
