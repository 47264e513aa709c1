"""Reads and changes a user's saved recipes."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shamash.account.models import User
from shamash.core.errors import NotFoundError
from shamash.recipes.errors import InvalidRecipeError, RecipeLimitError
from shamash.recipes.models import Recipe
from shamash.recipes.schemas import RecipeContent
from shamash.recipes.validation.validator import find_violations

MAX_RECIPE_COUNT = 500


async def load_owned_recipe(session: AsyncSession, user_id: UUID, recipe_id: UUID) -> Recipe:
    recipe = await session.get(Recipe, recipe_id)
    if recipe is None or recipe.user_id != user_id:
        raise NotFoundError
    return recipe


async def count_recipes(session: AsyncSession, user_id: UUID) -> int:
    statement = select(func.count()).select_from(Recipe).filter_by(user_id=user_id)
    return (await session.execute(statement)).scalar_one()


async def store_recipe(
    session: AsyncSession, user_id: UUID, recipe_id: UUID, content: RecipeContent
) -> Recipe:
    """Create the recipe `recipe_id` or replace its content."""
    if violations := find_violations(content):
        raise InvalidRecipeError(violations[0])

    # The lock makes a concurrent retry wait, so that it finds the row instead of inserting it.
    await session.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
    recipe = await session.get(Recipe, recipe_id)
    if recipe is None:
        if await count_recipes(session, user_id) >= MAX_RECIPE_COUNT:
            raise RecipeLimitError
        recipe = Recipe(id=recipe_id, user_id=user_id)
        session.add(recipe)
    elif recipe.user_id != user_id:
        raise NotFoundError

    for field_name, value in content:
        setattr(recipe, field_name, value)
    await session.flush()
    return recipe
