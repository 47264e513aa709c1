"""Passages of the primary texts. A passage is one segment in all its imported languages."""

import re
from dataclasses import dataclass
from typing import Literal

from shamash.core.language import Language
from shamash.library.text.normalization import fold_text

Genre = Literal["practical_code", "code", "mishnah", "bible", "liturgy", "other"]


@dataclass(frozen=True)
class Work:
    title: str
    hebrew_title: str | None
    genre: Genre


@dataclass(frozen=True)
class PassageText:
    language: Language
    text: str
    version_title: str
    license: str
    source_url: str | None


@dataclass(frozen=True)
class Passage:
    work_title: str
    genre: Genre
    reference: str
    chapter_reference: str
    hebrew_reference: str | None
    texts: dict[Language, PassageText]

    def get_text(self, *languages: Language) -> PassageText | None:
        """Return the text in the first of `languages` that the passage has."""
        return next((self.texts[code] for code in languages if code in self.texts), None)


def create_slug(reference: str) -> str:
    """Return the URL-safe form of `reference`: "Pirkei Avot 1:14" is "pirkei-avot-1-14"."""
    return "-".join(re.findall(r"[^\W_]+", fold_text(reference).replace("'", "")))
