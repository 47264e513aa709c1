from shamash.core.errors import ApiError
from shamash.core.language import LocalizedText


class MemoryFullError(ApiError):
    status = 409
    code = "memory_full"
    message = LocalizedText(
        en="Memory holds 100 facts that you added. Delete one to make room.",
        fr="La mémoire contient déjà 100 éléments ajoutés par vous. Supprimez-en un.",
        he="בזיכרון כבר שמורים 100 פרטים שהוספתם. מחקו אחד כדי לפנות מקום.",
    )
