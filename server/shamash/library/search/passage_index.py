"""Ranks the passages of one import."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path

import numpy as np
from pydantic import TypeAdapter

from shamash.core.language import Language
from shamash.library.passages import Work
from shamash.library.search import priors
from shamash.library.search.guide_index import TopicMatch
from shamash.library.search.parashot import sample_parashah_verses
from shamash.library.search.query import Query, QueryBuilder
from shamash.library.search.references import ReferenceParser
from shamash.library.search.term_index import (
    Scores,
    TermIndex,
    find_best_indexes,
    normalize_scores,
)
from shamash.library.store import PassageStore
from shamash.library.text.analyzer import Analyzer
from shamash.library.text.normalization import fold_text

# Weights relative to the passage's own BM25 score. Each score is scaled so that its best is 1.
CHAPTER_WEIGHT = 1.0
SUBJECT_WEIGHT = 0.45
GUIDE_CHAPTER_WEIGHT = 0.5
GUIDE_PASSAGE_WEIGHT = 0.2
# A saying is found in one passage, whatever the rest of its chapter is about.
ORIGIN_CONTEXT_FACTOR = 0.3
# Each further passage of one chapter counts for less, so that the results span several chapters.
SAME_CHAPTER_DECAY = 0.9
CANDIDATE_COUNT = 400
MAX_REFERENCE_COUNT = 5
# A phrase that occurs more often than this is a formula, not a quotation.
MAX_QUOTATION_COUNT = 5


@dataclass(frozen=True)
class PassageMatch:
    index: int
    relative_score: float
    # The share of the query that the passage contains.
    coverage: float


class PassageIndex:
    def __init__(self, directory: Path) -> None:
        self.store = PassageStore(directory / "passages.sqlite")
        self._works = TypeAdapter(list[Work]).validate_json((directory / "works.json").read_bytes())
        self._reference_parser = ReferenceParser(self._works)
        self._passage_terms = TermIndex.load(directory / "passages")
        self._chapter_terms = TermIndex.load(directory / "chapters")
        self._subject_terms = TermIndex.load(directory / "subjects")
        self._work_by_chapter = np.load(directory / "chapter-works.npy")
        self._chapter_sizes = np.load(directory / "chapter-sizes.npy")
        self._chapter_indexes = np.arange(len(self._chapter_sizes)).repeat(self._chapter_sizes)
        # Only the guide's references are cached, so the cache is bounded by the guide.
        self._resolve_guide_reference = cache(self.store.resolve_reference)
        self._query_builder = QueryBuilder(Analyzer(directory / "glossary"), self.has_token)

    def has_token(self, token: str) -> bool:
        return self._passage_terms.has_token(token)

    def build_query(
        self, question: str, language: Language, previous_questions: Sequence[str]
    ) -> Query:
        subject = priors.remove_work_mentions(question)
        has_work_mention = subject != fold_text(question)
        query = self._query_builder.build_query(subject, language, previous_questions)
        return replace(query, text=question, has_marker=query.has_marker or has_work_mention)

    def find_referenced_passages(self, question: str) -> list[int]:
        """Return the imported passages that `question` names, as in "What is Avot 1:14?"."""
        references = self._reference_parser.find_references(question)[:MAX_REFERENCE_COUNT]
        indexes = [index for name in references for index in self.store.resolve_reference(name)]
        return indexes or sample_parashah_verses(question, self.store)

    def find_quoted_passages(self, question: str) -> list[int]:
        """Return the passages that contain the words that `question` puts in quotation marks."""
        for phrase in priors.find_quoted_phrases(question):
            indexes = self.store.find_phrase(phrase, MAX_QUOTATION_COUNT + 1)
            if 0 < len(indexes) <= MAX_QUOTATION_COUNT:
                return indexes
        return []

    def shares_chapter(self, indexes: list[int], other_indexes: list[int]) -> bool:
        chapters = set(self._chapter_indexes[indexes])
        return not chapters.isdisjoint(self._chapter_indexes[other_indexes])

    def rank_passages(
        self, query: Query, topic_matches: list[TopicMatch], count: int
    ) -> list[PassageMatch]:
        passage_matches = self._passage_terms.match_query(query)
        cited_passage_scores, cited_chapter_scores = self._score_guide_references(topic_matches)
        chapter_priors = self._get_chapter_priors(query)
        chapter_scores = self._score_chapters(query) * chapter_priors + cited_chapter_scores
        scores = normalize_scores(passage_matches.scores)
        scores *= chapter_priors.repeat(self._chapter_sizes)
        scores += chapter_scores.repeat(self._chapter_sizes)
        scores += cited_passage_scores

        scores_by_index = self._diversify(normalize_scores(scores))
        indexes = sorted(scores_by_index, key=lambda index: -scores_by_index[index])[:count]
        return [
            PassageMatch(index, scores_by_index[index], coverage)
            for index, coverage in zip(indexes, passage_matches.get_coverages(indexes), strict=True)
        ]

    def _score_chapters(self, query: Query) -> Scores:
        scores = CHAPTER_WEIGHT * normalize_scores(self._chapter_terms.match_query(query).scores)
        scores += SUBJECT_WEIGHT * normalize_scores(self._subject_terms.match_query(query).scores)
        if priors.is_origin_question(query.text):
            scores *= ORIGIN_CONTEXT_FACTOR
        return scores

    def _get_chapter_priors(self, query: Query) -> Scores:
        work_priors = priors.get_work_priors(self._works, query.text)
        chapter_priors: Scores = work_priors[self._work_by_chapter]
        other_occasions = self._subject_terms.find_postings(priors.list_other_occasions(query))
        chapter_priors[other_occasions.document_indexes] *= priors.OTHER_OCCASION_PRIOR
        return chapter_priors

    def _score_guide_references(self, topic_matches: list[TopicMatch]) -> tuple[Scores, Scores]:
        """Return a bonus for the passages that the matching topics cite, and for their chapters."""
        passage_scores = np.zeros(len(self._chapter_indexes), dtype=np.float32)
        chapter_scores = np.zeros(len(self._chapter_sizes), dtype=np.float32)
        for match in topic_matches:
            confidence = match.relative_score**3 * match.coverage
            indexes = [
                index
                for reference in match.topic.references
                for index in self._resolve_guide_reference(reference)
            ]
            np.maximum.at(passage_scores, indexes, GUIDE_PASSAGE_WEIGHT * confidence)
            chapter_indexes = self._chapter_indexes[indexes]
            np.maximum.at(chapter_scores, chapter_indexes, GUIDE_CHAPTER_WEIGHT * confidence)
        return passage_scores, chapter_scores

    def _diversify(self, scores: Scores) -> dict[int, float]:
        indexes = find_best_indexes(scores, CANDIDATE_COUNT)
        decays_by_chapter: dict[int, float] = {}
        scores_by_index = {}
        for index, chapter_index, score in zip(
            indexes, self._chapter_indexes[indexes].tolist(), scores[indexes].tolist(), strict=True
        ):
            decay = decays_by_chapter.get(chapter_index, 1)
            scores_by_index[index] = score * decay
            decays_by_chapter[chapter_index] = decay * SAME_CHAPTER_DECAY
        return scores_by_index
