import re
import unicodedata

# Latin accents, and Hebrew vowel points and cantillation marks.
_COMBINING_MARKS = re.compile(r"[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7]")


def fold_text(text: str) -> str:
    """Return `text` in lower case, without diacritics and with straight apostrophes."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return _COMBINING_MARKS.sub("", decomposed).replace("’", "'")
