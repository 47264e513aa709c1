"""Converts the guide's topics and rulings to citable sources."""

from shamash.library.guide import LocalizedText, Ruling, Topic
from shamash.library.sources import Language, Source

GUIDE_LABEL = LocalizedText(
    en="Shamash guide · written by AI",
    fr="Guide Shamash · rédigé par une IA",
    he="מדריך שמש · נכתב בידי בינה מלאכותית",
)


def create_topic_source(topic: Topic, language: Language) -> Source:
    return Source(
        id=f"guide:{topic.id}",
        kind="guide",
        reference=f"Shamash guide: {topic.title.en}",
        title=topic.title.get_text(language),
        subtitle=GUIDE_LABEL.get_text(language),
        text=topic.summary.get_text(language),
        is_practical_ruling=topic.is_practical_ruling,
        positions={name: text.get_text(language) for name, text in topic.positions.items()},
        customs={name: text.get_text(language) for name, text in topic.customs.items()},
    )


def create_ruling_source(ruling: Ruling, language: Language) -> Source:
    attribution = f"{ruling.issuer}, {ruling.year}" if ruling.year else ruling.issuer
    return Source(
        id=f"ruling:{ruling.id}",
        kind="ruling",
        reference=f"{ruling.title} ({attribution})",
        title=ruling.title,
        subtitle=attribution,
        text=ruling.summary.get_text(language),
        url=ruling.url,
        movement=ruling.movement,
    )
