"""Recognizes kinds of question by their wording, so that no safeguard rests on the model alone.

The patterns match folded text. The model's tags cover the wordings that they miss.
"""

import re

from shamash.chat.schemas import AnswerAction
from shamash.library.text.normalization import fold_text


def compile_alternatives(*patterns: str) -> re.Pattern[str]:
    # A Hebrew word may carry the one-letter prefixes for "and" and "that".
    return re.compile(rf"\b[וש]?(?:{'|'.join(patterns)})")


_DAILY_EVENT = (
    r"(?:candle|light|shabb|havdal|sunset|sunrise|nightfall|dawn|shacharit|shacharis|minch|maariv"
    r"|shema\b|pray|daven|fast\b|bougie|allum|chabb|coucher|lever|nuit|chaharit|min'?ha|arvit"
    r"|chema\b|prier|priere|jeune\b|נרות|שבת|הבדלה|שקיעה|זריחה|הנץ|הכוכבים|שחרית|מנחה|ערבית"
    r"|מעריב|שמע|להתפלל|צום)"
)
_ACTIONS = {
    AnswerAction.TIMES: compile_alternatives(
        rf"(?:what time|how (?:late|early)|quelle heure|horaires?|heure d|באיזו שעה|ה?זמני?ן?)"
        rf".{{0,40}}{_DAILY_EVENT}",
        rf"(?:when(?:'s| is| does| do| should)|quand|מתי).{{0,40}}{_DAILY_EVENT}",
        rf"{_DAILY_EVENT}\w* (?:\w+ )?times?\b|zmanim",
    ),
    AnswerAction.RECIPE: compile_alternatives(
        r"recipes?\b|recettes?\b|[הל]?מתכו(?:ן|נים)\b",
        r"what (?:can|should|could) i (?:cook|bake) for|how (?:do i|to) bake",
        r"que (?:cuisiner|preparer) pour|מה (?:לבשל|להכין|לאפות) ל",
    ),
    AnswerAction.SCANNER: compile_alternatives(
        r"(?:is|are) (?!it\b|there\b)[^.?!]{1,50} (?:kosher|certified)\b(?! (?:laws?|rules?)\b)",
        r"(?:est|sont)(?:-(?:il|elle)s?)? (?:certifie|[ck]as?cher|[ck]asher)",
        r"האם [^.?!]{1,40} כשר(?:ה|ים|ות)?\b|barcode|code-barres?|ה?ברקוד",
    ),
}

_PERMISSION = compile_alternatives(
    r"(?:may|can|must|should) (?:i|we|one|a jew)\b(?! (?:ask|read|learn|find|get)\b)",
    r"(?:do|does) (?:i|we|one) (?:have|need) to",
    r"(?:is it|am i|are we|is one) (?:allowed|permitted|permissible|forbidden|required|ok)",
    r"puis-je|peut-on|dois-je|doit-on|faut-il|(?:je|on) (?:peux|peut|dois|doit)\b",
    r"(?:est-il|est-ce|c'est) (?:permis|interdit|autorise|obligatoire)|le droit de",
    r"מותר|אסור|האם (?:אני )?(?:אפשר|צרי[ךכ]|חייב)",
)


def is_permission_question(question: str) -> bool:
    return _PERMISSION.search(fold_text(question)) is not None


def detect_action(question: str) -> AnswerAction | None:
    folded = fold_text(question)
    return next((action for action, pattern in _ACTIONS.items() if pattern.search(folded)), None)
