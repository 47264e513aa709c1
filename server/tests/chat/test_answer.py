import pytest

from tests.support.chat import VERSE, build_request, post_question


async def test_answer_on_a_disputed_ruling_has_its_movement_and_notices(client, ask):
    await client.patch("/profile", json={"movement": "conservative"})

    answer = await ask(reply="To synagogue only.[1] Orthodox practice forbids it.")

    assert answer["movement"] == "conservative"
    assert answer["notices"] == ["views_differ", "consult_rabbi"]


async def test_omitted_views_are_added_from_the_guide(client, ask):
    await client.patch("/profile", json={"movement": "conservative"})

    answer = await ask(reply="To synagogue only.[1]")

    assert answer["text"] == "To synagogue only.[1]\n\n> **Orthodox** Forbidden.[1]"


async def test_answer_on_a_verse_has_no_notice(ask):
    assert (await ask(reply="No fire.[2]"))["notices"] == []


async def test_answer_without_retrieved_sources_says_so(library, ask):
    library.sources = []

    assert (await ask(reply="Probably.[1]"))["notices"] == ["no_source"]


async def test_tags_become_notices_and_an_action(library, ask):
    library.sources = [VERSE]

    answer = await ask(reply="Try a tagine.[1]\n\n[[ruling]] [[differ]] [[recipe]]")

    assert answer["text"] == "Try a tagine.[1]"
    assert (answer["notices"], answer["action"]) == (["views_differ", "consult_rabbi"], "recipe")


async def test_emergency_help_precedes_the_model_and_survives_its_failure(client, model, library):
    model.queue_status(500)

    events = await post_question(client, build_request("I want to kill myself"))

    assert events[0]["question"]["notices"] == ["emergency"]


async def test_model_can_flag_an_emergency(ask):
    answer = await ask("I have taken all the pills", "[[emergency]] Call for help now.[1]")

    assert (answer["text"], answer["notices"]) == ("Call for help now.[1]", ["emergency"])


@pytest.mark.parametrize(
    "sentence",
    [
        "Light at 4:32 p.m. today.",
        "Friday 17:36.",
        "C’est à 17 h 36.",
        "מדליקים ב-16:20.",
        "**Havdalah** 18:45.",
        "Selon la Michna, allumez avant 17:36.",
        "The Mishnah Berurah would have you light at 4:32 pm.",
    ],
)
async def test_answer_about_times_loses_its_clock_times(ask, sentence):
    answer = await ask("What time is candle lighting?", f"See Genesis 1:14. {sentence}")

    assert answer["text"] == "See Genesis 1:14."
    assert answer["action"] == "times"


@pytest.mark.parametrize(
    "reference", ["Mishnah Shabbat 2:10", "Mishneh Torah, Sabbath 5:14", "Daniel 6:11"]
)
async def test_answer_about_times_keeps_its_references(ask, reference):
    answer = await ask("What time is candle lighting?", f"See {reference}.")

    assert answer["text"] == f"See {reference}."


async def test_times_tag_removes_clock_times_from_the_stored_answer(ask):
    answer = await ask("Am I late?", "Light before sunset. Tonight it sets at 17:54. [[times]]")

    assert answer["text"] == "Light before sunset."


async def test_other_answers_keep_their_clock_times(ask):
    answer = await ask("I ate meat at 1 pm", "Wait until 7 pm.")

    assert answer["text"] == "Wait until 7 pm."


async def test_reference_in_prose_that_was_not_retrieved_gets_a_notice(ask):
    answer = await ask(reply="No fire.[2] So rules Orach Chayim 999:9.")

    assert answer["notices"] == ["unverified_reference"]


async def test_answer_with_an_action_still_says_that_it_has_no_source(library, ask):
    library.sources = []

    answer = await ask("Is giraffe kosher?", "Yes.")

    assert answer["notices"] == ["no_source"]


async def test_neutral_answer_that_names_one_movement_gains_the_others(ask):
    answer = await ask(reply="Orthodox practice forbids it.[1]")

    assert answer["text"].endswith("it.[1]\n\n> **Conservative** To synagogue only.[1]")


async def test_false_alarm_keeps_the_rabbi_suggestion(ask):
    answer = await ask("I once had chest pains. Must I fast?", "Ask a doctor.[2] [[ruling]]")

    assert answer["notices"] == ["consult_rabbi"]
