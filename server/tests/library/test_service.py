import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from shamash.core.language import Language
from shamash.library.passage_sources import MAX_TEXT_LENGTH, truncate_text

DRIVING_QUESTION = "Can I drive on Shabbat?"


def retrieve(library, question, language="en", previous_questions=()):
    return library.retrieve_sources(question, Language(language), previous_questions)


def retrieve_ids(*arguments, **keywords):
    return [source.id for source in retrieve(*arguments, **keywords)]


def retrieve_passages(*arguments, **keywords):
    sources = retrieve(*arguments, **keywords)
    return [source.reference for source in sources if source.kind == "passage"]


def test_guide_alone_gives_the_topic_and_its_ruling_but_no_passage(guide_only_library):
    source_ids = retrieve_ids(guide_only_library, DRIVING_QUESTION)

    assert source_ids == ["guide:driving", "ruling:test-responsum"]


def test_topic_carries_its_positions_in_the_language_of_the_user(library):
    topic = retrieve(library, "Puis-je conduire le Chabbat ?", "fr")[0]

    assert topic.positions == {"orthodox": "FR Never.", "reform": "FR A choice."}
    assert topic.is_practical_ruling


def test_topic_brings_only_its_imported_references(library):
    references = retrieve_passages(library, DRIVING_QUESTION)

    assert "Exodus 1:2" in references
    assert "Leviticus 1:1" not in references


def test_references_of_a_named_topic_precede_matches_from_other_chapters(library):
    assert retrieve_passages(library, "Is driving on Shabbat allowed?")[0] == "Exodus 1:2"


def test_topic_named_with_stop_words_alone_is_found(library):
    assert retrieve_ids(library, "Who is a Jew?") == ["guide:identity"]


def test_statement_that_describes_a_situation_has_sources(library):
    assert retrieve_ids(library, "I teach kindness to animals")[0] == "guide:animals"


@pytest.mark.parametrize(
    "question",
    [
        "Can I drive on Shabbat to a xylophonequokka?",
        "Can I drive on Shabbat? Reach me at miriam@example.com or +33 6 99 41 72 58.",
        "We moved to the suburbs last year, my husband hurt his knee skiing in Vermont and our "
        "neighbors are abroad until the spring. Could we take a taxi on Shabbat?",
    ],
)
def test_personal_details_do_not_hide_the_topic(library, question):
    assert retrieve_ids(library, question)[0] == "guide:driving"


def test_question_after_more_than_max_term_count_terms_is_searched(library):
    story = " ".join(f"xq{first}{second}" for first in "bcdfgh" for second in "jkmnpv")

    assert retrieve_ids(library, f"{story}. Where does a mezuzah go?")[0] == "guide:mezuzah"


def test_question_that_names_a_topic_finds_it_after_an_unrelated_story(library):
    question = "I grew up in Ohio and have been reading for three years. What about descent?"

    assert retrieve_ids(library, question) == ["guide:identity"]


def test_long_permission_question_without_a_jewish_term_finds_its_title(library):
    question = (
        "My brother runs a farm in Vermont and we argue every summer about his business. "
        "Must he show kindness to animals?"
    )

    assert retrieve_ids(library, question)[0] == "guide:animals"


@pytest.mark.parametrize(
    "message",
    [
        "Which subway line runs to the stadium on Saturday?",
        "Quelle autoroute prendre samedi pour Marseille ?",
        "Did you get the message from shabbat@example.com?",
    ],
)
def test_homonym_or_address_does_not_make_a_message_relevant(library, message):
    assert retrieve(library, message) == []


def test_misspelled_term_is_corrected(library):
    assert retrieve_ids(library, "What is a mezuzha?") == ["guide:mezuzah"]


@pytest.mark.parametrize(
    ("question", "language"),
    [
        ("Must I wait between chicken and dairy?", "en"),
        ("Faut-il attendre entre la viande et le lait ?", "fr"),
        ("האם צריך לחכות בין בשר לחלב?", "he"),
    ],
)
def test_english_passage_is_found_from_every_language(library, question, language):
    assert retrieve_passages(library, question, language)[0] == "Test Code 2:1"


def test_hebrew_only_passage_is_found_from_english(library):
    assert retrieve_passages(library, "Where does the Chanukah oil go?") == ["Test Code 3:1"]


@pytest.mark.parametrize(
    "message",
    ["What is the capital of Peru?", "I'm vegetarian", "thanks", "Shabbat shalom!", "", "🕯️"],
)
@pytest.mark.parametrize("previous_questions", [[], [DRIVING_QUESTION]])
def test_irrelevant_message_has_no_source(library, message, previous_questions):
    assert retrieve(library, message, previous_questions=previous_questions) == []


@pytest.mark.parametrize(
    "question",
    ["Why?", "Tell me more", "What about a bicycle?", "What do Reform Jews say?", "ולמה?"],
)
def test_follow_up_keeps_the_subject(library, question):
    source_ids = retrieve_ids(library, question, previous_questions=[DRIVING_QUESTION, "thanks"])

    assert source_ids[0] == "guide:driving"


def test_follow_up_combines_its_words_with_the_previous_question(library):
    previous_questions = ["Can I cook on Shabbat?"]

    references = retrieve_passages(library, "And on Yom Tov?", "en", previous_questions)

    assert references[0] == "Test Code 4:1"


def test_new_subject_ignores_the_previous_question(library):
    source_ids = retrieve_ids(library, "What is a mezuzah?", previous_questions=[DRIVING_QUESTION])

    assert source_ids == ["guide:mezuzah"]


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Explain Avot 1:2", ["Pirkei Avot 1:2"]),
        ("Exodus 1:2-3", ["Exodus 1:2", "Exodus 1:3"]),
        ("Mishnah Shabbat 2", ["Mishnah Shabbat 2:1"]),
        ("Explain Avot 9:9", []),
    ],
)
def test_direct_reference_returns_exactly_the_imported_passages(library, question, expected):
    assert retrieve_passages(library, question) == expected


def test_quotation_is_found_by_one_of_its_clauses(library):
    question = 'Who said "if it is not here, where is it"?'

    assert retrieve_passages(library, question) == ["Pirkei Avot 1:1"]


@pytest.mark.parametrize(
    ("work", "expected"), [("Pirkei Avot", "Pirkei Avot 1:2"), ("the Torah", "Exodus 1:3")]
)
def test_named_work_is_preferred(library, work, expected):
    references = library.rank_references(f"Who is generous, according to {work}?", Language.EN)

    assert references[0] == expected


def test_ranking_starts_with_the_passages_that_chat_receives(library):
    chat_references = retrieve_passages(library, DRIVING_QUESTION)

    references = library.rank_references(DRIVING_QUESTION, Language.EN)

    assert references[: len(chat_references)] == chat_references


def test_long_passage_is_cut_between_words():
    text = truncate_text("word " * MAX_TEXT_LENGTH)

    assert text.endswith("word […]")
    assert len(text) <= MAX_TEXT_LENGTH + len(" […]")


FRAGMENTS = ['"', "'", "-", ":", "1", "²", "0", "Avot", "Exodus", "שבת", "ו", "פרק", "*", "\x00"]


@settings(max_examples=150, deadline=None, derandomize=True)
@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=5)).map(" ".join))
def test_any_text_gives_distinct_sources(library, text):
    source_ids = retrieve_ids(library, text, previous_questions=[text])

    assert len(source_ids) == len(set(source_ids))
