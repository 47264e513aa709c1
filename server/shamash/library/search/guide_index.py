"""Ranks the guide's topics."""

import math
from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass
from typing import NamedTuple

from shamash.core.language import Language
from shamash.library.guide import Topic
from shamash.library.search import priors
from shamash.library.search.query import Query, QueryTerm
from shamash.library.search.term_index import TermIndex, find_best_indexes
from shamash.library.text.analyzer import Analyzer
from shamash.library.text.normalization import split_words

CANDIDATE_COUNT = 5
TITLE_WEIGHT = 0.5
# A question names a topic when it contains a title or term that is this long, relative to it.
MIN_NAME_SHARE = 0.6
MAX_NAME_WORD_COUNT = 8
NAME_BONUS = 2.0


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    relative_score: float
    is_named: bool
    has_title_match: bool
    # The query has every word of a title or of a search term, in any order.
    has_whole_heading: bool
    has_whole_title: bool
    # That heading has several words: "car" alone does not name "Driving on Shabbat".
    has_whole_phrase: bool
    # The title names an occasion, such as Shabbat, that the query neither names nor implies.
    is_about_other_occasion: bool
    # The share of the query found in the topic's titles and terms, and anywhere in the topic.
    heading_coverage: float
    coverage: float


def get_titles(topic: Topic, language: Language) -> list[str]:
    return [topic.title.translate(language)]


def get_headings(topic: Topic, language: Language) -> list[str]:
    return get_titles(topic, language) + topic.terms.get(language, [])


def get_full_text(topic: Topic, language: Language) -> list[str]:
    texts = [topic.summary, *topic.positions.values(), *topic.customs.values()]
    return get_headings(topic, language) + [text.translate(language) for text in texts]


class Heading(NamedTuple):
    """A title or a search term."""

    tokens: frozenset[str]
    is_title: bool


def analyze_headings(topic: Topic, analyzer: Analyzer) -> set[Heading]:
    headings = set()
    for language in Language:
        for text in get_headings(topic, language):
            terms = analyzer.extract_terms(text, language)
            if tokens := frozenset(term.tokens[0] for term in terms if term.tokens):
                headings.add(Heading(tokens, text in get_titles(topic, language)))
    return headings


class GuideIndex:
    def __init__(self, topics: list[Topic], analyzer: Analyzer) -> None:
        def build_index(get_texts: Callable[[Topic, Language], list[str]], b: float) -> TermIndex:
            documents: list[list[str]] = [[] for _ in topics]
            for topic, tokens in zip(topics, documents, strict=True):
                for language in Language:
                    for text in get_texts(topic, language):
                        tokens += analyzer.extract_tokens(text, language)
            return TermIndex.build(documents, k1=2.0, b=b)

        self._topics = topics
        self._title_index = build_index(get_titles, b=1.0)
        self._heading_index = build_index(get_headings, b=0.4)
        self._full_text_index = build_index(get_full_text, b=0.5)
        self._headings = [analyze_headings(topic, analyzer) for topic in topics]
        self._topic_indexes_by_name: dict[tuple[str, ...], set[int]] = defaultdict(set)
        for index, topic in enumerate(topics):
            for language in Language:
                for heading in get_headings(topic, language):
                    self._topic_indexes_by_name[split_name(heading)].add(index)

    def has_token(self, token: str) -> bool:
        return self._full_text_index.has_token(token)

    def rank_topics(self, query: Query) -> list[TopicMatch]:
        heading_matches = self._heading_index.match_query(query)
        full_text_matches = self._full_text_index.match_query(query)
        title_scores = self._title_index.match_query(query).scores
        scores = heading_matches.scores + full_text_matches.scores + TITLE_WEIGHT * title_scores
        named_indexes = self._find_named_topics(query)
        scores[list(named_indexes)] += NAME_BONUS
        indexes = find_best_indexes(scores, CANDIDATE_COUNT)
        heading_coverages = heading_matches.get_coverages(indexes)
        coverages = full_text_matches.get_coverages(indexes)
        query_tokens = {
            token
            for alternatives, term in query.terms.items()
            for token in (*alternatives, *term.substitute_tokens)
        }
        other_occasions = self._title_index.find_postings(priors.list_other_occasions(query))
        matches = []
        for rank, index in enumerate(indexes):
            headings = [item for item in self._headings[index] if item.tokens <= query_tokens]
            matches.append(
                TopicMatch(
                    self._topics[index],
                    relative_score=float(scores[index] / scores[indexes[0]]),
                    is_named=index in named_indexes,
                    has_title_match=bool(title_scores[index] > 0),
                    has_whole_heading=bool(headings),
                    has_whole_title=any(heading.is_title for heading in headings),
                    has_whole_phrase=any(len(heading.tokens) > 1 for heading in headings),
                    is_about_other_occasion=index in other_occasions.document_indexes,
                    heading_coverage=heading_coverages[rank],
                    coverage=1 if index in named_indexes else coverages[rank],
                )
            )
        return matches

    def _find_named_topics(self, query: Query) -> set[int]:
        """Match whole phrases, since some are made of stop words only: "Who is a Jew?"."""
        words = split_name(query.text)
        min_length = max(2, math.ceil(len(query.terms) * MIN_NAME_SHARE))
        names = [
            words[start : start + length]
            for length in range(min_length, MAX_NAME_WORD_COUNT + 1)
            for start in range(len(words) - length + 1)
        ]
        subject_terms = list_subject_terms(query)
        if len(subject_terms) == 1:
            names += map(split_name, [subject_terms[0].text, *subject_terms[0].concept_names])
        return {index for name in names for index in self._topic_indexes_by_name.get(name, ())}


def list_subject_terms(query: Query) -> list[QueryTerm]:
    terms = query.terms.values()
    if query.has_jewish_term:
        # "Is pickleball allowed on Shabbat?" is best served by the general topic on Shabbat.
        return [term for term in terms if term.kind != "unknown"]
    # The story before "How do I convert?" matters only if it has a Jewish term.
    return [term for term in terms if not term.is_narrative]


def split_name(text: str) -> tuple[str, ...]:
    return tuple(split_words(text, Language.FR))
