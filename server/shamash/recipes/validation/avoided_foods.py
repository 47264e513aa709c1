"""Matches the foods that a user avoids: a group by its tags, any other food by its name."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from shamash.recipes.validation.mentions import Mention, match_terms, merge_tags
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
                tags = merge_tags(mention for _, mention in window)
                if not self.food_tags or self.food_tags & tags:
                    return " ".join(word.spelling for word, _ in window)
        return None

    def is_named_by(self, words: Sequence[Word]) -> bool:
        return all(
            any(form in stems for _, form in list_forms(word.normalized))
            for word, stems in zip(words, self.stems_by_position, strict=True)
        )


def find_group_tags(mentions: Sequence[Mention]) -> frozenset[str]:
    """Return the tags of the group that `mentions` name, as "no nuts" and "gluten-free" do."""
    negations = (Role.NEGATION, Role.NEGATION_SUFFIX, Role.ARTICLE)
    words = [word for item in mentions if item.term.role not in negations for word in item.words]
    group = load_vocabulary().groups.match_longest(words, 0)
    if group and len(group.phrase) == len(words):
        return group.value
    return merge_tags(item for item in mentions if item.term.role == Role.QUALIFIER)


def parse_avoided_food(name: str) -> AvoidedFood | None:
    mentions = match_terms(split_words(name), is_ingredient_name=True)
    named = [item for item in mentions if item.term.role in (Role.FOOD, Role.QUALIFIER)]
    if not named:
        return None
    return AvoidedFood(
        group_tags=find_group_tags(mentions),
        food_tags=merge_tags(item for item in named if item.term.role == Role.FOOD),
        stems_by_position=[list_stems(word) for item in named for word in item.words],
    )


def parse_avoided_foods(entries: Iterable[str]) -> list[AvoidedFood]:
    """An entry may list several foods, as "eggs and nuts" does."""
    names = [name for entry in entries for name in LIST_SEPARATOR.split(entry)]
    return [food for food in map(parse_avoided_food, names) if food]
