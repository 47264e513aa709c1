"""Builds and searches the index of one import."""

import json
import shutil
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import groupby
from pathlib import Path

import numpy as np

from shamash.library.passages import Genre, Passage
from shamash.library.paths import GLOSSARY_DIRECTORY
from shamash.library.search.guide_index import TopicMatch
from shamash.library.search.query import Query, QueryBuilder
from shamash.library.search.references import ReferenceParser
from shamash.library.search.term_index import (
    Scores,
    TermIndex,
    find_best_indexes,
    normalize_scores,
)
from shamash.library.store import PassageStore, write_store
from shamash.library.text.analyzer import Analyzer

# Most questions are about practice, which the later codes state most directly.
GENRE_PRIORS: dict[Genre, float] = {
    "practical_code": 1.0,
    "code": 0.8,
    "mishnah": 0.75,
    "bible": 0.75,
    "liturgy": 0.75,
    "other": 0.75,
}
UNTRANSLATED_PRIOR = 0.95

CHAPTER_WEIGHT = 1.0
GUIDE_CHAPTER_WEIGHT = 0.6
GUIDE_PASSAGE_WEIGHT = 0.2
# Each further passage of one chapter counts for less, so that the results span several chapters.
SAME_CHAPTER_DECAY = 0.9
CANDIDATE_COUNT = 400


@dataclass(frozen=True)
class PassageMatch:
    index: int
    relative_score: float


def write_passage_index(
    directory: Path,
    passages: list[Passage],
    hebrew_titles: dict[str, str | None],
    track_progress: Callable[[list[Passage]], Iterable[Passage]],
) -> None:
    # Queries must be analyzed as the passages were, whatever becomes of the glossary later.
    shutil.copytree(GLOSSARY_DIRECTORY, directory / "glossary", copy_function=shutil.copyfile)
    analyzer = Analyzer(directory / "glossary")
    documents = [extract_passage_tokens(passage, analyzer) for passage in track_progress(passages)]

    chapter_documents: list[list[str]] = []
    chapter_indexes: list[int] = []
    pairs = zip(passages, documents, strict=True)
    for _, chapter in groupby(pairs, key=lambda pair: pair[0].chapter_reference):
        chapter_documents.append([])
        for _, tokens in chapter:
            chapter_documents[-1] += tokens
            chapter_indexes.append(len(chapter_documents) - 1)

    TermIndex.build(documents, k1=1.2, b=0.5).save(directory / "passages")
    TermIndex.build(chapter_documents, k1=4.0, b=0.5).save(directory / "chapters")
    np.save(directory / "chapter-indexes.npy", np.array(chapter_indexes, dtype=np.intp))
    np.save(directory / "priors.npy", np.array(list(map(get_prior, passages)), dtype=np.float32))
    (directory / "works.json").write_text(json.dumps(hebrew_titles))
    write_store(directory / "passages.sqlite", passages)


def extract_passage_tokens(passage: Passage, analyzer: Analyzer) -> list[str]:
    return [
        token
        for text in passage.texts.values()
        for token in analyzer.extract_tokens(text.text, text.language)
    ]


def get_prior(passage: Passage) -> float:
    return GENRE_PRIORS[passage.genre] * (
        UNTRANSLATED_PRIOR if list(passage.texts) == ["he"] else 1
    )


class PassageIndex:
    def __init__(self, directory: Path) -> None:
        self.store = PassageStore(directory / "passages.sqlite")
        self._reference_parser = ReferenceParser(json.loads((directory / "works.json").read_text()))
        self._passage_terms = TermIndex.load(directory / "passages")
        self._chapter_terms = TermIndex.load(directory / "chapters")
        self._chapter_indexes = np.load(directory / "chapter-indexes.npy", mmap_mode="r")
        self._priors = np.load(directory / "priors.npy", mmap_mode="r")
        self.query_builder = QueryBuilder(Analyzer(directory / "glossary"), self.has_token)

    def has_token(self, token: str) -> bool:
        return self._passage_terms.has_token(token)

    def find_quoted_passages(self, question: str) -> list[int]:
        """Return the imported passages that `question` names, as in "What is Avot 1:14?"."""
        references = self._reference_parser.find_references(question)
        return [index for name in references for index in self.store.resolve_reference(name)]

    def rank_passages(
        self, query: Query, topic_matches: list[TopicMatch], count: int
    ) -> tuple[list[PassageMatch], float]:
        """Return the best passages, and the share of the query that their best chapter covers."""
        chapter_matches = self._chapter_terms.match_query(query)
        chapter_scores = CHAPTER_WEIGHT * normalize_scores(chapter_matches.scores)
        scores = normalize_scores(self._passage_terms.match_query(query).scores)
        scores += chapter_scores[self._chapter_indexes]
        scores *= self._priors
        scores += self._score_guide_references(topic_matches, len(chapter_scores))

        matches = self._diversify(scores)[:count]
        chapter_indexes = [self._chapter_indexes[match.index] for match in matches[:3]]
        return matches, max(map(chapter_matches.get_coverage, chapter_indexes), default=0)

    def _score_guide_references(
        self, topic_matches: list[TopicMatch], chapter_count: int
    ) -> Scores:
        """Favor the passages that the matching topics cite, and the rest of their chapters."""
        passage_scores = np.zeros(len(self._priors), dtype=np.float32)
        chapter_scores = np.zeros(chapter_count, dtype=np.float32)
        for match in topic_matches:
            confidence = match.relative_score**3 * match.coverage
            indexes = [
                index
                for reference in match.topic.references
                for index in self.store.resolve_reference(reference)
            ]
            np.maximum.at(passage_scores, indexes, GUIDE_PASSAGE_WEIGHT * confidence)
            chapter_indexes = self._chapter_indexes[indexes]
            np.maximum.at(chapter_scores, chapter_indexes, GUIDE_CHAPTER_WEIGHT * confidence)
        passage_scores += chapter_scores[self._chapter_indexes]
        return passage_scores

    def _diversify(self, scores: Scores) -> list[PassageMatch]:
        indexes = find_best_indexes(scores, CANDIDATE_COUNT)
        factors: dict[int, float] = {}
        matches = []
        for index, chapter_index, score in zip(
            indexes, self._chapter_indexes[indexes].tolist(), scores[indexes].tolist(), strict=True
        ):
            factor = factors.get(chapter_index, 1.0)
            factors[chapter_index] = factor * SAME_CHAPTER_DECAY
            matches.append(PassageMatch(index, factor * score / float(scores[indexes[0]])))
        return sorted(matches, key=lambda match: -match.relative_score)
