"""Converts passages to citable sources."""

from shamash.core.language import Language, LocalizedText
from shamash.library.passages import Genre, Passage, create_slug
from shamash.library.search.references import load_work_titles
from shamash.library.sources import Source

MAX_TEXT_LENGTH = 1500

GENRE_LABELS: dict[Genre, LocalizedText] = {
    "practical_code": LocalizedText("Code of Jewish law", "Code de loi juive", "ספר הלכה"),
    "code": LocalizedText("Classic work of Jewish law", "Classique de la loi juive", "ספרות ההלכה"),
    "mishnah": LocalizedText("Mishnah", "Michna", "משנה"),
    "bible": LocalizedText("Hebrew Bible", "Bible hébraïque", "תנ״ך"),
    "liturgy": LocalizedText("Liturgy", "Liturgie", "תפילה וסדר"),
    "other": LocalizedText("Primary text", "Texte source", "מקור"),
}


def create_passage_id(reference: str) -> str:
    return f"passage:{create_slug(reference)}"


def get_passage_title(passage: Passage, language: Language) -> str:
    if language == Language.HE:
        return passage.hebrew_reference or passage.reference
    titles = load_work_titles().get(passage.work_title, {}).get(language) or [passage.work_title]
    return titles[0] + passage.reference.removeprefix(passage.work_title)


def truncate_text(text: str) -> str:
    if len(text) <= MAX_TEXT_LENGTH:
        return text
    return text[:MAX_TEXT_LENGTH].rsplit(" ", 1)[0] + " […]"


def create_passage_source(passage: Passage, language: Language) -> Source:
    text = passage.get_text(language, Language.EN, Language.HE) or passage.texts[Language.FR]
    return Source(
        id=create_passage_id(passage.reference),
        kind="passage",
        reference=passage.reference,
        title=get_passage_title(passage, language),
        subtitle=GENRE_LABELS[passage.genre].translate(language),
        text=truncate_text(text.text),
        is_practical_ruling=passage.genre == "practical_code",
    )
