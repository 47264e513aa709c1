"""Retrieval over the guide and the imported primary texts."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from shamash.core.language import Language
from shamash.library.guide import load_topics
from shamash.library.guide_sources import create_ruling_source, create_topic_source
from shamash.library.passage_sources import create_passage_source
from shamash.library.paths import GLOSSARY_DIRECTORY, GUIDE_DIRECTORY
from shamash.library.search import relevance
from shamash.library.search.conversation import is_personal_statement
from shamash.library.search.guide_index import GuideIndex, TopicMatch
from shamash.library.search.index_loader import IndexLoader
from shamash.library.search.passage_index import PassageIndex
from shamash.library.search.query import MAX_QUESTION_LENGTH, QueryBuilder
from shamash.library.sources import Source
from shamash.library.store import PassageStore
from shamash.library.text.analyzer import Analyzer

RANKED_PASSAGE_COUNT = 50
MAX_QUOTED_PASSAGE_COUNT = 10


@dataclass(frozen=True)
class Ranking:
    relevant_topics: list[TopicMatch]
    ranked_passage_indexes: list[int]
    relevant_passage_indexes: list[int]


class Library:
    """Thread-safe. Its methods block for a few milliseconds: call them in a worker thread."""

    def __init__(self, library_directory: Path, guide_directory: Path = GUIDE_DIRECTORY) -> None:
        topics = load_topics(guide_directory)
        self.topics_by_id = {topic.id: topic for topic in topics}
        self.rulings_by_id = {ruling.id: ruling for topic in topics for ruling in topic.rulings}
        self._analyzer = Analyzer(GLOSSARY_DIRECTORY)
        self._guide_index = GuideIndex(topics, self._analyzer)
        self._index_loader = IndexLoader(library_directory)

    def get_store(self) -> PassageStore | None:
        """Return the imported passages, or None before the first import."""
        index = self._index_loader.get_index()
        return index.store if index else None

    def retrieve_sources(
        self, question: str, language: Language, previous_questions: Sequence[str] = ()
    ) -> list[Source]:
        """Return the sources relevant to `question`; `previous_questions` is oldest first."""
        index = self._index_loader.get_index()
        ranking = self._rank(index, question[:MAX_QUESTION_LENGTH], language, previous_questions)
        sources = []
        for match in ranking.relevant_topics:
            sources.append(create_topic_source(match.topic, language))
            sources += [create_ruling_source(ruling, language) for ruling in match.topic.rulings]
        if index:
            passages = map(index.store.get_passage, ranking.relevant_passage_indexes)
            sources += [create_passage_source(passage, language) for passage in passages]
        # Two topics may share a ruling.
        return list({source.id: source for source in sources}.values())

    def rank_references(self, question: str, language: Language) -> list[str]:
        """Return the best passages for `question`, before the relevance thresholds."""
        index = self._index_loader.get_index()
        if index is None:
            return []
        ranking = self._rank(index, question[:MAX_QUESTION_LENGTH], language, ())
        return list(map(index.store.get_reference, ranking.ranked_passage_indexes))

    def _rank(
        self,
        index: PassageIndex | None,
        question: str,
        language: Language,
        previous_questions: Sequence[str],
    ) -> Ranking:
        def has_token(token: str) -> bool:
            return self._guide_index.has_token(token) or bool(index and index.has_token(token))

        query_builder = QueryBuilder(self._analyzer, has_token)
        query = query_builder.build_query(question, language, previous_questions)
        topic_matches = self._guide_index.rank_topics(query)
        is_small_talk = is_personal_statement(question) and not query.is_about_judaism
        topics = [] if is_small_talk else relevance.select_topics(query, topic_matches)
        if index is None:
            return Ranking(topics, [], [])

        query = index.query_builder.build_query(question, language, previous_questions)
        matches, coverage = index.rank_passages(query, topic_matches, RANKED_PASSAGE_COUNT)
        relevant_matches = relevance.select_passages(query, matches, coverage, bool(topics))
        quoted_indexes = index.find_quoted_passages(question)
        ranked_indexes = dict.fromkeys([*quoted_indexes, *(match.index for match in matches)])
        return Ranking(
            topics,
            list(ranked_indexes)[:RANKED_PASSAGE_COUNT],
            quoted_indexes[:MAX_QUOTED_PASSAGE_COUNT]
            or [match.index for match in relevant_matches],
        )
