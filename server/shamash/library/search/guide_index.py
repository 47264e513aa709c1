"""Ranks the guide's topics."""

from dataclasses import dataclass

from shamash.core.language import Language
from shamash.library.guide import Topic
from shamash.library.search.query import Query
from shamash.library.search.term_index import TermIndex, find_best_indexes
from shamash.library.text.analyzer import Analyzer

CANDIDATE_COUNT = 5
FULL_TEXT_WEIGHT = 1.0


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    relative_score: float
    # The share of the query found in the topic's titles and terms, and anywhere in the topic.
    heading_coverage: float
    coverage: float


class GuideIndex:
    def __init__(self, topics: list[Topic], analyzer: Analyzer) -> None:
        self._topics = topics
        headings = [extract_heading_tokens(topic, analyzer) for topic in topics]
        full_texts = [
            heading + extract_body_tokens(topic, analyzer)
            for topic, heading in zip(topics, headings, strict=True)
        ]
        self._heading_index = TermIndex.build(headings, k1=2.0, b=0.4)
        self._full_text_index = TermIndex.build(full_texts, k1=2.0, b=0.5)

    def has_token(self, token: str) -> bool:
        return self._full_text_index.has_token(token)

    def rank_topics(self, query: Query) -> list[TopicMatch]:
        heading_matches = self._heading_index.match_query(query)
        full_text_matches = self._full_text_index.match_query(query)
        scores = heading_matches.scores + FULL_TEXT_WEIGHT * full_text_matches.scores
        return [
            TopicMatch(
                self._topics[index],
                relative_score=float(scores[index] / scores.max()),
                heading_coverage=heading_matches.get_coverage(index),
                coverage=full_text_matches.get_coverage(index),
            )
            for index in find_best_indexes(scores, CANDIDATE_COUNT)
        ]


def extract_heading_tokens(topic: Topic, analyzer: Analyzer) -> list[str]:
    return [
        token
        for language in Language
        for text in [topic.title.translate(language), *topic.terms.get(language, [])]
        for token in analyzer.extract_tokens(text, language)
    ]


def extract_body_tokens(topic: Topic, analyzer: Analyzer) -> list[str]:
    return [
        token
        for language in Language
        for text in [topic.summary, *topic.positions.values(), *topic.customs.values()]
        for token in analyzer.extract_tokens(text.translate(language), language)
    ]
