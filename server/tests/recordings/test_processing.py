from uuid import UUID, uuid4

import pytest

from shamash.llm.errors import ModelError
from shamash.recordings.processing import MAX_ATTEMPT_COUNT, process_job, update_job
from tests.support.audio import encode_long_tone, encode_tone

PROTOCOL_UPLOAD_LIMIT_BYTES = 25_000_000
WAV_BYTES_PER_SECOND = 32_000


async def fail_attempts(model, job_id, attempt_count):
    for _ in range(attempt_count):
        model.queue_status(500)
        with pytest.raises(ModelError):
            await process_job(model.create_client(), UUID(job_id))


async def test_transcribe_returns_the_transcript(create_job, run_job, model):
    model.queue_transcript("Shabbat shalom.")

    job = await run_job(await create_job())

    assert (job["status"], job["transcript"], job["summary"]) == ("done", "Shabbat shalom.", None)


async def test_summarize_returns_the_transcript_and_a_summary(create_job, run_job, model):
    model.queue_transcript("A long class.")
    model.queue_json({"summary": "A class."})

    job = await run_job(await create_job(mode="summarize"))

    assert (job["transcript"], job["summary"]) == ("A long class.", "A class.")


async def test_keypoints_returns_a_list(create_job, run_job, model):
    model.queue_transcript("A long class.")
    model.queue_json({"points": ["One.", "Two."]})

    job = await run_job(await create_job(mode="keypoints"))

    assert job["keyPoints"] == ["One.", "Two."]


async def test_the_prompt_holds_only_the_text_and_the_users_language(
    create_job, run_job, model, client
):
    await client.patch("/profile", json={"language": "fr"})
    model.queue_transcript("A long class.")
    model.queue_json({"summary": "Un cours."})

    await run_job(await create_job(mode="summarize"))

    assert model.get_prompt_data() == {"language": "fr", "text": "A long class."}


async def test_a_submitted_transcript_is_not_transcribed_again(client, run_job, model):
    body = {"jobId": str(uuid4()), "mode": "summarize", "transcript": "A long class."}
    await client.post("/recordings/process", json=body)
    model.queue_json({"summary": "A class."})

    await run_job(body["jobId"])

    assert [request.url.path for request in model.requests] == ["/v1/chat/completions"]


async def test_a_long_recording_is_sent_in_chunks_within_the_upload_limit(
    create_job, run_job, model
):
    for text in ("One.", "Two.", "Three."):
        model.queue_transcript(text)

    job = await run_job(await create_job(encode_long_tone(minutes=14)))

    assert job["transcript"] == "One.\n\nTwo.\n\nThree."
    assert max(len(request.content) for request in model.requests) < PROTOCOL_UPLOAD_LIMIT_BYTES


async def test_another_attempt_continues_after_the_last_finished_chunk(create_job, run_job, model):
    job_id = await create_job(encode_long_tone(minutes=6))
    model.queue_transcript("One.")
    await fail_attempts(model, job_id, 1)
    model.queue_transcript("Two.")

    assert (await run_job(job_id))["transcript"] == "One.\n\nTwo."


async def test_a_recording_that_ends_inside_a_frame_is_transcribed(create_job, run_job, model):
    model.queue_transcript("Shabbat shalom.")

    job = await run_job(await create_job(encode_tone()[:-500]))

    assert job["status"] == "done"


async def test_silence_fails_without_a_model_call(create_job, run_job, model):
    job = await run_job(await create_job(encode_tone(amplitude=0)))

    assert (job["status"], job["error"]["code"], model.requests) == ("failed", "no_speech", [])


async def test_the_silence_of_a_phone_call_is_not_sent_to_the_model(create_job, run_job, model):
    model.queue_transcript("Shabbat shalom.")
    audio = encode_tone(2) + encode_tone(30, amplitude=0) + encode_tone(2)

    await run_job(await create_job(audio))

    assert len(model.requests[0].content) < 8 * WAV_BYTES_PER_SECOND


async def test_the_last_failed_attempt_fails_the_job(create_job, run_job, model):
    job_id = await create_job()
    await fail_attempts(model, job_id, MAX_ATTEMPT_COUNT - 1)
    model.queue_status(500)

    job = await run_job(job_id)

    assert (job["status"], job["error"]["code"]) == ("failed", "processing_failed")


async def test_a_failed_summary_still_delivers_the_transcript(create_job, run_job, model):
    job_id = await create_job(mode="summarize")
    model.queue_transcript("A long class.")
    await fail_attempts(model, job_id, MAX_ATTEMPT_COUNT - 1)
    model.queue_text("Not JSON")

    job = await run_job(job_id)

    assert (job["status"], job["transcript"]) == ("failed", "A long class.")


async def test_a_job_whose_attempts_all_crashed_fails(create_job, run_job):
    job_id = await create_job()
    await update_job(UUID(job_id), attempt_count=MAX_ATTEMPT_COUNT)

    assert (await run_job(job_id))["status"] == "failed"


async def test_a_second_delivery_leaves_a_finished_job_unchanged(create_job, run_job, model):
    job_id = await create_job()
    model.queue_transcript("Shabbat shalom.")
    finished_job = await run_job(job_id)

    assert await run_job(job_id) == finished_job


async def test_a_deleted_job_is_not_processed(create_job, run_job, model, client):
    job_id = await create_job()
    await client.delete(f"/recordings/jobs/{job_id}")

    await run_job(job_id)

    assert model.requests == []
