"""How likely each work and chapter is to answer a question, before its text is looked at."""

import re

import numpy as np

from shamash.library.passages import Genre, Work
from shamash.library.search.query import Query
from shamash.library.search.term_index import Scores
from shamash.library.text.analyzer import get_concept_token
from shamash.library.text.normalization import fold_text

# Most questions are about practice, which the later codes state most directly.
PRACTICE_PRIORS: dict[Genre, float] = {"practical_code": 0.93, "code": 0.8}
CONCISE_CODE_TITLE = "Kitzur Shulchan Arukh"
# A question about a saying or its origin is best answered by the earliest texts.
ORIGIN_PRIORS: dict[Genre, float] = {"bible": 1.0, "mishnah": 1.0}
DEFAULT_PRIOR = 0.78
NAMED_WORK_PRIOR = 1.5

# The laws of mourning on Shabbat rarely answer a question about Shabbat alone.
OTHER_OCCASION_PRIOR = 0.85
OCCASION_NAMES = [
    "shabbat",
    "yom tov",
    "chol hamoed",
    "passover",
    "yom kippur",
    "tisha bav",
    "mourning",
]

QUOTATION = re.compile(r"""(?<!\w)["“«„]([^"“”«»]+)["”»]""")
MIN_QUOTATION_WORD_COUNT = 3
MAX_QUOTED_PHRASE_COUNT = 3
ORIGIN_WORD = re.compile(
    r"\b(verses?|the saying|quote|who said|source"
    r"|versets?|citation|qui a dit|ה?פסוק|ה?מקור|מי אמר)\b"
)
TORAH_TITLES = ("Genesis", "Exodus", "Leviticus", "Numbers", "Deuteronomy")
TORAH_MENTION = re.compile(
    r"\b(torah (says?|teach\w*|command\w*|forbids?)|(in|to) the torah(?! scroll| reading)"
    r"|(dit|dans|selon) la torah|התורה אומרת|אומרת התורה|כתוב בתורה)\b"
)
BIBLE_MENTION = re.compile(r"\b(bible|biblical|tana[ck]h|ב?ה?תנ[\"״]?ך)\b")
MENTIONS_BY_TITLE_PREFIX = {
    "Pirkei Avot": re.compile(
        r"\b((pirk\w+ )?avo[ts]|ethics of the fathers|maximes des peres|\w?פרקי אבות)\b"
    ),
    "Mishnah ": re.compile(r"\b(mishnah?|michna|[בה]משנה)\b"),
    "Mishneh Torah": re.compile(r"\b(rambam|maimonides?|mishneh torah|\w?רמב[\"״]?ם)\b"),
    "Psalms": re.compile(r"\b(psalms?|psaumes?|tehill?im|\w?תהי?לים)\b"),
    "Pesach Haggadah": re.compile(r"\b(hagg?adah?|[בה]הגדה)\b"),
}


def find_quoted_phrases(question: str) -> list[str]:
    """Return the first quotation, then its clauses, since translations differ in places."""
    quotation = QUOTATION.search(question)
    phrases = [quotation[1], *re.split("[,;.?!]", quotation[1])] if quotation else []
    return [phrase for phrase in phrases if len(phrase.split()) >= MIN_QUOTATION_WORD_COUNT][
        :MAX_QUOTED_PHRASE_COUNT
    ]


def is_origin_question(question: str) -> bool:
    text = fold_text(question)
    has_cue = any(pattern.search(text) for pattern in (ORIGIN_WORD, TORAH_MENTION, BIBLE_MENTION))
    return has_cue or bool(find_quoted_phrases(question))


def remove_work_mentions(question: str) -> str:
    """A passage of the Mishnah does not contain the word "Mishnah"."""
    text = fold_text(question)
    for pattern in (TORAH_MENTION, BIBLE_MENTION, *MENTIONS_BY_TITLE_PREFIX.values()):
        text = pattern.sub(" ", text)
    return text


def list_other_occasions(query: Query) -> list[str]:
    """Return the tokens of the occasions that `query` neither names nor implies."""
    query_tokens = set(query.extra_weights).union(*query.terms)
    return [token for token in map(get_concept_token, OCCASION_NAMES) if token not in query_tokens]


def get_work_priors(works: list[Work], question: str) -> Scores:
    text = fold_text(question)
    named_prefixes = tuple(
        prefix for prefix, pattern in MENTIONS_BY_TITLE_PREFIX.items() if pattern.search(text)
    )
    if TORAH_MENTION.search(text):
        named_prefixes += TORAH_TITLES
    named_genre = "bible" if BIBLE_MENTION.search(text) else None
    genre_priors = ORIGIN_PRIORS if is_origin_question(question) else PRACTICE_PRIORS

    def get_prior(work: Work) -> float:
        if work.title.startswith(named_prefixes) or work.genre == named_genre:
            return NAMED_WORK_PRIOR
        return (
            1.0 if work.title == CONCISE_CODE_TITLE else genre_priors.get(work.genre, DEFAULT_PRIOR)
        )

    return np.array(list(map(get_prior, works)), dtype=np.float32)
