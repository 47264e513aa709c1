"""Downloads the curated versions from Sefaria's public export."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from urllib.parse import quote

import httpx2
from rich.progress import Progress

from shamash.library.importing.errors import LibraryImportError

CONCURRENT_DOWNLOAD_COUNT = 4
TIMEOUT_SECONDS = 60


def read_download_list(path: Path) -> list[str]:
    lines = path.read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]


def download_files(
    base_url: str, export_paths: list[str], output_directory: Path, progress: Progress
) -> None:
    """Save each of `export_paths` under `output_directory`. Any failure stops the download."""
    with (
        httpx2.Client(timeout=TIMEOUT_SECONDS) as client,
        ThreadPoolExecutor(CONCURRENT_DOWNLOAD_COUNT) as executor,
    ):

        def download_file(export_path: str) -> None:
            url = f"{base_url.rstrip('/')}/{quote(export_path)}"
            try:
                response = client.get(url, follow_redirects=True)
            except (httpx2.HTTPError, httpx2.InvalidURL) as error:
                raise LibraryImportError(f"Cannot download {url}: {error}") from error
            if not response.is_success:
                raise LibraryImportError(f"Cannot download {url}: HTTP {response.status_code}")
            output_path = output_directory / export_path
            output_path.parent.mkdir(parents=True, exist_ok=True)
            output_path.write_bytes(response.content)

        downloads = executor.map(download_file, export_paths)
        list(progress.track(downloads, total=len(export_paths), description="Downloading"))
