"""The command line. Each command imports what it needs, so that all of them start quickly."""

import json
from pathlib import Path
from typing import Annotated

import typer

from shamash.features import import_feature_modules

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

GRACEFUL_SHUTDOWN_SECONDS = 30


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of API processes.")] = 1,
) -> None:
    """Run the HTTP API."""
    import uvicorn

    from shamash.core.settings import get_settings

    get_settings()
    uvicorn.run(
        "shamash.app:create_configured_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        proxy_headers=False,
        server_header=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )


@cli.command("worker")
def run_worker(
    concurrency: Annotated[int, typer.Option(min=1, help="Number of task processes.")] = 2,
    beat: Annotated[bool, typer.Option(help="Also schedule the periodic tasks.")] = True,
) -> None:
    """Run the background worker."""
    from shamash.worker import start_worker

    raise typer.Exit(start_worker(concurrency, beat))


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    from shamash.core.migrations import upgrade_database

    upgrade_database()
    typer.echo("The database is up to date.")


@cli.command("rotate-keys")
def rotate_keys() -> None:
    """Re-encrypt the database with the first key of ENCRYPTION_KEYS."""
    from shamash.core.key_rotation import rotate_columns
    from shamash.core.runtime import run_async

    import_feature_modules("models")
    for column_name, rotated_count in run_async(rotate_columns()).items():
        typer.echo(f"{column_name}: {rotated_count} re-encrypted")


@cli.command("export-openapi")
def export_openapi(path: Path) -> None:
    """Write the API's OpenAPI document to PATH."""
    from shamash.app import create_app

    document = json.dumps(create_app().openapi(), indent=2, ensure_ascii=False)
    path.write_text(document + "\n", encoding="utf-8")


for module in import_feature_modules("commands"):
    cli.add_typer(module.commands)
