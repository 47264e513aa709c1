from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto

from shamash.recipes.schemas import RecipeCategory, RecipeContent, RecipeHoliday, RecipeOptions
from shamash.recipes.validation.avoided_foods import AvoidedFood, parse_avoided_foods
from shamash.recipes.validation.mentions import Mention, find_mentions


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


def check_mentions(
    mentions: Sequence[Mention], rules_by_tag: dict[str, Rule], avoided_foods: Sequence[AvoidedFood]
) -> Iterator[tuple[Rule, str]]:
    """Yield each broken rule with the text of the food that breaks it."""
    for mention in mentions:
        if rules := [rule for tag, rule in rules_by_tag.items() if tag in mention.term.tags]:
            yield rules[0], mention.text
    for avoided_food in avoided_foods:
        if text := avoided_food.find_in(mentions):
            yield Rule.AVOIDED, text


def collect_substitute_words(mentions: Iterable[Mention]) -> set[str]:
    return {word for mention in mentions if mention.term.is_substitute for word in mention.phrase}


def find_violations(recipe: RecipeContent, avoid: Iterable[str] = ()) -> list[Violation]:
    """Return the violations in the ingredients, then in the steps, then in the title."""
    rules_by_tag = get_rules_by_tag(recipe)
    avoided_foods = parse_avoided_foods(avoid)
    violations: list[Violation] = []
    substitute_words = collect_substitute_words(find_mentions(recipe.title))

    for ingredient in recipe.ingredients:
        mentions = find_mentions(ingredient.name, is_ingredient_name=True)
        mentions += find_mentions(ingredient.qty)
        for rule, _ in check_mentions(mentions, rules_by_tag, avoided_foods):
            violations.append(Violation(rule, ingredient.name))
        substitute_words |= collect_substitute_words(mentions)

    for step_number, text in [*enumerate(recipe.steps, start=1), (None, recipe.title)]:
        # "The milk" refers to the almond milk of the title or the ingredients, checked there.
        mentions = [
            mention
            for mention in find_mentions(text)
            if not (mention.is_definite and substitute_words.issuperset(mention.phrase))
        ]
        for rule, food in check_mentions(mentions, rules_by_tag, avoided_foods):
            violations.append(Violation(rule, food, step_number))

    return list(dict.fromkeys(violations))
