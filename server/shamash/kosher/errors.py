from shamash.core.errors import ApiError
from shamash.core.language import LocalizedText


class ExpiredCursorError(ApiError):
    status = 410
    code = "expired_cursor"
    message = LocalizedText(
        en="The kosher lists changed during the download. Please try again.",
        fr="Les listes cachères ont changé pendant le téléchargement. Veuillez réessayer.",
        he="רשימות הכשרות השתנו במהלך ההורדה. נסו שוב.",
    )
