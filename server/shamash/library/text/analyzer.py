"""Turns text in any of the three languages into index tokens.

A word or phrase of the glossary becomes its concept's token, which all languages share, so a
French question matches a Hebrew passage. Any other word becomes its stem.
"""

from collections import defaultdict
from functools import lru_cache
from pathlib import Path
from typing import NamedTuple

from rapidfuzz import fuzz, process

from shamash.core.language import Language
from shamash.library.text import word_keys
from shamash.library.text.glossary import Concept, load_concepts, load_stop_words
from shamash.library.text.normalization import fold_text, normalize_transliteration, split_words

WORD_CACHE_SIZE = 50_000
EXACT_FORM_PREFIX = "="
MIN_MISSPELLING_LENGTH = 6
MIN_MISSPELLING_SIMILARITY = 85


class Term(NamedTuple):
    """A word or phrase. It has several tokens when it is ambiguous, and none for a stop word."""

    text: str
    tokens: tuple[str, ...]
    concepts: tuple[Concept, ...] = ()


class Phrase(NamedTuple):
    word_keys: list[frozenset[str]]
    term: Term


class Word(NamedTuple):
    keys: frozenset[str]
    term: Term
    candidate_phrases: list[Phrase]
    # The keys of the second word of every candidate phrase.
    next_keys: frozenset[str]


def get_concept_token(concept_name: str) -> str:
    return f"#{concept_name}"


def get_pair_tokens(terms: list[Term], max_distance: int) -> list[str]:
    """Return a token for each two concepts that stand close together, in either order."""
    tokens = [term.tokens[0] if term.concepts else None for term in terms if term.tokens]
    return [
        min(first, second) + max(first, second)
        for distance in range(1, max_distance + 1)
        for first, second in zip(tokens, tokens[distance:], strict=False)
        if first and second and first != second
    ]


def create_concept_term(text: str, concepts: list[Concept]) -> Term:
    unique_concepts = tuple(dict.fromkeys(concepts))
    names = [concept.name for concept in unique_concepts if concept.kind != "markers"]
    return Term(text, tuple(map(get_concept_token, names)), unique_concepts)


def find_similar_word(word: str, candidates: list[str]) -> str | None:
    match = process.extractOne(
        word, candidates, scorer=fuzz.ratio, score_cutoff=MIN_MISSPELLING_SIMILARITY
    )
    return match[0] if match else None


class Analyzer:
    def __init__(self, glossary_directory: Path) -> None:
        self._stop_word_keys = {
            word_keys.get_exact_key(fold_text(word), language)
            for language in Language
            for word in load_stop_words(glossary_directory, language)
        }
        self._concepts_by_key: dict[str, list[Concept]] = defaultdict(list)
        self._phrases_by_first_key: dict[str, list[Phrase]] = defaultdict(list)
        # By language and first letter, so that "coworker" is no misspelling of "worker".
        self._everyday_words: dict[tuple[Language, str], list[str]] = defaultdict(list)
        for concept in load_concepts(glossary_directory):
            for language, forms in concept.forms.items():
                for form in forms:
                    self._add_form(form, language, concept)
        self._transliteration_keys = [key for key in self._concepts_by_key if key.startswith("~")]
        self._get_word = lru_cache(WORD_CACHE_SIZE)(self._analyze_word)

    def extract_terms(self, text: str, language: Language) -> list[Term]:
        """Return the terms of `text` without its stop words. The longest phrase wins."""
        words = [self._get_word(word, language) for word in split_words(text, language)]
        terms = []
        index = 0
        while index < len(words):
            term, word_count = match_term(words, index)
            if term.tokens or term.concepts:
                terms.append(term)
            index += word_count
        return terms

    def extract_tokens(self, text: str, language: Language) -> list[str]:
        terms = self.extract_terms(text, language)
        return [token for term in terms for token in term.tokens] + get_pair_tokens(terms, 1)

    def detect_latin_language(self, text: str, user_language: Language) -> Language:
        """Return the language of the Latin-script words in `text`; `user_language` breaks ties."""
        candidates = sorted([Language.EN, Language.FR], key=lambda code: code != user_language)
        return max(
            candidates,
            key=lambda language: sum(
                word_keys.get_exact_key(word, language) in self._stop_word_keys
                for word in split_words(text, language)
            ),
        )

    def correct_spelling(self, term: Term, language: Language) -> Term:
        """Return the glossary term that the unknown word `term` resembles, or `term` itself."""
        if len(term.text) < MIN_MISSPELLING_LENGTH:
            return term
        transliteration_key = f"~{normalize_transliteration(term.text)}"
        if key := find_similar_word(transliteration_key, self._transliteration_keys):
            return create_concept_term(term.text, self._concepts_by_key[key])
        if word := find_similar_word(term.text, self._everyday_words[language, term.text[0]]):
            return self._get_word(word, language).term
        return term

    def _add_form(self, form: str, language: Language, concept: Concept) -> None:
        words = split_words(form, language)
        if len(words) > 1:
            keys = [word_keys.get_phrase_form_keys(word, language) for word in words]
            for key in keys[0]:
                self._phrases_by_first_key[key].append(
                    Phrase(keys, create_concept_term(form, [concept]))
                )
        elif form.startswith(EXACT_FORM_PREFIX) or concept.kind == "markers":
            self._concepts_by_key[word_keys.get_exact_key(words[0], language)].append(concept)
        else:
            is_transliterated = concept.kind == "jewish" and language == Language.EN
            for key in word_keys.get_form_keys(words[0], language, is_transliterated):
                self._concepts_by_key[key].append(concept)
            if concept.kind == "everyday" and len(words[0]) >= MIN_MISSPELLING_LENGTH:
                self._everyday_words[language, words[0][0]].append(words[0])

    def _analyze_word(self, word: str, language: Language) -> Word:
        keys = word_keys.get_phrase_keys(word, language)
        phrases = [
            phrase for key in sorted(keys) for phrase in self._phrases_by_first_key.get(key, [])
        ]
        phrases.sort(key=lambda phrase: -len(phrase.word_keys))
        next_keys = frozenset(key for phrase in phrases for key in phrase.word_keys[1])
        return Word(keys, self._create_word_term(word, language), phrases, next_keys)

    def _create_word_term(self, word: str, language: Language) -> Term:
        for key in word_keys.get_lookup_keys(word, language):
            if key in self._stop_word_keys:
                return Term(word, ())
            if concepts := self._concepts_by_key.get(key):
                return create_concept_term(word, concepts)
        if len(word) == 1 or word.isdigit():
            return Term(word, ())
        return Term(word, tuple(word_keys.get_stems(word, language)))


def match_term(words: list[Word], index: int) -> tuple[Term, int]:
    """Return the term that starts at `words[index]` and its number of words."""
    if index + 1 == len(words) or words[index].next_keys.isdisjoint(words[index + 1].keys):
        return words[index].term, 1
    for phrase_keys, term in words[index].candidate_phrases:
        end = index + len(phrase_keys)
        if end <= len(words) and all(
            keys & word.keys for keys, word in zip(phrase_keys, words[index:end], strict=True)
        ):
            return term, len(phrase_keys)
    return words[index].term, 1
