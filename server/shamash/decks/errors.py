from shamash.core.errors import ApiError
from shamash.core.language import LocalizedText


class TopicRefusedError(ApiError):
    status = 422
    code = "topic_refused"
    message = LocalizedText(
        en="Shamash cannot make cards on this topic. Try another one.",
        fr="Shamash ne peut pas créer de cartes sur ce sujet. Essayez-en un autre.",
        he="אי אפשר ליצור כרטיסיות בנושא הזה. כדאי לנסות נושא אחר.",
    )
