"""Matches the foods that a user avoids: a group by its tags, any other food by its name."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from shamash.recipes.validation.mentions import UNKNOWN_WORD, Mention, match_terms, merge_tags
from shamash.recipes.validation.vocabulary import Role, load_vocabulary
from shamash.recipes.validation.words import Word, has_form_in, list_forms, split_words

LIST_SEPARATOR = re.compile(r"[,;/&+\n]|\s(?:and|or|et|ou|ni|או)\s|\sו(?=[א-ת]{2})", re.IGNORECASE)
# The prefix in "allergic to".
HEBREW_TO = "ל"


def list_stems(word: Word) -> set[str]:
    """Return the singular and plural forms of a word that the user entered."""
    return {form for prefix, form in list_forms(word.normalized) if prefix in ("", HEBREW_TO)}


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
                tags = merge_tags(mention for _, mention in window)
                if not self.food_tags or self.food_tags & tags:
                    return " ".join(word.spelling for word, _ in window)
        return None

    def is_named_by(self, words: Sequence[Word]) -> bool:
        return all(
            has_form_in(word, stems)
            for word, stems in zip(words, self.stems_by_position, strict=True)
        )


def find_group_tags(words: Sequence[Word]) -> frozenset[str]:
    group = load_vocabulary().groups.match_longest(words, 0)
    return group.value if group and len(group.phrase) == len(words) else frozenset()


def is_filler(mention: Mention) -> bool:
    fillers = load_vocabulary().avoid_fillers
    return mention.term == UNKNOWN_WORD and has_form_in(mention.words[0], fillers)


def parse_avoided_food(name: str) -> AvoidedFood | None:
    mentions = match_terms(split_words(name), is_ingredient_name=True)
    foods = [item for item in mentions if item.term.role == Role.FOOD and not is_filler(item)]
    # "Gluten-free" excludes the tags that it removes.
    qualifiers = [item for item in mentions if item.term.role == Role.QUALIFIER]
    if not foods and not qualifiers:
        return None
    words = [word for item in foods or qualifiers for word in item.words]
    return AvoidedFood(
        group_tags=find_group_tags(words) or merge_tags(qualifiers),
        food_tags=merge_tags(foods),
        stems_by_position=[list_stems(word) for word in words],
    )


def parse_avoided_foods(entries: Iterable[str]) -> list[AvoidedFood]:
    """An entry may list several foods, as "eggs and nuts" does."""
    names = [name for entry in entries for name in LIST_SEPARATOR.split(entry)]
    return [food for food in map(parse_avoided_food, names) if food]
