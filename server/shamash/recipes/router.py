from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy import select

from shamash.auth.dependencies import CurrentUser, limit_model_calls
from shamash.core.dependencies import DatabaseSession, RequestLanguage
from shamash.core.paging import Page, PageQuery, fetch_page
from shamash.llm.dependencies import ModelClientDependency
from shamash.memory.service import load_prompt_facts
from shamash.recipes.generation import generate_valid_recipe
from shamash.recipes.models import Recipe
from shamash.recipes.schemas import RecipeContent, RecipeRequest, SavedRecipe
from shamash.recipes.service import load_owned_recipe, store_recipe

router = APIRouter(tags=["recipes"])


@router.post("/recipes/generate", dependencies=[Depends(limit_model_calls)])
async def generate_recipe(
    body: RecipeRequest,
    user: CurrentUser,
    session: DatabaseSession,
    model: ModelClientDependency,
    language: RequestLanguage,
) -> RecipeContent:
    """Return a validated recipe without saving it."""
    facts = await load_prompt_facts(session, user)
    # Releases the connection for the duration of the model call.
    await session.commit()
    return await generate_valid_recipe(model, body, facts, language)


@router.get("/recipes")
async def list_recipes(
    user: CurrentUser, session: DatabaseSession, page: PageQuery
) -> Page[SavedRecipe]:
    statement = select(Recipe).filter_by(user_id=user.id)
    recipes, cursor = await fetch_page(session, statement, page, Recipe.created_at, Recipe.id)
    items = [SavedRecipe.model_validate(recipe) for recipe in recipes]
    return Page[SavedRecipe](items=items, next_cursor=cursor)


@router.put("/recipes/{recipe_id}")
async def save_recipe(
    recipe_id: UUID, body: RecipeContent, user: CurrentUser, session: DatabaseSession
) -> SavedRecipe:
    """Create or replace a recipe under a client-generated id, so that a retry is harmless."""
    return SavedRecipe.model_validate(await store_recipe(session, user.id, recipe_id, body))


@router.delete("/recipes/{recipe_id}", status_code=204)
async def delete_recipe(recipe_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await session.delete(await load_owned_recipe(session, user.id, recipe_id))
