from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    FR = "fr"
    HE = "he"


@dataclass(frozen=True)
class LocalizedText:
    en: str
    fr: str
    he: str

    def translate(self, language: Language) -> str:
        return {Language.EN: self.en, Language.FR: self.fr, Language.HE: self.he}[language]


def parse_accept_language(header: str) -> Language:
    """Return the first supported language listed in `header`, or English."""
    for language_range in header.lower().split(","):
        primary_subtag = language_range.split(";")[0].split("-")[0].strip()
        if primary_subtag in list(Language):
            return Language(primary_subtag)
    return Language.EN
