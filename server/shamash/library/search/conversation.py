"""Recognizes the kind of a chat message from its wording, in any of the three languages."""

import re

from shamash.library.text.normalization import fold_text

QUESTION = re.compile(
    r"\?|\b(what|why|how|when|who|which|where|whether|explain|tell|teach|more"
    r"|quel(le)?s?|pourquoi|comment|combien|quand|quoi|expli\w+|detail\w*"
    r"|ו?(מה|למה|מדוע|איך|כיצד|מתי|כמה|האם|תסביר|הסבר|עוד))\b"
)
PRACTICE_QUESTION = re.compile(
    r"(^|[.,?!] )(why |when )?(do|does|am|are|can|should) (i|we|one)\b"
    r"|\b(what (should|do) (i|we) do|supposed to|is (that|this) ok(ay)?|be wrong to)\b"
    r"|^(can|do|should) you (have|eat)\b"
    r"|(^|[.,?!] )((pourquoi|quand|que) \S+-on|(מה|למה|מתי) (אומרים|עושים|נוהגים)|אפשר)\b"
)
GREETING = re.compile(
    r"\W*((sh|ch)abb?at (sh|ch)alom|shalom|good shabbos|c?hag samea\S+|shana tova|how are you"
    r"|who are you|what can you do|(comment )?ca va"
    r"|שבת שלום|שלום|חג שמח|שנה טובה|מה שלומך|מה נשמע)\W*"
)
FIRST_PERSON_OPENING = re.compile(r"\W*(i|im|my|we|our|je|j|mon|ma|mes|nous|אני|אנחנו)\b")
CONTINUATION_OPENING = re.compile(
    r"\W*((and|but|so|also|even|what about|how about|what if|et|mais|meme|qu'en est|אבל|גם|אז)\b|ו)"
)
BACK_REFERENCE = re.compile(
    r"\b(that|this|they|them|those|these|(?<!is )(?<!'s )it(?! is)|is it(?! \w+ (to|for)\b)"
    r"|ca|cela|ceci|celle|celui|זה|זאת|בזה|לזה|אותו|אותה|אותם|עליו|עליה)\b"
)


def is_question(message: str) -> bool:
    return QUESTION.search(fold_text(message)) is not None


def is_practice_question(message: str) -> bool:
    """Whether `message` asks what one does, which in this app means under Jewish law."""
    return PRACTICE_QUESTION.search(fold_text(message)) is not None


def is_greeting(message: str) -> bool:
    return GREETING.fullmatch(fold_text(message)) is not None


def is_personal_statement(message: str) -> bool:
    """Whether `message` tells something about the user and asks nothing: "I'm vegetarian"."""
    return FIRST_PERSON_OPENING.match(fold_text(message)) is not None and not is_question(message)


def opens_as_continuation(message: str) -> bool:
    return CONTINUATION_OPENING.match(fold_text(message)) is not None


def has_back_reference(message: str) -> bool:
    return BACK_REFERENCE.search(fold_text(message)) is not None
