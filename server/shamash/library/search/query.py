"""Builds a weighted query from a question and the questions before it."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field

from shamash.core.language import Language
from shamash.library.search import conversation
from shamash.library.search.message import UNLISTED_KINDS, MessageParser, MessageTerm, TermKind
from shamash.library.text.analyzer import Analyzer, get_concept_token, get_pair_tokens

MAX_QUESTION_LENGTH = 2000
MAX_TERM_COUNT = 30
MAX_CONTEXT_QUESTION_COUNT = 3
MAX_FOLLOW_UP_TERM_COUNT = 4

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
    kind: TermKind
    is_narrative: bool
    concept_names: list[str]
    # Broader concepts that stand in for an everyday word: the codes say "meat" for "chicken".
    substitute_tokens: list[str]


@dataclass
class Query:
    text: str
    terms: dict[Alternatives, QueryTerm] = field(default_factory=dict)
    # Related concepts and pairs of concepts, which only add to the scores.
    extra_weights: dict[str, float] = field(default_factory=dict)
    has_marker: bool = False

    @property
    def has_jewish_term(self) -> bool:
        return any(term.kind == "jewish" for term in self.terms.values())

    @property
    def is_about_judaism(self) -> bool:
        has_ambiguous_term = any(term.kind == "ambiguous" for term in self.terms.values())
        return self.has_jewish_term or has_ambiguous_term or self.has_marker

    @property
    def glossary_share(self) -> float:
        """The share of the terms that the glossary lists, as it does the subjects of the texts."""
        listed_count = sum(term.kind not in UNLISTED_KINDS for term in self.terms.values())
        return listed_count / (len(self.terms) or 1)

    def add_terms(self, terms: list[MessageTerm], weight: float) -> None:
        """Add the most salient of `terms`, up to MAX_TERM_COUNT for the whole query."""
        for term in sorted(terms, key=lambda term: -term.salience):
            if term.kind == "marker":
                self.has_marker = True
            elif term.term.tokens not in self.terms and len(self.terms) < MAX_TERM_COUNT:
                self._add_term(term, weight * term.salience)
        kept_terms = [term.term for term in terms if term.term.tokens in self.terms]
        for token in get_pair_tokens(kept_terms[:MAX_TERM_COUNT], MAX_PAIR_DISTANCE):
            self.extra_weights.setdefault(token, weight * PAIR_WEIGHT)

    def _add_term(self, message_term: MessageTerm, weight: float) -> None:
        term, kind = message_term.term, message_term.kind
        related_tokens = [
            get_concept_token(name) for concept in term.concepts for name in concept.related_names
        ]
        substitute_tokens = related_tokens if kind == "everyday" else []
        concept_names = [concept.name for concept in term.concepts]
        self.terms[term.tokens] = QueryTerm(
            term.text, weight, kind, message_term.is_narrative, concept_names, substitute_tokens
        )
        for token in related_tokens:
            self.extra_weights.setdefault(token, weight * RELATED_WEIGHT)


class QueryBuilder:
    def __init__(self, analyzer: Analyzer, has_token: Callable[[str], bool]) -> None:
        """`has_token` tells whether a token is indexed; other words may be misspellings."""
        self._message_parser = MessageParser(analyzer, has_token)

    def build_query(
        self, question: str, language: Language, previous_questions: Sequence[str]
    ) -> Query:
        """Return the terms of `question`, then of the earlier questions that it continues."""
        query = Query(question, has_marker=conversation.is_practice_question(question))
        messages = [question, *reversed(previous_questions[-MAX_CONTEXT_QUESTION_COUNT:])]
        for position, message in enumerate(messages):
            text = message[:MAX_QUESTION_LENGTH]
            terms = self._message_parser.extract_terms(text, language)
            if is_viewpoint_question(terms):
                query.add_terms(terms, VIEWPOINT_WEIGHT)
                continue
            query.add_terms(terms, CONTEXT_WEIGHT if position else 1)
            is_earlier_pleasantry = position > 0 and not terms
            if not (is_follow_up(text, terms) or is_earlier_pleasantry):
                break
        return query


def is_viewpoint_question(terms: list[MessageTerm]) -> bool:
    tokens = {token for term in terms for token in term.term.tokens}
    return bool(tokens) and tokens <= set(map(get_concept_token, VIEWPOINT_NAMES))


def is_follow_up(message: str, terms: list[MessageTerm]) -> bool:
    """Whether `message` lacks a subject of its own: "And on Yom Tov?", "Why is that?"."""
    subject_kinds = [term.kind for term in terms if term.kind != "marker"]
    if not conversation.is_question(message) or len(subject_kinds) > MAX_FOLLOW_UP_TERM_COUNT:
        return False
    if conversation.opens_as_continuation(message):
        return True
    if {"jewish", "ambiguous"}.intersection(subject_kinds):
        return conversation.has_back_reference(message) and len(subject_kinds) <= 2
    has_marker = len(terms) > len(subject_kinds)
    is_short = subject_kinds in ([], ["everyday"])
    return has_marker or is_short or conversation.has_back_reference(message)
