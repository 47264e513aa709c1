"""The error body, and the errors that any route can return. Features declare their own."""

from typing import ClassVar

from starlette.exceptions import HTTPException

from shamash.core.language import Language, LocalizedText
from shamash.core.schemas import Schema


class ErrorBody(Schema):
    code: str
    message: str


class ApiError(HTTPException):
    """`detail` defaults to `code`. It is logged, so it must hold no user input."""

    status: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[LocalizedText]

    def __init__(self, headers: dict[str, str] | None = None) -> None:
        super().__init__(self.status, detail=self.code, headers=headers)

    def build_body(self, language: Language) -> ErrorBody:
        return ErrorBody(code=self.code, message=self.message.translate(language))


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    message = LocalizedText(
        en="We couldn’t find that. It may have been deleted.",
        fr="Cet élément est introuvable. Il a peut-être été supprimé.",
        he="לא מצאנו את הפריט. ייתכן שהוא נמחק.",
    )


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"
    message = LocalizedText(
        en="This action isn’t available. Try updating the app.",
        fr="Cette action n’est pas disponible. Essayez de mettre l’application à jour.",
        he="הפעולה הזו אינה זמינה. נסו לעדכן את האפליקציה.",
    )


class ConflictError(ApiError):
    status = 409
    code = "conflict"
    message = LocalizedText(
        en="This was changed at the same time somewhere else. Please try again.",
        fr="Cet élément vient d’être modifié ailleurs. Veuillez réessayer.",
        he="הפריט שונה באותו זמן ממקום אחר. נסו שוב.",
    )


class BodyTooLargeError(ApiError):
    status = 413
    code = "body_too_large"
    message = LocalizedText(
        en="That’s too large to send.",
        fr="Ce contenu est trop volumineux pour être envoyé.",
        he="התוכן גדול מדי לשליחה.",
    )


class InvalidRequestError(ApiError):
    status = 422
    code = "invalid_request"
    message = LocalizedText(
        en="Something you entered isn’t valid. Check it and try again.",
        fr="Une information saisie n’est pas valide. Vérifiez-la et réessayez.",
        he="אחד הפרטים שהוזנו אינו תקין. בדקו ונסו שוב.",
    )


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"
    message = LocalizedText(
        en="That’s a lot of requests in a short time. Please try again later.",
        fr="Trop de demandes en peu de temps. Veuillez réessayer plus tard.",
        he="נשלחו בקשות רבות בזמן קצר. נסו שוב מאוחר יותר.",
    )


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Please try again.",
        fr="Un problème est survenu de notre côté. Veuillez réessayer.",
        he="משהו השתבש אצלנו. נסו שוב.",
    )


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
    message = LocalizedText(
        en="Shamash is briefly unavailable. Please try again in a moment.",
        fr="Shamash est momentanément indisponible. Réessayez dans un instant.",
        he="השירות אינו זמין כרגע. נסו שוב בעוד רגע.",
    )
