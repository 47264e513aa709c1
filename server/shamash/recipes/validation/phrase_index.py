from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from shamash.recipes.validation.words import Word, list_forms

ValueT = TypeVar("ValueT")

Phrase = tuple[str, ...]


@dataclass(frozen=True, slots=True)
class PhraseMatch(Generic[ValueT]):
    value: ValueT
    phrase: Phrase
    hebrew_prefix: str


@dataclass(slots=True)
class PhraseIndex(Generic[ValueT]):
    """A trie of normalized words that also matches their inflected forms."""

    value: ValueT | None = None
    children: dict[str, "PhraseIndex[ValueT]"] = field(default_factory=dict)

    def add_phrase(self, phrase: Phrase, value: ValueT) -> None:
        node = self
        for word in phrase:
            node = node.children.setdefault(word, PhraseIndex())
        node.value = value

    def match_longest(self, words: Sequence[Word], start: int) -> PhraseMatch[ValueT] | None:
        """Return the longest phrase at `words[start]`. A tie goes to the most literal reading."""
        matches = [
            PhraseMatch(value, (form, *phrase), prefix)
            for prefix, form in list_forms(words[start].normalized)
            if form in self.children
            for phrase, value in self.children[form].list_continuations(words, start + 1)
        ]
        return max(matches, key=lambda match: len(match.phrase), default=None)

    def list_continuations(self, words: Sequence[Word], start: int) -> list[tuple[Phrase, ValueT]]:
        continuations: list[tuple[Phrase, ValueT]] = []
        if self.value is not None:
            continuations.append(((), self.value))
        if start < len(words):
            continuations += [
                ((form, *phrase), value)
                for prefix, form in list_forms(words[start].normalized)
                # Inside a phrase, any prefix but the article starts another food: חלב וקוקוס.
                if form in self.children and prefix in ("", "ה")
                for phrase, value in self.children[form].list_continuations(words, start + 1)
            ]
        return continuations
