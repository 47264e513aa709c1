"""Builds the full view of one source."""

import re
from dataclasses import asdict
from urllib.parse import quote

from shamash.core.language import Language, LocalizedText
from shamash.library.guide import Ruling, Topic
from shamash.library.guide_sources import create_ruling_source, create_topic_source
from shamash.library.passage_sources import create_passage_source, translate_reference
from shamash.library.passages import Passage
from shamash.library.schemas import (
    CommunityCustom,
    GuideTopicDetail,
    MovementPosition,
    PassageDetail,
    PassageVersion,
    RulingDetail,
    SourceDetail,
    SourceHeading,
    TopicReference,
)
from shamash.library.service import Library
from shamash.library.sources import Source
from shamash.library.store import PassageStore

TOPIC_NOTICE = LocalizedText(
    en="Written by an AI model. It is not a primary text, and no rabbi has reviewed it.",
    fr="Rédigé par un modèle d’IA. Ce n’est pas un texte source, et aucun rabbin ne l’a relu.",
    he="נכתב בידי מודל בינה מלאכותית. זה אינו מקור ראשוני, והוא לא נבדק בידי רב.",
)
RULING_NOTICE = LocalizedText(
    en="This summary was written by an AI model. Follow the link to check it.",
    fr="Ce résumé a été rédigé par un modèle d’IA. Suivez le lien pour le vérifier.",
    he="התקציר נכתב בידי מודל בינה מלאכותית. אפשר לבדוק אותו בקישור.",
)
PASSAGE_CREDIT = LocalizedText(
    en="Text from Sefaria, without its formatting and footnotes.",
    fr="Texte issu de Sefaria, sans sa mise en forme ni ses notes.",
    he="הטקסט מתוך ספריא, ללא העיצוב והערות השוליים.",
)


def find_source_detail(library: Library, source_id: str, language: Language) -> SourceDetail | None:
    kind, _, key = source_id.partition(":")
    store = library.get_store()
    if kind == "guide" and (topic := library.topics_by_id.get(key)):
        return create_topic_detail(topic, language, store)
    if kind == "ruling" and (ruling := library.rulings_by_id.get(key)):
        return create_ruling_detail(ruling, language)
    if kind == "passage" and store and (index := store.find_passage_index(key)) is not None:
        return create_passage_detail(store.get_passage(index), language)
    return None


def get_heading(source: Source) -> dict[str, str]:
    return SourceHeading.model_validate(source).model_dump()


def create_topic_detail(
    topic: Topic, language: Language, store: PassageStore | None
) -> GuideTopicDetail:
    source = create_topic_source(topic, language)
    return GuideTopicDetail(
        **get_heading(source),
        text=source.text,
        notice=TOPIC_NOTICE.translate(language),
        is_practical_ruling=source.is_practical_ruling,
        positions=[
            MovementPosition(movement=key, text=text) for key, text in source.positions.items()
        ],
        customs=[CommunityCustom(community=key, text=text) for key, text in source.customs.items()],
        references=[link_reference(reference, language, store) for reference in topic.references],
    )


def link_reference(
    reference: str, language: Language, store: PassageStore | None
) -> TopicReference:
    """Link `reference` to its passage; a range or a chapter opens at its first one."""
    title = translate_reference(reference, language)
    if not store or not (indexes := store.resolve_reference(reference)):
        return TopicReference(reference=title, source_id=None)
    source = create_passage_source(store.get_passage(indexes[0]), language)
    return TopicReference(
        reference=source.title if len(indexes) == 1 else title, source_id=source.id
    )


def create_ruling_detail(ruling: Ruling, language: Language) -> RulingDetail:
    source = create_ruling_source(ruling, language)
    return RulingDetail(
        **get_heading(source),
        text=source.text,
        notice=RULING_NOTICE.translate(language),
        movement=ruling.movement,
        issuer=ruling.issuer,
        year=ruling.year,
        url=ruling.url,
    )


def create_passage_detail(passage: Passage, language: Language) -> PassageDetail:
    hebrew = passage.get_text(Language.HE)
    preferred_language = Language.FR if language == Language.FR else Language.EN
    translation = passage.get_text(preferred_language, Language.EN, Language.FR)
    return PassageDetail(
        **get_heading(create_passage_source(passage, language)),
        hebrew=PassageVersion(**asdict(hebrew)) if hebrew else None,
        translation=PassageVersion(**asdict(translation)) if translation else None,
        credit=PASSAGE_CREDIT.translate(language),
        url=create_sefaria_url(passage.reference),
    )


def create_sefaria_url(reference: str) -> str:
    """Sefaria writes "Pirkei Avot 1:14" as "Pirkei_Avot.1.14"."""
    path = re.sub(r" (?=[\d:]+$)|:", ".", reference).replace(" ", "_")
    return f"https://www.sefaria.org/{quote(path)}"
