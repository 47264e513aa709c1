"""Removes clock times from the answer to a question about times. The phone computes them."""

import re
from collections.abc import AsyncGenerator, AsyncIterable

# A bare "18:30" is not matched, because it could be a chapter and a verse.
CLOCK_TIME = re.compile(
    r"""\b\d{1,2}(?:[:.]\d{2})?\s?[ap]\.?m\b
      | \b\d{1,2}\s?h\s?\d{2}\b
      | (?:\b(?:at|is|around|about|by|before|after|until|à|vers|בשעה|השעה|עד)\s|\bב[-־]?|\*\*|:\s)
        \d{1,2}(?::\d{2}|\s?h\b)""",
    re.IGNORECASE | re.VERBOSE,
)
_SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?\]])(?<![apAP]\.[mM]\.)(?=\s)|(?=\n)")


async def remove_clock_times(chunks: AsyncIterable[str]) -> AsyncGenerator[str, None]:
    """Yield the text of `chunks` sentence by sentence, omitting sentences with a clock time."""
    pending_text = ""
    async for chunk in chunks:
        *sentences, pending_text = _SENTENCE_BOUNDARY.split(pending_text + chunk)
        for sentence in sentences:
            if not CLOCK_TIME.search(sentence):
                yield sentence
    if not CLOCK_TIME.search(pending_text):
        yield pending_text
