from pathlib import Path

from shamash.core.paths import CONTENT_DIRECTORY
from shamash.core.settings import StorageSettings, load_settings

GUIDE_DIRECTORY = CONTENT_DIRECTORY / "guide"
GLOSSARY_DIRECTORY = CONTENT_DIRECTORY / "glossary"
WORK_TITLES_PATH = CONTENT_DIRECTORY / "library" / "work-titles.txt"
CHAPTER_SUBJECTS_PATH = CONTENT_DIRECTORY / "library" / "chapter-subjects.txt"
PARASHOT_PATH = CONTENT_DIRECTORY / "library" / "parashot.txt"
DOWNLOAD_LIST_PATH = CONTENT_DIRECTORY / "library" / "sefaria-versions.txt"


def get_library_directory() -> Path:
    return load_settings(StorageSettings).data_directory / "library"
