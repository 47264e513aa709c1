"""Retrieval over the guide and the imported primary texts."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from shamash.core.language import Language
from shamash.library.guide import Topic, load_topics
from shamash.library.guide_sources import create_ruling_source, create_topic_source
from shamash.library.passage_sources import create_passage_source
from shamash.library.paths import GLOSSARY_DIRECTORY, GUIDE_DIRECTORY
from shamash.library.search import relevance
from shamash.library.search.guide_index import GuideIndex, TopicMatch
from shamash.library.search.index_loader import IndexLoader
from shamash.library.search.passage_index import PassageIndex
from shamash.library.search.query import MAX_QUESTION_LENGTH, QueryBuilder
from shamash.library.sources import Source
from shamash.library.store import PassageStore
from shamash.library.text.analyzer import Analyzer

RANKED_PASSAGE_COUNT = 50
MAX_REFERENCED_PASSAGE_COUNT = 10
MAX_CITED_PASSAGE_COUNT = 2


@dataclass(frozen=True)
class SearchResults:
    topics: list[Topic]
    relevant_passage_indexes: list[int]
    ranked_passage_indexes: list[int]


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
        results = self._search(index, question, language, previous_questions)
        sources = []
        for topic in results.topics:
            sources.append(create_topic_source(topic, language))
            sources += [create_ruling_source(ruling, language) for ruling in topic.rulings]
        if index:
            passages = map(index.store.get_passage, results.relevant_passage_indexes)
            sources += [create_passage_source(passage, language) for passage in passages]
        # Two topics may share a ruling.
        return list({source.id: source for source in sources}.values())

    def rank_references(self, question: str, language: Language) -> list[str]:
        """Return the passages of `retrieve_sources`, followed by the next best ones."""
        index = self._index_loader.get_index()
        if index is None:
            return []
        results = self._search(index, question, language, ())
        indexes = dict.fromkeys(results.relevant_passage_indexes + results.ranked_passage_indexes)
        return list(map(index.store.get_reference, list(indexes)[:RANKED_PASSAGE_COUNT]))

    def _search(
        self,
        index: PassageIndex | None,
        question: str,
        language: Language,
        previous_questions: Sequence[str],
    ) -> SearchResults:
        def has_token(token: str) -> bool:
            return self._guide_index.has_token(token) or bool(index and index.has_token(token))

        question = question[:MAX_QUESTION_LENGTH]
        query_builder = QueryBuilder(self._analyzer, has_token)
        guide_query = query_builder.build_query(question, language, previous_questions)
        topic_matches = self._guide_index.rank_topics(guide_query)
        if relevance.is_small_talk(guide_query, topic_matches):
            return SearchResults([], [], [])
        relevant_matches = relevance.select_topics(guide_query, topic_matches)
        topics = [match.topic for match in relevant_matches]
        if index is None:
            return SearchResults(topics, [], [])

        query = index.build_query(question, language, previous_questions)
        matches = index.rank_passages(query, topic_matches, RANKED_PASSAGE_COUNT)
        ranked_indexes = [match.index for match in matches]
        if indexes := index.find_referenced_passages(question):
            # The name of a book also matches topics: keep those that cite the passage.
            topics = [topic for topic in topics if cites_any_passage(topic, indexes, index.store)]
            return SearchResults(
                topics, indexes[:MAX_REFERENCED_PASSAGE_COUNT], indexes + ranked_indexes
            )

        best_indexes = relevance.select_passages(query, matches, has_topic=bool(topics))
        if relevant_matches:
            best_indexes = add_cited_passages(best_indexes, relevant_matches[0], index)
        indexes = list(dict.fromkeys(index.find_quoted_passages(question) + best_indexes))
        return SearchResults(topics, indexes[: relevance.MAX_PASSAGE_COUNT], ranked_indexes)


def add_cited_passages(
    best_indexes: list[int], match: TopicMatch, index: PassageIndex
) -> list[int]:
    """Add passages that a closely matching topic cites, whatever words they use."""
    if match.coverage < relevance.MIN_COVERAGE:
        return best_indexes
    cited_index_lists = filter(None, map(index.store.resolve_reference, match.topic.references))
    cited_indexes = [indexes[0] for indexes in cited_index_lists]
    # The codes have no word for a modern subject, so there the best match by words is a chance one.
    if match.is_named and not index.shares_chapter(best_indexes[:1], cited_indexes):
        return cited_indexes + best_indexes
    return best_indexes[:1] + cited_indexes[:MAX_CITED_PASSAGE_COUNT] + best_indexes


def cites_any_passage(topic: Topic, passage_indexes: list[int], store: PassageStore) -> bool:
    cited_index_lists = map(store.resolve_reference, topic.references)
    return any(set(indexes).intersection(passage_indexes) for indexes in cited_index_lists)
