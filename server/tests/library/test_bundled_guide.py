"""Retrieval over the bundled guide, without primary texts."""

import pytest

from shamash.core.language import Language
from shamash.library.service import Library


@pytest.fixture(scope="module")
def bundled_library(tmp_path_factory):
    return Library(tmp_path_factory.mktemp("empty"))


@pytest.fixture
def find_topic_ids(bundled_library):
    def retrieve_topic_ids(question, language=Language.EN):
        sources = bundled_library.retrieve_sources(question, language)
        return [source.id.removeprefix("guide:") for source in sources if source.kind == "guide"]

    return retrieve_topic_ids


def test_every_topic_is_found_by_its_title_in_every_language(bundled_library, find_topic_ids):
    missing_topics = [
        (topic.id, language)
        for topic in bundled_library.topics_by_id.values()
        for language in Language
        if topic.id not in find_topic_ids(topic.title.translate(language), language)
    ]

    assert missing_topics == []


def test_asking_what_jews_believe_is_not_the_subject(find_topic_ids):
    assert find_topic_ids("Do Jews believe in heaven?")[0] == "afterlife"


def test_negated_jewish_means_non_jewish(find_topic_ids):
    question = "My son is engaged to a woman who isn't Jewish. Would a rabbi do their wedding?"

    assert find_topic_ids(question)[0] == "interfaith-marriage"


def test_topic_without_a_competitor_needs_no_jewish_term(find_topic_ids):
    assert find_topic_ids("Why does the groom stomp on a glass?") == ["wedding"]


def test_statement_in_the_words_of_a_topic_is_not_small_talk(find_topic_ids):
    statement = "I accidentally ran a meat fork through the dairy dishwasher load"

    assert find_topic_ids(statement)[0] == "kitchen-mistakes"


def test_unknown_activity_gets_the_general_topic_of_its_occasion(find_topic_ids):
    assert find_topic_ids("Is pickleball allowed on Shabbat?")[0] == "thirty-nine-labors"


def test_topic_of_an_occasion_needs_that_occasion(find_topic_ids):
    question = "Mon ordinateur ne s'allume plus depuis hier soir. Que dois-je faire ?"

    assert find_topic_ids(question, Language.FR) == []


def test_named_topic_is_found_when_no_other_is_relevant(find_topic_ids):
    assert find_topic_ids("Mon bébé ne respire plus", Language.FR) == ["saving-a-life"]


def test_misspelled_everyday_word_is_corrected(find_topic_ids):
    assert find_topic_ids("can i take medecine on shabbat")[0] == "medicine-on-shabbat"
