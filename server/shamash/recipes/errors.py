from shamash.core.errors import ApiError, ErrorBody
from shamash.core.language import Language, LocalizedText
from shamash.recipes.validation.messages import describe_violation
from shamash.recipes.validation.validator import Violation


class ViolationError(ApiError):
    """`message` has a `{reason}` field, which receives the description of the violation."""

    def __init__(self, violation: Violation) -> None:
        super().__init__()
        self.violation = violation

    def build_body(self, language: Language) -> ErrorBody:
        reason = describe_violation(self.violation, language)
        message = self.message.translate(language).format(reason=reason)
        return ErrorBody(code=self.code, message=message)


class InvalidRecipeError(ViolationError):
    status = 422
    code = "invalid_recipe"
    message = LocalizedText(
        en="{reason} Change it and save again.",
        fr="{reason} Corrigez, puis enregistrez de nouveau.",
        he="{reason} תקנו ושמרו שוב.",
    )


class RecipeRejectedError(ViolationError):
    status = 502
    code = "recipe_rejected"
    message = LocalizedText(
        en="The assistant’s recipe didn’t pass our check. {reason}",
        fr="La recette de l’assistant n’a pas passé notre vérification. {reason}",
        he="המתכון של העוזר לא עבר את הבדיקה שלנו. {reason}",
    )


class RecipeLimitError(ApiError):
    status = 409
    code = "recipe_limit"
    message = LocalizedText(
        en="You have 500 saved recipes. Delete one to make room.",
        fr="Vous avez déjà 500 recettes enregistrées. Supprimez-en une.",
        he="כבר שמורים אצלכם 500 מתכונים. מחקו אחד כדי לפנות מקום.",
    )
