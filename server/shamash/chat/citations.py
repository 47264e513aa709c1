"""Checks the citations and removes the tags in a model's reply while it streams."""

import re
from collections.abc import Sequence

from shamash.library.sources import Source

# "[2]", "[1, 3]" or "[^2]". Four digits are a year, not a citation.
_CITATION = r"\[\^?(?P<numbers>\d{1,3}(?: ?[,;–-] ?\d{1,3}){0,7})\]"
_TAG = r"\[\[(?P<tag>\w{1,20})\]\]"
_CITATION_PATTERN = re.compile(rf" *{_CITATION}")
_MARK_PATTERN = re.compile(rf" *(?:{_CITATION}|{_TAG})")
# Trailing white space, and the start of a mark that the next chunk may complete.
_INCOMPLETE_END = re.compile(r"(?<!\s)\s*(?:\[\[\w{0,20}\]?|\[\^?[\d ,;–-]{0,48})?\Z")


def remove_citations(text: str) -> str:
    return _CITATION_PATTERN.sub("", text)


class CitationFilter:
    """Drops citations that match no source, and renumbers the others in order of appearance."""

    def __init__(self, sources: Sequence[Source]) -> None:
        self._sources_by_number = dict(enumerate(sources, start=1))
        self._pending_text = ""
        self.cited_sources: list[Source] = []
        self.invalid_citation_count = 0
        self.tags: set[str] = set()

    def filter_chunk(self, chunk: str) -> str:
        """Return the text that is safe to show. An incomplete mark waits for the next chunk."""
        text = self._pending_text + chunk
        incomplete_end = _INCOMPLETE_END.search(text)
        end_index = incomplete_end.start() if incomplete_end else len(text)
        self._pending_text = text[end_index:]
        return _MARK_PATTERN.sub(self._replace_mark, text[:end_index])

    def _replace_mark(self, match: re.Match[str]) -> str:
        if match["tag"]:
            self.tags.add(match["tag"].lower())
            return ""
        numbers = dict.fromkeys(map(int, re.findall(r"\d+", match["numbers"])))
        sources = [self._sources_by_number[n] for n in numbers if n in self._sources_by_number]
        self.invalid_citation_count += len(numbers) - len(sources)
        self.cited_sources += [source for source in sources if source not in self.cited_sources]
        return "".join(f"[{self.cited_sources.index(source) + 1}]" for source in sources)
