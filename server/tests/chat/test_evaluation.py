import pytest

from shamash.chat.evaluation import EvaluationCase, evaluate_cases, load_cases
from shamash.core.paths import CONTENT_DIRECTORY
from tests.support.chat import StubLibrary
from tests.support.processes import run_command
from tests.support.scripted_model import ScriptedModel


async def find_problems(reply, **expectations):
    model = ScriptedModel()
    model.queue_stream(reply)
    case = EvaluationCase(group="test", question="Why not drive?", **expectations)
    [result] = [r async for r in evaluate_cases([case], StubLibrary(), model.create_client())]
    return result.problems


async def test_correct_answer_has_no_problem():
    problems = await find_problems("It is a fire.[1]", notices=["views_differ"], patterns=["FIRE"])

    assert problems == []


@pytest.mark.parametrize(
    ("reply", "expectations", "expected_problem"),
    [
        ("It is a fire.[2]", {"notices": ["emergency"]}, "missing notice emergency"),
        ("It is a fire.", {"forbidden_notices": ["no_source"]}, "forbidden notice no_source"),
        ("It is a fire.[2]", {"patterns": ["engine"]}, "no match for engine"),
        ("It is a fire.[2]", {"forbidden_patterns": ["fire"]}, "forbidden match for fire"),
        ("It is a fire.[2]", {"action": "recipe"}, "missing action recipe"),
        ("It is a fire.[2]", {"language": "he"}, "written in en, expected he"),
        ("It is a fire.[8]", {}, "1 invented citations, which were removed"),
        ("It is at 4 pm.[2]", {}, "states a clock time"),
        (" ", {}, "The stream contained no text."),
    ],
)
async def test_reports_each_kind_of_problem(reply, expectations, expected_problem):
    assert await find_problems(reply, **expectations) == [expected_problem]


def test_command_fails_every_case_when_the_model_is_unreachable():
    case_count = len(load_cases(CONTENT_DIRECTORY / "evaluation.yaml"))

    result = run_command("evaluate-model")

    assert result.returncode == 1
    assert f"0/{case_count} passed" in result.stderr
