"""Extracts the terms of one chat message and estimates how much each says of its subject."""

import re
from collections.abc import Callable
from typing import Literal, NamedTuple

from shamash.core.language import Language
from shamash.library.text.analyzer import Analyzer, Term
from shamash.library.text.homonyms import is_homonym

# An "ambiguous" word may be a Jewish term: a homonym, or what looks like a misspelling.
# "unlisted" words are in the texts but not in the glossary; "unknown" words are in neither.
TermKind = Literal["jewish", "ambiguous", "everyday", "unlisted", "unknown", "marker"]
UNLISTED_KINDS: tuple[TermKind, ...] = ("unlisted", "unknown")

ADDRESS = re.compile(r"(?<!\S)\S*(@|://)\S*")
SENTENCE = re.compile(r"[^.!?\n]+[.!?]*")
JEWISH_TERM_SALIENCE = 1.2
# A message with more terms than this also tells a story, whose words mostly are not its subject.
MAX_CONCISE_TERM_COUNT = 7
NARRATIVE_FACTOR = 0.55
UNLISTED_FACTOR = 0.5


class MessageTerm(NamedTuple):
    term: Term
    kind: TermKind
    salience: float
    # The message asks a question, and this term is in another sentence.
    is_narrative: bool


class MessageParser:
    def __init__(self, analyzer: Analyzer, has_token: Callable[[str], bool]) -> None:
        self._analyzer = analyzer
        self._has_token = has_token

    def extract_terms(self, message: str, language: Language) -> list[MessageTerm]:
        text = ADDRESS.sub(" ", message)
        latin_language = self._analyzer.detect_latin_language(text, language)
        sentence_terms = [
            (sentence, term)
            for sentence in SENTENCE.findall(text)
            for term in self._analyzer.extract_terms(sentence, latin_language)
        ]
        is_concise = sum(bool(term.tokens) for _, term in sentence_terms) <= MAX_CONCISE_TERM_COUNT
        message_terms = []
        for sentence, written_term in sentence_terms:
            term, kind = self._classify_term(written_term, latin_language)
            is_narrative = "?" in text and "?" not in sentence
            salience = get_salience(kind, is_concise, is_narrative)
            message_terms.append(MessageTerm(term, kind, salience, is_narrative))
        return message_terms

    def _classify_term(self, term: Term, language: Language) -> tuple[Term, TermKind]:
        """Return `term`, or the glossary term that it misspells, with its kind."""
        if not term.tokens:
            return term, "marker"
        if is_jewish(term):
            return term, "ambiguous" if is_homonym(term.text, language) else "jewish"
        if term.concepts:
            return term, "everyday"
        if any(map(self._has_token, term.tokens)):
            return term, "unlisted"
        corrected_term = self._analyzer.correct_spelling(term, language)
        if is_jewish(corrected_term):
            return corrected_term, "ambiguous"
        return (corrected_term, "everyday") if corrected_term.concepts else (term, "unknown")


def is_jewish(term: Term) -> bool:
    return any(concept.kind == "jewish" for concept in term.concepts)


def get_salience(kind: TermKind, is_concise: bool, is_narrative: bool) -> float:
    if kind == "jewish":
        return JEWISH_TERM_SALIENCE
    if is_concise:
        return 1
    sentence_factor = NARRATIVE_FACTOR if is_narrative else 1
    return sentence_factor * (UNLISTED_FACTOR if kind in UNLISTED_KINDS else 1)
