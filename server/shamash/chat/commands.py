"""Commands for editors: read users' reports, and evaluate the configured model."""

from collections import Counter
from typing import Annotated

import typer

commands = typer.Typer()

JsonOption = Annotated[bool, typer.Option("--json", help="Print one JSON object per line.")]


@commands.command("list-reports")
def list_reports(
    limit: Annotated[int, typer.Option(min=1, help="Number of reports.")] = 50,
    as_json: JsonOption = False,
) -> None:
    """Print the newest reports on answers. They name no user."""
    from shamash.chat.reports import format_report, load_reports
    from shamash.core.runtime import run_async

    reports = run_async(load_reports(limit))
    for report in reports:
        typer.echo(report.model_dump_json() if as_json else format_report(report))
    if not reports:
        typer.echo("There are no reports.", err=True)


@commands.command("evaluate-model")
def evaluate_model(as_json: JsonOption = False) -> None:
    """Run the evaluation cases against the configured model. Exits with 1 if any case fails."""
    import asyncio

    from shamash.chat.evaluation import EvaluationResult, evaluate_cases, load_cases
    from shamash.core.paths import CONTENT_DIRECTORY
    from shamash.core.settings import ModelSettings, load_settings
    from shamash.library.dependencies import get_library
    from shamash.llm.dependencies import create_model_client

    settings = load_settings(ModelSettings)
    cases = load_cases(CONTENT_DIRECTORY / "evaluation.yaml")

    async def run_cases() -> list[EvaluationResult]:
        results = []
        async with create_model_client(settings) as model:
            async for result in evaluate_cases(cases, get_library(), model):
                results.append(result)
                verdict = "FAIL" if result.problems else "pass"
                lines = [f"{verdict}  {result.question}", *result.problems]
                typer.echo(result.model_dump_json() if as_json else "\n        ".join(lines))
        return results

    pass_counts = Counter(
        result.group for result in asyncio.run(run_cases()) if not result.problems
    )
    for group, case_count in Counter(case.group for case in cases).items():
        typer.echo(f"{group}: {pass_counts[group]}/{case_count}", err=True)
    typer.echo(f"{settings.model_name}: {pass_counts.total()}/{len(cases)} passed", err=True)
    raise typer.Exit(0 if pass_counts.total() == len(cases) else 1)
