import pytest

from shamash.core.language import Language
from shamash.recordings.summaries import (
    MAX_NOTES_LENGTH,
    MAX_PROMPT_TEXT_LENGTH,
    create_summary,
    split_text,
)

SENTENCE = "The class discusses the lighting of candles. "


@pytest.mark.parametrize(
    "text", [SENTENCE * 500, "שבת שלום " * 3000, "x" * 20_000], ids=["sentences", "words", "none"]
)
def test_parts_fit_a_prompt_and_hold_the_whole_text(text):
    parts = split_text(text)

    assert max(map(len, parts)) <= MAX_PROMPT_TEXT_LENGTH
    assert "".join(parts) == text


def test_parts_end_with_a_sentence():
    assert all(part.endswith(SENTENCE) for part in split_text(SENTENCE * 500))


async def test_a_long_transcript_is_summarized_from_notes_on_every_part(model):
    for notes in ("First.", "Second.", "Third."):
        model.queue_json({"notes": notes})
    model.queue_json({"summary": "A class."})

    await create_summary(model.create_client(), SENTENCE * 350, Language("en"))

    assert model.get_prompt_data()["text"] == "First.\n\nSecond.\n\nThird."


async def test_notes_that_exceed_a_prompt_are_condensed_again(model):
    for _ in range(3):
        model.queue_json({"notes": "x" * MAX_NOTES_LENGTH})
    for notes in ("First.", "Second."):
        model.queue_json({"notes": notes})
    model.queue_json({"summary": "A class."})

    await create_summary(model.create_client(), SENTENCE * 350, Language("en"))

    assert model.get_prompt_data()["text"] == "First.\n\nSecond."
