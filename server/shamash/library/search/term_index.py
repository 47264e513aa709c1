"""A BM25 index that scores weighted queries."""

import math
from dataclasses import dataclass
from functools import reduce
from pathlib import Path
from typing import Self

import bm25s
import numpy as np
from numpy.typing import NDArray

from shamash.library.search.query import Alternatives, Query

Scores = NDArray[np.float32]


@dataclass(frozen=True)
class Matches:
    scores: Scores
    scores_by_term: list[Scores]

    def get_coverage(self, document_index: int) -> float:
        """Return the share of the query's terms that a document has; rare terms count more."""
        rarities = [
            math.log(1 + len(scores) / (1 + np.count_nonzero(scores)))
            for scores in self.scores_by_term
        ]
        matched_rarities = [
            rarity
            for rarity, scores in zip(rarities, self.scores_by_term, strict=True)
            if scores[document_index] > 0
        ]
        return sum(matched_rarities) / sum(rarities) if rarities else 0


class TermIndex:
    def __init__(self, retriever: bm25s.BM25) -> None:
        self._retriever = retriever

    @classmethod
    def build(cls, documents: list[list[str]], k1: float, b: float) -> Self:
        retriever = bm25s.BM25(k1=k1, b=b)
        # bm25s needs a token in the corpus, which a text made of stop words does not have.
        retriever.index([tokens or [""] for tokens in documents], show_progress=False)
        return cls(retriever)

    @classmethod
    def load(cls, directory: Path) -> Self:
        """Map the index into memory, so that all processes share one copy."""
        return cls(bm25s.BM25.load(directory, mmap=True, show_progress=False))

    def save(self, directory: Path) -> None:
        self._retriever.save(directory, show_progress=False)

    def has_token(self, token: str) -> bool:
        return token in self._retriever.vocab_dict

    def match_query(self, query: Query) -> Matches:
        scores = self._retriever.get_scores_from_ids([])
        scores_by_term = []
        for alternatives, weight in query.weights.items():
            scores_by_term.append(self._score_term(alternatives))
            scores += weight * scores_by_term[-1]
        for alternatives, weight in query.related_weights.items():
            scores += weight * self._score_term(alternatives)
        return Matches(scores, scores_by_term)

    def _score_term(self, alternatives: Alternatives) -> Scores:
        return reduce(np.maximum, (self._retriever.get_scores([token]) for token in alternatives))


def normalize_scores(scores: Scores) -> Scores:
    """Scale `scores` so that the best is 1."""
    return scores / np.float32(scores.max() or 1)


def find_best_indexes(scores: Scores, count: int) -> list[int]:
    """Return the indexes of the `count` highest positive scores, best first."""
    indexes = np.flatnonzero(scores > 0)
    if len(indexes) > count:
        indexes = np.sort(indexes[np.argpartition(-scores[indexes], count)[:count]])
    return [int(index) for index in indexes[np.argsort(-scores[indexes], kind="stable")]]
