"""Checks the citations and removes the tags in a model's reply while it streams."""

import re
from collections.abc import Sequence

from shamash.library.sources import Source

TAGS = frozenset({"emergency", "ruling", "differ", "times", "scanner", "recipe"})

_ASCII_BRACKETS = str.maketrans("【】", "[]")
_CONTENT = r"[^\[\]\n]{0,48}"
# A mark is a short text in single or double brackets.
_MARK = re.compile(rf" *\[(?P<is_double>\[)?(?P<content>{_CONTENT})\](?(is_double)\])")
# Trailing white space, and the start of a mark that the next chunk may complete.
_INCOMPLETE_END = re.compile(rf"(?<!\s)\s*(?:\[\[{_CONTENT}\]?|\[{_CONTENT})?\Z")

# "2", "1, 3", "1-3", "^2", "Source 2" or "2†source". Four digits are a year, not a citation.
_NUMBER = r"(?:\^|(?:sources?|מקור|מקורות):? ?)?\d{1,3}"
_CITATION_CONTENT = re.compile(
    rf" ?{_NUMBER}(?: ?(?:[,;–-]|and|et) ?{_NUMBER})* ?(?:†\w*)?", re.IGNORECASE
)
_NUMBER_RANGE = re.compile(r"(\d+)(?: ?[–-] ?(\d+))?")
_STORED_CITATION = re.compile(r"\[\d{1,2}\]")


def remove_citations(stored_text: str) -> str:
    return _STORED_CITATION.sub("", stored_text)


def parse_numbers(content: str) -> list[int]:
    """Return the distinct numbers of a citation: [1, 3, 4, 5] for "1, 3-5"."""
    ranges = _NUMBER_RANGE.findall(content.partition("†")[0])
    numbers = (n for first, last in ranges for n in range(int(first), int(last or first) + 1))
    return list(dict.fromkeys(numbers))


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
        text = self._pending_text + chunk.translate(_ASCII_BRACKETS)
        incomplete_end = _INCOMPLETE_END.search(text)
        end_index = incomplete_end.start() if incomplete_end else len(text)
        self._pending_text = text[end_index:]
        return _MARK.sub(self._replace_mark, text[:end_index])

    def _replace_mark(self, match: re.Match[str]) -> str:
        content = match["content"].lower()
        if _CITATION_CONTENT.fullmatch(content):
            return self._cite_sources(parse_numbers(content))
        if match["is_double"] or content in TAGS:
            self.tags.update(re.findall(r"\w+", content))
            return ""
        return match.group()

    def _cite_sources(self, numbers: list[int]) -> str:
        sources = [self._sources_by_number[n] for n in numbers if n in self._sources_by_number]
        self.invalid_citation_count += len(numbers) - len(sources)
        self.cited_sources += [source for source in sources if source not in self.cited_sources]
        return "".join(f"[{self.cited_sources.index(source) + 1}]" for source in sources)
