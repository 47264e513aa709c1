import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shamash.core.language import Language
from shamash.recipes.validation.mentions import find_noun_phrases
from shamash.recipes.validation.messages import describe_violation
from shamash.recipes.validation.validator import Rule, Violation, find_violations
from tests.support.recipes import build_recipe


def find_rules(recipe, avoid=()):
    return [violation.rule for violation in find_violations(recipe, avoid)]


@pytest.mark.parametrize(
    ("category", "ingredient", "expected"),
    [
        ("dairy", "Beef", [Rule.MEAT_IN_DAIRY]),
        ("dairy", "Salmon", []),
        ("meat", "Butter", [Rule.DAIRY_IN_MEAT]),
        ("meat", "Worcestershire sauce", [Rule.FISH_WITH_MEAT]),
        ("meat", "Pork", [Rule.NON_KOSHER]),
        ("pareve", "Beef", [Rule.MEAT_IN_PAREVE]),
        ("pareve", "Butter", [Rule.DAIRY_IN_PAREVE]),
        ("pareve", "Flour", []),
    ],
)
def test_category_rules(category, ingredient, expected):
    assert find_rules(build_recipe(ingredient, category=category)) == expected


@pytest.mark.parametrize(
    ("allows_kitniyot", "expected"),
    [(False, [Rule.CHAMETZ, Rule.KITNIYOT]), (True, [Rule.CHAMETZ])],
)
def test_passover_rules_follow_the_kitniyot_custom(allows_kitniyot, expected):
    recipe = build_recipe("Flour", "Rice", holiday="passover", allowsKitniyot=allows_kitniyot)

    assert find_rules(recipe) == expected


def test_a_comparison_is_not_an_ingredient():
    recipe = build_recipe(holiday="passover", steps=["Pulse until it resembles fine breadcrumbs."])

    assert find_rules(recipe) == []


def test_a_violation_in_a_step_has_the_words_and_the_step_number():
    recipe = build_recipe(steps=["Boil.", "Top with Goat Cheese."])

    assert find_violations(recipe) == [Violation(Rule.DAIRY_IN_PAREVE, "Goat Cheese", 2)]


def test_the_title_is_checked():
    assert find_rules(build_recipe(title="Bacon soup")) == [Rule.NON_KOSHER]


@pytest.mark.parametrize(
    "title", ["Cream of mushroom soup", "Crème de potimarron", "Lemon curd tart", "גלידת מנגו"]
)
def test_a_title_may_name_a_kind_of_dish(title):
    assert find_rules(build_recipe(title=title)) == []


@pytest.mark.parametrize("title", ["Berries with cream", "Sour cream cake", "Crème de chèvre"])
def test_a_title_may_not_name_a_dairy_ingredient(title):
    assert find_rules(build_recipe(title=title)) == [Rule.DAIRY_IN_PAREVE]


def test_a_dish_name_does_not_hide_dairy_in_a_step():
    recipe = build_recipe(title="Crème de potimarron", steps=["Ajouter la crème."])

    assert find_rules(recipe) == [Rule.DAIRY_IN_PAREVE]


def test_a_unit_in_the_quantity_is_not_a_food():
    assert find_rules(build_recipe(ingredients=[{"name": "Celery", "qty": "3 ribs"}])) == []


def test_bars_are_not_the_french_fish():
    assert find_rules(build_recipe(category="meat", steps=["Cut into bars."])) == []


def test_a_step_may_shorten_a_substitute_in_the_title():
    recipe = build_recipe("Lentils", title="Lentil burgers", steps=["Fry the burgers."])

    assert find_rules(recipe) == []


def test_the_quantity_is_checked():
    recipe = build_recipe(ingredients=[{"name": "Fat", "qty": "a knob of butter"}])

    assert find_rules(recipe) == [Rule.DAIRY_IN_PAREVE]


@pytest.mark.parametrize(
    "step",
    [
        "Cream the margarine and sugar.",
        "Cream together the oil and sugar.",
        "Serve without butter or cream.",
        "Use oil instead of butter.",
        "Check with a meat thermometer.",
        "Whisk until the batter has the consistency of heavy cream.",
        "Cut the cauliflower into 1-inch steaks.",
        "Mixer jusqu’à obtenir la consistance d’une crème épaisse.",
        "Former un boudin et le filmer.",
        "מוציאים את בשר החציל בעזרת כף.",
        "Verser dans les moules et enfourner.",
        "Utiliser de l’huile au lieu de beurre.",
        "Ajouter une noix de margarine, mais sans beurre ni crème.",
        "מחממים סיר כבד ומוסיפים את חלב הקוקוס.",
        "מרדדים למעגל ומגישים בלי גבינה.",
    ],
)
def test_a_pareve_step_passes(step):
    assert find_rules(build_recipe(steps=[step])) == []


@pytest.mark.parametrize(
    "step",
    [
        "Butter the dish.",
        "Cream the butter and sugar.",
        "Whip the cream, then chill.",
        "Melt butter into the vegan chocolate.",
        "Add vegan chocolate and milk.",
        "Add milk (or a dairy-free drink).",
        "Stir without stopping and add milk.",
        "Butter almonds lightly.",
        "Whisk the eggs and cream together.",
        "Adjust the consistency with milk.",
        "When it resembles breadcrumbs, add milk.",
        "Do not add cream until it cools.",
        "מערבבים חמאה וממרח פרווה.",
        "מוסיפים חמאה למרגרינה פרווה.",
        "מטגנים לביבות בגודל אחיד בחמאה.",
        "Beurrez le moule.",
        "Parsemer d’emmental.",
        "מטגנים בחמאה.",
        "מוסיפים חמאה לשוקולד הפרווה.",
        "מוסיפים חלב וקוקוס.",
    ],
)
def test_a_dairy_step_fails(step):
    assert find_rules(build_recipe(steps=[step])) == [Rule.DAIRY_IN_PAREVE]


