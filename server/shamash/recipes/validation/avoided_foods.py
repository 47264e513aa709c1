"""Matches the foods that a user avoids: a group by its tags, any other food by its name."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from shamash.recipes.validation.mentions import Mention, match_terms
from shamash.recipes.validation.vocabulary import Role, load_vocabulary
from shamash.recipes.validation.words import Word, list_forms, split_words

LIST_SEPARATOR = re.compile(r"[,;/&+\n]|\s(?:and|or|et|ou|ni|או)\s|\sו(?=[א-ת]{2})", re.IGNORECASE)


def list_stems(word: Word) -> set[str]:
    """Return the singular and plural forms of a word that the user entered."""
    return {form for prefix, form in list_forms(word.normalized) if not prefix}


@dataclass(frozen=True)
class AvoidedFood:
    # The tags of the members, if the name is a group such as "nuts".
    group_tags: frozenset[str]
    # The food's own tags. They tell butter from peanut butter.
    food_tags: frozenset[str]
    stems_by_position: Sequence[set[str]]

    def find_in(self, mentions: Sequence[Mention]) -> str | None:
        """Return the text of the first occurrence in `mentions`."""
        for mention in mentions:
            if mention.term.tags & self.group_tags:
                return mention.text

        words = [(word, mention) for mention in mentions for word in mention.words]
        word_count = len(self.stems_by_position)
        for start in range(len(words) - word_count + 1):
            window = words[start : start + word_count]
            if self.is_named_by([word for word, _ in window]):
                tags = frozenset[str]().union(*(mention.term.tags for _, mention in window))
                if not self.food_tags or self.food_tags & tags:
                    return " ".join(word.spelling for word, _ in window)
        return None

    def is_named_by(self, words: Sequence[Word]) -> bool:
        return all(
            any(form in stems for _, form in list_forms(word.normalized))
            for word, stems in zip(words, self.stems_by_position, strict=True)
        )


def parse_avoided_food(name: str) -> AvoidedFood | None:
    """Function words are ignored, so "no nuts" and "gluten-free" name groups too."""
    mentions = [
        mention
        for mention in match_terms(split_words(name), is_ingredient_name=True)
        if mention.term.role in (Role.FOOD, Role.QUALIFIER)
    ]
    words = [word for mention in mentions for word in mention.words]
    if not words:
        return None

    group = load_vocabulary().groups.match_longest(words, 0)
    group_tags = frozenset[str]()
    if group and len(group.phrase) == len(words):
        group_tags = group.value
    food_tags = frozenset[str]()
    for mention in mentions:
        if mention.term.role == Role.QUALIFIER:
            group_tags |= mention.term.tags
        else:
            food_tags |= mention.term.tags
    return AvoidedFood(group_tags, food_tags, [list_stems(word) for word in words])


def parse_avoided_foods(entries: Iterable[str]) -> list[AvoidedFood]:
    """An entry may list several foods, as "eggs and nuts" does."""
    names = [name for entry in entries for name in LIST_SEPARATOR.split(entry)]
    return [food for food in map(parse_avoided_food, names) if food]
