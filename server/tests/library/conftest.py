import pytest

from shamash.library.service import Library
from tests.support.library import TOPICS, VERSIONS, import_directory, write_guide, write_versions


@pytest.fixture(scope="session")
def guide_directory(tmp_path_factory):
    return write_guide(tmp_path_factory.mktemp("guide"), *TOPICS)


@pytest.fixture(scope="session")
def data_directory(tmp_path_factory):
    """A data directory into which the test versions are imported."""
    directory = tmp_path_factory.mktemp("library-data")
    import_directory(write_versions(directory / "export", *VERSIONS), directory / "library")
    return directory


@pytest.fixture(scope="session")
def library(data_directory, guide_directory):
    return Library(data_directory / "library", guide_directory)


@pytest.fixture(scope="session")
def guide_only_library(tmp_path_factory, guide_directory):
    return Library(tmp_path_factory.mktemp("empty"), guide_directory)
