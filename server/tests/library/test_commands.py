import json
import subprocess
import sys
import threading
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer

import pytest
from typer.testing import CliRunner

from shamash.cli import cli
from shamash.core.paths import SERVER_DIRECTORY
from shamash.library import paths
from shamash.library.generations import get_current_generation
from tests.support.library import build_topic, build_version, write_guide, write_versions


@pytest.fixture
def run_command(tmp_path):
    def run(*arguments, data_directory=tmp_path, stdin=None):
        environment = {"DATA_DIRECTORY": str(data_directory)}
        return CliRunner().invoke(cli, list(map(str, arguments)), input=stdin, env=environment)

    return run


@pytest.fixture
def export_url(tmp_path):
    """Serves one version, at `Some Work/0.json`, on a loopback port."""
    write_versions(tmp_path / "export" / "Some Work", build_version())
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path / "export")
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture
def download(run_command, tmp_path, monkeypatch):
    def download_paths(url, *export_paths):
        (tmp_path / "versions.txt").write_text("\n".join(export_paths))
        monkeypatch.setattr(paths, "DOWNLOAD_LIST_PATH", tmp_path / "versions.txt")
        return run_command("import-library", "--download", "--export-url", url)

    return download_paths


def test_import_reports_what_it_imported_and_refused(run_command, tmp_path):
    versions = [build_version(), build_version(license="CC-BY-NC")]

    result = run_command("import-library", write_versions(tmp_path / "export", *versions))

    assert result.stdout == "Passages: 1. Files imported: 1. Files refused: 1.\n"
    assert "1.json: license is CC-BY-NC" in result.stderr


def test_import_requires_a_path_or_the_download_option(run_command):
    assert run_command("import-library").exit_code == 2


def test_download_imports_the_listed_versions(download, export_url):
    result = download(export_url, "# comment", "Some Work/0.json")

    assert result.stdout.startswith("Passages: 1.")


def test_missing_download_imports_nothing(download, export_url, tmp_path):
    result = download(export_url, "Some Work/0.json", "Some Work/missing.json")

    assert "missing.json: HTTP 404" in str(result.exception)
    assert get_current_generation(tmp_path / "library") is None


def test_unreachable_export_is_reported(download, closed_port):
    result = download(f"http://127.0.0.1:{closed_port}", "Some Work/0.json")

    assert str(result.exception).startswith("Cannot download")


def test_search_prints_a_line_per_question_with_only_a_data_directory(data_directory):
    questions = [{"question": "Avot 1:2", "language": "en"}, {"question": "תודה", "language": "he"}]

    result = subprocess.run(
        [sys.executable, "-m", "shamash", "search-library", "--json"],
        input="\r\n\r\n".join(map(json.dumps, questions)).encode("utf-8-sig"),
        env={"DATA_DIRECTORY": str(data_directory)},
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        check=True,
    )

    first_result, second_result = map(json.loads, result.stdout.splitlines())
    assert first_result["references"][0] == "Pirkei Avot 1:2"
    assert second_result == {"references": []}


def test_search_names_the_invalid_line(run_command, data_directory):
    stdin = '{"question": "a"}\nnot json\n'

    result = run_command("search-library", "--json", data_directory=data_directory, stdin=stdin)

    assert str(result.exception).startswith("Line 2")


@pytest.fixture
def check_references(run_command, data_directory, tmp_path, monkeypatch):
    def check(*references):
        topic = build_topic("topic", "Topic", [], references=list(references))
        monkeypatch.setattr(paths, "GUIDE_DIRECTORY", write_guide(tmp_path / "guide", topic))
        return run_command("check-guide", data_directory=data_directory)

    return check


def test_check_guide_accepts_segments_ranges_and_chapters(check_references):
    result = check_references("Exodus 1:1", "Exodus 1:1-3", "Exodus 1")

    assert result.stdout == "Topics: 1. References: 3, all in the library.\n"


def test_check_guide_lists_each_missing_reference(check_references):
    result = check_references("Exodus 1:1", "Exodus 1:4", "Exodus 1:2-9")

    assert str(result.exception).splitlines()[1:] == [
        "  topic: Exodus 1:4",
        "  topic: Exodus 1:2-9",
    ]


def test_check_guide_fails_without_an_import(run_command):
    assert "run import-library" in str(run_command("check-guide").exception)
