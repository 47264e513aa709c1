import json

import pytest

from shamash.library.importing.errors import RefusedFileError
from shamash.library.importing.export_format import parse_version, read_version
from shamash.library.importing.merging import merge_versions
from tests.support.library import build_version


def merge(*documents):
    _, passages = merge_versions(parse_version(json.loads(json.dumps(item))) for item in documents)
    return passages


@pytest.mark.parametrize("name", ["Public Domain", "CC0", "CC-BY", "CC-BY-SA", "CC BY 4.0"])
def test_open_license_is_kept(name):
    assert parse_version(build_version(license=name)).license == name


@pytest.mark.parametrize("name", [None, "unknown", "CC-BY-NC", "CC-BY-NC-SA", "Copyright: JPS"])
def test_other_license_is_refused(name):
    with pytest.raises(RefusedFileError, match="license is"):
        parse_version(build_version(license=name))


@pytest.mark.parametrize("fields", [{"versionTitle": "Bible [fr]"}, {"actualLanguage": "fr"}])
def test_french_filed_as_english_is_french(fields):
    assert parse_version(build_version(**fields)).language == "fr"


def test_unsupported_language_is_refused():
    with pytest.raises(RefusedFileError, match="language is de"):
        parse_version(build_version(versionTitle="Bibel [de]"))


def test_work_numbered_by_folio_is_refused():
    with pytest.raises(RefusedFileError, match="folio"):
        parse_version(build_version(sectionNames=["Daf", "Line"]))


def test_file_with_byte_order_mark_is_read(tmp_path):
    path = tmp_path / "version.json"
    path.write_text(json.dumps(build_version("Work")), encoding="utf-8-sig")

    assert read_version(path).work_title == "Work"


def test_gaps_keep_the_numbering():
    passages = merge(build_version("Work", [[], ["", "Text.", None]]))

    assert [passage.reference for passage in passages] == ["Work 2:2"]


def test_complex_work_follows_its_schema():
    schema = {"nodes": [{"enTitle": "First"}, {"enTitle": ""}, {"enTitle": "Last", "nodes": []}]}
    text = {"Last": {"Song": ["C."]}, "": [["B."]], "First": ["A."]}

    passages = merge(build_version("Work", text, schema=schema))

    references = [passage.reference for passage in passages]
    assert references == ["Work, First 1", "Work 1:1", "Work, Last, Song 1"]


def test_community_translation_only_fills_gaps_and_keeps_its_own_credit():
    community = {"versionTitle": "Sefaria Community Translation", "license": "CC0"}

    passages = merge(
        build_version(text=[["Community 1.", "Community 2."]], **community),
        build_version(text=[["Published 1."]]),
    )

    texts = [passage.texts["en"] for passage in passages]
    assert [(text.text, text.license) for text in texts] == [
        ("Published 1.", "CC-BY"),
        ("Community 2.", "CC0"),
    ]
