"""Adds the other movements' views from the guide when the model left them out."""

from collections.abc import Sequence

from shamash.account.movement import Movement
from shamash.chat.prompt import AnswerContext
from shamash.core.language import LocalizedText
from shamash.library.sources import Source
from shamash.library.text.normalization import fold_text

MOVEMENT_NAMES: dict[Movement, LocalizedText] = {
    Movement.ORTHODOX: LocalizedText(en="Orthodox", fr="Orthodoxe", he="אורתודוקסי"),
    Movement.CONSERVATIVE: LocalizedText(en="Conservative", fr="Massorti", he="קונסרבטיבי"),
    Movement.REFORM: LocalizedText(en="Reform", fr="Libéral", he="רפורמי"),
    Movement.RECONSTRUCTIONIST: LocalizedText(
        en="Reconstructionist", fr="Reconstructionniste", he="רקונסטרוקטיבי"
    ),
}


def find_named_movements(text: str) -> set[Movement]:
    folded = fold_text(text)
    return {
        movement
        for movement, name in MOVEMENT_NAMES.items()
        if any(fold_text(spelling) in folded for spelling in (name.en, name.fr, name.he))
    }


def format_missing_views(text: str, cited: Sequence[Source], context: AnswerContext) -> str:
    """Return Markdown to append to `text`, or "" if it already presents two movements' views."""
    topic = next((source for source in cited if source.positions), None)
    presented_movements = find_named_movements(text) | (MOVEMENT_NAMES.keys() & {context.movement})
    if topic is None or len(presented_movements) >= 2:
        return ""
    number = context.sources.index(topic) + 1
    return "".join(
        f"\n\n> **{MOVEMENT_NAMES[movement].translate(context.language)}** {position}[{number}]"
        for movement, position in topic.positions.items()
        if movement not in presented_movements
    )
