from sqlalchemy.orm import Mapped, mapped_column

from shamash.core.columns import EncryptedJson, EncryptedText
from shamash.core.models import Base, OwnerId, Timestamp, UuidPrimaryKey
from shamash.recipes.schemas import Ingredient, RecipeCategory, RecipeHoliday


class Recipe(Base):
    __tablename__ = "recipes"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    title: Mapped[str] = mapped_column(EncryptedText)
    servings: Mapped[int]
    category: Mapped[RecipeCategory] = mapped_column(EncryptedJson(RecipeCategory))
    holiday: Mapped[RecipeHoliday | None] = mapped_column(EncryptedJson(RecipeHoliday))
    # Encrypted because the custom indicates the user's community.
    allows_kitniyot: Mapped[bool] = mapped_column(EncryptedJson(bool))
    ingredients: Mapped[list[Ingredient]] = mapped_column(EncryptedJson(list[Ingredient]))
    steps: Mapped[list[str]] = mapped_column(EncryptedJson(list[str]))
    created_at: Mapped[Timestamp]
