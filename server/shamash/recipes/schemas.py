from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from shamash.core.schemas import RequestSchema

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Quantity = Annotated[str, StringConstraints(strip_whitespace=True, max_length=40)]
Step = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]


class RecipeCategory(StrEnum):
    MEAT = "meat"
    DAIRY = "dairy"
    PAREVE = "pareve"


class RecipeHoliday(StrEnum):
    SHABBAT = "shabbat"
    ROSH_HASHANAH = "rosh_hashanah"
    SUKKOT = "sukkot"
    HANUKKAH = "hanukkah"
    TU_BISHVAT = "tu_bishvat"
    PURIM = "purim"
    PASSOVER = "passover"
    SHAVUOT = "shavuot"


class Ingredient(RequestSchema):
    name: ShortText
    qty: Quantity


class RecipeText(RequestSchema):
    """The part of a recipe that the model writes."""

    title: ShortText
    ingredients: list[Ingredient] = Field(min_length=1, max_length=40)
    steps: list[Step] = Field(min_length=1, max_length=30)


class RecipeOptions(RequestSchema):
    servings: int = Field(ge=1, le=20)
    category: RecipeCategory
    holiday: RecipeHoliday | None = None
    allows_kitniyot: bool = Field(default=False, description="Applies to Passover only.")


class RecipeRequest(RecipeOptions):
    dish_type: ShortText
    avoid: list[ShortText] = Field(default=[], max_length=20)


class RecipeContent(RecipeText, RecipeOptions):
    """A complete recipe, saved or not."""


class SavedRecipe(RecipeContent):
    id: UUID
    created_at: datetime
