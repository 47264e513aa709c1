"""Parses the ingredients to avoid, as users type them."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace

from shamash.recipes.validation.avoided_foods import AvoidedFood, get_generic_tags
from shamash.recipes.validation.mentions import Mention, find_noun_phrases, match_terms, merge_tags
from shamash.recipes.validation.vocabulary import Role, load_vocabulary
from shamash.recipes.validation.words import Word, has_form_in, list_forms, split_words

LIST_SEPARATOR = re.compile(
    r"[,;/&+\n()]|\s(?:and|or|et|ou|ni|או)\s|\sו(?=[א-ת]{2})", re.IGNORECASE
)
# The prefix in "allergic to".
HEBREW_TO = "ל"


def list_words(mentions: Iterable[Mention]) -> list[Word]:
    return [word for mention in mentions for word in mention.words]


def list_stems(word: Word) -> set[str]:
    """Return the singular and plural forms of a word that the user entered."""
    return {form for prefix, form in list_forms(word.normalized) if prefix in ("", HEBREW_TO)}


def find_group_tags(words: Sequence[Word]) -> frozenset[str]:
    group = load_vocabulary().groups.match_longest(words, 0)
    return group.value if group and len(group.phrase) == len(words) else frozenset()


def build_avoided_food(foods: Sequence[Mention]) -> AvoidedFood:
    words = list_words(foods)
    stems_by_word = [list_stems(word) for word in words]
    return AvoidedFood(find_group_tags(words), merge_tags(foods), stems_by_word)


def is_filler(mention: Mention) -> bool:
    fillers = load_vocabulary().avoid_fillers
    return not mention.term.tags and all(has_form_in(word, fillers) for word in mention.words)


def is_narrower_name(first: Mention, second: Mention) -> bool:
    """Return whether two words name less than one of them: "red onion", "chicken liver"."""
    varieties = load_vocabulary().varieties
    return "meat" in first.term.tags & second.term.tags or any(
        len(mention.words) == 1 and has_form_in(mention.words[0], varieties)
        for mention in (first, second)
    )


def parse_parts(foods: Sequence[Mention]) -> Iterator[AvoidedFood]:
    """Yield each known food or group in a longer name, such as "caramelized onion"."""
    for index, food in enumerate(foods):
        # "Feta cheese" does not exclude every cheese.
        if index > 0 and get_generic_tags(food) & foods[index - 1].term.tags:
            continue
        if food.term.tags or find_group_tags(food.words):
            yield build_avoided_food([food])
        if group_tags := find_group_tags(list_words(foods[index : index + 2])):
            yield AvoidedFood(group_tags)


def parse_name(name: str) -> Iterator[AvoidedFood]:
    mentions = match_terms(split_words(name), is_ingredient_name=True)
    # "Gluten-free" excludes the tags that it removes.
    if removed_tags := merge_tags(item for item in mentions if item.term.role == Role.QUALIFIER):
        yield AvoidedFood(removed_tags)

    foods = [item for item in mentions if item.term.role == Role.FOOD and not is_filler(item)]
    if not foods:
        return
    whole_food = build_avoided_food(foods)
    yield replace(whole_food, spans_noun_phrases=len(find_noun_phrases(name)) > 1)
    is_one_food = len(foods) == 1 or (len(foods) == 2 and is_narrower_name(*foods))
    if not is_one_food and not whole_food.group_tags:
        yield from parse_parts(foods)


def parse_avoid_list(entries: Iterable[str]) -> list[AvoidedFood]:
    """An entry may list several foods, as "eggs and nuts" does."""
    names = [name for entry in entries for name in LIST_SEPARATOR.split(entry)]
    return [food for name in names for food in parse_name(name)]
