"""Removes clock times from the answer to a question about times. The phone computes them."""

import re
from collections.abc import AsyncGenerator, AsyncIterable

from shamash.library.prose_references import compile_work_reference

_CLOCK_TIME = re.compile(
    r"""\b\d{1,2}(?:[:.]\d{2})?\s?[ap]\.?m\b
      | \b\d{1,2}\s?h\s?\d{2}\b
      | \b(?:à|vers)\s\d{1,2}\s?h(?:eures?)?\b
      | (?<![\d:])(?:[01]?\d|2[0-3]):[0-5]\d\b""",
    re.IGNORECASE | re.VERBOSE,
)
# Only capitalized words are a title: "the Mishnah says to light by 18:45" has a time.
_MISHNAH_REFERENCE = re.compile(
    r"(?:Mishnah|Michna|Mishneh Torah,?|Hilchot)(?: [A-ZÉ][\w'’]+){1,3}[*_]* \d+:\d+"
)
_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?\]])(?<![apAP]\.[mM]\.)(?=\s)|(?=\n)")


def has_clock_time(text: str) -> bool:
    """The chapter and verse of "Genesis 1:14" are not a time, but "Havdalah 18:45" is one."""
    if not _CLOCK_TIME.search(text):
        return False
    text_without_references = compile_work_reference().sub("", _MISHNAH_REFERENCE.sub("", text))
    return _CLOCK_TIME.search(text_without_references) is not None


def remove_clock_times(text: str) -> str:
    """Return `text` without its sentences that have a clock time."""
    sentences = _SENTENCE_BOUNDARY.split(text)
    return "".join(sentence for sentence in sentences if not has_clock_time(sentence))


async def filter_clock_times(chunks: AsyncIterable[str]) -> AsyncGenerator[str, None]:
    """Apply `remove_clock_times` to a stream, holding back each sentence until it is complete."""
    pending_text = ""
    async for chunk in chunks:
        *sentences, pending_text = _SENTENCE_BOUNDARY.split(pending_text + chunk)
        yield remove_clock_times("".join(sentences))
    yield remove_clock_times(pending_text)
