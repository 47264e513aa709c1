"""Finds the passages and web addresses that an answer names in its sentences."""

import re

from shamash.chat.prompt import AnswerContext

# A capitalized word, then a chapter and a verse or a Talmud page: "Exodus 35:3", "Berakhot 2a".
PROSE_REFERENCE = re.compile(
    r"""\b(?!(?:At|By|Around|After|Before|Until|Vers|\w+day|\w+di|Dimanche)\b)
        [A-ZÉ][\w'’]+[*_]*,?\s
        (?P<address>\d{1,3}(?::\d{1,3}|[ab]))\b(?!\s?[apAP]\.?[mM]\b)""",
    re.VERBOSE,
)
_WEB_ADDRESS = re.compile(r"(?:https?://|\bwww\.)\w")


def has_unverified_reference(text: str, context: AnswerContext) -> bool:
    """Return whether `text` has a web address, or a passage address absent from the sources."""
    source_text = " ".join(
        part
        for source in context.sources
        for part in (
            source.reference,
            source.text,
            *source.positions.values(),
            *source.customs.values(),
        )
    )
    known_addresses = set(re.findall(r"\d+(?::\d+|[ab])", source_text))
    addresses = {match["address"] for match in PROSE_REFERENCE.finditer(text)}
    return bool(addresses - known_addresses or _WEB_ADDRESS.search(text))
