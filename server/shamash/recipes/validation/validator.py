from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from itertools import chain

from shamash.recipes.schemas import RecipeCategory, RecipeContent, RecipeHoliday, RecipeOptions
from shamash.recipes.validation.avoid_list import parse_avoid_list
from shamash.recipes.validation.avoided_foods import AvoidedFood
from shamash.recipes.validation.mentions import Mention, NounPhrase, find_noun_phrases, merge_tags
from shamash.recipes.validation.vocabulary import load_vocabulary


class Rule(Enum):
    NON_KOSHER = auto()
    MEAT_IN_DAIRY = auto()
    MEAT_IN_PAREVE = auto()
    DAIRY_IN_MEAT = auto()
    DAIRY_IN_PAREVE = auto()
    FISH_WITH_MEAT = auto()
    CHAMETZ = auto()
    KITNIYOT = auto()
    AVOIDED = auto()


CATEGORY_RULES = {
    RecipeCategory.MEAT: {"dairy": Rule.DAIRY_IN_MEAT, "fish": Rule.FISH_WITH_MEAT},
    RecipeCategory.DAIRY: {"meat": Rule.MEAT_IN_DAIRY},
    RecipeCategory.PAREVE: {"meat": Rule.MEAT_IN_PAREVE, "dairy": Rule.DAIRY_IN_PAREVE},
}


@dataclass(frozen=True)
class Violation:
    rule: Rule
    # The ingredient's name, or the words of the title or the step.
    food: str
    step_number: int | None = None


def get_rules_by_tag(options: RecipeOptions) -> dict[str, Rule]:
    rules = {"nonkosher": Rule.NON_KOSHER} | CATEGORY_RULES[options.category]
    if options.holiday == RecipeHoliday.PASSOVER:
        rules["chametz"] = Rule.CHAMETZ
        if not options.allows_kitniyot:
            rules["kitniyot"] = Rule.KITNIYOT
    return rules


def check_noun_phrases(
    noun_phrases: Sequence[NounPhrase],
    rules_by_tag: dict[str, Rule],
    avoided_foods: Sequence[AvoidedFood],
    ingredient_tags: frozenset[str] = frozenset(),
) -> Iterator[tuple[Rule, str]]:
    """Yield each broken rule with the text of the food that breaks it."""
    for mention in chain(*noun_phrases):
        if rules := [rule for tag, rule in rules_by_tag.items() if tag in mention.term.tags]:
            yield rules[0], mention.text
    for avoided_food in avoided_foods:
        if text := avoided_food.find_in(noun_phrases, ingredient_tags):
            yield Rule.AVOIDED, text


def parse_title(title: str) -> list[NounPhrase]:
    """Omit the cream of "Cream of leek soup", but not that of "Leeks with cream"."""
    noun_phrases = find_noun_phrases(title)
    dish_names = load_vocabulary().dish_names
    return [
        [mention for mention in noun_phrase if index > 0 or mention.phrase not in dish_names]
        for index, noun_phrase in enumerate(noun_phrases)
    ]


def collect_substitute_words(mentions: Iterable[Mention]) -> set[str]:
    return {word for mention in mentions if mention.term.is_substitute for word in mention.phrase}


def remove_references(noun_phrase: NounPhrase, substitute_words: set[str]) -> NounPhrase:
    """Remove "the milk" when it refers to the almond milk of the title or the ingredients."""
    return [
        mention
        for mention in noun_phrase
        if not (mention.is_definite and substitute_words.issuperset(mention.phrase))
    ]


def find_violations(recipe: RecipeContent, avoid: Iterable[str] = ()) -> list[Violation]:
    """Return the violations in the ingredients, then in the steps, then in the title."""
    rules_by_tag = get_rules_by_tag(recipe)
    avoided_foods = parse_avoid_list(avoid)
    violations: list[Violation] = []
    ingredient_mentions: list[Mention] = []

    for ingredient in recipe.ingredients:
        noun_phrases = find_noun_phrases(ingredient.name, is_ingredient_name=True)
        noun_phrases += find_noun_phrases(ingredient.qty)
        for rule, _ in check_noun_phrases(noun_phrases, rules_by_tag, avoided_foods):
            violations.append(Violation(rule, ingredient.name))
        ingredient_mentions += chain(*noun_phrases)

    title = parse_title(recipe.title)
    ingredient_tags = merge_tags(ingredient_mentions)
    substitute_words = collect_substitute_words(chain(ingredient_mentions, *title))
    steps = enumerate(map(find_noun_phrases, recipe.steps), start=1)
    for step_number, noun_phrases in [*steps, (None, title)]:
        remaining = [remove_references(phrase, substitute_words) for phrase in noun_phrases]
        for rule, food in check_noun_phrases(
            remaining, rules_by_tag, avoided_foods, ingredient_tags
        ):
            violations.append(Violation(rule, food, step_number))

    return list(dict.fromkeys(violations))