@pytest.mark.parametrize(
    ("ingredient", "step"),
    [
        ("Coconut milk", "Pour in the milk."),
        ("Vegan butter", "Melt the butter."),
        ("Vegan butter", "Add the melted butter."),
        ("Lait d’amande", "Verser le lait."),
        ("חלב סויה", "מוסיפים את החלב."),
    ],
)
def test_a_step_may_shorten_the_name_of_a_substitute(ingredient, step):
    assert find_rules(build_recipe(ingredient, steps=[step])) == []


@pytest.mark.parametrize(
    ("ingredient", "step"),
    [
        ("Coconut milk", "Serve with cold milk."),
        ("Butter beans", "Melt the butter."),
        ("Cream of tartar", "Whip the cream."),
    ],
)
def test_a_similar_ingredient_does_not_hide_dairy_in_a_step(ingredient, step):
    assert find_rules(build_recipe(ingredient, steps=[step])) == [Rule.DAIRY_IN_PAREVE]


@pytest.mark.parametrize(
    ("avoided", "ingredient"),
    [
        ("nuts", "Almond flour"),
        ("no nuts", "Pecans"),
        ("severe nut allergy", "Almonds"),
        ("I’m allergic to kiwi", "Kiwis"),
        ("allergie aux noix", "Amandes"),
        ("allergique à l’arachide", "Cacahuètes"),
        ("אלרגיה לאגוזים", "שקדים"),
        ("רגישות לקיווי", "קיווי"),
        ("lactose intolerant", "Milk"),
        ("sesame", "Hummus"),
        ("almonds", "Marzipan"),
        ("almonds", "Almond butter"),
        ("celery", "Celeriac"),
        ("gluten", "Pearl barley"),
        ("gluten-free", "Couscous"),
        ("eggs and sesame", "Tahini"),
        ("Mushrooms", "Dried porcini"),
        ("coriander", "Fresh cilantro"),
        ("raisins", "Golden raisin"),
        ("raisin", "Golden raisins"),
        ("bell peppers", "Red bell pepper"),
        ("almonds", "Almond milk"),
        ("fruits à coque", "Poudre de noisettes"),
        ("oeufs", "Jaunes d’œufs"),
        ("céleri", "Branches de celeri"),
        ("אגוזים", "שקדים פרוסים"),
        ("ביצים", "מיונז"),
        ("גזר", "מיץ גזרים"),
        ("onion", "בצל סגול"),
        ("walnuts", "Mixed nuts"),
        ("walnuts", "אגוזי מלך"),
        ("peanuts", "Trail mix"),
        ("salmon", "Fish stock"),
        ("framboises", "Coulis de fruits rouges"),
        ("raw onion", "Onion"),
        ("raw carrots", "Grated carrot"),
        ("caramelized onions", "Shallots"),
        ("my son reacts to sesame", "Tahini"),
        ("nuts (especially walnuts)", "Pecans"),
        ("sel en flocons", "Sel en flocons"),
        ("nuts", "Crème de noix de cajou"),
        ("celiac", "Flour"),
        ("anchovies", "Worcestershire sauce"),
        ("sesame eggs", "Eggs"),
        ("feta cheese", "Crumbled feta"),
        ("black beans", "Black turtle beans"),
    ],
)
def test_an_avoided_food_is_found(avoided, ingredient):
    assert find_rules(build_recipe(ingredient, category="dairy"), [avoided]) == [Rule.AVOIDED]


@pytest.mark.parametrize(
    ("avoided", "ingredient"),
    [
        ("nuts", "Nutmeg"),
        ("nuts", "Butternut squash"),
        ("eggs", "Eggplant"),
        ("eggs", "Egg-free mayonnaise"),
        ("butter", "Peanut butter"),
        ("milk", "Coconut milk"),
        ("gluten", "Gluten-free pasta"),
        ("gluten", "Rice flour"),
        ("sugar", "Sugar-free jam"),
        ("noix", "Noix de muscade"),
        ("אגוזים", "אגוז מוסקט"),
        ("?!", "Salt"),
        ("walnuts", "Cashew nuts"),
        ("walnuts", "Pine nuts"),
        ("feta cheese", "Cream cheese"),
        ("red onion", "White onion"),
        ("olive oil", "Sunflower oil"),
    ],
)
def test_a_similar_name_is_not_an_avoided_food(avoided, ingredient):
    assert find_rules(build_recipe(ingredient, category="dairy"), [avoided]) == []


def test_an_avoided_cut_allows_the_rest_of_the_animal():
    assert find_rules(build_recipe("Chicken thighs", category="meat"), ["chicken liver"]) == []


@pytest.mark.parametrize(("ingredient", "expected"), [("Almonds", []), ("Salt", [Rule.AVOIDED])])
def test_a_generic_name_in_a_step_refers_to_the_ingredients(ingredient, expected):
    recipe = build_recipe(ingredient, steps=["Toast the nuts."])

    assert find_rules(recipe, ["walnuts"]) == expected


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("rule", Rule)
def test_every_message_names_the_food_and_the_step(rule, language):
    message = describe_violation(Violation(rule, "Tofu", 7), language)

    assert "Tofu" in message
    assert "7" in message


@settings(derandomize=True, database=None, deadline=None)
@given(st.text())
def test_no_earlier_sentence_hides_a_food(text):
    assert "dairy" in find_noun_phrases(f"{text}. Add butter")[-1][-1].term.tags
