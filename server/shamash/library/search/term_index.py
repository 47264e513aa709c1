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

SUBSTITUTE_COVERAGE = 0.6
MAX_REQUIRED_TERM_COUNT = 6


@dataclass(frozen=True)
class Matches:
    query: Query
    scores: Scores
    scores_by_term: dict[Alternatives, Scores]
    scores_by_extra_token: dict[str, Scores]

    def get_coverages(self, document_indexes: list[int]) -> list[float]:
        """Return the share of the query's terms that each document has; rare terms count more.

        No document has all the words of a long message, so MAX_REQUIRED_TERM_COUNT terms of
        average weight count as all of it.
        """
        covered_weights = np.zeros(len(document_indexes))
        weights = []
        has_jewish_term = self.query.has_jewish_term
        for alternatives, term in self.query.terms.items():
            # Beside a Jewish term, an unknown word is a name or a detail, not another subject.
            if term.kind == "unknown" and has_jewish_term:
                continue
            scores = self.scores_by_term[alternatives]
            idf = math.log(1 + len(scores) / (1 + np.count_nonzero(scores > 0)))
            shares = (scores[document_indexes] > 0).astype(float)
            for token in self.scores_by_extra_token.keys() & term.substitute_tokens:
                has_substitute = self.scores_by_extra_token[token][document_indexes] > 0
                shares = np.maximum(shares, has_substitute * SUBSTITUTE_COVERAGE)
            weights.append(term.weight * math.sqrt(idf))
            covered_weights += weights[-1] * shares
        required_weight = sum(weights) / max(1, len(weights) / MAX_REQUIRED_TERM_COUNT)
        return list(map(float, np.minimum(1, covered_weights / (required_weight or 1))))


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
        scores_by_term = {
            alternatives: self._score_term(alternatives) for alternatives in query.terms
        }
        scores_by_extra_token = {
            token: self.score_tokens([token])
            for token in query.extra_weights
            if self.has_token(token) and (token,) not in query.terms
        }
        scores = self.score_tokens([])
        for alternatives, term_scores in scores_by_term.items():
            scores += query.terms[alternatives].weight * term_scores
        for token, token_scores in scores_by_extra_token.items():
            scores += query.extra_weights[token] * token_scores
        return Matches(query, scores, scores_by_term, scores_by_extra_token)

    def score_tokens(self, tokens: list[str]) -> Scores:
        scores: Scores = self._retriever.get_scores_from_ids(self._retriever.get_tokens_ids(tokens))
        return scores

    def _score_term(self, alternatives: Alternatives) -> Scores:
        return reduce(np.maximum, (self.score_tokens([token]) for token in alternatives))


def normalize_scores(scores: Scores) -> Scores:
    """Scale `scores` so that the best is 1."""
    return scores / np.float32(scores.max() or 1)


def find_best_indexes(scores: Scores, count: int) -> list[int]:
    """Return the indexes of the `count` highest positive scores, best first."""
    indexes = np.flatnonzero(scores > 0)
    if len(indexes) > count:
        indexes = np.sort(indexes[np.argpartition(-scores[indexes], count)[:count]])
    return [int(index) for index in indexes[np.argsort(-scores[indexes], kind="stable")]]
