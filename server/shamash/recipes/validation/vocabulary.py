"""Loads the vocabulary in content/recipes. docs/recipes.md describes the file format."""

import itertools
import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from pathlib import Path

from shamash.core.paths import CONTENT_DIRECTORY
from shamash.recipes.validation.phrase_index import Phrase, PhraseIndex
from shamash.recipes.validation.words import split_words

VOCABULARY_DIRECTORY = CONTENT_DIRECTORY / "recipes"
ALTERNATIVES = re.compile(r"(\{.*?\})")
SOURCE = re.compile(r"<(.*?)>")
NO_TAGS = "none"


class Role(StrEnum):
    FOOD = "food"
    QUALIFIER = "qualifier"
    NEGATION = "negation"
    NEGATION_SUFFIX = "negation_suffix"
    COMPARISON = "comparison"
    DISJUNCTION = "disjunction"
    ARTICLE = "article"
    BOUNDARY = "boundary"


class Scope(StrEnum):
    """Where a word that has other meanings is a food. The value is its marker in the files."""

    ANYWHERE = ""
    INGREDIENT_NAME = "~"
    # Before any other word of an ingredient's name, except measures.
    INGREDIENT_START = "^"


@dataclass(frozen=True, slots=True)
class Term:
    role: Role
    # The tags that a food has, or that a qualifier removes.
    tags: frozenset[str] = frozenset()
    scope: Scope = Scope.ANYWHERE
    # The term replaces the food that it is named after, as almond milk does.
    is_substitute: bool = False


@dataclass(frozen=True)
class Vocabulary:
    terms: PhraseIndex[Term]
    # The names of the groups that a user can avoid, and the tags of their members.
    groups: PhraseIndex[frozenset[str]]
    # Normalized units, containers and sizes.
    measures: frozenset[str]
    # Normalized words that are ignored in an ingredient to avoid.
    avoid_fillers: frozenset[str]
    # Normalized words that narrow an ingredient to avoid, such as colours.
    varieties: frozenset[str]
    # The tags of the foods that each generic name may stand for.
    generic_tags: dict[Phrase, frozenset[str]]
    # Foods that name a kind of dish at the start of a title.
    dish_names: frozenset[Phrase]


def parse_phrase(text: str) -> Phrase:
    return tuple(word.normalized for word in split_words(text))


def expand_alternatives(pattern: str) -> Iterator[str]:
    """Yield "a c" and "b c" for "{a|b} c"."""
    choices = [part.strip("{}").split("|") for part in ALTERNATIVES.split(pattern)]
    return ("".join(parts).strip() for parts in itertools.product(*choices))


def read_entries(path: Path) -> Iterator[tuple[frozenset[str], str]]:
    """Yield each phrase in `path` with the labels in the header of its section."""
    labels: frozenset[str] = frozenset()
    for line in path.read_text(encoding="utf-8").splitlines():
        if line.startswith("["):
            labels = frozenset(line.strip("[]").split()) - {NO_TAGS}
        elif line and not line.startswith("#"):
            for pattern in line.split(","):
                yield from ((labels, text) for text in expand_alternatives(pattern))


def read_foods() -> dict[Phrase, Term]:
    paths = sorted((VOCABULARY_DIRECTORY / "foods").glob("*.txt"))
    entries = [(tags, text) for path in paths for tags, text in read_entries(path)]
    tags_by_phrase: dict[Phrase, frozenset[str]] = {}
    for tags, text in entries:
        phrase = parse_phrase(text)
        tags_by_phrase[phrase] = tags_by_phrase.get(phrase, frozenset()) | tags

    foods = {}
    for _, text in entries:
        phrase = parse_phrase(text)
        source = SOURCE.search(text)
        source_tags = tags_by_phrase.get(parse_phrase(source[1]), ()) if source else ()
        foods[phrase] = Term(
            Role.FOOD,
            tags_by_phrase[phrase].union(source_tags),
            scope=Scope(text[0]) if text[0] in "~^" else Scope.ANYWHERE,
            is_substitute=source is not None,
        )
    return foods


def read_phrases(file_name: str) -> dict[Phrase, frozenset[str]]:
    """Return the labels of each phrase in `file_name`."""
    entries = read_entries(VOCABULARY_DIRECTORY / file_name)
    return {parse_phrase(text): labels for labels, text in entries}


def read_words(file_name: str) -> frozenset[str]:
    return frozenset(word for phrase in read_phrases(file_name) for word in phrase)


@cache
def load_vocabulary() -> Vocabulary:
    vocabulary = Vocabulary(
        terms=PhraseIndex(),
        groups=PhraseIndex(),
        measures=read_words("measures.txt"),
        avoid_fillers=read_words("avoid-fillers.txt"),
        varieties=read_words("varieties.txt"),
        generic_tags=read_phrases("generic-names.txt"),
        dish_names=frozenset(read_phrases("dish-names.txt")),
    )
    for phrase, term in read_foods().items():
        vocabulary.terms.add_phrase(phrase, term)
    for phrase, tags in read_phrases("qualifiers.txt").items():
        vocabulary.terms.add_phrase(phrase, Term(Role.QUALIFIER, tags))
    for phrase, (role,) in read_phrases("function-words.txt").items():
        vocabulary.terms.add_phrase(phrase, Term(Role(role)))
    for phrase, tags in read_phrases("groups.txt").items():
        vocabulary.groups.add_phrase(phrase, tags)
    return vocabulary
