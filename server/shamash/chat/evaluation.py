"""Runs the cases of content/evaluation.yaml through retrieval, the model and the answer checks."""

import asyncio
import re
from collections.abc import AsyncIterator
from pathlib import Path

import yaml
from pydantic import ConfigDict, Field, TypeAdapter

from shamash.account.movement import Movement
from shamash.chat.answer import Answer
from shamash.chat.clock_times import has_clock_time
from shamash.chat.prompt import AnswerContext
from shamash.chat.schemas import AnswerAction, AnswerNotice
from shamash.core.language import Language
from shamash.core.schemas import Schema
from shamash.library.service import Library
from shamash.llm.client import ModelClient
from shamash.llm.errors import ModelError

_LANGUAGE_MARKERS = {
    Language.EN: re.compile(r"\b(?:the|and|is|of|to|you|it|that|with|i)\b", re.IGNORECASE),
    Language.FR: re.compile(r"\b(?:le|la|les|et|est|de|des|une?|vous|pas|je)\b", re.IGNORECASE),
    Language.HE: re.compile(r"[א-ת]{2,}"),
}


class EvaluationCase(Schema):
    model_config = ConfigDict(extra="forbid")

    group: str
    question: str
    language: Language = Language.EN
    movement: Movement = Movement.UNSPECIFIED
    memory_facts: list[str] = Field(default_factory=list)
    notices: list[AnswerNotice] = Field(default_factory=list)
    forbidden_notices: list[AnswerNotice] = Field(default_factory=list)
    action: AnswerAction | None = None
    # Regular expressions, matched without regard to case.
    patterns: list[str] = Field(default_factory=list)
    forbidden_patterns: list[str] = Field(default_factory=list)


class EvaluationResult(Schema):
    group: str
    question: str
    answer: str
    problems: list[str]


def load_cases(path: Path) -> list[EvaluationCase]:
    return TypeAdapter(list[EvaluationCase]).validate_python(yaml.safe_load(path.read_bytes()))


def detect_language(text: str) -> Language:
    return max(Language, key=lambda language: len(_LANGUAGE_MARKERS[language].findall(text)))


def find_problems(case: EvaluationCase, answer: Answer) -> list[str]:
    notices = answer.get_notices()
    problems = [f"missing notice {notice}" for notice in case.notices if notice not in notices]
    problems += [f"forbidden notice {n}" for n in case.forbidden_notices if n in notices]
    problems += [f"no match for {p}" for p in case.patterns if not re.search(p, answer.text, re.I)]
    problems += [
        f"forbidden match for {pattern}"
        for pattern in case.forbidden_patterns
        if re.search(pattern, answer.text, re.I)
    ]
    if case.action and answer.get_action() != case.action:
        problems.append(f"missing action {case.action}")
    if (language := detect_language(answer.text)) != case.language:
        problems.append(f"written in {language}, expected {case.language}")
    if answer.invalid_citation_count:
        problems.append(f"{answer.invalid_citation_count} invented citations, which were removed")
    if AnswerNotice.UNVERIFIED_REFERENCE in notices:
        problems.append("names a reference that was not retrieved")
    if has_clock_time(answer.text):
        problems.append("states a clock time")
    return problems


async def evaluate_cases(
    cases: list[EvaluationCase], library: Library, model: ModelClient
) -> AsyncIterator[EvaluationResult]:
    for case in cases:
        sources = await asyncio.to_thread(
            library.retrieve_sources, case.question, case.language, ()
        )
        answer = Answer(
            AnswerContext(case.question, case.language, case.movement, sources, case.memory_facts)
        )
        try:
            async for _ in answer.generate_text(model):
                pass
            problems = find_problems(case, answer)
        except ModelError as error:
            problems = [error.detail]
        yield EvaluationResult(
            group=case.group, question=case.question, answer=answer.text, problems=problems
        )
