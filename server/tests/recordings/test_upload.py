import io
from unittest.mock import AsyncMock
from uuid import uuid4

import av
import pytest

from shamash.core.redis import get_redis
from shamash.recordings.router import MAX_UPLOAD_BYTES
from shamash.recordings.service import MAX_ACTIVE_JOB_COUNT
from tests.support.audio import CODECS, encode_long_tone, encode_tone, write_tone


def get_refusal(response):
    return response.status_code, response.json()["code"]


def encode_video():
    output = io.BytesIO()
    with av.open(output, "w", "mp4") as container:
        stream = container.add_stream("mpeg4", rate=1, width=16, height=16)
        container.mux(stream.encode(av.VideoFrame(16, 16, "yuv420p")))
        container.mux(stream.encode(None))
    return output.getvalue()


async def test_an_upload_queues_one_job(upload):
    response = await upload()

    assert (response.status_code, response.json()["status"]) == (202, "processing")
    assert await get_redis().llen("celery") == 1


@pytest.mark.parametrize("container_format", CODECS)
async def test_a_common_format_is_accepted(upload, container_format):
    assert (await upload(encode_tone(3, container_format))).status_code == 202


async def test_the_stored_audio_is_encrypted(upload, list_files):
    audio = encode_tone(3, "wav")

    await upload(audio)

    [path] = list_files()
    assert audio[1000:1032] not in path.read_bytes()


async def test_a_repeated_upload_returns_the_same_job(upload, list_files):
    job_id = str(uuid4())
    first_response = await upload(job_id=job_id)

    second_response = await upload(job_id=job_id)

    assert second_response.json() == first_response.json()
    assert len(list_files()) == 1


async def test_another_users_job_id_gets_404(create_job, second_client):
    response = await second_client.post(
        "/recordings/process",
        data={"jobId": await create_job(), "mode": "transcribe"},
        files={"audio": ("audio.aac", encode_tone())},
    )

    assert get_refusal(response) == (404, "not_found")


async def test_an_empty_file_is_refused(upload):
    assert get_refusal(await upload(b"")) == (422, "empty_audio")


async def test_a_header_without_samples_is_refused(upload):
    header = encode_tone(1, "wav")[:78].replace(b"data\x44\xac\x00\x00", b"data\x00\x00\x00\x00")

    assert get_refusal(await upload(header)) == (422, "empty_audio")


@pytest.mark.parametrize(
    "content",
    [b"Not audio. " * 500, b"%PDF-1.7\n" + bytes(5000), b"\xff\xf1" * 4000, encode_video()],
    ids=["text", "document", "sync words", "video without sound"],
)
async def test_a_file_that_is_not_audio_is_refused(upload, content):
    assert get_refusal(await upload(content)) == (422, "invalid_audio")


async def test_a_playlist_is_refused_although_its_file_exists(upload, tmp_path, monkeypatch):
    write_tone(str(tmp_path / "tone.wav"), 3, "wav")
    monkeypatch.chdir(tmp_path)

    response = await upload(b"ffconcat version 1.0\nfile tone.wav\n")

    assert get_refusal(response) == (422, "invalid_audio")


@pytest.mark.parametrize("container_format", ["wav", "mp3", "flac", "matroska"])
async def test_a_file_shorter_than_its_header_declares_is_refused(upload, container_format):
    audio = encode_tone(10, container_format)

    assert get_refusal(await upload(audio[: len(audio) // 2])) == (422, "truncated_audio")


async def test_an_m4a_file_without_its_index_is_refused(upload):
    audio = encode_tone(10, "ipod")

    assert get_refusal(await upload(audio[: len(audio) // 2])) == (422, "invalid_audio")


async def test_a_recording_that_ends_inside_a_frame_is_accepted(upload):
    assert (await upload(encode_tone()[:-500])).status_code == 202


async def test_a_form_without_its_closing_boundary_is_refused(client):
    request = client.build_request(
        "POST",
        "/recordings/process",
        data={"jobId": str(uuid4()), "mode": "transcribe"},
        files={"audio": ("audio.aac", encode_tone())},
    )

    response = await client.post(
        request.url,
        content=request.read()[:-2000],
        headers={"Content-Type": request.headers["Content-Type"]},
    )

    assert get_refusal(response) == (422, "truncated_audio")


async def test_a_dropped_connection_leaves_no_job_and_no_file(app, client, list_files):
    job_id = str(uuid4())
    request = client.build_request(
        "POST",
        "/recordings/process",
        data={"jobId": job_id, "mode": "transcribe"},
        files={"audio": ("audio.aac", encode_tone())},
    )
    scope = {
        "type": "http",
        "method": "POST",
        "path": request.url.path,
        "query_string": b"",
        "headers": [(name.lower(), value) for name, value in request.headers.raw],
    }
    messages = [
        {"type": "http.request", "body": request.read()[:-2000], "more_body": True},
        {"type": "http.disconnect"},
    ]
    send = AsyncMock()

    await app(scope, AsyncMock(side_effect=messages), send)

    assert b"truncated_audio" in send.await_args.args[0]["body"]
    assert (await client.get(f"/recordings/jobs/{job_id}")).status_code == 404
    assert list_files() == []


@pytest.mark.parametrize("content_type", ["multipart/form-data", "multipart/form-data; boundary=a"])
async def test_a_malformed_form_is_refused(client, content_type):
    response = await client.post(
        "/recordings/process", content=b"No parts", headers={"Content-Type": content_type}
    )

    assert get_refusal(response) == (422, "invalid_request")


@pytest.mark.parametrize("mode", ["translate", "x" * 1000])
async def test_an_unknown_mode_is_refused(upload, mode):
    assert get_refusal(await upload(mode=mode)) == (422, "invalid_request")


async def test_an_oversized_upload_is_refused(upload):
    assert get_refusal(await upload(bytes(MAX_UPLOAD_BYTES))) == (413, "body_too_large")


async def test_thirty_minutes_are_accepted(upload):
    assert (await upload(encode_long_tone(minutes=30))).status_code == 202


async def test_a_longer_recording_is_refused(upload):
    assert get_refusal(await upload(encode_long_tone(minutes=32))) == (422, "audio_too_long")


async def test_a_refused_upload_leaves_no_file(upload, list_files):
    await upload(b"Not audio. " * 500)

    assert list_files() == []


async def test_active_jobs_are_limited(upload):
    audio = encode_tone(seconds=1)
    for _ in range(MAX_ACTIVE_JOB_COUNT):
        await upload(audio)

    assert get_refusal(await upload(audio)) == (429, "too_many_recordings")
