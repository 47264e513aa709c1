import pytest

from shamash.library.importing.markup import strip_markup


@pytest.mark.parametrize(
    ("segment", "expected"),
    [
        ("<b>Bold</b> and <small>small</small>", "Bold and small"),
        ("One<br>two<br/>three", "One two three"),
        ("Salt &amp; bread&nbsp; ", "Salt & bread"),
        ('<img src="figure.png"><a href="/x">link</a>', "link"),
        ("1 < 2", "1 < 2"),
    ],
)
def test_markup_becomes_plain_text(segment, expected):
    assert strip_markup(segment) == expected


def test_footnote_is_removed_with_its_marker_and_nested_italics():
    footnote = '<sup class="footnote-marker">1</sup><i class="footnote">See <i>this</i> note.</i>'

    assert strip_markup(f"Before{footnote} and <i>after</i>.") == "Before and after."
