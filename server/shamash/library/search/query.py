"""Builds a weighted query from a question and the questions before it."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field

from shamash.core.language import Language
from shamash.library.search import conversation
from shamash.library.text.analyzer import Analyzer, Term, get_concept_token, get_pair_tokens

MAX_QUESTION_LENGTH = 2000
MAX_TERM_COUNT = 30
MAX_CONTEXT_QUESTION_COUNT = 3
MAX_FOLLOW_UP_TERM_COUNT = 4

JEWISH_TERM_WEIGHT = 1.2
RELATED_WEIGHT = 0.4
PAIR_WEIGHT = 0.35
MAX_PAIR_DISTANCE = 2
CONTEXT_WEIGHT = 0.7
VIEWPOINT_WEIGHT = 0.3

# "What do Reform Jews think?" asks about the subject of the previous question.
VIEWPOINT_NAMES = {
    "orthodox",
    "conservative",
    "reform",
    "reconstructionist",
    "ashkenazi",
    "sephardi",
}

# The readings of one word. A document is scored on the one that it matches best.
Alternatives = tuple[str, ...]


@dataclass(frozen=True)
class QueryTerm:
    text: str
    weight: float
    # Broader concepts that stand in for an everyday word: the codes say "meat" for "chicken".
    substitute_tokens: list[str]


@dataclass
class Query:
    text: str
    terms: dict[Alternatives, QueryTerm] = field(default_factory=dict)
    # Related concepts and pairs of concepts, which only add to the scores.
    extra_weights: dict[str, float] = field(default_factory=dict)
    has_jewish_term: bool = False
    has_marker: bool = False

    @property
    def is_about_judaism(self) -> bool:
        return self.has_jewish_term or self.has_marker

    def add_terms(self, terms: list[Term], weight: float) -> None:
        for term in terms:
            if not term.tokens:
                self.has_marker = True
            elif term.tokens not in self.terms and len(self.terms) < MAX_TERM_COUNT:
                self._add_term(term, weight)
        for token in get_pair_tokens(terms[:MAX_TERM_COUNT], MAX_PAIR_DISTANCE):
            self.extra_weights.setdefault(token, weight * PAIR_WEIGHT)

    def _add_term(self, term: Term, weight: float) -> None:
        related_tokens = [
            get_concept_token(name) for concept in term.concepts for name in concept.related_names
        ]
        if is_jewish_term(term):
            self.has_jewish_term = True
            self.terms[term.tokens] = QueryTerm(term.text, weight * JEWISH_TERM_WEIGHT, [])
        else:
            self.terms[term.tokens] = QueryTerm(term.text, weight, related_tokens)
        for token in related_tokens:
            self.extra_weights.setdefault(token, self.terms[term.tokens].weight * RELATED_WEIGHT)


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
        query = Query(question, has_marker=conversation.is_practice_question(question))
        messages = [question, *reversed(previous_questions[-MAX_CONTEXT_QUESTION_COUNT:])]
        for position, message in enumerate(messages):
            text = message[:MAX_QUESTION_LENGTH]
            terms = self._extract_terms(text, language)
            if is_viewpoint_question(terms):
                query.add_terms(terms, VIEWPOINT_WEIGHT)
                continue
            query.add_terms(terms, CONTEXT_WEIGHT if position else 1)
            is_earlier_pleasantry = position > 0 and not terms
            if not (is_follow_up(text, terms) or is_earlier_pleasantry):
                break
        return query

    def _extract_terms(self, text: str, language: Language) -> list[Term]:
        latin_language = self._analyzer.detect_latin_language(text, language)
        return [
            term
            if term.concepts or any(map(self._has_token, term.tokens))
            else self._analyzer.correct_spelling(term)
            for term in self._analyzer.extract_terms(text, latin_language)
        ]


def is_viewpoint_question(terms: list[Term]) -> bool:
    tokens = {token for term in terms for token in term.tokens}
    return bool(tokens) and tokens <= set(map(get_concept_token, VIEWPOINT_NAMES))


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
