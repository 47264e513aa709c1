"""Builds a weighted query from a question and the questions before it."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field

from shamash.core.language import Language
from shamash.library.search import conversation
from shamash.library.text.analyzer import Analyzer, Term, get_concept_token
from shamash.library.text.glossary import ConceptKind

MAX_QUESTION_LENGTH = 2000
MAX_TERM_COUNT = 30
MAX_CONTEXT_QUESTION_COUNT = 3
MAX_FOLLOW_UP_TERM_COUNT = 4

JEWISH_TERM_WEIGHT = 1.3
RELATED_TERM_WEIGHT = 0.4
CONTEXT_WEIGHT = 0.7

# The readings of one word. A document is scored on the one that it matches best.
Alternatives = tuple[str, ...]


@dataclass
class Query:
    weights: dict[Alternatives, float] = field(default_factory=dict)
    # What the terms imply ("chicken" implies "meat"). These add to scores but not to coverage.
    related_weights: dict[Alternatives, float] = field(default_factory=dict)
    concept_kinds: set[ConceptKind] = field(default_factory=set)

    @property
    def is_about_judaism(self) -> bool:
        return bool(self.concept_kinds & {"jewish", "markers"})

    def add_terms(self, terms: list[Term], weight: float) -> None:
        for term in terms:
            self.concept_kinds.update(concept.kind for concept in term.concepts)
            if not term.tokens or len(self.weights) == MAX_TERM_COUNT:
                continue
            term_weight = weight * (JEWISH_TERM_WEIGHT if is_jewish_term(term) else 1)
            self.weights.setdefault(term.tokens, term_weight)
            self.related_weights.pop(term.tokens, None)
            for name in (name for concept in term.concepts for name in concept.related_names):
                if (tokens := (get_concept_token(name),)) not in self.weights:
                    self.related_weights.setdefault(tokens, term_weight * RELATED_TERM_WEIGHT)


def is_jewish_term(term: Term) -> bool:
    return any(concept.kind == "jewish" for concept in term.concepts)


class QueryBuilder:
    def __init__(self, analyzer: Analyzer, has_token: Callable[[str], bool]) -> None:
        """`has_token` tells whether a token is indexed; other words may be misspellings."""
        self._analyzer = analyzer
        self._has_token = has_token

    def build_query(
        self, question: str, language: Language, previous_questions: Sequence[str]
    ) -> Query:
        """Return the terms of `question`, then of the earlier questions that it continues."""
        query = Query()
        weight = 1.0
        for message in [question, *reversed(previous_questions[-MAX_CONTEXT_QUESTION_COUNT:])]:
            text = message[:MAX_QUESTION_LENGTH]
            terms = self._extract_terms(text, language)
            query.add_terms(terms, weight)
            is_earlier_pleasantry = not terms and weight < 1
            if not (is_follow_up(text, terms) or is_earlier_pleasantry):
                break
            weight = CONTEXT_WEIGHT
        return query

    def _extract_terms(self, text: str, language: Language) -> list[Term]:
        latin_language = self._analyzer.detect_latin_language(text, language)
        return [
            term
            if term.concepts or any(map(self._has_token, term.tokens))
            else self._analyzer.correct_spelling(term)
            for term in self._analyzer.extract_terms(text, latin_language)
        ]


def is_follow_up(message: str, terms: list[Term]) -> bool:
    """Whether `message` lacks a subject of its own: "And on Yom Tov?", "Why is that?"."""
    subject_terms = [term for term in terms if term.tokens]
    if not conversation.is_question(message) or len(subject_terms) > MAX_FOLLOW_UP_TERM_COUNT:
        return False
    if conversation.opens_as_continuation(message):
        return True
    if any(map(is_jewish_term, subject_terms)):
        return conversation.has_back_reference(message) and len(subject_terms) <= 2
    has_marker = len(terms) > len(subject_terms)
    is_short = len(subject_terms) <= 1 and all(term.concepts for term in subject_terms)
    return has_marker or is_short or conversation.has_back_reference(message)
