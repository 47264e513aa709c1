"""Converts the guide's topics and rulings to citable sources."""

from shamash.core.language import Language, LocalizedText
from shamash.library.guide import Ruling, Topic
from shamash.library.sources import Source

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
        title=topic.title.translate(language),
        subtitle=GUIDE_LABEL.translate(language),
        text=topic.summary.translate(language),
        is_practical_ruling=topic.is_practical_ruling,
        positions={name: text.translate(language) for name, text in topic.positions.items()},
        customs={name: text.translate(language) for name, text in topic.customs.items()},
    )


def create_ruling_source(ruling: Ruling, language: Language) -> Source:
    attribution = f"{ruling.issuer}, {ruling.year}" if ruling.year else ruling.issuer
    return Source(
        id=f"ruling:{ruling.id}",
        kind="ruling",
        reference=f"{ruling.title} ({attribution})",
        title=ruling.title,
        subtitle=attribution,
        text=ruling.summary.translate(language),
        url=ruling.url,
        movement=ruling.movement,
    )
