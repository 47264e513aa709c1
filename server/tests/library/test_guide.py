from collections import defaultdict

import pytest

from shamash.library.guide import GuideError, load_topics
from shamash.library.paths import GUIDE_DIRECTORY
from tests.support.library import build_topic, write_guide


def test_topic_with_a_missing_translation_is_rejected(tmp_path):
    write_guide(tmp_path, build_topic("topic", "Topic", [], summary={"en": "Only English."}))

    with pytest.raises(GuideError, match=r"topics\.yaml"):
        load_topics(tmp_path)


def test_duplicate_topic_id_is_rejected(tmp_path):
    write_guide(tmp_path, build_topic("same", "One", []), build_topic("same", "Two", []))

    with pytest.raises(GuideError, match="Duplicate topic ids: same"):
        load_topics(tmp_path)


def test_bundled_rulings_that_share_an_id_are_identical():
    rulings_by_id = defaultdict(set)
    for topic in load_topics(GUIDE_DIRECTORY):
        for ruling in topic.rulings:
            rulings_by_id[ruling.id].add(ruling)

    assert [ruling_id for ruling_id, rulings in rulings_by_id.items() if len(rulings) > 1] == []
