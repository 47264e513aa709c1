import pytest

from shamash.library.text.glossary import GlossaryError, load_concepts


def load_entries(directory, text):
    (directory / "everyday").mkdir()
    (directory / "everyday" / "words.txt").write_text(text, encoding="utf-8", newline="")
    return load_concepts(directory)


def test_file_with_byte_order_mark_and_crlf_is_read(tmp_path):
    [concept] = load_entries(tmp_path, "\ufeff# comment\r\nbread, loaf | pain | לחם\r\n")

    assert concept.forms == {"en": ["bread", "loaf"], "fr": ["pain"], "he": ["לחם"]}


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("bread | pain", "words.txt: expected"),
        ("bread | pain |\nbread | miche |", "Duplicate entries: bread"),
        ("bread | pain | | meal", "Related entries not found: meal"),
    ],
)
def test_malformed_glossary_is_rejected(tmp_path, text, message):
    with pytest.raises(GlossaryError, match=message):
        load_entries(tmp_path, text)
