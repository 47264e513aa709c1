import pytest

from shamash.core.language import Language
from shamash.library.generations import create_generation, get_current_generation
from shamash.library.importing.errors import LibraryImportError
from shamash.library.service import Library
from tests.support.library import build_version, import_directory, write_versions


@pytest.fixture
def library_directory(tmp_path):
    return tmp_path / "library"


@pytest.fixture
def import_work(tmp_path, library_directory):
    def import_titled_work(title, *other_versions):
        version = build_version(title, [["A mezuzah."]])
        source_directory = write_versions(tmp_path / title, version, *other_versions)
        return import_directory(source_directory, library_directory)

    return import_titled_work


def search(library):
    return library.rank_references("mezuzah", Language.EN)


def test_running_library_switches_to_each_new_import(
    import_work, library_directory, guide_directory
):
    library = Library(library_directory, guide_directory)

    import_work("Old")
    assert search(library) == ["Old 1:1"]
    import_work("New")
    assert search(library) == ["New 1:1"]


def test_refused_file_is_left_out(import_work, library_directory, guide_directory):
    summary = import_work("Open", build_version("Closed", [["A mezuzah."]], license="CC-BY-NC"))

    assert (summary.version_count, summary.refused_file_count) == (1, 1)
    assert search(Library(library_directory, guide_directory)) == ["Open 1:1"]


def test_malformed_file_leaves_the_old_library_in_service(
    import_work, tmp_path, library_directory, guide_directory
):
    import_work("Old")
    (tmp_path / "New").mkdir()
    (tmp_path / "New" / "truncated.json").write_text('{"title": ')

    with pytest.raises(LibraryImportError, match=r"truncated\.json"):
        import_work("New")

    assert search(Library(library_directory, guide_directory)) == ["Old 1:1"]


def test_import_without_a_usable_text_fails(tmp_path, library_directory):
    source_directory = write_versions(tmp_path / "export", build_version(license=None), [1, 2])

    with pytest.raises(LibraryImportError, match="No openly licensed"):
        import_directory(source_directory, library_directory)


def test_unreadable_generation_leaves_the_loaded_one_in_service(
    import_work, library_directory, guide_directory
):
    import_work("Old")
    library = Library(library_directory, guide_directory)

    with create_generation(library_directory):
        pass

    assert search(library) == ["Old 1:1"]


def test_only_the_last_two_generations_are_kept(library_directory):
    generations = []
    for _ in range(3):
        with create_generation(library_directory) as generation:
            generations.append(generation)

    assert [generation.exists() for generation in generations] == [False, True, True]


def test_interrupted_generation_is_deleted(library_directory):
    with pytest.raises(KeyboardInterrupt), create_generation(library_directory) as generation:
        raise KeyboardInterrupt

    assert not generation.exists()
    assert get_current_generation(library_directory) is None


def test_concurrent_import_is_rejected(import_work, library_directory):
    with create_generation(library_directory), pytest.raises(LibraryImportError, match="running"):
        import_work("Second")
