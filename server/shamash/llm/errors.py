"""Failures of a model call. A route that lets one propagate returns its error body."""

from shamash.core.errors import ApiError
from shamash.core.language import LocalizedText


class ModelError(ApiError):
    """The model server was unreachable, returned an error status or ended its reply early."""

    status = 502
    code = "model_failed"
    message = LocalizedText(
        en="The assistant couldn’t answer. Please try again.",
        fr="L’assistant n’a pas pu répondre. Veuillez réessayer.",
        he="העוזר לא הצליח לענות. נסו שוב.",
    )

    def __init__(self, cause: str) -> None:
        """`cause` is logged, so it must contain no text from a prompt or a reply."""
        super().__init__()
        self.detail = cause


class ModelTimeoutError(ModelError):
    status = 504
    code = "model_timeout"
    message = LocalizedText(
        en="The assistant took too long. Please try again.",
        fr="L’assistant a mis trop de temps à répondre. Veuillez réessayer.",
        he="העוזר לא ענה בזמן. נסו שוב.",
    )


class ModelBusyError(ModelError):
    status = 503
    code = "model_busy"
    message = LocalizedText(
        en="The assistant is busy right now. Try again in a moment.",
        fr="L’assistant est très sollicité. Réessayez dans un instant.",
        he="העוזר עמוס כרגע. נסו שוב בעוד רגע.",
    )


class ModelOutputError(ModelError):
    """The reply was empty or did not match the requested schema."""

    code = "model_output_invalid"
