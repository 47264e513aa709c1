"""Retrieval over the guide and the imported primary texts."""

import re
from collections.abc import Sequence
from pathlib import Path

from shamash.library.guide import Topic, load_topics
from shamash.library.guide_sources import create_ruling_source, create_topic_source
from shamash.library.sources import Language, Source

CONTENT_DIRECTORY = Path(__file__).parents[2] / "content"
MAX_TOPIC_COUNT = 2


def split_words(text: str) -> set[str]:
    return set(re.findall(r"\w{3,}", text.lower()))


def count_matching_words(topic: Topic, words: set[str]) -> int:
    terms = [split_words(term) for terms in topic.terms.values() for term in terms]
    return len(set().union(*(term for term in terms if term <= words)))


class Library:
    def __init__(self, data_directory: Path, guide_directory: Path = CONTENT_DIRECTORY / "guide"):
        self._data_directory = data_directory
        self._topics = load_topics(guide_directory)

    def retrieve_sources(
        self, question: str, language: Language, previous_questions: Sequence[str] = ()
    ) -> list[Source]:
        """Return the sources relevant to `question`; `previous_questions` is oldest first."""
        words = split_words(" ".join([*previous_questions[-1:], question]))
        topics = [topic for topic in self._topics if count_matching_words(topic, words)]
        topics.sort(key=lambda topic: -count_matching_words(topic, words))
        sources = []
        for topic in topics[:MAX_TOPIC_COUNT]:
            sources.append(create_topic_source(topic, language))
            sources += [create_ruling_source(ruling, language) for ruling in topic.rulings]
        return sources
