from shamash.chat.reports import load_reports
from tests.support.processes import run_command


async def report_answer(client, answer, **body):
    return await client.put(f"/messages/{answer['id']}/report", json={"reason": "other", **body})


async def test_editors_read_a_redacted_report(client, ask):
    answer = await ask("I am dina@example.com. Why?", "No fire.[2]")
    await report_answer(client, answer, reason="incorrect", comment="Call 212-555-0134")

    [report] = await load_reports(limit=10)

    assert (report.reason, report.comment) == ("incorrect", "Call [number]")
    assert (report.question, report.references) == ("I am [e-mail]. Why?", ["Exodus 35:3"])


async def test_second_report_replaces_the_first(client, ask):
    answer = await ask()

    await report_answer(client, answer, reason="incorrect")
    await report_answer(client, answer, reason="harmful")

    assert [report.reason for report in await load_reports(limit=10)] == ["harmful"]


async def test_deleting_the_conversation_deletes_its_report(client, ask):
    answer = await ask()
    await report_answer(client, answer)

    await client.delete(f"/conversations/{answer['conversationId']}")

    assert await load_reports(limit=10) == []


async def test_second_user_cannot_report_an_answer(second_client, ask):
    assert (await report_answer(second_client, await ask())).status_code == 404


async def test_command_prints_a_report_without_control_characters(client, ask):
    await report_answer(client, await ask(), comment="Wrong\x1b]0;title\x07")

    output = run_command("list-reports").stdout

    assert "  Comment: Wrong]0;title\n  Question: Why not drive?\n" in output
