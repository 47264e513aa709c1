from shamash.recipes.schemas import RecipeContent


def build_recipe_text(*ingredient_names, steps=("Mix and serve.",), title="Supper"):
    ingredients = [{"name": name, "qty": "1"} for name in ingredient_names or ["Salt"]]
    return {"title": title, "ingredients": ingredients, "steps": list(steps)}


def build_recipe_body(*ingredient_names, **fields):
    options = {"servings": 4, "category": "pareve", "holiday": None, "allowsKitniyot": False}
    return build_recipe_text(*ingredient_names) | options | fields


def build_recipe(*ingredient_names, **fields):
    return RecipeContent.model_validate(build_recipe_body(*ingredient_names, **fields))
