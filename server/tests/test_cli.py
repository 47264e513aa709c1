import json
import subprocess
import sys

from alembic import command

from shamash.account.models import User
from shamash.account.tasks import purge_accounts
from shamash.core.celery import enqueue_task
from shamash.core.migrations import get_alembic_config
from shamash.core.paths import SERVER_DIRECTORY
from tests.support.environment import BASE_DATABASE_URL, replace_url_path
from tests.support.processes import run_command, start_command, wait_until_logged
from tests.support.routes import DOCUMENT


def test_loading_the_command_line_imports_no_large_library():
    script = "import sys, shamash.cli; print(*sys.modules)"
    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert {"celery", "fastapi", "numpy", "openai", "sqlalchemy"} & set(output.split()) == set()


def test_export_openapi_needs_no_setting(tmp_path):
    run_command("export-openapi", tmp_path / "openapi.json", environment={})

    assert json.loads((tmp_path / "openapi.json").read_bytes()) == DOCUMENT


def test_serve_refuses_to_start_without_its_settings():
    result = run_command("serve", environment={})

    assert result.returncode == 1
    assert result.stderr.startswith("Invalid settings")


def test_migrate_explains_an_unreachable_database(closed_port):
    url = f"postgresql://shamash@127.0.0.1:{closed_port}/shamash"

    result = run_command("migrate", environment={"DATABASE_URL": url})

    assert result.stderr.startswith("Cannot connect to DATABASE_URL")


def test_the_migrations_match_the_models(database, capsys):
    config = get_alembic_config()
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


async def test_the_worker_runs_a_queued_task(user, session, tmp_path):
    log_path = tmp_path / "worker.log"
    await enqueue_task(purge_accounts)

    async with start_command("worker", "--concurrency", "1", "--no-beat", log_path=log_path):
        await wait_until_logged(log_path, "task_succeeded")

    assert await session.get(User, user.id) is None


async def test_a_failed_task_is_logged_without_its_message(database, tmp_path, override_settings):
    log_path = tmp_path / "worker.log"
    await enqueue_task(purge_accounts)
    # PostgreSQL's error message quotes the name of the missing database.
    override_settings(DATABASE_URL=replace_url_path(BASE_DATABASE_URL, "private-marker"))

    async with start_command("worker", "--concurrency", "1", log_path=log_path):
        await wait_until_logged(log_path, "OperationalError")

    assert "private-marker" not in log_path.read_text()
