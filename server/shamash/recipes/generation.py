"""Requests a recipe from the model, and returns it only if it passes validation."""

from collections.abc import Sequence

from shamash.core.language import Language
from shamash.llm.client import ModelClient
from shamash.llm.errors import ModelOutputError
from shamash.recipes.errors import RecipeRejectedError
from shamash.recipes.prompt import build_recipe_prompt
from shamash.recipes.schemas import RecipeContent, RecipeRequest, RecipeText
from shamash.recipes.validation.messages import describe_violation
from shamash.recipes.validation.validator import find_violations

# The app waits for 100 seconds, which covers both attempts.
ATTEMPT_TIMEOUT_SECONDS = 45
MALFORMED_REPLY_PROBLEM = "The reply did not match the JSON schema."


async def generate_valid_recipe(
    model: ModelClient, request: RecipeRequest, facts: Sequence[str], language: Language
) -> RecipeContent:
    """Retry once, with the reasons, after a malformed reply or a violation.

    Raises ModelOutputError or RecipeRejectedError if the second reply also fails.
    """

    async def request_recipe(problems: Sequence[str]) -> RecipeContent:
        prompt = build_recipe_prompt(request, facts, language, problems)
        text = await model.complete_json(
            prompt, RecipeText, timeout_seconds=ATTEMPT_TIMEOUT_SECONDS
        )
        return RecipeContent.model_validate(request.model_dump() | text.model_dump())

    try:
        recipe = await request_recipe([])
    except ModelOutputError:
        problems = [MALFORMED_REPLY_PROBLEM]
    else:
        violations = find_violations(recipe, request.avoid)
        if not violations:
            return recipe
        problems = [describe_violation(violation, Language.EN) for violation in violations]

    recipe = await request_recipe(problems)
    if violations := find_violations(recipe, request.avoid):
        raise RecipeRejectedError(violations[0])
    return recipe
