"""Turns text in any of the three languages into index tokens.

A word or phrase of the glossary becomes its concept's token, which all languages share, so a
French question matches a Hebrew passage. Any other word becomes its stem.
"""

import threading
from collections import defaultdict
from functools import lru_cache
from pathlib import Path
from typing import NamedTuple

import Stemmer
from rapidfuzz import fuzz, process

from shamash.core.language import Language
from shamash.library.text.glossary import Concept, load_concepts, load_stop_words
from shamash.library.text.normalization import (
    fold_text,
    is_hebrew,
    normalize_transliteration,
    split_words,
    stem_hebrew,
    strip_hebrew_prefixes,
)

WORD_CACHE_SIZE = 100_000
MIN_TRANSLITERATION_LENGTH = 4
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


def get_concept_token(concept_name: str) -> str:
    return f"#{concept_name}"


def create_concept_term(text: str, concepts: list[Concept]) -> Term:
    unique_concepts = tuple(dict.fromkeys(concepts))
    names = [concept.name for concept in unique_concepts if concept.kind != "markers"]
    return Term(text, tuple(map(get_concept_token, names)), unique_concepts)


class Analyzer:
    def __init__(self, glossary_directory: Path) -> None:
        self._stemmers = {"en": Stemmer.Stemmer("english"), "fr": Stemmer.Stemmer("french")}
        # A PyStemmer instance must not be called from two threads at once.
        self._stemmer_lock = threading.Lock()
        self._stop_words = {
            language: {fold_text(word) for word in load_stop_words(glossary_directory, language)}
            for language in Language
        }
        self._concepts_by_key: dict[str, list[Concept]] = defaultdict(list)
        self._phrases_by_first_key: dict[str, list[Phrase]] = defaultdict(list)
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
        return [token for term in self.extract_terms(text, language) for token in term.tokens]

    def detect_latin_language(self, text: str, user_language: Language) -> Language:
        """Return the language of the Latin-script words in `text`; `user_language` breaks ties."""
        candidates = sorted([Language.EN, Language.FR], key=lambda code: code != user_language)
        return max(
            candidates,
            key=lambda language: sum(
                word in self._stop_words[language] for word in split_words(text, language)
            ),
        )

    def correct_spelling(self, term: Term) -> Term:
        """Return the Jewish term that the unknown word `term` resembles, or `term` itself."""
        if len(term.text) < MIN_MISSPELLING_LENGTH:
            return term
        match = process.extractOne(
            f"~{normalize_transliteration(term.text)}",
            self._transliteration_keys,
            scorer=fuzz.ratio,
            score_cutoff=MIN_MISSPELLING_SIMILARITY,
        )
        return create_concept_term(term.text, self._concepts_by_key[match[0]]) if match else term

    def _add_form(self, form: str, language: Language, concept: Concept) -> None:
        word_keys = [
            self._get_keys(word, language, is_transliterated=concept.kind == "jewish")
            for word in split_words(form, language)
        ]
        if len(word_keys) == 1:
            # A marker is matched in its exact spelling: "permit" is not "permitted".
            for key in word_keys[0][:1] if concept.kind == "markers" else word_keys[0]:
                self._concepts_by_key[key].append(concept)
            return
        phrase = Phrase(list(map(frozenset, word_keys)), create_concept_term(form, [concept]))
        for key in word_keys[0]:
            self._phrases_by_first_key[key].append(phrase)

    def _get_keys(self, word: str, language: Language, is_transliterated: bool) -> list[str]:
        """Return the lookup keys of `word`, from the most to the least exact."""
        if is_hebrew(word):
            return [f"={word}", stem_hebrew(word)]
        keys = [f"={language}:{word}", self._stem_latin(word, language)]
        transliteration = normalize_transliteration(word)
        if is_transliterated and len(word) >= MIN_TRANSLITERATION_LENGTH:
            keys.append(f"~{transliteration}")
        return keys

    def _stem_latin(self, word: str, language: Language) -> str:
        with self._stemmer_lock:
            if language != Language.FR:
                return f"en:{self._stemmers['en'].stemWord(word)}"
            stem = self._stemmers["fr"].stemWord(word)
        # Without their accents, French participles keep an "e" that the stemmer would remove.
        return f"fr:{stem.removesuffix('e') if len(stem) > 4 else stem}"

    def _analyze_word(self, word: str, language: Language) -> Word:
        if is_hebrew(word):
            readings = strip_hebrew_prefixes(word)
            long_readings = [word, *(reading for reading in readings[1:] if len(reading) > 2)]
            stems = list(dict.fromkeys(map(stem_hebrew, long_readings)))
            # A two-letter reading is the least likely: שלחן is a table, not של and חן.
            keys = [*(f"={reading}" for reading in long_readings), *stems, f"={readings[-1]}"]
            is_stop_word = word in self._stop_words[Language.HE] or (
                f"={word}" not in self._concepts_by_key
                and word[0] in "וש"
                and word[1:] in self._stop_words[Language.HE]
            )
        else:
            keys = self._get_keys(word, language, is_transliterated=True)
            stems = [keys[1]]
            is_stop_word = word in self._stop_words[language]

        concepts = next(filter(None, map(self._concepts_by_key.get, keys)), None)
        if is_stop_word or len(word) == 1:
            term = Term(word, ())
        elif concepts:
            term = create_concept_term(word, concepts)
        else:
            term = Term(word, tuple(stems))
        phrases = [phrase for key in keys for phrase in self._phrases_by_first_key.get(key, [])]
        phrases.sort(key=lambda phrase: -len(phrase.word_keys))
        return Word(frozenset(keys), term, phrases)


def match_term(words: list[Word], index: int) -> tuple[Term, int]:
    """Return the term that starts at `words[index]` and its number of words."""
    for word_keys, term in words[index].candidate_phrases:
        end = index + len(word_keys)
        if end <= len(words) and all(
            keys & word.keys for keys, word in zip(word_keys, words[index:end], strict=True)
        ):
            return term, len(word_keys)
    return words[index].term, 1
