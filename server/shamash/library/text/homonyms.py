"""Forms of the Jewish glossary entries that also have an everyday meaning: "Friday", "convert"."""

from functools import cache

from shamash.core.language import Language
from shamash.library.paths import GLOSSARY_DIRECTORY
from shamash.library.text import hebrew
from shamash.library.text.glossary import read_rows
from shamash.library.text.normalization import fold_text
from shamash.library.text.word_keys import get_stems


def create_key(form: str, language: Language) -> str:
    text = fold_text(form)
    return text if hebrew.is_hebrew(text) else get_stems(text, language)[0]


@cache
def load_homonym_keys() -> frozenset[str]:
    return frozenset(
        create_key(form, language)
        for row in read_rows(GLOSSARY_DIRECTORY / "homonyms.txt")
        for language, forms in zip(Language, row, strict=True)
        for form in forms
    )


def is_homonym(form: str, language: Language) -> bool:
    readings = hebrew.strip_prefixes(form) if hebrew.is_hebrew(form) else [form]
    return any(create_key(reading, language) in load_homonym_keys() for reading in readings)
