import re
import unicodedata

# Vowel points and cantillation marks, without the punctuation between them, such as the maqaf.
HEBREW_MARKS = "\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7"
DIACRITICS = re.compile(f"[\u0300-\u036f{HEBREW_MARKS}]+")


def remove_diacritics(text: str) -> str:
    """Return `text` in NFKD form, without accents, vowel points and cantillation marks.

    Stored kosher product ids and the imported library index depend on the result.
    """
    if text.isascii():
        return text
    return DIACRITICS.sub("", unicodedata.normalize("NFKD", text))
