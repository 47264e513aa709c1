"""Summaries and key points of a transcript of any length."""

import re
from typing import Annotated

from pydantic import Field, StringConstraints

from shamash.core.language import Language
from shamash.core.schemas import RequestSchema
from shamash.llm.client import ModelClient
from shamash.llm.prompt import Prompt

# Hebrew can take a token per character, and this still fits a context of 8,000 tokens.
MAX_PROMPT_TEXT_LENGTH = 6000
# Below half of MAX_PROMPT_TEXT_LENGTH, the shortest part, so each round of notes shortens the text.
MAX_NOTES_LENGTH = 2000
TIMEOUT_SECONDS = 120.0
# In order of preference. None is inside an e-mail address, which redaction must see whole.
BREAK_PATTERNS = (re.compile(r"[.!?…]\s+|\n+"), re.compile(r"(?<=\D)\s+"))

COMMON_RULES = (
    "`text` is the automatic transcript of a voice recording, such as a class on Jewish life, "
    "or notes on its consecutive parts. Use only what it says: add no fact, ruling or source, and "
    "keep the speaker's attributions and reservations. Write plain text without Markdown, in the "
    "language whose ISO 639-1 code is `language`."
)
NOTES_INSTRUCTIONS = (
    "Write notes of at most 180 words on this part of a longer text. Keep its topics, conclusions, "
    f"tasks and named sources, in order. {COMMON_RULES}"
)
SUMMARY_INSTRUCTIONS = (
    "Summarize the text in one to three short paragraphs, at most 250 words in all and shorter "
    f"than the text. {COMMON_RULES}"
)
KEY_POINTS_INSTRUCTIONS = (
    "List the key points of the text in order, each as one sentence. Give at most 10, and fewer "
    f"for a short text. {COMMON_RULES}"
)

NonEmptyText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class RecordingNotes(RequestSchema):
    notes: NonEmptyText = Field(max_length=MAX_NOTES_LENGTH)


class RecordingSummary(RequestSchema):
    summary: NonEmptyText = Field(max_length=4000)


class RecordingKeyPoints(RequestSchema):
    points: list[Annotated[NonEmptyText, Field(max_length=600)]] = Field(
        min_length=1, max_length=15
    )


def find_break_index(text: str) -> int:
    """Return the last sentence or word boundary in the second half of the allowed length."""
    for pattern in BREAK_PATTERNS:
        matches = list(pattern.finditer(text, MAX_PROMPT_TEXT_LENGTH // 2, MAX_PROMPT_TEXT_LENGTH))
        if matches:
            return matches[-1].end()
    return MAX_PROMPT_TEXT_LENGTH


def split_text(text: str) -> list[str]:
    parts = []
    while len(text) > MAX_PROMPT_TEXT_LENGTH:
        break_index = find_break_index(text)
        parts.append(text[:break_index])
        text = text[break_index:]
    return [*parts, text]


def build_prompt(instructions: str, text: str, language: Language) -> Prompt:
    return Prompt(instructions=instructions, data={"language": language, "text": text})


async def condense_text(model: ModelClient, text: str, language: Language) -> str:
    """Replace the parts of `text` with notes on them until it fits one prompt."""
    while len(text) > MAX_PROMPT_TEXT_LENGTH:
        notes = []
        for part in split_text(text):
            prompt = build_prompt(NOTES_INSTRUCTIONS, part, language)
            reply = await model.complete_json(
                prompt, RecordingNotes, timeout_seconds=TIMEOUT_SECONDS
            )
            notes.append(reply.notes)
        text = "\n\n".join(notes)
    return text


async def create_summary(model: ModelClient, transcript: str, language: Language) -> str:
    text = await condense_text(model, transcript, language)
    prompt = build_prompt(SUMMARY_INSTRUCTIONS, text, language)
    reply = await model.complete_json(prompt, RecordingSummary, timeout_seconds=TIMEOUT_SECONDS)
    return reply.summary


async def extract_key_points(model: ModelClient, transcript: str, language: Language) -> list[str]:
    text = await condense_text(model, transcript, language)
    prompt = build_prompt(KEY_POINTS_INSTRUCTIONS, text, language)
    reply = await model.complete_json(prompt, RecordingKeyPoints, timeout_seconds=TIMEOUT_SECONDS)
    return reply.points
