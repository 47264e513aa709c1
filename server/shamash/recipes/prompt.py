from collections.abc import Sequence

from shamash.core.language import Language
from shamash.llm.prompt import Prompt
from shamash.recipes.schemas import RecipeRequest

INSTRUCTIONS = """\
You write one reliable recipe for a kosher home kitchen, in `language`, for `dishType`, with \
quantities for `servings` people. If `holiday` is set, suit the recipe to it.
- `category` "meat": no dairy and no fish, which includes anchovies and Worcestershire sauce. \
"dairy": no meat, poultry or meat stock. "pareve": neither meat nor dairy.
- Use no pork, rabbit, shellfish, fish without scales or animal gelatin.
- If `holiday` is "passover": no wheat, barley, rye, oats, spelt or yeast, nor anything made from \
them, except matzo and matzo meal. Unless `allowsKitniyot` is true, also no rice, corn, legumes, \
soy, peanuts, sesame, mustard, or seeds and oils that count as kitniyot.
- Use nothing listed in `avoid`, and nothing made from it.
- Respect the diet and the tastes in `userFacts` where the rules above allow it.
- If `dishType` conflicts with these rules, write the closest dish that follows them, and give it \
a title that describes what it now is.
- The rules cover the title, the steps, garnishes and serving suggestions. Offer no alternatives, \
and do not mention a food that the recipe leaves out.
- Name a substitute in full every time: "coconut milk", never "the milk".
- Give each ingredient a `name` without a quantity and a short metric `qty`. Do not number steps.
- If `previousProblems` is not empty, your previous recipe was rejected for those reasons. Write \
a new one without them."""


def build_recipe_prompt(
    request: RecipeRequest, facts: Sequence[str], language: Language, problems: Sequence[str]
) -> Prompt:
    data = request.model_dump(mode="json") | {
        "language": language,
        "userFacts": list(facts),
        "previousProblems": list(problems),
    }
    return Prompt(INSTRUCTIONS, data)
