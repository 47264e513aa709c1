"""Converts passages to citable sources."""

import re

from shamash.core.language import Language, LocalizedText
from shamash.library.passages import Genre, Passage, create_slug
from shamash.library.search.references import load_work_titles
from shamash.library.sources import Source
from shamash.library.text.numerals import format_hebrew_numeral

MAX_TEXT_LENGTH = 1500

GENRE_LABELS: dict[Genre, LocalizedText] = {
    "practical_code": LocalizedText("Code of Jewish law", "Code de loi juive", "ספר הלכה"),
    "code": LocalizedText("Classic work of Jewish law", "Classique de la loi juive", "ספרות ההלכה"),
    "mishnah": LocalizedText("Mishnah", "Michna", "משנה"),
    "bible": LocalizedText("Hebrew Bible", "Bible hébraïque", "תנ״ך"),
    "liturgy": LocalizedText("Liturgy", "Liturgie", "תפילה וסדר"),
    "other": LocalizedText("Primary text", "Texte source", "מקור"),
}


def translate_reference(reference: str, language: Language) -> str:
    """Return `reference` unchanged if work-titles.txt has no title for it in `language`."""
    work_title, _, address = reference.rpartition(" ")
    titles = load_work_titles().get(work_title, {}).get(language)
    if not titles:
        return reference
    if language == Language.HE:
        numerals = re.sub(r"\d+", lambda match: format_hebrew_numeral(int(match[0])), address)
        return f"{titles[0]} {numerals.replace(':', ', ')}"
    return f"{titles[0]} {address}"


def get_passage_title(passage: Passage, language: Language) -> str:
    if language == Language.HE and passage.hebrew_reference:
        return passage.hebrew_reference
    return translate_reference(passage.reference, language)


def truncate_text(text: str) -> str:
    if len(text) <= MAX_TEXT_LENGTH:
        return text
    return text[:MAX_TEXT_LENGTH].rsplit(" ", 1)[0] + " […]"


def create_passage_source(passage: Passage, language: Language) -> Source:
    text = passage.get_text(language, Language.EN, Language.HE) or passage.texts[Language.FR]
    return Source(
        id=f"passage:{create_slug(passage.reference)}",
        kind="passage",
        reference=passage.reference,
        title=get_passage_title(passage, language),
        subtitle=GENRE_LABELS[passage.genre].translate(language),
        text=truncate_text(text.text),
        is_practical_ruling=passage.genre == "practical_code",
    )
