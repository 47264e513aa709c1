"""Reduces a Sefaria segment to plain text."""

from html.parser import HTMLParser

FOOTNOTE_CLASSES = {"footnote", "footnote-marker", "endFootnote"}
SEPARATING_TAGS = {"br", "p", "div", "li"}


class PlainTextParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        self._footnote_tag: str | None = None
        self._footnote_depth = 0

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if self._footnote_depth:
            self._footnote_depth += tag == self._footnote_tag
        elif FOOTNOTE_CLASSES.intersection((dict(attrs).get("class") or "").split()):
            self._footnote_tag, self._footnote_depth = tag, 1
        elif tag in SEPARATING_TAGS:
            self.parts.append(" ")

    def handle_endtag(self, tag: str) -> None:
        if self._footnote_depth:
            self._footnote_depth -= tag == self._footnote_tag

    def handle_data(self, data: str) -> None:
        if not self._footnote_depth:
            self.parts.append(data)


def strip_markup(segment: str) -> str:
    """Return `segment` without tags and footnotes, with entities decoded and spaces collapsed."""
    parser = PlainTextParser()
    parser.feed(segment)
    parser.close()
    return " ".join("".join(parser.parts).split())
