from shamash.core.errors import ApiError
from shamash.core.language import LocalizedText


class AuthenticationError(ApiError):
    status = 401
    message = LocalizedText(
        en="Your session has ended. Please sign in again.",
        fr="Votre session a pris fin. Veuillez vous reconnecter.",
        he="החיבור לחשבון הסתיים. יש להתחבר מחדש.",
    )

    def __init__(self) -> None:
        super().__init__({"WWW-Authenticate": "Bearer"})


class InvalidAccessTokenError(AuthenticationError):
    code = "invalid_access_token"


class InvalidRefreshTokenError(AuthenticationError):
    code = "invalid_refresh_token"


class InvalidEmailError(ApiError):
    status = 422
    code = "invalid_email"
    message = LocalizedText(
        en="That doesn’t look like an e-mail address. Check it and try again.",
        fr="Cette adresse e-mail ne semble pas valide. Vérifiez-la et réessayez.",
        he="כתובת הדוא״ל אינה נראית תקינה. בדקו ונסו שוב.",
    )


class IncorrectCodeError(ApiError):
    status = 400
    code = "incorrect_code"
    message = LocalizedText(
        en="That code isn’t right. Check the latest e-mail and try again.",
        fr="Ce code est incorrect. Vérifiez le dernier e-mail reçu et réessayez.",
        he="הקוד שגוי. בדקו את ההודעה האחרונה שקיבלתם ונסו שוב.",
    )


class ExpiredCodeError(ApiError):
    status = 400
    code = "expired_code"
    message = LocalizedText(
        en="That code no longer works. Ask for a new one.",
        fr="Ce code n’est plus valable. Demandez-en un nouveau.",
        he="הקוד כבר אינו בתוקף. בקשו קוד חדש.",
    )


class EmailAlreadyLinkedError(ApiError):
    status = 409
    code = "email_already_linked"
    message = LocalizedText(
        en="This account already has an e-mail address.",
        fr="Ce compte a déjà une adresse e-mail.",
        he="לחשבון הזה כבר יש כתובת דוא״ל.",
    )


class EmailDeliveryError(ApiError):
    status = 503
    code = "email_not_sent"
    message = LocalizedText(
        en="We couldn’t send the e-mail. Check the address, or try again in a moment.",
        fr="L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse ou réessayez dans un instant.",
        he="לא הצלחנו לשלוח את ההודעה. בדקו את הכתובת או נסו שוב בעוד רגע.",
    )
