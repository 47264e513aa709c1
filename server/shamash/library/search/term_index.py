"""A BM25 index that scores weighted queries."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple, Self

import bm25s
import numpy as np
from numpy.typing import NDArray

from shamash.library.search.query import Alternatives, Query

Scores = NDArray[np.float32]

SUBSTITUTE_COVERAGE = 0.6
MAX_REQUIRED_TERM_COUNT = 6


class Postings(NamedTuple):
    """The documents that contain a token, in ascending order, and their scores for it."""

    document_indexes: NDArray[np.integer]
    scores: Scores

    def match_documents(self, document_indexes: list[int]) -> NDArray[np.bool_]:
        """Return whether each of `document_indexes` contains the token."""
        indexes = np.array(document_indexes, dtype=self.document_indexes.dtype)
        search = self.document_indexes.searchsorted
        return search(indexes, "right") > search(indexes, "left")


@dataclass(frozen=True)
class Matches:
    query: Query
    scores: Scores
    postings_by_term: dict[Alternatives, Postings]
    postings_by_extra_token: dict[str, Postings]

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
            postings = self.postings_by_term[alternatives]
            idf = math.log(1 + len(self.scores) / (1 + len(postings.scores)))
            shares = postings.match_documents(document_indexes).astype(float)
            for token in self.postings_by_extra_token.keys() & term.substitute_tokens:
                substitute_postings = self.postings_by_extra_token[token]
                has_substitute = substitute_postings.match_documents(document_indexes)
                shares = np.maximum(shares, has_substitute * SUBSTITUTE_COVERAGE)
            weights.append(term.weight * math.sqrt(idf))
            covered_weights += weights[-1] * shares
        required_weight = sum(weights) / max(1, len(weights) / MAX_REQUIRED_TERM_COUNT)
        return list(map(float, np.minimum(1, covered_weights / (required_weight or 1))))


class TermIndex:
    def __init__(self, retriever: bm25s.BM25) -> None:
        self._retriever = retriever
        # bm25s scores all documents for each token, though few contain it, so its sparse matrix
        # (CSC, one column per token) is read directly. A view is faster to slice than a memmap.
        matrix = retriever.scores
        self._column_offsets = np.asarray(matrix["indptr"])
        self._postings = Postings(np.asarray(matrix["indices"]), np.asarray(matrix["data"]))
        self._document_count: int = matrix["num_docs"]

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
        postings_by_term = {
            alternatives: self.find_postings(alternatives) for alternatives in query.terms
        }
        postings_by_extra_token = {
            token: self._get_token_postings(token)
            for token in query.extra_weights
            if self.has_token(token) and (token,) not in query.terms
        }
        scores = np.zeros(self._document_count, dtype=np.float32)
        for alternatives, (indexes, term_scores) in postings_by_term.items():
            np.add.at(scores, indexes, query.terms[alternatives].weight * term_scores)
        for token, (indexes, token_scores) in postings_by_extra_token.items():
            np.add.at(scores, indexes, query.extra_weights[token] * token_scores)
        return Matches(query, scores, postings_by_term, postings_by_extra_token)

    def find_postings(self, tokens: Sequence[str]) -> Postings:
        """Return the documents that contain any of `tokens`, each with its best score."""
        postings = [self._get_token_postings(token) for token in tokens if self.has_token(token)]
        if len(postings) == 1:
            return postings[0]
        best_scores = np.zeros(self._document_count, dtype=np.float32)
        for indexes, scores in postings:
            np.maximum.at(best_scores, indexes, scores)
        indexes = np.flatnonzero(best_scores > 0)
        return Postings(indexes, best_scores[indexes])

    def _get_token_postings(self, token: str) -> Postings:
        column = self._retriever.vocab_dict[token]
        rows = slice(self._column_offsets[column], self._column_offsets[column + 1])
        return Postings(self._postings.document_indexes[rows], self._postings.scores[rows])


def normalize_scores(scores: Scores) -> Scores:
    """Scale `scores` so that the best is 1."""
    return scores / np.float32(scores.max() or 1)


def find_best_indexes(scores: Scores, count: int) -> list[int]:
    """Return the indexes of the `count` highest positive scores, best first."""
    min_score = np.partition(scores, -count)[-count] if len(scores) > count else 0
    indexes = np.flatnonzero((scores >= min_score) & (scores > 0))
    best_indexes: list[int] = indexes[np.argsort(-scores[indexes], kind="stable")][:count].tolist()
    return best_indexes
