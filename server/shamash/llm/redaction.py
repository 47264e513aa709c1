"""Removes e-mail addresses, phone numbers and account or card numbers from text."""

import re

from pydantic import JsonValue

EMAIL_PLACEHOLDER = "[e-mail]"
NUMBER_PLACEHOLDER = "[number]"

# Every quantifier before a required character is bounded, so matching takes linear time.
_EMAIL = re.compile(r"[\w.%+'-]{1,64} ?[@＠] ?[\w-]{1,63}(?:\.[\w-]{1,63})+")
_IBAN = re.compile(
    r"(?<![A-Z0-9])[A-Z]{2}\d{2} ?[A-Z0-9]{4}(?: ?(?=[A-Z]{0,3}\d)[A-Z0-9]{1,4}){2,7}",
    re.IGNORECASE,
)

# Spaces, punctuation, Unicode hyphens, the Hebrew maqaf and the direction marks that phones
# insert into a number copied from a contact.
_SEPARATOR = r"[ \t\u00a0\u202f./()\-\u2010-\u2015\u05be\u200e\u200f\u202a-\u202e]"
# Seven digits or more. The lookarounds exclude both halves of a reference such as "263:4".
_LONG_NUMBER = re.compile(rf"(?<!\d)(?<!\d:)\+?\(?\d(?:{_SEPARATOR}{{0,3}}\d){{6,}}(?!:?\d)")

_YEAR = r"(?:1\d{3}|20\d{2}|5\d{3})"
_DAY_OR_MONTH = r"(?:[0-2]?\d|3[01])"
_NON_IDENTIFYING_NUMBER = re.compile(
    rf"""\(?(?:
        {_YEAR}(?:{_SEPARATOR}+{_YEAR}){{1,2}}           # 1138-1204
      | {_YEAR}-{_DAY_OR_MONTH}-{_DAY_OR_MONTH}          # 2027-01-10
      | {_DAY_OR_MONTH}[./-]{_DAY_OR_MONTH}[./-]{_YEAR}  # 10.01.2027
      | [1-9]\d?{_SEPARATOR}?\d00{_SEPARATOR}?000        # 6 000 000
    )""",
    re.VERBOSE,
)


def redact_text(text: str) -> str:
    """Replace identifiers in `text` with placeholders. References, dates and years are kept."""
    if "@" in text or "＠" in text:
        text = _EMAIL.sub(EMAIL_PLACEHOLDER, text)
    text = _IBAN.sub(NUMBER_PLACEHOLDER, text)
    return _LONG_NUMBER.sub(_redact_number, text)


def redact_json(value: JsonValue) -> JsonValue:
    """Apply `redact_text` to every string value in `value`."""
    if isinstance(value, str):
        return redact_text(value)
    if isinstance(value, list):
        return [redact_json(item) for item in value]
    if isinstance(value, dict):
        return {key: redact_json(item) for key, item in value.items()}
    return value


def _redact_number(match: re.Match[str]) -> str:
    number = match.group()
    return number if _NON_IDENTIFYING_NUMBER.fullmatch(number) else NUMBER_PLACEHOLDER
