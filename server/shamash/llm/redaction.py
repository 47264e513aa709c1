"""Removes e-mail addresses, social media profiles, and phone, account or card numbers."""

import re

from pydantic import JsonValue

from shamash.llm.spelled_numbers import replace_spelled_numbers

EMAIL_PLACEHOLDER = "[e-mail]"
NUMBER_PLACEHOLDER = "[number]"
PROFILE_PLACEHOLDER = "[profile]"
PLACEHOLDERS = (EMAIL_PLACEHOLDER, NUMBER_PLACEHOLDER, PROFILE_PLACEHOLDER)

# Phones insert these into Hebrew text and into a number copied from a contact.
_DIRECTION_MARKS = r"\u200e\u200f\u202a-\u202e\u2066-\u2069"

# Every quantifier before a required character is bounded, so matching takes linear time.
_SPOKEN_DOT = r"\ (?:dot|point|נקודה)\ "
_LOCAL_CHARACTER = r"[\w.%+'’-]"
_LOCAL_PART = rf"(?<!{_LOCAL_CHARACTER})(?:{_LOCAL_CHARACTER}|{_SPOKEN_DOT}){{1,100}}+"
_PADDING = rf"[ {_DIRECTION_MARKS}]{{0,2}}"
_MAIL_PROVIDERS = ("gmail", "hotmail", "outlook", "yahoo", "icloud", "aol", "proton", "walla")
_MAIL_PROVIDER = rf"(?:{'|'.join(_MAIL_PROVIDERS)})\b"
_DOT = rf"(?:\.|{_SPOKEN_DOT}|\ ?[(\[](?:dot|point)[)\]]\ ?)"
_DOMAIN = rf"(?:[\w-]{{1,63}}{_DOT}){{1,5}}[^\W\d]{{2,63}}"
# A transcript spells the sign out. "At" is also a preposition, so it counts only before a provider.
_AT_SIGN = (
    rf"(?:[@＠]|[(\[]at[)\]]|\b(?:arr?obase?|שטרודל|כרוכית)\b|\bat(?=\ {_MAIL_PROVIDER}{_DOT}))"
)
_EMAIL = re.compile(
    rf"{_LOCAL_PART}{_PADDING}{_AT_SIGN}{_PADDING}(?:{_DOMAIN}|{_MAIL_PROVIDER})",
    re.IGNORECASE,
)
# Most texts contain none of these, and a substring search is much faster than _EMAIL.
_EMAIL_HINTS = ("@", "＠", "at)", "at]", "robas", "שטרודל", "כרוכית", *_MAIL_PROVIDERS)

_SOCIAL_SITE = r"(?:(?:facebook|fb|instagram|linkedin|tiktok|twitter|x)\.com|t\.me)"
# A Hebrew prefix may be attached to the profile.
_PROFILE = re.compile(
    rf"(?<![a-z\d_.])(?:(?:https?://)?(?:[a-z]{{1,8}}\.)?{_SOCIAL_SITE}/\S*\w|@[a-z_][\w.]*\w)",
    re.IGNORECASE,
)
_PROFILE_HINTS = ("@", ".com/", ".me/")

_DIGIT = re.compile(r"\d")
_IBAN = re.compile(
    r"(?<![A-Z0-9])[A-Z]{2}\d{2} ?[A-Z0-9]{4}(?: ?(?=[A-Z]{0,3}\d)[A-Z0-9]{1,4}){2,7}",
    re.IGNORECASE,
)
# An Israeli account number can be shorter than any phone number.
_SHORT_ACCOUNT_NUMBER = re.compile(
    r"(?P<label>(?:account|compte|חשבון)\D{1,20})\d{5,6}(?![\d:])", re.IGNORECASE
)

# Spaces, punctuation, Unicode hyphens, the minus sign and the Hebrew maqaf.
_SEPARATOR = rf"[ \t\u00a0\u2007-\u200b\u202f./()\-\u2010-\u2015\u2212\u05be{_DIRECTION_MARKS}]"
_LONG_NUMBER = re.compile(
    rf"""(?=[\d+(])(?:
      # A transcript puts commas between the groups of a dictated number.
      (?<![\d:,.])[0+]\d{{1,3}}(?:,\ \d{{1,4}}){{2,}}(?![\d:])
    | (?<![\d:,.])\d{{3}},\ \d{{3}},\ \d{{4}}(?![\d:])
      # Seven digits or more. The lookarounds exclude both halves of a reference such as 263:4.
    | (?<!\d)(?<!\d:(?!\d{{4}}|0))\+?\(?\d(?:{_SEPARATOR}{{0,3}}\d){{6,}}(?!:?\d)
    | \d{{7,}}
    )""",
    re.VERBOSE,
)

_YEAR = r"(?:1\d{3}|20\d{2}|5\d{3})"
_DAY_OR_MONTH = r"(?:[0-2]?\d|3[01])"
_DATE = (
    rf"(?:{_YEAR}-{_DAY_OR_MONTH}-{_DAY_OR_MONTH}|{_DAY_OR_MONTH}[./-]{_DAY_OR_MONTH}[./-]{_YEAR})"
)
_DOTTED_REFERENCE = r"[1-9]\d{0,2}\.\d{1,2}"
_DASH = r"\ ?[-\u2010-\u2015\u05be]\ ?"
_NON_IDENTIFYING_NUMBER = re.compile(
    rf"""\(?(?:
        {_YEAR}(?:{_SEPARATOR}+{_YEAR}){{1,2}}           # 1138-1204
      | 9\d\d{_DASH}10\d\d                               # 960-1040
      | {_DATE}(?:{_DASH}{_DATE})?                       # 2027-01-10, 10.01.2027-15.01.2027
      | {_DOTTED_REFERENCE}{_DASH}{_DOTTED_REFERENCE}    # Genèse 12.1-17.27, 18.30-19.45
      | [1-9]\d?{_SEPARATOR}?\d00{_SEPARATOR}?000        # 6 000 000
    )""",
    re.VERBOSE,
)


def redact_text(text: str) -> str:
    """Replace identifiers in `text` with placeholders. References, dates and years are kept."""
    lower_case_text = text.lower()
    if any(hint in lower_case_text for hint in _EMAIL_HINTS):
        text = _EMAIL.sub(EMAIL_PLACEHOLDER, text)
    if any(hint in lower_case_text for hint in _PROFILE_HINTS):
        text = _PROFILE.sub(PROFILE_PLACEHOLDER, text)
    text = replace_spelled_numbers(text, NUMBER_PLACEHOLDER)
    if not _DIGIT.search(text):
        return text
    text = _IBAN.sub(NUMBER_PLACEHOLDER, text)
    text = _LONG_NUMBER.sub(_redact_number, text)
    return _SHORT_ACCOUNT_NUMBER.sub(rf"\g<label>{NUMBER_PLACEHOLDER}", text)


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
